import { buildLibrary } from "../domain/library";
import { installPublishedPack } from "../sync/contentUpdate";
import { setLibrary } from "./librarySlice";
import { refreshProgress } from "./progressThunks";
import type { AppThunk } from "./store";

/** Resolves to whether the installed pack is now current. A failure is silent. */
export function updateContent(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, services) => {
    try {
      const pack = await installPublishedPack(services, getState().library.version);
      if (pack) {
        dispatch(setLibrary(buildLibrary(pack)));
        await dispatch(refreshProgress());
      }
      return true;
    } catch {
      return false;
    }
  };
}
