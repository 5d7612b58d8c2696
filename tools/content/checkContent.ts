import { checkDuplicates, checkLessonTranslations } from "./checks/duplicates";
import { checkFontCoverage } from "./checks/font";
import { checkLessons, checkManifest, checkQuotas } from "./checks/library";
import { checkPhraseFormat } from "./checks/phraseFormat";
import { checkReadings } from "./checks/readings";
import { checkCategoryScripts, checkPhraseScripts } from "./checks/scripts";
import { checkWording } from "./checks/wording";
import type { LoadedContent } from "./loadContent";
import type { Problem } from "./problem";

export function checkContent(content: LoadedContent, fontCharacters: Set<string>): Problem[] {
  const { manifest, categories, phrases, readingExceptions, schemaProblems } = content;
  return [
    ...schemaProblems,
    ...checkLessons(categories, phrases),
    ...checkDuplicates(phrases),
    ...checkLessonTranslations(phrases),
    ...phrases.flatMap(checkPhraseFormat),
    ...checkReadings(phrases, readingExceptions),
    ...phrases.flatMap(checkWording),
    ...phrases.flatMap(checkPhraseScripts),
    ...categories.flatMap(checkCategoryScripts),
    ...phrases.flatMap((phrase) => checkFontCoverage(phrase, fontCharacters)),
    ...checkQuotas(categories, phrases),
    ...checkManifest(manifest, categories, phrases),
  ];
}

/** Keeps the problems of `categoryIds`, or all problems when `categoryIds` is empty. */
export function filterProblems(
  problems: Problem[],
  categoryIds: string[],
  content: LoadedContent,
): Problem[] {
  if (categoryIds.length === 0) return problems;
  const knownIds = new Set([...content.phrases, ...problems].map(({ categoryId }) => categoryId));
  const unknownId = categoryIds.find((categoryId) => !knownIds.has(categoryId));
  if (unknownId !== undefined) throw new Error(`Unknown category id: ${unknownId}`);
  return problems.filter(({ categoryId }) => categoryId && categoryIds.includes(categoryId));
}
