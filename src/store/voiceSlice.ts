import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Voice } from "../domain/voices";

interface VoiceState {
  /** The device's Cantonese voices, best first; null until the first listing ends. */
  voices: Voice[] | null;
}

const initialState: VoiceState = { voices: null };

export const voiceSlice = createSlice({
  name: "voice",
  initialState,
  reducers: {
    setVoices(state, { payload }: PayloadAction<Voice[]>) {
      state.voices = payload;
    },
  },
});

export const { setVoices } = voiceSlice.actions;
