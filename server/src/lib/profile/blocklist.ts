import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
  type EnglishProfaneWord,
} from "obscenity";
import {
  ALLOWED_SUBSTRINGS,
  AMBIGUOUS_ENGLISH_TERMS,
  BLOCKED_SUBSTRINGS,
  BLOCKED_WORDS,
} from "./blockedTerms.js";

const LEET_LETTERS: Record<string, string> = { 0: "o", 1: "i", 3: "e", 4: "a", 5: "s", 7: "t" };

const englishMatcher = new RegExpMatcher({
  ...new DataSet<{ originalWord: EnglishProfaneWord }>()
    .addAll(englishDataset)
    .removePhrasesIf(({ metadata }) => AMBIGUOUS_ENGLISH_TERMS.has(metadata?.originalWord ?? ""))
    .build(),
  ...englishRecommendedTransformers,
});

const allowedPattern = new RegExp(ALLOWED_SUBSTRINGS.join("|"), "g");

/** Lowercases `name`, drops Latin accents, and keeps spaces only between Latin words. */
function normalizeName(name: string): string {
  return (
    name
      .normalize("NFKD")
      .replace(/[\u0300-\u036f]/g, "")
      .normalize("NFC")
      .toLowerCase()
      .replace(/[ _-]+/g, " ")
      .replace(/(?<!\w) | (?!\w)/g, "")
      // Letters that are spaced out form one word.
      .replace(/(?<=\b[a-z]) (?=[a-z]\b)/g, "")
  );
}

/** Reads the digits inside a word as letters. */
function decodeLeet(text: string): string {
  return text.replace(/(?<=[a-z]\d*)\d(?=\d*[a-z])/g, (digit) => LEET_LETTERS[digit] ?? digit);
}

/** Returns each run of consecutive words, joined: "a b" gives "a", "ab" and "b". */
function listWordRuns(words: string[]): string[] {
  return words.flatMap((_word, start) =>
    words.slice(start).map((_next, offset) => words.slice(start, start + offset + 1).join("")),
  );
}

function containsBlockedSpelling(text: string): boolean {
  const words = text.split(/[^a-z]+/);
  const wordRuns = listWordRuns(words);
  return (
    englishMatcher.hasMatch(text) ||
    words.some((word) => BLOCKED_WORDS.has(word)) ||
    BLOCKED_SUBSTRINGS.some((term) => text.includes(term) || wordRuns.includes(term))
  );
}

export function containsBlockedTerm(name: string): boolean {
  const spellings = [name, name.replace(/(\p{Ll})(\p{Lu})/gu, "$1 $2")]
    .map((spelling) => normalizeName(spelling).replace(allowedPattern, "."))
    .flatMap((text) => [text, decodeLeet(text)]);
  return spellings.some(containsBlockedSpelling);
}
