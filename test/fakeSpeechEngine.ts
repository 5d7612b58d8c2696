import type { SpeechOptions } from "expo-speech";
import type { Voice } from "../src/domain/voices";

export function createVoice(language: string, identifier = language, quality = "Default"): Voice {
  return { identifier, name: identifier, language, quality };
}

export function createFakeSpeechEngine() {
  const engine = {
    voices: [createVoice("zh-CN"), createVoice("zh-HK", "com.apple.voice.compact.zh-HK.Sinji")],
    isFailing: false,
    utterances: [] as { text: string; options: SpeechOptions }[],
    getAvailableVoicesAsync: async () => engine.voices,
    stop: async () => undefined,
    speak(text: string, options: SpeechOptions) {
      engine.utterances.push({ text, options });
      if (engine.isFailing) return options.onError?.(new Error("Synthesis failed"));
      options.onStart?.();
      options.onDone?.();
    },
  };
  return engine;
}
