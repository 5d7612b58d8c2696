import { execFileSync } from "node:child_process";

// fontkit uses import.meta, which Jest cannot load, so it runs in a process of its own.
const PRINT_ADVANCE_WIDTHS = `
  import { openSync } from "fontkit";
  const font = openSync(process.argv[1]);
  const getEntry = (code) => [code, font.glyphForCodePoint(code).advanceWidth / font.unitsPerEm];
  console.log(JSON.stringify(Object.fromEntries(font.characterSet.map(getEntry))));`;

/** Returns a function that measures text in the font file at `fontPath`, without kerning. */
export function createTextMeasurer(fontPath: string) {
  const nodeArguments = ["--input-type=module", "--eval", PRINT_ADVANCE_WIDTHS, fontPath];
  const advanceWidths = JSON.parse(execFileSync(process.execPath, nodeArguments).toString());
  // The system font that supplies a missing glyph is assumed to be one em wide.
  return (text: string, fontSize: number) =>
    [...text].reduce((sum, character) => sum + (advanceWidths[character.codePointAt(0)!] ?? 1), 0) *
    fontSize;
}
