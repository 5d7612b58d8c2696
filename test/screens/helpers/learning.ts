import { screen } from "@testing-library/react-native";
import { loadLessonSessions } from "../../../src/db/lessonSessions";
import { loadActiveAccount } from "../../../src/db/accounts";
import { loadReviewItems } from "../../../src/db/reviewItems";
import type { Phrase } from "../../../src/domain/content";
import { createLessonSession } from "../../../src/domain/lessonSession";
import { buildLibrary } from "../../../src/domain/library";
import { QUESTION_COUNT, type QuestionType } from "../../../src/domain/quiz";
import type { GradeName } from "../../../src/domain/scheduler";
import { startQuiz } from "../../../src/store/lessonThunks";
import type { AppStore } from "../../../src/store/store";
import { completeLesson } from "../../storeActions";
import type { TestDevice } from "../../testDevice";
import { SMALL_PACK } from "../../testPack";
import { getTranslator, startApp, translate, type AppOptions } from "./app";
import { CONTROL_ROLE, listButtons, pressButton, pressControl, pressElement } from "./controls";

export const LIBRARY = buildLibrary(SMALL_PACK);
export const GREETINGS = LIBRARY.categories[0];
/** The phrases of the first greetings lesson. */
export const PHRASES = GREETINGS.lessons[0].phrases;

export const getTranslation = (phrase: Phrase) => phrase.translations[getTranslator().language];

export const getLessonTitle = (lessonIndex: number) =>
  GREETINGS.lessonTitles[lessonIndex][getTranslator().language];

export function getLessonRow(
  lessonIndex: number,
  status: "locked" | "available" | "completed",
  score = 5,
) {
  const name = [
    translate("common.lessonNumber", { number: lessonIndex + 1 }),
    getLessonTitle(lessonIndex),
    translate(`categories.status.${status}`, { score, total: QUESTION_COUNT }),
  ].join(", ");
  return screen.getByRole("button", { name });
}

/** On Home, the category's tile follows the "Continue lesson" card. */
export async function openGreetings() {
  const name = GREETINGS.names[getTranslator().language];
  await pressElement(screen.getAllByRole("button", { name }).at(-1)!);
}

/** Moves from the first card of a lesson to its first question. */
export async function viewAllCards() {
  for (let index = 1; index < PHRASES.length; index++) await pressButton("common.next");
  await pressButton("lesson.startQuiz");
}

export async function openQuiz() {
  await pressButton("home.continueLesson");
  await viewAllCards();
}

/** Starts the app and resumes the first lesson at its first question. */
export async function startAppInQuiz(options: AppOptions = {}) {
  const [lesson] = GREETINGS.lessons;
  const device = await startApp({
    ...options,
    prepare: (store) => store.dispatch(startQuiz(lesson, createLessonSession(lesson))),
  });
  await pressButton("home.continueLesson");
  return device;
}

export async function loadSession(device: TestDevice) {
  const { userId } = await loadActiveAccount(device.connection);
  return (await loadLessonSessions(device.connection, userId))[0];
}

export async function loadReviewItem(device: TestDevice, phraseId: string) {
  const { userId } = await loadActiveAccount(device.connection);
  return (await loadReviewItems(device.connection, userId, [phraseId]))[0];
}

export async function countRows(device: TestDevice, table: string) {
  return (await device.connection.getAllAsync(`SELECT * FROM ${table}`, [])).length;
}

/** Returns the current question's phrase, its right option and a wrong one. */
export async function loadQuestion(device: TestDevice) {
  const { questions, questionIndex } = await loadSession(device);
  const { type, phraseId, optionIds } = questions[questionIndex];
  const phrase = LIBRARY.phrasesById[phraseId]!;
  const distractor = LIBRARY.phrasesById[optionIds.find((id) => id !== phraseId)!]!;
  const getOption = (option: Phrase) =>
    screen.queryByRole(CONTROL_ROLE, { name: option.hanzi }) ??
    screen.getByRole(CONTROL_ROLE, { name: getTranslation(option) });
  return {
    type,
    phrase,
    getRightOption: () => getOption(phrase),
    getWrongOption: () => getOption(distractor),
  };
}

/** Selects an option and returns the phrase that was asked. */
export async function selectAnswer(device: TestDevice, isCorrect: boolean) {
  const { phrase, getRightOption, getWrongOption } = await loadQuestion(device);
  await pressElement(isCorrect ? getRightOption() : getWrongOption());
  return phrase;
}

/** Answers the first `score` questions correctly, and returns the phrases that were asked. */
export async function answerQuestions(device: TestDevice, score = 5, count = QUESTION_COUNT) {
  const askedPhrases: Phrase[] = [];
  for (let index = 0; index < count; index++) {
    askedPhrases.push(await selectAnswer(device, index < score));
    await pressButton("common.continue");
  }
  return askedPhrases;
}

export async function advanceToQuestion(device: TestDevice, type: QuestionType) {
  while ((await loadQuestion(device)).type !== type) await answerQuestions(device, 1, 1);
  return loadQuestion(device);
}

/** Moves from the quiz summary, through any Celebration, to Home. */
export async function returnHomeFromSummary() {
  while (listButtons("common.continue").length > 0) await pressButton("common.continue");
  await pressButton("common.back");
}

/** A `prepare` option: the first lesson was finished yesterday with 5/5, so ten items are due. */
export async function finishLessonYesterday(store: AppStore, device: TestDevice) {
  device.advanceDays(-1);
  await completeLesson(store);
  device.advanceDays(1);
}

/** Returns the phrase of the first lesson whose characters or meaning the card shows. */
export function getDisplayedPhrase() {
  const phrases = PHRASES.filter(
    (phrase) => screen.queryByLabelText(phrase.hanzi) ?? screen.queryByText(getTranslation(phrase)),
  );
  expect(phrases).toHaveLength(1);
  return phrases[0];
}

export async function startAppInReview(options: AppOptions = {}) {
  const device = await startApp({ prepare: finishLessonYesterday, ...options });
  await pressButton("home.startReview");
  return device;
}

export async function gradeCards(cardCount: number, grade: GradeName = "good") {
  for (let index = 0; index < cardCount; index++) {
    await pressButton("review.reveal");
    await pressControl(translate(`review.grade.${grade}`));
  }
}

export function getCaughtUpText(date: string) {
  return `${translate("review.caughtUp")} · ${translate("review.nextDue", { date })}`;
}
