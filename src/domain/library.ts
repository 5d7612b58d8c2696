import type { Category, ContentPack, LocalizedText, Phrase } from "./content";

export interface LessonReference {
  categoryId: string;
  lessonIndex: number;
}

export interface Lesson extends LessonReference {
  title: LocalizedText | undefined;
  phrases: Phrase[];
}

export interface LibraryCategory extends Category {
  /** In lesson order. A lesson whose phrases were all removed is absent. */
  lessons: Lesson[];
}

/** The visible content, indexed for the screens. */
export interface Library {
  version: number;
  checksum: string;
  categories: LibraryCategory[];
  /** In teaching order: by category, lesson and position. */
  phrases: Phrase[];
  phrasesById: Record<string, Phrase | undefined>;
}

function groupLessons(category: Category, phrases: Phrase[]): Lesson[] {
  const lessons: Lesson[] = [];
  phrases.sort((a, b) => a.lessonIndex - b.lessonIndex || a.order - b.order);
  for (const phrase of phrases) {
    const { categoryId, lessonIndex } = phrase;
    if (lessons.at(-1)?.lessonIndex !== lessonIndex) {
      const title = category.lessonTitles.at(lessonIndex);
      lessons.push({ categoryId, lessonIndex, title, phrases: [] });
    }
    lessons[lessons.length - 1].phrases.push(phrase);
  }
  return lessons;
}

export function listCategoryPhrases(category: LibraryCategory): Phrase[] {
  return category.lessons.flatMap((lesson) => lesson.phrases);
}

export function buildLibrary(pack: ContentPack): Library {
  const phrasesByCategory = new Map<string, Phrase[]>(pack.categories.map(({ id }) => [id, []]));
  const phrasesById: Library["phrasesById"] = {};
  for (const phrase of pack.phrases) {
    phrasesByCategory.get(phrase.categoryId)?.push(phrase);
    phrasesById[phrase.id] = phrase;
  }
  const categories = pack.categories
    .map((category) => ({
      ...category,
      lessons: groupLessons(category, phrasesByCategory.get(category.id) ?? []),
    }))
    .filter((category) => category.lessons.length > 0)
    .sort((a, b) => a.order - b.order);
  const phrases = categories.flatMap(listCategoryPhrases);
  return { version: pack.version, checksum: pack.checksum, categories, phrases, phrasesById };
}

export function findCategory(library: Library, categoryId: string): LibraryCategory | undefined {
  return library.categories.find((category) => category.id === categoryId);
}

export function findLesson(library: Library, reference: LessonReference): Lesson | undefined {
  return findCategory(library, reference.categoryId)?.lessons.find(
    (lesson) => lesson.lessonIndex === reference.lessonIndex,
  );
}

/** Skips the ids of phrases that the library does not hold. */
export function findPhrases(library: Library, phraseIds: string[]): Phrase[] {
  return phraseIds.flatMap((phraseId) => library.phrasesById[phraseId] ?? []);
}

/** Returns the shortest phrases first. */
export function findPhrasesWithCharacter(library: Library, character: string): Phrase[] {
  return library.phrases
    .filter((phrase) => phrase.hanzi.includes(character))
    .sort((a, b) => a.hanzi.length - b.hanzi.length);
}
