/** The lowest score of each matched phrase, by phrase index. A lower score ranks higher. */
export type Scores = Map<number, number>;

/** How much of a phrase the query covers. A score is a scope plus penalties. */
export const SCOPE = {
  whole: 0,
  /** Every word of the text, in another order or form. */
  allWords: 2,
  contiguous: 20,
  scattered: 22,
};

export const PENALTY = {
  /** A correct alternative: Yale, a Simplified character, a plural. */
  equivalent: 1,
  synonym: 3,
  /** A merged sound, an ad-hoc spelling, a wrong tone, a homophone, a typo. */
  approximate: 26,
  /** The query ends inside a word or syllable. */
  prefix: 30,
  /** The query starts inside a word. */
  infix: 60,
};

/** Ranks before every partial match, because a note holds the whole query. */
export const NOTE_SCORE = 500;

/** Returns the larger penalty, plus 1 when both apply: "dor jeh" ranks close to "dor ze". */
export function combinePenalties(first: number, second: number): number {
  if (first === 0 || second === 0) return first + second;
  return (first > second ? first : second) + 1;
}

export function recordScore(scores: Scores, phraseIndex: number, score: number): void {
  if (score < (scores.get(phraseIndex) ?? Infinity)) scores.set(phraseIndex, score);
}

/** Returns the score of a match for only the fraction `coverage` of the query: the last tier. */
export function getPartialScore(coverage: number): number {
  return 1000 + Math.round((1 - coverage) * 100);
}
