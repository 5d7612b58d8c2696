import { loadDueItems, saveReviewItems } from "../db/reviewItems";
import { clearUndoneReview, markReviewUndone } from "../db/undoneReviews";
import { gradeReviewItem, type Grade } from "../domain/scheduler";
import { createXpEvent } from "../domain/xp";
import { awardXp } from "./awardXp";
import { setClock, toClockState } from "./clockSlice";
import { recordXpAward } from "./progressSlice";
import { recordGrade, removeLastGrade, setReviewItems } from "./reviewSlice";
import type { AppThunk } from "./store";

export function startReview(): AppThunk {
  return async (dispatch, getState, { database, clock }) => {
    const { userId } = getState().account;
    const { now } = clock.getMoment();
    dispatch(setReviewItems(await database.transact((sql) => loadDueItems(sql, userId, now))));
  };
}

export function gradeCurrentCard(grade: Grade): AppThunk {
  return async (dispatch, getState, { database, clock, createUuid }) => {
    const { account, library, progress, review, settings } = getState();
    const { userId } = account;
    const { completedLessons } = progress;
    const moment = clock.getMoment();
    const item = review.items[review.grades.length];

    const award = await database.transact(async (sql) => {
      const gradedItem = gradeReviewItem(item, grade, moment.now, moment.timeZone);
      await saveReviewItems(sql, userId, [gradedItem]);
      const hasEarnedXp = await clearUndoneReview(sql, userId, item.phraseId);
      const events = hasEarnedXp
        ? []
        : [createXpEvent(createUuid(), "review", settings.dailyGoal, moment)];
      return awardXp(sql, { userId, events, library, completedLessons, moment });
    });

    dispatch(setClock(toClockState(moment)));
    dispatch(recordXpAward(award));
    dispatch(recordGrade({ grade, earnedXp: award.earnedXp }));
  };
}

/** The XP event is append-only and stays. The restored item gets a new `updatedAt` to sync. */
export function undoLastGrade(): AppThunk {
  return async (dispatch, getState, { database, clock }) => {
    const { account, review } = getState();
    const item = review.items[review.grades.length - 1];
    const updatedAt = clock.getMoment().now.toISOString();
    await database.transact(async (sql) => {
      await saveReviewItems(sql, account.userId, [{ ...item, updatedAt }]);
      await markReviewUndone(sql, account.userId, item.phraseId);
    });
    dispatch(removeLastGrade());
  };
}
