import {
  createCompletedLessons,
  createLessonPhrases,
  createLibrary,
} from "../../test/domainFactories";
import { findNextLesson, getCategoryProgress, getLessonStatus } from "./lessonProgress";

const LIBRARY = createLibrary();
const [FOOD, WORK] = LIBRARY.categories;

function completeFoodLessons(lessonIndexes: number[]) {
  return createCompletedLessons(
    lessonIndexes.map((lessonIndex) => ({ categoryId: "food", lessonIndex })),
  );
}

function listStatuses(completedIndexes: number[], category = FOOD) {
  const completedLessons = completeFoodLessons(completedIndexes);
  return category.lessons.map((lesson) => getLessonStatus(category, lesson, completedLessons));
}

describe("getLessonStatus", () => {
  test("only the first lesson is available at the start", () => {
    expect(listStatuses([])).toEqual(["available", "locked", "locked"]);
  });

  test("completing a lesson unlocks the next", () => {
    expect(listStatuses([0])).toEqual(["completed", "available", "locked"]);
  });

  test("a completed lesson never locks again", () => {
    expect(listStatuses([2])).toEqual(["available", "locked", "completed"]);
  });

  test("a lesson whose phrases were all removed does not block the next", () => {
    const phrases = [...createLessonPhrases("food", 0), ...createLessonPhrases("food", 2)];
    expect(listStatuses([0], createLibrary(phrases).categories[0])).toEqual([
      "completed",
      "available",
    ]);
  });
});

test("percent learned is the share of visible phrases that lie in completed lessons", () => {
  const phrases = [...createLessonPhrases("food", 0, 7), ...createLessonPhrases("food", 1)];
  const [category] = createLibrary(phrases).categories;
  expect(getCategoryProgress(category, completeFoodLessons([0, 5]))).toEqual({
    learnedCount: 7,
    phraseCount: 17,
  });
});

describe("findNextLesson", () => {
  test("starts with the first lesson of the library", () => {
    expect(findNextLesson(LIBRARY, {}, null)).toBe(FOOD.lessons[0]);
  });

  test("prefers the category studied last", () => {
    expect(findNextLesson(LIBRARY, completeFoodLessons([0]), "work")).toBe(WORK.lessons[0]);
  });

  test.each(["work", "removed"])(
    "moves on when the category %s has no lesson left",
    (categoryId) => {
      const completedLessons = createCompletedLessons([WORK.lessons[0], FOOD.lessons[0]]);
      expect(findNextLesson(LIBRARY, completedLessons, categoryId)).toBe(FOOD.lessons[1]);
    },
  );

  test("finds nothing when every lesson is completed", () => {
    const completedLessons = createCompletedLessons([...FOOD.lessons, ...WORK.lessons]);
    expect(findNextLesson(LIBRARY, completedLessons, "food")).toBeUndefined();
  });
});
