import { loadReviewItems } from "../db/reviewItems";
import {
  loadDueTimeCounts,
  loadItemUpdateTimes,
  loadStageCounts,
  type StageCounts,
} from "../db/reviewStatistics";
import { loadDayTotals } from "../db/totals";
import {
  getLocalDate,
  getMonday,
  getStartOfDate,
  listDates,
  shiftDate,
  type LocalDate,
} from "../domain/dates";
import { groupHistoryByDate, type HistoryDay } from "../domain/history";
import type { ReviewItem } from "../domain/scheduler";
import type { DayTotal } from "../domain/streak";
import type { AppThunk } from "./store";

export const CALENDAR_WEEK_COUNT = 12;
const FORECAST_DAY_COUNT = 7;

export interface ForecastDay {
  localDate: LocalDate;
  dueCount: number;
}

export interface LearningStatistics {
  /** The Monday on which the calendar starts. */
  firstDate: LocalDate;
  days: DayTotal[];
  stageCounts: StageCounts;
  /** Starts today; today's count includes overdue items. */
  forecast: ForecastDay[];
}

export function readReviewItem(phraseId: string): AppThunk<Promise<ReviewItem | null>> {
  return async (_dispatch, getState, { database }) => {
    const { userId } = getState().account;
    const items = await database.transact((sql) => loadReviewItems(sql, userId, [phraseId]));
    return items.at(0) ?? null;
  };
}

export function readHistory(): AppThunk<Promise<HistoryDay[]>> {
  return async (_dispatch, getState, { database }) => {
    const { account, library, progress, clock } = getState();
    const items = await database.transact((sql) => loadItemUpdateTimes(sql, account.userId));
    return groupHistoryByDate(items, library, progress.completedLessons, clock.timeZone);
  };
}

export function readLearningStatistics(): AppThunk<Promise<LearningStatistics>> {
  return (_dispatch, getState, { database }) => {
    const { userId } = getState().account;
    const { today, timeZone } = getState().clock;
    const firstDate = shiftDate(getMonday(today), -7 * (CALENDAR_WEEK_COUNT - 1));
    const forecastEnd = getStartOfDate(shiftDate(today, FORECAST_DAY_COUNT), timeZone);

    return database.transact(async (sql) => {
      const forecast = listDates(today, FORECAST_DAY_COUNT).map((localDate) => ({
        localDate,
        dueCount: 0,
      }));
      for (const { dueAt, itemCount } of await loadDueTimeCounts(sql, userId, forecastEnd)) {
        const dueDate = getLocalDate(new Date(dueAt), timeZone);
        const day = forecast.find(({ localDate }) => localDate === dueDate) ?? forecast[0];
        day.dueCount += itemCount;
      }
      return {
        firstDate,
        days: await loadDayTotals(sql, userId, firstDate, today),
        stageCounts: await loadStageCounts(sql, userId),
        forecast,
      };
    });
  };
}
