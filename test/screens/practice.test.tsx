import { screen, within } from "@testing-library/react-native";
import { CORRECT_ANSWERS_PER_LEVEL } from "../../src/domain/earTraining";
import { MINIMAL_SETS, TONES } from "../../src/domain/tones";
import { MESSAGES } from "../../src/i18n/translator";
import { TONE_EXAMPLES } from "../../src/screens/sounds/soundExamples";
import { saveToneAnswer } from "../../src/store/earTrainingThunks";
import { createVoice } from "../fakeSpeechEngine";
import type { TestDevice } from "../testDevice";
import {
  listAnnouncements,
  listSpokenTexts,
  restartApp,
  setAppState,
  skipTime,
  startApp,
  translate,
  type AppOptions,
} from "./helpers/app";
import {
  getButton,
  getHeading,
  getMessage,
  listButtons,
  openProfileRow,
  openTab,
  pressButton,
  pressControl,
  pressElement,
  queryMessage,
} from "./helpers/controls";
import {
  countRows,
  getDisplayedPhrase,
  getLessonTitle,
  openGreetings,
  PHRASES,
} from "./helpers/learning";
import { addBookmarks } from "./helpers/phrases";

/** Longer than the pause after any phrase of the first lesson. */
const REPEAT_PAUSE_MS = 10_000;

let mockIsKeptAwake = false;

jest.mock("expo-keep-awake", () => {
  const { useEffect } = jest.requireActual("react");
  return {
    useKeepAwake: () =>
      useEffect(() => {
        mockIsKeptAwake = true;
        return () => void (mockIsKeptAwake = false);
      }, []),
  };
});

async function startAppInSounds(options: AppOptions = {}) {
  const device = await startApp(options);
  await pressButton("home.soundsOfferTitle");
  return device;
}

async function startAppInToneRound() {
  const device = await startAppInSounds();
  await pressButton("sounds.trainEar");
  await pressButton("earTraining.start");
  return device;
}

/** Selects an option for the character that was spoken last, and returns that character's tone. */
async function selectTone(device: TestDevice, isCorrect: boolean) {
  const spokenText = listSpokenTexts(device).at(-1);
  const [tone] = MINIMAL_SETS.flatMap(({ characters }) => Object.entries(characters)).find(
    ([, character]) => character === spokenText,
  )!;
  const toneName = translate("sounds.toneNumber", { number: tone });
  const option = screen
    .getAllByTestId("answer-option")
    .find(
      (element) => Boolean(within(element).queryByText(toneName, { exact: false })) === isCorrect,
    )!;
  await pressElement(option);
  return toneName;
}

async function startAppInListening(options: AppOptions = {}) {
  const device = await startApp(options);
  await openGreetings();
  await pressElement(listButtons("categories.browse")[0]);
  await pressButton("listening.start", { title: getLessonTitle(0) });
  return device;
}

describe("sounds guide", () => {
  test("its offer on Home is gone once it was opened", async () => {
    await startAppInSounds();
    expect(getHeading("sounds.title")).toBeOnTheScreen();
    await pressButton("common.back");
    expect(queryMessage("home.soundsOfferTitle")).toBeNull();
  });

  test("a dismissed offer stays away after a restart, and the guide stays reachable", async () => {
    const device = await startApp();
    await pressButton("common.notNow");
    await restartApp(device);
    expect(queryMessage("home.soundsOfferTitle")).toBeNull();
    await openProfileRow("sounds.title");
    expect(getMessage("sounds.tonesIntro")).toBeOnTheScreen();
  });

  test("each of the six tones speaks its example", async () => {
    const device = await startAppInSounds();
    for (const tone of TONES) await pressControl(TONE_EXAMPLES[tone]);
    expect(listSpokenTexts(device)).toEqual([..."詩史試時市事"]);
  });

  test("each letter has an explanation and spoken examples", async () => {
    const device = await startAppInSounds();
    await pressButton("sounds.lettersTab");
    for (const explanation of Object.values(MESSAGES.en.sounds.letters)) {
      expect(screen.getByText(explanation.replaceAll("**", ""))).toBeOnTheScreen();
    }
    await pressControl("茶");
    expect(listSpokenTexts(device)).toEqual(["茶"]);
  });

  test("without a voice it shows a hint, and an example opens Voice Check", async () => {
    const device = await startAppInSounds({ hasVoice: false });
    expect(getMessage("noVoice.hint")).toBeOnTheScreen();
    await pressControl(TONE_EXAMPLES[1]);
    expect(getHeading("voiceCheck.missingTitle")).toBeOnTheScreen();
    expect(listSpokenTexts(device)).toEqual([]);
  });
});

describe("ear training", () => {
  test("it starts with easy contrasts and no accuracy", async () => {
    await startAppInSounds();
    await pressButton("sounds.trainEar");
    expect(getMessage("earTraining.level.easy")).toBeOnTheScreen();
    expect(screen.getAllByText(translate("earTraining.notHeard"))).toHaveLength(6);
  });

  test("enough right answers lead to tone 2 against tone 5", async () => {
    await startAppInSounds({
      async prepare(store) {
        for (let index = 0; index < CORRECT_ANSWERS_PER_LEVEL; index++) {
          await store.dispatch(saveToneAnswer(1, 1));
        }
      },
    });
    await pressButton("sounds.trainEar");
    expect(getMessage("earTraining.level.twoFive")).toBeOnTheScreen();
  });

  test("a wrong answer announces the right tone and lowers its accuracy", async () => {
    const device = await startAppInToneRound();
    const toneName = await selectTone(device, false);
    expect(listAnnouncements()).toEqual([
      expect.stringContaining(`${translate("quiz.incorrect")}. ${toneName}`),
    ]);
    await pressButton("common.close");
    expect(screen.getByLabelText(`${toneName}: 0%`)).toBeOnTheScreen();
  });

  test("after the answer, the options play their own tones and record nothing", async () => {
    const device = await startAppInToneRound();
    const toneName = await selectTone(device, true);
    for (const option of screen.getAllByTestId("answer-option")) await pressElement(option);

    expect(new Set(listSpokenTexts(device).slice(1)).size).toBe(2);
    await pressButton("common.close");
    expect(screen.getByLabelText(`${toneName}: 100%`)).toBeOnTheScreen();
  });

  test("a round ends with its score and earns no XP", async () => {
    const device = await startAppInToneRound();
    for (let index = 0; index < 10; index++) {
      await selectTone(device, index < 7);
      await pressButton("common.continue");
    }
    expect(
      screen.getByLabelText(translate("summary.score", { score: 7, total: 10 })),
    ).toBeOnTheScreen();
    expect(await countRows(device, "xp_events")).toBe(0);
  });

  test("without a voice it leads to Voice Check, and works once a voice is installed", async () => {
    const device = await startAppInSounds({ hasVoice: false });
    await pressButton("sounds.trainEar");
    expect(getHeading("noVoice.title")).toBeOnTheScreen();

    device.speechEngine.voices.push(createVoice("zh-HK"));
    await pressButton("noVoice.action");
    await pressButton("voiceCheck.confirm");
    expect(getButton("earTraining.start")).toBeEnabled();
  });
});

describe("listening mode", () => {
  test("it speaks a phrase, leaves a pause and moves on", async () => {
    const device = await startAppInListening();
    expect(getMessage("listening.status.waiting")).toBeOnTheScreen();
    expect(listSpokenTexts(device)).toEqual([PHRASES[0].hanzi]);

    await skipTime(REPEAT_PAUSE_MS);
    expect(getDisplayedPhrase()).toBe(PHRASES[1]);
    expect(listSpokenTexts(device)).toEqual([PHRASES[0].hanzi, PHRASES[1].hanzi]);
  });

  test("Pause holds the phrase, and Play speaks it again", async () => {
    const device = await startAppInListening();
    await pressButton("listening.pause");
    await skipTime(REPEAT_PAUSE_MS);
    await pressButton("listening.resume");
    expect(listSpokenTexts(device)).toEqual([PHRASES[0].hanzi, PHRASES[0].hanzi]);
  });

  test("Next, Repeat and Previous speak at once", async () => {
    const device = await startAppInListening();
    await pressButton("common.next");
    await pressButton("listening.repeat");
    await pressButton("common.previous");
    expect(listSpokenTexts(device)).toEqual([0, 1, 1, 0].map((index) => PHRASES[index].hanzi));
  });

  test("it plays the bookmarks, stops after the last and can start again", async () => {
    const device = await startApp({ prepare: (store) => addBookmarks(store, [PHRASES[3]]) });
    await openTab("categories");
    await pressButton("phrasebook.bookmarks");
    await pressButton("listening.start", { title: translate("phrasebook.bookmarks") });
    await skipTime(REPEAT_PAUSE_MS);
    expect(getMessage("listening.status.finished")).toBeOnTheScreen();

    await pressButton("listening.restart");
    expect(listSpokenTexts(device)).toEqual([PHRASES[3].hanzi, PHRASES[3].hanzi]);
  });

  test("it keeps the screen awake until the learner leaves", async () => {
    await startAppInListening();
    expect(mockIsKeptAwake).toBe(true);
    await pressButton("common.close");
    expect(mockIsKeptAwake).toBe(false);
  });

  test("leaving stops the utterance and speaks no more", async () => {
    const device = await startAppInListening();
    const speakSpy = jest
      .spyOn(device.speechEngine, "speak")
      .mockImplementation((_text, options) => options.onStart?.());
    await pressButton("listening.repeat");
    const stopSpy = jest.spyOn(device.speechEngine, "stop");

    await pressButton("common.close");
    await skipTime(REPEAT_PAUSE_MS);

    expect(stopSpy).toHaveBeenCalledTimes(1);
    expect(speakSpy).toHaveBeenCalledTimes(1);
  });

  test("it pauses in the background", async () => {
    await startAppInListening();
    await setAppState("background");
    expect(getMessage("listening.status.paused")).toBeOnTheScreen();
  });

  test("a speech error pauses it", async () => {
    const device = await startAppInListening();
    device.speechEngine.isFailing = true;
    await skipTime(REPEAT_PAUSE_MS);
    expect(getMessage("toast.audioUnavailable")).toBeOnTheScreen();
    expect(getMessage("listening.status.paused")).toBeOnTheScreen();
  });

  test("without a voice it offers to set one up", async () => {
    await startAppInListening({ hasVoice: false });
    expect(getButton("noVoice.action")).toBeEnabled();
    expect(mockIsKeptAwake).toBe(false);
  });
});
