import { fireEvent, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { convertToYale } from "../../src/domain/jyutping";
import { findPhrasesWithCharacter } from "../../src/domain/library";
import { GRADES } from "../../src/domain/scheduler";
import type { MessageKey } from "../../src/i18n/messages";
import { reviewCards } from "../storeActions";
import { listSpokenTexts, restartApp, startApp, translate } from "./helpers/app";
import {
  getButton,
  getHeading,
  getMessage,
  getValue,
  listButtons,
  openProfileRow,
  openTab,
  pressButton,
  pressControl,
  pressElement,
  pressTwice,
  queryMessage,
  searchFor,
  typeText,
} from "./helpers/controls";
import {
  countRows,
  finishLessonYesterday,
  getDisplayedPhrase,
  getLessonRow,
  getLessonTitle,
  getTranslation,
  gradeCards,
  GREETINGS,
  LIBRARY,
  openGreetings,
  PHRASES,
  startAppInReview,
} from "./helpers/learning";
import { addBookmarks, openPhraseDetail, pressPhraseRow, queryPhraseRow } from "./helpers/phrases";

const [PHRASE] = PHRASES;
const getSearchField = () => screen.getByRole("searchbox");

async function openCategoriesLink(key: MessageKey) {
  await openTab("categories");
  await pressButton(key);
}

describe("search", () => {
  test("characters, toneless Jyutping, Yale and the translation each find the phrase", async () => {
    await startApp();
    await pressButton("search.title");
    for (const query of [
      PHRASE.hanzi,
      PHRASE.jyutping.replace(/[\d ]/g, "").toUpperCase(),
      convertToYale(PHRASE.jyutping),
      ` ${getTranslation(PHRASE)} `,
    ]) {
      await typeText("search.title", query);
      expect(queryPhraseRow(PHRASE)).toBeOnTheScreen();
    }
  });

  test("a query without results says No phrases match, and Clear returns to the hint", async () => {
    await startApp();
    await searchFor("%(\\qqqq");
    expect(getHeading("search.noResultsTitle")).toBeOnTheScreen();
    await pressButton("search.clear");
    expect(getHeading("search.introTitle")).toBeOnTheScreen();
  });

  test("the play button of the best match speaks it", async () => {
    const device = await startApp();
    await searchFor(PHRASE.hanzi);
    await pressElement(listButtons("phrase.play")[0]);
    expect(listSpokenTexts(device)).toEqual([PHRASE.hanzi]);
  });

  test("a query whose result was opened is offered again after a restart", async () => {
    const device = await startApp();
    await openPhraseDetail(PHRASE);
    await restartApp(device);
    await pressButton("search.title");

    await pressControl(PHRASE.hanzi);
    expect(getSearchField()).toHaveDisplayValue(PHRASE.hanzi);
    expect(queryPhraseRow(PHRASE)).toBeOnTheScreen();
  });

  test("a submitted query moves to the top of the recent searches, without a duplicate", async () => {
    await startApp({ settings: { recentSearches: ["taxi", "Tea"] } });
    await searchFor("tea");
    fireEvent(getSearchField(), "submitEditing");
    await pressButton("search.clear");
    const rows = screen.getAllByText(/^(tea|taxi)$/i);
    expect(rows.map((row) => row.props.children)).toEqual(["tea", "taxi"]);
  });

  test("recent searches can be cleared", async () => {
    await startApp({ settings: { recentSearches: ["taxi"] } });
    await pressButton("search.title");
    await pressButton("search.clearRecent");
    expect(getHeading("search.introTitle")).toBeOnTheScreen();
  });
});

describe("phrase detail", () => {
  test("it shows the phrase and its note, and links to its category", async () => {
    const phrase = LIBRARY.phrases.find(({ note }) => note)!;
    await startApp();
    await openPhraseDetail(phrase);
    expect(screen.getByText(getTranslation(phrase))).toBeOnTheScreen();
    expect(screen.getByText(phrase.note!.en)).toBeOnTheScreen();

    await pressControl(getLessonTitle(phrase.lessonIndex));
    expect(getLessonRow(0, "available")).toBeOnTheScreen();
  });

  test("a phrase that is not in review says so and offers no reset", async () => {
    await startApp();
    await openPhraseDetail(PHRASE);
    expect(getMessage("phraseDetail.notInReview")).toBeOnTheScreen();
    expect(listButtons("phraseDetail.reset")).toEqual([]);
  });

  describe("of a forgotten phrase", () => {
    beforeEach(async () => {
      await startApp({
        async prepare(store, device) {
          await finishLessonYesterday(store, device);
          await reviewCards(store, 10, GRADES.again);
        },
      });
      await openPhraseDetail(PHRASE);
    });

    test("Cancel in the reset dialog keeps the review status", async () => {
      await pressButton("phraseDetail.reset");
      await pressButton("common.cancel");
      expect(getValue("phraseDetail.nextDue", translate("common.tomorrow"))).toBeOnTheScreen();
      expect(
        getValue("phraseDetail.interval", translate("common.dayCount", { count: 1 })),
      ).toBeOnTheScreen();
      expect(getValue("phraseDetail.lapses", 1)).toBeOnTheScreen();
    });

    test("a reset makes it new and due today", async () => {
      await pressButton("phraseDetail.reset");
      await pressButton("phraseDetail.resetConfirm");
      expect(getValue("phraseDetail.nextDue", translate("phraseDetail.dueNow"))).toBeOnTheScreen();
      expect(getValue("phraseDetail.lapses", 0)).toBeOnTheScreen();

      await pressButton("common.back");
      await pressButton("common.back");
      expect(getButton("home.dueCount", { count: 1 })).toBeEnabled();
    });
  });

  test("a tap on a character speaks it and leads to another phrase that uses it", async () => {
    const [phrase, otherPhrase] = findPhrasesWithCharacter(LIBRARY, "好").filter(
      ({ hanzi }) => hanzi.length > 1,
    );
    const device = await startApp();
    await openPhraseDetail(phrase);
    await pressControl("好");
    expect(listSpokenTexts(device)).toEqual(["好"]);
    expect(queryPhraseRow(phrase)).toBeNull();

    await pressPhraseRow(otherPhrase);
    expect(screen.getByLabelText(otherPhrase.hanzi)).toBeOnTheScreen();
    expect(queryMessage("phraseDetail.otherPhrases", { character: "好" })).toBeNull();
  });

  test("the sheet of a character that no other phrase uses says so", async () => {
    const allCharacters = [...LIBRARY.phrases.map(({ hanzi }) => hanzi).join("")];
    const character = allCharacters.find(
      (text) =>
        /\p{Script=Han}/u.test(text) &&
        allCharacters.indexOf(text) === allCharacters.lastIndexOf(text),
    )!;
    await startApp();
    await openPhraseDetail(findPhrasesWithCharacter(LIBRARY, character)[0]);
    await pressControl(character);
    expect(getMessage("phraseDetail.noOtherPhrases")).toBeOnTheScreen();
  });

  test("Show displays the characters very large, with a play button", async () => {
    const device = await startApp();
    await openPhraseDetail(PHRASE);
    await pressButton("phraseDetail.show");
    const { fontSize } = StyleSheet.flatten(screen.getByText(PHRASE.hanzi).props.style);
    expect(fontSize).toBeGreaterThan(100);
    await pressButton("phrase.play");
    expect(listSpokenTexts(device)).toEqual([PHRASE.hanzi]);
  });
});

describe("history", () => {
  test("when empty, it leads to the categories", async () => {
    await startApp();
    await openProfileRow("history.title");
    expect(getHeading("history.emptyTitle")).toBeOnTheScreen();
    await pressButton("history.chooseLesson");
    expect(getHeading("categories.allCategories")).toBeOnTheScreen();
  });

  test("it groups phrases by date, newest first, and opens their detail", async () => {
    const device = await startAppInReview();
    const phrase = getDisplayedPhrase();
    await gradeCards(1);
    await restartApp(device);
    await openProfileRow("history.title");

    const headings = screen.getAllByRole("heading").map((heading) => heading.props.children);
    expect(headings.slice(1)).toEqual([translate("common.today"), translate("common.yesterday")]);
    await pressPhraseRow(phrase);
    expect(getHeading("phraseDetail.reviewStatus")).toBeOnTheScreen();
  });
});

describe("phrasebook", () => {
  test("a phrase of a locked lesson can be opened, which changes no progress", async () => {
    const device = await startApp();
    await openGreetings();
    await pressElement(listButtons("categories.browse")[0]);
    await pressPhraseRow(GREETINGS.lessons[1].phrases[0]);

    expect(getMessage("phraseDetail.notInReview")).toBeOnTheScreen();
    expect(await countRows(device, "lesson_sessions")).toBe(0);
  });

  test("First week in Hong Kong lists only essential phrases, under their category", async () => {
    await startApp();
    await openCategoriesLink("phrasebook.essentials");
    expect(screen.getByRole("heading", { name: GREETINGS.names.en })).toBeOnTheScreen();
    expect(PHRASES.filter(queryPhraseRow)).toEqual(PHRASES.filter((phrase) => phrase.isEssential));
  });

  test("empty Bookmarks leads to Search", async () => {
    await startApp();
    await openCategoriesLink("phrasebook.bookmarks");
    expect(getHeading("phrasebook.noBookmarksTitle")).toBeOnTheScreen();
    await pressButton("phrasebook.findPhrase");
    expect(getSearchField()).toBeOnTheScreen();
  });

  test("a bookmark set on a lesson card is listed after a restart", async () => {
    const device = await startApp();
    await pressButton("home.continueLesson");
    await pressTwice(getButton("phrase.addBookmark"));
    await restartApp(device);
    await openCategoriesLink("phrasebook.bookmarks");
    expect(queryPhraseRow(PHRASE)).toBeOnTheScreen();
  });

  test("a bookmark removed in the detail is gone on return to the list", async () => {
    await startApp({ prepare: (store) => addBookmarks(store, [PHRASE]) });
    await openCategoriesLink("phrasebook.bookmarks");
    await pressPhraseRow(PHRASE);
    await pressButton("phrase.removeBookmark");
    await pressButton("common.back");
    expect(getHeading("phrasebook.noBookmarksTitle")).toBeOnTheScreen();
  });
});
