import { I18n } from "i18n-js";
import { LANGUAGES, type Language, type LocalizedText } from "../domain/content";
import type { LocalDate } from "../domain/dates";
import { en } from "./en";
import { es } from "./es";
import { ja } from "./ja";
import { ko } from "./ko";
import type { MessageKey, Messages } from "./messages";
import { pt } from "./pt";
import { zhHans } from "./zhHans";
import { zhHant } from "./zhHant";

export const MESSAGES: Record<Language, Messages> = {
  en,
  "zh-Hant": zhHant,
  "zh-Hans": zhHans,
  ja,
  ko,
  es,
  pt,
};

const LANGUAGE_NAMES: LocalizedText = {
  en: "English",
  "zh-Hant": "繁體中文",
  "zh-Hans": "简体中文",
  ja: "日本語",
  ko: "한국어",
  es: "Español",
  pt: "Português",
};

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

const LOCALES: LocalizedText = {
  en: "en-GB",
  "zh-Hant": "zh-HK",
  "zh-Hans": "zh-CN",
  ja: "ja-JP",
  ko: "ko-KR",
  es: "es",
  pt: "pt-BR",
};

const DATE_STYLES = {
  short: { day: "numeric", month: "short" },
  shortWithYear: { day: "numeric", month: "short", year: "numeric" },
  long: { weekday: "long", day: "numeric", month: "long" },
  weekday: { weekday: "short" },
  weekdayInitial: { weekday: "narrow" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface Translator {
  language: Language;
  /** `count` selects the plural form. Numeric parameters are formatted for the language. */
  translate(key: MessageKey, parameters?: Record<string, string | number>): string;
  formatNumber(value: number): string;
  formatPercent(fraction: number): string;
  formatDate(date: LocalDate, style: DateStyle): string;
  /** Formats an ISO 8601 instant in the device's time zone. */
  formatDateTime(instant: string): string;
}

export function createTranslator(language: Language): Translator {
  const locale = LOCALES[language];
  const numberFormat = new Intl.NumberFormat(locale);
  const percentFormat = new Intl.NumberFormat(locale, { style: "percent" });
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  const i18n = new I18n({ [language]: MESSAGES[language] }, { locale: language });
  i18n.pluralization.register(language, (_, count) => (count === 1 ? ["one", "other"] : ["other"]));
  const interpolateText = i18n.interpolate;
  i18n.interpolate = (instance, message, parameters) => {
    const entries = Object.entries(parameters).map(([name, value]) => [
      name,
      typeof value === "number" ? numberFormat.format(value) : value,
    ]);
    return interpolateText(instance, message, Object.fromEntries(entries));
  };

  return {
    language,
    translate: (key, parameters) => i18n.t(key, parameters),
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (fraction) => percentFormat.format(fraction),
    formatDate(date, style) {
      const options = { ...DATE_STYLES[style], timeZone: "UTC" };
      dateFormats[style] ??= new Intl.DateTimeFormat(locale, options);
      return dateFormats[style].format(new Date(`${date}T00:00:00Z`));
    },
    formatDateTime: (instant) =>
      new Intl.DateTimeFormat(locale, {
        ...DATE_STYLES.weekday,
        ...DATE_STYLES.short,
        hour: "2-digit",
        minute: "2-digit",
      }).format(new Date(instant)),
  };
}
