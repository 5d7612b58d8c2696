import { render } from "@testing-library/react-native";
import { Pressable, Text, View } from "react-native";
import { LANGUAGES } from "../../src/domain/content";
import { createLessonSession } from "../../src/domain/lessonSession";
import type { StackParamList, TabParamList } from "../../src/navigation/routes";
import { saveSession } from "../../src/store/lessonThunks";
import type { AppStore } from "../../src/store/store";
import { TEST_EMAIL } from "../accountActions";
import type { FakeApi } from "../fakeApi";
import type { TestDevice } from "../testDevice";
import {
  completeLessons,
  createApi,
  submitCode,
  submitDisplayName,
  submitEmail,
} from "./helpers/account";
import {
  prepareDevice,
  renderApp,
  setExpectedLanguage,
  startApp,
  type AppOptions,
} from "./helpers/app";
import {
  listButtons,
  openProfileRow,
  openTab,
  pressButton,
  pressControl,
  pressElement,
  searchFor,
} from "./helpers/controls";
import { listScreenProblems } from "./helpers/inspection";
import {
  answerQuestions,
  finishLessonYesterday,
  getLessonTitle,
  GREETINGS,
  PHRASES,
  selectAnswer,
} from "./helpers/learning";
import { addBookmarks, openPhraseDetail, pressPhraseRow } from "./helpers/phrases";

const LONG_TEST_TIMEOUT_MS = 300_000;

type ScreenName = Exclude<keyof StackParamList, "Tabs"> | keyof TabParamList;

interface Session {
  api: FakeApi;
  device: TestDevice;
}

async function goBack(count = 1) {
  for (let index = 0; index < count; index++) {
    await pressElement([...listButtons("common.back"), ...listButtons("common.close")][0]);
  }
}

/** Each step leads from the previous screen to its own. The type requires every route. */
const STEPS: Record<ScreenName, (session: Session) => Promise<unknown>> = {
  Welcome: ({ device }) => renderApp(device),
  SignIn: () => pressButton("welcome.signIn"),
  SignInCode: () => submitEmail(),
  DisplayName: async ({ api }) => submitCode(await api.getSignInCode(TEST_EMAIL)),
  VoiceCheck: () => submitDisplayName("Ada"),
  Home: () => pressButton("voiceCheck.confirm"),
  async Review() {
    await pressButton("home.startReview");
    await pressButton("review.reveal");
  },
  async Lesson() {
    await goBack();
    await pressButton("home.continueLesson");
  },
  async Quiz({ device }) {
    await pressButton("lesson.startQuiz");
    await selectAnswer(device, false);
  },
  async QuizSummary({ device }) {
    await pressButton("common.continue");
    await answerQuestions(device, 4, 4);
  },
  Mistakes: () => pressButton("summary.reviewMistakes"),
  async Celebration() {
    await pressButton("common.done");
    await pressButton("common.continue");
  },
  Category: () => pressButton("common.continue"),
  Phrasebook: () => pressElement(listButtons("categories.browse")[0]),
  Listening: () => pressButton("listening.start", { title: getLessonTitle(0) }),
  async Search() {
    await goBack(3);
    await searchFor(PHRASES[0].hanzi);
  },
  PhraseDetail: () => pressPhraseRow(PHRASES[0]),
  ShowPhrase: () => pressButton("phraseDetail.show"),
  async Categories() {
    await goBack(3);
    await openTab("categories");
  },
  Essentials: () => pressButton("phrasebook.essentials"),
  Bookmarks: () => goBack().then(() => pressButton("phrasebook.bookmarks")),
  Sounds: () => goBack().then(() => pressButton("sounds.title")),
  EarTraining: () => pressButton("sounds.trainEar"),
  EarTrainingRound: () => pressButton("earTraining.start"),
  Leaderboard: () => goBack(3).then(() => openTab("leaderboard")),
  Profile: () => openTab("profile"),
  Progress: () => pressButton("progress.title"),
  Achievements: () => goBack().then(() => pressButton("achievements.title")),
  History: () => goBack().then(() => pressButton("history.title")),
  Privacy: () => goBack().then(() => pressButton("privacy.title")),
  Credits: () => goBack().then(() => pressButton("credits.title")),
};

/** Leaves reviews due, a bookmark, and lesson 4 at its last card, one step from a badge. */
async function prepareProgress(store: AppStore, device: TestDevice) {
  device.advanceDays(-1);
  await completeLessons(store, [0, 0, 0]);
  device.advanceDays(1);
  await addBookmarks(store, [PHRASES[0]]);
  await store.dispatch(saveSession({ ...createLessonSession(GREETINGS.lessons[3]), cardIndex: 9 }));
}

test.each(LANGUAGES)(
  "in %s, every screen has complete texts, enough contrast, and a role and a label on each control",
  async (uiLanguage) => {
    setExpectedLanguage(uiLanguage);
    const api = createApi();
    const settings = { uiLanguage, isOnboarded: false };
    const device = await prepareDevice({ api, settings, prepare: prepareProgress });
    const problems: string[] = [];

    for (const [screenName, openScreen] of Object.entries(STEPS)) {
      await openScreen({ api, device });
      problems.push(...listScreenProblems().map((problem) => `${screenName}: ${problem}`));
    }

    expect(problems).toEqual([]);
  },
  LONG_TEST_TIMEOUT_MS,
);

test.each<[string, AppOptions, () => Promise<unknown>]>([
  ["the voice download steps", { hasVoice: false }, () => openProfileRow("voiceCheck.title")],
  ["a card without a voice", { hasVoice: false }, () => pressButton("home.continueLesson")],
  [
    "the letter guide",
    {},
    () => pressButton("home.soundsOfferTitle").then(() => pressButton("sounds.lettersTab")),
  ],
  ["a settings sheet", {}, () => openProfileRow("profile.dailyGoal")],
  [
    "recent searches",
    { settings: { recentSearches: ["taxi"] } },
    () => pressButton("search.title"),
  ],
  [
    "the character sheet",
    {},
    () => openPhraseDetail(PHRASES[0]).then(() => pressControl([...PHRASES[0].hanzi][0])),
  ],
  [
    "a confirmation dialog",
    { prepare: finishLessonYesterday },
    () => openPhraseDetail(PHRASES[0]).then(() => pressButton("phraseDetail.reset")),
  ],
  [
    "a form with an error",
    {},
    () => openProfileRow("profile.createAccount").then(() => submitEmail("ada")),
  ],
])("the same holds for %s", async (_name, options, openState) => {
  await startApp(options);
  await openState();
  expect(listScreenProblems()).toEqual([]);
});

test("the inspection reports each kind of problem", () => {
  const missingText = '[missing "en.title" translation]';
  render(
    <View style={{ backgroundColor: "#222222" }}>
      <Pressable onPress={jest.fn()} aria-label="Save" />
      <Pressable onPress={jest.fn()} role="button" />
      <Text>{missingText}</Text>
      <Text style={{ color: "#888888" }}>Hint</Text>
    </View>,
  );
  expect(listScreenProblems()).toEqual([
    "no role: Save",
    "a control has no label",
    `missing text: ${missingText}`,
    'low contrast: "Hint" in #888888 on #222222',
  ]);
});
