import * as fc from "fast-check";

import { createPhrase, TRANSLATIONS } from "../../tools/content/testFixtures";
import { buildSearchIndex, searchPhrases } from "./search";
import { spellChineseNumber, spellEnglishNumber } from "./search/numbers";

const PHRASES = [
  ["牛扒", "ngau4 paa2", "Steak"],
  ["老師", "lou5 si1", "Teacher"],
  ["凍奶茶", "dung3 naai5 caa4", "Iced milk tea"],
  ["叉", "caa1", "Fork"],
  ["茶", "caa4", "Tea"],
  ["飲茶", "jam2 caa4", "Have dim sum"],
  ["多謝晒", "do1 ze6 saai3", "Thanks a lot"],
  ["多謝", "do1 ze6", "Thank you (for a gift)", { ja: "ありがとう", ko: "감사합니다" }],
  ["唔該", "m4 goi1", "Please; excuse me"],
  ["你好", "nei5 hou2", "Hello"],
  ["早晨", "zou2 san4", "Good morning"],
  ["拜拜", "baai1 baai3", "Goodbye", { ko: "안녕히 가세요" }],
  ["食飯", "sik6 faan6", "Have a meal"],
  ["賣", "maai6", "Sell"],
  ["買", "maai5", "Buy"],
  ["走", "zau2", "Leave"],
  ["有", "jau5", "There is"],
  ["藍", "laam4", "Blue"],
  ["男", "naam4", "Male"],
  ["面", "min6", "Face"],
  ["麵", "min6", "Noodles"],
  ["腸粉", "coeng2 fan2", "Rice roll"],
  ["廣東話", "gwong2 dung1 waa2", "Cantonese", { ja: "広東語" }],
  ["我蕩失路", "ngo5 dong6 sat1 lou6", "I'm lost"],
  ["我唔明", "ngo5 m4 ming4", "I do not understand"],
  ["我要呢個", "ngo5 jiu3 ni1 go3", "I'll take this"],
  ["我病咗", "ngo5 beng6 zo2", "I feel ill"],
  ["好緊要", "hou2 gan2 jiu3", "Very important"],
  ["畀錢", "bei2 cin2", "Pay"],
  ["佢嚟咗", "keoi5 lai4 zo2", "He has come"],
  ["平啲嘅", "peng4 di1 ge3", "A cheaper one"],
  ["開OT", "hoi1 ou1-ti1", "Work overtime"],
  ["book枱", "buk1 toi2", "Reserve a table at a restaurant"],
  ["搭𨋢", "daap3 lip1", "Take the lift"],
  ["埋單", "maai4 daan1", "The bill"],
  [
    "洗手間喺邊？",
    "sai2 sau2 gaan1 hai2 bin1",
    "Where's the toilet?",
    { ja: "トイレはどこですか？", ko: "화장실이 어디예요?", es: "¿Dónde está el baño?" },
  ],
  ["巴士", "baa1 si2", "Bus", { pt: "Ônibus", ja: "バス" }],
  ["的士", "dik1 si2", "Taxi", { "zh-Hans": "出租车", "zh-Hant": "計程車" }],
  ["禮物", "lai5 mat6", "Present", { ko: "선물" }],
  ["一杯水", "jat1 bui1 seoi2", "A glass of water", { ko: "물 한 잔" }],
  ["蘋果", "ping4 gwo2", "Apple", { ko: "사과" }],
  ["雞肉", "gai1 juk6", "Chicken", { ko: "닭고기" }],
  ["兩張飛", "loeng5 zoeng1 fei1", "Two tickets", { es: "Dos boletos" }],
  ["二十五蚊", "ji6 sap6 ng5 man1", "Twenty-five dollars"],
  ["加一", "gaa1 jat1", "10% service charge"],
  ["有冇得上網？", "jau5 mou5 dak1 soeng5 mong5", "Is there Wi-Fi?"],
].map(([hanzi, jyutping, en, translations]) =>
  createPhrase({ hanzi, jyutping, translations: { ...TRANSLATIONS, en, ...translations } }),
);

function search(query, language = "en") {
  return searchPhrases(buildSearchIndex(PHRASES, language), query).map(({ hanzi }) => hanzi);
}

function describeQueries(title, queriesByHanzi, language = "en") {
  const cases = Object.entries(queriesByHanzi).flatMap(([hanzi, queries]) =>
    queries.map((query) => [query, hanzi]),
  );
  describe(title, () => {
    test.each(cases)("%j ranks %s first", (query, hanzi) => {
      expect(search(query, language)[0]).toBe(hanzi);
    });
  });
}

describeQueries("characters", {
  多謝: ["多謝", "多谢", " 多 謝！"],
  廣東話: ["广东话", "広東話", "東話"],
  畀錢: ["俾", "比錢"],
  佢嚟咗: ["佢黎左", "佢o黎o左"],
  平啲嘅: ["平D", "平d既"],
  凍奶茶: ["奶茶 凍"],
  搭𨋢: ["𨋢"],
  開OT: ["開ot", "ＯＴ"],
  book枱: ["book檯", "book台"],
  二十五蚊: ["25蚊"],
  兩張飛: ["2張飛"],
});

describeQueries("Jyutping", {
  多謝: [
    "do1 ze6",
    "doze",
    "DO1ZE",
    "do ze6",
    "ｄｏ１ｚｅ６",
    "do¹ze⁶",
    "do-ze",
    "do 1 ze 6",
    "do1 z",
  ],
  唔該: ["mgoi", "m'goi", "m’goi", "m4g"],
  食飯: ["sik9 faan6", "sikfa"],
  廣東話: ["gwong2dung1waa6-2", "gwong2 dung1 waa6*2"],
  開OT: ["hoi1 ou1-ti1", "hoiouti"],
  買: ["maai5"],
  有: ["jau"],
});

describeQueries("Yale", {
  食飯: ["sihk faahn", "sihkfaahn"],
  茶: ["chàh", "cha\u0300h", "cha4", "chah"],
  叉: ["chā", "chà"],
  買: ["máaih"],
  走: ["jáu", "jau2"],
  唔該: ["m̀h'gōi", "mh goi"],
  飲茶: ["yám chàh", "yam2 cha4", "yám2 chàh4"],
  腸粉: ["cheung", "chéung fán"],
});

describeQueries("mixed characters and romanization", {
  多謝: ["多ze", "do1謝"],
  多謝晒: ["多谢 saai"],
  開OT: ["hoi1 OT"],
  book枱: ["book toi2"],
});

describeQueries("approximate romanization", {
  你好: ["lei5 hou2", "lei ho", "nay ho", "léih hóu", "něi hôu", "nei2 hou2"],
  我唔明: ["o m ming"],
  廣東話: ["gong dung waa"],
  唔該: ["m goy", "ng goi", "mm goi"],
  多謝: ["dor jeh"],
  飲茶: ["yum cha"],
  早晨: ["jo sun"],
});

describeQueries("English", {
  多謝: ["thank you", "thanks", "THANK-YOU!", "thankyou", "how do you say thanks in Cantonese"],
  唔該: ["excuse me"],
  我蕩失路: ["im lost", "I am lost", "I’m lost", "I´m lost", "“lost”"],
  我唔明: ["I don't understand", "dont understand"],
  我要呢個: ["ill take this", "I will take"],
  我病咗: ["sick", "feel ill"],
  好緊要: ["very im"],
  "洗手間喺邊？": ["toilet where", "toilets", "restroom", "bathroom", "restro", "toliet"],
  埋單: ["check"],
  搭𨋢: ["elevator"],
  兩張飛: ["2 tickets", "ticket"],
  二十五蚊: ["25", "$25"],
  加一: ["10%", "ten", "%", "％"],
  book枱: ["restarant", "restauraant", "restourant", "estaurant table"],
  "有冇得上網？": ["wifi", "wi fi"],
  拜拜: ["good bye"],
  茶: ["🍵 tea", "tea\u200b"],
});

describeQueries("a query with extra words", {
  "洗手間喺邊？": ["can you tell me where the nearest toilet is"],
  凍奶茶: ["麻煩凍奶茶一份"],
  你好: ["你好嗎", "nei hou maa", "你好 nei5 hou2"],
});

describeQueries(
  "Japanese",
  {
    "洗手間喺邊？": ["といれ", "ﾄｲﾚ", "どこ トイレ", "すみません、トイレを探しています", "toilet"],
    巴士: ["ﾊﾞｽ", "ばす"],
    多謝: ["アリガトウ", "ありか"],
  },
  "ja",
);

describeQueries(
  "Korean",
  {
    "洗手間喺邊？": ["화장시", "화장ㅅ", "화장실이어디예요", "어디 화장실", "화장실은"],
    多謝: ["감샇", "감사합닏"],
    拜拜: ["안녕히 갓"],
    蘋果: ["사고"],
    雞肉: ["달", "닭고기"],
    一杯水: ["물"],
  },
  "ko",
);

describeQueries("Spanish", { "洗手間喺邊？": ["donde esta el bano"], 兩張飛: ["2 boletos"] }, "es");
describeQueries("Portuguese", { 巴士: ["onibus", "ÔNIBUS", "autocarro"] }, "pt");
describeQueries("Simplified Chinese", { 的士: ["出租车", "出租車"] }, "zh-Hans");
describeQueries("Traditional Chinese", { 的士: ["计程车"] }, "zh-Hant");

describe("ranking", () => {
  test.each([
    ["tea", ["茶", "凍奶茶", "老師", "牛扒"]],
    ["caa4", ["茶", "飲茶", "凍奶茶", "叉"]],
    ["naam4", ["男", "藍"]],
    ["laam4", ["藍", "男"]],
    ["麵", ["麵", "面"]],
    ["面", ["面", "麵"]],
  ])("%j gives %j", (query, expected) => {
    expect(search(query)).toEqual(expected);
  });

  test("a synonym of ill does not match I'll", () => {
    expect(search("sick")).not.toContain("我要呢個");
  });

  test("an essential phrase wins a tie", () => {
    const phrases = [
      createPhrase({ id: "plain" }),
      createPhrase({ id: "essential", isEssential: true }),
    ];
    expect(searchPhrases(buildSearchIndex(phrases, "en"), "早")[0].id).toBe("essential");
  });
});

describe("a query without matches", () => {
  test.each(["", "  \n", "🍵", "\\", ".*", "[", "_", "\ud800", "zzzz", "constructor", "ônibus"])(
    "%j returns nothing",
    (query) => expect(search(query)).toEqual([]),
  );

  test("an empty library returns nothing", () => {
    expect(searchPhrases(buildSearchIndex([], "en"), "tea")).toEqual([]);
  });
});

test("a very long query is truncated", () => {
  expect(search(`${"tea ".repeat(100_000)}steak`)).toEqual(search("tea ".repeat(50)));
});

test("any text gives a list of distinct phrases", () => {
  const index = buildSearchIndex(PHRASES, "ko");
  const unit = fc.constantFrom(..."aeghmno 0159'-\u0301茶ㅅ갓𨋢");
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: "binary" }), fc.string({ unit })), (query) => {
      const results = searchPhrases(index, query);
      expect(PHRASES.filter((phrase) => results.includes(phrase))).toHaveLength(results.length);
    }),
    { numRuns: 2000 },
  );
});

test.each([
  [0, "zero", "零"],
  [15, "fifteen", "十五"],
  [20, "twenty", "二十"],
  [105, "hundred five", "一百零五"],
  [3500, "three thousand five hundred", "三千五百"],
])("%d is spelled %j and %s", (value, english, chinese) => {
  expect([spellEnglishNumber(value).join(" "), spellChineseNumber(`${value}`)]).toEqual([
    english,
    chinese,
  ]);
});
