import { createSeededRandom } from "../../test/seededRandom";
import {
  CORRECT_ANSWERS_PER_LEVEL,
  createToneQuestion,
  getLevelIndex,
  getToneAccuracies,
  TRAINING_LEVELS,
  type ToneAnswerCount,
  type ToneQuestion,
} from "./earTraining";
import { MINIMAL_SETS } from "./tones";

function reachLevel(levelIndex: number): ToneAnswerCount[] {
  return [{ tone: 1, answeredTone: 1, answerCount: levelIndex * CORRECT_ANSWERS_PER_LEVEL }];
}

function drawQuestions(counts: ToneAnswerCount[]) {
  const random = createSeededRandom(1);
  return Array.from({ length: 1000 }, () => createToneQuestion(counts, random));
}

function getContrast({ options }: ToneQuestion) {
  return options.map(({ tone }) => tone).join("-");
}

function getShare(counts: ToneAnswerCount[], isMatch: (question: ToneQuestion) => boolean) {
  const questions = drawQuestions(counts);
  return questions.filter(isMatch).length / questions.length;
}

describe("levels", () => {
  test("a beginner is asked only easy contrasts", () => {
    expect(new Set(drawQuestions([]).map(getContrast))).toEqual(
      new Set(["1-4", "2-4", "1-6", "1-2"]),
    );
  });

  describe.each([
    [1, "2-5"],
    [2, "3-6"],
    [3, "4-6"],
  ])("level %i introduces %s", (levelIndex, contrast) => {
    const hasContrast = (question: ToneQuestion) => getContrast(question) === contrast;

    test("which is not asked earlier", () => {
      expect(getShare(reachLevel(levelIndex - 1), hasContrast)).toBe(0);
    });

    test("and asks it most of the time", () => {
      expect(getShare(reachLevel(levelIndex), hasContrast)).toBeGreaterThan(0.5);
    });
  });

  test("the last level offers every tone of the minimal set", () => {
    for (const { syllable, options } of drawQuestions(reachLevel(100))) {
      const characters = Object.fromEntries(
        options.map(({ tone, character }) => [tone, character]),
      );
      expect(MINIMAL_SETS).toContainEqual({ syllable, characters });
    }
  });

  test("guessing, with as many wrong answers as correct ones, stays at the first level", () => {
    expect(
      getLevelIndex([
        { tone: 1, answeredTone: 1, answerCount: 100 },
        { tone: 1, answeredTone: 4, answerCount: 100 },
      ]),
    ).toBe(0);
  });

  test("wrong answers do not advance the level", () => {
    expect(getLevelIndex([{ tone: 1, answeredTone: 4, answerCount: 100 }])).toBe(0);
  });
});

test.each(TRAINING_LEVELS.map((_, index) => index))(
  "at level %i the answer is an option",
  (index) => {
    for (const { tone, character, options } of drawQuestions(reachLevel(index))) {
      expect(options).toContainEqual({ tone, character });
    }
  },
);

test("every contrast has at least three minimal sets", () => {
  const contrasts = TRAINING_LEVELS.flatMap((level) => [...level.contrasts]);
  const countSets = (contrast: (typeof contrasts)[number]) =>
    MINIMAL_SETS.filter(({ characters }) => contrast.every((tone) => characters[tone])).length;
  expect(contrasts.filter((contrast) => countSets(contrast) < 3)).toEqual([]);
});

test("a contrast that the learner confuses is asked more often", () => {
  const isTwoFive = (question: ToneQuestion) => getContrast(question) === "2-5";
  const usualShare = getShare(reachLevel(3), isTwoFive);
  const confusions: ToneAnswerCount = { tone: 5, answeredTone: 2, answerCount: 6 };
  const offsettingAnswers: ToneAnswerCount = { tone: 1, answeredTone: 1, answerCount: 6 };
  const counts = [...reachLevel(3), confusions, offsettingAnswers];
  expect(getShare(counts, isTwoFive)).toBeGreaterThan(3 * usualShare);
});

test("accuracy is counted by the tone that was played", () => {
  const accuracies = getToneAccuracies([
    { tone: 2, answeredTone: 2, answerCount: 3 },
    { tone: 2, answeredTone: 5, answerCount: 1 },
  ]);
  expect(accuracies.filter(({ answerCount }) => answerCount > 0)).toEqual([
    { tone: 2, correctCount: 3, answerCount: 4 },
  ]);
});
