import { hasErrorCode } from "../api/errors";
import { deleteUserRows, loadActiveAccount, saveActiveAccount } from "../db/accounts";
import type { Sql } from "../db/database";
import { GUEST_ACCOUNT, type Account } from "../domain/account";
import { setAccount, updateAccount } from "./accountSlice";
import { getLeaderboardCacheKey, LEADERBOARD_PERIODS } from "./leaderboardSlice";
import { clearUncelebratedIds } from "./progressSlice";
import { refreshProgress } from "./progressThunks";
import { setReviewItems } from "./reviewSlice";
import type { AppThunk } from "./store";
import { showToast } from "./toastSlice";

// The steps that sync and the account thunks share. Those that change the user run inside the sync
// runner, so that no sync writes for a user who is gone.

type MoveRows = (sql: Sql) => Promise<void>;

/** Stores `account` and runs `moveRows`, which must be idempotent, in one transaction. */
export function switchAccount(account: Account, moveRows?: MoveRows): AppThunk {
  return async (dispatch, _getState, { database, syncTriggers }) => {
    await database.transact(async (sql) => {
      await moveRows?.(sql);
      await saveActiveAccount(sql, account);
    });
    syncTriggers.clearSchedule();
    dispatch(setAccount(account));
    try {
      // A lesson or grade that was saved during the switch still has the previous user's id.
      if (moveRows) await database.transact(moveRows);
    } finally {
      await dispatch(refreshProgress());
      dispatch(clearUncelebratedIds());
      dispatch(setReviewItems([]));
    }
  };
}

/** Does nothing if `userId` is no longer the active user. */
export function saveAccountChanges(userId: string, changes: Partial<Account>): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const isActive = await database.transact(async (sql) => {
      const account = await loadActiveAccount(sql);
      if (account.userId === userId) await saveActiveAccount(sql, { ...account, ...changes });
      return account.userId === userId;
    });
    if (isActive) dispatch(updateAccount(changes));
  };
}

/** Removes all that the device holds of the active account, and returns to the guest. */
export function eraseActiveAccount(): AppThunk {
  return async (dispatch, getState, { authSession, keyValueStorage }) => {
    const { userId } = getState().account;
    await dispatch(switchAccount(GUEST_ACCOUNT, (sql) => deleteUserRows(sql, userId)));
    for (const period of LEADERBOARD_PERIODS) {
      await keyValueStorage.removeItem(getLeaderboardCacheKey(userId, period));
    }
    await authSession.endSession();
  };
}

/** Acts on the two refusals that end a session. An outage or a timeout changes nothing. */
export function handleSessionError(userId: string, error: unknown): AppThunk {
  return async (dispatch, getState) => {
    if (getState().account.userId !== userId) return;
    if (hasErrorCode(error, "refresh_token_invalid")) {
      await dispatch(saveAccountChanges(userId, { isSessionExpired: true }));
    } else if (hasErrorCode(error, "account_deleted")) {
      await dispatch(eraseActiveAccount());
      dispatch(showToast("accountDeleted"));
    }
  };
}
