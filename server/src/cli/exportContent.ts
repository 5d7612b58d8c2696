import { exportPack } from "../lib/content/exportPack.js";
import { writePack } from "../lib/content/packFiles.js";
import { runContentCommand } from "./runContentCommand.js";

await runContentCommand(async (pool, directory) => {
  const pack = await exportPack(pool);
  await writePack(directory, pack);
  return `Exported version ${pack.manifest.version} with ${pack.phrases.length} phrases to ${directory}.`;
});
