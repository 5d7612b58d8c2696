import { convertToYale } from "../../src/domain/jyutping";
import { findPhrasesWithCharacter } from "../../src/domain/library";
import { DEFAULT_SETTINGS, SLOW_RATE_FACTOR } from "../../src/domain/settings";
import { expect, test } from "../support/fixtures";
import { expectLessonStatus, openCategory, startAsGuest } from "../support/lessonActions";
import { FIRST_CATEGORY, FIRST_PHRASE, LIBRARY } from "../support/library";
import { getPhraseRow, goBack, openSearchResult, typeQuery } from "../support/navigationActions";

const LOCKED_PHRASE = FIRST_CATEGORY.lessons.at(-1)!.phrases.at(-1)!;

test.describe("search", () => {
  test.beforeEach(async ({ offlineDevice: device }) => {
    await startAsGuest(device);
    await device.tapButton("search.title");
  });

  test("finds a phrase by characters, Jyutping, Yale and meaning", async ({
    offlineDevice: device,
  }) => {
    const { hanzi, jyutping, translations } = LOCKED_PHRASE;
    const tonelessJyutping = jyutping.replace(/[\d ]/g, "");
    for (const query of [hanzi, tonelessJyutping, convertToYale(jyutping), translations.en]) {
      await typeQuery(device, "qqqqxxxx");
      await expect(device.getMessage("search.noResultsTitle")).toBeVisible();
      await typeQuery(device, query);
      await expect(getPhraseRow(device, LOCKED_PHRASE), query).toBeInViewport();
    }
  });

  test("offers a used query again after a restart", async ({ offlineDevice: device }) => {
    await openSearchResult(device, LOCKED_PHRASE);
    await device.launchApp();
    await device.tapButton("search.title");
    await device.tapControl(device.getByRole("button", LOCKED_PHRASE.hanzi));
    await expect(getPhraseRow(device, LOCKED_PHRASE)).toBeVisible();
  });
});

test.describe("phrase detail", () => {
  test.beforeEach(async ({ offlineDevice: device }) => {
    await startAsGuest(device, { history: 1 });
    await device.tapButton("search.title");
    await openSearchResult(device, FIRST_PHRASE);
  });

  test("plays the phrase slowly", async ({ offlineDevice: device }) => {
    await device.tapButton("phrase.playSlowly");
    const rate = DEFAULT_SETTINGS.speechRate * SLOW_RATE_FACTOR;
    await expect.poll(() => device.utterances.at(-1)).toEqual({ text: FIRST_PHRASE.hanzi, rate });
  });

  test("speaks a character and leads to other phrases with it", async ({
    offlineDevice: device,
  }) => {
    const [character] = FIRST_PHRASE.hanzi;
    const phrases = findPhrasesWithCharacter(LIBRARY, character);
    const otherPhrase = phrases.find((phrase) => phrase !== FIRST_PHRASE)!;
    await device.tapControl(device.getByRole("button", character));
    await expect.poll(() => device.utterances.at(-1)?.text).toBe(character);
    await device.tapControl(getPhraseRow(device, otherPhrase));
    await expect(device.page.getByRole("dialog")).toBeHidden();
    await expect(device.getByText(otherPhrase.translations.en)).toBeVisible();
  });

  test("resets the phrase's progress after a confirmation", async ({ offlineDevice: device }) => {
    const oneDay = device.translate("common.dayCount", { count: 1 });
    await expect(device.getValue("phraseDetail.interval", oneDay)).toBeVisible();
    await device.tapButton("phraseDetail.reset");
    await device.tapButton("phraseDetail.resetConfirm");
    const notGraded = device.translate("phraseDetail.notGraded");
    await expect(device.getValue("phraseDetail.interval", notGraded)).toBeVisible();
  });

  test("shows the phrase in very large characters", async ({ offlineDevice: device }) => {
    await device.tapButton("phraseDetail.show");
    await device.getButton("common.close").waitFor();
    const characters = device.getByText(FIRST_PHRASE.hanzi);
    await expect(characters).toBeInViewport({ ratio: 1 });
    const fontSize = await characters.evaluate((element) => getComputedStyle(element).fontSize);
    expect(parseFloat(fontSize)).toBeGreaterThan(100);
  });
});

test("a bookmark survives a restart, and removing it empties the list", async ({
  offlineDevice: device,
}) => {
  await startAsGuest(device);
  await device.openRow("home.continueLesson");
  await device.tapButton("phrase.addBookmark");
  await device.getButton("phrase.removeBookmark").waitFor();

  await device.launchApp();
  await device.openTab("categories");
  await device.openRow("phrasebook.bookmarks");
  await device.tapControl(getPhraseRow(device, FIRST_PHRASE));
  await device.tapButton("phrase.removeBookmark");
  await goBack(device);
  await expect(device.getMessage("phrasebook.noBookmarksTitle")).toBeVisible();
});

test("history lists studied phrases under their date and leads to their detail", async ({
  offlineDevice: device,
}) => {
  await startAsGuest(device, { history: 1 });
  await device.openTab("profile");
  await device.openRow("history.title");
  await expect(device.getMessage("common.yesterday")).toBeVisible();
  await device.tapControl(getPhraseRow(device, FIRST_PHRASE));
  await expect(device.getMessage("phraseDetail.reviewStatus")).toBeVisible();
  await expect(device.getByLabel(FIRST_PHRASE.hanzi)).toBeVisible();
});

test("the phrasebook opens a phrase of a locked lesson and changes no progress", async ({
  offlineDevice: device,
}) => {
  await startAsGuest(device);
  await openCategory(device);
  await device.tapButton("categories.browse");
  await getPhraseRow(device, FIRST_PHRASE).waitFor();
  await device.scrollTo("end");
  await device.tapControl(getPhraseRow(device, LOCKED_PHRASE));
  await expect(device.getMessage("phraseDetail.notInReview")).toBeVisible();

  await goBack(device);
  await goBack(device);
  await expectLessonStatus(device, LOCKED_PHRASE.lessonIndex + 1, "locked");
});

test("the first-week list runs from the first essential phrase to the last", async ({
  offlineDevice: device,
}) => {
  const essentials = LIBRARY.phrases.filter((phrase) => phrase.isEssential);
  await startAsGuest(device);
  await device.openTab("categories");
  await device.openRow("phrasebook.essentials");
  await expect(getPhraseRow(device, essentials[0])).toBeInViewport();
  await device.scrollTo("end");
  await expect(getPhraseRow(device, essentials.at(-1)!)).toBeInViewport();
});
