import { rmSync, writeFileSync } from "node:fs";

import { checkContent } from "./checkContent";
import { loadContent } from "./loadContent";
import { refreshManifest } from "./manifest";
import { createContentDirectory } from "./testFixtures";

const NOW = new Date("2026-03-01T00:00:00.000Z");
let directory;

beforeEach(() => {
  directory = createContentDirectory();
});
afterEach(() => rmSync(directory, { recursive: true }));

test("a refreshed manifest passes the check", () => {
  refreshManifest(directory, NOW);
  expect(checkContent(loadContent(directory), new Set()).map(({ rule }) => rule)).not.toContain("manifest");
});

test("the version stays unless given", () => {
  expect(refreshManifest(directory, NOW).version).toBe(3);
  expect(refreshManifest(directory, NOW, 4).version).toBe(4);
});

test("publishedAt stays when nothing changed", () => {
  refreshManifest(directory, NOW);
  expect(refreshManifest(directory, new Date("2026-04-01")).publishedAt).toBe(NOW.toISOString());
});

test.each([2, 3.5, NaN])("version %d is rejected", (version) => {
  expect(() => refreshManifest(directory, NOW, version)).toThrow("at least 3");
});

test("an invalid phrase file blocks the refresh", () => {
  writeFileSync(`${directory}/phrases/greetings.json`, "[{");
  expect(() => refreshManifest(directory, NOW)).toThrow("phrases/greetings.json");
});
