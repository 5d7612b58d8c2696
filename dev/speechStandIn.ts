import type { SpeechOptions } from "expo-speech";
import type { Voice } from "../src/domain/voices";
import type { SpeechEngine } from "../src/platform/speech";
import type { VoiceMode } from "./switches";

const MILLISECONDS_PER_CHARACTER = 220;

function createVoice(language: string, identifier: string): Voice {
  return { identifier, name: identifier, language, quality: "Default" };
}

const MANDARIN_VOICE = createVoice("zh-CN", "cmn-cn-x-ssa-local");
const CANTONESE_VOICES = [
  createVoice("yue-HK", "yue-hk-x-jar-local"),
  createVoice("yue-HK", "yue-hk-x-yuc-local"),
];

/** A silent speech engine that logs what it would say. */
export function createSpeechStandIn(mode: Exclude<VoiceMode, "device">): SpeechEngine {
  return {
    getAvailableVoicesAsync() {
      if (mode === "hanging") return new Promise(() => undefined);
      return Promise.resolve(
        mode === "none" ? [MANDARIN_VOICE] : [MANDARIN_VOICE, ...CANTONESE_VOICES],
      );
    },
    speak(text: string, { rate = 1, onStart, onDone, onError }: SpeechOptions) {
      if (mode === "failing") return onError?.(new Error('The voice mode is "failing"'));
      console.info(`Speaking at rate ${rate}: ${text}`);
      onStart?.();
      setTimeout(() => onDone?.(), (text.length * MILLISECONDS_PER_CHARACTER) / rate);
    },
    stop: async () => undefined,
  };
}
