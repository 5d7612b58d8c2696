import { Converter } from "opencc-js";

import { LANGUAGES } from "../../../src/domain/content";
import type { Category, Language, LocalizedText, Phrase } from "../../../src/domain/content";
import { COMMON_TRADITIONAL_CHARACTERS, JAPANESE_CHARACTERS } from "../../characterSets";
import { createPhraseProblem } from "../problem";
import type { Problem } from "../problem";

const convertToHongKong = Converter({ from: "cn", to: "hk" });
const convertToSimplified = Converter({ from: "hk", to: "cn" });

const SCRIPT_PATTERNS = {
  Latin: /\p{Script=Latin}/u,
  Han: /\p{Script=Han}/u,
  kana: /[\p{Script=Hiragana}\p{Script=Katakana}]/u,
  Hangul: /\p{Script=Hangul}/u,
};
type Script = keyof typeof SCRIPT_PATTERNS;

const NATIVE_SCRIPTS: Record<Language, Script[]> = {
  en: ["Latin"],
  "zh-Hant": ["Han"],
  "zh-Hans": ["Han"],
  ja: ["kana", "Han"],
  ko: ["Hangul"],
  es: ["Latin"],
  pt: ["Latin"],
};

/** Characters that OpenCC converts although Hong Kong writes them so. */
const HONG_KONG_FORMS = new Set("吓搵糉恒咤厘");
/** Simplified characters that are also Traditional, but only in the words excluded here. */
const AMBIGUOUS_SIMPLIFIED = /[么于儿听坏愿挂荐筑虫]|(?<![天皇太王影歌])后|(?<!茶)几/g;
/** Traditional characters that OpenCC converts although Simplified text also uses them. */
const SHARED_FORMS = new Set("著乾");
/** Traditional forms of Mandarin function words, which no Cantonese quotation contains. */
const TRADITIONAL_PROSE = /[這們麼]/g;
const QUOTATION = /「.*?」|“.*?”/g;

function findSimplifiedCharacters(text: string): string[] {
  return (text.match(/\p{Script=Han}/gu) ?? []).filter(
    (character) =>
      !COMMON_TRADITIONAL_CHARACTERS.has(character) &&
      !HONG_KONG_FORMS.has(character) &&
      convertToHongKong(character) !== character,
  );
}

function findUnexpectedSimplified(text: string, language: Language): string[] {
  if (language === "zh-Hans") return [];
  const characters = findSimplifiedCharacters(text);
  return language === "ja"
    ? characters.filter((character) => !JAPANESE_CHARACTERS.has(character))
    : [...characters, ...(text.match(AMBIGUOUS_SIMPLIFIED) ?? [])];
}

function findUnexpectedTraditional(text: string, isNote: boolean): string[] {
  const prose = text.replace(QUOTATION, "");
  if (isNote) return prose.match(TRADITIONAL_PROSE) ?? [];
  return [...prose].filter(
    (character) => !SHARED_FORMS.has(character) && convertToSimplified(character) !== character,
  );
}

/** Returns whether `text` is an acronym, a number or a brand: "ATM", "Wi-Fi", "WhatsApp". */
function isLanguageNeutral(text: string): boolean {
  const words = text.match(/[\p{L}\p{N}-]+/gu) ?? [];
  return words.length > 0 && words.every((word) => /^\d+$|.[A-Z]/.test(word));
}

type Fault = Pick<Problem, "rule" | "message">;

function findTextFaults(text: string, language: Language, fieldName: string): Fault[] {
  const faults: Fault[] = [];
  const report = (rule: string, message: string): void => {
    faults.push({ rule, message: `${fieldName} ${message}` });
  };
  const isNote = fieldName.startsWith("note");
  const nativeScripts = NATIVE_SCRIPTS[language];
  // Every language borrows Latin words, and a note may quote Cantonese.
  const allowedScripts = [...nativeScripts, "Latin", ...(isNote ? ["Han"] : [])];

  if (!nativeScripts.some((script) => SCRIPT_PATTERNS[script].test(text)) && !isLanguageNeutral(text)) {
    report("script", `has no ${nativeScripts.join(" or ")} text: ${text}`);
  }
  for (const [script, pattern] of Object.entries(SCRIPT_PATTERNS)) {
    if (!allowedScripts.includes(script) && pattern.test(text)) {
      report("script", `has ${script} text: ${text}`);
    }
  }
  const simplified = findUnexpectedSimplified(text, language);
  if (simplified.length > 0) report("simplified", `has Simplified ${simplified.join("")}`);
  const traditional = language === "zh-Hans" ? findUnexpectedTraditional(text, isNote) : [];
  if (traditional.length > 0) report("script", `has Traditional ${traditional.join("")}`);
  return faults;
}

function findLocalizedFaults(texts: LocalizedText, fieldName: string): Fault[] {
  return LANGUAGES.flatMap((language) =>
    findTextFaults(texts[language], language, `${fieldName}.${language}`),
  );
}

export function checkPhraseScripts(phrase: Phrase): Problem[] {
  const simplified = findUnexpectedSimplified(phrase.hanzi, "zh-Hant").join("");
  return [
    ...(simplified ? [{ rule: "simplified", message: `hanzi has Simplified ${simplified}` }] : []),
    ...findLocalizedFaults(phrase.translations, "translations"),
    ...(phrase.note ? findLocalizedFaults(phrase.note, "note") : []),
  ].map(({ rule, message }) => createPhraseProblem(phrase, rule, message));
}

export function checkCategoryScripts({ id, names, lessonTitles }: Category): Problem[] {
  return [
    ...findLocalizedFaults(names, "names"),
    ...lessonTitles.flatMap((title, index) => findLocalizedFaults(title, `lessonTitles.${index}`)),
  ].map((fault) => ({ subject: id, categoryId: id, ...fault }));
}
