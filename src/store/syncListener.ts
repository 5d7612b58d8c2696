import { createListenerMiddleware, isAnyOf, type Middleware } from "@reduxjs/toolkit";
import { canSync } from "../domain/account";
import type { SyncTriggers } from "../sync/syncTriggers";
import { recordCompletedLesson, setBookmark, setDueSummary } from "./progressSlice";
import { recordGrade, removeLastGrade } from "./reviewSlice";
import { mergeSettings } from "./settingsSlice";
import type { AppDispatch, RootState } from "./store";
import { refreshSyncState, SYNC_DELAY_MS } from "./syncThunks";

/** Longer than a card takes, so that a review is usually one push. */
const REVIEW_SYNC_DELAY_MS = 15_000;

const isReviewStep = isAnyOf(recordGrade, removeLastGrade);
// `setDueSummary` follows the reset of a phrase and the end of a review.
const isOtherChange = isAnyOf(recordCompletedLesson, setDueSummary, setBookmark, mergeSettings);

/** Counts the queue and schedules a sync after each action that follows a local write. */
export function createSyncMiddleware(syncTriggers: SyncTriggers): Middleware {
  const listener = createListenerMiddleware<RootState, AppDispatch>();
  listener.startListening({
    matcher: isAnyOf(isReviewStep, isOtherChange),
    async effect(action, { dispatch, getState }) {
      await dispatch(refreshSyncState());
      const { account, sync } = getState();
      if (!canSync(account) || sync.pendingCount === 0) return;
      syncTriggers.scheduleSync(isReviewStep(action) ? REVIEW_SYNC_DELAY_MS : SYNC_DELAY_MS);
    },
  });
  return listener.middleware;
}
