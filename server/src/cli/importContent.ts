import { importPack } from "../lib/content/importPack.js";
import { readPack } from "../lib/content/packFiles.js";
import { runContentCommand } from "./runContentCommand.js";

await runContentCommand(async (pool, directory) => {
  const pack = await readPack(directory);
  return (await importPack(pool, pack))
    ? `Imported version ${pack.manifest.version} with ${pack.phrases.length} phrases.`
    : `The database already has version ${pack.manifest.version} or a later one.`;
});
