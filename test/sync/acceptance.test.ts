import { findCategory, listCategoryPhrases } from "../../src/domain/library";
import { deleteAccount, saveDisplayName } from "../../src/store/accountThunks";
import { updateContent } from "../../src/store/contentThunks";
import { refreshLeaderboard } from "../../src/store/leaderboardThunks";
import { signIn } from "../accountActions";
import { completeLesson } from "../storeActions";
import { createNewPhrases } from "../testPack";
import {
  BACKENDS,
  launchPhone,
  launchSignedInPhone,
  loadServerRecords,
  installManualTimers,
} from "./helpers";

installManualTimers();

/** Resolves when the state meets `condition`, however long the backend takes. */
function waitForState(store, condition) {
  return new Promise<void>((resolve) => {
    const checkState = () => condition(store.getState()) && resolve();
    store.subscribe(checkState);
    checkState();
  });
}

describe.each(BACKENDS)("acceptance checks with $name", ({ startBackend }) => {
  let api;
  beforeAll(async () => {
    api = await startBackend();
  });
  afterAll(() => api?.stopServer());

  test("8. guest to account: 40 XP and the review items reach a second device", async () => {
    const email = "guest@example.com";
    const phone = await launchPhone(api);
    await completeLesson(phone.store, { score: 4 });
    await completeLesson(phone.store, { lessonIndex: 1, score: 4 });
    await completeLesson(phone.store, { lessonIndex: 1, score: 2 });
    expect(phone.getTotalXp()).toBe(40);

    await signIn(phone.store, api, { email });
    const secondPhone = await launchSignedInPhone(api, email);

    expect([phone.getTotalXp(), secondPhone.getTotalXp()]).toEqual([40, 40]);
    expect(await phone.loadRows("review_items")).toHaveLength(20);
    expect(await secondPhone.loadRows("review_items")).toEqual(
      await phone.loadRows("review_items"),
    );
  });

  test("9. offline sync: a leaderboard refresh includes the XP, with no duplicate events", async () => {
    const email = "offline@example.com";
    const phone = await launchSignedInPhone(api, email);
    await phone.store.dispatch(saveDisplayName("Offline Ada"));
    phone.faults.isOffline = true;
    await completeLesson(phone.store);
    await phone.syncNow();

    phone.reconnect();
    await phone.store.dispatch(refreshLeaderboard("weekly"));
    await phone.store.dispatch(refreshLeaderboard("weekly"));

    const { entries } = phone.getState().leaderboard.weekly.snapshot;
    expect(entries.find((entry) => entry.isCurrentUser)).toMatchObject({
      displayName: "Offline Ada",
      xp: 25,
    });
    expect((await loadServerRecords(api, email)).xpEvents).toHaveLength(7);
  });

  test("11. account deletion: guest mode with 0 XP, and the name leaves the leaderboard", async () => {
    const phone = await launchSignedInPhone(api, "leaving@example.com");
    const observer = await launchSignedInPhone(api, "observer@example.com");
    const listNames = async () => {
      await observer.store.dispatch(refreshLeaderboard("all"));
      return observer.getState().leaderboard.all.snapshot.entries.map((entry) => entry.displayName);
    };
    await phone.store.dispatch(saveDisplayName("Leaving Ada"));
    await completeLesson(phone.store);
    await phone.syncNow();
    expect(await listNames()).toContain("Leaving Ada");

    await phone.store.dispatch(deleteAccount());

    expect([phone.getState().account.userId, phone.getTotalXp()]).toEqual(["guest", 0]);
    expect(await listNames()).not.toContain("Leaving Ada");
  });

  test("12. content update: ten phrases of version 4 appear at launch, and progress stays", async () => {
    const phone = await launchPhone(api);
    await phone.store.dispatch(updateContent());
    await completeLesson(phone.store);
    const { library, progress } = phone.getState();
    const newPhrases = createNewPhrases(10, 3);
    await api.publishContent({ phrases: newPhrases });

    await phone.relaunchApp();
    await waitForState(phone.store, (state) => state.library.version === 4);

    const phrases = listCategoryPhrases(findCategory(phone.getState().library, "greetings"));
    expect(library.version).toBe(3);
    expect(phrases.slice(40).map(({ id }) => id)).toEqual(newPhrases.map(({ id }) => id));
    expect(phone.getState().progress).toEqual({ ...progress, uncelebratedIds: [] });
  });
});
