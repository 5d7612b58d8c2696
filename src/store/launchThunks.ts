import { installBundledPack } from "../db/content";
import { buildLibrary } from "../domain/library";
import { setLibrary } from "./librarySlice";
import { refreshProgress } from "./progressThunks";
import { loadSettings } from "./settingsThunks";
import type { AppThunk } from "./store";
import { refreshVoices } from "./voiceThunks";

/** Resolves when the first screen can render. It waits for neither voices nor the network. */
export function launchApp(): AppThunk {
  return async (dispatch, _getState, { database, bundledPack }) => {
    await dispatch(loadSettings());
    const pack = await database.transact((sql) => installBundledPack(sql, bundledPack));
    dispatch(setLibrary(buildLibrary(pack)));
    await dispatch(refreshProgress());
    void dispatch(refreshVoices());
  };
}

/** Runs when the app returns to the foreground. */
export function resumeApp(): AppThunk {
  return async (dispatch) => {
    void dispatch(refreshVoices());
    await dispatch(refreshProgress());
  };
}
