import { LANGUAGES, type Language, type Phrase } from "./content";
import { pickItem, shuffleItems, type RandomSource } from "./random";

export const QUESTION_TYPES = [
  "charactersToMeaning",
  "meaningToCharacters",
  "audioToMeaning",
  "jyutpingToCharacters",
] as const;
export const QUESTION_COUNT = 5;
const OPTION_COUNT = 4;

export type QuestionType = (typeof QUESTION_TYPES)[number];

export interface Question {
  type: QuestionType;
  phraseId: string;
  /** Phrase ids in display order; exactly one is `phraseId`. */
  optionIds: string[];
}

export interface QuizSource {
  lessonPhrases: Phrase[];
  categoryPhrases: Phrase[];
  language: Language;
}

function normalizeText(text: string): string {
  return text.toLowerCase().replace(/[\p{P}\s]/gu, "");
}

function isTranslationSameAsHanzi(phrase: Phrase, language: Language): boolean {
  return normalizeText(phrase.translations[language]) === normalizeText(phrase.hanzi);
}

/** Covers all languages, because the learner may change language before resuming a quiz. */
function listComparisonKeys(phrase: Phrase): string[] {
  const hanzi = normalizeText(phrase.hanzi);
  return [
    `jyutping:${phrase.jyutping}`,
    ...(phrase.synonymGroup ? [`group:${phrase.synonymGroup}`] : []),
    ...LANGUAGES.flatMap((language) => [
      `${language}:${hanzi}`,
      `${language}:${normalizeText(phrase.translations[language])}`,
    ]),
  ];
}

function selectOptionIds(answer: Phrase, source: QuizSource, random: RandomSource): string[] {
  const optionIds = [answer.id];
  const usedKeys = new Set(listComparisonKeys(answer));
  for (const candidates of [source.lessonPhrases, source.categoryPhrases]) {
    if (optionIds.length === OPTION_COUNT) break;
    for (const candidate of shuffleItems(candidates, random)) {
      const keys = listComparisonKeys(candidate);
      if (keys.some((key) => usedKeys.has(key))) continue;
      keys.forEach((key) => usedKeys.add(key));
      optionIds.push(candidate.id);
      if (optionIds.length === OPTION_COUNT) break;
    }
  }
  return shuffleItems(optionIds, random);
}

export function createQuiz(source: QuizSource, random: RandomSource): Question[] {
  const phrases = shuffleItems(source.lessonPhrases, random);
  // The first three types show the meaning, so they need phrases whose translation differs.
  const meaningPhrases = phrases
    .filter((phrase) => !isTranslationSameAsHanzi(phrase, source.language))
    .slice(0, 3);
  const otherPhrases = phrases.filter((phrase) => !meaningPhrases.includes(phrase));
  const types = [...QUESTION_TYPES, pickItem(QUESTION_TYPES, random)];
  const questions = [...meaningPhrases, ...otherPhrases]
    .slice(0, QUESTION_COUNT)
    .map((phrase, index) => ({
      type: types[index],
      phraseId: phrase.id,
      optionIds: selectOptionIds(phrase, source, random),
    }));
  return shuffleItems(questions, random);
}

/** Returns the type to display: one whose prompt is audible and does not reveal the answer. */
export function resolveQuestionType(
  type: QuestionType,
  phrase: Phrase,
  language: Language,
  canListen: boolean,
): QuestionType {
  if (isTranslationSameAsHanzi(phrase, language)) return "jyutpingToCharacters";
  return type === "audioToMeaning" && !canListen ? "charactersToMeaning" : type;
}
