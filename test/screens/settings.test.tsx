import { screen, within } from "@testing-library/react-native";
import { Platform } from "react-native";
import { convertToYale } from "../../src/domain/jyutping";
import { VOICE_SAMPLE } from "../../src/domain/voices";
import type { MessageKey } from "../../src/i18n/messages";
import { MESSAGES } from "../../src/i18n/translator";
import { VOICE_LIST_RETRY_DELAY_MS, VOICE_LIST_TIMEOUT_MS } from "../../src/platform/speech";
import { createVoice } from "../fakeSpeechEngine";
import { createTestDevice } from "../testDevice";
import { SMALL_PACK } from "../testPack";
import {
  advanceTime,
  listSpokenTexts,
  renderApp,
  restartApp,
  setAppState,
  setExpectedLanguage,
  startApp,
  translate,
  type AppOptions,
} from "./helpers/app";
import {
  chooseSetting,
  getButton,
  getControl,
  getHeading,
  getMessage,
  listButtons,
  openProfileRow,
  openTab,
  pressButton,
  pressElement,
} from "./helpers/controls";
import { PHRASES, startAppInReview } from "./helpers/learning";

const PLATFORM = Platform.OS as "ios" | "android";
const OTHER_PLATFORM = PLATFORM === "ios" ? "android" : "ios";

const queryStep = (text: string) => screen.queryByText(text.replaceAll("**", ""));
const getSettingRow = (key: MessageKey, value: string) => getControl(`${translate(key)}, ${value}`);

async function startAppInVoiceCheck(options: AppOptions = {}) {
  const device = await startApp({ ...options, settings: { isOnboarded: false } });
  await pressButton("welcome.continueAsGuest");
  return device;
}

describe("Welcome", () => {
  test("the first launch uses the device's language", async () => {
    await renderApp(await createTestDevice({ bundledPack: SMALL_PACK, languageTags: ["zh-TW"] }));
    expect(screen.getByRole("radio", { name: "繁體中文" })).toBeChecked();
    setExpectedLanguage("zh-Hant");
    expect(getButton("welcome.continueAsGuest")).toBeOnTheScreen();
  });

  test("after onboarding, a launch opens Home", async () => {
    const device = await startAppInVoiceCheck();
    await pressButton("voiceCheck.confirm");
    await restartApp(device);
    expect(getButton("home.startReview")).toBeOnTheScreen();
  });
});

describe("Voice Check", () => {
  test("it shows the checking state until the voice list times out", async () => {
    const device = await startApp({ settings: { isOnboarded: false } });
    device.speechEngine.getAvailableVoicesAsync = () => new Promise(() => {});
    await pressButton("welcome.continueAsGuest");
    expect(getHeading("voiceCheck.checkingTitle")).toBeOnTheScreen();

    await advanceTime(2 * VOICE_LIST_TIMEOUT_MS + VOICE_LIST_RETRY_DELAY_MS);
    expect(getHeading("voiceCheck.missingTitle")).toBeOnTheScreen();
  });

  test("a found voice plays the sample once", async () => {
    const device = await startAppInVoiceCheck();
    await setAppState("active");
    expect(getHeading("voiceCheck.foundTitle")).toBeOnTheScreen();
    expect(listSpokenTexts(device)).toEqual([VOICE_SAMPLE.hanzi]);
  });

  test("without a voice it shows the steps of this platform only", async () => {
    await startAppInVoiceCheck({ hasVoice: false });
    for (const step of Object.values(MESSAGES.en.voiceCheck[PLATFORM])) {
      expect(queryStep(step)).toBeOnTheScreen();
    }
    expect(queryStep(MESSAGES.en.voiceCheck[OTHER_PLATFORM].step2)).toBeNull();
  });

  test("Open settings opens the device's settings", async () => {
    const device = await startAppInVoiceCheck({ hasVoice: false });
    await pressButton("voiceCheck.openSettings");
    expect(device.voiceSettingsOpenCount).toBe(1);
  });

  test("Recheck says that the voice is still missing, and finds it once it is installed", async () => {
    const device = await startAppInVoiceCheck({ hasVoice: false });
    await pressButton("voiceCheck.recheck");
    expect(getMessage("voiceCheck.stillMissing")).toBeOnTheScreen();

    device.speechEngine.voices.push(createVoice("yue-HK"));
    await pressButton("voiceCheck.recheck");
    expect(getHeading("voiceCheck.foundTitle")).toBeOnTheScreen();
  });

  test("a voice installed in the background is found on foreground", async () => {
    const device = await startAppInVoiceCheck({ hasVoice: false });
    device.speechEngine.voices.push(createVoice("yue-HK"));
    await setAppState("active");
    expect(getHeading("voiceCheck.foundTitle")).toBeOnTheScreen();
  });

  test("after a rejected sample, another voice can be chosen and is then used", async () => {
    const device = await startAppInVoiceCheck({
      prepare: (_store, { speechEngine }) => speechEngine.voices.push(createVoice("yue-HK")),
    });
    await pressButton("voiceCheck.reject");
    await pressButton("voiceCheck.voiceNumber", { number: 2 });
    await pressButton("voiceCheck.useVoice");
    await pressButton("home.continueLesson");
    await pressButton("phrase.play");
    expect(device.speechEngine.utterances.at(-1)).toMatchObject({
      text: PHRASES[0].hanzi,
      options: { voice: "yue-HK" },
    });
  });

  test("Skip after a rejected sample mutes the play buttons, which then open Voice Check", async () => {
    await startAppInVoiceCheck();
    await pressButton("voiceCheck.reject");
    await pressButton("common.skip");
    await pressButton("home.continueLesson");

    await pressElement(listButtons("phrase.muted")[0]);
    await pressButton("voiceCheck.confirm");
    expect(getButton("phrase.play")).toBeOnTheScreen();
  });

  test.each([
    [true, "profile.voiceReady", "voiceCheck.foundTitle"],
    [false, "profile.voiceMissing", "voiceCheck.missingTitle"],
  ] as const)("Profile reopens it (voice: %s)", async (hasVoice, statusKey, titleKey) => {
    await startApp({ hasVoice });
    await openTab("profile");
    await pressElement(getSettingRow("voiceCheck.title", translate(statusKey)));
    expect(getHeading(titleKey)).toBeOnTheScreen();
  });
});

describe("Profile settings", () => {
  test.each([
    ["profile.dailyGoal", () => translate("common.xpAmount", { count: 50 })],
    ["profile.speechRate", () => "0.6×"],
    ["profile.romanization", () => translate("profile.romanizationName.yale")],
    ["profile.reviewDirection", () => translate("profile.directionName.speak")],
  ] as const)("%s changes at once and survives a restart", async (key, getOptionName) => {
    const device = await startApp();
    await openTab("profile");
    await chooseSetting(key, getOptionName());
    expect(getSettingRow(key, getOptionName())).toBeOnTheScreen();

    await restartApp(device);
    await openProfileRow(key);
    expect(screen.getByRole("radio", { name: getOptionName() })).toBeChecked();
  });

  test("the language changes the interface and the translations, and survives a restart", async () => {
    const device = await startApp();
    await openTab("profile");
    await chooseSetting("profile.language", "한국어");
    setExpectedLanguage("ko");
    expect(getSettingRow("profile.language", "한국어")).toBeOnTheScreen();

    await restartApp(device);
    await pressButton("home.continueLesson");
    expect(screen.getByText(PHRASES[0].translations.ko)).toBeOnTheScreen();
  });

  test("the autoplay switch survives a restart", async () => {
    const device = await startApp();
    await openTab("profile");
    expect(getButton("profile.autoplay")).not.toBeChecked();
    await pressButton("profile.autoplay");

    await restartApp(device);
    await openTab("profile");
    expect(getButton("profile.autoplay")).toBeChecked();
  });

  test("a new daily goal reaches the ring on Home", async () => {
    await startApp();
    await openTab("profile");
    await chooseSetting("profile.dailyGoal", translate("common.xpAmount", { count: 100 }));
    await openTab("home");
    expect(
      screen.getByLabelText(translate("home.goalLabel", { xp: 0, goal: 100 })),
    ).toBeOnTheScreen();
  });

  test("a new speech rate plays a sample at that rate", async () => {
    const device = await startApp();
    await openTab("profile");
    await chooseSetting("profile.speechRate", "0.7×");
    expect(device.speechEngine.utterances).toMatchObject([{ options: { rate: 0.7 } }]);
  });

  test("a guest sees the premium note and no account actions", async () => {
    await startApp();
    await openTab("profile");
    expect(getMessage("profile.premium")).toBeOnTheScreen();
    expect(listButtons("profile.signOut.label")).toEqual([]);
  });
});

describe.each([true, false])("romanization (voice: %s)", (hasVoice) => {
  const [{ hanzi, jyutping }] = PHRASES;
  const [syllable] = jyutping.split(" ");
  const getColumns = () => within(screen.getByLabelText(hanzi));

  test("Yale replaces Jyutping on a card", async () => {
    await startApp({ hasVoice, settings: { romanization: "yale" } });
    await pressButton("home.continueLesson");
    expect(getColumns().getByText(convertToYale(syllable))).toBeOnTheScreen();
    expect(getColumns().queryByText(syllable)).toBeNull();
  });

  test("Yale replaces Jyutping in the note of a lesson card", async () => {
    await startApp({ hasVoice, settings: { romanization: "yale" } });
    await pressButton("home.continueLesson");
    expect(screen.getByText("哈佬 (hā lóu)", { exact: false })).toBeOnTheScreen();
  });

  test("Yale replaces Jyutping in the note of a review card", async () => {
    await startAppInReview({ hasVoice, settings: { romanization: "yale" } });
    await pressButton("review.reveal");
    expect(screen.getByText("哈佬 (hā lóu)", { exact: false })).toBeOnTheScreen();
  });

  test("hidden Jyutping appears on a tap, for that card only", async () => {
    await startApp({ hasVoice, settings: { romanization: "hidden" } });
    await pressButton("home.continueLesson");
    expect(getColumns().queryByText(syllable)).toBeNull();
    await pressButton("phrase.showRomanization");
    expect(getColumns().getByText(syllable)).toBeOnTheScreen();
    await pressButton("common.next");
    expect(getButton("phrase.showRomanization")).toBeOnTheScreen();
  });
});
