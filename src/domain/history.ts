import type { Phrase } from "./content";
import { getLocalDate, getStartOfDate, type LocalDate } from "./dates";
import { getLessonKey, type CompletedLessons } from "./lessonProgress";
import type { Library } from "./library";
import { UNGRADED_UPDATED_AT, type ReviewItem } from "./scheduler";

export interface HistoryDay {
  localDate: LocalDate;
  phrases: Phrase[];
}

/** Groups phrases by the date last studied, newest first. An ungraded one takes its lesson's date. */
export function groupHistoryByDate(
  items: Pick<ReviewItem, "phraseId" | "updatedAt">[],
  library: Library,
  completedLessons: CompletedLessons,
  timeZone: string,
): HistoryDay[] {
  const entries = items.flatMap(({ phraseId, updatedAt }) => {
    const phrase = library.phrasesById[phraseId];
    if (!phrase) return [];
    const studiedAt =
      updatedAt === UNGRADED_UPDATED_AT
        ? completedLessons[getLessonKey(phrase)]?.completedAt
        : updatedAt;
    return studiedAt ? [{ phrase, studiedTime: Date.parse(studiedAt) }] : [];
  });
  entries.sort((a, b) => b.studiedTime - a.studiedTime || a.phrase.order - b.phrase.order);

  const days: HistoryDay[] = [];
  let dayStartTime = Infinity;
  for (const { phrase, studiedTime } of entries) {
    if (studiedTime < dayStartTime) {
      const localDate = getLocalDate(new Date(studiedTime), timeZone);
      dayStartTime = getStartOfDate(localDate, timeZone).getTime();
      days.push({ localDate, phrases: [] });
    }
    days[days.length - 1].phrases.push(phrase);
  }
  return days;
}
