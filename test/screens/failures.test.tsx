import { screen } from "@testing-library/react-native";
import * as phraseLayout from "../../src/components/phraseLayout";
import { SPEECH_START_TIMEOUT_MS } from "../../src/platform/speech";
import { completeLesson } from "../storeActions";
import { createApi } from "./helpers/account";
import {
  listAnnouncements,
  prepareDevice,
  renderApp,
  skipTime,
  startApp,
  translate,
} from "./helpers/app";
import {
  getButton,
  getHeading,
  getMessage,
  getPosition,
  getValue,
  openProfileRow,
  openTab,
  pressButton,
  queryMessage,
} from "./helpers/controls";
import {
  answerQuestions,
  countRows,
  finishLessonYesterday,
  getDisplayedPhrase,
  gradeCards,
  loadReviewItem,
  loadSession,
  PHRASES,
  startAppInQuiz,
  startAppInReview,
} from "./helpers/learning";
import { openPhraseDetail, queryPhraseRow } from "./helpers/phrases";

const LESSON_TABLES = ["lesson_progress", "review_items", "xp_events"];
const XP_INSERT_PATTERN = /INTO xp_events/;

describe("a failed write", () => {
  test("at the end of a lesson stores nothing, and the retry stores everything once", async () => {
    const device = await startAppInQuiz();
    const countLessonRows = () => Promise.all(LESSON_TABLES.map((name) => countRows(device, name)));
    device.connection.failingStatementPattern = XP_INSERT_PATTERN;
    await answerQuestions(device, 5);

    expect(getHeading("saveError.title")).toBeOnTheScreen();
    expect(await countLessonRows()).toEqual([0, 0, 0]);
    expect((await loadSession(device)).answerIds).toHaveLength(5);

    device.connection.failingStatementPattern = null;
    await pressButton("common.retry");
    expect(getValue("stats.xpEarned", 25)).toBeOnTheScreen();
    expect(await countLessonRows()).toEqual([1, 10, 7]);
  });

  test("of a grade keeps the card and its schedule", async () => {
    const device = await startAppInReview();
    const phrase = getDisplayedPhrase();
    const item = await loadReviewItem(device, phrase.id);
    device.connection.failingStatementPattern = XP_INSERT_PATTERN;

    await gradeCards(1);
    await pressButton("common.notNow");

    expect(getDisplayedPhrase()).toBe(phrase);
    expect(await loadReviewItem(device, phrase.id)).toEqual(item);
  });

  test("is announced, and shown again if the retry fails too", async () => {
    const device = await startApp();
    await pressButton("home.continueLesson");
    device.connection.failingStatementPattern = /lesson_sessions/;
    await pressButton("common.next");
    expect(listAnnouncements()).toEqual([translate("saveError.title")]);

    await pressButton("common.retry");
    expect(getHeading("saveError.title")).toBeOnTheScreen();
  });

  test("of a setting leaves it unchanged until the retry", async () => {
    const device = await startApp();
    await openTab("profile");
    jest.spyOn(device.keyValueStorage, "setItem").mockRejectedValueOnce(new Error("Disk full"));
    await pressButton("profile.autoplay");
    const name = translate("profile.autoplay");
    expect(screen.getByLabelText(name, { includeHiddenElements: true })).not.toBeChecked();

    await pressButton("common.retry");
    expect(getButton("profile.autoplay")).toBeChecked();
  });
});

describe("a failed read", () => {
  test("at launch offers a retry, which opens the stored progress", async () => {
    const device = await prepareDevice({ prepare: (store) => completeLesson(store) });
    device.connection.failingStatementPattern = /./;
    await renderApp(device);
    expect(getHeading("readError.title")).toBeOnTheScreen();

    device.connection.failingStatementPattern = null;
    await pressButton("common.retry");
    expect(getValue("stats.totalXp", 25)).toBeOnTheScreen();
  });

  test.each([
    ["history.title", "history.emptyTitle"],
    ["progress.title", "progress.stages"],
  ] as const)("on %s offers a retry", async (rowKey, headingKey) => {
    const device = await startApp();
    device.connection.failingStatementPattern = /review_items/;
    await openProfileRow(rowKey);
    expect(getHeading("readError.title")).toBeOnTheScreen();

    device.connection.failingStatementPattern = null;
    await pressButton("common.retry");
    expect(getHeading(headingKey)).toBeOnTheScreen();
  });

  test("of the due items offers a retry", async () => {
    const device = await startApp({ prepare: finishLessonYesterday });
    device.connection.failingStatementPattern = /review_items/;
    await pressButton("home.startReview");

    device.connection.failingStatementPattern = null;
    await pressButton("common.retry");
    expect(getPosition(1, 10)).toBeOnTheScreen();
  });
});

test("a render error shows the crash screen, and Restart keeps the progress", async () => {
  await startApp({ prepare: (store) => completeLesson(store) });
  const renderError = new Error("Injected render error");
  const loggedErrors: unknown[] = [];
  jest.mocked(console.error).mockImplementation((...args) => loggedErrors.push(...args));
  const layoutSpy = jest.spyOn(phraseLayout, "layOutColumns").mockImplementation(() => {
    throw renderError;
  });

  await pressButton("home.continueLesson");
  layoutSpy.mockRestore();

  expect(getHeading("crash.title")).toBeOnTheScreen();
  expect(loggedErrors).toContain(renderError);
  await pressButton("crash.restart");
  expect(getValue("stats.totalXp", 25)).toBeOnTheScreen();
});

test("a phrase that a content update removes while it is open gives way to a message", async () => {
  const api = createApi();
  const device = await prepareDevice({ api });
  device.faults.isOffline = true;
  await renderApp(device);
  await openPhraseDetail(PHRASES[0]);

  api.publishContent({ removedPhraseIds: [PHRASES[0].id] });
  device.reconnect();
  await skipTime(2000);

  expect(getHeading("missingContent.title")).toBeOnTheScreen();
  await pressButton("common.back");
  expect(queryPhraseRow(PHRASES[0])).toBeNull();
});

describe("toasts", () => {
  test("a speech error shows and announces Audio unavailable, for a few seconds", async () => {
    const device = await startApp();
    device.speechEngine.isFailing = true;
    await pressButton("home.continueLesson");
    await pressButton("phrase.play");

    expect(getMessage("toast.audioUnavailable")).toBeOnTheScreen();
    expect(listAnnouncements()).toEqual([translate("toast.audioUnavailable")]);
    await skipTime(5000);
    expect(queryMessage("toast.audioUnavailable")).toBeNull();
  });

  test("speech that never starts shows Audio unavailable", async () => {
    const device = await startApp();
    device.speechEngine.speak = () => {};
    await pressButton("home.continueLesson");
    await pressButton("phrase.play");
    await skipTime(SPEECH_START_TIMEOUT_MS);
    expect(getMessage("toast.audioUnavailable")).toBeOnTheScreen();
  });

  test("device settings that cannot be opened are reported", async () => {
    const device = await prepareDevice({ hasVoice: false });
    const openVoiceSettings = () => Promise.reject(new Error("No activity"));
    await renderApp(device, { ...device.createServices(), openVoiceSettings });
    await openProfileRow("voiceCheck.title");
    await pressButton("voiceCheck.openSettings");
    expect(getMessage("toast.settingsUnavailable")).toBeOnTheScreen();
  });
});
