import { LANGUAGES, type Category, type LocalizedText, type Phrase } from "../src/domain/content";
import type { Moment } from "../src/domain/dates";
import { getLessonKey, type CompletedLessons } from "../src/domain/lessonProgress";
import { buildLibrary, type LessonReference } from "../src/domain/library";
import type { ReviewItem } from "../src/domain/scheduler";

export const HONG_KONG = "Asia/Hong_Kong";
export const LOS_ANGELES = "America/Los_Angeles";

export function createMoment(instant: string, timeZone = HONG_KONG): Moment {
  return { now: new Date(instant), timeZone };
}

export function createLocalizedText(text: string) {
  return Object.fromEntries(LANGUAGES.map((language) => [language, text])) as LocalizedText;
}

/** Every text of the phrase contains `id`, so two phrases share none unless `changes` say so. */
export function createPhrase(id: string, changes: Partial<Phrase> = {}): Phrase {
  return {
    id,
    categoryId: "food",
    lessonIndex: 0,
    order: 0,
    hanzi: `字${id}`,
    jyutping: `zi6 ${id}`,
    translations: createLocalizedText(`meaning ${id}`),
    isSlang: false,
    contentVersion: 1,
    ...changes,
  };
}

/** The ids have the form `food-0-9`: category, lesson index and order. */
export function createLessonPhrases(categoryId: string, lessonIndex: number, phraseCount = 10) {
  return Array.from({ length: phraseCount }, (_, order) =>
    createPhrase(`${categoryId}-${lessonIndex}-${order}`, { categoryId, lessonIndex, order }),
  );
}

export function createCategory(id: string, order: number): Category {
  const names = createLocalizedText(id);
  return { id, order, names, icon: "rice", phraseCount: 0, lessonTitles: [] };
}

/** Has the categories `food` and `work`, by default with three lessons and one. */
export function createLibrary(
  phrases = [
    ...[0, 1, 2].flatMap((lessonIndex) => createLessonPhrases("food", lessonIndex)),
    ...createLessonPhrases("work", 0),
  ],
) {
  const categories = [createCategory("food", 1), createCategory("work", 2)];
  return buildLibrary({ version: 1, checksum: "", categories, phrases });
}

export function createCompletedLessons(
  lessons: LessonReference[],
  completedAt = "2027-01-10T01:00:00.000Z",
): CompletedLessons {
  return Object.fromEntries(
    lessons.map(({ categoryId, lessonIndex }) => [
      getLessonKey({ categoryId, lessonIndex }),
      { categoryId, lessonIndex, bestScore: 5, completedAt },
    ]),
  );
}

/** By default graded Good for the second time on 10 January 2027, and due on the 13th. */
export function createReviewItem(changes: Partial<ReviewItem> = {}): ReviewItem {
  return {
    phraseId: "food-0-0",
    ease: 2.5,
    intervalDays: 3,
    repetitions: 2,
    dueAt: "2027-01-12T16:00:00.000Z",
    lapses: 0,
    lastGrade: 2,
    updatedAt: "2027-01-10T01:00:00.000Z",
    ...changes,
  };
}
