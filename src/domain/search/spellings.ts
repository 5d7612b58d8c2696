import { convertToYale } from "../jyutping";
import type { Syllable } from "../jyutping";
import { PENALTY } from "./scores";
import { foldCharacters } from "./tokenize";

/** One way to type a unit of a phrase. */
export interface Spelling {
  text: string;
  /** A toneless Jyutping syllable, a Han character, or a Latin word in uppercase. */
  unit: string;
  penalty: number;
  /** Whether `text` has the h that marks tones 4 to 6 in Yale. */
  isLowTone?: boolean;
}

export function isSyllableUnit(unit: string): boolean {
  return unit[0] >= "a" && unit[0] <= "z";
}

type PartSpelling = Omit<Spelling, "unit">;

/** By Jyutping initial: mergers, and English or Hong Kong government spellings. "-" is none. */
const APPROXIMATE_INITIALS: Record<string, string | undefined> = {
  "": "ng",
  ng: "-",
  n: "l",
  l: "n",
  gw: "g kw",
  kw: "k qu",
  b: "p",
  d: "t",
  g: "k",
  z: "ch ts dz",
  c: "ts",
  s: "sh",
};

/** By Jyutping final: mergers, and spellings by ear. */
const APPROXIMATE_FINALS: Record<string, string | undefined> = {
  aa: "ar",
  aai: "ai",
  aau: "au ao ow",
  aam: "am arm",
  aan: "an arn aang",
  aang: "ang aan",
  aap: "ap",
  aat: "at art aak",
  aak: "ak ark ack aat",
  ai: "aai ei",
  au: "aau ao ow",
  am: "um aam",
  an: "un on aan ang",
  ang: "ung aang an",
  ap: "up ab",
  at: "ut ad ak",
  ak: "uk uck at",
  ei: "ay ey ee",
  eng: "ang ing",
  ek: "eck",
  i: "ee ze",
  iu: "ew",
  im: "eem",
  in: "een",
  ing: "eng",
  ip: "eep",
  it: "eet",
  ik: "ick ek",
  o: "or aw",
  oi: "oy",
  ou: "o oh ow oe",
  on: "ong",
  ong: "on",
  ot: "ok",
  ok: "ock ot",
  u: "oo",
  ui: "ooi",
  un: "oon",
  ung: "oong ong",
  ut: "oot",
  uk: "ook ok",
  oe: "eo er",
  oeng: "eong ueng",
  oek: "eok uek",
  eoi: "ui oei oi oy uey",
  eon: "un oen",
  eot: "ut oet",
  yu: "u ue",
  yun: "un uen",
  yut: "ut uet",
  m: "mm ng um",
  ng: "m mm",
};

/** By the library's character: the homophones and variants that people type in its place. */
const HOMOPHONES: Record<string, string | undefined> = {
  畀: "俾比被",
  嚟: "黎來",
  咗: "左",
  嘅: "既慨",
  啲: "d的尐",
  嘢: "野",
  嗰: "果個𠮶",
  喺: "係響",
  係: "喺",
  哋: "地",
  冇: "無",
  呢: "尼依",
  咁: "噉甘",
  㗎: "架噶嘎",
  晒: "嗮",
  吓: "下",
  佢: "距渠",
  啱: "岩",
  搵: "穩溫",
  瞓: "訓",
  諗: "念唸",
  攞: "羅",
  返: "番翻",
  鍾: "中",
  仲: "重",
  你: "妳您",
  呀: "啊吖阿",
  吖: "呀啊",
  啦: "喇",
  喇: "啦",
  囉: "咯",
  咩: "乜",
  乜: "咩",
  使: "洗駛",
  而: "宜依",
  琴: "尋噚",
  尋: "琴噚",
  唔: "吾",
  度: "到道",
  蚊: "文",
  餸: "送",
  攰: "癐",
  嘥: "曬",
  舖: "鋪",
  鋪: "舖",
  籬: "離",
  𨋢: "䢂",
  二: "兩",
  兩: "二",
};

function listApproximateSpellings(spellings: string | undefined): PartSpelling[] {
  return (spellings?.split(" ") ?? []).map((text) => ({
    text: text.replace("-", ""),
    penalty: PENALTY.approximate,
  }));
}

function listInitialSpellings(initial: string): PartSpelling[] {
  const yale = convertToYale(`${initial}o3`).slice(0, -1);
  return [
    { text: initial, penalty: 0 },
    ...(yale === initial ? [] : [{ text: yale, penalty: PENALTY.equivalent }]),
    ...listApproximateSpellings(APPROXIMATE_INITIALS[initial]),
  ];
}

function listFinalSpellings(final: string): PartSpelling[] {
  // Tones 3 and 6 have no mark, and every final can follow h.
  const [yale, lowYale] = [3, 6].map((tone) => convertToYale(`h${final}${tone}`).slice(1));
  return [
    { text: final, penalty: 0 },
    ...(yale === final ? [] : [{ text: yale, penalty: PENALTY.equivalent }]),
    { text: lowYale, penalty: PENALTY.equivalent, isLowTone: true },
    ...listApproximateSpellings(APPROXIMATE_FINALS[final]),
  ];
}

function memoize<T>(compute: (key: string) => T): (key: string) => T {
  const cache = new Map<string, T>();
  return (key) => {
    const value = cache.get(key) ?? compute(key);
    cache.set(key, value);
    return value;
  };
}

const getInitialSpellings = memoize(listInitialSpellings);
const getFinalSpellings = memoize(listFinalSpellings);

/** Returns each spelling of the initial joined to each spelling of the final. */
export function listSyllableSpellings({ initial, final }: Syllable): Spelling[] {
  const unit = initial + final;
  const spellings: Spelling[] = [];
  const finalSpellings = getFinalSpellings(final);
  for (const start of getInitialSpellings(initial)) {
    for (const end of finalSpellings) {
      spellings.push({
        text: start.text === "y" && end.text[0] === "y" ? end.text : start.text + end.text,
        unit,
        penalty: Math.max(start.penalty, end.penalty),
        isLowTone: end.isLowTone,
      });
    }
  }
  return spellings;
}

/** `unit` is a Han character or an uppercase Latin word. */
export function listWrittenSpellings(unit: string): Spelling[] {
  const spellings = [{ text: foldCharacters(unit.toLowerCase()), unit, penalty: 0 }];
  const homophones = HOMOPHONES[unit];
  if (!homophones) return spellings;
  for (const homophone of foldCharacters(homophones)) {
    // People without the character on their keyboard type "o" for its 口 radical: o既 for 嘅.
    const texts = homophone === "d" ? [homophone] : [homophone, `o${homophone}`];
    spellings.push(...texts.map((text) => ({ text, unit, penalty: PENALTY.approximate })));
  }
  return spellings;
}
