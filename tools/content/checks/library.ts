import type { Category, ContentManifest, Phrase } from "../../../src/domain/content";
import { groupBy } from "../groupBy";
import { computeChecksum, countCategoryPhrases } from "../manifest";
import { createPhraseProblem } from "../problem";
import type { Problem } from "../problem";

const LESSON_SIZE = 10;
const MIN_LESSON_COUNT = 12;
const MIN_CATEGORY_COUNT = 20;
const MIN_NOTE_RATIO = 0.25;
const MIN_SLANG_COUNT = 150;
const MIN_ESSENTIAL_COUNT = 80;
const MAX_ESSENTIAL_COUNT = 130;

function checkCategoryLessons(category: Category, phrases: Phrase[]): Problem[] {
  const problems: Problem[] = [];
  const report = (subject: string, message: string): void => {
    problems.push({ subject, categoryId: category.id, rule: "lesson", message });
  };
  const lessonCount = category.lessonTitles.length;
  if (lessonCount < MIN_LESSON_COUNT) {
    report(category.id, `has ${lessonCount} lesson titles; expected at least ${MIN_LESSON_COUNT}`);
  }
  for (let lessonIndex = 0; lessonIndex < lessonCount; lessonIndex++) {
    const subject = `${category.id} lessonIndex ${lessonIndex}`;
    const orders = phrases
      .filter((phrase) => phrase.lessonIndex === lessonIndex)
      .map((phrase) => phrase.order)
      .sort((a, b) => a - b);
    if (orders.length !== LESSON_SIZE) {
      report(subject, `has ${orders.length} phrases; expected ${LESSON_SIZE}`);
    } else if (orders.some((order, index) => order !== index)) {
      report(subject, `has order values ${orders.join(", ")}; expected 0 to ${LESSON_SIZE - 1}`);
    }
  }
  for (const phrase of phrases.filter(({ lessonIndex }) => lessonIndex >= lessonCount)) {
    const message = `lessonIndex ${phrase.lessonIndex} has no title in categories.json`;
    problems.push(createPhraseProblem(phrase, "lesson", message));
  }
  return problems;
}

export function checkLessons(categories: Category[], phrases: Phrase[]): Problem[] {
  const phrasesByCategory = groupBy(phrases, (phrase) => phrase.categoryId);
  const problems: Problem[] = [];
  const report = (categoryId: string, message: string): void => {
    problems.push({ subject: categoryId, categoryId, rule: "category", message });
  };
  for (const categoryId of phrasesByCategory.keys()) {
    if (!categories.some(({ id }) => id === categoryId)) {
      report(categoryId, "has phrases but no entry in categories.json");
    }
  }
  for (const category of categories) {
    const others = categories.filter((other) => other !== category);
    if (others.some(({ id, order }) => id === category.id || order === category.order)) {
      report(category.id, "shares its id or order with another category");
    }
    problems.push(...checkCategoryLessons(category, phrasesByCategory.get(category.id) ?? []));
  }
  return problems;
}

export function checkQuotas(categories: Category[], phrases: Phrase[]): Problem[] {
  const quotas = [
    { name: "categories", count: categories.length, min: MIN_CATEGORY_COUNT },
    {
      name: "phrases with a note",
      count: phrases.filter((phrase) => phrase.note).length,
      min: Math.ceil(phrases.length * MIN_NOTE_RATIO),
    },
    {
      name: "slang phrases",
      count: phrases.filter((phrase) => phrase.isSlang).length,
      min: MIN_SLANG_COUNT,
    },
    {
      name: "essential phrases",
      count: phrases.filter((phrase) => phrase.isEssential).length,
      min: MIN_ESSENTIAL_COUNT,
      max: MAX_ESSENTIAL_COUNT,
    },
  ];
  return quotas
    .filter(({ count, min, max = Infinity }) => count < min || count > max)
    .map(({ name, count, min, max }) => ({
      subject: "library",
      rule: "quota",
      message: `has ${count} ${name}; expected ${max ? `${min} to ${max}` : `at least ${min}`}`,
    }));
}

export function checkManifest(
  manifest: ContentManifest | undefined,
  categories: Category[],
  phrases: Phrase[],
): Problem[] {
  if (!manifest) return [];
  const fields = [
    { name: "phraseCount", actual: manifest.phraseCount, expected: phrases.length },
    { name: "checksum", actual: manifest.checksum, expected: computeChecksum(phrases) },
    ...categories.map(({ id, phraseCount }) => ({
      name: `phraseCount of ${id}`,
      actual: phraseCount,
      expected: countCategoryPhrases(phrases, id),
    })),
  ];
  return [
    ...fields
      .filter(({ actual, expected }) => actual !== expected)
      .map(({ name, actual, expected }) => ({
        subject: "library",
        rule: "manifest",
        message: `${name} is ${actual}; expected ${expected}. Run npm run content:manifest`,
      })),
    ...phrases
      .filter((phrase) => phrase.contentVersion > manifest.version)
      .map((phrase) =>
        createPhraseProblem(
          phrase,
          "manifest",
          `contentVersion ${phrase.contentVersion} exceeds manifest version ${manifest.version}`,
        ),
      ),
  ];
}
