import type { Language, Phrase } from "../content";
import { appendValue } from "./multimap";
import { PENALTY } from "./scores";
import { buildStringTable } from "./stringTable";
import type { StringTable } from "./stringTable";
import { isLatinToken, tokenizeText } from "./tokenize";
import { CONTRACTION_HOMOGRAPHS, findLongForm, SYNONYMS } from "./wordForms";

/** A translation, one sense of a translation, or the characters of a phrase. */
export interface TextDocument {
  phraseIndex: number;
  tokens: string[];
  /** The tokens without separators. */
  key: string;
  /** The number of words in their long form; 0 when the text has CJK characters. */
  wordCount: number;
  penalty: number;
}

export interface TextIndex {
  documents: TextDocument[];
  documentIndexesByWord: Map<string, number[]>;
  /** The key of each document that has CJK characters, by document index. */
  cjkTable: StringTable;
  /** Every indexed word and synonym. */
  vocabulary: string[];
  vocabularyTable: StringTable;
}

const SENSE_MARKER = /[(（;；/]/;
const HOMOGRAPH_APOSTROPHE = /\b(i|we|he|it|let)['’](ll|re|d|s)\b/i;
const PARENTHESIS = /[(（].*?[)）]/g;

/** Returns the senses of "Hello; hi (informal)", or nothing for a text with a single sense. */
function splitSenses(text: string): string[] {
  return SENSE_MARKER.test(text) ? text.replace(PARENTHESIS, " ").split(SENSE_MARKER) : [];
}

export function buildTextIndex(phrases: Phrase[], language: Language): TextIndex {
  const documents: TextDocument[] = [];
  const documentIndexesByWord = new Map<string, number[]>();

  function addDocument(text: string, phraseIndex: number, penalty: number): void {
    const tokens = tokenizeText(text);
    const words = tokens.filter(isLatinToken);
    let wordCount = words.length;
    for (const word of words) {
      const longForm = findLongForm(word);
      const isHomograph = longForm !== undefined && CONTRACTION_HOMOGRAPHS.has(word);
      if (!longForm || (isHomograph && !HOMOGRAPH_APOSTROPHE.test(text))) {
        appendValue(documentIndexesByWord, word, documents.length);
        continue;
      }
      // "I'll" must not be found as "ill", a synonym of "sick".
      for (const term of isHomograph ? longForm : [word, ...longForm]) {
        appendValue(documentIndexesByWord, term, documents.length);
      }
      wordCount += longForm.length - 1;
    }
    if (words.length < tokens.length) wordCount = 0;
    documents.push({ phraseIndex, tokens, key: tokens.join(""), wordCount, penalty });
  }

  const languages: Language[] = language === "en" ? ["en"] : [language, "en"];
  phrases.forEach(({ hanzi, translations }, phraseIndex) => {
    // Only the reading index tells 麵 from 面, so its score for the same match must be the lower.
    addDocument(hanzi, phraseIndex, PENALTY.synonym);
    for (const text of languages.map((key) => translations[key])) {
      addDocument(text, phraseIndex, 0);
      for (const sense of splitSenses(text)) addDocument(sense, phraseIndex, PENALTY.equivalent);
    }
  });

  const vocabulary = [...new Set([...documentIndexesByWord.keys(), ...SYNONYMS.keys()])];
  return {
    documents,
    documentIndexesByWord,
    cjkTable: buildStringTable(documents.map(({ key, wordCount }) => (wordCount === 0 ? key : ""))),
    vocabulary,
    vocabularyTable: buildStringTable(vocabulary),
  };
}
