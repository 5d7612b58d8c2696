import { randomUUID } from "node:crypto";
import { createApiClient } from "../../src/api/client";
import type { PullResponse } from "../../src/api/types";
import { USER_TABLES } from "../../src/db/accounts";
import { loadReviewItems } from "../../src/db/reviewItems";
import { addXpEvents } from "../../src/db/xpEvents";
import { RECORD_TYPES } from "../../src/db/syncedTables";
import { createXpEvent } from "../../src/domain/xp";
import { syncNow } from "../../src/store/syncThunks";
import { signIn, TEST_EMAIL } from "../accountActions";
import { createFakeApi, type FakeApi } from "../fakeApi";
import { createTestDevice, type TestDevice, type TestDeviceOptions } from "../testDevice";
import { SMALL_PACK } from "../testPack";
import { startTestServer, type TestServer } from "../testServer";

export type Backend = FakeApi | TestServer;

/** For `describe.each`. */
export const BACKENDS = [
  {
    name: "the fake API",
    startBackend: async () => ({ ...createFakeApi(SMALL_PACK), stopServer() {} }),
  },
  { name: "the real server", startBackend: () => startTestServer(SMALL_PACK) },
];

const launchedDevices: TestDevice[] = [];

/**
 * The app's timers fire only when a test advances them, and every phone stops after its test.
 * Call it before other `beforeEach` hooks.
 */
export function installManualTimers() {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ["Date", "nextTick", "queueMicrotask", "setImmediate"] });
  });
  afterEach(() => {
    launchedDevices.splice(0).forEach((device) => device.stopStore());
    jest.useRealTimers();
  });
}

export async function waitUntil(condition: () => unknown) {
  for (let attemptCount = 0; attemptCount < 10_000; attemptCount++) {
    if (condition()) return;
    await new Promise(setImmediate);
  }
  throw new Error(`The condition never held: ${condition}`);
}

/** A device with the small pack and a running store. `relaunchApp` replaces `store`. */
export async function launchPhone(api: Backend, options: TestDeviceOptions = {}) {
  const device = await createTestDevice({ api, bundledPack: SMALL_PACK, ...options });
  launchedDevices.push(device);
  device.moment.now = api.getCurrentTime();
  const phone = Object.assign(device, {
    store: await device.launchStore(),
    getState: () => phone.store.getState(),
    getTotalXp: () => phone.getState().progress.xp.totalXp,
    syncNow: () => phone.store.dispatch(syncNow()),
    async relaunchApp() {
      phone.store = await device.launchStore();
    },
    async loadReviewItem(phraseId: string) {
      const { userId } = phone.getState().account;
      return (await loadReviewItems(device.connection, userId, [phraseId])).at(0);
    },
    /** Returns the active user's rows without `user_id`. */
    loadRows: async (table: string) =>
      (
        await device.connection.getAllAsync<Record<string, unknown>>(
          `SELECT * FROM ${table} WHERE user_id = ? ORDER BY 2, 3`,
          [phone.getState().account.userId],
        )
      ).map(({ user_id: _userId, ...row }) => row),
    async listTablesWithRows(userId: string) {
      const selections = USER_TABLES.map(
        (table) => `SELECT '${table}' AS name FROM ${table} WHERE user_id = ?1`,
      );
      const rows = await device.connection.getAllAsync<{ name: string }>(
        selections.join(" UNION "),
        [userId],
      );
      return rows.map(({ name }) => name);
    },
  });
  return phone;
}

export type Phone = Awaited<ReturnType<typeof launchPhone>>;

export async function launchSignedInPhone(api: Backend, email = TEST_EMAIL) {
  const phone = await launchPhone(api);
  await signIn(phone.store, api, { email });
  return phone;
}

/** Syncs until each phone has the changes of all others. */
export async function syncPhones(...phones: Phone[]) {
  for (const phone of [...phones, ...phones]) await phone.syncNow();
}

/** Stores `dayCount` days of 100 review events that end yesterday, and relaunches the app. */
export async function addReviewHistory(phone: Phone, dayCount: number) {
  const { now, timeZone } = phone.moment;
  for (let daysAgo = dayCount; daysAgo > 0; daysAgo--) {
    const moment = { now: new Date(now.getTime() - daysAgo * 86_400_000), timeZone };
    const event = createXpEvent("", "review", 20, moment);
    const events = Array.from({ length: 100 }, () => ({ ...event, id: randomUUID() }));
    await addXpEvents(phone.connection, phone.getState().account.userId, events);
  }
  await phone.relaunchApp();
}

/** Starts a session without a device. */
export async function signInDirectly(api: Backend, email = `${randomUUID()}@example.com`) {
  const client = createApiClient(api.url, api.fetch);
  await client.requestCode(email, "en");
  return { client, ...(await client.verifyCode(email, await api.getSignInCode(email))) };
}

/** Returns all pages of the account's records as one. */
export async function loadServerRecords(api: Backend, email = TEST_EMAIL): Promise<PullResponse> {
  const { client, accessToken } = await signInDirectly(api, email);
  const pages = [await client.pullRecords(accessToken)];
  while (pages.at(-1)!.hasMore)
    pages.push(await client.pullRecords(accessToken, pages.at(-1)!.nextSince));
  const lists = RECORD_TYPES.map((type) => [type, pages.flatMap((page): object[] => page[type])]);
  return { ...pages.at(-1), ...Object.fromEntries(lists) };
}

/** Creates an account, and returns its routes. */
export async function createApiAccount(api: Backend, displayName?: string) {
  const session = await signInDirectly(api);
  const { client, accessToken } = session;
  if (displayName) await client.updateProfile(accessToken, { displayName });
  return {
    ...session,
    push: (body) => client.pushRecords(accessToken, body),
    pull: (since?: string) => client.pullRecords(accessToken, since),
    updateProfile: (body) => client.updateProfile(accessToken, body),
    getLeaderboard: (period) => client.getLeaderboard(accessToken, period),
  };
}

export function expectRefusal(request: Promise<unknown>, code: string) {
  return expect(request).rejects.toMatchObject({ code });
}
