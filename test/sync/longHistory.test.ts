import { USER_TABLES } from "../../src/db/accounts";
import { createFakeApi } from "../fakeApi";
import { completeLesson } from "../storeActions";
import { SMALL_PACK } from "../testPack";
import { addReviewHistory, launchPhone, launchSignedInPhone, installManualTimers } from "./helpers";
import { signIn } from "../accountActions";

let api;
let phone;
installManualTimers();
beforeEach(async () => {
  api = createFakeApi(SMALL_PACK);
  phone = await launchSignedInPhone(api);
});

async function uploadHistory(dayCount) {
  await addReviewHistory(phone, dayCount);
  await phone.syncNow();
}

/** Returns the list that receives each statement of `connection` and its parameters. */
function recordStatements(connection) {
  const calls = [];
  for (const name of ["runAsync", "getAllAsync"]) {
    const method = connection[name];
    connection[name] = (...call) => (calls.push(call), method(...call));
  }
  return calls;
}

test("a first pull is paged and writes each date's total once, also when old dates come last", async () => {
  await uploadHistory(20);
  phone.advanceDays(-20);
  await uploadHistory(20);
  const newPhone = await launchPhone(api);
  const calls = recordStatements(newPhone.connection);
  await signIn(newPhone.store, api);

  const writtenDays = calls
    .filter(([statement]) => statement.includes("INTO day_totals"))
    .flatMap(([, [, daysJson]]) => JSON.parse(daysJson));
  expect(newPhone.requests.filter((request) => request.includes("pull")).length).toBeGreaterThan(8);
  expect(writtenDays).toHaveLength(40);
  expect(newPhone.getState().progress.xp).toMatchObject({ totalXp: 4000, longestStreak: 40 });
});

test("an interrupted pull resumes at its cursor, and stores badges only after the last page", async () => {
  await uploadHistory(12);
  const newPhone = await launchPhone(api);
  Object.assign(newPhone.faults, { isOffline: true, pathPattern: /since=1000/ });
  await signIn(newPhone.store, api);
  expect([await newPhone.loadRows("achievements"), newPhone.getState().sync.lastPulledAt]).toEqual([
    [],
    null,
  ]);

  newPhone.faults.isOffline = false;
  newPhone.requests.length = 0;
  await newPhone.relaunchApp();
  await newPhone.syncNow();
  const { xp, achievements, uncelebratedIds } = newPhone.getState().progress;
  expect(newPhone.requests.find((request) => request.includes("pull"))).toMatch(/since=1000$/);
  expect([xp.totalXp, achievements.length, uncelebratedIds]).toEqual([1200, 11, []]);
});

test("a lesson during a paged pull reports only its own XP", async () => {
  phone.advanceDays(1);
  await uploadHistory(1);
  phone.advanceDays(-1);
  await uploadHistory(5);
  const newPhone = await launchPhone(api);
  Object.assign(newPhone.faults, { isOffline: true, pathPattern: /since=/ });
  await signIn(newPhone.store, api);
  expect((await completeLesson(newPhone.store)).earnedXp).toBe(25);
});

test("the sync of a lesson reads no table by user alone, so its cost is independent of history", async () => {
  await uploadHistory(3);
  await completeLesson(phone.store);
  const calls = recordStatements(phone.connection);
  await phone.syncNow();

  const planSteps = [];
  for (const [statement, parameters] of calls.splice(0)) {
    const rows = await phone.connection.getAllAsync(`EXPLAIN QUERY PLAN ${statement}`, parameters);
    planSteps.push(...rows.map((row) => row.detail));
  }
  const growingTables = USER_TABLES.filter(
    (name) => !["sync_states", "pending_settings"].includes(name),
  );
  const tableSteps = planSteps.filter((step) => growingTables.includes(step.split(" ")[1]));
  const unboundedSteps = tableSteps.filter(
    (step) => /^SCAN|\(user_id=\?\)/.test(step) && !step.includes("_unsynced"),
  );
  expect(tableSteps.length).toBeGreaterThan(10);
  expect(unboundedSteps).toEqual([]);
});
