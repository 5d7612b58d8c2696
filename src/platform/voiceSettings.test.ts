import { openSettings, sendIntent } from "expo-linking";
import { Platform } from "react-native";
import { openVoiceSettings } from "./voiceSettings";

jest.mock("react-native", () => ({ Platform: { OS: "android" } }));
jest.mock("expo-linking", () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));

const ACTIONS = [
  "com.android.settings.TTS_SETTINGS",
  "android.speech.tts.engine.INSTALL_TTS_DATA",
  "android.settings.ACCESSIBILITY_SETTINGS",
  "android.settings.SETTINGS",
];

function setHandledActions(handledActions: string[]) {
  jest.mocked(sendIntent).mockImplementation(async (action) => {
    if (!handledActions.includes(action)) throw new Error("Could not launch Intent");
  });
}

afterEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
});

test.each(ACTIONS)("Android tries each action in order and stops at %s", async (action) => {
  const index = ACTIONS.indexOf(action);
  setHandledActions(ACTIONS.slice(index));
  await openVoiceSettings();
  expect(jest.mocked(sendIntent).mock.calls.flat()).toEqual(ACTIONS.slice(0, index + 1));
});

test("Android rejects when no activity handles any action", async () => {
  setHandledActions([]);
  await expect(openVoiceSettings()).rejects.toThrow("No activity handles");
});

test("iOS opens the app's own settings page, the only one that the App Store allows", async () => {
  jest.replaceProperty(Platform, "OS", "ios");
  await openVoiceSettings();
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(sendIntent).not.toHaveBeenCalled();
});
