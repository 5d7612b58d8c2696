/** Returns the characters of the two-byte codes `firstCode` to `lastCode` in a legacy encoding. */
function decodeRange(encoding: string, firstCode: number, lastCode: number): Set<string> {
  const decoder = new TextDecoder(encoding);
  const characters = new Set<string>();
  for (let code = firstCode; code <= lastCode; code++) {
    characters.add(decoder.decode(Uint8Array.of(code >> 8, code & 0xff)));
  }
  return characters;
}

/** Big5 level 1: the 5,401 Traditional characters in common use. */
export const COMMON_TRADITIONAL_CHARACTERS = decodeRange("big5", 0xa440, 0xc67e);

/** The kanji of JIS X 0208. */
export const JAPANESE_CHARACTERS = decodeRange("shift_jis", 0x889f, 0xeaa4);
