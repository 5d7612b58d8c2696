import { v5 as createNameUuid } from "uuid";
import { getLocalDate, type LocalDate, type Moment } from "./dates";

export const XP_AMOUNTS = { lesson: 10, quiz_correct: 2, perfect_quiz: 5, review: 1 } as const;
export const DAILY_GOALS = [20, 50, 100] as const;
export const DAILY_REVIEW_XP_CAP = 100;
const DAILY_XP_CAP = 3000;

/** Changing this value would award every completed lesson's XP again. */
const LESSON_EVENT_NAMESPACE = "6f1c7a52-3b0e-4d8f-9a47-c2e5b81d0f36";

export type XpReason = keyof typeof XP_AMOUNTS;
export type DailyGoal = (typeof DAILY_GOALS)[number];

export interface XpEvent {
  id: string;
  amount: number;
  reason: XpReason;
  createdAt: string;
  localDate: LocalDate;
  dailyGoal: DailyGoal;
}

export function createXpEvent(
  id: string,
  reason: XpReason,
  dailyGoal: DailyGoal,
  { now, timeZone }: Moment,
): XpEvent {
  return {
    id,
    amount: XP_AMOUNTS[reason],
    reason,
    createdAt: now.toISOString(),
    localDate: getLocalDate(now, timeZone),
    dailyGoal,
  };
}

/** The id is the same on every device, so a lesson's XP counts once for each user. */
export function getLessonEventId(categoryId: string, lessonIndex: number): string {
  return createNameUuid(`${categoryId}:${lessonIndex}`, LESSON_EVENT_NAMESPACE);
}

/** Returns the XP that one local date contributes to totals. */
export function capDailyXp(reviewXp: number, otherXp: number): number {
  return Math.min(DAILY_XP_CAP, Math.min(DAILY_REVIEW_XP_CAP, reviewXp) + otherXp);
}
