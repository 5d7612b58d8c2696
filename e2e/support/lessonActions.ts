import { expect } from "@playwright/test";
import type { Lesson } from "../../src/domain/library";
import { QUESTION_COUNT, QUESTION_TYPES } from "../../src/domain/quiz";
import type { GradeName } from "../../src/domain/scheduler";
import { matchPrefix, type Device, type Switches } from "./device";
import { FIRST_CATEGORY, FIRST_LESSON } from "./library";

/** Goes from a fresh installation to Home. */
export async function startAsGuest(device: Device, switches: Switches = {}) {
  await device.launchApp(switches);
  await device.tapButton("welcome.continueAsGuest");
  await device.tapButton(switches.voices === "none" ? "common.skip" : "voiceCheck.confirm");
  await device.getMessage("home.startReview").waitFor();
}

/** Finds the "3 / 10" of a lesson, quiz or review. */
export function getPosition(device: Device, position: number, total: number) {
  return device.getByText(`${position} / ${total}`);
}

export function getLessonRow(device: Device, lessonNumber: number) {
  const label = device.translate("common.lessonNumber", { number: lessonNumber });
  return device.getByRole("button", matchPrefix(`${label},`));
}

export async function expectLessonStatus(
  device: Device,
  lessonNumber: number,
  status: "available" | "locked",
) {
  const pattern = new RegExp(`, ${device.translate(`categories.status.${status}`)}$`);
  await expect(getLessonRow(device, lessonNumber)).toHaveAccessibleName(pattern);
}

export async function openCategory(device: Device, category = FIRST_CATEGORY) {
  await device.tapRow(category.names[device.language]);
}

/** Taps through the cards from `firstPosition` on, and starts the quiz. */
export async function viewCards(device: Device, lesson: Lesson, firstPosition = 1) {
  const total = lesson.phrases.length;
  for (let position = firstPosition; position <= total; position++) {
    await getPosition(device, position, total).waitFor();
    await device.tapButton(position < total ? "common.next" : "lesson.startQuiz");
  }
}

/** Plays the audio prompt and returns its text. */
export async function playAudio(device: Device) {
  const previousCount = device.utterances.length;
  await device.tapButton("phrase.play");
  await expect.poll(() => device.utterances.length).toBeGreaterThan(previousCount);
  return device.utterances.at(-1)!.text;
}

/** Works out the right answer from the prompt, as a learner who knows `lesson` would. */
export async function readQuestion(device: Device, lesson: Lesson, position: number) {
  await getPosition(device, position, QUESTION_COUNT).waitFor();
  const instructions = QUESTION_TYPES.map((type) => device.translate(`quiz.prompt.${type}`));
  const heading = device.page.getByRole("heading").last();
  const instruction = (await heading.textContent())!;
  const type = QUESTION_TYPES[instructions.indexOf(instruction)];
  const prompt =
    type === "audioToMeaning"
      ? await playAudio(device)
      : (await heading.locator("..").textContent())!.slice(instruction.length);

  const areOptionsCantonese = type === "meaningToCharacters" || type === "jyutpingToCharacters";
  const options = device.page.getByTestId("answer-option");
  const labels = await options.evaluateAll((elements) =>
    elements.map((option) => option.ariaLabel),
  );
  for (const phrase of lesson.phrases) {
    const translation = phrase.translations[device.language];
    const index = labels.indexOf(areOptionsCantonese ? phrase.hanzi : translation);
    if (index < 0 || ![phrase.hanzi, phrase.jyutping, translation].includes(prompt)) continue;
    const incorrectOption = options.nth((index + 1) % labels.length);
    return { type, phrase, correctOption: options.nth(index), incorrectOption };
  }
  throw new Error(`No option among ${labels.join(" | ")} answers the prompt "${prompt}".`);
}

/** Answers one question, continues, and returns the phrase that was asked. */
export async function answerQuestion(
  device: Device,
  lesson: Lesson,
  position: number,
  isCorrect: boolean,
) {
  const { phrase, correctOption, incorrectOption } = await readQuestion(device, lesson, position);
  await device.tapControl(isCorrect ? correctOption : incorrectOption);
  await device.getMessage(isCorrect ? "quiz.correct" : "quiz.incorrect").waitFor();
  await device.tapButton("common.continue");
  return phrase;
}

/** Goes from the category to the quiz summary. */
export async function takeLesson(device: Device, lesson: Lesson, score = QUESTION_COUNT) {
  await device.tapControl(getLessonRow(device, lesson.lessonIndex + 1));
  await viewCards(device, lesson);
  for (let position = 1; position <= QUESTION_COUNT; position++) {
    await answerQuestion(device, lesson, position, position <= score);
  }
  await device.getMessage("stats.xpEarned").waitFor();
}

export async function dismissCelebration(device: Device) {
  await device.getMessage("achievements.badgeUnlocked").waitFor();
  await device.tapButton("common.continue");
}

/** Goes from Home to the first category, with the first lesson completed and its badge seen. */
export async function completeFirstLesson(device: Device, score = QUESTION_COUNT) {
  await openCategory(device);
  await takeLesson(device, FIRST_LESSON, score);
  await device.tapButton("common.continue");
  await dismissCelebration(device);
}

export async function gradeCard(device: Device, grade: GradeName) {
  await device.tapButton("review.reveal");
  await device.tapRow(`${device.translate(`review.grade.${grade}`)},`);
}
