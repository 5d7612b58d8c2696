import type { Tone } from "./jyutping";
import { pickItem, pickWeightedItem, type RandomSource } from "./random";
import { MINIMAL_SETS, TONES } from "./tones";

/** How often the learner answered `answeredTone` on hearing `tone`. */
export interface ToneAnswerCount {
  tone: Tone;
  answeredTone: Tone;
  answerCount: number;
}

interface ToneOption {
  tone: Tone;
  character: string;
}

/** The inherited fields are the answer. */
export interface ToneQuestion extends ToneOption {
  syllable: string;
  options: ToneOption[];
}

export interface ToneAccuracy {
  tone: Tone;
  correctCount: number;
  answerCount: number;
}

type Contrast = [Tone, Tone];

export const ROUND_QUESTION_COUNT = 10;
export const CORRECT_ANSWERS_PER_LEVEL = 12;

/** The last level asks every contrast, with all the tones of a minimal set as options. */
export const TRAINING_LEVELS = [
  {
    name: "easy",
    contrasts: [
      [1, 4],
      [2, 4],
      [1, 6],
      [1, 2],
    ],
  },
  { name: "twoFive", contrasts: [[2, 5]] },
  { name: "threeSix", contrasts: [[3, 6]] },
  { name: "fourSix", contrasts: [[4, 6]] },
  {
    name: "mixed",
    contrasts: [
      [1, 3],
      [3, 5],
      [5, 6],
      [4, 5],
    ],
  },
] as const satisfies { name: string; contrasts: Contrast[] }[];

const LAST_LEVEL_INDEX = TRAINING_LEVELS.length - 1;
/** The weight of the current level's contrasts together; an earlier contrast weighs 1. */
const CURRENT_LEVEL_WEIGHT = 12;
/** A contrast that is always confused is asked this many times more often. */
const CONFUSION_WEIGHT = 8;

function countAnswers(counts: ToneAnswerCount[], tone: Tone, answeredTone?: Tone): number {
  return counts
    .filter((row) => row.tone === tone && (!answeredTone || row.answeredTone === answeredTone))
    .reduce((sum, row) => sum + row.answerCount, 0);
}

export function getToneAccuracies(counts: ToneAnswerCount[]): ToneAccuracy[] {
  return TONES.map((tone) => ({
    tone,
    correctCount: countAnswers(counts, tone, tone),
    answerCount: countAnswers(counts, tone),
  }));
}

/** A wrong answer cancels a correct one, so guessing does not advance the level. */
export function getLevelIndex(counts: ToneAnswerCount[]): number {
  const netCorrectCount = counts.reduce(
    (sum, row) => sum + (row.answeredTone === row.tone ? row.answerCount : -row.answerCount),
    0,
  );
  const levelIndex = Math.floor(netCorrectCount / CORRECT_ANSWERS_PER_LEVEL);
  return Math.max(0, Math.min(LAST_LEVEL_INDEX, levelIndex));
}

function getConfusionRate(counts: ToneAnswerCount[], [first, second]: Contrast): number {
  const confusedCount = countAnswers(counts, first, second) + countAnswers(counts, second, first);
  const correctCount = countAnswers(counts, first, first) + countAnswers(counts, second, second);
  return confusedCount / (confusedCount + correctCount + 1);
}

function pickContrast(
  counts: ToneAnswerCount[],
  levelIndex: number,
  random: RandomSource,
): Contrast {
  const candidates = TRAINING_LEVELS.slice(0, levelIndex + 1).flatMap(({ contrasts }, index) =>
    contrasts.map((contrast: Contrast) => {
      const levelWeight = index === levelIndex ? CURRENT_LEVEL_WEIGHT / contrasts.length : 1;
      const confusionFactor = 1 + CONFUSION_WEIGHT * getConfusionRate(counts, contrast);
      return { contrast, weight: levelWeight * confusionFactor };
    }),
  );
  return pickWeightedItem(candidates, ({ weight }) => weight, random).contrast;
}

export function createToneQuestion(counts: ToneAnswerCount[], random: RandomSource): ToneQuestion {
  const levelIndex = getLevelIndex(counts);
  const contrast = pickContrast(counts, levelIndex, random);
  const matchingSets = MINIMAL_SETS.filter(({ characters }) =>
    contrast.every((tone) => characters[tone]),
  );
  const { syllable, characters } = pickItem(matchingSets, random);
  const listOptions = (tones: readonly Tone[]): ToneOption[] =>
    tones.flatMap((tone) => (characters[tone] ? [{ tone, character: characters[tone] }] : []));
  const options = listOptions(levelIndex === LAST_LEVEL_INDEX ? TONES : contrast);
  return { ...pickItem(listOptions(contrast), random), syllable, options };
}
