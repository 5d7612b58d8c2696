import * as fc from "fast-check";
import { createSeededRandom } from "../../test/seededRandom";
import { BUNDLED_PACK } from "../platform/bundledPack";
import { LANGUAGES, type Language, type Phrase } from "./content";
import { buildLibrary, findPhrases, listCategoryPhrases, type Lesson } from "./library";
import { createQuiz, resolveQuestionType, type Question } from "./quiz";

const LIBRARY = buildLibrary(BUNDLED_PACK);

function stripPunctuation(text: string) {
  return text.toLowerCase().replace(/[\p{P}\s]/gu, "");
}

function isEquivalent(option: Phrase, answer: Phrase, language: Language) {
  return (
    option.hanzi === answer.hanzi ||
    option.jyutping === answer.jyutping ||
    option.translations[language].toLowerCase() === answer.translations[language].toLowerCase() ||
    (answer.synonymGroup !== undefined && option.synonymGroup === answer.synonymGroup)
  );
}

/** A phrase whose translation is its characters can only be asked as Jyutping to characters. */
function countPossibleTypes({ phrases }: Lesson, language: Language) {
  const translatedPhrases = phrases.filter(
    ({ hanzi, translations }) =>
      stripPunctuation(hanzi) !== stripPunctuation(translations[language]),
  );
  return 1 + Math.min(3, translatedPhrases.length);
}

describe.each(LANGUAGES)("in %s, every quiz of every lesson", (language) => {
  function assertForAllQuizzes(assertQuiz: (questions: Question[], lesson: Lesson) => void) {
    for (const category of LIBRARY.categories) {
      const categoryPhrases = listCategoryPhrases(category);
      const property = fc.property(fc.integer(), (seed) => {
        const random = createSeededRandom(seed);
        for (const lesson of category.lessons) {
          const source = { lessonPhrases: lesson.phrases, categoryPhrases, language };
          assertQuiz(createQuiz(source, random), lesson);
        }
      });
      fc.assert(property, { seed: category.order, numRuns: 4 });
    }
  }

  test("asks five different phrases of the lesson", () => {
    assertForAllQuizzes((questions, lesson) => {
      const askedIds = questions.map(({ phraseId }) => phraseId);
      expect(askedIds).toHaveLength(5);
      expect(lesson.phrases.filter(({ id }) => askedIds.includes(id))).toHaveLength(5);
    });
  });

  test("has four options, exactly one of them right", () => {
    assertForAllQuizzes((questions) => {
      for (const { phraseId, optionIds } of questions) {
        const [answer, ...options] = findPhrases(LIBRARY, [phraseId, ...optionIds]);
        const rightOptions = options.filter((option) => isEquivalent(option, answer, language));
        expect(new Set(options).size).toBe(4);
        expect(rightOptions.map(({ id }) => id)).toEqual([phraseId]);
      }
    });
  });

  test("shows all four types, unless a prompt would give the answer away", () => {
    assertForAllQuizzes((questions, lesson) => {
      const shownTypes = questions.map(({ type, phraseId }) =>
        resolveQuestionType(type, LIBRARY.phrasesById[phraseId]!, language, true),
      );
      expect(new Set(shownTypes).size).toBe(countPossibleTypes(lesson, language));
    });
  });
});
