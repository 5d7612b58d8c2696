import {
  launchGuest,
  launchGuestWithDueItems,
  readFirstLessonItems,
} from "../../test/guestLearner";
import { completeLesson } from "../../test/storeActions";
import { createLessonSession } from "../domain/lessonSession";
import { saveSession, startQuiz } from "./lessonThunks";
import { selectCurrentStreak, selectLessonToContinue, selectSession } from "./selectors";
import type { AppStore } from "./store";

function getLesson(store: AppStore, categoryIndex = 0) {
  return store.getState().library.categories[categoryIndex].lessons[0];
}

describe("XP", () => {
  test.each([
    [5, 25],
    [4, 18],
    [0, 10],
  ])("a first lesson with a score of %i earns %i XP", async (score, expectedXp) => {
    const { store } = await launchGuest();
    expect(await completeLesson(store, { score })).toMatchObject({
      score,
      earnedXp: expectedXp,
      hasEarnedLessonXp: true,
      newPhraseCount: 10,
    });
    expect(store.getState().progress.xp.totalXp).toBe(expectedXp);
  });

  test("repeating a lesson with a score of 3 earns only 6 XP", async () => {
    const { store } = await launchGuestWithDueItems();
    expect(await completeLesson(store, { score: 3 })).toMatchObject({
      earnedXp: 6,
      hasEarnedLessonXp: false,
      newPhraseCount: 0,
    });
  });

  test.each([
    [5, 1],
    [4, 0],
  ])(
    "with the default goal of 20 XP, a score of %i gives a streak of %i",
    async (score, streak) => {
      const { store } = await launchGuest();
      await completeLesson(store, { score });
      expect(selectCurrentStreak(store.getState())).toBe(streak);
    },
  );

  test("the time zone is read for each event", async () => {
    const { device, store } = await launchGuest();
    await completeLesson(store);
    device.moment.timeZone = "America/Los_Angeles";
    await completeLesson(store, { lessonIndex: 1 });
    const { recentDays } = store.getState().progress.xp;
    expect(recentDays.map(({ localDate }) => localDate)).toEqual(["2027-01-12", "2027-01-13"]);
  });
});

test("a repeated lesson keeps its best score and its first completion time", async () => {
  const { device, store } = await launchGuest();
  await completeLesson(store, { score: 2 });
  device.advanceDays(1);
  for (const score of [4, 3]) await completeLesson(store, { score });
  expect(store.getState().progress.completedLessons["greetings:0"]).toMatchObject({
    bestScore: 4,
    completedAt: "2027-01-13T01:00:00.000Z",
  });
});

test("a badge unlocks and is celebrated once", async () => {
  const { store } = await launchGuest();
  await completeLesson(store);
  await completeLesson(store, { lessonIndex: 1 });
  expect(store.getState().progress).toMatchObject({
    achievements: [{ achievementId: "ding-ding", unlockedAt: "2027-01-13T01:00:00.000Z" }],
    uncelebratedIds: ["ding-ding"],
  });
});

describe("review items", () => {
  test("five phrases get Good or Again, and five are ungraded", async () => {
    const { store } = await launchGuest();
    await completeLesson(store, { score: 3 });
    const grades = (await readFirstLessonItems(store)).map((item) => item?.lastGrade);
    expect(grades.sort()).toEqual([0, 0, 2, 2, 2, null, null, null, null, null]);
  });

  test("a lesson finished at 23:00 has due reviews at 08:00 the next morning", async () => {
    const { device, store } = await launchGuest();
    device.moment.now = new Date("2027-01-13T23:00:00+08:00");
    await completeLesson(store);
    expect(store.getState().progress.due).toEqual({
      dueCount: 0,
      nextDueAt: "2027-01-13T16:00:00.000Z",
    });
    device.moment.now = new Date("2027-01-14T08:00:00+08:00");
    expect((await device.launchStore()).getState().progress.due.dueCount).toBe(10);
  });

  test("repeating a lesson eight times in an afternoon leaves the intervals at one day", async () => {
    const { store } = await launchGuest();
    for (let count = 0; count < 8; count++) await completeLesson(store);
    const intervals = (await readFirstLessonItems(store)).map((item) => item!.intervalDays);
    expect(Math.max(...intervals)).toBe(1);
  });

  test("repeating a lesson takes its five asked phrases out of the due count", async () => {
    const { store } = await launchGuestWithDueItems();
    await completeLesson(store, { score: 3 });
    expect(store.getState().progress.due).toEqual({
      dueCount: 5,
      nextDueAt: "2027-01-14T16:00:00.000Z",
    });
  });

  test("a lesson finished after midnight counts the items that became due", async () => {
    const { device, store } = await launchGuest();
    await completeLesson(store);
    device.advanceDays(1);
    await completeLesson(store, { lessonIndex: 1 });
    expect(store.getState().progress.due.dueCount).toBe(10);
  });
});

describe.each(["review_items", "lesson_progress", "xp_events", "user_totals", "achievements"])(
  "when the write to %s fails",
  (table) => {
    async function failToCompleteLesson() {
      const { device, store } = await launchGuest();
      device.connection.failingStatementPattern = new RegExp(`INTO ${table}`);
      await expect(completeLesson(store)).rejects.toThrow("full");
      device.connection.failingStatementPattern = null;
      return { device, store };
    }

    test("only the lesson in progress is stored", async () => {
      const { device } = await failToCompleteLesson();
      const { progress } = (await device.launchStore()).getState();
      const { store: newStore } = await launchGuest();
      expect(progress).toEqual({ ...newStore.getState().progress, sessions: [expect.anything()] });
    });

    test("a retry earns the full XP", async () => {
      const { store } = await failToCompleteLesson();
      expect(await completeLesson(store)).toMatchObject({ earnedXp: 25, newPhraseCount: 10 });
    });
  },
);

describe("Continue lesson", () => {
  test("resumes the card index, questions and answers after the app is killed", async () => {
    const { device, store } = await launchGuest();
    const lesson = getLesson(store, 1);
    await store.dispatch(startQuiz(lesson, { ...createLessonSession(lesson), cardIndex: 9 }));
    const startedSession = selectSession(store.getState(), lesson)!;
    const answerIds = [startedSession.questions[0].optionIds[0]];
    const session = { ...startedSession, answerIds, questionIndex: 1 };
    await store.dispatch(saveSession(session));

    const state = (await device.launchStore()).getState();
    expect(selectLessonToContinue(state)).toEqual(lesson);
    expect(selectSession(state, lesson)).toEqual(session);
  });

  test("opens the lesson in progress that was saved last", async () => {
    const { device, store } = await launchGuest();
    for (const categoryIndex of [1, 0, 1]) {
      await store.dispatch(saveSession(createLessonSession(getLesson(store, categoryIndex))));
    }
    const state = (await device.launchStore()).getState();
    expect(selectLessonToContinue(state)?.categoryId).toBe("numbers");
  });

  test("opens the next lesson of the category studied last when none is in progress", async () => {
    const { device, store } = await launchGuest();
    await completeLesson(store, { categoryId: "numbers" });
    const state = (await device.launchStore()).getState();
    expect(selectLessonToContinue(state)).toMatchObject({ categoryId: "numbers", lessonIndex: 1 });
  });
});
