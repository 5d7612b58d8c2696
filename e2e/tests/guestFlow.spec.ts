import { QUESTION_COUNT } from "../../src/domain/quiz";
import type { Device } from "../support/device";
import { expect, test } from "../support/fixtures";
import {
  answerQuestion,
  dismissCelebration,
  expectLessonStatus,
  getLessonRow,
  getPosition,
  gradeCard,
  openCategory,
  readQuestion,
  startAsGuest,
  viewCards,
} from "../support/lessonActions";
import { FIRST_LESSON, FIRST_PHRASE } from "../support/library";
import { goBack } from "../support/navigationActions";

const CARD_COUNT = FIRST_LESSON.phrases.length;

/** Drags one finger across the card with touch events. */
async function swipeCard(device: Device, startX: number, endX: number) {
  const STEP_COUNT = 8;
  await device.waitForIdle();
  const session = await device.page.context().newCDPSession(device.page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: [{ x: startX + ((endX - startX) * step) / STEP_COUNT, y: 220 }],
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("a guest learns a lesson without the API and reviews it the next day", async ({
  offlineDevice: device,
}) => {
  await test.step("only the first lesson is open", async () => {
    await startAsGuest(device);
    await openCategory(device);
    await expectLessonStatus(device, 1, "available");
    await expectLessonStatus(device, 2, "locked");
  });

  await test.step("a card shows characters, Jyutping and meaning", async () => {
    await device.tapControl(getLessonRow(device, 1));
    for (const syllable of FIRST_PHRASE.jyutping.split(" ")) {
      await expect(device.getByLabel(FIRST_PHRASE.hanzi)).toContainText(syllable);
    }
    await expect(device.getByText(FIRST_PHRASE.translations.en)).toBeVisible();
  });

  await test.step("swipes move between cards", async () => {
    await swipeCard(device, 330, 60);
    await expect(getPosition(device, 2, CARD_COUNT)).toBeVisible();
    await swipeCard(device, 60, 330);
    await expect(getPosition(device, 1, CARD_COUNT)).toBeVisible();
    await viewCards(device, FIRST_LESSON);
  });

  await test.step("the quiz resumes at the same question after a restart", async () => {
    await answerQuestion(device, FIRST_LESSON, 1, true);
    await answerQuestion(device, FIRST_LESSON, 2, true);
    const { phrase } = await readQuestion(device, FIRST_LESSON, 3);
    await device.launchApp();
    await device.openRow("home.continueLesson");
    expect(await answerQuestion(device, FIRST_LESSON, 3, true)).toBe(phrase);
  });

  await test.step("a perfect quiz earns 25 XP, a badge and the next lesson", async () => {
    for (let position = 4; position <= QUESTION_COUNT; position++) {
      await answerQuestion(device, FIRST_LESSON, position, true);
    }
    await expect(device.getValue("stats.xpEarned", 25)).toBeVisible();
    await device.tapButton("common.continue");
    await expect(device.getMessage("badges.ding-ding")).toBeVisible();
    await dismissCelebration(device);
    await expectLessonStatus(device, 2, "available");
    await goBack(device);
    await expect(device.getValue("stats.totalXp", 25)).toBeVisible();
  });

  await test.step("the next day, all ten phrases are due and earn 1 XP each", async () => {
    await device.launchApp({ days: 1 });
    await expect(device.getMessage("home.dueCount", { count: CARD_COUNT })).toBeVisible();
    await device.openRow("home.startReview");
    for (let index = 0; index < CARD_COUNT; index++) await gradeCard(device, "good");
    await expect(device.getValue("stats.reviewed", CARD_COUNT)).toBeVisible();
    await device.tapButton("common.done");
    await dismissCelebration(device);
    await expect(device.getValue("stats.totalXp", 25 + CARD_COUNT)).toBeVisible();
    await expect(device.page.getByText(device.translate("review.caughtUp"))).toBeVisible();
  });
});

test("a failed write shows an error, and its retry saves", async ({ offlineDevice: device }) => {
  await startAsGuest(device);
  await device.openRow("home.continueLesson");
  await device.setStorageMode("failing");
  await device.tapButton("common.next");
  await expect(device.getMessage("saveError.title")).toBeVisible();

  await device.setStorageMode(null);
  await device.tapButton("common.retry");
  await expect(getPosition(device, 2, CARD_COUNT)).toBeVisible();
});
