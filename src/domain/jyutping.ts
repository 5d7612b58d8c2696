export type Tone = 1 | 2 | 3 | 4 | 5 | 6;

export interface Syllable {
  initial: string;
  final: string;
  tone: Tone;
}

export interface PhraseColumn {
  /** One code point, or one run of Latin letters. */
  text: string;
  /** The Jyutping token of `text`; empty when the phrase has fewer tokens than columns. */
  jyutping: string;
  /** The punctuation that follows `text`, or an empty string. */
  punctuation: string;
}

const INITIAL = "ng|gw|kw|[bpmfdtnlgkhwzcsj]";
const FINAL = [
  "aa(?:ng|[iumnptk])?",
  "a(?:ng|[iumnptk])",
  "e(?:ng|[iumnptk])?",
  "i(?:ng|[umnptk])?",
  "o(?:ng|[iuntk])?",
  "u(?:ng|[imnptk])?",
  "oe(?:ng|[tk])?",
  "eo[int]",
  "yu[nt]?",
].join("|");
// The lookahead rejects "yu" without an initial, which is the Yale spelling of "jyu".
const VOWEL_SYLLABLE = new RegExp(`^(?!y)(${INITIAL})?(${FINAL})([1-6])$`);
const NASAL_SYLLABLE = /^(h)?(m|ng)([1-6])$/;
const COLUMN = /([A-Za-z]+|[^\s\p{P}])([\s\p{P}]*)/gu;

const YALE_INITIALS: Record<string, string> = { z: "j", c: "ch", j: "y" };
const YALE_TONE_MARKS: Record<Tone, string> = {
  1: "\u0304",
  2: "\u0301",
  3: "",
  4: "\u0300",
  5: "\u0301",
  6: "",
};

/** Returns the parts of a lowercase Jyutping syllable with its tone digit, or null if invalid. */
export function parseSyllable(syllable: string): Syllable | null {
  const match = VOWEL_SYLLABLE.exec(syllable) ?? NASAL_SYLLABLE.exec(syllable);
  if (!match) return null;
  const [, initial = "", final = "", tone] = match;
  return { initial, final, tone: Number(tone) as Tone };
}

export function isValidSyllable(syllable: string): boolean {
  return parseSyllable(syllable) !== null;
}

/** Returns one tone for each hyphen-joined syllable of `token`. */
export function getTones(token: string): Tone[] {
  return (token.match(/[1-6]/g) ?? []).map((digit) => Number(digit) as Tone);
}

function convertFinalToYale(final: string): string {
  if (final === "aa") return "a";
  // Yale spells oe as "eu", so the colloquial diphthong eu (掉 deu6) needs another spelling.
  if (final === "eu") return "ew";
  return final.replace(/^(oe|eo)/, "eu");
}

function convertSyllableToYale({ initial, final, tone }: Syllable): string {
  const yaleInitial =
    initial === "j" && final.startsWith("y") ? "" : (YALE_INITIALS[initial] ?? initial);
  // The mark goes on the first vowel or nasal; the low-register h follows the last one.
  const yaleFinal = convertFinalToYale(final).replace(
    /([aeioumn])([aeiouw]*g?)/,
    `$1${YALE_TONE_MARKS[tone]}$2${tone >= 4 ? "h" : ""}`,
  );
  return yaleInitial + yaleFinal;
}

/** Converts each valid syllable to Yale with tone marks (NFC) and leaves other text unchanged. */
export function convertToYale(jyutping: string): string {
  return jyutping
    .replace(/[a-z]+[1-6]/gi, (text) => {
      const syllable = parseSyllable(text.toLowerCase());
      return syllable ? convertSyllableToYale(syllable) : text;
    })
    .normalize("NFC");
}

/** Pairs each character or Latin run of `hanzi` with its space-separated token of `jyutping`. */
export function splitPhrase(hanzi: string, jyutping: string): PhraseColumn[] {
  const tokens = jyutping.trim().split(/\s+/);
  return Array.from(hanzi.matchAll(COLUMN), ([, text = "", trailing = ""], index) => ({
    text,
    jyutping: tokens[index] ?? "",
    punctuation: trailing.trim(),
  }));
}
