import { execFile } from "node:child_process";
import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { expect, onTestFinished, test } from "vitest";
import { exportPack } from "../src/lib/content/exportPack.js";
import { importPack } from "../src/lib/content/importPack.js";
import { BUNDLED_PACK_DIRECTORY, readPack, writePack } from "../src/lib/content/packFiles.js";
import { getContentDelta } from "../src/lib/content/publishedContent.js";
import { buildPack, buildPhrase, buildPhrases } from "./helpers/pack.js";
import { SERVER_DIRECTORY } from "./helpers/serverProcess.js";
import { useTestServer } from "./helpers/testServer.js";

const { pool, databaseUrl } = await useTestServer();

const buildCorrectedPack = (version: number, contentVersion: number) =>
  buildPack(
    version,
    buildPhrases().with(0, buildPhrase(0, { hanzi: "多謝", jyutping: "do1 ze6", contentVersion })),
  );

async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), "hou-lek-pack-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

const runScript = (script: string, ...parameters: string[]) =>
  promisify(execFile)(
    process.execPath,
    ["--import", "tsx", `src/cli/${script}.ts`, ...parameters],
    {
      cwd: SERVER_DIRECTORY,
      env: { DATABASE_URL: databaseUrl },
    },
  );

test("importing and exporting the bundled pack changes no byte", async () => {
  const directory = await createTemporaryDirectory();
  await runScript("importContent");
  await runScript("exportContent", directory);

  const phraseFiles = await readdir(path.join(BUNDLED_PACK_DIRECTORY, "phrases"));
  for (const file of [
    "manifest.json",
    "categories.json",
    ...phraseFiles.map((name) => `phrases/${name}`),
  ]) {
    const readText = (root: string) => readFile(path.join(root, file), "utf8");
    expect(await readText(directory), file).toBe(await readText(BUNDLED_PACK_DIRECTORY));
  }
});

test("an export after publishing can be imported again without effect", async () => {
  const directory = await createTemporaryDirectory();
  await importPack(pool, buildPack());
  await pool.query("DELETE FROM draft_phrases WHERE id = 'food-0001'; SELECT publish_content()");
  await writePack(directory, await exportPack(pool));

  const pack = await readPack(directory);
  expect(pack.manifest).toMatchObject({ version: 2, phraseCount: 5 });
  expect(await importPack(pool, pack)).toBe(false);
});

test("writing a pack deletes the file of a removed category", async () => {
  const directory = await createTemporaryDirectory();
  await writePack(directory, buildPack());
  await writePack(directory, { ...buildPack(), categories: [], phrases: [] });
  expect(await readdir(path.join(directory, "phrases"))).toEqual([]);
});

test("a newer pack becomes a delta", async () => {
  await importPack(pool, buildPack());
  const added = buildPhrase(6, { contentVersion: 3 });
  await importPack(pool, buildPack(4, [...buildPhrases(5), added]));
  expect(await getContentDelta(pool, 1)).toMatchObject({
    version: 4,
    phrases: [added],
    removedPhraseIds: ["food-0006"],
  });
});

test("an older pack does not replace a newer one", async () => {
  await importPack(pool, buildCorrectedPack(2, 2));
  expect(await importPack(pool, buildPack())).toBe(false);
  expect(await exportPack(pool)).toEqual(buildCorrectedPack(2, 2));
});

test("importing the published pack again keeps unpublished edits", async () => {
  await importPack(pool, buildPack());
  await pool.query("DELETE FROM draft_phrases WHERE id = 'food-0001'");
  await importPack(pool, buildPack());
  expect((await pool.query("SELECT id FROM draft_changes")).rows).toEqual([{ id: "food-0001" }]);
});

test("a newer pack is refused while the draft has unpublished edits", async () => {
  await importPack(pool, buildPack());
  await pool.query("DELETE FROM draft_phrases WHERE id = 'food-0003'");
  await expect(importPack(pool, buildCorrectedPack(2, 2))).rejects.toThrow(
    "unpublished changes: food-0003",
  );
});

test("a published version number cannot get different content", async () => {
  await importPack(pool, buildPack());
  await expect(importPack(pool, buildCorrectedPack(1, 1))).rejects.toThrow(
    "different content: food-0001",
  );
});

test("a changed phrase must have a contentVersion that devices will download", async () => {
  await importPack(pool, buildPack());
  await expect(importPack(pool, buildCorrectedPack(2, 1))).rejects.toThrow(
    "food-0001 has contentVersion 1",
  );
});

test("a pack with a wrong checksum imports nothing", async () => {
  const pack = buildPack();
  pack.manifest.checksum = "0".repeat(64);
  await expect(importPack(pool, pack)).rejects.toThrow("checksum");
  expect((await getContentDelta(pool)).phrases).toEqual([]);
});
