import type { Phrase } from "../../../src/domain/content";
import { isValidSyllable, splitPhrase } from "../../../src/domain/jyutping";
import { createPhraseProblem } from "../problem";
import type { Problem } from "../problem";

const MAX_COLUMN_COUNT = 16;
const DISALLOWED_CHARACTER = /^[，？！]|[^\p{Script=Han}A-Za-z，？！]/gu;

export function checkPhraseFormat(phrase: Phrase): Problem[] {
  const problems: Problem[] = [];
  const report = (rule: string, message: string): void => {
    problems.push(createPhraseProblem(phrase, rule, message));
  };
  const columns = splitPhrase(phrase.hanzi, phrase.jyutping);
  const tokens = phrase.jyutping.split(" ");

  for (const character of new Set(phrase.hanzi.match(DISALLOWED_CHARACTER))) {
    report("character", `hanzi has "${character}"; expected Han or Latin letters, then ，？！`);
  }
  if (columns.length > MAX_COLUMN_COUNT) {
    report("length", `hanzi has ${columns.length} characters; the limit is ${MAX_COLUMN_COUNT}`);
  }
  if (tokens.length !== columns.length) {
    report("syllable-count", `${tokens.length} Jyutping tokens for ${columns.length} characters`);
  }
  for (const { text, jyutping } of columns) {
    if (jyutping.includes("-") && !/[A-Za-z]/.test(text)) {
      report("syllable-count", `${text} has several syllables: ${jyutping}`);
    }
  }
  for (const syllable of phrase.jyutping.split(/[ -]/)) {
    if (!isValidSyllable(syllable)) report("jyutping", `"${syllable}" is not a Jyutping syllable`);
  }
  if (phrase.isSlang && !phrase.note) report("slang-note", "isSlang is true but note is absent");
  return problems;
}
