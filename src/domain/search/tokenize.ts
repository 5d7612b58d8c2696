import hanFolding from "./hanFolding.json";

const KATAKANA_START = 0x30a1;
const KATAKANA_END = 0x30f6;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Accents, apostrophes, invisible characters, and the separator in "1,000". */
const IGNORED = /[\u0300-\u036f'`‘’ʼ\u00ad\u200b-\u200d\u2060\ufe00-\ufe0f]|[,.](?=\d{3})/g;
const NON_ASCII = /[^ -~]/;
const FOLDABLE = /[\u30a1-\u30f6\u4e00-\u9fff]/g;
/** The body of a character class: jamo, kana and Han. */
export const CJK_RANGES =
  "\u1100-\u11ff\u3005\u3007\u3041-\u309a\u30a1-\u30fa\u30fc\u3400-\u9fff\u{20000}-\u{3ffff}";
const TOKEN = new RegExp(`[a-z0-9]+|[${CJK_RANGES}]+`, "gu");

const foldedCharacters = new Map<string, string>();
for (let index = 0; index < hanFolding.sources.length; index++) {
  foldedCharacters.set(hanFolding.sources[index], hanFolding.targets[index]);
}
for (let code = KATAKANA_START; code <= KATAKANA_END; code++) {
  foldedCharacters.set(
    String.fromCharCode(code),
    String.fromCharCode(code - KATAKANA_TO_HIRAGANA_OFFSET),
  );
}

/** Maps Traditional, variant and Japanese forms to Simplified, and katakana to hiragana. */
export function foldCharacters(text: string): string {
  return text.replace(FOLDABLE, (character) => foldedCharacters.get(character) ?? character);
}

/** Returns `text` in lowercase NFKD: one width, plain digits, Hangul as jamo, accents as marks. */
export function decomposeText(text: string): string {
  // NFKD would turn "´", typed for an apostrophe on Spanish keyboards, into a space.
  return text.replaceAll("´", "'").normalize("NFKD").toLowerCase();
}

/** Splits `text` into folded Latin words and runs of CJK characters, dropping everything else. */
export function tokenizeText(text: string): string[] {
  const folded = NON_ASCII.test(text) ? foldCharacters(decomposeText(text)) : text.toLowerCase();
  return folded.replace(IGNORED, "").match(TOKEN) ?? [];
}

export function isLatinToken(token: string): boolean {
  return token < "\u0080";
}
