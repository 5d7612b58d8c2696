import { defineConfig } from "vitest/config";

const timeouts = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    // Each worker opens up to 30 of PostgreSQL's default 100 connections.
    maxWorkers: 2,
    projects: [
      { test: { name: "default", include: ["test/*.test.ts"], ...timeouts } },
      { test: { name: "faults", include: ["test/faults/*.test.ts"], ...timeouts } },
    ],
  },
});
