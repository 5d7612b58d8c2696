import { addDays, subDays } from "date-fns";
import { unlockAchievements } from "../src/db/achievements";
import type { Database, Sql } from "../src/db/database";
import { loadCompletedLessons, saveLessonProgress } from "../src/db/lessonProgress";
import { saveReviewItems } from "../src/db/reviewItems";
import { loadXpSummary } from "../src/db/totals";
import { addXpEvents } from "../src/db/xpEvents";
import { GUEST_USER_ID } from "../src/domain/account";
import { getAchievementCounts } from "../src/domain/achievements";
import { getLocalDate, getStartOfDate, type Moment } from "../src/domain/dates";
import { buildLibrary, type Library } from "../src/domain/library";
import { GRADES, type ReviewItem } from "../src/domain/scheduler";
import { createXpEvent, getLessonEventId, type XpEvent } from "../src/domain/xp";
import type { Services } from "../src/platform/services";

const DAILY_GOAL = 20;
const INTERVALS_DAYS = [1, 3, 8, 20, 50, 125, 365];

function createReviewEvents(moment: Moment, dayIndex: number): XpEvent[] {
  const event = createXpEvent("", "review", DAILY_GOAL, moment);
  // The first days fall short of the goal; later ones average 55 reviews.
  const reviewCount = Math.min(4 * dayIndex, 40 + (dayIndex % 31));
  return Array.from({ length: reviewCount }, (_, index) => ({
    ...event,
    id: `00000000-0000-4000-8000-${String(dayIndex * 100 + index).padStart(12, "0")}`,
  }));
}

function createReviewItem(phraseId: string, index: number, { now, timeZone }: Moment): ReviewItem {
  const repetitions = index % INTERVALS_DAYS.length;
  const intervalDays = INTERVALS_DAYS[repetitions];
  const gradedAt = subDays(now, 1 + (index % Math.min(intervalDays, 23)));
  const dueDate = getLocalDate(addDays(gradedAt, intervalDays), timeZone);
  return {
    phraseId,
    ease: 2.5,
    intervalDays,
    repetitions: repetitions + 1,
    dueAt: getStartOfDate(dueDate, timeZone).toISOString(),
    lapses: index % 3,
    lastGrade: GRADES.good,
    updatedAt: gradedAt.toISOString(),
  };
}

async function insertHistory(
  sql: Sql,
  library: Library,
  dayCount: number,
  moment: Moment,
): Promise<void> {
  const today = getLocalDate(moment.now, moment.timeZone);
  if ((await loadXpSummary(sql, GUEST_USER_ID, today)).totalXp > 0) return;

  const days = Array.from({ length: dayCount }, (_, dayIndex) => ({
    ...moment,
    now: subDays(moment.now, dayCount - dayIndex),
  }));
  const lessons = library.categories.flatMap((category) => category.lessons).slice(0, dayCount);
  const events = days.flatMap(createReviewEvents);
  for (const [dayIndex, { categoryId, lessonIndex }] of lessons.entries()) {
    const eventId = getLessonEventId(categoryId, lessonIndex);
    events.push(createXpEvent(eventId, "lesson", DAILY_GOAL, days[dayIndex]));
    await saveLessonProgress(sql, GUEST_USER_ID, {
      categoryId,
      lessonIndex,
      bestScore: 5 - (dayIndex % 3),
      completedAt: days[dayIndex].now.toISOString(),
    });
  }
  await addXpEvents(sql, GUEST_USER_ID, events);

  const phrases = lessons.flatMap((lesson) => lesson.phrases);
  const items = phrases.map(({ id }, index) => createReviewItem(id, index, moment));
  await saveReviewItems(sql, GUEST_USER_ID, items);

  const counts = getAchievementCounts(
    library,
    await loadCompletedLessons(sql, GUEST_USER_ID),
    await loadXpSummary(sql, GUEST_USER_ID, today),
  );
  await unlockAchievements(sql, GUEST_USER_ID, counts, subDays(moment.now, 1));
}

/** Gives a guest with no XP `dayCount` days of lessons and reviews that ended yesterday. */
export function addSampleHistory(
  { database, bundledPack, clock }: Services,
  dayCount: number,
): Database {
  const insertion = database.transact((sql) =>
    insertHistory(sql, buildLibrary(bundledPack), dayCount, clock.getMoment()),
  );
  return { transact: (work) => insertion.then(() => database.transact(work)) };
}
