import {
  completeSignIn,
  requestSignInCode,
  verifySignInCode,
  type MergeChoice,
} from "../src/store/accountThunks";
import type { AppStore } from "../src/store/store";
import { syncNow } from "../src/store/syncThunks";

/** The fake API or a test server. */
export interface CodeSource {
  getSignInCode(email: string): Promise<string>;
}

export const TEST_EMAIL = "ada@example.com";

/** Requests a code and enters it. */
export async function enterSignInCode(store: AppStore, api: CodeSource, email = TEST_EMAIL) {
  await store.dispatch(requestSignInCode(email));
  return store.dispatch(verifySignInCode(email, await api.getSignInCode(email)));
}

/** Signs in, answers the merge dialog if there is one, and waits for a sync. */
export async function signIn(
  store: AppStore,
  api: CodeSource,
  { email = TEST_EMAIL, choice = "merge" as MergeChoice } = {},
) {
  const result = await enterSignInCode(store, api, email);
  if (result.kind === "mergeRequired") {
    await store.dispatch(completeSignIn(result.pendingSignIn, choice));
  }
  await store.dispatch(syncNow());
}
