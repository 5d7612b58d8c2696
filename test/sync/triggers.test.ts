import { launchApp, resumeApp, stopApp } from "../../src/store/launchThunks";
import { refreshLeaderboard } from "../../src/store/leaderboardThunks";
import { saveDisplayName, signOut } from "../../src/store/accountThunks";
import { resetPhraseProgress, toggleBookmark } from "../../src/store/progressThunks";
import { gradeCurrentCard, startReview } from "../../src/store/reviewThunks";
import { saveSettings } from "../../src/store/settingsThunks";
import { signIn } from "../accountActions";
import { createFakeApi } from "../fakeApi";
import { completeLesson } from "../storeActions";
import { SMALL_PACK } from "../testPack";
import { launchPhone, launchSignedInPhone, installManualTimers, waitUntil } from "./helpers";

const PHRASE_ID = SMALL_PACK.phrases[0].id;

let api;
let phone;
installManualTimers();
beforeEach(async () => {
  api = createFakeApi(SMALL_PACK);
  phone = await launchSignedInPhone(api);
  phone.requests.length = 0;
});

const countRequests = (path) => phone.requests.filter((request) => request.includes(path)).length;

/** Also lets the work that the timers start finish. */
async function advanceTimers(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await waitUntil(() => phone.getState().sync.status !== "syncing");
}

describe("when sync runs", () => {
  test.each([
    ["launch", () => phone.relaunchApp()],
    ["a return to the foreground", () => phone.store.dispatch(resumeApp())],
    ["a lesson", () => completeLesson(phone.store)],
    ["a bookmark", () => phone.store.dispatch(toggleBookmark(PHRASE_ID))],
    ["a reset", () => phone.store.dispatch(resetPhraseProgress(PHRASE_ID))],
    ["a change of goal", () => phone.store.dispatch(saveSettings({ dailyGoal: 50 }))],
    ["repeated network events", () => [1, 2, 3].forEach(phone.reconnect)],
  ])("once after %s", async (_name, trigger) => {
    await trigger();
    await advanceTimers(1000);
    await advanceTimers(60_000);
    expect([countRequests("pull"), phone.getState().sync.pendingCount]).toEqual([1, 0]);
  });

  test("once for a review, after a pause in it", async () => {
    await completeLesson(phone.store);
    await advanceTimers(1000);
    phone.advanceDays(1);
    await phone.store.dispatch(startReview());
    for (let cardIndex = 0; cardIndex < 5; cardIndex++) {
      await phone.store.dispatch(gradeCurrentCard(2));
      await advanceTimers(8000);
    }
    expect([countRequests("pull"), phone.getState().sync.pendingCount]).toEqual([1, 10]);
    await advanceTimers(8000);
    expect([countRequests("pull"), phone.getState().sync.pendingCount]).toEqual([2, 0]);
  });

  test("never for a guest", async () => {
    phone = await launchPhone(api);
    await completeLesson(phone.store);
    await phone.syncNow();
    expect([phone.requests, jest.getTimerCount()]).toEqual([["GET /content/version"], 0]);
  });

  test("launch and learning do not wait for a request that hangs", async () => {
    phone.faults.delayMs = 60_000;
    await phone.relaunchApp();
    await completeLesson(phone.store);
    expect([phone.getState().sync.status, phone.getTotalXp()]).toEqual(["syncing", 25]);
  });

  test("one run at a time: calls during a run share one more run", async () => {
    let releaseResponse;
    phone.faults.beforeResponse = () => new Promise((resolve) => (releaseResponse = resolve));
    const runs = [phone.syncNow()];
    await waitUntil(() => releaseResponse);
    phone.faults.beforeResponse = null;
    runs.push(phone.syncNow(), phone.syncNow());
    await jest.advanceTimersByTimeAsync(100);
    expect(countRequests("pull")).toBe(1);
    releaseResponse();
    await Promise.all(runs);
    expect(countRequests("pull")).toBe(2);
  });

  test("the retry delay doubles, and learning does not shorten it", async () => {
    phone.faults.isOffline = true;
    await phone.syncNow();
    const requestCounts = [];
    for (const durationMs of [5000, 10_000, 5000, 15_000]) {
      await phone.store.dispatch(toggleBookmark(PHRASE_ID));
      await advanceTimers(durationMs);
      requestCounts.push(phone.requests.length);
    }
    expect(requestCounts).toEqual([2, 3, 3, 4]);
  });

  test("a retry waits for Retry-After", async () => {
    phone.faults.failure = { status: 503, code: "service_unavailable", retryAfterSeconds: 120 };
    await phone.syncNow();
    phone.faults.failure = null;
    await advanceTimers(119_000);
    expect(phone.getState().sync.status).toBe("failed");
    await advanceTimers(1000);
    expect(phone.getState().sync.status).toBe("idle");
  });

  test("stopApp leaves no timer or listener, and a launch starts them again", async () => {
    phone.faults.delayMs = 5000;
    const run = phone.syncNow();
    await completeLesson(phone.store);
    phone.reconnect();
    phone.store.dispatch(stopApp());
    await run;
    await jest.advanceTimersByTimeAsync(0);
    expect([jest.getTimerCount(), phone.reconnectListeners.size]).toEqual([0, 0]);
    await phone.store.dispatch(launchApp());
    expect(phone.reconnectListeners.size).toBe(1);
  });

  test("stopApp during a launch keeps the launch from starting requests", async () => {
    const launch = phone.store.dispatch(launchApp());
    phone.store.dispatch(stopApp());
    await launch;
    await advanceTimers(60_000);
    expect(phone.requests).toEqual([]);
  });
});

describe("what screens see", () => {
  test("a sync that only echoes the device's own records changes no other slice", async () => {
    await completeLesson(phone.store);
    const previousState = phone.getState();
    await phone.syncNow();
    const changedSlices = Object.keys(previousState).filter(
      (name) => phone.getState()[name] !== previousState[name],
    );
    expect(changedSlices).toEqual(["sync"]);
  });

  test("a lesson that is saved while a pulled page is stored is not lost from the state", async () => {
    const secondPhone = await launchSignedInPhone(api);
    await completeLesson(secondPhone.store, { categoryId: "numbers" });
    await secondPhone.syncNow();
    const { runAsync } = phone.connection;
    let lesson;
    phone.connection.runAsync = (statement, parameters) => {
      if (/INTO sync_states/.test(statement)) lesson ??= completeLesson(phone.store);
      return runAsync(statement, parameters);
    };
    await phone.syncNow();
    await lesson;
    const { xp, completedLessons, achievements } = phone.getState().progress;
    expect([xp.totalXp, Object.keys(completedLessons).length, achievements.length]).toEqual([
      50, 2, 1,
    ]);
  });

  test("the time of the last pull survives a relaunch", async () => {
    phone.faults.isOffline = true;
    await phone.relaunchApp();
    await phone.syncNow();
    expect(phone.getState().sync).toMatchObject({
      status: "offline",
      lastPulledAt: phone.moment.now.toISOString(),
    });
  });
});

describe("leaderboard", () => {
  const refreshWeekly = () => phone.store.dispatch(refreshLeaderboard("weekly"));
  const getWeekly = () => phone.getState().leaderboard.weekly;

  test("offline without a cache, it fails with no list", async () => {
    phone.faults.isOffline = true;
    await refreshWeekly();
    expect(getWeekly()).toEqual({ status: "failed", snapshot: null });
  });

  test("the cached list shows while a request hangs, and stays after the timeout", async () => {
    await phone.store.dispatch(saveDisplayName("Ada"));
    await completeLesson(phone.store);
    await refreshWeekly();
    const { snapshot } = getWeekly();
    Object.assign(phone.faults, { delayMs: 60_000, pathPattern: /leaderboard/ });
    await phone.relaunchApp();
    const refresh = refreshWeekly();
    await waitUntil(() => countRequests("leaderboard") === 2);
    expect(getWeekly()).toEqual({ status: "loading", snapshot });
    await advanceTimers(10_000);
    await refresh;
    expect(getWeekly()).toMatchObject({
      status: "failed",
      snapshot: { currentUser: { rank: 1, xp: 25 } },
    });
  });

  test("one account's cache is not shown to the next", async () => {
    await refreshWeekly();
    await phone.store.dispatch(signOut());
    await signIn(phone.store, api, { email: "bo@example.com" });
    phone.faults.isOffline = true;
    await refreshWeekly();
    expect(getWeekly().snapshot).toBeNull();
  });

  test("a response that arrives after a sign-out is dropped", async () => {
    Object.assign(phone.faults, {
      pathPattern: /leaderboard/,
      beforeResponse: () => phone.store.dispatch(signOut()),
    });
    await refreshWeekly();
    expect(getWeekly()).toEqual({ status: "idle", snapshot: null });
  });

  test("a cache that cannot be read or written does not hide a fresh list", async () => {
    phone.keyValueStorage.getItem = async () => "{";
    phone.keyValueStorage.setItem = () => Promise.reject(new Error("disk is full"));
    await refreshWeekly();
    expect(getWeekly().status).toBe("ready");
  });
});
