import { spawnSync } from "node:child_process";
import { mkdtempSync, renameSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { createContentDirectory, createPhrase } from "./testFixtures";

test("the command fails on a character that the bundled font lacks", () => {
  const workingDirectory = mkdtempSync(path.join(tmpdir(), "check-"));
  const files = { "phrases/greetings.json": [createPhrase({ hanzi: "𨋢𠀀" })] };
  renameSync(createContentDirectory(files), path.join(workingDirectory, "content"));

  const { status, stdout } = spawnSync(
    process.execPath,
    [require.resolve("tsx/cli"), require.resolve("./check.ts"), "greetings"],
    { cwd: workingDirectory, encoding: "utf8" },
  );
  rmSync(workingDirectory, { recursive: true });

  expect(status).toBe(1);
  expect(stdout.split("\n").filter((line) => line.includes("[font]"))).toEqual([
    "greetings-0001 𨋢𠀀: [font] Noto Sans HK has no glyph for 𠀀",
  ]);
});
