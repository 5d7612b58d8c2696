import {
  createAccount,
  DISPLAY_NAME,
  signInFromProfile,
  signInFromWelcome,
  submitDisplayName,
} from "../support/accountActions";
import type { Device } from "../support/device";
import { expect, test } from "../support/fixtures";
import { completeFirstLesson, startAsGuest, takeLesson } from "../support/lessonActions";
import { FIRST_LESSON, SECOND_LESSON } from "../support/library";
import { goBack } from "../support/navigationActions";

function getLeaderboardEntry(device: Device, xp: number) {
  const label = device.translate("leaderboard.entryLabel", { rank: 1, name: DISPLAY_NAME, xp });
  return device.getByLabel(label);
}

/** Returns the chart labels of Progress, which include the due count of each coming day. */
async function readProgressCharts(device: Device) {
  await device.openRow("progress.title");
  await device.getMessage("progress.stages").waitFor();
  return device.page
    .getByRole("img")
    .evaluateAll((charts) => charts.map((chart) => chart.ariaLabel));
}

test("acceptance check 8: a guest's 40 XP and review items reach a second device", async ({
  device,
  secondDevice,
}) => {
  await startAsGuest(device);
  await completeFirstLesson(device, 4);
  await takeLesson(device, SECOND_LESSON, 4);
  await goBack(device, "common.continue");
  await takeLesson(device, SECOND_LESSON, 2);
  await goBack(device, "common.continue");
  await goBack(device);
  await expect(device.getValue("stats.totalXp", 40)).toBeVisible();

  await createAccount(device);
  await expect(device.getValue("stats.totalXp", 40)).toBeVisible();

  await signInFromWelcome(secondDevice);
  await secondDevice.openTab("profile");
  await expect(secondDevice.getValue("stats.totalXp", 40)).toBeVisible();
  const charts = await readProgressCharts(secondDevice);
  const dueCount = FIRST_LESSON.phrases.length + SECOND_LESSON.phrases.length;
  expect(charts).toContainEqual(
    expect.stringContaining(device.translate("home.dueCount", { count: dueCount })),
  );
  expect(charts).toEqual(await readProgressCharts(device));
});

test("acceptance check 9: a lesson finished offline reaches the leaderboard once", async ({
  device,
  server,
}) => {
  const readEventCounts = () =>
    server.queryRows("SELECT reason, count(*)::int FROM xp_events GROUP BY 1 ORDER BY 1");
  await startAsGuest(device);
  await createAccount(device);
  await device.setOffline(true);
  await device.openTab("home");
  await completeFirstLesson(device);
  await goBack(device);
  expect(await readEventCounts()).toEqual([]);

  await device.setOffline(false);
  await device.openTab("leaderboard");
  await expect(getLeaderboardEntry(device, 25)).toBeVisible();

  await device.launchApp();
  await device.openTab("profile");
  await expect(device.getMessage("sync.synced")).toBeVisible();
  expect(await readEventCounts()).toEqual([
    { reason: "lesson", count: 1 },
    { reason: "perfect_quiz", count: 1 },
    { reason: "quiz_correct", count: 5 },
  ]);
});

test('acceptance check 10: the name "ab" gets an inline error and is not saved', async ({
  device,
  server,
}) => {
  await startAsGuest(device);
  await createAccount(device);
  await device.openRow("displayName.title");
  await submitDisplayName(device, "ab");
  await expect(device.getMessage("displayName.tooShort")).toBeVisible();

  await goBack(device);
  await expect(device.getByRole("heading", DISPLAY_NAME)).toBeVisible();
  expect(await server.queryRows("SELECT display_name FROM users")).toEqual([
    { display_name: DISPLAY_NAME },
  ]);
});

test("acceptance check 11: deletion leaves a guest with 0 XP and no leaderboard entry", async ({
  device,
  server,
}) => {
  await startAsGuest(device);
  await completeFirstLesson(device);
  await goBack(device);
  await createAccount(device);
  await device.openTab("leaderboard");
  await expect(getLeaderboardEntry(device, 25)).toBeVisible();

  await device.openTab("profile");
  await device.openRow("profile.deleteAccount.label");
  await device.tapButton("profile.deleteAccount.confirm");
  await expect(device.getByRole("heading", device.translate("profile.guest"))).toBeVisible();
  await expect(device.getValue("stats.totalXp", 0)).toBeVisible();
  expect(await server.queryRows("SELECT id FROM users")).toEqual([]);

  // Only a signed-in learner sees the leaderboard.
  await signInFromProfile(device);
  await goBack(device, "common.notNow");
  await device.openTab("leaderboard");
  await expect(device.getMessage("leaderboard.emptyTitle")).toBeVisible();
});

test("a merge counts a lesson that both sides finished once", async ({ device, secondDevice }) => {
  await startAsGuest(device);
  await completeFirstLesson(device);
  await goBack(device);
  await createAccount(device);

  await startAsGuest(secondDevice);
  await completeFirstLesson(secondDevice, 3);
  await goBack(secondDevice);
  await signInFromProfile(secondDevice);
  await secondDevice.tapButton("merge.merge");
  await expect(secondDevice.getValue("stats.totalXp", 25 + 3 * 2)).toBeVisible();
});
