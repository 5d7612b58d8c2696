export const LANGUAGES = ["en", "zh-Hant", "zh-Hans", "ja", "ko", "es", "pt"] as const;

export type Language = (typeof LANGUAGES)[number];

export type LocalizedText = Record<Language, string>;

export interface Phrase {
  id: string;
  categoryId: string;
  lessonIndex: number;
  order: number;
  hanzi: string;
  jyutping: string;
  translations: LocalizedText;
  note?: LocalizedText;
  isSlang: boolean;
  contentVersion: number;
  /** Phrases that share a value never appear as options of the same quiz question. */
  synonymGroup?: string;
  isEssential?: boolean;
}

export interface Category {
  id: string;
  order: number;
  names: LocalizedText;
  /** A MaterialCommunityIcons glyph name. */
  icon: string;
  phraseCount: number;
  lessonTitles: LocalizedText[];
}

export interface ContentManifest {
  version: number;
  publishedAt: string;
  phraseCount: number;
  checksum: string;
}

export interface ContentPack {
  version: number;
  checksum: string;
  categories: Category[];
  phrases: Phrase[];
}

/** Returns the text whose SHA-256 digest is the checksum of a pack that holds `phrases`. */
export function buildChecksumInput(phrases: Pick<Phrase, "id" | "contentVersion">[]): string {
  return phrases
    .map((phrase) => `${phrase.id}:${phrase.contentVersion}`)
    .sort()
    .join("\n");
}
