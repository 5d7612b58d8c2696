import { SLOW_RATE_FACTOR } from "../domain/settings";
import type { Voice } from "../domain/voices";
import type { SpeechOutcome } from "../platform/speech";
import type { AppThunk, RootState } from "./store";
import { showToast } from "./toastSlice";
import { setVoices } from "./voiceSlice";

export function selectListedVoice({ voice, settings }: RootState): Voice | undefined {
  return (
    voice.voices?.find(({ identifier }) => identifier === settings.preferredVoiceId) ??
    voice.voices?.at(0)
  );
}

/** False while the first listing runs, so that buttons do not flash the muted icon at launch. */
export function selectIsMuted({ voice, settings }: RootState): boolean {
  return settings.isVoiceRejected || voice.voices?.length === 0;
}

export function refreshVoices(): AppThunk<Promise<Voice[]>> {
  return async (dispatch, _getState, { speech }) => {
    const voices = await speech.listCantoneseVoices();
    dispatch(setVoices(voices));
    return voices;
  };
}

export function speakWithVoice(
  text: string,
  voice: Voice,
  rateFactor = 1,
): AppThunk<Promise<SpeechOutcome>> {
  return async (dispatch, getState, { speech }) => {
    const rate = getState().settings.speechRate * rateFactor;
    const outcome = await speech.speakText(text, voice, rate);
    if (outcome === "failed") dispatch(showToast("audioUnavailable"));
    return outcome;
  };
}

/** Without a Cantonese voice nothing is spoken, because the device would use another language. */
export function speakCantonese(text: string, isSlow = false): AppThunk<Promise<SpeechOutcome>> {
  return async (dispatch, getState) => {
    if (getState().voice.voices === null) await dispatch(refreshVoices());
    const voice = selectListedVoice(getState());
    if (!voice || selectIsMuted(getState())) return "failed";
    return dispatch(speakWithVoice(text, voice, isSlow ? SLOW_RATE_FACTOR : 1));
  };
}

export function stopSpeaking(): AppThunk<void> {
  return (_dispatch, _getState, { speech }) => speech.stopSpeaking();
}

export function openVoiceSettings(): AppThunk {
  return async (dispatch, _getState, services) => {
    try {
      await services.openVoiceSettings();
    } catch {
      dispatch(showToast("settingsUnavailable"));
    }
  };
}
