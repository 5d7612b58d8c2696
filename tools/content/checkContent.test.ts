import { rmSync } from "node:fs";

import { checkContent, filterProblems } from "./checkContent";
import { loadContent } from "./loadContent";
import { formatProblem } from "./problem";
import { createCategory, createContentDirectory, createPhrase, TRANSLATIONS } from "./testFixtures";

const FONT_CHARACTERS = new Set("早晨開OT搭𨋢");

function loadFiles(files) {
  const directory = createContentDirectory(files);
  const content = loadContent(directory);
  rmSync(directory, { recursive: true });
  return content;
}

function checkPhrases(phrases, otherFiles = {}) {
  const content = loadFiles({ "phrases/greetings.json": phrases, ...otherFiles });
  return checkContent(content, FONT_CHARACTERS).map(formatProblem);
}

function checkPhrase(overrides) {
  return checkPhrases([createPhrase(overrides)]).filter((line) => line.includes("greetings-0001"));
}

function createLessons() {
  return Array.from({ length: 120 }, (_, index) =>
    createPhrase({ lessonIndex: Math.floor(index / 10), order: index % 10 }),
  );
}

const withTranslation = (language, text) => ({ translations: { ...TRANSLATIONS, [language]: text } });
const withNote = (language, text) => ({ note: { ...TRANSLATIONS, [language]: text } });

describe("a phrase", () => {
  test.each([
    ["no fault", {}],
    ["a Latin run", { hanzi: "開OT", jyutping: "hoi1 ou1-ti1" }],
    ["a supplementary character", { hanzi: "搭𨋢", jyutping: "daap3 lip1" }],
    ["Hong Kong forms", withTranslation("zh-Hant", "在天后的茶几裏着衞生衣")],
    ["shinjitai", withTranslation("ja", "国の学校")],
    ["an acronym as a translation", withTranslation("ko", "ATM")],
    ["Cantonese in an English note", withNote("en", "Friends say 唔該晒 or 搵食.")],
    ["Cantonese in a Simplified note", withNote("zh-Hans", "朋友之间说唔該。")],
    ["Cantonese in a Korean note", withNote("ko", "친구끼리는 唔該라고 해요.")],
  ])("passes with %s", (_, overrides) => {
    expect(checkPhrase(overrides)).toEqual([]);
  });

  test.each([
    ["[schema] translations: ko", withTranslation("ko", undefined)],
    ["[schema] translations: en", withTranslation("en", "Hello ")],
    ["[schema] note: pt", withNote("pt", "")],
    ["[schema] Unrecognized key", { pinyin: "zao" }],
    ["[schema] categoryId", { categoryId: "food" }],
    ["[lesson] lessonIndex 12 has no title", { lessonIndex: 12 }],
    ["[syllable-count] 1 Jyutping tokens for 2", { jyutping: "zou2" }],
    ["[syllable-count] 早 has several", { jyutping: "zou2-zou2 san4" }],
    ['[jyutping] "yat1"', { hanzi: "一", jyutping: "yat1" }],
    ['[jyutping] "tee1"', { hanzi: "OT", jyutping: "ou1-tee1" }],
    ["[reading] 晨 is san2; expected san4", { jyutping: "zou2 san2" }],
    ["[mandarin] 是", { hanzi: "我是", jyutping: "ngo5 si6" }],
    ['[character] hanzi has "。"', { hanzi: "早晨。" }],
    ['[character] hanzi has "3"', { hanzi: "3點" }],
    ['[character] hanzi has "，"', { hanzi: "，早晨" }],
    ["[length] hanzi has 17", { hanzi: "早".repeat(17) }],
    ["[slang-note]", { isSlang: true }],
    ["[simplified] hanzi has Simplified 谢", { hanzi: "多谢", jyutping: "do1 ze6" }],
    ["[simplified] translations.zh-Hant has Simplified 机", withTranslation("zh-Hant", "手机")],
    ["[simplified] translations.zh-Hant has Simplified 后", withTranslation("zh-Hant", "以后")],
    ["[simplified] translations.ja", withTranslation("ja", "谢谢")],
    ["[simplified] note.en", withNote("en", "Say 唔该.")],
    ["[script] translations.zh-Hans has Traditional", withTranslation("zh-Hans", "謝謝")],
    ["[script] note.zh-Hans has Traditional", withNote("zh-Hans", "這是口語。")],
    ["[script] translations.ja has no kana or Han", withTranslation("ja", "Good morning")],
    ["[script] translations.ko has kana", withTranslation("ko", "좋은 あさ")],
    ["[script] translations.es has Han", withTranslation("es", "Buenos 早")],
    ["[script] note.pt has no Latin", withNote("pt", "早上好")],
    ["[font] Noto Sans HK has no glyph for 𠀀", { hanzi: "早𠀀" }],
    ["[manifest] contentVersion 4", { contentVersion: 4 }],
  ])("is rejected with %s", (expected, overrides) => {
    expect(checkPhrase(overrides)).toContainEqual(expect.stringContaining(expected));
  });
});

describe("a pair of phrases", () => {
  const secondPhrase = { id: "greetings-0002", hanzi: "你好", jyutping: "nei5 hou2" };

  test.each([
    ["[duplicate] hanzi equals that of greetings-0001", { hanzi: "早晨！" }],
    ["[duplicate] id equals", { id: "greetings-0001" }],
    ["[equal-translation] translations.en", withTranslation("en", "good morning!")],
  ])("is rejected with %s", (expected, overrides) => {
    const lines = checkPhrases([createPhrase(), createPhrase({ ...secondPhrase, ...overrides })]);
    expect(lines).toContainEqual(expect.stringContaining(expected));
  });

  test("may share a translation across lessons", () => {
    const lines = checkPhrases([createPhrase(), createPhrase({ ...secondPhrase, lessonIndex: 1 })]);
    expect(lines).not.toContainEqual(expect.stringContaining("[equal-translation]"));
  });
});

describe("a category", () => {
  test("passes with twelve lessons of ten phrases", () => {
    expect(checkPhrases(createLessons())).not.toContainEqual(expect.stringContaining("[lesson]"));
  });

  test("is rejected with a lesson of nine phrases", () => {
    expect(checkPhrases(createLessons().slice(1))).toContain(
      "greetings lessonIndex 0: [lesson] has 9 phrases; expected 10",
    );
  });

  test("is rejected with a repeated order value", () => {
    const lines = checkPhrases([createPhrase({ order: 1 }), ...createLessons().slice(1)]);
    expect(lines).toContainEqual(expect.stringContaining("[lesson] has order values 1, 1, 2"));
  });

  test.each([
    ["[lesson] has 1 lesson titles", [createCategory({ lessonTitles: [TRANSLATIONS] })]],
    ["[category] has phrases but no entry", []],
    ["[category] shares its id or order", [createCategory(), createCategory({ id: "food" })]],
    ["[script] names.ko", [createCategory({ names: { ...TRANSLATIONS, ko: "Greetings" } })]],
    ["[schema] SyntaxError", "[{"],
  ])("is rejected with %s", (expected, categories) => {
    const lines = checkPhrases([createPhrase()], { "categories.json": categories });
    expect(lines).toContainEqual(expect.stringContaining(expected));
  });
});

describe("the library", () => {
  test.each([
    "[quota] has 1 categories",
    "[quota] has 0 phrases with a note",
    "[quota] has 0 slang phrases",
    "[quota] has 0 essential phrases",
    "[manifest] phraseCount is 0; expected 1",
    "[manifest] phraseCount of greetings is 0; expected 1",
    "[manifest] checksum",
  ])("is rejected with %s", (expected) => {
    expect(checkPhrases([createPhrase()])).toContainEqual(expect.stringContaining(expected));
  });
});

describe("filterProblems", () => {
  const content = loadFiles({
    "phrases/food.json": [createPhrase({ id: "food-0001", categoryId: "food" })],
  });

  test("keeps only the problems of the given categories", () => {
    const problems = filterProblems(checkContent(content, FONT_CHARACTERS), ["food"], content);
    expect(problems.map(({ subject }) => subject)).toEqual(["food", "food-0001 早晨"]);
  });

  test("rejects an unknown category id", () => {
    expect(() => filterProblems([], ["fod"], content)).toThrow("Unknown category id: fod");
  });
});
