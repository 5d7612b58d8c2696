import { createVoice } from "../../test/fakeSpeechEngine";
import { getUtteranceLanguage, rankCantoneseVoices, type Voice } from "./voices";

function listRankedIds(voices: Voice[]) {
  return rankCantoneseVoices(voices).map(({ identifier }) => identifier);
}

function rankTags(tags: string[]) {
  return listRankedIds(tags.map((tag) => createVoice(tag)));
}

test("[zh-CN, zh-TW, zh] is no voice", () => {
  expect(rankTags(["zh-CN", "zh-TW", "zh"])).toEqual([]);
});

test("[zh-CN, yue-HK] selects the second", () => {
  expect(rankTags(["zh-CN", "yue-HK"])).toEqual(["yue-HK"]);
});

test.each([
  "yue",
  "yue-HK",
  "yue-CN",
  "YUE_hk",
  "zh-yue",
  "zh-yue-HK",
  "zh-HK",
  "zh_HK",
  "zh-Hant-HK",
])("%s is Cantonese", (tag) => expect(rankTags([tag])).toEqual([tag]));

test.each(["zh-SG", "zh-Hans", "zh-Hant", "zh-Hant-TW", "cmn-HK", "cmn-CN", "en-HK", ""])(
  "%j is not Cantonese",
  (tag) => expect(rankTags([tag])).toEqual([]),
);

test("a Mandarin voice named Yue is not Cantonese", () => {
  expect(listRankedIds([createVoice("zh-CN", "Yue")])).toEqual([]);
});

test("zh-HK ranks before yue, and yue before other Cantonese tags", () => {
  expect(rankTags(["zh-Hant-HK", "yue-HK", "zh-HK"])).toEqual(["zh-HK", "yue-HK", "zh-Hant-HK"]);
});

test("Android's local voices rank first and its network voices last, then by identifier", () => {
  const expectedIds = [
    "yue-hk-x-jar-local",
    "yue-hk-x-yuc-local",
    "yue-HK-language",
    "yue-hk-x-jar-network",
  ];
  const voices = expectedIds.map((identifier) => createVoice("yue-HK", identifier)).reverse();
  expect(listRankedIds(voices)).toEqual(expectedIds);
});

test("iOS's enhanced voices rank first and its premium voices last", () => {
  const voices = [
    createVoice("zh-HK", "com.apple.voice.premium.zh-HK.Fung"),
    createVoice("zh-HK", "com.apple.voice.compact.zh-HK.Sinji"),
    createVoice("zh-HK", "com.apple.voice.enhanced.zh-HK.Sinji", "Enhanced"),
  ];
  expect(rankCantoneseVoices(voices)).toEqual([...voices].reverse());
});

test.each([
  ["yue-HK", "yue"],
  ["yue_CN", "yue"],
  ["zh-HK", undefined],
])("the utterance language of a %s voice is %s", (tag, expectedLanguage) => {
  expect(getUtteranceLanguage(createVoice(tag))).toBe(expectedLanguage);
});
