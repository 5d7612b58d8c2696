import { createVoice } from "../../test/fakeSpeechEngine";
import { launchGuest } from "../../test/guestLearner";
import { createTestDevice } from "../../test/testDevice";
import { SMALL_PACK } from "../../test/testPack";
import { resumeApp } from "./launchThunks";
import { saveSettings } from "./settingsThunks";
import { createAppStore } from "./store";
import { openVoiceSettings, refreshVoices, selectIsMuted, speakCantonese } from "./voiceThunks";

async function launchWithVoices(tags: string[]) {
  const { device, store } = await launchGuest();
  const engine = device.speechEngine;
  engine.voices = tags.map((tag) => createVoice(tag));
  await store.dispatch(refreshVoices());
  return { engine, store };
}

test("speech passes the identifier of a listed Cantonese voice", async () => {
  const { engine, store } = await launchWithVoices(["zh-CN", "yue-HK"]);
  await store.dispatch(speakCantonese("你好"));
  expect(engine.utterances).toMatchObject([{ text: "你好", options: { voice: "yue-HK" } }]);
});

test("without a Cantonese voice the app is muted and nothing is spoken", async () => {
  const { engine, store } = await launchWithVoices(["zh-CN", "zh-TW", "zh"]);
  await store.dispatch(speakCantonese("你好"));
  expect(selectIsMuted(store.getState())).toBe(true);
  expect(engine.utterances).toEqual([]);
});

test("nothing is spoken after the learner rejects the listed voices", async () => {
  const { engine, store } = await launchWithVoices(["zh-HK"]);
  await store.dispatch(saveSettings({ isVoiceRejected: true }));
  await store.dispatch(speakCantonese("你好"));
  expect(engine.utterances).toEqual([]);
});

test.each([
  ["a listed voice that the learner chose is used", "yue-HK", "yue-HK"],
  ["a chosen voice that is no longer listed gives way to the best one", "removed", "zh-HK"],
])("%s", async (_name, preferredVoiceId, expectedVoiceId) => {
  const { engine, store } = await launchWithVoices(["zh-HK", "yue-HK"]);
  await store.dispatch(saveSettings({ preferredVoiceId }));
  await store.dispatch(speakCantonese("你好"));
  expect(engine.utterances[0].options.voice).toBe(expectedVoiceId);
});

test("slow play is 0.6 times the learner's rate", async () => {
  const { engine, store } = await launchWithVoices(["zh-HK"]);
  await store.dispatch(saveSettings({ speechRate: 0.8 }));
  await store.dispatch(speakCantonese("你好", true));
  await store.dispatch(speakCantonese("你好"));
  expect(engine.utterances.map(({ options }) => options.rate)).toEqual([0.48, 0.8]);
});

test('a speech error shows "Audio unavailable"', async () => {
  const { engine, store } = await launchWithVoices(["zh-HK"]);
  engine.isFailing = true;
  await store.dispatch(speakCantonese("你好"));
  expect(store.getState().toast.name).toBe("audioUnavailable");
});

test("voices are listed again on foreground", async () => {
  const { engine, store } = await launchWithVoices(["zh-CN"]);
  engine.voices = [createVoice("yue-HK")];
  await store.dispatch(resumeApp());
  expect(selectIsMuted(store.getState())).toBe(false);
});

test("speech before the first listing waits for the voices", async () => {
  const device = await createTestDevice({ bundledPack: SMALL_PACK });
  const store = createAppStore(device.createServices());
  expect(await store.dispatch(speakCantonese("你好"))).toBe("done");
});

test("voice settings that cannot be opened show a toast", async () => {
  const device = await createTestDevice({ bundledPack: SMALL_PACK });
  const store = createAppStore({
    ...device.createServices(),
    openVoiceSettings: () => Promise.reject(new Error("Could not launch Intent")),
  });
  await store.dispatch(openVoiceSettings());
  expect(store.getState().toast.name).toBe("settingsUnavailable");
});
