import {
  findCategory,
  type Lesson,
  type LessonReference,
  type Library,
  type LibraryCategory,
} from "./library";

export type LessonStatus = "locked" | "available" | "completed";

/** A completed lesson. The other two statuses are derived by `getLessonStatus`. */
export interface LessonProgress extends LessonReference {
  bestScore: number;
  completedAt: string;
}

/** Keyed by `getLessonKey`. */
export type CompletedLessons = Record<string, LessonProgress | undefined>;

export interface CategoryProgress {
  learnedCount: number;
  phraseCount: number;
}

export function getLessonKey({ categoryId, lessonIndex }: LessonReference): string {
  return `${categoryId}:${lessonIndex}`;
}

export function getLessonStatus(
  category: LibraryCategory,
  lesson: Lesson,
  completedLessons: CompletedLessons,
): LessonStatus {
  if (completedLessons[getLessonKey(lesson)]) return "completed";
  const position = category.lessons.indexOf(lesson);
  const isUnlocked =
    position === 0 || completedLessons[getLessonKey(category.lessons[position - 1])];
  return isUnlocked ? "available" : "locked";
}

export function getCategoryProgress(
  category: LibraryCategory,
  completedLessons: CompletedLessons,
): CategoryProgress {
  const progress = { learnedCount: 0, phraseCount: 0 };
  for (const lesson of category.lessons) {
    progress.phraseCount += lesson.phrases.length;
    if (completedLessons[getLessonKey(lesson)]) progress.learnedCount += lesson.phrases.length;
  }
  return progress;
}

/** Returns the first unfinished lesson of `preferredCategoryId`, or else of the whole library. */
export function findNextLesson(
  library: Library,
  completedLessons: CompletedLessons,
  preferredCategoryId: string | null,
): Lesson | undefined {
  const isUnfinished = (lesson: Lesson): boolean => !completedLessons[getLessonKey(lesson)];
  const preferredCategory = preferredCategoryId ? findCategory(library, preferredCategoryId) : null;
  return (
    preferredCategory?.lessons.find(isUnfinished) ??
    library.categories.flatMap((category) => category.lessons).find(isUnfinished)
  );
}
