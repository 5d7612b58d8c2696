import { createHash } from "node:crypto";
import type { ContentPack } from "../../src/lib/content/packFiles.js";
import { LANGUAGES } from "../../src/schemas/common.js";
import type { Phrase } from "../../src/schemas/content.js";

export const localize = (text: string) =>
  Object.fromEntries(
    LANGUAGES.map((language) => [language, `${text} ${language}`]),
  ) as Phrase["translations"];

export function computeChecksum(phrases: Phrase[]) {
  const lines = phrases.map((phrase) => `${phrase.id}:${phrase.contentVersion}`).sort();
  return createHash("sha256").update(lines.join("\n")).digest("hex");
}

export function buildPhrase(order: number, overrides: Partial<Phrase> = {}): Phrase {
  return {
    id: `food-${String(order + 1).padStart(4, "0")}`,
    categoryId: "food",
    lessonIndex: 0,
    order,
    hanzi: "唔該",
    jyutping: "m4 goi1",
    translations: localize(`Phrase ${order}`),
    isSlang: false,
    contentVersion: 1,
    ...overrides,
  };
}

export const buildPhrases = (count = 6) =>
  Array.from({ length: count }, (_, order) => buildPhrase(order));

/** A pack of one category with one lesson. */
export function buildPack(version = 1, phrases = buildPhrases()): ContentPack {
  const phraseCount = phrases.length;
  return {
    manifest: {
      version,
      publishedAt: "2026-03-01T00:00:00.000Z",
      phraseCount,
      checksum: computeChecksum(phrases),
    },
    categories: [
      {
        id: "food",
        order: 1,
        names: localize("Food"),
        icon: "noodles",
        phraseCount,
        lessonTitles: [localize("Ordering")],
      },
    ],
    phrases,
  };
}
