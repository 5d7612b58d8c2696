import { selectInterfaceLanguage } from "./language";

test.each(["zh-HK", "zh-TW", "yue-Hant-HK", "zh-MO", "zh-Hant-CN", "zh_hk", "yue", "yue-US"])(
  "%s gives Traditional Chinese",
  (tag) => expect(selectInterfaceLanguage([tag])).toBe("zh-Hant"),
);

test.each(["zh-CN", "zh-Hans-HK", "zh-SG", "zh", "yue-Hans-CN"])(
  "%s gives Simplified Chinese",
  (tag) => expect(selectInterfaceLanguage([tag])).toBe("zh-Hans"),
);

test.each([
  ["en-HK", "en"],
  ["ja-JP", "ja"],
  ["ko-KR", "ko"],
  ["es-419", "es"],
  ["pt-PT", "pt"],
])("%s gives %s", (tag, expectedLanguage) => {
  expect(selectInterfaceLanguage([tag])).toBe(expectedLanguage);
});

test("an unsupported language gives English", () => {
  expect(selectInterfaceLanguage(["fr-FR"])).toBe("en");
});

test("the first supported language of the device wins", () => {
  expect(selectInterfaceLanguage(["fr-FR", "ja-JP", "en-US"])).toBe("ja");
});
