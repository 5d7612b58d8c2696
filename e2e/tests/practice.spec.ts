import { ROUND_QUESTION_COUNT } from "../../src/domain/earTraining";
import { convertToYale } from "../../src/domain/jyutping";
import { MINIMAL_SETS } from "../../src/domain/tones";
import { LETTER_ENTRIES, TONE_EXAMPLES } from "../../src/screens/sounds/soundExamples";
import type { Device } from "../support/device";
import { expect, test } from "../support/fixtures";
import {
  completeFirstLesson,
  getPosition,
  gradeCard,
  openCategory,
  playAudio,
  startAsGuest,
} from "../support/lessonActions";
import { FIRST_LESSON, FIRST_PHRASE, SECOND_LESSON } from "../support/library";
import { chooseSetting, goBack } from "../support/navigationActions";

const [NEXT_PHRASE] = SECOND_LESSON.phrases;
const CARD_COUNT = FIRST_LESSON.phrases.length;

function expectUtterance(device: Device, text: string) {
  return expect.poll(() => device.utterances.at(-1)?.text).toBe(text);
}

/** Runs the page's timers for longer than a phrase and its pause take. */
async function expectSilence(device: Device) {
  const utteranceCount = device.utterances.length;
  for (let step = 0; step < 3; step++) await device.page.clock.runFor(10_000);
  await device.waitForIdle();
  expect(device.utterances).toHaveLength(utteranceCount);
}

async function openFromHome(device: Device, key: "home.continueLesson" | "home.startReview") {
  await device.openTab("home");
  await device.openRow(key);
}

function findTone(character: string) {
  const entries = MINIMAL_SETS.flatMap(({ characters }) => Object.entries(characters));
  return Number(entries.find(([, candidate]) => candidate === character)![0]);
}

test.describe("sounds guide", () => {
  test("speaks a tone and a letter example", async ({ offlineDevice: device }) => {
    await startAsGuest(device);
    await device.openRow("home.soundsOfferTitle");
    await device.tapRow(device.translate("sounds.toneNumber", { number: 4 }));
    await expectUtterance(device, TONE_EXAMPLES[4]);

    const [{ hanzi }] = LETTER_ENTRIES[0].examples;
    await device.tapRow(device.translate("sounds.lettersTab"), "radio");
    await device.tapRow(hanzi);
    await expectUtterance(device, hanzi);
  });

  test("is offered on Home once", async ({ offlineDevice: device }) => {
    await startAsGuest(device);
    await device.openRow("home.soundsOfferTitle");
    await device.getMessage("sounds.tonesIntro").waitFor();
    await device.launchApp();
    await expect(device.getMessage("home.continueLesson")).toBeVisible();
    await expect(device.getMessage("home.soundsOfferTitle")).toBeHidden();
  });
});

test.describe("ear training", () => {
  test("scores a round and earns no XP", async ({ offlineDevice: device }) => {
    await startAsGuest(device);
    await device.openRow("home.soundsOfferTitle");
    await device.tapButton("sounds.trainEar");
    await device.tapButton("earTraining.start");
    for (let position = 1; position <= ROUND_QUESTION_COUNT; position++) {
      await getPosition(device, position, ROUND_QUESTION_COUNT).waitFor();
      const tone = findTone(await playAudio(device));
      await device.tapRow(device.translate("sounds.toneNumber", { number: tone }));
      await device.tapButton("common.continue");
    }
    const result = { score: ROUND_QUESTION_COUNT, total: ROUND_QUESTION_COUNT };
    await expect(device.getByLabel(device.translate("summary.score", result))).toBeVisible();

    await device.launchApp();
    await expect(device.getValue("stats.totalXp", 0)).toBeVisible();
  });

  test("leads to Voice Check on a device with no voice", async ({ offlineDevice: device }) => {
    await startAsGuest(device, { voices: "none" });
    await device.openRow("home.soundsOfferTitle");
    await device.tapButton("sounds.trainEar");
    await device.tapButton("noVoice.action");
    await expect(device.getMessage("voiceCheck.missingTitle")).toBeVisible();
  });
});

test.describe("with yesterday's lesson due", () => {
  const [firstSyllable] = NEXT_PHRASE.jyutping.split(" ");

  test.beforeEach(({ offlineDevice: device }) => startAsGuest(device, { history: 1 }));

  test("Yale replaces Jyutping on a card", async ({ offlineDevice: device }) => {
    await chooseSetting(device, "profile.romanization", "profile.romanizationName.yale");
    await openFromHome(device, "home.continueLesson");
    await expect(device.getByLabel(NEXT_PHRASE.hanzi)).toContainText(convertToYale(firstSyllable));
    await expect(device.getByText(firstSyllable)).toBeHidden();
  });

  test("hidden romanization appears on a tap", async ({ offlineDevice: device }) => {
    await chooseSetting(device, "profile.romanization", "profile.romanizationName.hidden");
    await openFromHome(device, "home.continueLesson");
    await expect(device.getByLabel(NEXT_PHRASE.hanzi)).not.toContainText(firstSyllable);
    await device.tapButton("phrase.showRomanization");
    await expect(device.getByLabel(NEXT_PHRASE.hanzi)).toContainText(firstSyllable);
  });

  test("autoplay speaks a card as it appears", async ({ offlineDevice: device }) => {
    await device.openTab("profile");
    const autoplaySwitch = device.getByRole("switch", device.translate("profile.autoplay"));
    await device.tapControl(autoplaySwitch);
    await expect(autoplaySwitch).toBeChecked();
    await openFromHome(device, "home.continueLesson");
    await expectUtterance(device, NEXT_PHRASE.hanzi);
  });

  test("the listen direction speaks before it shows characters", async ({
    offlineDevice: device,
  }) => {
    await chooseSetting(device, "profile.reviewDirection", "profile.directionName.listen");
    await openFromHome(device, "home.startReview");
    await expectUtterance(device, FIRST_PHRASE.hanzi);
    await expect(device.getByLabel(FIRST_PHRASE.hanzi)).toBeHidden();
    await device.tapButton("review.reveal");
    await expect(device.getByLabel(FIRST_PHRASE.hanzi)).toBeVisible();
  });

  test("the speak direction shows the meaning first", async ({ offlineDevice: device }) => {
    await chooseSetting(device, "profile.reviewDirection", "profile.directionName.speak");
    await openFromHome(device, "home.startReview");
    await expect(device.getByText(FIRST_PHRASE.translations.en)).toBeVisible();
    await expect(device.getByLabel(FIRST_PHRASE.hanzi)).toBeHidden();
    await device.tapButton("review.reveal");
    await expect(device.getByLabel(FIRST_PHRASE.hanzi)).toBeVisible();
  });

  test("grading a card again after an undo earns no second XP", async ({
    offlineDevice: device,
  }) => {
    await device.openRow("home.startReview");
    await gradeCard(device, "again");
    await device.tapButton("review.undo");
    await expect(device.getByLabel(FIRST_PHRASE.hanzi)).toBeVisible();
    await gradeCard(device, "good");
    await device.getButton("review.reveal").waitFor();
    await goBack(device, "common.close");
    await expect(
      device.getByLabel(device.translate("home.goalLabel", { xp: 1, goal: 20 })),
    ).toBeVisible();
  });
});

test.describe("listening mode", () => {
  test.beforeEach(async ({ offlineDevice: device }) => {
    await device.page.clock.install();
    await startAsGuest(device);
    await openCategory(device);
    await device.tapButton("categories.browse");
    await device.tapButton("listening.start", { title: FIRST_LESSON.title!.en });
  });

  test("moves to the next phrase by itself", async ({ offlineDevice: device }) => {
    const expectedTexts = FIRST_LESSON.phrases.slice(0, 2).map(({ hanzi }) => hanzi);
    // The first utterance is Voice Check's sample.
    await expect
      .poll(() => device.utterances.slice(1, 3).map(({ text }) => text))
      .toEqual(expectedTexts);
  });

  test("stays silent while paused", async ({ offlineDevice: device }) => {
    await device.tapButton("listening.pause");
    await expect(device.getMessage("listening.status.paused")).toBeVisible();
    await expectSilence(device);
  });

  test("stops on leaving", async ({ offlineDevice: device }) => {
    await device.getButton("listening.pause").waitFor();
    await goBack(device, "common.close");
    await expectSilence(device);
  });
});

test("Progress describes a first lesson to screen readers", async ({ offlineDevice: device }) => {
  await startAsGuest(device);
  await completeFirstLesson(device);
  await goBack(device);
  await device.openTab("profile");
  await device.openRow("progress.title");

  const summary = device.translate("progress.calendarSummary", { metCount: 1, partialCount: 0 });
  await expect(device.getByRole("img", summary)).toBeVisible();
  await expect(device.getByText(`${device.translate("progress.stage.new")}: 5`)).toBeVisible();
  await expect(device.getByText(`${device.translate("progress.stage.learning")}: 5`)).toBeVisible();
  const dueText = device.translate("home.dueCount", { count: CARD_COUNT });
  await expect(device.getByRole("img", new RegExp(`: ${dueText}$`))).toBeVisible();
});
