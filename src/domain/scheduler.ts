import { getLocalDate, getStartOfDate, shiftDate, type Moment } from "./dates";

export const GRADES = { again: 0, hard: 1, good: 2, easy: 3 } as const;
export const GRADE_NAMES = ["again", "hard", "good", "easy"] as const;

export type GradeName = keyof typeof GRADES;
export type Grade = (typeof GRADES)[GradeName];

export interface ReviewItem {
  phraseId: string;
  ease: number;
  intervalDays: number;
  repetitions: number;
  dueAt: string;
  lapses: number;
  lastGrade: Grade | null;
  updatedAt: string;
}

export const MAX_REVIEW_SESSION_SIZE = 50;
/** A phrase whose interval has reached this many days counts as known. */
export const KNOWN_INTERVAL_DAYS = 21;
/** The `updatedAt` of an ungraded item. It loses every conflict with a graded or reset copy. */
export const UNGRADED_UPDATED_AT = new Date(0).toISOString();

const DEFAULT_EASE = 2.5;
const MIN_EASE = 1.3;
const MAX_INTERVAL_DAYS = 365;
const EASE_CHANGES: Record<Grade, number> = { 0: -0.2, 1: -0.15, 2: 0, 3: 0.15 };

function getDueAt(dayCount: number, { now, timeZone }: Moment): string {
  const dueDate = shiftDate(getLocalDate(now, timeZone), dayCount);
  return getStartOfDate(dueDate, timeZone).toISOString();
}

/**
 * An item is due if its `dueAt` is before this instant. The whole local date counts, because a
 * `dueAt` from another time zone falls in the middle of it.
 */
export function getDueCutoff(moment: Moment): string {
  return getDueAt(1, moment);
}

/** Rounds half up on the decimal product: 5 × 2.3 is 11.5, although the float is just below. */
function scaleInterval(intervalDays: number, factor: number): number {
  return Math.round((intervalDays * Math.round(factor * 100)) / 100);
}

function getGoodInterval({ repetitions, intervalDays, ease }: ReviewItem): number {
  if (repetitions === 0) return 1;
  if (repetitions === 1) return 3;
  return scaleInterval(intervalDays, ease);
}

export function getNextInterval(item: ReviewItem, grade: Grade): number {
  const goodInterval = getGoodInterval(item);
  const intervals: Record<Grade, number> = {
    [GRADES.again]: 1,
    [GRADES.hard]: scaleInterval(item.intervalDays, 1.2),
    [GRADES.good]: goodInterval,
    [GRADES.easy]: Math.max(goodInterval + 1, scaleInterval(goodInterval, 1.3)),
  };
  return Math.min(MAX_INTERVAL_DAYS, Math.max(1, intervals[grade]));
}

function getNextRepetitions({ repetitions }: ReviewItem, grade: Grade): number {
  if (grade === GRADES.again) return 0;
  return grade === GRADES.hard ? repetitions : repetitions + 1;
}

export function gradeReviewItem(
  item: ReviewItem,
  grade: Grade,
  now: Date,
  timeZone: string,
): ReviewItem {
  const intervalDays = getNextInterval(item, grade);
  return {
    ...item,
    ease: Math.max(MIN_EASE, Math.round((item.ease + EASE_CHANGES[grade]) * 100) / 100),
    intervalDays,
    repetitions: getNextRepetitions(item, grade),
    dueAt: getDueAt(intervalDays, { now, timeZone }),
    lapses: grade === GRADES.again ? item.lapses + 1 : item.lapses,
    lastGrade: grade,
    updatedAt: now.toISOString(),
  };
}

export function createUngradedItem(phraseId: string, moment: Moment): ReviewItem {
  return {
    phraseId,
    ease: DEFAULT_EASE,
    intervalDays: 0,
    repetitions: 0,
    dueAt: getDueAt(1, moment),
    lapses: 0,
    lastGrade: null,
    updatedAt: UNGRADED_UPDATED_AT,
  };
}

export function createResetItem(phraseId: string, moment: Moment): ReviewItem {
  return {
    ...createUngradedItem(phraseId, moment),
    dueAt: getDueAt(0, moment),
    updatedAt: moment.now.toISOString(),
  };
}

/** Returns `item` itself for a correct answer on a local date on which it was already graded. */
export function applyQuizAnswer(
  item: ReviewItem,
  isCorrect: boolean,
  { now, timeZone }: Moment,
): ReviewItem {
  if (!isCorrect) return gradeReviewItem(item, GRADES.again, now, timeZone);
  // Undoing a grade also sets `updatedAt`, but leaves the item due.
  const wasGradedToday =
    item.lastGrade !== null &&
    item.dueAt > item.updatedAt &&
    getLocalDate(new Date(item.updatedAt), timeZone) === getLocalDate(now, timeZone);
  return wasGradedToday ? item : gradeReviewItem(item, GRADES.good, now, timeZone);
}
