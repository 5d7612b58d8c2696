import { defineConfig } from "@playwright/test";
import { BASE_CONFIG } from "./e2e/support/baseConfig";

export default defineConfig(BASE_CONFIG, {
  testDir: "e2e/tests",
  outputDir: "test-results/e2e",
  // A busy machine can drop a synthetic tap. The report marks a test that needed a retry as flaky.
  retries: process.env.CI ? 1 : 0,
});
