import { createLibrary, createMoment, createReviewItem } from "../../test/domainFactories";
import {
  createLessonSession,
  isSessionResumable,
  listMistakeIds,
  scheduleLessonPhrases,
  type LessonSession,
} from "./lessonSession";

const MOMENT = createMoment("2027-01-13T09:00:00+08:00");
const LIBRARY = createLibrary();
const LESSON = LIBRARY.categories[0].lessons[0];
const IDS = LESSON.phrases.map(({ id }) => id);

/** Asks the first five phrases; the last two answers are wrong. */
const SESSION: LessonSession = {
  ...createLessonSession(LESSON),
  questions: IDS.slice(0, 5).map((phraseId) => ({
    type: "charactersToMeaning",
    phraseId,
    optionIds: [phraseId, ...IDS.slice(5, 8)],
  })),
  answerIds: [...IDS.slice(0, 3), IDS[5], IDS[6]],
};

function removePhrases(removedIds: string[]) {
  return createLibrary(LIBRARY.phrases.filter(({ id }) => !removedIds.includes(id)));
}

test("mistakes are the asked phrases, not the chosen options", () => {
  expect(listMistakeIds(SESSION)).toEqual([IDS[3], IDS[4]]);
});

describe("scheduleLessonPhrases", () => {
  test("the five asked phrases get Good or Again, and the other five are ungraded", () => {
    const items = scheduleLessonPhrases(LESSON, SESSION, [], MOMENT);
    expect(items.map(({ lastGrade }) => lastGrade)).toEqual([
      2,
      2,
      2,
      0,
      0,
      ...Array(5).fill(null),
    ]);
  });

  test("all ten phrases of a new lesson are due tomorrow", () => {
    const items = scheduleLessonPhrases(LESSON, SESSION, [], MOMENT);
    expect(items.map(({ dueAt }) => dueAt)).toEqual(Array(10).fill("2027-01-13T16:00:00.000Z"));
  });

  test("a repeated lesson changes only the asked phrases", () => {
    const storedItems = IDS.map((phraseId) => createReviewItem({ phraseId }));
    const items = scheduleLessonPhrases(LESSON, SESSION, storedItems, MOMENT);
    expect(items.map(({ phraseId }) => phraseId)).toEqual(IDS.slice(0, 5));
  });
});

describe("after a content update, a session", () => {
  test("resumes if it does not refer to the removed phrase", () => {
    expect(isSessionResumable(SESSION, removePhrases([IDS[9]]))).toBe(true);
  });

  test("does not resume if an option was removed", () => {
    expect(isSessionResumable(SESSION, removePhrases([IDS[7]]))).toBe(false);
  });

  test("does not resume if its card index is past the last card", () => {
    expect(isSessionResumable({ ...SESSION, cardIndex: 9 }, removePhrases([IDS[9]]))).toBe(false);
  });

  test("does not resume if its lesson was removed", () => {
    expect(isSessionResumable(createLessonSession(LESSON), removePhrases(IDS))).toBe(false);
  });
});
