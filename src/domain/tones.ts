import type { Tone } from "./jyutping";

export const TONES = [1, 2, 3, 4, 5, 6] as const;

/** The pitch at the start and at the end of each tone, from 1 (lowest) to 5. */
export const TONE_PITCHES: Record<Tone, [number, number]> = {
  1: [5, 5],
  2: [2, 5],
  3: [3, 3],
  4: [2, 1],
  5: [2, 3],
  6: [2, 2],
};

/** Characters that differ only in tone. */
export interface MinimalSet {
  /** Jyutping without the tone digit. */
  syllable: string;
  characters: Partial<Record<Tone, string>>;
}

/**
 * Each character has a single reading, so that the device cannot say another, and no syllable
 * is an obscenity in any tone.
 */
export const MINIMAL_SETS: MinimalSet[] = [
  { syllable: "bou", characters: { 1: "煲", 2: "保", 3: "佈", 6: "部" } },
  { syllable: "bun", characters: { 1: "搬", 2: "本", 3: "半" } },
  { syllable: "ci", characters: { 1: "痴", 2: "始", 4: "詞", 5: "似" } },
  { syllable: "cou", characters: { 1: "粗", 2: "草", 3: "燥", 4: "嘈" } },
  { syllable: "cyun", characters: { 1: "村", 2: "喘", 4: "存" } },
  { syllable: "dyun", characters: { 1: "端", 2: "短", 6: "段" } },
  { syllable: "fan", characters: { 1: "婚", 2: "粉", 3: "訓", 5: "憤" } },
  { syllable: "fo", characters: { 1: "科", 2: "火", 3: "課" } },
  { syllable: "fu", characters: { 1: "呼", 2: "府", 3: "富", 4: "符", 6: "付" } },
  { syllable: "gei", characters: { 1: "機", 3: "記", 6: "技" } },
  { syllable: "geoi", characters: { 2: "舉", 3: "據", 6: "具" } },
  { syllable: "gin", characters: { 1: "肩", 3: "建", 6: "健" } },
  { syllable: "hei", characters: { 1: "希", 2: "起", 3: "汽" } },
  { syllable: "jan", characters: { 1: "因", 5: "引", 6: "孕" } },
  { syllable: "ji", characters: { 1: "醫", 4: "移", 5: "耳" } },
  { syllable: "jim", characters: { 1: "淹", 2: "掩", 4: "炎", 5: "染", 6: "驗" } },
  { syllable: "jyu", characters: { 4: "如", 5: "宇", 6: "預" } },
  { syllable: "jyun", characters: { 1: "冤", 3: "怨", 4: "完" } },
  { syllable: "man", characters: { 4: "民", 5: "敏", 6: "問" } },
  { syllable: "seoi", characters: { 1: "需", 2: "水", 3: "歲", 5: "緒", 6: "睡" } },
  { syllable: "siu", characters: { 1: "燒", 2: "小", 6: "紹" } },
  { syllable: "soeng", characters: { 1: "箱", 2: "想", 4: "常" } },
  { syllable: "syun", characters: { 1: "酸", 2: "損", 3: "算" } },
  { syllable: "teoi", characters: { 1: "推", 2: "腿", 3: "退" } },
  { syllable: "tung", characters: { 1: "通", 2: "統", 3: "痛" } },
  { syllable: "wai", characters: { 1: "威", 3: "畏", 4: "違", 5: "偉", 6: "胃" } },
  { syllable: "wan", characters: { 1: "溫", 2: "穩", 4: "魂", 6: "運" } },
  { syllable: "zau", characters: { 1: "洲", 2: "酒", 3: "晝", 6: "就" } },
  { syllable: "zeoi", characters: { 2: "嘴", 3: "最", 6: "罪" } },
  { syllable: "zou", characters: { 1: "租", 2: "早", 6: "做" } },
];
