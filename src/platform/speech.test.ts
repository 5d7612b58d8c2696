import type { SpeechOptions } from "expo-speech";
import { createVoice } from "../../test/fakeSpeechEngine";
import type { Voice } from "../domain/voices";
import {
  createSpeechService,
  SPEECH_START_TIMEOUT_MS,
  VOICE_LIST_RETRY_DELAY_MS,
  VOICE_LIST_TIMEOUT_MS,
} from "./speech";

const GOOGLE_VOICE = createVoice("yue-HK", "yue-hk-x-jar-local");
const APPLE_VOICE = createVoice("zh-HK", "com.apple.voice.compact.zh-HK.Sinji");

/** As in expo-speech, `speak` queues and `stop` empties the queue. Tests fire the other callbacks. */
function createSpeech() {
  const queue: (SpeechOptions & { text: string })[] = [];
  const engine = {
    getAvailableVoicesAsync: jest.fn(async (): Promise<Voice[]> => []),
    speak: jest.fn((text: string, options: SpeechOptions) => void queue.push({ text, ...options })),
    stop: jest.fn(async () => queue.splice(0).forEach((utterance) => utterance.onStopped?.())),
  };
  return { engine, queue, speech: createSpeechService(engine) };
}

async function startSpeaking(voice = GOOGLE_VOICE) {
  const parts = createSpeech();
  const outcome = parts.speech.speakText("你好", voice, 0.9);
  await jest.advanceTimersByTimeAsync(0);
  return { ...parts, outcome };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("listing voices", () => {
  async function listVoices({ speech }: ReturnType<typeof createSpeech>) {
    const voices = speech.listCantoneseVoices();
    await jest.advanceTimersByTimeAsync(2 * VOICE_LIST_TIMEOUT_MS + VOICE_LIST_RETRY_DELAY_MS);
    return voices;
  }

  test("returns the Cantonese ones", async () => {
    const parts = createSpeech();
    parts.engine.getAvailableVoicesAsync.mockResolvedValue([createVoice("zh-CN"), GOOGLE_VOICE]);
    expect(await listVoices(parts)).toEqual([GOOGLE_VOICE]);
  });

  describe.each<[string, () => Promise<Voice[]>]>([
    ["is empty", async () => []],
    ["rejects", () => Promise.reject(new Error("Engine unavailable"))],
    ["never settles", () => new Promise(() => undefined)],
  ])("when the engine's list %s", (_name, getVoices) => {
    test("retries, and finds the voice of an engine that started late", async () => {
      const parts = createSpeech();
      parts.engine.getAvailableVoicesAsync
        .mockImplementationOnce(getVoices)
        .mockResolvedValue([GOOGLE_VOICE]);
      expect(await listVoices(parts)).toEqual([GOOGLE_VOICE]);
    });

    test("gives no voice after one retry", async () => {
      const parts = createSpeech();
      parts.engine.getAvailableVoicesAsync.mockImplementation(getVoices);
      expect(await listVoices(parts)).toEqual([]);
      expect(parts.engine.getAvailableVoicesAsync).toHaveBeenCalledTimes(2);
    });
  });

  test("asks the engine each time, so that a downloaded voice appears", async () => {
    const parts = createSpeech();
    await listVoices(parts);
    parts.engine.getAvailableVoicesAsync.mockResolvedValue([GOOGLE_VOICE]);
    expect(await listVoices(parts)).toEqual([GOOGLE_VOICE]);
  });
});

describe("an utterance", () => {
  test("has the voice's identifier and a rate, which Android would keep from the last one", async () => {
    const { queue } = await startSpeaking();
    expect(queue).toMatchObject([{ text: "你好", voice: "yue-hk-x-jar-local", rate: 0.9 }]);
  });

  test("has the bare language yue for a yue-HK voice", async () => {
    expect((await startSpeaking()).queue[0].language).toBe("yue");
  });

  test("has no language for a zh-HK voice, which Android would take for the device's", async () => {
    expect((await startSpeaking(APPLE_VOICE)).queue[0].language).toBeUndefined();
  });

  test("uses the system's audio session, which the iOS silent switch does not mute", async () => {
    expect((await startSpeaking(APPLE_VOICE)).queue[0].useApplicationAudioSession).toBe(false);
  });

  test("that has started may outlast the start timeout", async () => {
    const { queue, outcome } = await startSpeaking();
    queue[0].onStart?.();
    await jest.advanceTimersByTimeAsync(2 * SPEECH_START_TIMEOUT_MS);
    queue[0].onDone?.();
    expect(await outcome).toBe("done");
  });

  test("fails on onError", async () => {
    const { queue, outcome } = await startSpeaking();
    queue[0].onError?.(new Error());
    expect(await outcome).toBe("failed");
  });

  test("fails when no callback fires, as on iOS or a disconnected Android engine", async () => {
    const { outcome } = await startSpeaking();
    await jest.advanceTimersByTimeAsync(SPEECH_START_TIMEOUT_MS);
    expect(await outcome).toBe("failed");
  });

  test("that timed out leaves the engine's queue, so that it cannot play later", async () => {
    const { queue } = await startSpeaking();
    await jest.advanceTimersByTimeAsync(SPEECH_START_TIMEOUT_MS);
    expect(queue).toEqual([]);
  });

  test.each(["speak", "stop"] as const)("fails when the engine's %s fails", async (method) => {
    const { engine, speech } = createSpeech();
    const error = new Error("Engine unavailable");
    if (method === "stop") engine.stop.mockRejectedValue(error);
    else
      engine.speak.mockImplementation(() => {
        throw error;
      });
    expect(await speech.speakText("你好", GOOGLE_VOICE, 1)).toBe("failed");
  });
});

describe("interruptions", () => {
  test("a new utterance replaces the current one and is not queued behind it", async () => {
    const { queue, speech, outcome } = await startSpeaking();
    void speech.speakText("早晨", GOOGLE_VOICE, 1);
    await jest.advanceTimersByTimeAsync(0);
    expect(await outcome).toBe("stopped");
    expect(queue).toMatchObject([{ text: "早晨" }]);
  });

  test("of several taps in one frame only the last is spoken", async () => {
    const { engine, speech } = createSpeech();
    for (const text of ["一", "二", "三"]) void speech.speakText(text, GOOGLE_VOICE, 1);
    await jest.advanceTimersByTimeAsync(0);
    expect(engine.speak.mock.calls.map(([text]) => text)).toEqual(["三"]);
  });

  test("a late onStopped of the previous utterance does not end the current one", async () => {
    const { queue, speech } = await startSpeaking();
    const [previousUtterance] = queue;
    const outcome = speech.speakText("早晨", GOOGLE_VOICE, 1);
    await jest.advanceTimersByTimeAsync(0);
    previousUtterance.onStopped?.();
    queue[0].onDone?.();
    expect(await outcome).toBe("done");
  });

  test("stopSpeaking silences the engine", async () => {
    const { queue, speech, outcome } = await startSpeaking();
    speech.stopSpeaking();
    expect(await outcome).toBe("stopped");
    expect(queue).toEqual([]);
  });

  test("stopSpeaking cancels an utterance that has not reached the engine", async () => {
    const { engine, speech } = createSpeech();
    void speech.speakText("你好", GOOGLE_VOICE, 1);
    speech.stopSpeaking();
    await jest.advanceTimersByTimeAsync(0);
    expect(engine.speak).not.toHaveBeenCalled();
  });
});
