import { loadDueItems, loadDueSummary, saveReviewItems } from "../db/reviewItems";
import { clearUndoneReview, markReviewUndone } from "../db/undoneReviews";
import { gradeReviewItem, type Grade } from "../domain/scheduler";
import { createXpEvent } from "../domain/xp";
import { awardXp } from "./awardXp";
import { setClock, toClockState } from "./clockSlice";
import { predictDueCount } from "./dueCount";
import { recordXpAward, setDueSummary } from "./progressSlice";
import { recordGrade, removeLastGrade, setReviewItems } from "./reviewSlice";
import type { AppThunk } from "./store";

export function startReview(): AppThunk {
  return async (dispatch, getState, { database, clock }) => {
    const { userId } = getState().account;
    const moment = clock.getMoment();
    dispatch(setReviewItems(await database.transact((sql) => loadDueItems(sql, userId, moment))));
  };
}

export function gradeCurrentCard(grade: Grade): AppThunk {
  return async (dispatch, getState, { database, clock, createUuid }) => {
    const { account, library, progress, review, settings } = getState();
    const { userId } = account;
    const { completedLessons } = progress;
    const moment = clock.getMoment();
    const item = review.items[review.grades.length];
    const clockState = toClockState(moment);
    const isLastCard = review.grades.length === review.items.length - 1;

    const { award, due } = await database.transact(async (sql) => {
      const gradedItem = gradeReviewItem(item, grade, moment.now, moment.timeZone);
      await saveReviewItems(sql, userId, [gradedItem]);
      const hasEarnedXp = await clearUndoneReview(sql, userId, item.phraseId);
      const events = hasEarnedXp
        ? []
        : [createXpEvent(createUuid(), "review", settings.dailyGoal, moment)];
      const dueCount = isLastCard ? null : predictDueCount(getState(), clockState, 1);
      return {
        award: await awardXp(sql, { userId, events, library, completedLessons, moment }),
        due: await loadDueSummary(sql, userId, moment, dueCount),
      };
    });

    dispatch(setClock(clockState));
    dispatch(recordXpAward(award));
    dispatch(setDueSummary(due));
    dispatch(recordGrade({ grade, earnedXp: award.earnedXp }));
  };
}

/** The XP event is append-only and stays. The restored item gets a new `updatedAt` to sync. */
export function undoLastGrade(): AppThunk {
  return async (dispatch, getState, { database, clock }) => {
    const { account, review } = getState();
    const item = review.items[review.grades.length - 1];
    const moment = clock.getMoment();
    const due = await database.transact(async (sql) => {
      await saveReviewItems(sql, account.userId, [
        { ...item, updatedAt: moment.now.toISOString() },
      ]);
      await markReviewUndone(sql, account.userId, item.phraseId);
      return loadDueSummary(sql, account.userId, moment);
    });
    dispatch(setDueSummary(due));
    dispatch(removeLastGrade());
  };
}
