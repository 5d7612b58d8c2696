import { appendValue } from "./multimap";
import { spellChineseNumber } from "./numbers";
import type { ReadingIndex } from "./readingIndex";
import { PENALTY } from "./scores";
import { isSyllableUnit } from "./spellings";
import type { Spelling } from "./spellings";
import { CJK_RANGES, decomposeText, foldCharacters } from "./tokenize";

/** One reading of a stretch of the query as a syllable, a character or a Latin word. */
export interface Edge {
  /** The query offset at which the next edge starts. */
  end: number;
  penalty: number;
  /** The tone digits that the query allows here; undefined allows all. */
  tones: string | undefined;
  isWritten: boolean;
  isPrefix: boolean;
}

/**
 * Every way to read the query, which may be unspaced and ambiguous: "jau" is 有 in Jyutping and
 * 走 in Yale. Holds the edges that start at each query offset, by unit.
 */
export type Lattice = (Map<string, Edge[]> | undefined)[];

interface ReadingQuery {
  /** Letters, tone digits and unfolded characters, with one space for each separator. */
  text: string;
  /** The Yale tone mark at each offset of `text`. */
  marks: (string | undefined)[];
}

const MAX_SPELLING_LENGTH = 12;
const TONE_MARK = /[\u0300\u0301\u0304]/;
const OTHER_MARK = /[\u0302\u0303\u0305-\u036f\u00ad\u200b-\u200d]/g;
const SEPARATOR = new RegExp(`[^a-z0-9\u0300\u0301\u0304${CJK_RANGES}]+`, "gu");
/** Tones 7 to 9 are the traditional numbers of tones 1, 3 and 6 before p, t and k. */
const TONES_BY_DIGIT = "0123456136";
/** A grave without h is the high falling tone, which has merged with tone 1. */
const HIGH_TONES_BY_MARK: Record<string, string> = { "\u0304": "1", "\u0301": "2", "\u0300": "1" };
const LOW_TONES_BY_MARK: Record<string, string> = { "\u0301": "5", "\u0300": "4" };

function parseQuery(query: string): ReadingQuery {
  const markedText = decomposeText(query)
    .replace(OTHER_MARK, "")
    .replace(/([a-z])[1-6][-*]([1-6])/g, "$1$2") // A changed tone: waa6-2, waa6*2.
    .replace(SEPARATOR, " ")
    .replace(/([a-z]) (?=\d(?!\d| ?[\u3400-\u9fff]))/g, "$1") // A detached tone: "do 1".
    .replace(
      /(^|[^a-z\d\u0300-\u0304])(\d{1,5})/g,
      (_, before, digits) => before + spellChineseNumber(digits),
    )
    .trim();
  const marks: ReadingQuery["marks"] = [];
  let text = "";
  for (const character of markedText) {
    if (TONE_MARK.test(character)) marks[Math.max(text.length - 1, 0)] = character;
    else text += character;
  }
  return { text, marks };
}

function createEdge(query: ReadingQuery, start: number, spelling: Spelling): Edge {
  const isWritten = !isSyllableUnit(spelling.unit);
  let end = start + spelling.text.length;
  let { penalty } = spelling;
  let tones: string | undefined;
  if (isWritten) {
    const isFolded = penalty === 0 && query.text.slice(start, end).toUpperCase() !== spelling.unit;
    if (isFolded) penalty = PENALTY.equivalent;
  } else if (query.text[end] >= "0" && query.text[end] <= "9") {
    tones = TONES_BY_DIGIT[Number(query.text[end++])];
  } else {
    const mark = query.marks.slice(start, end).join("");
    tones = spelling.isLowTone ? (LOW_TONES_BY_MARK[mark] ?? "456") : HIGH_TONES_BY_MARK[mark];
  }
  if (query.text[end] === " ") end++;
  return { end, penalty, tones, isWritten, isPrefix: false };
}

/** Adds an edge for each unit that `prefix`, the half-typed end of the query, could become. */
function addPrefixEdges(
  index: ReadingIndex,
  prefix: string,
  end: number,
  edges: Map<string, Edge[]>,
): void {
  // One letter is too little to guess an approximate spelling from.
  const maxPenalty = prefix.length > 1 ? PENALTY.approximate : PENALTY.equivalent;
  for (const { text, unit, penalty } of index.spellingsByFirstLetter.get(prefix[0]) ?? []) {
    if (penalty > maxPenalty || text.length <= prefix.length || !text.startsWith(prefix)) continue;
    if (edges.get(unit)?.some((edge) => edge.end === end && edge.penalty <= penalty)) continue;
    appendValue(edges, unit, {
      end,
      penalty,
      tones: undefined,
      isWritten: !isSyllableUnit(unit),
      isPrefix: true,
    });
  }
}

/** Returns null when no sequence of units spells the whole of `queryText`. */
export function buildReadingLattice(index: ReadingIndex, queryText: string): Lattice | null {
  const query = parseQuery(queryText);
  const text = foldCharacters(query.text);
  const lattice: Lattice = new Array(text.length).fill(undefined);
  const reachableOffsets = new Set([0]);

  for (let start = 0; start < text.length; start++) {
    if (!reachableOffsets.has(start)) continue;
    const edges = new Map<string, Edge[]>();
    const [word] = text.slice(start, start + MAX_SPELLING_LENGTH).split(" ");
    for (let length = 1; length <= word.length; length++) {
      index.spellingsByText.get(word.slice(0, length))?.forEach((spelling) => {
        appendValue(edges, spelling.unit, createEdge(query, start, spelling));
      });
    }
    if (start + word.length === text.length) addPrefixEdges(index, word, text.length, edges);
    edges.forEach((unitEdges) => unitEdges.forEach((edge) => reachableOffsets.add(edge.end)));
    lattice[start] = edges;
  }
  return text !== "" && reachableOffsets.has(text.length) ? lattice : null;
}
