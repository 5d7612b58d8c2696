import { act, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, AppState, type AppStateStatus } from "react-native";
import { App } from "../../../src/App";
import type { Language } from "../../../src/domain/content";
import type { Settings } from "../../../src/domain/settings";
import { createTranslator, type Translator } from "../../../src/i18n/translator";
import { saveSettings } from "../../../src/store/settingsThunks";
import type { AppStore } from "../../../src/store/store";
import { createTestDevice, type TestDevice, type TestDeviceOptions } from "../../testDevice";
import { SMALL_PACK } from "../../testPack";

export interface AppOptions extends TestDeviceOptions {
  settings?: Partial<Settings>;
  hasVoice?: boolean;
  /** Creates earlier progress through a store, before the screens are rendered. */
  prepare?(store: AppStore, device: TestDevice): unknown;
}

const TIMER_STEP_MS = 50;
const appStateListeners = new Set<(state: AppStateStatus) => void>();
let translator: Translator;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  jest.clearAllMocks();
  setExpectedLanguage("en");
  jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(() => jest.clearAllTimers());

/** Sets the language of `translate` for the rest of the test. */
export function setExpectedLanguage(language: Language) {
  translator = createTranslator(language);
}

export const getTranslator = () => translator;
export const translate: Translator["translate"] = (...args) => translator.translate(...args);

/**
 * Advances the fake timers in steps, and lets promises and renders finish between the steps. No
 * test waits for real time, so the load of the machine cannot change a result.
 */
export async function advanceTime(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIMER_STEP_MS) {
    await act(async () => {
      jest.advanceTimersByTime(TIMER_STEP_MS);
      await new Promise(setImmediate);
    });
  }
}

/** Finishes the writes, requests and screen transition that an interaction started. */
export const flushUpdates = () => advanceTime(4 * TIMER_STEP_MS);

/** Advances the fake timers in one step, which is cheaper for a long wait. */
export async function skipTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
  await flushUpdates();
}

export async function renderApp(device: TestDevice, services = device.createServices()) {
  render(<App services={services} />);
  await flushUpdates();
}

/** Kills the app and starts it again on the same storage. */
export async function restartApp(device: TestDevice) {
  screen.unmount();
  await renderApp(device);
}

/** Returns a device whose learner has finished onboarding, unless `settings` says otherwise. */
export async function prepareDevice(options: AppOptions = {}) {
  const { settings, hasVoice = true, prepare, ...deviceOptions } = options;
  const device = await createTestDevice({ bundledPack: SMALL_PACK, ...deviceOptions });
  if (!hasVoice) {
    device.speechEngine.voices = device.speechEngine.voices.filter(
      ({ language }) => language === "zh-CN",
    );
  }
  const store = await device.launchStore();
  await store.dispatch(saveSettings({ isOnboarded: true, ...settings }));
  await prepare?.(store, device);
  device.stopStore();
  return device;
}

export async function startApp(options: AppOptions = {}) {
  const device = await prepareDevice(options);
  await renderApp(device);
  return device;
}

export async function setAppState(state: AppStateStatus) {
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await flushUpdates();
}

export function listSpokenTexts(device: TestDevice) {
  return device.speechEngine.utterances.map(({ text }) => text);
}

export function listAnnouncements() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.map(([text]) => text);
}
