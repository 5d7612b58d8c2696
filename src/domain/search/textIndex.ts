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
  text: string;
  tokens: string[];
  /** The tokens without separators. */
  key: string;
  /** The number of tokens, with contractions and numbers in their long form. */
  wordCount: number;
  hasCjk: boolean;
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

/** Also indexes each contraction and number under the words of its long form. */
function addLongForms(
  documents: TextDocument[],
  documentIndexesByWord: Map<string, number[]>,
): void {
  documentIndexesByWord.forEach((documentIndexes, word) => {
    const longForm = findLongForm(word);
    if (!longForm) return;
    const isHomograph = CONTRACTION_HOMOGRAPHS.has(word);
    const isPlainWord = (documentIndex: number): boolean =>
      isHomograph && !HOMOGRAPH_APOSTROPHE.test(documents[documentIndex].text);
    // "I'll" must not be found as "ill", a synonym of "sick".
    if (isHomograph) documentIndexesByWord.set(word, documentIndexes.filter(isPlainWord));
    for (const documentIndex of documentIndexes.filter((candidate) => !isPlainWord(candidate))) {
      for (const part of longForm) appendValue(documentIndexesByWord, part, documentIndex);
      documents[documentIndex].wordCount += longForm.length - 1;
    }
  });
}

export function buildTextIndex(phrases: Phrase[], language: Language): TextIndex {
  const documents: TextDocument[] = [];
  const documentIndexesByWord = new Map<string, number[]>();

  function addDocument(text: string, phraseIndex: number, penalty: number): void {
    const tokens = tokenizeText(text);
    let hasCjk = false;
    for (let position = 0; position < tokens.length; position++) {
      const token = tokens[position];
      if (isLatinToken(token)) appendValue(documentIndexesByWord, token, documents.length);
      else hasCjk = true;
    }
    documents.push({
      phraseIndex,
      text,
      tokens,
      key: tokens.join(""),
      wordCount: tokens.length,
      hasCjk,
      penalty,
    });
  }

  function addTranslation(text: string, phraseIndex: number): void {
    addDocument(text, phraseIndex, 0);
    if (!SENSE_MARKER.test(text)) return;
    // "Hello; hi (informal)" is also a whole match for "hello" and for "hi".
    for (const sense of text.replace(PARENTHESIS, " ").split(SENSE_MARKER)) {
      addDocument(sense, phraseIndex, PENALTY.equivalent);
    }
  }

  phrases.forEach(({ hanzi, translations }, phraseIndex) => {
    // Only the reading index tells 麵 from 面, so its score for the same match must be the lower.
    addDocument(hanzi, phraseIndex, PENALTY.synonym);
    addTranslation(translations.en, phraseIndex);
    if (language !== "en") addTranslation(translations[language], phraseIndex);
  });
  addLongForms(documents, documentIndexesByWord);

  const vocabulary = [...new Set([...documentIndexesByWord.keys(), ...SYNONYMS.keys()])];
  return {
    documents,
    documentIndexesByWord,
    cjkTable: buildStringTable(documents.map(({ key, hasCjk }) => (hasCjk ? key : ""))),
    vocabulary,
    vocabularyTable: buildStringTable(vocabulary),
  };
}
