import { createTranslator } from "./translator";

describe("translate", () => {
  test.each([
    ["en", ["0 days", "1 day", "2 days"]],
    ["zh-Hant", ["0 天", "1 天", "2 天"]],
    ["zh-Hans", ["0 天", "1 天", "2 天"]],
    ["ja", ["0日", "1日", "2日"]],
    ["ko", ["0일", "1일", "2일"]],
    ["es", ["0 días", "1 día", "2 días"]],
    ["pt", ["0 dias", "1 dia", "2 dias"]],
  ] as const)("selects the %s plural form for counts 0, 1 and 2", (language, expected) => {
    const { translate } = createTranslator(language);
    expect([0, 1, 2].map((count) => translate("common.dayCount", { count }))).toEqual(expected);
  });

  test.each([
    ["zh-Hant", ["你完成了第一課。", "你完成了 5 課。"]],
    ["zh-Hans", ["你完成了第一课。", "你完成了 5 课。"]],
    ["ja", ["初めてのレッスンを完了しました。", "5レッスンを完了しました。"]],
    ["ko", ["첫 레슨을 마쳤어요.", "레슨 5개를 마쳤어요."]],
  ] as const)("uses the optional %s singular form only for count 1", (language, expected) => {
    const { translate } = createTranslator(language);
    expect(
      [1, 5].map((count) => translate("achievements.earned.lessons_completed", { count })),
    ).toEqual(expected);
  });

  test("formats numeric parameters for the language", () => {
    expect(createTranslator("pt").translate("common.phraseCount", { count: 12345 })).toBe(
      "12.345 frases",
    );
  });

  test("inserts string parameters unchanged", () => {
    const parameters = { rank: 3, name: "12345", xp: 12345 };
    expect(createTranslator("ko").translate("leaderboard.entryLabel", parameters)).toBe(
      "3위: 12345, 12,345 XP",
    );
  });
});

describe.each([
  { language: "en", number: "12,345.5", percent: "42%", date: "9 Mar 2026", weekday: "Mon" },
  {
    language: "zh-Hant",
    number: "12,345.5",
    percent: "42%",
    date: "2026年3月9日",
    weekday: "週一",
  },
  {
    language: "zh-Hans",
    number: "12,345.5",
    percent: "42%",
    date: "2026年3月9日",
    weekday: "周一",
  },
  { language: "ja", number: "12,345.5", percent: "42%", date: "2026年3月9日", weekday: "月" },
  { language: "ko", number: "12,345.5", percent: "42%", date: "2026년 3월 9일", weekday: "월" },
  { language: "es", number: "12.345,5", percent: "42\u00a0%", date: "9 mar 2026", weekday: "lun" },
  {
    language: "pt",
    number: "12.345,5",
    percent: "42%",
    date: "9 de mar. de 2026",
    weekday: "seg.",
  },
] as const)("$language formats", ({ language, ...expected }) => {
  const { formatNumber, formatPercent, formatDate, formatDateTime } = createTranslator(language);

  test("formatNumber uses the language's separators", () => {
    expect(formatNumber(12345.5)).toBe(expected.number);
  });

  test("formatPercent rounds a fraction to a whole percentage", () => {
    expect(formatPercent(0.416)).toBe(expected.percent);
  });

  test("formatDate uses the language's field order", () => {
    expect(formatDate("2026-03-09", "shortWithYear")).toBe(expected.date);
  });

  test("formatDateTime shows the weekday and time in the device's time zone", () => {
    const text = formatDateTime(new Date(2026, 2, 9, 10, 5).toISOString());
    expect(text).toContain(expected.weekday);
    expect(text).toContain("10:05");
  });
});
