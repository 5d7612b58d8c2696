import { GUEST_USER_ID } from "../domain/account";
import { getLeaderboardCacheKey, updateLeaderboard } from "./leaderboardSlice";
import type { LeaderboardPeriod, LeaderboardState } from "./leaderboardSlice";
import type { AppThunk } from "./store";
import { syncNow } from "./syncThunks";

/** Shows the cached list, then syncs, so that the ranks include fresh XP. It never rejects. */
export function refreshLeaderboard(period: LeaderboardPeriod): AppThunk {
  return async (dispatch, getState, { api, authSession, clock, keyValueStorage }) => {
    const { userId } = getState().account;
    if (userId === GUEST_USER_ID) return;
    const cacheKey = getLeaderboardCacheKey(userId, period);
    const isSameUser = (): boolean => getState().account.userId === userId;
    const updateState = (changes: Partial<LeaderboardState>): void => {
      if (isSameUser()) dispatch(updateLeaderboard({ period, ...changes }));
    };

    updateState({ status: "loading" });
    // The cache is a convenience: a failure to read or write it must not hide a fresh list.
    if (!getState().leaderboard[period].snapshot) {
      await keyValueStorage
        .getItem(cacheKey)
        .then((cachedJson) => updateState({ snapshot: JSON.parse(cachedJson ?? "null") }))
        .catch(() => undefined);
    }
    await dispatch(syncNow());
    try {
      const leaderboard = await authSession.sendAs(userId, (token) =>
        api.getLeaderboard(token, period),
      );
      const snapshot = { ...leaderboard, fetchedAt: clock.getMoment().now.toISOString() };
      updateState({ status: "ready", snapshot });
      if (!isSameUser()) return;
      await keyValueStorage.setItem(cacheKey, JSON.stringify(snapshot)).catch(() => undefined);
    } catch {
      updateState({ status: "failed" });
    }
  };
}
