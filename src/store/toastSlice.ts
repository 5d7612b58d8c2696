import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type ToastName =
  | "audioUnavailable"
  | "settingsUnavailable"
  | "phraseReset"
  | "lessonLocked"
  | "nameSaved"
  | "codeSent"
  | "signedOut"
  | "accountDeleted";

interface ToastState {
  name: ToastName | null;
  /** Increases with every toast, so that a repeated toast restarts its timer. */
  sequenceNumber: number;
}

const initialState: ToastState = { name: null, sequenceNumber: 0 };

export const toastSlice = createSlice({
  name: "toast",
  initialState,
  reducers: {
    showToast(state, { payload }: PayloadAction<ToastName>) {
      state.name = payload;
      state.sequenceNumber += 1;
    },
    hideToast(state) {
      state.name = null;
    },
  },
});

export const { showToast, hideToast } = toastSlice.actions;
