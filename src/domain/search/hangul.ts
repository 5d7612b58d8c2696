const FIRST_FINAL_JAMO = 0x11a8;
/** In the order of the conjoining final jamo. */
const FINAL_CONSONANTS = "ㄱㄲㄳㄴㄵㄶㄷㄹㄺㄻㄼㄽㄾㄿㅀㅁㅂㅄㅅㅆㅇㅈㅊㅋㅌㅍㅎ";
/** Each compound letter, followed by its two keystrokes. */
const COMPOUND_FINALS =
  "ㄳㄱㅅ ㄵㄴㅈ ㄶㄴㅎ ㄺㄹㄱ ㄻㄹㅁ ㄼㄹㅂ ㄽㄹㅅ ㄾㄹㅌ ㄿㄹㅍ ㅀㄹㅎ ㅄㅂㅅ".split(" ");
const COMPOUND_VOWELS = "ㅘㅗㅏ ㅙㅗㅐ ㅚㅗㅣ ㅝㅜㅓ ㅞㅜㅔ ㅟㅜㅣ ㅢㅡㅣ"
  .normalize("NFKD")
  .split(" ");

function convertToFinalJamo(consonant: string): string {
  return String.fromCharCode(FIRST_FINAL_JAMO + FINAL_CONSONANTS.indexOf(consonant));
}

function listJamoReplacements(jamo: string): string[] {
  const consonant = FINAL_CONSONANTS[jamo.charCodeAt(0) - FIRST_FINAL_JAMO];
  if (!consonant) return COMPOUND_VOWELS.filter((keys) => keys[1] === jamo).map((keys) => keys[0]);
  const compound = COMPOUND_FINALS.find((keys) => keys[0] === consonant);
  if (compound) return [convertToFinalJamo(compound[1]) + compound[2].normalize("NFKD")];
  return [
    consonant.normalize("NFKD"),
    ...COMPOUND_FINALS.filter((keys) => keys[1] === consonant).map((keys) =>
      convertToFinalJamo(keys[0]),
    ),
  ];
}

/**
 * Returns what the decomposed `token` can become with the next keystroke, other than by growing:
 * 갓 turns into 가ㅅ on the way to 가세요, 고 into 과, and 달 into 닭.
 */
export function listHangulContinuations(token: string): string[] {
  return listJamoReplacements(token.slice(-1)).map((jamo) => token.slice(0, -1) + jamo);
}

export function isHangulToken(token: string): boolean {
  return token >= "\u1100" && token < "\u1200";
}
