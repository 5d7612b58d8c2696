import { advanceTime, startApp } from "./helpers/app";
import { getPosition, openTab, pressButton, pressElement, typeText } from "./helpers/controls";
import {
  answerQuestions,
  getLessonRow,
  gradeCards,
  openGreetings,
  PHRASES,
  startAppInReview,
  viewAllCards,
} from "./helpers/learning";
import { queryPhraseRow } from "./helpers/phrases";

const mockOnRender = jest.fn();

/** A Profiler reports each commit that touches the screen or any of its descendants. */
function mockProfiledScreen(name: string) {
  const { createElement, Profiler } = jest.requireActual("react");
  const exportName = `${name}Screen`;
  const Screen = jest.requireActual(`../../src/screens/${exportName}`)[exportName];
  return {
    [exportName]: (props: object) =>
      createElement(Profiler, { id: name, onRender: mockOnRender }, createElement(Screen, props)),
  };
}

jest.mock("../../src/screens/HomeScreen", () => mockProfiledScreen("Home"));
jest.mock("../../src/screens/CategoriesScreen", () => mockProfiledScreen("Categories"));
jest.mock("../../src/screens/CategoryScreen", () => mockProfiledScreen("Category"));

const listRenderedScreens = () => [...new Set(mockOnRender.mock.calls.map(([name]) => name))];

describe("screens behind the current one", () => {
  test("are not re-rendered by a keystroke in Search", async () => {
    await startApp();
    await openTab("categories");
    await pressButton("search.title");
    await advanceTime(1000);
    expect(listRenderedScreens()).toEqual(["Home", "Categories"]);
    mockOnRender.mockClear();

    await typeText("search.title", PHRASES[0].hanzi);

    expect(queryPhraseRow(PHRASES[0])).toBeOnTheScreen();
    expect(listRenderedScreens()).toEqual([]);
  });

  test("are not re-rendered by a tap in a quiz", async () => {
    const device = await startApp();
    await openGreetings();
    await pressElement(getLessonRow(0, "available"));
    await viewAllCards();
    await advanceTime(1000);
    expect(listRenderedScreens()).toEqual(["Home", "Category"]);
    mockOnRender.mockClear();

    await answerQuestions(device, 1, 2);

    expect(getPosition(3, 5)).toBeOnTheScreen();
    expect(listRenderedScreens()).toEqual([]);
  });

  test("are not re-rendered by grading a card", async () => {
    await startAppInReview();
    await advanceTime(1000);
    expect(listRenderedScreens()).toEqual(["Home"]);
    mockOnRender.mockClear();

    await gradeCards(2);

    expect(getPosition(3, 10)).toBeOnTheScreen();
    expect(listRenderedScreens()).toEqual([]);
  });
});
