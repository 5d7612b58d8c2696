import { addDays, differenceInHours, format, parseISO, startOfISOWeek } from "date-fns";

/** A calendar date in the form YYYY-MM-DD. Such strings sort chronologically. */
export type LocalDate = string;

/** An instant and the device's time zone at that instant. */
export interface Moment {
  now: Date;
  timeZone: string;
}

const LOCAL_DATE_FORMAT = "yyyy-MM-dd";
const QUARTER_HOUR_MS = 15 * 60 * 1000;
/** UTC offsets are multiples of a quarter hour, from UTC-12 to UTC+14. */
const EARLIEST_MIDNIGHT_QUARTER = -14 * 4;
const LATEST_MIDNIGHT_QUARTER = 12 * 4;

type DateReader = (instant: Date) => LocalDate;

const dateReadersByTimeZone = new Map<string, DateReader>();
/** The last result of `getStartOfDate`, as an offset from UTC midnight. It rarely changes. */
let lastMidnightQuarter = 0;

function createDateReader(timeZone: string): DateReader {
  try {
    const formatter = new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
    });
    return (instant) => {
      const [month, day, year] = formatter.format(instant).match(/\d+/g) ?? [];
      return `${year}-${month}-${day}`;
    };
  } catch {
    // Hermes throws a RangeError for some valid time zone names; Date still has the offset.
    return (instant) => format(instant, LOCAL_DATE_FORMAT);
  }
}

/** Uses `timeZone` and not Date's local getters, whose offset Hermes caches until a restart. */
export function getLocalDate(instant: Date, timeZone: string): LocalDate {
  const readDate = dateReadersByTimeZone.get(timeZone) ?? createDateReader(timeZone);
  dateReadersByTimeZone.set(timeZone, readDate);
  return readDate(instant);
}

/** Returns the first instant of `date`, also where a clock change skips midnight. */
export function getStartOfDate(date: LocalDate, timeZone: string): Date {
  const utcMidnight = Date.parse(`${date}T00:00:00Z`);
  const toInstant = (quarter: number): Date => new Date(utcMidnight + quarter * QUARTER_HOUR_MS);
  const isBeforeDate = (quarter: number): boolean =>
    getLocalDate(toInstant(quarter), timeZone) < date;
  if (isBeforeDate(lastMidnightQuarter - 1) && !isBeforeDate(lastMidnightQuarter)) {
    return toInstant(lastMidnightQuarter);
  }

  let low = EARLIEST_MIDNIGHT_QUARTER;
  let high = LATEST_MIDNIGHT_QUARTER;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBeforeDate(middle)) low = middle + 1;
    else high = middle;
  }
  lastMidnightQuarter = low;
  return toInstant(low);
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return format(addDays(parseISO(date), dayCount), LOCAL_DATE_FORMAT);
}

export function getMonday(date: LocalDate): LocalDate {
  return format(startOfISOWeek(parseISO(date)), LOCAL_DATE_FORMAT);
}

export function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, offset) => shiftDate(firstDate, offset));
}

/** Returns the whole hours since the start of the local date. */
export function getLocalHour({ now, timeZone }: Moment): number {
  const startOfDate = getStartOfDate(getLocalDate(now, timeZone), timeZone);
  return differenceInHours(now, startOfDate);
}
