import { mkdirSync, mkdtempSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import type { Category, LocalizedText, Phrase } from "../../src/domain/content";

export const TRANSLATIONS: LocalizedText = {
  en: "Good morning",
  "zh-Hant": "早安",
  "zh-Hans": "早上好",
  ja: "おはようございます",
  ko: "좋은 아침이에요",
  es: "Buenos días",
  pt: "Bom dia",
};

export function createPhrase(overrides: Partial<Phrase> = {}): Phrase {
  return {
    id: "greetings-0001",
    categoryId: "greetings",
    lessonIndex: 0,
    order: 0,
    hanzi: "早晨",
    jyutping: "zou2 san4",
    translations: TRANSLATIONS,
    isSlang: false,
    contentVersion: 1,
    ...overrides,
  };
}

export function createCategory(overrides: Partial<Category> = {}): Category {
  return {
    id: "greetings",
    order: 0,
    names: TRANSLATIONS,
    icon: "hand-wave",
    phraseCount: 1,
    lessonTitles: Array.from({ length: 12 }, () => TRANSLATIONS),
    ...overrides,
  };
}

/** Writes a one-phrase library to a temporary directory. `files` replaces files by name. */
export function createContentDirectory(files: Record<string, unknown> = {}): string {
  const directory = mkdtempSync(path.join(tmpdir(), "content-"));
  mkdirSync(path.join(directory, "phrases"));
  const allFiles = {
    "manifest.json": {
      version: 3,
      publishedAt: "2026-01-01T00:00:00.000Z",
      phraseCount: 0,
      checksum: "0".repeat(64),
    },
    "categories.json": [createCategory({ phraseCount: 0 })],
    "reading-exceptions.json": [],
    "phrases/greetings.json": [createPhrase()],
    ...files,
  };
  for (const [fileName, value] of Object.entries(allFiles)) {
    const text = typeof value === "string" ? value : JSON.stringify(value);
    writeFileSync(path.join(directory, fileName), text);
  }
  return directory;
}
