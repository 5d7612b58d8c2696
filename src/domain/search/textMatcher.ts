import { findPostings, isKnownWord } from "./postings";
import type { Postings } from "./postings";
import { getPartialScore, recordScore, SCOPE } from "./scores";
import type { Scores } from "./scores";
import type { TextDocument, TextIndex } from "./textIndex";
import { isLatinToken, tokenizeText } from "./tokenize";
import { findLongForm, STOP_WORDS } from "./wordForms";

const QUESTION_FRAME = /^how (do you|do i|to) say (?=.)| in cantonese$/g;
const KANJI_OR_KATAKANA = /[\u30a1-\u30fa\u4e00-\u9fff\uff66-\uff9d]/;
const HIRAGANA = /[\u3041-\u309f]/g;
/** A partial match is kept when it has at least this fraction of the best one's weight. */
const MIN_RELATIVE_WEIGHT = 0.3;
/** Multiplies the weight of a text that the query contains in full. */
const CONTAINED_TEXT_FACTOR = 2;
const MIN_COMPOUND_PART_LENGTH = 2;

function expandTokens(tokens: string[]): string[] {
  return tokens.flatMap((token) => findLongForm(token) ?? token);
}

/** Rewrites compounds as the library spells them: "good bye" to "goodbye", "wifi" to "wi fi". */
function respellCompounds(index: TextIndex, tokens: string[]): string[] {
  const respelled: string[] = [];
  for (let position = 0; position < tokens.length; position++) {
    const token = tokens[position];
    const joined = token + (tokens[position + 1] ?? "");
    if (joined !== token && isKnownWord(index, joined)) {
      respelled.push(joined);
      position++;
    } else {
      respelled.push(...splitCompound(index, token));
    }
  }
  return respelled;
}

function splitCompound(index: TextIndex, word: string): string[] {
  if (!isLatinToken(word) || index.documentIndexesByWord.has(word)) return [word];
  for (let length = word.length - MIN_COMPOUND_PART_LENGTH; length > 0; length--) {
    const head = word.slice(0, length);
    if (isKnownWord(index, head) && isKnownWord(index, word.slice(length)))
      return [head, word.slice(length)];
  }
  return [word];
}

function getScope(indexedText: TextDocument, queryKey: string, tokenCount: number): number {
  if (indexedText.key === queryKey) return SCOPE.whole;
  if (!indexedText.hasCjk && indexedText.wordCount === tokenCount) return SCOPE.allWords;
  return indexedText.key.includes(queryKey) ? SCOPE.contiguous : SCOPE.scattered;
}

function matchAllTokens(
  index: TextIndex,
  tokens: string[],
  queryKey: string,
  scores: Scores,
): void {
  const postingsByToken: Postings[][] = [];
  for (const token of tokens) {
    const postings = findPostings(index, token, postingsByToken.length === tokens.length - 1);
    if (postings.length === 0) return;
    postingsByToken.push(postings);
  }

  const matchedTokenCounts = new Uint16Array(index.documents.length);
  const penalties = new Uint16Array(index.documents.length);
  postingsByToken.forEach((postings, tokenIndex) => {
    for (const { documentIndexes, penalty } of postings) {
      for (let position = 0; position < documentIndexes.length; position++) {
        const documentIndex = documentIndexes[position];
        // Skips a document that missed an earlier token, or that has matched this one already.
        if (matchedTokenCounts[documentIndex] !== tokenIndex) continue;
        matchedTokenCounts[documentIndex]++;
        penalties[documentIndex] += penalty;
        if (tokenIndex < tokens.length - 1) continue;
        const indexedText = index.documents[documentIndex];
        const scope = getScope(indexedText, queryKey, tokens.length);
        recordScore(
          scores,
          indexedText.phraseIndex,
          scope + indexedText.penalty + penalties[documentIndex],
        );
      }
    }
  });
}

/** Scores the phrases with a text that has every token of the query, in any order. */
export function matchTexts(index: TextIndex, tokens: string[], scores: Scores): void {
  const expanded = expandTokens(tokens);
  const variants = [
    expanded,
    // What looks like a contraction may be a word ("ill") or the start of one ("im").
    tokens,
    respellCompounds(index, expanded),
  ].map((variant) => variant.join(" "));
  variants.push(variants[0].replace(QUESTION_FRAME, ""));
  for (const variant of new Set(variants)) {
    matchAllTokens(index, variant.split(" "), tokens.join(""), scores);
  }
}

/** Splits a CJK run, which has no word boundaries, into overlapping pairs of characters. */
function listBigrams(run: string): string[] {
  const characters = [...run.normalize("NFC")];
  if (characters.length === 1) return [run];
  return characters
    .slice(1)
    .map((character, position) => (characters[position] + character).normalize("NFD"));
}

/** Scores the phrases that share words with the query. A rarer word weighs more. */
export function matchPartialTexts(index: TextIndex, query: string, scores: Scores): void {
  // Next to kanji or katakana, hiragana are mostly particles and endings.
  const contentText = KANJI_OR_KATAKANA.test(query) ? query.replace(HIRAGANA, " ") : query;
  const terms = expandTokens(tokenizeText(contentText))
    .filter((token) => !STOP_WORDS.has(token))
    .flatMap((token) => (isLatinToken(token) ? token : listBigrams(token)));
  const weights = new Map<number, number>();
  for (const term of new Set(terms)) {
    const postings = findPostings(index, term, false);
    const documentIndexes = new Set(postings.flatMap((entry) => entry.documentIndexes));
    const termWeight = Math.log(1 + index.documents.length / documentIndexes.size);
    documentIndexes.forEach((documentIndex) => {
      weights.set(documentIndex, (weights.get(documentIndex) ?? 0) + termWeight);
    });
  }

  const queryKey = tokenizeText(query).join("");
  let maxWeight = 0;
  weights.forEach((termWeights, documentIndex) => {
    const isContained = queryKey.includes(index.documents[documentIndex].key);
    const weight = isContained ? termWeights * CONTAINED_TEXT_FACTOR : termWeights;
    weights.set(documentIndex, weight);
    maxWeight = Math.max(maxWeight, weight);
  });
  weights.forEach((weight, documentIndex) => {
    if (weight < maxWeight * MIN_RELATIVE_WEIGHT) return;
    recordScore(
      scores,
      index.documents[documentIndex].phraseIndex,
      getPartialScore(weight / maxWeight),
    );
  });
}
