import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { getAchievementCounts, listAchievementStatuses } from "../domain/achievements";
import type { Language } from "../domain/content";
import { findNextLesson, getCategoryProgress, getLessonKey } from "../domain/lessonProgress";
import type { CompletedLessons } from "../domain/lessonProgress";
import type { LessonSession } from "../domain/lessonSession";
import { findLesson, findPhrases } from "../domain/library";
import type { Lesson, LessonReference, Library } from "../domain/library";
import { buildSearchIndex } from "../domain/search";
import type { Romanization } from "../domain/settings";
import { getCurrentStreak, type DayTotal } from "../domain/streak";
import type { RootState } from "./store";

export function selectLibrary(state: RootState): Library {
  return state.library;
}

export function selectIsGuest(state: RootState): boolean {
  return state.account.email === null;
}

export function selectLanguage(state: RootState): Language {
  return state.settings.uiLanguage;
}

export function selectRomanization(state: RootState): Romanization {
  return state.settings.romanization;
}

export function selectCompletedLessons(state: RootState): CompletedLessons {
  return state.progress.completedLessons;
}

export function selectSession(
  state: RootState,
  lesson: LessonReference,
): LessonSession | undefined {
  return state.progress.sessions.find((session) => getLessonKey(session) === getLessonKey(lesson));
}

export function selectTodayTotal({ progress, clock }: RootState): DayTotal | undefined {
  return progress.xp.recentDays.find((day) => day.localDate === clock.today);
}

/** The lowest goal in force today, because that is the one that extends the streak. */
export function selectTodayGoal(state: RootState): number {
  const day = selectTodayTotal(state);
  return Math.min(state.settings.dailyGoal, day?.xp ? day.goal : Infinity);
}

export const selectCurrentStreak = createSelector(
  [(state: RootState) => state.progress.xp.recentDays, (state: RootState) => state.clock.today],
  getCurrentStreak,
);

const selectNextLesson = createSelector(
  [selectLibrary, selectCompletedLessons, (state: RootState) => state.progress.lastCategoryId],
  findNextLesson,
);

/** The lesson that "Continue lesson" opens; undefined when every lesson is completed. */
export function selectLessonToContinue(state: RootState): Lesson | undefined {
  const latestSession = state.progress.sessions.at(0);
  return latestSession ? findLesson(state.library, latestSession) : selectNextLesson(state);
}

export const selectLearnedPhraseCount = createSelector(
  [selectLibrary, selectCompletedLessons],
  (library, completedLessons) =>
    library.categories.reduce(
      (sum, category) => sum + getCategoryProgress(category, completedLessons).learnedCount,
      0,
    ),
);

const selectAchievementCounts = createSelector(
  [selectLibrary, selectCompletedLessons, (state: RootState) => state.progress.xp],
  getAchievementCounts,
);

export const selectAchievementStatuses = createSelector(
  [selectAchievementCounts, (state: RootState) => state.progress.achievements],
  listAchievementStatuses,
);

export const selectSearchIndex = createSelector(
  [(state: RootState) => state.library.phrases, selectLanguage],
  buildSearchIndex,
  // Keeps one index; the default cache would keep one for each language used.
  { memoize: lruMemoize },
);

export const selectBookmarkedPhrases = createSelector(
  [selectLibrary, (state: RootState) => state.progress.bookmarkedIds],
  findPhrases,
);

export const selectEssentialPhrases = createSelector([selectLibrary], (library) =>
  library.phrases.filter((phrase) => phrase.isEssential),
);
