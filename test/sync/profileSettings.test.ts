import { signOut } from "../../src/store/accountThunks";
import { saveSettings } from "../../src/store/settingsThunks";
import { signIn } from "../accountActions";
import { createFakeApi } from "../fakeApi";
import { completeLesson } from "../storeActions";
import { SMALL_PACK } from "../testPack";
import { launchPhone, launchSignedInPhone, syncPhones, installManualTimers } from "./helpers";

installManualTimers();

let api;
let phone;
let secondPhone;
beforeEach(async () => {
  api = createFakeApi(SMALL_PACK);
  phone = await launchSignedInPhone(api);
  secondPhone = await launchSignedInPhone(api);
});

function listOnBothPhones(getValue) {
  return Promise.all([phone, secondPhone].map(getValue));
}

describe("profile settings", () => {
  test("changes of different settings on two devices both last, and device settings stay local", async () => {
    await phone.store.dispatch(saveSettings({ uiLanguage: "ko", romanization: "yale" }));
    await secondPhone.store.dispatch(saveSettings({ dailyGoal: 100 }));
    await syncPhones(phone, secondPhone);
    await secondPhone.relaunchApp();
    expect(await listOnBothPhones((each) => each.getState().settings)).toMatchObject([
      { uiLanguage: "ko", dailyGoal: 100, romanization: "yale" },
      { uiLanguage: "ko", dailyGoal: 100, romanization: "jyutping" },
    ]);
  });

  test("a change made while a request is in flight stays until it is acknowledged", async () => {
    await phone.store.dispatch(saveSettings({ speechRate: 0.5 }));
    const beforeResponse = () => phone.store.dispatch(saveSettings({ speechRate: 0.7 }));
    Object.assign(phone.faults, { pathPattern: /profile/, beforeResponse });
    await phone.syncNow();
    expect(phone.getState()).toMatchObject({
      settings: { speechRate: 0.7 },
      sync: { pendingCount: 1 },
    });
  });

  test("a change that was queued at sign-out returns at the next sign-in", async () => {
    await completeLesson(phone.store);
    await phone.syncNow();
    phone.faults.isOffline = true;
    await phone.store.dispatch(saveSettings({ dailyGoal: 50 }));
    await phone.store.dispatch(signOut());
    await phone.store.dispatch(saveSettings({ dailyGoal: 100 }));
    phone.faults.isOffline = false;
    await signIn(phone.store, api);
    expect([phone.getState().settings.dailyGoal, api.users[0].dailyGoal]).toEqual([50, 50]);
  });

  test("a refused value does not block sync", async () => {
    await phone.store.dispatch(saveSettings({ speechRate: 9 }));
    await phone.syncNow();
    expect(phone.getState()).toMatchObject({
      settings: { speechRate: 0.9 },
      sync: { status: "idle", pendingCount: 0 },
    });
  });

  test("a new account takes the guest's settings", async () => {
    const settings = { uiLanguage: "pt", dailyGoal: 50, speechRate: 0.6 };
    const { store } = await launchPhone(api);
    await store.dispatch(saveSettings(settings));
    await signIn(store, api, { email: "bo@example.com" });
    expect([store.getState().settings, api.users[1]]).toMatchObject([settings, settings]);
  });

  test("an account in use keeps its settings", async () => {
    await completeLesson(phone.store);
    await phone.syncNow();
    const { store } = await launchPhone(api);
    await store.dispatch(saveSettings({ dailyGoal: 100 }));
    await signIn(store, api);
    expect(store.getState().settings.dailyGoal).toBe(20);
  });
});
