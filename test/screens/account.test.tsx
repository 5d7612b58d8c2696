import { screen } from "@testing-library/react-native";
import { SYNC_DELAY_MS } from "../../src/store/syncThunks";
import { TEST_EMAIL } from "../accountActions";
import type { FakeApi } from "../fakeApi";
import {
  createLearner,
  getRankEntry,
  pullToRefresh,
  signInFromProfile,
  startSignedInApp,
  submitCode,
  submitDisplayName,
} from "./helpers/account";
import {
  getTranslator,
  restartApp,
  setAppState,
  skipTime,
  startApp,
  translate,
} from "./helpers/app";
import {
  getButton,
  getHeading,
  getMessage,
  getValue,
  listButtons,
  openProfileRow,
  openTab,
  pressButton,
  pressElement,
  queryMessage,
} from "./helpers/controls";

async function confirmSignOut() {
  await openProfileRow("profile.signOut.label");
  await pressElement(listButtons("profile.signOut.confirm").at(-1)!);
}

async function bookmarkPhraseFromHome() {
  await pressButton("home.continueLesson");
  await pressButton("phrase.addBookmark");
  await pressButton("common.close");
}

const addRival = (api: FakeApi, displayName: string, scores: number[]) =>
  createLearner(api, { email: `${displayName}@example.com`, displayName, scores });

describe("sign out and delete", () => {
  test("signing out hides the account's progress, and signing in brings it back", async () => {
    const { api } = await startSignedInApp({ scores: [5] });
    await confirmSignOut();
    expect(getMessage("toast.signedOut")).toBeOnTheScreen();
    expect(getValue("stats.totalXp", 0)).toBeOnTheScreen();

    await signInFromProfile(api);
    expect(getValue("stats.totalXp", 25)).toBeOnTheScreen();
  });

  test("signing out works offline", async () => {
    const { device } = await startSignedInApp();
    device.faults.isOffline = true;
    await confirmSignOut();
    expect(getHeading("profile.guest")).toBeOnTheScreen();
  });

  test("Cancel in the delete dialog keeps the account", async () => {
    const { api } = await startSignedInApp();
    await openProfileRow("profile.deleteAccount.label");
    await pressButton("common.cancel");
    expect(queryMessage("profile.deleteAccount.title")).toBeNull();
    expect(api.users).toHaveLength(1);
  });

  test("deleting offline shows the error and erases nothing", async () => {
    const { device } = await startSignedInApp({ scores: [5] });
    device.faults.isOffline = true;
    await openProfileRow("profile.deleteAccount.label");
    await pressButton("profile.deleteAccount.confirm");

    expect(getMessage("apiError.offline")).toBeOnTheScreen();
    await pressButton("common.cancel");
    expect(getValue("stats.totalXp", 25)).toBeOnTheScreen();
  });

  test("an account deleted on another device returns this one to guest mode", async () => {
    const { api } = await startSignedInApp({ scores: [5] });
    api.users.pop();
    await setAppState("active");
    expect(getMessage("toast.accountDeleted")).toBeOnTheScreen();
    expect(getValue("stats.totalXp", 0)).toBeOnTheScreen();
  });
});

describe("sync card", () => {
  test("it says when everything was last synced", async () => {
    const { device } = await startSignedInApp();
    await openTab("profile");
    const time = getTranslator().formatDateTime(device.moment.now.toISOString());
    expect(getMessage("sync.synced")).toBeOnTheScreen();
    expect(getMessage("sync.lastSynced", { time })).toBeOnTheScreen();
  });

  test("offline it counts the queued changes, and a reconnect uploads them", async () => {
    const { api, device } = await startSignedInApp();
    device.faults.isOffline = true;
    await bookmarkPhraseFromHome();
    await skipTime(SYNC_DELAY_MS);
    await openTab("profile");
    expect(getMessage("sync.offline")).toBeOnTheScreen();
    expect(getMessage("sync.pending", { count: 1 })).toBeOnTheScreen();

    device.reconnect();
    await skipTime(2000);
    expect(getMessage("sync.synced")).toBeOnTheScreen();
    expect(api.users[0].records.listRecords("bookmarks")).toHaveLength(1);
  });

  test("Sync now is disabled while a sync runs", async () => {
    const { device } = await startSignedInApp();
    device.faults.delayMs = 5000;
    await openProfileRow("sync.syncNow");
    expect(getMessage("sync.syncing")).toBeOnTheScreen();
    expect(getButton("sync.syncNow")).toBeDisabled();
  });

  test("a server error is reported and keeps the learner signed in", async () => {
    const { device } = await startSignedInApp();
    device.faults.failure = { status: 503 };
    await openProfileRow("sync.syncNow");
    expect(getMessage("sync.failed")).toBeOnTheScreen();
    expect(screen.getByText(TEST_EMAIL)).toBeOnTheScreen();
  });

  test("an expired session asks for a new code, and then uploads the queue", async () => {
    const { api } = await startSignedInApp();
    api.expireSessions();
    await bookmarkPhraseFromHome();
    await skipTime(SYNC_DELAY_MS);
    await openProfileRow("sync.expiredTitle");
    expect(screen.getByLabelText(translate("signIn.emailLabel"))).toHaveDisplayValue(TEST_EMAIL);

    await pressButton("signIn.sendCode");
    await submitCode(await api.getSignInCode(TEST_EMAIL));

    expect(getMessage("sync.synced")).toBeOnTheScreen();
    expect(api.users[0].records.listRecords("bookmarks")).toHaveLength(1);
  });
});

describe("leaderboard", () => {
  test("a guest is asked to sign in", async () => {
    await startApp();
    await openTab("leaderboard");
    expect(getHeading("leaderboard.guestTitle")).toBeOnTheScreen();
    await pressButton("welcome.signIn");
    expect(getHeading("signIn.emailTitle")).toBeOnTheScreen();
  });

  test("an expired session is asked to sign in again", async () => {
    const { api } = await startSignedInApp({ scores: [5] });
    api.expireSessions();
    await openTab("leaderboard");
    expect(getHeading("sync.expiredTitle")).toBeOnTheScreen();
  });

  test("placeholder rows are shown while it loads", async () => {
    const { device } = await startSignedInApp({ scores: [5] });
    Object.assign(device.faults, { pathPattern: /leaderboard/, delayMs: 5000 });
    await openTab("leaderboard");
    expect(
      screen.getByRole("progressbar", { name: translate("common.loading") }),
    ).toBeOnTheScreen();

    await skipTime(5000);
    expect(getRankEntry(1, "Ada", 25)).toBeOnTheScreen();
  });

  test("an empty list leads to the categories", async () => {
    await startSignedInApp();
    await openTab("leaderboard");
    expect(getHeading("leaderboard.emptyTitle")).toBeOnTheScreen();
    await pressButton("history.chooseLesson");
    expect(getHeading("categories.allCategories")).toBeOnTheScreen();
  });

  test("it shows the podium, the list and the own rank, and equal XP shares a rank", async () => {
    const { api } = await startSignedInApp({ scores: [0] });
    await addRival(api, "Grace", [5, 5]);
    await addRival(api, "Alan", [5]);
    await addRival(api, "Edsger", [5]);
    await openTab("leaderboard");

    expect(getRankEntry(1, "Grace", 50)).toBeOnTheScreen();
    expect(getRankEntry(2, "Alan", 25)).toBeOnTheScreen();
    expect(getRankEntry(2, "Edsger", 25)).toBeOnTheScreen();
    expect(getRankEntry(4, "Ada", 10)).toBeOnTheScreen();
    expect(getRankEntry(4, translate("leaderboard.you"), 10)).toBeOnTheScreen();
  });

  test("the weekly list says when it resets", async () => {
    await startSignedInApp({ scores: [5] });
    await openTab("leaderboard");
    const time = getTranslator().formatDateTime("2027-01-18T00:00:00Z");
    expect(getMessage("leaderboard.resetsAt", { time })).toBeOnTheScreen();
  });

  test("last week's XP is only in the all-time list", async () => {
    const { api } = await startSignedInApp({ scores: [5] });
    api.advanceDays(7);
    await openTab("leaderboard");
    expect(getHeading("leaderboard.emptyTitle")).toBeOnTheScreen();
    await pressButton("leaderboard.period.all");
    expect(getRankEntry(1, "Ada", 25)).toBeOnTheScreen();
  });

  test("pull to refresh loads the new ranks", async () => {
    const { api } = await startSignedInApp({ scores: [0] });
    await openTab("leaderboard");
    await addRival(api, "Grace", [5]);
    await pullToRefresh();
    expect(getRankEntry(1, "Grace", 25)).toBeOnTheScreen();
    expect(getRankEntry(2, "Ada", 10)).toBeOnTheScreen();
  });

  test("offline with no cached list, it asks to connect and offers a retry", async () => {
    const { device } = await startSignedInApp({ scores: [5] });
    device.faults.isOffline = true;
    await openTab("leaderboard");
    expect(getHeading("leaderboard.offlineTitle")).toBeOnTheScreen();

    device.faults.isOffline = false;
    await pressButton("common.retry");
    expect(getRankEntry(1, "Ada", 25)).toBeOnTheScreen();
  });

  test("offline after a restart, it shows the cached list with its time", async () => {
    const { device } = await startSignedInApp({ scores: [5] });
    const time = getTranslator().formatDateTime(device.moment.now.toISOString());
    await openTab("leaderboard");
    device.faults.isOffline = true;
    device.advanceDays(1);
    await restartApp(device);
    await openTab("leaderboard");

    expect(getRankEntry(1, "Ada", 25)).toBeOnTheScreen();
    expect(getMessage("leaderboard.cachedAt", { time })).toBeOnTheScreen();
  });

  test("a learner without a name appears after choosing one", async () => {
    await startSignedInApp({ displayName: null, scores: [5] });
    await openTab("leaderboard");
    await pressButton("leaderboard.chooseName");
    await submitDisplayName("Ada");
    expect(getRankEntry(1, "Ada", 25)).toBeOnTheScreen();
  });
});
