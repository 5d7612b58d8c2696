import { customize, getJyutpingCandidates, getJyutpingList } from "to-jyutping";

import type { Phrase } from "../../../src/domain/content";
import { isValidSyllable, splitPhrase } from "../../../src/domain/jyutping";
import type { PhraseColumn } from "../../../src/domain/jyutping";
import { groupBy } from "../groupBy";
import { createPhraseProblem } from "../problem";
import type { Problem } from "../problem";
import type { ReadingException } from "../schemas";

const PARTICLES = new Set("呀啊吖啦喇嘞嘑㗎嘅囉咯喎噃啩咩呢嘛嗎咋啫唧吓嚱哦喔嗱喂咧哩添嚟話");

type ReadingLookup = typeof getJyutpingList;

interface ExceptionIndex {
  /** The dictionary with the "default" entries applied. */
  lookUpAmended: ReadingLookup;
  defaults: ReadingException[];
  particles: ReadingException[];
  /** Shortest word first. */
  entriesByWord: Map<string, ReadingException[]>;
}

/** An entry that applies from the column at `start`. */
interface Amendment {
  entry: ReadingException;
  start: number;
}

/** Returns one reading for each column: null for a Latin run or a character not in the dictionary. */
function lookUpReadings(columns: PhraseColumn[], lookUp: ReadingLookup): (string | null)[] {
  // Each Latin run becomes one placeholder, and punctuation stays so that no word spans it.
  const text = columns.map((column) => column.text.replace(/[A-Za-z]+/, "x") + column.punctuation);
  return lookUp(text.join(""))
    .filter(([character]) => !/[\s\p{P}]/u.test(character))
    .map(([, reading]) => reading);
}

/** Returns whether only particles follow the column at `index` in its clause. */
function isClauseFinal(columns: PhraseColumn[], index: number): boolean {
  if (index === columns.length - 1 || columns[index].punctuation) return true;
  return PARTICLES.has(columns[index + 1].text) && isClauseFinal(columns, index + 1);
}

function findWordIndexes(columns: PhraseColumn[], word: string): number[] {
  const characters = [...word];
  return [...columns.keys()].filter((start) =>
    characters.every(
      (character, offset) =>
        columns[start + offset]?.text === character &&
        (offset === 0 || !columns[start + offset - 1].punctuation),
    ),
  );
}

function getEntryFault(entry: ReadingException, entries: ReadingException[]): string | undefined {
  if (!entry.jyutping.split(" ").every(isValidSyllable)) return "jyutping is invalid";
  if (entry.scope === "particle" && !PARTICLES.has(entry.word)) return "word is not a particle";
  if (entry.scope === "default") {
    if (entries.find(({ word, scope }) => word === entry.word && scope === "default") !== entry) {
      return "word already has a default entry";
    }
    if (!getJyutpingCandidates(entry.word)[0][1].includes(entry.jyutping)) {
      return "jyutping is not among the dictionary's readings; use a word entry";
    }
  }
  return undefined;
}

function buildExceptionIndex(entries: ReadingException[]): ExceptionIndex {
  const defaults = entries.filter(({ scope }) => scope === "default");
  const words = entries.filter(({ scope }) => !scope);
  words.sort((a, b) => [...a.word].length - [...b.word].length);
  return {
    lookUpAmended: customize(new Map(defaults.map((entry) => [entry.word, entry.jyutping]))).getJyutpingList,
    defaults,
    particles: entries.filter(({ scope }) => scope === "particle"),
    entriesByWord: groupBy(words, ({ word }) => word),
  };
}

function isEntryMatch(columns: PhraseColumn[], entry: ReadingException, start: number): boolean {
  return entry.jyutping.split(" ").every((syllable, offset) => syllable === columns[start + offset].jyutping);
}

/** Returns the entries that apply to `columns`; each overrides those before it. */
function findAmendments(
  columns: PhraseColumn[],
  dictionaryReadings: (string | null)[],
  index: ExceptionIndex,
): Amendment[] {
  const amendments: Amendment[] = [];
  const amendedReadings = lookUpReadings(columns, index.lookUpAmended);
  columns.forEach(({ text, jyutping }, start) => {
    const defaultEntry = index.defaults.find(({ word }) => word === text);
    if (defaultEntry && amendedReadings[start] !== dictionaryReadings[start]) {
      amendments.push({ entry: defaultEntry, start });
    }
    const particle = index.particles.find((entry) => entry.word === text && entry.jyutping === jyutping);
    if (particle && isClauseFinal(columns, start)) amendments.push({ entry: particle, start });
  });
  for (const [word, entries] of index.entriesByWord) {
    for (const start of findWordIndexes(columns, word)) {
      const entry = entries.find((candidate) => isEntryMatch(columns, candidate, start));
      amendments.push({ entry: entry ?? entries[0], start });
    }
  }
  return amendments;
}

/**
 * Compares each syllable with the first reading of to-jyutping, as amended by `exceptions`:
 * - A "default" entry replaces a character's reading outside the words that the dictionary lists.
 * - A "particle" entry allows one more reading, at the end of a clause only.
 * - The entries of a longer word are its only allowed readings, and the longest word wins.
 */
export function checkReadings(phrases: Phrase[], exceptions: ReadingException[]): Problem[] {
  const index = buildExceptionIndex(exceptions.filter((entry) => !getEntryFault(entry, exceptions)));
  const matchedEntries = new Set<ReadingException>();
  const amendedWords = new Set<string>();
  const problems: Problem[] = [];

  for (const phrase of phrases) {
    const columns = splitPhrase(phrase.hanzi, phrase.jyutping);
    // A wrong token count has its own rule, and would misalign every comparison here.
    if (columns.length !== phrase.jyutping.split(" ").length) continue;
    const expected = lookUpReadings(columns, getJyutpingList);
    for (const { entry, start } of findAmendments(columns, expected, index)) {
      const syllables = entry.jyutping.split(" ");
      const replaced = expected.splice(start, syllables.length, ...syllables);
      if (replaced.join(" ") !== entry.jyutping) amendedWords.add(entry.word);
      if (isEntryMatch(columns, entry, start)) matchedEntries.add(entry);
    }
    columns.forEach(({ text, jyutping }, columnIndex) => {
      if (/[A-Za-z]/.test(text) || jyutping === expected[columnIndex]) return;
      const message = `${text} is ${jyutping}; expected ${expected[columnIndex] ?? "an exception entry"}`;
      problems.push(createPhraseProblem(phrase, "reading", message));
    });
  }

  for (const entry of exceptions) {
    if (matchedEntries.has(entry) && amendedWords.has(entry.word)) continue;
    problems.push({
      subject: `reading-exceptions.json ${entry.word} ${entry.jyutping}`,
      rule: "reading-exception",
      message: getEntryFault(entry, exceptions) ?? "no phrase needs this entry",
    });
  }
  return problems;
}
