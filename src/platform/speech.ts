import type { SpeechOptions } from "expo-speech";
import { getUtteranceLanguage, rankCantoneseVoices, type Voice } from "../domain/voices";

export const VOICE_LIST_TIMEOUT_MS = 3000;
export const VOICE_LIST_RETRY_DELAY_MS = 500;
export const SPEECH_START_TIMEOUT_MS = 4000;

/** The part of expo-speech that the app uses. */
export interface SpeechEngine {
  getAvailableVoicesAsync(): Promise<Voice[]>;
  speak(text: string, options: SpeechOptions): void;
  stop(): Promise<void>;
}

export type SpeechOutcome = "done" | "stopped" | "failed";

export interface SpeechService {
  /** Returns the listed Cantonese voices, best first. Never rejects. */
  listCantoneseVoices(): Promise<Voice[]>;
  /** Interrupts the current utterance, and resolves when the new one ends. Never rejects. */
  speakText(text: string, voice: Voice, rate: number): Promise<SpeechOutcome>;
  stopSpeaking(): void;
}

/** On Android the engine's call can reject or never settle; both count as an empty list. */
function listVoicesWithTimeout(engine: SpeechEngine): Promise<Voice[]> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve([]), VOICE_LIST_TIMEOUT_MS);
    engine
      .getAvailableVoicesAsync()
      .then(resolve, () => resolve([]))
      .finally(() => clearTimeout(timer));
  });
}

export function createSpeechService(engine: SpeechEngine): SpeechService {
  let finishCurrentUtterance: ((outcome: SpeechOutcome) => void) | undefined;

  function cancelUtterance(outcome: SpeechOutcome): void {
    if (!finishCurrentUtterance) return;
    finishCurrentUtterance(outcome);
    // An engine that cannot stop is disconnected, and so is silent already.
    engine.stop().catch(() => undefined);
  }

  return {
    async listCantoneseVoices() {
      const voices = await listVoicesWithTimeout(engine);
      if (voices.length > 0) return rankCantoneseVoices(voices);
      await new Promise((resolve) => setTimeout(resolve, VOICE_LIST_RETRY_DELAY_MS));
      return rankCantoneseVoices(await listVoicesWithTimeout(engine));
    },

    speakText(text, voice, rate) {
      finishCurrentUtterance?.("stopped");
      return new Promise((resolve) => {
        // iOS never calls onError, and a disconnected Android engine calls nothing.
        const startTimer = setTimeout(() => cancelUtterance("failed"), SPEECH_START_TIMEOUT_MS);

        function finishUtterance(outcome: SpeechOutcome): void {
          clearTimeout(startTimer);
          if (finishCurrentUtterance === finishUtterance) finishCurrentUtterance = undefined;
          resolve(outcome);
        }

        function startUtterance(): void {
          if (finishCurrentUtterance !== finishUtterance) return;
          engine.speak(text, {
            voice: voice.identifier,
            language: getUtteranceLanguage(voice),
            rate,
            // A system-managed audio session is not muted by the iOS silent switch.
            useApplicationAudioSession: false,
            onStart: () => clearTimeout(startTimer),
            onDone: () => finishUtterance("done"),
            onStopped: () => finishUtterance("stopped"),
            onError: () => finishUtterance("failed"),
          });
        }

        finishCurrentUtterance = finishUtterance;
        engine
          .stop()
          .then(startUtterance)
          .catch(() => finishUtterance("failed"));
      });
    },

    stopSpeaking: () => cancelUtterance("stopped"),
  };
}
