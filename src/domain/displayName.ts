const MIN_DISPLAY_NAME_LENGTH = 3;
const MAX_DISPLAY_NAME_LENGTH = 20;

export type DisplayNameProblem = "tooShort" | "tooLong" | "invalidCharacter";

/** Scripts such as Thai and Devanagari write their vowels as combining marks. */
const ALLOWED_CHARACTERS = /^(?:\p{L}\p{M}{0,3}|[\p{Nd}\p{Nl} _-])+$/u;
/** Includes the Hangul fillers, which are letters that draw nothing. */
const INVISIBLE_CHARACTER = /\p{Default_Ignorable_Code_Point}/u;

/** Returns the name as the server stores it. */
export function normalizeDisplayName(name: string): string {
  return name
    .trim()
    .replace(/\p{Zs}+/gu, " ")
    .replace(/[＿－]/g, (symbol) => symbol.normalize("NFKC"))
    .normalize("NFC");
}

/** Lengths are in code points. Only the server checks uniqueness and the blocklist. */
export function getDisplayNameProblem(name: string): DisplayNameProblem | null {
  const normalizedName = normalizeDisplayName(name);
  const { length } = [...normalizedName];
  if (length < MIN_DISPLAY_NAME_LENGTH) return "tooShort";
  if (length > MAX_DISPLAY_NAME_LENGTH) return "tooLong";
  const isValid =
    ALLOWED_CHARACTERS.test(normalizedName) && !INVISIBLE_CHARACTER.test(normalizedName);
  return isValid ? null : "invalidCharacter";
}
