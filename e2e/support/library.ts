import type { Phrase } from "../../src/domain/content";
import { buildLibrary } from "../../src/domain/library";
import { BUNDLED_PACK } from "../../src/platform/bundledPack";

export const LIBRARY = buildLibrary(BUNDLED_PACK);
export const [FIRST_CATEGORY] = LIBRARY.categories;
export const [FIRST_LESSON, SECOND_LESSON] = FIRST_CATEGORY.lessons;
export const [FIRST_PHRASE] = FIRST_LESSON.phrases;

/** Values of the `history` switch. */
export const MONTH_DAY_COUNT = 30;
export const FIVE_YEAR_DAY_COUNT = 1826;

export function findLongestPhrase(getText: (phrase: Phrase) => string) {
  return LIBRARY.phrases.reduce((longestPhrase, phrase) =>
    getText(phrase).length > getText(longestPhrase).length ? phrase : longestPhrase,
  );
}
