import { shiftDate, type LocalDate } from "./dates";

/** The totals of one local date, derived from its XP events. */
export interface DayTotal {
  localDate: LocalDate;
  xp: number;
  /** The lowest daily goal among the date's events. */
  goal: number;
  reviewCount: number;
  /** The number of consecutive dates that met their goal, ending with this one; 0 if it did not. */
  streakLength: number;
}

export function getStreakLength(
  day: Pick<DayTotal, "xp" | "goal">,
  previousDay: DayTotal | undefined,
): number {
  return day.xp >= day.goal ? (previousDay?.streakLength ?? 0) + 1 : 0;
}

/**
 * Returns the length of the run that ends today or yesterday. A run may also end tomorrow,
 * after the learner has flown east across the date line.
 */
export function getCurrentStreak(days: DayTotal[], today: LocalDate): number {
  const endDates = [shiftDate(today, -1), today, shiftDate(today, 1)];
  const endDays = days.filter((day) => endDates.includes(day.localDate));
  return Math.max(0, ...endDays.map((day) => day.streakLength));
}
