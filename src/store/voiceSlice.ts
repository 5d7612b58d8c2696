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
      // An unchanged list keeps its identity, so that Voice Check does not replay its sample.
      if (JSON.stringify(state.voices) !== JSON.stringify(payload)) state.voices = payload;
    },
  },
});

export const { setVoices } = voiceSlice.actions;
