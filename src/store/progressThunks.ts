import { shallowEqual } from "react-redux";
import { loadAchievements } from "../db/achievements";
import { loadBookmarkedIds, saveBookmark } from "../db/bookmarks";
import { loadCompletedLessons } from "../db/lessonProgress";
import { loadLastCategoryId, loadLessonSessions } from "../db/lessonSessions";
import { loadDueSummary, saveReviewItems } from "../db/reviewItems";
import { loadXpSummary } from "../db/totals";
import { isSessionResumable } from "../domain/lessonSession";
import { createResetItem } from "../domain/scheduler";
import { setClock, toClockState } from "./clockSlice";
import { setBookmark, setDueSummary, setProgress } from "./progressSlice";
import type { AppThunk } from "./store";
import { showToast } from "./toastSlice";

/** Reads the clock, then the current user's progress from the database. */
export function refreshProgress(): AppThunk {
  return async (dispatch, getState, { database, clock }) => {
    const { account, library } = getState();
    const { userId } = account;
    const moment = clock.getMoment();
    const clockState = toClockState(moment);
    const snapshot = await database.transact(async (sql) => ({
      xp: await loadXpSummary(sql, userId, clockState.today),
      due: await loadDueSummary(sql, userId, moment),
      completedLessons: await loadCompletedLessons(sql, userId),
      sessions: (await loadLessonSessions(sql, userId)).filter((session) =>
        isSessionResumable(session, library),
      ),
      lastCategoryId: await loadLastCategoryId(sql, userId),
      achievements: await loadAchievements(sql, userId),
      bookmarkedIds: await loadBookmarkedIds(sql, userId),
    }));
    dispatch(setClock(clockState));
    dispatch(setProgress(snapshot));
  };
}

/** Refreshes progress when the local date, hour or time zone differs from the one on display. */
export function refreshProgressIfClockChanged(): AppThunk {
  return async (dispatch, getState, { clock }) => {
    if (!shallowEqual(toClockState(clock.getMoment()), getState().clock)) {
      await dispatch(refreshProgress());
    }
  };
}

export function toggleBookmark(phraseId: string): AppThunk {
  return async (dispatch, getState, { database, clock }) => {
    const { account, progress } = getState();
    const bookmark = {
      phraseId,
      isBookmarked: !progress.bookmarkedIds.includes(phraseId),
      updatedAt: clock.getMoment().now.toISOString(),
    };
    await database.transact((sql) => saveBookmark(sql, account.userId, bookmark));
    dispatch(setBookmark(bookmark));
  };
}

export function resetPhraseProgress(phraseId: string): AppThunk {
  return async (dispatch, getState, { database, clock }) => {
    const { userId } = getState().account;
    const moment = clock.getMoment();
    const due = await database.transact(async (sql) => {
      await saveReviewItems(sql, userId, [createResetItem(phraseId, moment)]);
      return loadDueSummary(sql, userId, moment);
    });
    dispatch(setDueSummary(due));
    dispatch(showToast("phraseReset"));
  };
}
