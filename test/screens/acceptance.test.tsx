import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { saveReviewItems } from "../../src/db/reviewItems";
import { GUEST_USER_ID } from "../../src/domain/account";
import { MESSAGES } from "../../src/i18n/translator";
import { completeLesson } from "../storeActions";
import { createTestDevice } from "../testDevice";
import { createNewPhrases } from "../testPack";
import {
  completeLessons,
  createApi,
  createLearner,
  getRankEntry,
  pullToRefresh,
  signInFromProfile,
  startSignedInApp,
  submitDisplayName,
} from "./helpers/account";
import {
  advanceTime,
  listSpokenTexts,
  renderApp,
  restartApp,
  setExpectedLanguage,
  startApp,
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
  pressControl,
  pressElement,
} from "./helpers/controls";
import {
  answerQuestions,
  countRows,
  getLessonRow,
  gradeCards,
  loadReviewItem,
  openGreetings,
  openQuiz,
  PHRASES,
  returnHomeFromSummary,
  startAppInQuiz,
  viewAllCards,
} from "./helpers/learning";

test("1. guest start: offline, lesson 1 is available, lesson 2 is locked, and a phrase shows characters and Jyutping", async () => {
  await renderApp(await createTestDevice());
  await pressButton("welcome.continueAsGuest");
  await pressButton("voiceCheck.confirm");
  await openGreetings();

  expect(getLessonRow(1, "locked")).toBeOnTheScreen();
  await pressElement(getLessonRow(0, "available"));

  expect(screen.getByLabelText(PHRASES[0].hanzi)).toBeOnTheScreen();
  for (const syllable of PHRASES[0].jyutping.split(" ")) {
    expect(screen.getByLabelText(PHRASES[0].hanzi)).toHaveTextContent(syllable, { exact: false });
  }
});

test("2. lesson XP: 5/5 earns 25 XP and unlocks lesson 2", async () => {
  const device = await startApp();
  await openQuiz();
  await answerQuestions(device, 5);
  expect(getValue("stats.xpEarned", 25)).toBeOnTheScreen();

  await returnHomeFromSummary();
  expect(getValue("stats.totalXp", 25)).toBeOnTheScreen();
  await openGreetings();
  expect(getLessonRow(1, "available")).toBeOnTheScreen();
});

test("3. repeat lesson: 3/5 adds only 6 XP", async () => {
  const device = await startApp({ prepare: (store) => completeLesson(store) });
  await openGreetings();
  await pressElement(getLessonRow(0, "completed"));
  await viewAllCards();
  await answerQuestions(device, 3);
  expect(getValue("stats.xpEarned", 6)).toBeOnTheScreen();

  await returnHomeFromSummary();
  expect(getValue("stats.totalXp", 31)).toBeOnTheScreen();
});

test("4. due reviews: yesterday's correct answers are among today's due reviews", async () => {
  const device = await startAppInQuiz();
  await answerQuestions(device, 5);

  device.advanceDays(1);
  await restartApp(device);

  expect(getButton("home.dueCount", { count: PHRASES.length })).toBeEnabled();
});

test.each([
  [2.5, 2.3],
  [1.4, 1.3],
])(
  "5. Again grade: interval 10 becomes 1, lapses increase, and ease %d becomes %d",
  async (ease, expectedEase) => {
    const phraseId = PHRASES[0].id;
    const instant = "2027-01-03T00:00:00.000Z";
    const item = { phraseId, ease, intervalDays: 10, repetitions: 3, lapses: 1 };
    const device = await startApp({
      prepare: (_store, { connection }) =>
        saveReviewItems(connection, GUEST_USER_ID, [
          { ...item, lastGrade: 2, dueAt: instant, updatedAt: instant },
        ]),
    });

    await pressButton("home.startReview");
    await gradeCards(1, "again");

    expect(await loadReviewItem(device, phraseId)).toMatchObject({
      intervalDays: 1,
      lapses: 2,
      ease: expectedEase,
    });
  },
);

test("6. streak reset: a streak of 4 that ended two dates ago restarts at 1", async () => {
  const device = await startApp({
    async prepare(store, { advanceDays }) {
      for (const lessonIndex of [0, 1, 2, 3]) {
        advanceDays(1);
        await completeLesson(store, { lessonIndex });
      }
    },
  });
  expect(getValue("stats.dayStreak", 4)).toBeOnTheScreen();

  device.advanceDays(2);
  await restartApp(device);
  expect(getValue("stats.dayStreak", 0)).toBeOnTheScreen();
  await openQuiz();
  await answerQuestions(device, 5);
  await returnHomeFromSummary();

  expect(getValue("stats.dayStreak", 1)).toBeOnTheScreen();
});

test("7. missing voice: the instructions are in Japanese, and play buttons are muted after Skip", async () => {
  const device = await startApp({ hasVoice: false, settings: { isOnboarded: false } });
  await pressControl("日本語");
  setExpectedLanguage("ja");
  await pressButton("welcome.continueAsGuest");

  const steps = MESSAGES.ja.voiceCheck[Platform.OS as "ios" | "android"];
  for (const step of Object.values(steps)) {
    expect(screen.getByText(step.replaceAll("**", ""))).toHaveTextContent(/[ぁ-ん]/);
  }

  await pressButton("common.skip");
  await pressButton("home.continueLesson");
  expect(listButtons("phrase.muted")).toHaveLength(2);
  expect(listButtons("phrase.play")).toHaveLength(0);
  expect(listSpokenTexts(device)).toEqual([]);
});

test("8. guest to account: 40 XP and the review items reach a second device", async () => {
  const api = createApi();
  const firstDevice = await startApp({
    api,
    prepare: (store) => completeLessons(store, [3, 2, 0]),
  });
  expect(getValue("stats.totalXp", 40)).toBeOnTheScreen();
  await signInFromProfile(api);
  await submitDisplayName("Ada");
  expect(screen.getByRole("heading", { name: "Ada" })).toBeOnTheScreen();
  expect(getValue("stats.totalXp", 40)).toBeOnTheScreen();
  screen.unmount();

  const secondDevice = await startApp({ api });
  await signInFromProfile(api);

  expect(getValue("stats.totalXp", 40)).toBeOnTheScreen();
  expect(await countRows(secondDevice, "review_items")).toBe(30);
  for (const { id } of PHRASES) {
    expect(await loadReviewItem(secondDevice, id)).toEqual(await loadReviewItem(firstDevice, id));
  }
});

test("9. offline sync: a leaderboard refresh includes the XP earned offline, once", async () => {
  const { api, device } = await startSignedInApp();
  device.faults.isOffline = true;
  await openQuiz();
  await answerQuestions(device, 5);
  await returnHomeFromSummary();

  device.reconnect();
  await advanceTime(2000);
  await openTab("leaderboard");
  await pullToRefresh();

  expect(getRankEntry(1, "Ada", 25)).toBeOnTheScreen();
  expect(api.users[0].records.listRecords("xpEvents")).toHaveLength(7);
});

test('10. name validation: "ab" shows an inline error and is not saved', async () => {
  const { api } = await startSignedInApp({ displayName: "Ada" });
  await openProfileRow("displayName.title");

  await submitDisplayName("ab");

  expect(getMessage("displayName.tooShort")).toBeOnTheScreen();
  expect(api.users[0].displayName).toBe("Ada");
});

test("11. account deletion: the app is a guest with 0 XP, and the name leaves the leaderboard", async () => {
  const { api } = await startSignedInApp({ displayName: "Ada", scores: [5] });
  const observer = await createLearner(api, {
    email: "observer@example.com",
    displayName: "Observer",
    scores: [0],
  });
  await openProfileRow("profile.deleteAccount.label");

  await pressButton("profile.deleteAccount.confirm");

  expect(getHeading("profile.guest")).toBeOnTheScreen();
  expect(getValue("stats.totalXp", 0)).toBeOnTheScreen();
  await restartApp(observer);
  await openTab("leaderboard");
  expect(screen.getByText("Observer")).toBeOnTheScreen();
  expect(screen.queryByText("Ada")).toBeNull();
});

test("12. content update: version 4 adds ten phrases to their category, and progress stays", async () => {
  const api = createApi();
  const device = await startApp({ api, prepare: (store) => completeLesson(store) });
  const newPhrases = createNewPhrases(10, 4);
  api.publishContent({ phrases: newPhrases });

  await restartApp(device);

  expect(getValue("stats.totalXp", 25)).toBeOnTheScreen();
  await openGreetings();
  expect(getMessage("categories.learnedCount", { count: 10, total: 50 })).toBeOnTheScreen();
  expect(getLessonRow(0, "completed")).toBeOnTheScreen();
  expect(getButton("common.lessonNumber", { number: 5 })).toBeOnTheScreen();
});
