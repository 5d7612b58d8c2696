import type { Tone } from "../../domain/jyutping";
import type { Messages } from "../../i18n/messages";

interface LetterEntry {
  name: keyof Messages["sounds"]["letters"];
  spelling: string;
  examples: { hanzi: string; jyutping: string; meaning: keyof Messages["sounds"]["examples"] }[];
}

/** All six are the syllable "si". */
export const TONE_EXAMPLES: Record<Tone, string> = {
  1: "詩",
  2: "史",
  3: "試",
  4: "時",
  5: "市",
  6: "事",
};

export const LETTER_ENTRIES: LetterEntry[] = [
  {
    name: "j",
    spelling: "j",
    examples: [
      { hanzi: "有", jyutping: "jau5", meaning: "have" },
      { hanzi: "一", jyutping: "jat1", meaning: "one" },
    ],
  },
  {
    name: "z",
    spelling: "z",
    examples: [
      { hanzi: "早", jyutping: "zou2", meaning: "early" },
      { hanzi: "酒", jyutping: "zau2", meaning: "wine" },
    ],
  },
  {
    name: "c",
    spelling: "c",
    examples: [
      { hanzi: "茶", jyutping: "caa4", meaning: "tea" },
      { hanzi: "草", jyutping: "cou2", meaning: "grass" },
    ],
  },
  {
    name: "eo",
    spelling: "eo",
    examples: [
      { hanzi: "水", jyutping: "seoi2", meaning: "water" },
      { hanzi: "出", jyutping: "ceot1", meaning: "exit" },
    ],
  },
  {
    name: "oe",
    spelling: "oe",
    examples: [
      { hanzi: "香", jyutping: "hoeng1", meaning: "fragrant" },
      { hanzi: "腳", jyutping: "goek3", meaning: "foot" },
    ],
  },
  {
    name: "yu",
    spelling: "yu",
    examples: [
      { hanzi: "書", jyutping: "syu1", meaning: "book" },
      { hanzi: "月", jyutping: "jyut6", meaning: "moon" },
    ],
  },
  {
    name: "aa",
    spelling: "aa · a",
    examples: [
      { hanzi: "山", jyutping: "saan1", meaning: "mountain" },
      { hanzi: "新", jyutping: "san1", meaning: "new" },
    ],
  },
  {
    name: "ng",
    spelling: "ng",
    examples: [
      { hanzi: "我", jyutping: "ngo5", meaning: "me" },
      { hanzi: "五", jyutping: "ng5", meaning: "five" },
    ],
  },
  {
    name: "ptk",
    spelling: "-p -t -k",
    examples: [
      { hanzi: "十", jyutping: "sap6", meaning: "ten" },
      { hanzi: "八", jyutping: "baat3", meaning: "eight" },
      { hanzi: "六", jyutping: "luk6", meaning: "six" },
    ],
  },
];
