import type { Phrase } from "../../../src/domain/content";
import { createPhraseProblem } from "../problem";
import type { Problem } from "../problem";

export function checkFontCoverage(phrase: Phrase, fontCharacters: Set<string>): Problem[] {
  return [...new Set(phrase.hanzi)]
    .filter((character) => !fontCharacters.has(character))
    .map((character) =>
      createPhraseProblem(phrase, "font", `Noto Sans HK has no glyph for ${character}`),
    );
}
