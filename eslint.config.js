const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**", "e2e/**"];
const HERMES_MESSAGE = "Hermes, the phone's JavaScript engine, lacks this API.";

const API_MISSING_IN_HERMES = [
  ...["Segmenter", "RelativeTimeFormat", "PluralRules", "ListFormat", "DisplayNames"].map(
    (property) => ({ object: "Intl", property }),
  ),
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "globalThis", property: "crypto" },
  { property: "toSorted" },
].map((entry) => ({ ...entry, message: HERMES_MESSAGE }));

/** Imports run one way: screens → store → sync → db, api → domain. */
const UI_DIRECTORIES = ["screens", "components", "hooks", "navigation", "context", "i18n"];
const FORBIDDEN_IMPORTS = {
  domain: [...UI_DIRECTORIES, "constants", "store", "sync", "db", "api", "platform"],
  db: [...UI_DIRECTORIES, "store", "sync", "api", "platform"],
  api: [...UI_DIRECTORIES, "store", "sync", "db"],
  platform: [...UI_DIRECTORIES, "store", "sync"],
  sync: [...UI_DIRECTORIES, "store"],
  store: UI_DIRECTORIES,
  components: ["screens", "db", "sync"],
};

module.exports = defineConfig([
  globalIgnores(["server/", "**/dist/", "**/.expo/", "src/api/generated/", "test-results/"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["index.ts", "src/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-properties": ["error", ...API_MISSING_IN_HERMES],
      "no-restricted-globals": [
        "error",
        { name: "crypto", message: HERMES_MESSAGE },
        ...["window", "document", "localStorage", "navigator"],
      ],
      "import/no-nodejs-modules": "error",
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: ["./src", "./index.ts"], from: ["./dev", "./test", "./tools", "./server"] },
            ...Object.entries(FORBIDDEN_IMPORTS).map(([directory, forbiddenDirectories]) => ({
              target: `./src/${directory}`,
              from: forbiddenDirectories.map((name) => `./src/${name}`),
            })),
          ],
        },
      ],
    },
  },
  {
    files: ["src/domain/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react*", "expo*", "@expo*", "@react*"] }],
      "no-restricted-properties": [
        "error",
        ...API_MISSING_IN_HERMES,
        { object: "Math", property: "random", message: "Take the random source as an argument." },
        { object: "Date", property: "now", message: "Take the time as an argument." },
      ],
    },
  },
  { files: TEST_FILES, rules: { "@typescript-eslint/explicit-function-return-type": "off" } },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
]);
