export const MIN_DISPLAY_NAME_LENGTH = 3;
export const MAX_DISPLAY_NAME_LENGTH = 20;

export type DisplayNameProblem = "tooShort" | "tooLong" | "invalidCharacter";

const DISPLAY_NAME_PATTERN = /^(?:\p{L}\p{M}*|[\p{Nd} _-])*$/u;

export function normalizeDisplayName(name: string): string {
  return name.normalize("NFC").trim().replace(/\s+/g, " ");
}

/** Lengths are in code points. Only the server checks uniqueness and the blocklist. */
export function getDisplayNameProblem(name: string): DisplayNameProblem | null {
  const normalizedName = normalizeDisplayName(name);
  const { length } = [...normalizedName];
  if (length < MIN_DISPLAY_NAME_LENGTH) return "tooShort";
  if (length > MAX_DISPLAY_NAME_LENGTH) return "tooLong";
  return DISPLAY_NAME_PATTERN.test(normalizedName) ? null : "invalidCharacter";
}
