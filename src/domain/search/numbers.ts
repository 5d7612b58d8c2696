const ENGLISH_UNITS = (
  "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen " +
  "fifteen sixteen seventeen eighteen nineteen"
).split(" ");
const ENGLISH_TENS = "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");
const CHINESE_DIGITS = "零一二三四五六七八九";
const CHINESE_PLACES = ["", "十", "百", "千", "萬"];

/** Returns the words of an integer below 1,000,000, without "and" or a leading "one" for 100. */
export function spellEnglishNumber(value: number): string[] {
  if (value < 20) return [ENGLISH_UNITS[value]];
  const base = value < 100 ? 10 : value < 1000 ? 100 : 1000;
  const count = Math.floor(value / base);
  const remainder = value % base > 0 ? spellEnglishNumber(value % base) : [];
  if (base === 10) return [ENGLISH_TENS[count - 2], ...remainder];
  const multiplier = count > 1 ? spellEnglishNumber(count) : [];
  return [...multiplier, base === 100 ? "hundred" : "thousand", ...remainder];
}

/** Returns up to five `digits` in Chinese numerals: "105" gives 一百零五. */
export function spellChineseNumber(digits: string): string {
  return [...digits]
    .map((digit, index) =>
      digit === "0"
        ? "零"
        : CHINESE_DIGITS[Number(digit)] + CHINESE_PLACES[digits.length - 1 - index],
    )
    .join("")
    .replace(/零+/g, "零")
    .replace(/(.)零$/, "$1")
    .replace(/^一十/, "十");
}
