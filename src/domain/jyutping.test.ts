import { loadContent } from "../../tools/content/loadContent";
import { convertToYale, getTones, isValidSyllable, splitPhrase } from "./jyutping";

describe("convertToYale", () => {
  test.each([
    ["nei5 hou2", "néih hóu"],
    ["si1 si2 si3 si4 si5 si6", "sī sí si sìh síh sih"],
    ["sik6 faan6", "sihk faahn"],
    ["zou2 san4", "jóu sàhn"],
    ["jam2 caa4", "yám chàh"],
    ["gwong2 dung1 waa2", "gwóng dūng wá"],
    ["hang4 ngo5 maai5", "hàhng ngóh máaih"],
    ["aa3 aai3 uk1", "a aai ūk"],
    ["m4 m2 ng5 ng4 ng6 hm1 hng6", "m̀h ḿ ńgh ǹgh ngh hm̄ hngh"],
    ["jyu4 jyut6 jyun2 zyu1 cyun4 syut3", "yùh yuht yún jyū chyùhn syut"],
    ["hoe1 coeng4 joek6 heoi3 keoi5 seon3 leot6", "hēu chèuhng yeuhk heui kéuih seun leuht"],
    ["deu6 lem2 gep6 pet6 fen1", "dewh lém gehp peht fēn"],
    ["hoi1 ou1-ti1", "hōi ōu-tī"],
    ["NEI5 Hou2", "néih hóu"],
    ["", ""],
  ])("converts %j to %j", (jyutping, expected) => {
    expect(convertToYale(jyutping)).toBe(expected);
  });

  test("leaves an invalid syllable unchanged", () => {
    expect(convertToYale("yat1 go3")).toBe("yat1 go");
  });
});

describe("isValidSyllable", () => {
  test.each(["jat1", "coeng4", "m4", "ng5", "hm1", "aa3", "ngaam1", "kwaang1", "jyut6", "gep2"])(
    "accepts %j",
    (syllable) => expect(isValidSyllable(syllable)).toBe(true),
  );

  test.each(["yat1", "cheung4", "la1", "yu5", "seong1", "hoei3", "nei", "sik7", "Nei5", "bm4", ""])(
    "rejects %j",
    (syllable) => expect(isValidSyllable(syllable)).toBe(false),
  );
});

describe("getTones", () => {
  test.each([
    ["nei5", [5]],
    ["ou1-kei4", [1, 4]],
    ["", []],
  ])("returns the tones of %j", (token, expected) => {
    expect(getTones(token)).toEqual(expected);
  });
});

describe("splitPhrase", () => {
  test("attaches punctuation to the preceding column", () => {
    expect(splitPhrase("喂，你好？！", "wai2 nei5 hou2")).toEqual([
      { text: "喂", jyutping: "wai2", punctuation: "，" },
      { text: "你", jyutping: "nei5", punctuation: "" },
      { text: "好", jyutping: "hou2", punctuation: "？！" },
    ]);
  });

  test("keeps a Latin run in one column", () => {
    expect(splitPhrase("開OT", "hoi1 ou1-ti1")[1]).toEqual({
      text: "OT",
      jyutping: "ou1-ti1",
      punctuation: "",
    });
  });

  test("keeps a supplementary character in one column", () => {
    expect(splitPhrase("搭𨋢", "daap3 lip1").map((column) => column.text)).toEqual(["搭", "𨋢"]);
  });

  test("gives a column without a token an empty reading", () => {
    expect(splitPhrase("你好", "nei5").map((column) => column.jyutping)).toEqual(["nei5", ""]);
  });
});

describe("the syllables of the library", () => {
  const syllables = [
    ...new Set(loadContent().phrases.flatMap(({ jyutping }) => jyutping.split(/[ -]/))),
  ];

  test("are written in Yale with the mark and the h of their tone", () => {
    const marks = ["\u0304", "\u0301", "", "\u0300", "\u0301", ""];
    const misspelled = syllables.filter((syllable) => {
      const [tone] = getTones(syllable);
      const nucleus = `[aeioumn]${marks[tone - 1]}[aiuwg]*${tone >= 4 ? "h" : ""}`;
      const pattern = `^(ch|ng|[gk]w|[bpmfdtnlgkhwjs])?y?${nucleus}(ng|[mnptk])?$`;
      return !new RegExp(pattern).test(convertToYale(syllable).normalize("NFD"));
    });
    expect(misspelled).toEqual([]);
  });

  test("stay distinct in Yale", () => {
    expect(new Set(syllables.map(convertToYale)).size).toBe(syllables.length);
  });
});
