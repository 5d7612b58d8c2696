import { LANGUAGES } from "../../../src/domain/content";
import type { Phrase } from "../../../src/domain/content";
import { groupBy } from "../groupBy";
import { createPhraseProblem } from "../problem";
import type { Problem } from "../problem";

function normalizeForComparison(text: string): string {
  return text.normalize("NFKC").toLowerCase().replace(/[\s\p{P}]/gu, "");
}

/** Reports every member of a group, so that the problem shows under each member's category. */
function reportEqualKeys(
  phrases: Phrase[],
  rule: string,
  fieldName: string,
  getKey: (phrase: Phrase) => string,
): Problem[] {
  const groups = [...groupBy(phrases, getKey).values()].filter((group) => group.length > 1);
  return groups.flatMap((group) =>
    group.map((phrase) => {
      const otherIds = group.filter((other) => other !== phrase).map((other) => other.id);
      return createPhraseProblem(phrase, rule, `${fieldName} equals that of ${otherIds.join(", ")}`);
    }),
  );
}

export function checkDuplicates(phrases: Phrase[]): Problem[] {
  return [
    ...reportEqualKeys(phrases, "duplicate", "id", ({ id }) => id),
    ...reportEqualKeys(phrases, "duplicate", "hanzi", ({ hanzi }) => normalizeForComparison(hanzi)),
  ];
}

export function checkLessonTranslations(phrases: Phrase[]): Problem[] {
  return LANGUAGES.flatMap((language) =>
    reportEqualKeys(
      phrases,
      "equal-translation",
      `translations.${language}`,
      ({ categoryId, lessonIndex, translations }) =>
        `${categoryId}/${lessonIndex}/${normalizeForComparison(translations[language])}`,
    ),
  );
}
