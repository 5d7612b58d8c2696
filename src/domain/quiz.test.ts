import { createLessonPhrases, createLocalizedText, createPhrase } from "../../test/domainFactories";
import { createSeededRandom } from "../../test/seededRandom";
import type { Phrase } from "./content";
import { createQuiz, QUESTION_TYPES, resolveQuestionType } from "./quiz";

function listQuestions(lessonPhrases: Phrase[], otherPhrases: Phrase[] = []) {
  const categoryPhrases = [...otherPhrases, ...lessonPhrases];
  const random = createSeededRandom(1);
  return Array.from({ length: 200 }).flatMap(() =>
    createQuiz({ lessonPhrases, categoryPhrases, language: "en" }, random),
  );
}

test("the right option is at each position about equally often", () => {
  const questions = listQuestions(createLessonPhrases("food", 0));
  const positions = questions.map(({ optionIds, phraseId }) => optionIds.indexOf(phraseId));
  for (const position of [0, 1, 2, 3]) {
    const share = positions.filter((value) => value === position).length / positions.length;
    expect(share).toBeCloseTo(0.25, 1);
  }
});

test("distractors come from the same lesson when it has enough", () => {
  const questions = listQuestions(createLessonPhrases("food", 0), createLessonPhrases("food", 1));
  const optionIds = questions.flatMap((question) => question.optionIds);
  expect(optionIds.filter((id) => !id.startsWith("food-0"))).toEqual([]);
});

test("the category supplies the distractors that the lesson lacks", () => {
  const questions = listQuestions(
    createLessonPhrases("food", 0, 3),
    createLessonPhrases("food", 1),
  );
  for (const { optionIds } of questions) {
    expect(optionIds.map((id) => id.split("-")[1]).sort()).toEqual(["0", "0", "0", "1"]);
  }
});

test.each<[string, Partial<Phrase>, Partial<Phrase>]>([
  ["九 and 狗, both gau2,", { hanzi: "九", jyutping: "gau2" }, { hanzi: "狗", jyutping: "gau2" }],
  [
    "唔該 and 多謝, of one synonym group,",
    { hanzi: "唔該", synonymGroup: "thanks" },
    { hanzi: "多謝", synonymGroup: "thanks" },
  ],
  ["phrases with the same characters", { hanzi: "得？" }, { hanzi: "得！" }],
  [
    "phrases with the same translation",
    { translations: createLocalizedText("Sorry!") },
    { translations: createLocalizedText("sorry") },
  ],
  [
    "phrases with the same translation in a language that the learner may switch to",
    { translations: { ...createLocalizedText("first"), ko: "네" } },
    { translations: { ...createLocalizedText("second"), ko: "네" } },
  ],
])("%s are never options of one question", (_name, firstFields, secondFields) => {
  const pair = [createPhrase("first", firstFields), createPhrase("second", secondFields)];
  const questions = listQuestions([...pair, ...createLessonPhrases("food", 0, 3)]);
  const isAmbiguous = (ids: string[]) => ids.includes("first") && ids.includes("second");
  expect(questions.filter(({ optionIds }) => isAmbiguous(optionIds))).toEqual([]);
});

describe("resolveQuestionType", () => {
  const translations = { ...createLocalizedText("bank"), "zh-Hant": "銀行", ja: "銀行。" };
  const phrase = createPhrase("bank", { hanzi: "銀行", translations });

  test.each(["zh-Hant", "ja"] as const)(
    "asks Jyutping to characters where the %s translation is the characters",
    (language) => {
      const types = QUESTION_TYPES.map((type) => resolveQuestionType(type, phrase, language, true));
      expect(new Set(types)).toEqual(new Set(["jyutpingToCharacters"]));
    },
  );

  test.each(QUESTION_TYPES)("keeps %s where the translation differs", (type) => {
    expect(resolveQuestionType(type, phrase, "en", true)).toBe(type);
  });

  test("asks characters to meaning in place of audio when the learner cannot listen", () => {
    expect(resolveQuestionType("audioToMeaning", phrase, "en", false)).toBe("charactersToMeaning");
  });
});
