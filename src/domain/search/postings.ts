import { isHangulToken, listHangulContinuations } from "./hangul";
import { PENALTY } from "./scores";
import { findOffsets } from "./stringTable";
import type { TextIndex } from "./textIndex";
import { isLatinToken } from "./tokenize";
import { isOneEditApart, listInflections, SYNONYMS } from "./wordForms";

/** The documents that match a query token in one way. */
export interface Postings {
  documentIndexes: number[];
  penalty: number;
}

const MIN_INFIX_LENGTH = 3;
const MIN_GUESS_LENGTH = 4;
const MIN_TYPO_TARGET_LENGTH = 5;
/** A Hangul vowel or final, or a kana voicing mark: the rest of the preceding character. */
const COMBINING_LETTER = /[\u1160-\u11ff\u3099\u309a]/;

export function isKnownWord(index: TextIndex, word: string): boolean {
  return index.documentIndexesByWord.has(word) || SYNONYMS.has(word);
}

/** Returns the vocabulary words that start with `substring`, and those that have it inside. */
function findContainingWords(
  index: TextIndex,
  substring: string,
): [prefixed: string[], infixed: string[]] {
  const prefixed: string[] = [];
  const infixed: string[] = [];
  for (const offset of findOffsets(index.vocabularyTable, substring)) {
    const word = index.vocabulary[index.vocabularyTable.entryIndexes[offset]];
    if (word !== substring) (word.startsWith(substring) ? prefixed : infixed).push(word);
  }
  return [prefixed, infixed];
}

function findTypoCorrections(index: TextIndex, word: string): string[] {
  // One edit leaves the start or the end intact; only a transposition spans the middle letter.
  const middle = Math.floor(word.length / 2);
  return [word.slice(0, middle), word.slice(middle + 1)]
    .flatMap((half) => findOffsets(index.vocabularyTable, half))
    .map((offset) => index.vocabulary[index.vocabularyTable.entryIndexes[offset]])
    .filter(
      (candidate) =>
        Math.max(word.length, candidate.length) >= MIN_TYPO_TARGET_LENGTH &&
        isOneEditApart(word, candidate),
    );
}

function findWordPostings(index: TextIndex, word: string, isLast: boolean): Postings[] {
  const postings: Postings[] = [];
  const addWords = (words: string[], penalty: number): void => {
    for (const candidate of words) {
      const documentIndexes = index.documentIndexesByWord.get(candidate);
      if (documentIndexes) postings.push({ documentIndexes, penalty });
    }
  };
  const listSynonyms = (words: string[]): string[] =>
    words.flatMap((key) => SYNONYMS.get(key) ?? []);

  const inflections = listInflections(word).filter((form) => isKnownWord(index, form));
  addWords([word], 0);
  addWords(inflections, PENALTY.equivalent);
  addWords(listSynonyms([word, ...inflections]), PENALTY.synonym);

  const canGuess = postings.length === 0 && word.length >= MIN_GUESS_LENGTH && !/\d/.test(word);
  const [prefixed, infixed] = isLast || canGuess ? findContainingWords(index, word) : [[], []];
  if (canGuess && prefixed.length === 0) {
    const corrections = findTypoCorrections(index, word);
    addWords([...corrections, ...listSynonyms(corrections)], PENALTY.approximate);
  }
  addWords(canGuess ? [...prefixed, ...listSynonyms(prefixed)] : prefixed, PENALTY.prefix);
  if (word.length >= MIN_INFIX_LENGTH) addWords(infixed, PENALTY.infix);
  return postings;
}

function findCjkPostings(
  { cjkTable, documents }: TextIndex,
  run: string,
  isLast: boolean,
): Postings[] {
  const exact: number[] = [];
  const prefixed: number[] = [];
  const infixed: number[] = [];
  // Korean has spaces, so 물 (water) is a lesser match inside 선물 (gift).
  const wordStart = isHangulToken(run) ? run.slice(0, 2) : undefined;
  for (const offset of findOffsets(cjkTable, run)) {
    const documentIndex = cjkTable.entryIndexes[offset];
    if (
      wordStart &&
      !documents[documentIndex].tokens.some((token) => token.startsWith(wordStart))
    ) {
      infixed.push(documentIndex);
    } else if (COMBINING_LETTER.test(cjkTable.text.charAt(offset + run.length))) {
      prefixed.push(documentIndex);
    } else {
      exact.push(documentIndex);
    }
  }
  for (const continuation of isLast ? listHangulContinuations(run) : []) {
    for (const offset of findOffsets(cjkTable, continuation))
      prefixed.push(cjkTable.entryIndexes[offset]);
  }
  return [
    { documentIndexes: exact, penalty: 0 },
    { documentIndexes: prefixed, penalty: PENALTY.prefix },
    { documentIndexes: infixed, penalty: PENALTY.infix },
  ].filter(({ documentIndexes }) => documentIndexes.length > 0);
}

/** Returns the ways in which `token` matches, lowest penalty first. The last may be half-typed. */
export function findPostings(index: TextIndex, token: string, isLast: boolean): Postings[] {
  return isLatinToken(token)
    ? findWordPostings(index, token, isLast)
    : findCjkPostings(index, token, isLast);
}
