import { hasErrorCode } from "../api/errors";
import type { Profile } from "../api/types";
import { deleteUserRows, loadProgressSummary } from "../db/accounts";
import { mergeGuestRows } from "../db/guestMerge";
import { queueSettings } from "../db/pendingSettings";
import { GUEST_ACCOUNT, GUEST_USER_ID, hasProgress, type ProgressSummary } from "../domain/account";
import { normalizeDisplayName } from "../domain/displayName";
import { normalizeCode, normalizeEmail } from "../domain/signIn";
import { pullChanges } from "../sync/pull";
import { pushChanges } from "../sync/push";
import {
  eraseActiveAccount,
  handleSessionError,
  saveAccountChanges,
  switchAccount,
} from "./activeAccountThunks";
import { applyProfileSettings, pickProfileSettings } from "./settingsThunks";
import type { AppThunk } from "./store";
import { syncNow } from "./syncThunks";

/** Serializable and free of tokens, so it can be a navigation parameter. */
export interface PendingSignIn {
  profile: Profile;
}

export interface SignInOutcome {
  needsDisplayName: boolean;
}

export type MergeChoice = "merge" | "keepCloud";

export type VerificationResult =
  | ({ kind: "signedIn" } & SignInOutcome)
  | {
      kind: "mergeRequired";
      guest: ProgressSummary;
      cloud: ProgressSummary;
      pendingSignIn: PendingSignIn;
    };

/** Cancels sync for the duration of `task`, and syncs the resulting user afterwards. */
function changeAccount<Result>(task: () => Promise<Result>): AppThunk<Promise<Result>> {
  return async (dispatch, _getState, { syncRunner }) => {
    try {
      return await syncRunner.runExclusively(task);
    } finally {
      void dispatch(syncNow());
    }
  };
}

function activateAccount(profile: Profile, choice: MergeChoice): AppThunk<Promise<SignInOutcome>> {
  return async (dispatch, getState, { clock }) => {
    const { id: userId, email, displayName } = profile;
    const isNewAccount = displayName === null && !hasProgress(profile);
    await dispatch(
      switchAccount({ userId, email, displayName, isSessionExpired: false }, async (sql) => {
        if (choice === "merge") await mergeGuestRows(sql, userId, clock.getMoment().now);
        else await deleteUserRows(sql, GUEST_USER_ID);
        if (isNewAccount)
          await queueSettings(sql, userId, pickProfileSettings(getState().settings));
      }),
    );
    await dispatch(applyProfileSettings(profile));
    return { needsDisplayName: displayName === null };
  };
}

export function requestSignInCode(email: string): AppThunk {
  return (_dispatch, getState, { api }) =>
    api.requestCode(normalizeEmail(email), getState().settings.uiLanguage);
}

/** After "mergeRequired", the user is still a guest until `completeSignIn`. */
export function verifySignInCode(
  email: string,
  code: string,
): AppThunk<Promise<VerificationResult>> {
  return async (dispatch, _getState, { api, authSession, database }) => {
    const { user: profile, ...tokens } = await api.verifyCode(
      normalizeEmail(email),
      normalizeCode(code),
    );
    return dispatch(
      changeAccount<VerificationResult>(async () => {
        await authSession.startSession({ ...tokens, userId: profile.id });
        const [guest, stored] = await database.transact(async (sql) => [
          await loadProgressSummary(sql, GUEST_USER_ID),
          await loadProgressSummary(sql, profile.id),
        ]);
        // An earlier sign-out may have left rows of this account that the server has not seen.
        const cloud = {
          totalXp: Math.max(profile.totalXp, stored.totalXp),
          lessonCount: Math.max(profile.lessonCount, stored.lessonCount),
        };
        if (hasProgress(guest) && hasProgress(cloud)) {
          return { kind: "mergeRequired", guest, cloud, pendingSignIn: { profile } };
        }
        return { kind: "signedIn", ...(await dispatch(activateAccount(profile, "merge"))) };
      }),
    );
  };
}

/** Downloads the account's data first. If that fails, the user stays a guest and can retry. */
export function completeSignIn(
  pendingSignIn: PendingSignIn,
  choice: MergeChoice,
): AppThunk<Promise<SignInOutcome>> {
  return (dispatch, getState, services) =>
    dispatch(
      changeAccount(async () => {
        const context = { ...services, userId: pendingSignIn.profile.id };
        const { profile } = await pullChanges(context, getState().library);
        return dispatch(activateAccount(profile, choice));
      }),
    );
}

export function saveDisplayName(name: string): AppThunk {
  return async (dispatch, getState, { api, authSession }) => {
    const { userId } = getState().account;
    try {
      const { displayName } = await authSession.sendAs(userId, (token) =>
        api.updateProfile(token, { displayName: normalizeDisplayName(name) }),
      );
      await dispatch(saveAccountChanges(userId, { displayName }));
    } catch (error) {
      if (hasErrorCode(error, "refresh_token_invalid", "account_deleted")) {
        await dispatch(changeAccount(() => dispatch(handleSessionError(userId, error))));
      }
      throw error;
    }
  };
}

/** What cannot be pushed stays on the device, hidden, until this account signs in again. */
export function signOut(): AppThunk {
  return (dispatch, getState, services) =>
    dispatch(
      changeAccount(async () => {
        const { userId } = getState().account;
        if (userId === GUEST_USER_ID) return;
        try {
          await pushChanges({ ...services, userId });
        } catch (error) {
          if (hasErrorCode(error, "account_deleted")) return dispatch(eraseActiveAccount());
        }
        await dispatch(switchAccount(GUEST_ACCOUNT));
        await services.authSession.endSession();
      }),
    );
}

/** Local data is erased only after the server has confirmed the deletion. */
export function deleteAccount(): AppThunk {
  return (dispatch, getState, { api, authSession }) =>
    dispatch(
      changeAccount(async () => {
        const { userId } = getState().account;
        if (userId === GUEST_USER_ID) return;
        try {
          await authSession.sendAs(userId, api.deleteAccount);
        } catch (error) {
          // `account_deleted` confirms an earlier attempt whose response was lost.
          if (!hasErrorCode(error, "account_deleted")) {
            await dispatch(handleSessionError(userId, error));
            throw error;
          }
        }
        await dispatch(eraseActiveAccount());
      }),
    );
}
