import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { DueSummary } from "../db/reviewItems";
import type { XpSummary } from "../db/totals";
import type { UserAchievement } from "../domain/achievements";
import { getLessonKey, type CompletedLessons, type LessonProgress } from "../domain/lessonProgress";
import type { LessonSession } from "../domain/lessonSession";

/** What the screens show of the current user's rows. Its size is bounded by the library's. */
export interface ProgressSnapshot {
  xp: XpSummary;
  due: DueSummary;
  completedLessons: CompletedLessons;
  /** Most recently saved first. */
  sessions: LessonSession[];
  lastCategoryId: string | null;
  achievements: UserAchievement[];
  /** Newest first. */
  bookmarkedIds: string[];
}

interface ProgressState extends ProgressSnapshot {
  /** Badges earned on this device whose Celebration screen has not been shown. */
  uncelebratedIds: string[];
}

export interface XpAward {
  xp: XpSummary;
  unlockedAchievements: UserAchievement[];
}

const initialState: ProgressState = {
  xp: { totalXp: 0, reviewCount: 0, longestStreak: 0, recentDays: [] },
  due: { dueCount: 0, nextDueAt: null },
  completedLessons: {},
  sessions: [],
  lastCategoryId: null,
  achievements: [],
  bookmarkedIds: [],
  uncelebratedIds: [],
};

function omitSession(sessions: LessonSession[], lessonKey: string): LessonSession[] {
  return sessions.filter((session) => getLessonKey(session) !== lessonKey);
}

export const progressSlice = createSlice({
  name: "progress",
  initialState,
  reducers: {
    setProgress: (state, { payload }: PayloadAction<ProgressSnapshot>) =>
      Object.assign(state, payload),
    setDueSummary(state, { payload }: PayloadAction<DueSummary>) {
      state.due = payload;
    },
    setLessonSession(state, { payload }: PayloadAction<LessonSession>) {
      state.sessions = [payload, ...omitSession(state.sessions, getLessonKey(payload))];
    },
    recordCompletedLesson(state, { payload }: PayloadAction<LessonProgress>) {
      state.completedLessons[getLessonKey(payload)] = payload;
      state.sessions = omitSession(state.sessions, getLessonKey(payload));
      state.lastCategoryId = payload.categoryId;
    },
    recordXpAward(state, { payload: { xp, unlockedAchievements } }: PayloadAction<XpAward>) {
      state.xp = xp;
      state.achievements.push(...unlockedAchievements);
      state.uncelebratedIds.push(...unlockedAchievements.map((row) => row.achievementId));
    },
    clearUncelebratedIds(state) {
      state.uncelebratedIds = [];
    },
    setBookmark(state, { payload }: PayloadAction<{ phraseId: string; isBookmarked: boolean }>) {
      state.bookmarkedIds = state.bookmarkedIds.filter((id) => id !== payload.phraseId);
      if (payload.isBookmarked) state.bookmarkedIds.unshift(payload.phraseId);
    },
  },
});

export const {
  setProgress,
  setDueSummary,
  setLessonSession,
  recordCompletedLesson,
  recordXpAward,
  clearUncelebratedIds,
  setBookmark,
} = progressSlice.actions;
