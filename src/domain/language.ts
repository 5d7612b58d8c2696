import { LANGUAGES, type Language } from "./content";

const TRADITIONAL_REGIONS = ["hk", "mo", "tw"];

function matchChinese(primarySubtag: string, subtags: string[]): Language {
  if (subtags.includes("hant")) return "zh-Hant";
  if (subtags.includes("hans")) return "zh-Hans";
  if (subtags.some((subtag) => TRADITIONAL_REGIONS.includes(subtag))) return "zh-Hant";
  return primarySubtag === "yue" && !subtags.includes("cn") ? "zh-Hant" : "zh-Hans";
}

function matchLanguage(languageTag: string): Language | undefined {
  const [primarySubtag, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (primarySubtag === "zh" || primarySubtag === "yue") {
    return matchChinese(primarySubtag, subtags);
  }
  return LANGUAGES.find((language) => language === primarySubtag);
}

/** Returns the first supported language among the device's `languageTags`, or English. */
export function selectInterfaceLanguage(languageTags: string[]): Language {
  return languageTags.map(matchLanguage).find((language) => language !== undefined) ?? "en";
}
