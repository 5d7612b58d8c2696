import { act, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import {
  advanceTime,
  listAnnouncements,
  listSpokenTexts,
  restartApp,
  startApp,
  translate,
  type AppOptions,
} from "./helpers/app";
import {
  getButton,
  getHeading,
  getMessage,
  getPosition,
  getValue,
  listButtons,
  openProfileRow,
  pressButton,
  pressElement,
  pressRepeatedly,
  pressTwice,
  queryMessage,
} from "./helpers/controls";
import {
  advanceToQuestion,
  answerQuestions,
  countRows,
  finishLessonYesterday,
  getDisplayedPhrase,
  getLessonRow,
  getTranslation,
  loadQuestion,
  loadReviewItem,
  loadSession,
  openGreetings,
  PHRASES,
  selectAnswer,
  startAppInQuiz,
} from "./helpers/learning";

async function swipeCard(translationX: number) {
  act(() =>
    fireGestureHandler(getByGestureTestId("card-swipe"), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
  await advanceTime(400);
}

async function startAppInLesson(options: AppOptions = {}) {
  const device = await startApp(options);
  await pressButton("home.continueLesson");
  return device;
}

describe("lesson cards", () => {
  test("Next and Previous move by one card", async () => {
    await startAppInLesson();
    expect(getButton("common.previous")).toBeDisabled();
    await pressButton("common.next");
    expect(getDisplayedPhrase()).toBe(PHRASES[1]);
    await pressButton("common.previous");
    expect(getDisplayedPhrase()).toBe(PHRASES[0]);
  });

  test("a swipe to the left shows the next card, and one to the right the previous", async () => {
    await startAppInLesson();
    await swipeCard(-200);
    expect(getDisplayedPhrase()).toBe(PHRASES[1]);
    await swipeCard(200);
    expect(getDisplayedPhrase()).toBe(PHRASES[0]);
  });

  test("a short drag keeps the card", async () => {
    await startAppInLesson();
    await swipeCard(-30);
    expect(getPosition(1, 10)).toBeOnTheScreen();
  });

  test("play uses the Cantonese voice at the learner's rate, and slow play 0.6 times it", async () => {
    const device = await startAppInLesson({ settings: { speechRate: 0.5 } });
    await pressButton("phrase.play");
    await pressButton("phrase.playSlowly");

    const voice = expect.stringContaining("zh-HK");
    expect(device.speechEngine.utterances).toMatchObject([
      { text: PHRASES[0].hanzi, options: { voice, rate: 0.5 } },
      { text: PHRASES[0].hanzi, options: { voice, rate: 0.3 } },
    ]);
  });

  test("autoplay speaks each card as it appears", async () => {
    const device = await startAppInLesson({ settings: { isAutoplayEnabled: true } });
    await pressButton("common.next");
    expect(listSpokenTexts(device)).toEqual([PHRASES[0].hanzi, PHRASES[1].hanzi]);
  });

  test("a double tap on Next moves by one card", async () => {
    await startAppInLesson();
    await pressTwice(getButton("common.next"));
    expect(getPosition(2, 10)).toBeOnTheScreen();
  });

  test("after a kill, Continue lesson resumes at the same card", async () => {
    const device = await startAppInLesson();
    await pressButton("common.next");
    await pressButton("common.next");
    await restartApp(device);
    await pressButton("home.continueLesson");
    expect(getDisplayedPhrase()).toBe(PHRASES[2]);
  });

  test("a locked lesson stays closed and says why", async () => {
    await startApp();
    await openGreetings();
    await pressElement(getLessonRow(1, "locked"));
    expect(getMessage("toast.lessonLocked")).toBeOnTheScreen();
    expect(getLessonRow(1, "locked")).toBeOnTheScreen();
  });
});

describe("quiz", () => {
  test("each question shows the prompt of its type and four options", async () => {
    const device = await startAppInQuiz();
    for (let position = 1; position <= 5; position++) {
      const { type, phrase } = await loadQuestion(device);
      const getPrompt = {
        charactersToMeaning: () => screen.getByText(phrase.hanzi),
        meaningToCharacters: () => screen.getByText(getTranslation(phrase)),
        audioToMeaning: () => getButton("phrase.play"),
        jyutpingToCharacters: () => screen.getByText(phrase.jyutping),
      }[type];
      expect(getHeading(`quiz.prompt.${type}`)).toBeOnTheScreen();
      expect(getPrompt()).toBeOnTheScreen();
      expect(screen.getAllByTestId("answer-option")).toHaveLength(4);
      await answerQuestions(device, 1, 1);
    }
  });

  test.each([
    ["quiz.correct", true],
    ["quiz.incorrect", false],
  ] as const)("%s is shown and announced with the right answer", async (key, isCorrect) => {
    const device = await startAppInQuiz();
    const phrase = await selectAnswer(device, isCorrect);
    expect(getMessage(key)).toBeOnTheScreen();
    expect(listAnnouncements()).toEqual([
      `${translate(key)}. ${phrase.hanzi}: ${getTranslation(phrase)}`,
    ]);
  });

  test("two taps on different options count as the first", async () => {
    const device = await startAppInQuiz();
    const { phrase, getRightOption, getWrongOption } = await loadQuestion(device);
    await pressTwice(getRightOption(), getWrongOption());
    expect((await loadSession(device)).answerIds).toEqual([phrase.id]);
  });

  test("taps on the last Continue, also during the transition, award the XP once", async () => {
    const device = await startAppInQuiz();
    await answerQuestions(device, 4, 4);
    await selectAnswer(device, true);
    const continueButton = getButton("common.continue");

    await pressRepeatedly(continueButton);

    expect(await countRows(device, "xp_events")).toBe(7);
    expect(getValue("stats.xpEarned", 25)).toBeOnTheScreen();
  });

  test("after a kill, the quiz resumes at the same question with the earlier answers", async () => {
    const device = await startAppInQuiz();
    await answerQuestions(device, 1, 2);
    await selectAnswer(device, false);

    await restartApp(device);
    await pressButton("home.continueLesson");

    expect(getPosition(3, 5)).toBeOnTheScreen();
    expect(getMessage("quiz.incorrect")).toBeOnTheScreen();
    await pressButton("common.continue");
    await answerQuestions(device, 2, 2);
    expect(
      screen.getByLabelText(translate("summary.score", { score: 3, total: 5 })),
    ).toBeOnTheScreen();
  });

  test("an audio question speaks its phrase and hides the characters", async () => {
    const device = await startAppInQuiz();
    const { phrase } = await advanceToQuestion(device, "audioToMeaning");
    expect(listSpokenTexts(device)).toEqual([phrase.hanzi]);
    expect(screen.queryByText(phrase.hanzi)).toBeNull();
  });

  test("Can't listen now shows the characters, at no penalty", async () => {
    const device = await startAppInQuiz();
    const { phrase } = await advanceToQuestion(device, "audioToMeaning");
    await pressButton("quiz.cannotListen");

    expect(getHeading("quiz.prompt.charactersToMeaning")).toBeOnTheScreen();
    expect(screen.getByText(phrase.hanzi)).toBeOnTheScreen();
    await selectAnswer(device, true);
    expect(getMessage("quiz.correct")).toBeOnTheScreen();
  });

  test.each(["charactersToMeaning", "meaningToCharacters"] as const)(
    "Show pronunciation romanizes the characters of a %s question",
    async (type) => {
      const { phrase } = await advanceToQuestion(await startAppInQuiz(), type);
      expect(screen.queryByText(phrase.jyutping)).toBeNull();

      await pressButton("phrase.showRomanization");

      expect(screen.getByText(phrase.jyutping)).toBeOnTheScreen();
    },
  );

  test("Show pronunciation is absent where it would give the answer away", async () => {
    await advanceToQuestion(await startAppInQuiz(), "jyutpingToCharacters");
    expect(listButtons("phrase.showRomanization")).toEqual([]);
  });

  test("without a voice, an audio question shows the characters", async () => {
    const device = await startAppInQuiz({ hasVoice: false });
    const { phrase } = await advanceToQuestion(device, "audioToMeaning");
    expect(screen.getByText(phrase.hanzi)).toBeOnTheScreen();
    expect(listSpokenTexts(device)).toEqual([]);
  });
});

describe("summary", () => {
  test("a perfect quiz itemizes its XP, with no shortfall and no mistakes", async () => {
    await answerQuestions(await startAppInQuiz(), 5);
    expect(getValue("summary.lessonComplete", "+10")).toBeOnTheScreen();
    expect(getValue("summary.perfectQuiz", "+5")).toBeOnTheScreen();
    expect(queryMessage("summary.goalShortfall", { count: -5 })).toBeNull();
    expect(listButtons("summary.reviewMistakes")).toEqual([]);
  });

  test("a score of 3 says that the goal needs 4 XP more", async () => {
    await answerQuestions(await startAppInQuiz(), 3);
    expect(getMessage("summary.goalShortfall", { count: 4 })).toBeOnTheScreen();
  });

  test("Review mistakes shows the missed phrases, and changes neither schedule nor XP", async () => {
    const device = await startAppInQuiz();
    const mistakes = (await answerQuestions(device, 3)).slice(3);
    const item = await loadReviewItem(device, mistakes[0].id);

    await pressButton("summary.reviewMistakes");
    expect(getDisplayedPhrase()).toBe(mistakes[0]);
    await pressButton("common.next");
    expect(getDisplayedPhrase()).toBe(mistakes[1]);
    await pressButton("common.done");

    expect(getValue("stats.xpEarned", 16)).toBeOnTheScreen();
    expect(await loadReviewItem(device, mistakes[0].id)).toEqual(item);
    expect(await countRows(device, "xp_events")).toBe(4);
  });
});

describe("badges", () => {
  test("the first lesson leads through one Celebration to its category", async () => {
    await answerQuestions(await startAppInQuiz(), 5);
    await pressButton("common.continue");
    expect(getHeading("badges.ding-ding")).toBeOnTheScreen();
    expect(listAnnouncements().at(-1)).toContain(translate("badges.ding-ding"));

    await pressRepeatedly(getButton("common.continue"));
    expect(getLessonRow(0, "completed")).toBeOnTheScreen();
    await pressButton("common.back");
    expect(getValue("stats.totalXp", 25)).toBeOnTheScreen();
  });

  test("Achievements shows the date of an unlocked badge and the progress of a locked one", async () => {
    await startApp({ prepare: finishLessonYesterday });
    await openProfileRow("achievements.title");

    const unlockedLabel = [
      translate("badges.ding-ding"),
      translate("achievements.condition.lessons_completed", { count: 1 }),
      translate("achievements.unlockedOn", { date: translate("common.yesterday") }),
    ];
    const lockedLabel = [
      translate("badges.lai-see"),
      translate("achievements.condition.xp_total", { count: 100 }),
      translate("achievements.locked"),
      translate("common.countOfTotal", { count: 25, total: 100 }),
    ];
    expect(screen.getByLabelText(unlockedLabel.join(", "))).toBeOnTheScreen();
    expect(screen.getByLabelText(lockedLabel.join(", "))).toBeOnTheScreen();
  });
});
