import type { Route } from "@playwright/test";
import {
  createAccount,
  requestCode,
  signInFromProfile,
  submitCode,
  submitDisplayName,
} from "../support/accountActions";
import { insertLearners } from "../support/apiServer";
import { startAsGuest } from "../support/lessonActions";
import { MONTH_DAY_COUNT } from "../support/library";
import { goBack } from "../support/navigationActions";
import { captureScreen, captureToast, test } from "./fixtures";

const SETTING_SHEETS = {
  language: "profile.language",
  "daily-goal": "profile.dailyGoal",
  "speech-rate": "profile.speechRate",
  romanization: "profile.romanization",
  "review-direction": "profile.reviewDirection",
} as const;

/** The longest name comes first, and each script appears on the podium or just below it. */
const LEADING_NAMES = ["Maximiliana Oliveira", "陳大文", "지민아", "João", "さくら", "Alex_88"];
const LEARNERS = Array.from({ length: 120 }, (_, index) => ({
  displayName: LEADING_NAMES[index] ?? `Learner ${index + 1}`,
  xp: Math.round(1_234_567 / (index + 1)),
}));

test("settings", async ({ offlineDevice: device }) => {
  await startAsGuest(device);
  await device.openTab("profile");
  for (const [name, key] of Object.entries(SETTING_SHEETS)) {
    await device.openRow(key);
    await captureScreen(device, `settings-${name}`, device.page.getByRole("dialog"));
    await goBack(device, "common.close");
  }
  await device.openRow("privacy.title");
  await captureScreen(device, "privacy", device.getMessage("privacy.device.heading"));
  await goBack(device);
  await device.openRow("credits.title");
  await captureScreen(device, "credits", device.getMessage("credits.fonts.heading"));
});

test("sign-in and leaderboard", async ({ device, server }) => {
  await startAsGuest(device);
  await device.openTab("profile");
  await device.tapButton("profile.createAccount");
  await captureScreen(device, "sign-in", device.getMessage("signIn.emailLabel"));
  await device.fillField("signIn.emailLabel", "learner");
  await device.tapButton("signIn.sendCode");
  await captureScreen(device, "sign-in-invalid", device.getMessage("signIn.emailInvalid"));
  await device.setOffline(true);
  await requestCode(device);
  await captureScreen(device, "sign-in-offline", device.getMessage("apiError.offline"));
  await device.setOffline(false);
  await requestCode(device);
  await captureScreen(device, "sign-in-code", device.getMessage("signIn.codeLabel"));
  device.allowRefusal("/auth/code/verify", 401);
  await submitCode(device, "000000");
  const codeError = device.getMessage("apiError.code_incorrect");
  await captureScreen(device, "sign-in-code-incorrect", codeError);
  await submitCode(device);
  await captureScreen(device, "display-name", device.getMessage("displayName.hint"));
  await submitDisplayName(device, "ab");
  await captureScreen(device, "display-name-invalid", device.getMessage("displayName.tooShort"));
  await goBack(device, "common.notNow");

  await device.setOffline(true);
  await device.openTab("leaderboard");
  await captureScreen(device, "leaderboard-offline", device.getMessage("leaderboard.offlineTitle"));
  await device.setOffline(false);
  const heldRoute = new Promise<Route>((resolve) =>
    device.page.route(`${server.url}/leaderboard*`, resolve, { times: 1 }),
  );
  await device.tapButton("common.retry");
  await captureScreen(device, "leaderboard-loading", device.page.getByRole("progressbar"));
  await (await heldRoute).continue();
  await captureScreen(device, "leaderboard-empty", device.getMessage("leaderboard.emptyTitle"));

  await insertLearners(server, LEARNERS.slice(1, 2));
  await device.tapRow(device.translate("leaderboard.period.all"), "radio");
  await captureScreen(device, "leaderboard-no-name", device.getByText(LEADING_NAMES[1]));
  await device.tapButton("leaderboard.chooseName");
  device.allowRefusal("/profile", 409);
  await submitDisplayName(device, LEADING_NAMES[1]);
  const nameError = device.getMessage("apiError.display_name_taken");
  await captureScreen(device, "display-name-taken", nameError);
});

test("signed-in learner", async ({ device, server }) => {
  await insertLearners(server, LEARNERS);
  await startAsGuest(device, { history: MONTH_DAY_COUNT });
  await createAccount(device);
  await captureScreen(device, "profile-signed-in", device.getMessage("sync.synced"));
  await device.openTab("leaderboard");
  await captureScreen(device, "leaderboard", device.getByText(LEADING_NAMES[0]));

  await device.setOffline(true);
  await device.openTab("profile");
  await device.tapButton("sync.syncNow");
  await captureScreen(device, "profile-offline", device.getMessage("sync.offline"));
  await device.openTab("leaderboard");
  const [noticeText] = device.translate("leaderboard.cachedAt", { time: "|" }).split("|");
  await captureScreen(device, "leaderboard-cached", device.page.getByText(noticeText));
  await device.openTab("profile");
  await device.openRow("profile.deleteAccount.label");
  const deleteTitle = device.getMessage("profile.deleteAccount.title");
  await captureScreen(device, "delete-account-dialog", deleteTitle);
  await device.tapButton("profile.deleteAccount.confirm");
  await captureScreen(device, "delete-account-offline", device.getMessage("apiError.offline"));
  await goBack(device, "common.cancel");
  await device.setOffline(false);
  await device.openRow("profile.signOut.label");
  await captureScreen(device, "sign-out-dialog", device.getMessage("profile.signOut.title"));
  await device.tapButton("profile.signOut.confirm");
  await captureToast(device, "toast-signed-out");

  await device.launchApp({ history: 5 });
  await signInFromProfile(device);
  await captureScreen(device, "merge-dialog", device.getMessage("merge.title"));
  await device.tapButton("merge.keepCloud");
  await captureScreen(device, "merge-discard-dialog", device.getMessage("merge.discardTitle"));
  await device.tapButton("merge.discardConfirm");
  await device.getMessage("sync.synced").waitFor();

  device.allowRefusal("/sync", 503);
  await device.page.route(`${server.url}/sync/**`, (route) => route.fulfill({ status: 503 }));
  await device.tapButton("sync.syncNow");
  await captureScreen(device, "profile-sync-failed", device.getMessage("sync.failed"));

  await device.page.evaluate(() => localStorage.removeItem("dev.tokens"));
  await device.tapButton("sync.syncNow");
  await captureScreen(device, "profile-session-expired", device.getMessage("sync.progressSafe"));
  await device.openTab("leaderboard");
  await captureScreen(device, "leaderboard-session-expired", device.getButton("signIn.title"));
});
