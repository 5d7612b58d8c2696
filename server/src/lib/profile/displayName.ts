import { ApiError } from "../apiError.js";
import { containsBlockedTerm } from "./blocklist.js";

const MIN_LENGTH = 3;
const MAX_LENGTH = 20;
/** Scripts such as Thai and Devanagari write their vowels as combining marks. */
const ALLOWED_CHARACTERS = /^(?:\p{L}\p{M}{0,3}|[\p{Nd}\p{Nl} _-])+$/u;
/** Includes the Hangul fillers, which are letters that draw nothing. */
const INVISIBLE_CHARACTER = /\p{Default_Ignorable_Code_Point}/u;

/** Returns the name as it is stored, or throws if it is invalid or blocked. */
export function parseDisplayName(input: string): string {
  const name = input
    .trim()
    .replace(/\p{Zs}+/gu, " ")
    .replace(/[＿－]/g, (symbol) => symbol.normalize("NFKC"))
    .normalize("NFC");
  const length = [...name].length;
  if (
    length < MIN_LENGTH ||
    length > MAX_LENGTH ||
    !ALLOWED_CHARACTERS.test(name) ||
    INVISIBLE_CHARACTER.test(name)
  ) {
    throw new ApiError("display_name_invalid");
  }
  if (containsBlockedTerm(name)) throw new ApiError("display_name_blocked");
  return name;
}

/** Applies NFKC and case folding. The pass through upper case folds ß to ss and σ with ς. */
export function foldName(name: string): string {
  return name.normalize("NFKC").toLowerCase().toUpperCase().toLowerCase().normalize("NFKC");
}
