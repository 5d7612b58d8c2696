import { createLessonSession } from "../src/domain/lessonSession";
import { findLesson } from "../src/domain/library";
import { GRADES, type Grade } from "../src/domain/scheduler";
import { finishLesson, startQuiz } from "../src/store/lessonThunks";
import { gradeCurrentCard, startReview } from "../src/store/reviewThunks";
import { selectSession } from "../src/store/selectors";
import type { AppStore } from "../src/store/store";

/** Finishes a lesson through the store, answering the first `score` questions correctly. */
export async function completeLesson(
  store: AppStore,
  { categoryId = "greetings", lessonIndex = 0, score = 5 } = {},
) {
  const lesson = findLesson(store.getState().library, { categoryId, lessonIndex })!;
  await store.dispatch(startQuiz(lesson, createLessonSession(lesson)));
  const session = selectSession(store.getState(), lesson)!;
  const answerIds = session.questions.map(({ phraseId, optionIds }, index) =>
    index < score ? phraseId : optionIds.find((id) => id !== phraseId)!,
  );
  return store.dispatch(finishLesson(lesson, { ...session, answerIds }));
}

/** Starts a review session and gives up to `cardCount` of its cards the same grade. */
export async function reviewCards(store: AppStore, cardCount = 50, grade: Grade = GRADES.good) {
  await store.dispatch(startReview());
  const gradedCount = Math.min(cardCount, store.getState().review.items.length);
  for (let index = 0; index < gradedCount; index++) await store.dispatch(gradeCurrentCard(grade));
}
