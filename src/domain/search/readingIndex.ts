import type { Phrase } from "../content";
import { parseSyllable } from "../jyutping";
import { appendValue } from "./multimap";
import { isSyllableUnit, listSyllableSpellings, listWrittenSpellings } from "./spellings";
import type { Spelling } from "./spellings";
import { CJK_RANGES } from "./tokenize";

/** In `syllables` and `characters`: the position before and after each phrase. */
export const PHRASE_BOUNDARY = "";
/** In `characters`: the second and later syllables of a Latin word. */
export const CONTINUATION = "-";

/** All phrases as one sequence of syllables. The four arrays share their positions. */
export interface ReadingIndex {
  /** Toneless Jyutping. */
  syllables: string[];
  tones: string[];
  /** Han characters, and Latin words in uppercase so that none equals a syllable. */
  characters: string[];
  phraseIndexes: number[];
  positionsByUnit: Map<string, number[]>;
  spellingsByText: Map<string, Spelling[]>;
  /** The spellings that can be half-typed: those of two or more letters. */
  spellingsByFirstLetter: Map<string, Spelling[]>;
}

const WRITTEN_UNIT = new RegExp(`[A-Z]+|[${CJK_RANGES}]`, "gu");

function listUnitSpellings(unit: string): Spelling[] {
  const syllable = isSyllableUnit(unit) && parseSyllable(`${unit}1`);
  return syllable ? listSyllableSpellings(syllable) : listWrittenSpellings(unit);
}

export function buildReadingIndex(phrases: Phrase[]): ReadingIndex {
  const syllables = [PHRASE_BOUNDARY];
  const tones = [""];
  const characters = [PHRASE_BOUNDARY];
  const phraseIndexes = [-1];
  const positionsByUnit = new Map<string, number[]>();

  function appendPosition(syllable: string, character: string, phraseIndex: number): void {
    const toneless = syllable.slice(0, -1);
    appendValue(positionsByUnit, toneless, syllables.length);
    appendValue(positionsByUnit, character, syllables.length);
    syllables.push(toneless);
    tones.push(syllable.slice(-1));
    characters.push(character);
    phraseIndexes.push(phraseIndex);
  }

  phrases.forEach(({ hanzi, jyutping }, phraseIndex) => {
    const writtenUnits = hanzi.toUpperCase().match(WRITTEN_UNIT) ?? [];
    // Splitting "ou1-ti1" keeps the hyphen on "-ti1", which marks it as a continuation.
    let column = 0;
    for (const syllable of jyutping.replaceAll("-", " -").split(" ")) {
      if (syllable[0] === "-") appendPosition(syllable.slice(1), CONTINUATION, phraseIndex);
      else appendPosition(syllable, writtenUnits[column++] ?? CONTINUATION, phraseIndex);
    }
    appendPosition(PHRASE_BOUNDARY, PHRASE_BOUNDARY, -1);
  });
  positionsByUnit.delete(PHRASE_BOUNDARY);
  positionsByUnit.delete(CONTINUATION);

  const spellingsByText = new Map<string, Spelling[]>();
  const spellingsByFirstLetter = new Map<string, Spelling[]>();
  for (const unit of positionsByUnit.keys()) {
    for (const spelling of listUnitSpellings(unit)) {
      appendValue(spellingsByText, spelling.text, spelling);
      if (spelling.text.length > 1) appendValue(spellingsByFirstLetter, spelling.text[0], spelling);
    }
  }
  return {
    syllables,
    tones,
    characters,
    phraseIndexes,
    positionsByUnit,
    spellingsByText,
    spellingsByFirstLetter,
  };
}
