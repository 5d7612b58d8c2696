import type { LifetimeTotals } from "../domain/achievements";
import { shiftDate, type LocalDate } from "../domain/dates";
import { getStreakLength, type DayTotal } from "../domain/streak";
import { capDailyXp } from "../domain/xp";
import type { Sql } from "./database";

export interface XpSummary extends LifetimeTotals {
  /** The dates with XP from six days ago to tomorrow: enough for the week and the streak. */
  recentDays: DayTotal[];
}

interface EventSums {
  localDate: LocalDate;
  reviewXp: number;
  otherXp: number;
  reviewCount: number;
  goal: number;
}

export function loadDayTotals(
  sql: Sql,
  userId: string,
  firstDate: LocalDate,
  lastDate: LocalDate,
): Promise<DayTotal[]> {
  return sql.getAllAsync<DayTotal>(
    `SELECT local_date AS localDate, xp, goal, review_count AS reviewCount,
       streak_length AS streakLength
     FROM day_totals WHERE user_id = ? AND local_date BETWEEN ? AND ? ORDER BY local_date`,
    [userId, firstDate, lastDate],
  );
}

export async function loadXpSummary(
  sql: Sql,
  userId: string,
  today: LocalDate,
): Promise<XpSummary> {
  const [totals] = await sql.getAllAsync<LifetimeTotals>(
    `SELECT coalesce(sum(total_xp), 0) AS totalXp, coalesce(sum(review_count), 0) AS reviewCount,
       (SELECT coalesce(max(streak_length), 0) FROM day_totals WHERE user_id = ?) AS longestStreak
     FROM user_totals WHERE user_id = ?`,
    [userId, userId],
  );
  const recentDays = await loadDayTotals(sql, userId, shiftDate(today, -6), shiftDate(today, 1));
  return { ...totals, recentDays };
}

function sumEventsByDate(sql: Sql, userId: string, dates: LocalDate[]): Promise<EventSums[]> {
  // The left join yields zero sums for a date whose only event moved to another date.
  return sql.getAllAsync<EventSums>(
    `SELECT dates.value AS localDate,
       total(amount) FILTER (WHERE reason = 'review') AS reviewXp,
       total(amount) FILTER (WHERE reason <> 'review') AS otherXp,
       count(*) FILTER (WHERE reason = 'review') AS reviewCount,
       coalesce(min(daily_goal), 1) AS goal
     FROM json_each(?) AS dates
     LEFT JOIN xp_events ON user_id = ? AND local_date = dates.value
     GROUP BY dates.value ORDER BY dates.value`,
    [JSON.stringify([...new Set(dates)]), userId],
  );
}

function sumField(days: DayTotal[], field: "xp" | "reviewCount"): number {
  return days.reduce((sum, day) => sum + day[field], 0);
}

function assignStreakLengths(days: DayTotal[], previousDay: DayTotal | undefined): DayTotal[] {
  const result: DayTotal[] = [];
  for (const day of days) {
    const precedingDay = result.at(-1) ?? previousDay;
    const isConsecutive = precedingDay?.localDate === shiftDate(day.localDate, -1);
    const streakLength = getStreakLength(day, isConsecutive ? precedingDay : undefined);
    result.push({ ...day, streakLength });
  }
  return result;
}

/**
 * Derives the totals of `dates` from their events, then the streak lengths of all later dates
 * and the user's totals. For today's date the cost is independent of the length of the history.
 * Returns the change of the total XP.
 */
export async function recomputeDayTotals(
  sql: Sql,
  userId: string,
  dates: LocalDate[],
): Promise<number> {
  if (dates.length === 0) return 0;
  const eventSums = await sumEventsByDate(sql, userId, dates);
  const previousDate = shiftDate(eventSums[0].localDate, -1);
  const storedDays = await loadDayTotals(sql, userId, previousDate, "9999-12-31");
  const previousDay = storedDays[0]?.localDate === previousDate ? storedDays.shift() : undefined;

  const daysByDate = new Map(storedDays.map((day) => [day.localDate, day]));
  for (const { reviewXp, otherXp, ...sums } of eventSums) {
    daysByDate.set(sums.localDate, { ...sums, xp: capDailyXp(reviewXp, otherXp), streakLength: 0 });
  }
  const sortedDays = [...daysByDate.values()].sort((a, b) => (a.localDate < b.localDate ? -1 : 1));
  const days = assignStreakLengths(sortedDays, previousDay);
  const xpChange = sumField(days, "xp") - sumField(storedDays, "xp");

  await sql.runAsync(
    `REPLACE INTO day_totals (user_id, local_date, xp, goal, review_count, streak_length)
     SELECT ?, value ->> 'localDate', value ->> 'xp', value ->> 'goal', value ->> 'reviewCount',
       value ->> 'streakLength'
     FROM json_each(?)`,
    [userId, JSON.stringify(days)],
  );
  await sql.runAsync(
    `INSERT INTO user_totals (user_id, total_xp, review_count) VALUES (?, ?, ?)
     ON CONFLICT (user_id) DO UPDATE SET
       total_xp = total_xp + excluded.total_xp,
       review_count = review_count + excluded.review_count`,
    [userId, xpChange, sumField(days, "reviewCount") - sumField(storedDays, "reviewCount")],
  );
  return xpChange;
}
