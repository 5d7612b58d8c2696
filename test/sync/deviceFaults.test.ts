import { createDatabase } from "../../src/db/database";
import { MIGRATIONS } from "../../src/db/migrations";
import { launchApp, stopApp } from "../../src/store/launchThunks";
import { saveSettings } from "../../src/store/settingsThunks";
import { createAppStore } from "../../src/store/store";
import { createFakeApi } from "../fakeApi";
import { NO_FAULTS } from "../faultInjector";
import { completeLesson } from "../storeActions";
import { SMALL_PACK } from "../testPack";
import {
  addReviewHistory,
  launchSignedInPhone,
  loadServerRecords,
  syncPhones,
  installManualTimers,
} from "./helpers";

let api;
let phone;
installManualTimers();
beforeEach(async () => {
  api = createFakeApi(SMALL_PACK);
  phone = await launchSignedInPhone(api);
  await completeLesson(phone.store);
});

test.each([
  ["a Wi-Fi login page that answers 200 with HTML", { isCaptivePortal: true }],
  ["a truncated response", { isResponseTruncated: true }],
  ["a 413", { failure: { status: 413, code: "payload_too_large" } }],
  ["a 500", { failure: { status: 500, code: "internal_error" } }],
])("%s acknowledges nothing", async (_name, faults) => {
  Object.assign(phone.faults, faults);
  await phone.syncNow();
  expect(phone.getState().sync).toMatchObject({ status: "failed", pendingCount: 19 });
  Object.assign(phone.faults, NO_FAULTS);
  await phone.syncNow();
  expect((await loadServerRecords(api)).profile.totalXp).toBe(25);
});

test.each(["", "{}", "null", '{"status":"ok"}'])(
  "a proxy's 200 with the body %j acknowledges nothing",
  async (body) => {
    const proxiedPhone = await launchSignedInPhone({
      ...api,
      fetch: async (request) =>
        request.url.includes("/sync/") ? new Response(body) : api.fetch(request),
    });
    await completeLesson(proxiedPhone.store);
    await proxiedPhone.syncNow();
    expect(proxiedPhone.getState().sync).toMatchObject({ status: "failed", pendingCount: 19 });
  },
);

test("a Wi-Fi login page does not acknowledge a setting", async () => {
  await phone.store.dispatch(saveSettings({ dailyGoal: 50 }));
  Object.assign(phone.faults, { isCaptivePortal: true, pathPattern: /profile/ });
  await phone.syncNow();
  expect(phone.getState()).toMatchObject({
    settings: { dailyGoal: 50 },
    sync: { pendingCount: 1 },
  });
});

test.each([
  /UPDATE review_items/,
  /INTO review_items/,
  /INTO day_totals/,
  /INTO sync_states/,
  /COMMIT/,
])("a disk that is full at %s during a sync leaves progress whole", async (pattern) => {
  const secondPhone = await launchSignedInPhone(api);
  await completeLesson(secondPhone.store, { categoryId: "numbers" });
  await secondPhone.syncNow();
  phone.connection.failingStatementPattern = pattern;
  await phone.syncNow();
  expect([phone.getState().sync.status, phone.getTotalXp()]).toEqual(["failed", 25]);

  phone.connection.failingStatementPattern = null;
  await syncPhones(phone, secondPhone);
  expect([phone.getTotalXp(), secondPhone.getTotalXp()]).toEqual([50, 50]);
});

test("a pull that exceeds SQLite's page limit rolls back and later resumes", async () => {
  const secondPhone = await launchSignedInPhone(api);
  await addReviewHistory(secondPhone, 7);
  await secondPhone.syncNow();
  await phone.connection.execAsync("PRAGMA max_page_count = 1");
  await phone.syncNow();
  expect([phone.getState().sync.status, phone.getTotalXp()]).toEqual(["failed", 25]);

  await phone.connection.execAsync("PRAGMA max_page_count = 100000");
  await phone.syncNow();
  expect(phone.getTotalXp()).toBe(725);
});

test("a failed migration leaves the account, progress and queue whole", async () => {
  const brokenMigration =
    "DELETE FROM xp_events; DELETE FROM active_account; SELECT * FROM missing";
  const database = createDatabase(async () => phone.connection, [...MIGRATIONS, brokenMigration]);
  phone.stopStore();
  const store = createAppStore({ ...phone.createServices(), database });
  await expect(store.dispatch(launchApp())).rejects.toThrow("no such table: missing");
  store.dispatch(stopApp());

  await phone.relaunchApp();
  await phone.syncNow();
  expect([phone.getTotalXp(), (await loadServerRecords(api)).profile.totalXp]).toEqual([25, 25]);
});
