import { ApiError, hasErrorCode } from "../api/errors";
import { loadQueueCounts } from "../db/syncQueue";
import { loadSyncState } from "../db/syncStates";
import { canSync, GUEST_USER_ID } from "../domain/account";
import { pullChanges } from "../sync/pull";
import { pushChanges } from "../sync/push";
import { handleSessionError, saveAccountChanges } from "./activeAccountThunks";
import { refreshProgress } from "./progressThunks";
import { applyProfileSettings } from "./settingsThunks";
import type { AppThunk } from "./store";
import { updateSyncState, type SyncStatus } from "./syncSlice";

export const SYNC_DELAY_MS = 500;

/** Reads the size of the queue and the time of the last pull. It never rejects. */
export function refreshSyncState(): AppThunk {
  return async (dispatch, getState, { database }) => {
    const { userId } = getState().account;
    if (userId === GUEST_USER_ID) return;
    try {
      const state = await database.transact(async (sql) => ({
        ...(await loadQueueCounts(sql, userId)),
        lastPulledAt: (await loadSyncState(sql, userId)).lastPulledAt,
      }));
      if (getState().account.userId === userId) dispatch(updateSyncState(state));
    } catch {
      dispatch(updateSyncState({ status: "failed" }));
    }
  };
}

function exchangeChanges(signal: AbortSignal): AppThunk {
  return async (dispatch, getState, services) => {
    const { userId, displayName: initialName } = getState().account;
    const context = { ...services, userId, signal };
    await pushChanges(context);
    const { profile, hasChanges } = await pullChanges(context, getState().library);
    if (hasChanges) await dispatch(refreshProgress());
    await dispatch(applyProfileSettings(profile));
    // A name that was saved during this run may be newer than the pulled one.
    if (profile.displayName !== initialName && getState().account.displayName === initialName) {
      await dispatch(saveAccountChanges(userId, { displayName: profile.displayName }));
    }
    // The pull may have queued badges and ungraded review items.
    if (hasChanges) await pushChanges(context);
  };
}

function runSync(signal: AbortSignal): AppThunk {
  return async (dispatch, getState, { syncTriggers }) => {
    if (!canSync(getState().account)) return;
    const { userId } = getState().account;
    let status: SyncStatus = "idle";
    dispatch(updateSyncState({ status: "syncing" }));
    try {
      await dispatch(exchangeChanges(signal));
      syncTriggers.clearSchedule();
    } catch (error) {
      if (!signal.aborted) {
        status = hasErrorCode(error, "offline") ? "offline" : "failed";
        syncTriggers.scheduleRetry(error instanceof ApiError ? error.retryAfterSeconds : 0);
        // If the refusal cannot be stored, the retry meets it again.
        await dispatch(handleSessionError(userId, error)).catch(() => undefined);
      }
    }
    if (getState().account.userId !== userId) return;
    await dispatch(refreshSyncState());
    dispatch(updateSyncState({ status }));
    if (getState().sync.pendingCount > 0) syncTriggers.scheduleSync(SYNC_DELAY_MS);
  };
}

/** Pushes and pulls, ignoring the backoff. It never rejects: `state.sync` holds the outcome. */
export function syncNow(): AppThunk {
  return (dispatch, _getState, { syncRunner }) =>
    syncRunner.requestRun((signal) => dispatch(runSync(signal)));
}
