import { QUESTION_COUNT } from "../../src/domain/quiz";
import { GRADE_NAMES } from "../../src/domain/scheduler";
import {
  getLessonRow,
  getPosition,
  gradeCard,
  openCategory,
  readQuestion,
  startAsGuest,
  takeLesson,
  viewCards,
} from "../support/lessonActions";
import { FIRST_LESSON, FIVE_YEAR_DAY_COUNT, MONTH_DAY_COUNT } from "../support/library";
import { chooseSetting, goBack } from "../support/navigationActions";
import { captureScreen, captureToast, test } from "./fixtures";

const QUESTION_NAMES = {
  charactersToMeaning: "quiz-characters",
  meaningToCharacters: "quiz-meaning",
  audioToMeaning: "quiz-audio",
  jyutpingToCharacters: "quiz-jyutping",
};

test("first lesson and review", async ({ offlineDevice: device }) => {
  await startAsGuest(device);
  await openCategory(device);
  await captureScreen(device, "category-new", getLessonRow(device, 1));
  await device.tapControl(getLessonRow(device, 2));
  await captureToast(device, "toast-lesson-locked");
  await device.tapControl(getLessonRow(device, 1));
  await captureScreen(device, "lesson", device.getButton("common.next"));
  await viewCards(device, FIRST_LESSON);

  for (let position = 1; position <= QUESTION_COUNT; position++) {
    const question = await readQuestion(device, FIRST_LESSON, position);
    await captureScreen(device, QUESTION_NAMES[question.type], question.correctOption);
    const verdict = position % 2 === 1 ? "correct" : "incorrect";
    await device.tapControl(question[`${verdict}Option`]);
    if (position <= 2) {
      await captureScreen(device, `quiz-${verdict}`, device.getMessage(`quiz.${verdict}`));
    }
    await device.tapButton("common.continue");
  }
  await captureScreen(device, "quiz-summary", device.getMessage("summary.mistakes"));
  await device.tapButton("summary.reviewMistakes");
  await captureScreen(device, "mistakes", getPosition(device, 1, 2));
  await goBack(device, "common.close");
  await device.tapButton("common.continue");
  await captureScreen(device, "celebration", device.getMessage("achievements.badgeUnlocked"));
  await goBack(device, "common.continue");
  await takeLesson(device, FIRST_LESSON);
  await captureScreen(device, "quiz-summary-perfect", device.getMessage("summary.perfectQuiz"));
  await goBack(device, "common.continue");
  await goBack(device);
  await captureScreen(device, "home-caught-up", device.getMessage("home.startReview"));

  await device.launchApp({ days: 1 });
  await device.openRow("home.startReview");
  await captureScreen(device, "review-question", device.getButton("review.reveal"));
  await device.tapButton("review.reveal");
  await captureScreen(device, "review-answer", device.getMessage("review.gradePrompt"));
  await device.openRow("review.grade.good");
  for (let index = 1; index < FIRST_LESSON.phrases.length; index++) {
    await gradeCard(device, GRADE_NAMES[index % GRADE_NAMES.length]);
  }
  await captureScreen(device, "review-summary", device.getMessage("stats.reviewed"));
});

test("a month of history", async ({ offlineDevice: device }) => {
  await startAsGuest(device, { history: MONTH_DAY_COUNT });
  await captureScreen(device, "home", device.getMessage("home.startReview"));
  await device.openTab("profile");
  await device.openRow("progress.title");
  await captureScreen(device, "progress", device.getMessage("progress.stages"));
  await goBack(device);
  await device.openRow("achievements.title");
  await captureScreen(device, "achievements", device.getMessage("badges.ding-ding"));
  await goBack(device);
  await device.openRow("history.title");
  await captureScreen(device, "history", device.getMessage("common.yesterday"));
  await goBack(device);

  for (const direction of ["listen", "speak"] as const) {
    await chooseSetting(device, "profile.reviewDirection", `profile.directionName.${direction}`);
    await device.openTab("home");
    await device.openRow("home.startReview");
    const prompt = device.getMessage(`review.prompt.${direction}`);
    await captureScreen(device, `review-${direction}`, prompt);
    await goBack(device, "common.close");
  }
  for (const romanization of ["yale", "hidden"] as const) {
    await chooseSetting(device, "profile.romanization", `profile.romanizationName.${romanization}`);
    await device.openTab("home");
    await device.openRow("home.continueLesson");
    await captureScreen(device, `lesson-${romanization}`, device.getButton("common.next"));
    await goBack(device, "common.close");
  }
});

test("five years of history", async ({ offlineDevice: device }) => {
  await startAsGuest(device, { history: FIVE_YEAR_DAY_COUNT });
  await captureScreen(device, "home-large-numbers", device.getMessage("home.allLessonsDone"));
  await openCategory(device);
  await captureScreen(device, "category-completed", getLessonRow(device, 1));
  await goBack(device);
  await device.openTab("profile");
  await captureScreen(device, "profile-large-numbers", device.getMessage("stats.bestStreak"));
  await device.openRow("progress.title");
  await captureScreen(device, "progress-large-numbers", device.getMessage("progress.stages"));
  await goBack(device);
  await device.openRow("achievements.title");
  await captureScreen(device, "achievements-unlocked", device.getMessage("badges.ding-ding"));
});
