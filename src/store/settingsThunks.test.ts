import { launchGuest } from "../../test/guestLearner";
import { completeLesson } from "../../test/storeActions";
import { createTestDevice } from "../../test/testDevice";
import { SMALL_PACK } from "../../test/testPack";
import { selectCurrentStreak, selectLanguage, selectTodayGoal } from "./selectors";
import { addRecentSearch, saveSettings } from "./settingsThunks";

test("the defaults are a goal of 20 XP, Jyutping and reviews by reading", async () => {
  const { store } = await launchGuest();
  expect(store.getState().settings).toMatchObject({
    dailyGoal: 20,
    romanization: "jyutping",
    reviewDirection: "read",
  });
});

describe("the interface language", () => {
  const DEVICE_OPTIONS = { bundledPack: SMALL_PACK, languageTags: ["zh-HK"] };

  test("comes from the device at the first launch", async () => {
    const store = await (await createTestDevice(DEVICE_OPTIONS)).launchStore();
    expect(selectLanguage(store.getState())).toBe("zh-Hant");
  });

  test("is the learner's once chosen", async () => {
    const device = await createTestDevice(DEVICE_OPTIONS);
    await (await device.launchStore()).dispatch(saveSettings({ uiLanguage: "ko" }));
    expect(selectLanguage((await device.launchStore()).getState())).toBe("ko");
  });
});

test("concurrent changes of different settings both survive a restart", async () => {
  const { device, store } = await launchGuest();
  await Promise.all([
    store.dispatch(saveSettings({ dailyGoal: 50 })),
    store.dispatch(saveSettings({ romanization: "yale" })),
  ]);
  const { settings } = (await device.launchStore()).getState();
  expect(settings).toMatchObject({ dailyGoal: 50, romanization: "yale" });
});

test("a failed write rejects and leaves the setting as it was", async () => {
  const { device, store } = await launchGuest();
  jest.spyOn(device.keyValueStorage, "setItem").mockRejectedValue(new Error("disk is full"));
  await expect(store.dispatch(saveSettings({ dailyGoal: 50 }))).rejects.toThrow("full");
  expect(store.getState().settings.dailyGoal).toBe(20);
});

describe("a higher goal", () => {
  test("applies to the XP earned afterwards", async () => {
    const { store } = await launchGuest();
    await store.dispatch(saveSettings({ dailyGoal: 50 }));
    await completeLesson(store);
    expect([selectTodayGoal(store.getState()), selectCurrentStreak(store.getState())]).toEqual([
      50, 0,
    ]);
  });

  test("does not take back a goal that was met today", async () => {
    const { store } = await launchGuest();
    await completeLesson(store);
    await store.dispatch(saveSettings({ dailyGoal: 100 }));
    await completeLesson(store, { lessonIndex: 1 });
    expect([selectTodayGoal(store.getState()), selectCurrentStreak(store.getState())]).toEqual([
      20, 1,
    ]);
  });
});

describe("recent searches", () => {
  async function listRecentSearches(queries: string[]) {
    const { store } = await launchGuest();
    for (const query of queries) await store.dispatch(addRecentSearch(query));
    return store.getState().settings.recentSearches;
  }

  test("move a repeated query to the front, whatever its case and spaces", async () => {
    expect(await listRecentSearches(["tea", "rice", " Tea "])).toEqual(["Tea", "rice"]);
  });

  test("keep the last eight", async () => {
    expect(await listRecentSearches([..."123456789"])).toEqual([..."98765432"]);
  });
});
