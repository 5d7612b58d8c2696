import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Leaderboard, LeaderboardPeriod } from "../api/types";
import { setAccount } from "./accountSlice";

export type { LeaderboardEntry, LeaderboardPeriod } from "../api/types";

export const LEADERBOARD_PERIODS: LeaderboardPeriod[] = ["weekly", "all"];

export interface LeaderboardSnapshot extends Leaderboard {
  fetchedAt: string;
}

export interface LeaderboardState {
  /** "failed" with a snapshot means that the snapshot is the cached list. */
  status: "idle" | "loading" | "ready" | "failed";
  snapshot: LeaderboardSnapshot | null;
}

const initialState: Record<LeaderboardPeriod, LeaderboardState> = {
  weekly: { status: "idle", snapshot: null },
  all: { status: "idle", snapshot: null },
};

type LeaderboardUpdate = { period: LeaderboardPeriod } & Partial<LeaderboardState>;

export const leaderboardSlice = createSlice({
  name: "leaderboard",
  initialState,
  reducers: {
    updateLeaderboard(
      state,
      { payload: { period, ...changes } }: PayloadAction<LeaderboardUpdate>,
    ) {
      Object.assign(state[period], changes);
    },
  },
  extraReducers: (builder) => builder.addCase(setAccount, () => initialState),
});

export const { updateLeaderboard } = leaderboardSlice.actions;

export function getLeaderboardCacheKey(userId: string, period: LeaderboardPeriod): string {
  return `leaderboard.${userId}.${period}`;
}
