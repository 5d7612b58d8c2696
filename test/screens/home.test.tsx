import { screen } from "@testing-library/react-native";
import { createMoment } from "../domainFactories";
import { completeLesson } from "../storeActions";
import { getTranslator, setAppState, skipTime, startApp, translate } from "./helpers/app";
import { getButton, getMessage, openProfileRow, pressButton } from "./helpers/controls";
import {
  finishLessonYesterday,
  getCaughtUpText,
  getLessonTitle,
  GREETINGS,
} from "./helpers/learning";

describe("Home", () => {
  test("a new learner has Start review disabled, with a hint", async () => {
    await startApp();
    expect(getButton("home.startReview")).toBeDisabled();
    expect(getMessage("home.noReviewsYet")).toBeOnTheScreen();
  });

  test("with nothing due it says All caught up and when the next review is", async () => {
    await startApp({ prepare: (store) => completeLesson(store) });
    expect(getButton("home.startReview")).toBeDisabled();
    expect(screen.getByText(getCaughtUpText(translate("common.tomorrow")))).toBeOnTheScreen();
  });

  test("a finished lesson shows in the goal ring, the category tile and Continue lesson", async () => {
    await startApp({ prepare: (store) => completeLesson(store, { score: 3 }) });
    const tile = { name: GREETINGS.names.en, percent: "25%" };
    expect(
      screen.getByLabelText(translate("home.goalLabel", { xp: 16, goal: 20 })),
    ).toBeOnTheScreen();
    expect(getButton("categories.tileLabel", tile)).toBeOnTheScreen();
    expect(getButton("home.continueLesson")).toHaveTextContent(getLessonTitle(1), { exact: false });
  });

  test("it refreshes when the app returns to the foreground", async () => {
    const device = await startApp({ prepare: (store) => completeLesson(store) });
    await setAppState("background");
    device.advanceDays(1);
    await setAppState("active");
    expect(getButton("home.dueCount", { count: 10 })).toBeEnabled();
  });

  test("after a flight east, the reviews of the local date can start in the morning", async () => {
    await startApp({
      async prepare(store, device) {
        device.moment = createMoment("2027-01-12T09:00:00-05:00", "America/New_York");
        await completeLesson(store);
        device.moment = createMoment("2027-01-13T09:00:00+08:00", "Asia/Hong_Kong");
      },
    });
    await pressButton("home.dueCount", { count: 10 });
    expect(getButton("review.reveal")).toBeEnabled();
  });

  test("it refreshes when midnight passes while it is open", async () => {
    const device = await startApp({ prepare: (store) => completeLesson(store) });
    device.moment.now = new Date("2027-01-14T00:00:01+08:00");
    await skipTime(60_000);
    expect(getButton("home.dueCount", { count: 10 })).toBeEnabled();
    expect(
      screen.getByLabelText(translate("home.goalLabel", { xp: 0, goal: 20 })),
    ).toBeOnTheScreen();
  });
});

describe("progress charts", () => {
  const getForecastBar = (date: string, count: number) =>
    screen.getByLabelText(
      `${getTranslator().formatDate(date, "long")}: ${translate("home.dueCount", { count })}`,
    );
  const getCalendar = (metCount: number, partialCount: number) =>
    screen.getByLabelText(translate("progress.calendarSummary", { metCount, partialCount }));
  const getStage = (stage: "new" | "learning" | "known", count: number) =>
    screen.getByText(`${translate(`progress.stage.${stage}`)}: ${count}`);

  test("each chart has a text equivalent", async () => {
    await startApp({
      async prepare(store, device) {
        await finishLessonYesterday(store, device);
        await completeLesson(store, { lessonIndex: 1, score: 2 });
      },
    });
    await openProfileRow("progress.title");

    expect(getCalendar(1, 1)).toBeOnTheScreen();
    expect(getStage("new", 10)).toBeOnTheScreen();
    expect(getStage("learning", 10)).toBeOnTheScreen();
    expect(getStage("known", 0)).toBeOnTheScreen();
    expect(getForecastBar("2027-01-13", 10)).toBeOnTheScreen();
    expect(getForecastBar("2027-01-14", 10)).toBeOnTheScreen();
    expect(getForecastBar("2027-01-19", 0)).toBeOnTheScreen();
  });

  test("a new learner without a voice sees empty charts and a hint", async () => {
    await startApp({ hasVoice: false });
    await openProfileRow("progress.title");
    expect(getCalendar(0, 0)).toBeOnTheScreen();
    expect(getMessage("home.noReviewsYet")).toBeOnTheScreen();
  });
});
