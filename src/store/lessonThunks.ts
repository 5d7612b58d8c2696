import { saveLessonProgress } from "../db/lessonProgress";
import { closeLessonSession, saveLessonSession } from "../db/lessonSessions";
import { loadDueSummary, loadReviewItems, saveReviewItems } from "../db/reviewItems";
import type { Moment } from "../domain/dates";
import { getLessonKey } from "../domain/lessonProgress";
import { listMistakeIds, scheduleLessonPhrases, type LessonSession } from "../domain/lessonSession";
import type { Lesson } from "../domain/library";
import { createQuiz } from "../domain/quiz";
import { getDueCutoff } from "../domain/scheduler";
import { createXpEvent, getLessonEventId, type DailyGoal, type XpEvent } from "../domain/xp";
import { awardXp } from "./awardXp";
import { setClock, toClockState } from "./clockSlice";
import { predictDueCount } from "./dueCount";
import {
  recordCompletedLesson,
  recordXpAward,
  setDueSummary,
  setLessonSession,
} from "./progressSlice";
import type { AppThunk } from "./store";

export interface LessonResult {
  score: number;
  questionCount: number;
  mistakeIds: string[];
  earnedXp: number;
  hasEarnedLessonXp: boolean;
  newPhraseCount: number;
}

export function saveSession(session: LessonSession): AppThunk {
  return async (dispatch, getState, { database }) => {
    const { userId } = getState().account;
    await database.transact((sql) => saveLessonSession(sql, userId, session));
    dispatch(setLessonSession(session));
  };
}

export function startQuiz(lesson: Lesson, session: LessonSession): AppThunk {
  return (dispatch, getState, { random }) => {
    const { library, settings } = getState();
    const source = {
      lessonPhrases: lesson.phrases,
      categoryPhrases: library.phrases.filter(({ categoryId }) => categoryId === lesson.categoryId),
      language: settings.uiLanguage,
    };
    return dispatch(saveSession({ ...session, questions: createQuiz(source, random) }));
  };
}

function createLessonEvents(
  session: LessonSession,
  score: number,
  dailyGoal: DailyGoal,
  moment: Moment,
  createUuid: () => string,
): XpEvent[] {
  const lessonEventId = getLessonEventId(session.categoryId, session.lessonIndex);
  const events = [createXpEvent(lessonEventId, "lesson", dailyGoal, moment)];
  for (let index = 0; index < score; index++) {
    events.push(createXpEvent(createUuid(), "quiz_correct", dailyGoal, moment));
  }
  if (score === session.questions.length) {
    events.push(createXpEvent(createUuid(), "perfect_quiz", dailyGoal, moment));
  }
  return events;
}

/** Commits lesson progress, review items, XP events and badges in one transaction. */
export function finishLesson(
  lesson: Lesson,
  session: LessonSession,
): AppThunk<Promise<LessonResult>> {
  return async (dispatch, getState, { database, clock, createUuid }) => {
    const { account, library, progress, settings } = getState();
    const { userId } = account;
    const { categoryId, lessonIndex } = lesson;
    const moment = clock.getMoment();
    const clockState = toClockState(moment);
    const mistakeIds = listMistakeIds(session);
    const score = session.questions.length - mistakeIds.length;
    const events = createLessonEvents(session, score, settings.dailyGoal, moment, createUuid);

    const { lessonProgress, award, due, newPhraseCount } = await database.transact(async (sql) => {
      const phraseIds = lesson.phrases.map((phrase) => phrase.id);
      const storedItems = await loadReviewItems(sql, userId, phraseIds);
      const changedItems = scheduleLessonPhrases(lesson, session, storedItems, moment);
      await saveReviewItems(sql, userId, changedItems);
      await closeLessonSession(sql, userId, lesson);
      const storedProgress = await saveLessonProgress(sql, userId, {
        categoryId,
        lessonIndex,
        bestScore: score,
        completedAt: moment.now.toISOString(),
      });
      const completedLessons = {
        ...progress.completedLessons,
        [getLessonKey(lesson)]: storedProgress,
      };
      const dueCutoff = getDueCutoff(moment);
      const gradedDueItems = storedItems.filter(
        ({ phraseId, dueAt }) =>
          dueAt < dueCutoff && changedItems.some((item) => item.phraseId === phraseId),
      );
      const dueCount = predictDueCount(getState(), clockState, gradedDueItems.length);
      return {
        lessonProgress: storedProgress,
        award: await awardXp(sql, { userId, events, library, completedLessons, moment }),
        due: await loadDueSummary(sql, userId, moment, dueCount),
        newPhraseCount: phraseIds.length - storedItems.length,
      };
    });

    dispatch(setClock(clockState));
    dispatch(recordCompletedLesson(lessonProgress));
    dispatch(recordXpAward(award));
    dispatch(setDueSummary(due));
    return {
      score,
      questionCount: session.questions.length,
      mistakeIds,
      earnedXp: award.earnedXp,
      hasEarnedLessonXp: award.insertedEvents.some((event) => event.reason === "lesson"),
      newPhraseCount,
    };
  };
}
