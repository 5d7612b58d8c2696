import path from "node:path";
import { Linter } from "eslint";
import eslintConfig from "../eslint.config";

const ROOT = path.join(__dirname, "..");
const linter = new Linter({ cwd: ROOT });

/** Returns the ids of the rules that reject `code` as a file in `src/<directory>`. */
function listRuleIds(directory: string, code: string) {
  const messages = linter.verify(
    code,
    eslintConfig,
    path.join(ROOT, "src", directory, "sample.ts"),
  );
  return messages.filter(({ severity }) => severity === 2).map(({ ruleId }) => ruleId);
}

describe.each(["domain", "screens"])("in src/%s", (directory) => {
  test.each([
    "new Intl.Segmenter()",
    "new Intl.RelativeTimeFormat()",
    "new Intl.PluralRules()",
    "[2, 1].toSorted()",
    "Object.groupBy([1], String)",
    "crypto.subtle",
    "crypto.randomUUID()",
    "crypto.getRandomValues(new Uint8Array(1))",
    "globalThis.crypto.randomUUID()",
    "document.title",
  ])("%s, which Hermes lacks, is rejected", (expression) => {
    expect(listRuleIds(directory, `export const value = ${expression};`)).toEqual([
      expect.stringMatching(/^no-restricted-(properties|globals)$/),
    ]);
  });

  test.each(["new Intl.DateTimeFormat()", '"é".normalize("NFD")'])(
    "%s is allowed",
    (expression) => {
      expect(listRuleIds(directory, `export const value = ${expression};`)).toEqual([]);
    },
  );

  test("a Node module is rejected", () => {
    expect(listRuleIds(directory, 'export * from "node:fs";')).toContain(
      "import/no-nodejs-modules",
    );
  });
});

test.each([
  ["domain", "../db/database"],
  ["domain", "../platform/clock"],
  ["db", "../store/store"],
  ["api", "../db/database"],
  ["platform", "../store/store"],
  ["sync", "../store/store"],
  ["store", "../screens/HomeScreen"],
  ["components", "../db/database"],
  ["screens", "../../test/testDevice"],
  ["screens", "../../dev/index"],
])("src/%s may not import %s", (directory, source) => {
  expect(listRuleIds(directory, `import "${source}";`)).toEqual(["import/no-restricted-paths"]);
});

test.each([
  ["screens", "../store/store"],
  ["store", "../db/database"],
  ["db", "../domain/dates"],
])("src/%s may import %s", (directory, source) => {
  expect(listRuleIds(directory, `import "${source}";`)).toEqual([]);
});

test.each([
  ['import "react";', "no-restricted-imports"],
  ['import "expo-speech";', "no-restricted-imports"],
  ["export const value = Date.now();", "no-restricted-properties"],
  ["export const value = Math.random();", "no-restricted-properties"],
])("src/domain stays pure: %s is rejected", (code, expectedRuleId) => {
  expect(listRuleIds("domain", code)).toEqual([expectedRuleId]);
});
