import { screen } from "@testing-library/react-native";
import { saveReviewItems } from "../../src/db/reviewItems";
import { GUEST_USER_ID } from "../../src/domain/account";
import { GRADES, type GradeName } from "../../src/domain/scheduler";
import { completeLesson, reviewCards } from "../storeActions";
import { completeLessons } from "./helpers/account";
import { listAnnouncements, listSpokenTexts, startApp, translate } from "./helpers/app";
import {
  getButton,
  getHeading,
  getMessage,
  getPosition,
  getValue,
  listButtons,
  pressButton,
  pressTwice,
} from "./helpers/controls";
import {
  countRows,
  finishLessonYesterday,
  getCaughtUpText,
  getDisplayedPhrase,
  getTranslation,
  gradeCards,
  loadReviewItem,
  PHRASES,
  startAppInReview,
} from "./helpers/learning";

const getGradeButton = (grade: GradeName) => getButton(`review.grade.${grade}`);

describe("review", () => {
  test("Show answer reveals and announces the meaning, and offers the grades", async () => {
    await startAppInReview();
    const phrase = getDisplayedPhrase();
    expect(screen.queryByText(getTranslation(phrase))).toBeNull();
    expect(listButtons("review.grade.good")).toEqual([]);

    await pressButton("review.reveal");

    expect(screen.getByText(getTranslation(phrase))).toBeOnTheScreen();
    expect(listAnnouncements()).toEqual([`${phrase.hanzi}: ${getTranslation(phrase)}`]);
    expect(getGradeButton("good")).toBeEnabled();
  });

  test("the grade buttons show the intervals that they give", async () => {
    const instant = "2027-01-10T00:00:00.000Z";
    const item = { phraseId: PHRASES[0].id, ease: 2.5, intervalDays: 3, repetitions: 2, lapses: 0 };
    await startAppInReview({
      prepare: (_store, { connection }) =>
        saveReviewItems(connection, GUEST_USER_ID, [
          { ...item, lastGrade: 2, dueAt: instant, updatedAt: instant },
        ]),
    });
    await pressButton("review.reveal");

    for (const [grade, count] of [
      ["again", 1],
      ["hard", 4],
      ["good", 8],
      ["easy", 10],
    ] as const) {
      expect(getGradeButton(grade)).toHaveAccessibleName(
        `${translate(`review.grade.${grade}`)}, ${translate("common.dayCount", { count })}`,
      );
    }
  });

  test("two taps on grades count once", async () => {
    const device = await startAppInReview();
    const phrase = getDisplayedPhrase();
    await pressButton("review.reveal");
    await pressTwice(getGradeButton("easy"), getGradeButton("again"));

    expect(getPosition(2, 10)).toBeOnTheScreen();
    expect(await loadReviewItem(device, phrase.id)).toMatchObject({ lastGrade: GRADES.easy });
    expect(await countRows(device, "xp_events")).toBe(7 + 1);
  });

  test("the summary counts the grades and the XP, and says All caught up", async () => {
    await startAppInReview();
    await gradeCards(3, "again");
    await gradeCards(7, "good");

    expect(getValue("review.grade.again", 3)).toBeOnTheScreen();
    expect(getValue("review.grade.good", 7)).toBeOnTheScreen();
    expect(getValue("stats.xpEarned", 10)).toBeOnTheScreen();
    expect(screen.getByText(getCaughtUpText(translate("common.tomorrow")))).toBeOnTheScreen();
  });

  test("a badge earned in a review is celebrated on the way to Home", async () => {
    await startAppInReview({
      async prepare(store, device) {
        await finishLessonYesterday(store, device);
        await reviewCards(store, 9);
      },
    });
    await gradeCards(1);
    await pressButton("common.done");

    expect(getHeading("badges.fish-ball")).toBeOnTheScreen();
    await pressButton("common.continue");
    expect(getButton("home.startReview")).toBeDisabled();
  });

  test("a session holds 50 cards, and its summary offers the rest", async () => {
    await startAppInReview({
      async prepare(store, device) {
        await completeLessons(store, [5, 5, 5, 5]);
        await completeLesson(store, { categoryId: "numbers", lessonIndex: 0 });
        await completeLesson(store, { categoryId: "numbers", lessonIndex: 1 });
        device.advanceDays(1);
      },
    });
    await gradeCards(50);
    await pressButton("review.reviewMore", { count: 10 });
    expect(getPosition(1, 10)).toBeOnTheScreen();
  });

  test("it says All caught up if nothing is due any more when it opens", async () => {
    const device = await startApp({ prepare: finishLessonYesterday });
    device.advanceDays(-1);
    await pressButton("home.startReview");
    expect(getHeading("review.caughtUp")).toBeOnTheScreen();
  });

  test("leaving early keeps the grades given so far", async () => {
    await startAppInReview();
    await gradeCards(2);
    await pressButton("common.close");
    expect(getButton("home.dueCount", { count: 8 })).toBeEnabled();
  });

  test("undo restores the last card and its schedule", async () => {
    const device = await startAppInReview();
    const phrase = getDisplayedPhrase();
    const item = await loadReviewItem(device, phrase.id);
    expect(getButton("review.undo")).toBeDisabled();
    await gradeCards(1, "again");

    await pressTwice(getButton("review.undo"));

    expect(getDisplayedPhrase()).toBe(phrase);
    expect(getButton("review.undo")).toBeDisabled();
    expect(await loadReviewItem(device, phrase.id)).toEqual({
      ...item,
      updatedAt: expect.any(String),
    });
  });

  test("grading an undone card earns no second XP", async () => {
    await startAppInReview();
    await gradeCards(1);
    await pressButton("review.undo");
    await gradeCards(1);
    await pressButton("common.close");
    expect(getValue("stats.totalXp", 26)).toBeOnTheScreen();
  });
});

describe("review direction", () => {
  test("read shows the characters and stays silent", async () => {
    const device = await startAppInReview();
    expect(getMessage("review.prompt.read")).toBeOnTheScreen();
    expect(screen.getByLabelText(getDisplayedPhrase().hanzi)).toBeOnTheScreen();
    expect(listSpokenTexts(device)).toEqual([]);
  });

  test("listen speaks the phrase and hides it until Show answer", async () => {
    const device = await startAppInReview({ settings: { reviewDirection: "listen" } });
    const [spokenText] = listSpokenTexts(device);
    expect(getMessage("review.prompt.listen")).toBeOnTheScreen();
    expect(screen.queryByLabelText(spokenText)).toBeNull();

    await pressButton("review.reveal");
    expect(getDisplayedPhrase().hanzi).toBe(spokenText);
  });

  test("listen without a voice shows the characters", async () => {
    await startAppInReview({ hasVoice: false, settings: { reviewDirection: "listen" } });
    expect(getMessage("review.prompt.read")).toBeOnTheScreen();
    expect(screen.getByLabelText(getDisplayedPhrase().hanzi)).toBeOnTheScreen();
  });

  test("speak shows the meaning, and neither the characters nor a play button", async () => {
    await startAppInReview({ settings: { reviewDirection: "speak" } });
    expect(getMessage("review.prompt.speak")).toBeOnTheScreen();
    expect(screen.queryByLabelText(getDisplayedPhrase().hanzi)).toBeNull();
    expect(listButtons("phrase.play")).toEqual([]);
  });

  test("autoplay speaks each card once", async () => {
    const device = await startAppInReview({ settings: { isAutoplayEnabled: true } });
    const firstPhrase = getDisplayedPhrase();
    await gradeCards(1);
    expect(listSpokenTexts(device)).toEqual([firstPhrase.hanzi, getDisplayedPhrase().hanzi]);
  });

  test("autoplay in the speak direction waits for Show answer", async () => {
    const device = await startAppInReview({
      settings: { reviewDirection: "speak", isAutoplayEnabled: true },
    });
    expect(listSpokenTexts(device)).toEqual([]);
    await pressButton("review.reveal");
    expect(listSpokenTexts(device)).toEqual([getDisplayedPhrase().hanzi]);
  });
});
