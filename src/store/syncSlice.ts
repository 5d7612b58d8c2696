import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { QueueCounts } from "../db/syncQueue";
import { setAccount } from "./accountSlice";

export type SyncStatus = "idle" | "syncing" | "offline" | "failed";

/** A guest's counts are always 0. */
export interface SyncSliceState extends QueueCounts {
  status: SyncStatus;
  lastPulledAt: string | null;
}

const initialState: SyncSliceState = {
  status: "idle",
  pendingCount: 0,
  rejectedCount: 0,
  lastPulledAt: null,
};

export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    updateSyncState: (state, { payload }: PayloadAction<Partial<SyncSliceState>>) =>
      Object.assign(state, payload),
  },
  extraReducers: (builder) => builder.addCase(setAccount, () => initialState),
});

export const { updateSyncState } = syncSlice.actions;
