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

/** Lowercases `name`, drops Latin accents, and puts single spaces between its words. */
function normalizeName(name: string): string {
  return name
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .normalize("NFC")
    .toLowerCase()
    .replace(/[ _-]+/g, " ");
}

function containsBlockedSpelling(text: string): boolean {
  const words = text.split(/[^a-z]+/);
  const joinedText = text.replaceAll(" ", "");
  return (
    englishMatcher.hasMatch(text) ||
    [...words, joinedText].some((word) => BLOCKED_WORDS.has(word)) ||
    BLOCKED_SUBSTRINGS.some((term) => joinedText.includes(term))
  );
}

export function containsBlockedTerm(name: string): boolean {
  const spellings = [name, name.replace(/(\p{Ll})(\p{Lu})/gu, "$1 $2")]
    .map((spelling) => normalizeName(spelling).replace(allowedPattern, "."))
    .flatMap((text) => [text, text.replace(/\d/g, (digit) => LEET_LETTERS[digit] ?? digit)]);
  return spellings.some(containsBlockedSpelling);
}
