import { loadActiveAccount } from "../db/accounts";
import { installBundledPack } from "../db/content";
import { enrollPhrasesForAllUsers } from "../db/enrollPhrases";
import { GUEST_USER_ID } from "../domain/account";
import { buildLibrary } from "../domain/library";
import { setAccount } from "./accountSlice";
import { updateContent } from "./contentThunks";
import { setLibrary } from "./librarySlice";
import { refreshProgress } from "./progressThunks";
import { loadSettings } from "./settingsThunks";
import type { AppThunk } from "./store";
import { refreshSyncState, syncNow } from "./syncThunks";
import { refreshVoices } from "./voiceThunks";

function loadStoredState(): AppThunk {
  return async (dispatch, _getState, { database, bundledPack, clock }) => {
    await dispatch(loadSettings());
    const { pack, account } = await database.transact(async (sql) => {
      const installedPack = await installBundledPack(sql, bundledPack);
      if (installedPack === bundledPack) await enrollPhrasesForAllUsers(sql, clock.getMoment());
      return { pack: installedPack, account: await loadActiveAccount(sql) };
    });
    dispatch(setAccount(account));
    dispatch(setLibrary(buildLibrary(pack)));
    await dispatch(refreshProgress());
  };
}

/** Resolves when the first screen can render. It waits for neither voices nor the network. */
export function launchApp(): AppThunk {
  return async (dispatch, getState, { authSession, syncRunner, syncTriggers }) => {
    let contentCheck: Promise<boolean> | undefined;
    syncTriggers.startTriggers({
      onSyncDue: () => void dispatch(syncNow()),
      onReconnect() {
        void dispatch(syncNow());
        contentCheck = contentCheck?.then((isCurrent) => isCurrent || dispatch(updateContent()));
      },
    });
    await syncRunner.runExclusively(() => dispatch(loadStoredState()));

    if (getState().account.userId === GUEST_USER_ID) {
      // The iOS keychain outlives a reinstall. A failure is harmless: a guest sends no tokens.
      authSession.endSession().catch(() => undefined);
    }
    void dispatch(refreshVoices());
    void dispatch(refreshSyncState());
    if (!syncTriggers.isStarted()) return;
    void dispatch(syncNow());
    contentCheck = dispatch(updateContent());
  };
}

/** Runs when the app returns to the foreground. */
export function resumeApp(): AppThunk {
  return async (dispatch) => {
    void dispatch(refreshVoices());
    void dispatch(syncNow());
    await dispatch(refreshProgress());
  };
}

/** Stops sync, its timers and the network listener until the next `launchApp`. */
export function stopApp(): AppThunk<void> {
  return (_dispatch, _getState, { syncRunner, syncTriggers }) => {
    syncTriggers.stopTriggers();
    syncRunner.cancelRuns();
  };
}
