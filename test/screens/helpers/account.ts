import { fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { saveDisplayName } from "../../../src/store/accountThunks";
import type { AppStore } from "../../../src/store/store";
import { syncNow } from "../../../src/store/syncThunks";
import { signIn, TEST_EMAIL } from "../../accountActions";
import { createFakeApi, type FakeApi } from "../../fakeApi";
import { completeLesson } from "../../storeActions";
import { SMALL_PACK } from "../../testPack";
import { flushUpdates, prepareDevice, renderApp, translate } from "./app";
import { openProfileRow, pressButton, typeText } from "./controls";

export interface LearnerOptions {
  email?: string;
  displayName?: string | null;
  /** One quiz score for each lesson that the learner has finished. */
  scores?: number[];
}

export const createApi = () => createFakeApi(SMALL_PACK);

export async function completeLessons(store: AppStore, scores: number[]) {
  for (const [lessonIndex, score] of scores.entries()) {
    await completeLesson(store, { lessonIndex, score });
  }
}

/** Creates an account on `api` and returns a synced device that is signed in to it. */
export function createLearner(api: FakeApi, options: LearnerOptions = {}) {
  const { email = TEST_EMAIL, displayName = "Ada", scores = [] } = options;
  return prepareDevice({
    api,
    async prepare(store) {
      await signIn(store, api, { email });
      if (displayName) await store.dispatch(saveDisplayName(displayName));
      await completeLessons(store, scores);
      await store.dispatch(syncNow());
    },
  });
}

export async function startSignedInApp(options: LearnerOptions = {}) {
  const api = createApi();
  const device = await createLearner(api, options);
  await renderApp(device);
  return { api, device };
}

export async function submitEmail(email = TEST_EMAIL) {
  await typeText("signIn.emailLabel", email);
  await pressButton("signIn.sendCode");
}

export async function submitCode(code: string) {
  await typeText("signIn.codeLabel", code);
  await pressButton("signIn.title");
}

export async function submitDisplayName(name: string) {
  await typeText("displayName.title", name);
  await pressButton("common.save");
}

export async function signInFromProfile(api: FakeApi) {
  await openProfileRow("profile.createAccount");
  await submitEmail();
  await submitCode(await api.getSignInCode(TEST_EMAIL));
}

export const getRankEntry = (rank: number, name: string, xp: number) =>
  screen.getByLabelText(translate("leaderboard.entryLabel", { rank, name, xp }));

export async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
  await flushUpdates();
}
