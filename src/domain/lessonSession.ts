import type { Moment } from "./dates";
import { findLesson, type Lesson, type LessonReference, type Library } from "./library";
import type { Question } from "./quiz";
import { applyQuizAnswer, createUngradedItem, type ReviewItem } from "./scheduler";

/** A lesson in progress. It is stored as JSON after every step. */
export interface LessonSession extends LessonReference {
  cardIndex: number;
  /** Empty until all cards have been viewed. */
  questions: Question[];
  questionIndex: number;
  /** The phrase id chosen for each answered question. */
  answerIds: string[];
  /** Set by "Can't listen now". */
  isListeningDeclined: boolean;
}

export function createLessonSession({ categoryId, lessonIndex }: LessonReference): LessonSession {
  return {
    categoryId,
    lessonIndex,
    cardIndex: 0,
    questions: [],
    questionIndex: 0,
    answerIds: [],
    isListeningDeclined: false,
  };
}

/** Returns false when a content update removed a card or an option that `session` refers to. */
export function isSessionResumable(session: LessonSession, library: Library): boolean {
  const lesson = findLesson(library, session);
  return (
    lesson !== undefined &&
    session.cardIndex < lesson.phrases.length &&
    session.questions.every(({ optionIds }) => optionIds.every((id) => library.phrasesById[id]))
  );
}

export function listMistakeIds({ questions, answerIds }: LessonSession): string[] {
  return questions
    .filter((question, index) => answerIds[index] !== question.phraseId)
    .map((question) => question.phraseId);
}

/** Returns the review items that finishing `session` creates or changes. */
export function scheduleLessonPhrases(
  lesson: Lesson,
  session: LessonSession,
  storedItems: ReviewItem[],
  moment: Moment,
): ReviewItem[] {
  const mistakeIds = listMistakeIds(session);
  return lesson.phrases
    .map(({ id }) => {
      const item = storedItems.find((row) => row.phraseId === id) ?? createUngradedItem(id, moment);
      const wasAsked = session.questions.some((question) => question.phraseId === id);
      return wasAsked ? applyQuizAnswer(item, !mistakeIds.includes(id), moment) : item;
    })
    .filter((item) => !storedItems.includes(item));
}
