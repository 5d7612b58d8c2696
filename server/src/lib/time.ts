export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addMilliseconds(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}

export function formatUtcDate(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

/** Returns the Monday of the UTC week that contains `instant`, as YYYY-MM-DD. */
export function getWeekStart(instant: Date): string {
  const daysSinceMonday = (instant.getUTCDay() + 6) % 7;
  return formatUtcDate(addMilliseconds(instant, -daysSinceMonday * DAY_MS));
}

export function getWeekEnd(instant: Date): Date {
  return addMilliseconds(new Date(getWeekStart(instant)), 7 * DAY_MS);
}
