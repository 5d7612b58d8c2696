import { setTimeout as sleep } from "node:timers/promises";
import { expect, vi } from "vitest";
import type { TokenPair } from "../../src/schemas/auth.js";
import { createUserClient } from "./client.js";
import { buildEvent } from "./records.js";

const EVENTS_PER_PUSH = 3;
const MAX_ATTEMPTS_PER_USER = 5000;
const RETRY_DELAY_MS = 20;

/** Pushes for all `users` at once until stopped. A failed push is never repeated. */
export function startPushLoad(users: TokenPair[], getBaseUrl: () => string) {
  const acknowledgedIds = users.map((): string[] => []);
  /** HTTP statuses, and 0 for a connection error. */
  const failureStatuses = new Set<number>();
  let pushCount = 0;
  let isRunning = true;

  const workers = users.map(async (user, userIndex) => {
    for (let attempt = 0; isRunning && attempt < MAX_ATTEMPTS_PER_USER; attempt++) {
      // Each push has a date of its own, so that no daily cap applies.
      const createdAt = new Date(Date.UTC(2000, 0, attempt + 1)).toISOString();
      const xpEvents = Array.from({ length: EVENTS_PER_PUSH }, () =>
        buildEvent("lesson", createdAt),
      );
      const { status } = await createUserClient(getBaseUrl(), user)
        .api.post("/sync/push")
        .send({ xpEvents })
        .catch(() => ({ status: 0 }));
      if (status === 200) {
        acknowledgedIds[userIndex]!.push(...xpEvents.map((event) => event.id));
        pushCount++;
      } else {
        failureStatuses.add(status);
        await sleep(RETRY_DELAY_MS);
      }
    }
  });

  const waitUntil = (condition: () => boolean) => vi.waitUntil(condition, { timeout: 60_000 });

  return {
    failureStatuses,
    waitForFailure: () => waitUntil(() => failureStatuses.size > 0),
    async waitForPushes(count: number) {
      const targetCount = pushCount + count;
      await waitUntil(() => pushCount >= targetCount);
    },
    async stop() {
      isRunning = false;
      await Promise.all(workers);
    },
    /** Asserts that every acknowledged push is stored, no push is partial, and totals agree. */
    async expectNoLoss() {
      for (const [userIndex, user] of users.entries()) {
        const pages = await createUserClient(getBaseUrl(), user).pullAllPages();
        const storedIds = new Set(pages.flatMap((page) => page.xpEvents).map((event) => event.id));
        expect(acknowledgedIds[userIndex]!.filter((id) => !storedIds.has(id))).toEqual([]);
        expect(storedIds.size % EVENTS_PER_PUSH).toBe(0);
        expect(pages.at(-1)!.profile.totalXp).toBe(storedIds.size * 10);
      }
    },
  };
}
