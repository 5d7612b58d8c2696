import { useEffect, useState } from "react";
import { AppState } from "react-native";
import type { Phrase } from "../../domain/content";
import { useAppDispatch } from "../../store/hooks";
import { speakCantonese, stopSpeaking } from "../../store/voiceThunks";

export type PlaybackStatus = "speaking" | "waiting" | "paused" | "finished";

interface PlaybackState {
  index: number;
  status: PlaybackStatus;
}

interface Playback extends PlaybackState {
  playPhrase(index: number): void;
  pausePlayback(): void;
}

const BASE_PAUSE_MS = 1500;
const PAUSE_PER_SYLLABLE_MS = 400;

function getPausedState(state: PlaybackState): PlaybackState {
  return state.status === "finished" ? state : { ...state, status: "paused" };
}

/** Speaks each phrase, waits for the learner to repeat it, and moves on. */
export function usePlayback(phrases: Phrase[]): Playback {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<PlaybackState>({ index: 0, status: "speaking" });
  const { hanzi, jyutping } = phrases[state.index];
  const isLastPhrase = state.index === phrases.length - 1;

  // Depends on the identity of `state`, so that playing the current index again restarts it.
  useEffect(() => {
    if (state.status !== "speaking") return;
    let isCurrent = true;
    void dispatch(speakCantonese(hanzi)).then((outcome) => {
      if (isCurrent) setState({ ...state, status: outcome === "done" ? "waiting" : "paused" });
    });
    return () => {
      isCurrent = false;
      dispatch(stopSpeaking());
    };
  }, [dispatch, hanzi, state]);

  useEffect(() => {
    if (state.status !== "waiting") return;
    const nextState: PlaybackState = isLastPhrase
      ? { ...state, status: "finished" }
      : { index: state.index + 1, status: "speaking" };
    const pauseMs = BASE_PAUSE_MS + PAUSE_PER_SYLLABLE_MS * jyutping.split(" ").length;
    const timer = setTimeout(() => setState(nextState), pauseMs);
    return () => clearTimeout(timer);
  }, [isLastPhrase, jyutping, state]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") setState(getPausedState);
    });
    return () => subscription.remove();
  }, []);

  return {
    ...state,
    playPhrase: (index) => setState({ index, status: "speaking" }),
    pausePlayback: () => setState(getPausedState),
  };
}
