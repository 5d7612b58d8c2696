import { ROUND_QUESTION_COUNT } from "../../src/domain/earTraining";
import { getPosition, openCategory, startAsGuest } from "../support/lessonActions";
import { findLongestPhrase, FIRST_PHRASE } from "../support/library";
import { getPhraseRow, goBack, openSearchResult, typeQuery } from "../support/navigationActions";
import { captureScreen, captureToast, test } from "./fixtures";

test("search and phrase detail", async ({ offlineDevice: device }) => {
  const { language } = device;
  await startAsGuest(device, { history: 1 });
  await device.tapButton("search.title");
  await captureScreen(device, "search-empty", device.getMessage("search.introTitle"));
  await typeQuery(device, "qqqqxxxx");
  await captureScreen(device, "search-no-results", device.getMessage("search.noResultsTitle"));
  await typeQuery(device, "mgoi");
  await captureScreen(device, "search-results", device.getButton("phrase.play"));

  await openSearchResult(device, FIRST_PHRASE);
  await device.tapButton("phrase.addBookmark");
  await captureScreen(device, "phrase", device.getButton("phrase.removeBookmark"));
  const [character] = FIRST_PHRASE.hanzi;
  await device.tapControl(device.getByRole("button", character));
  const sheetTitle = device.getMessage("phraseDetail.otherPhrases", { character });
  await captureScreen(device, "phrase-character-sheet", sheetTitle);
  await goBack(device, "common.close");
  await device.tapButton("phraseDetail.reset");
  await captureScreen(device, "phrase-reset-dialog", device.getMessage("phraseDetail.resetTitle"));
  await device.tapButton("phraseDetail.resetConfirm");
  await captureToast(device, "toast-phrase-reset");
  await device.tapButton("phraseDetail.show");
  await captureScreen(device, "show-phrase", device.getButton("common.close"));
  await goBack(device, "common.close");
  await goBack(device);

  const longestPhrases = {
    "longest-translation": findLongestPhrase(({ translations }) => translations[language]),
    "longest-note": findLongestPhrase(({ note }) => note?.[language] ?? ""),
    longest: findLongestPhrase(({ hanzi }) => hanzi),
  };
  for (const [name, phrase] of Object.entries(longestPhrases)) {
    await openSearchResult(device, phrase);
    await captureScreen(device, `phrase-${name}`, device.getButton("phraseDetail.show"));
    await goBack(device);
  }
  await openSearchResult(device, longestPhrases.longest);
  await device.tapButton("phrase.addBookmark");
  await device.tapButton("phraseDetail.show");
  await captureScreen(device, "show-phrase-longest", device.getButton("common.close"));
  await goBack(device, "common.close");
  await goBack(device);
  await device.tapButton("search.clear");
  await captureScreen(device, "search-recent", device.getMessage("search.recent"));
  await goBack(device);

  await device.openTab("categories");
  await device.openRow("phrasebook.bookmarks");
  await captureScreen(device, "bookmarks", getPhraseRow(device, FIRST_PHRASE));
  await device.tapButton("listening.start", { title: device.translate("phrasebook.bookmarks") });
  await captureScreen(device, "listening", device.getButton("listening.pause"));
  await device.tapButton("listening.pause");
  await captureScreen(device, "listening-paused", device.getMessage("listening.status.paused"));
  await device.tapButton("common.next");
  await captureScreen(device, "listening-finished", device.getButton("listening.restart"));
});

test("phrasebook and sounds", async ({ offlineDevice: device }) => {
  await startAsGuest(device);
  await device.openTab("categories");
  await device.openRow("phrasebook.essentials");
  await captureScreen(device, "essentials", device.getButton("phrase.play"));
  await goBack(device);
  await openCategory(device);
  await device.tapButton("categories.browse");
  await captureScreen(device, "phrasebook", getPhraseRow(device, FIRST_PHRASE));
  await goBack(device);
  await goBack(device);

  await device.openRow("sounds.title");
  await captureScreen(device, "sounds-tones", device.getMessage("sounds.tonesIntro"));
  await device.tapRow(device.translate("sounds.lettersTab"), "radio");
  await captureScreen(device, "sounds-letters", device.getMessage("sounds.lettersIntro"));
  await device.tapButton("sounds.trainEar");
  await captureScreen(device, "ear-training", device.getMessage("earTraining.accuracy"));
  await device.tapButton("earTraining.start");
  await captureScreen(device, "ear-training-question", device.getMessage("earTraining.prompt"));
  for (let position = 1; position <= ROUND_QUESTION_COUNT; position++) {
    await getPosition(device, position, ROUND_QUESTION_COUNT).waitFor();
    await device.tapControl(device.page.getByTestId("answer-option").first());
    const hint = device.getMessage("earTraining.compareHint");
    if (position === 1) await captureScreen(device, "ear-training-answer", hint);
    await device.tapButton("common.continue");
  }
  await captureScreen(device, "ear-training-summary", device.getButton("earTraining.again"));
});
