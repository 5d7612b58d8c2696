import type { Language, Phrase } from "./content";
import { buildNoteIndex, matchNotes } from "./search/noteIndex";
import type { NoteIndex } from "./search/noteIndex";
import { buildReadingIndex } from "./search/readingIndex";
import type { ReadingIndex } from "./search/readingIndex";
import { matchPartialReadings, matchReadings } from "./search/readingMatcher";
import { buildReadingLattice } from "./search/readingLattice";
import type { Scores } from "./search/scores";
import { buildTextIndex } from "./search/textIndex";
import type { TextIndex } from "./search/textIndex";
import { matchPartialTexts, matchTexts } from "./search/textMatcher";
import { decomposeText, tokenizeText } from "./search/tokenize";

/** Longer queries are truncated to this many UTF-16 code units. */
const MAX_QUERY_LENGTH = 200;

export interface SearchIndex {
  language: Language;
  /** In tie-break order: essential phrases first, then shorter ones. */
  phrases: Phrase[];
  readings: ReadingIndex;
  texts: TextIndex;
  notes: NoteIndex;
}

/** Indexes the characters, the reading, the English translation, and the texts in `language`. */
export function buildSearchIndex(phrases: Phrase[], language: Language): SearchIndex {
  const sortedPhrases = [...phrases].sort(
    (a, b) => Number(!a.isEssential) - Number(!b.isEssential) || a.hanzi.length - b.hanzi.length,
  );
  return {
    language,
    phrases: sortedPhrases,
    readings: buildReadingIndex(sortedPhrases),
    texts: buildTextIndex(sortedPhrases, language),
    notes: buildNoteIndex(sortedPhrases, language),
  };
}

function findLiteralMatches({ phrases, language }: SearchIndex, symbols: string): Phrase[] {
  const literal = decomposeText(symbols);
  return phrases.filter(({ translations }) =>
    decomposeText(`${translations[language]}\n${translations.en}`).includes(literal),
  );
}

function rankPhrases(phrases: Phrase[], scores: Scores): Phrase[] {
  // One number for each match lets the engine sort natively, without a comparator.
  const sortKeys = new Float64Array(scores.size);
  let count = 0;
  scores.forEach((score, phraseIndex) => {
    sortKeys[count++] = score * phrases.length + phraseIndex;
  });
  return Array.from(sortKeys.sort(), (sortKey) => phrases[sortKey % phrases.length]);
}

/** Returns every phrase that matches `query`, best match first. */
export function searchPhrases(index: SearchIndex, query: string): Phrase[] {
  const text = query.trim().slice(0, MAX_QUERY_LENGTH);
  if (text === "") return [];
  const tokens = tokenizeText(text);
  if (tokens.length === 0) return findLiteralMatches(index, text);

  const scores: Scores = new Map();
  const lattice = buildReadingLattice(index.readings, text);
  if (lattice) matchReadings(index.readings, lattice, scores);
  matchTexts(index.texts, tokens, scores);
  if (scores.size === 0) {
    matchNotes(index.notes, tokens, scores);
    if (lattice) matchPartialReadings(index.readings, lattice, scores);
    matchPartialTexts(index.texts, text, scores);
  }
  return rankPhrases(index.phrases, scores);
}
