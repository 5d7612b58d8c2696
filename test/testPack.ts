import { buildChecksumInput, type ContentPack, type Phrase } from "../src/domain/content";
import { BUNDLED_PACK } from "../src/platform/bundledPack";
import { computeSha256 } from "./sha256";

export interface ContentChanges {
  /** New or changed phrases. */
  phrases?: Phrase[];
  removedPhraseIds?: string[];
}

const LESSON_COUNT = 4;

function createPack(version: number, categories: ContentPack["categories"], phrases: Phrase[]) {
  const countPhrases = (id: string) => phrases.filter((phrase) => phrase.categoryId === id).length;
  return {
    version,
    checksum: computeSha256(buildChecksumInput(phrases)),
    categories: categories.map((category) => ({
      ...category,
      phraseCount: countPhrases(category.id),
    })),
    phrases,
  };
}

/** Version 3, with the first four lessons of greetings and numbers. */
export const SMALL_PACK: ContentPack = createPack(
  3,
  BUNDLED_PACK.categories.slice(0, 2).map((category) => ({
    ...category,
    lessonTitles: category.lessonTitles.slice(0, LESSON_COUNT),
  })),
  BUNDLED_PACK.phrases
    .filter(({ categoryId }) => ["greetings", "numbers"].includes(categoryId))
    .filter(({ lessonIndex }) => lessonIndex < LESSON_COUNT)
    .map((phrase) => ({ ...phrase, contentVersion: 1 })),
);

export function createNextPack(pack: ContentPack, changes: ContentChanges): ContentPack {
  const { phrases = [], removedPhraseIds = [] } = changes;
  const version = pack.version + 1;
  const replacedIds = new Set([...removedPhraseIds, ...phrases.map(({ id }) => id)]);
  return createPack(version, pack.categories, [
    ...pack.phrases.filter(({ id }) => !replacedIds.has(id)),
    ...phrases.map((phrase) => ({ ...phrase, contentVersion: version })),
  ]);
}

/** Returns up to ten phrases with unused ids, placed at the end of a greetings lesson. */
export function createNewPhrases(phraseCount: number, lessonIndex = 0): Phrase[] {
  return BUNDLED_PACK.phrases
    .filter(({ categoryId }) => categoryId === "family")
    .slice(0, phraseCount)
    .map((phrase, index) => ({
      ...phrase,
      id: `greetings-9${lessonIndex}${index}0`,
      categoryId: "greetings",
      lessonIndex,
      order: 100 + index,
    }));
}
