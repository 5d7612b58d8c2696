import { selectInterfaceLanguage } from "../domain/language";
import { DEFAULT_SETTINGS, type Settings } from "../domain/settings";
import { mergeSettings } from "./settingsSlice";
import type { AppThunk } from "./store";

const MAX_RECENT_SEARCH_COUNT = 8;

/** Each setting has its own key, so that concurrent writes of different settings both persist. */
function getStorageKey(settingName: string): string {
  return `settings.${settingName}`;
}

export function loadSettings(): AppThunk {
  return async (dispatch, _getState, { keyValueStorage, getLanguageTags }) => {
    const uiLanguage = selectInterfaceLanguage(getLanguageTags());
    const entries = await Promise.all(
      Object.entries({ ...DEFAULT_SETTINGS, uiLanguage }).map(async ([name, defaultValue]) => {
        const storedJson = await keyValueStorage.getItem(getStorageKey(name));
        return [name, storedJson === null ? defaultValue : JSON.parse(storedJson)];
      }),
    );
    dispatch(mergeSettings(Object.fromEntries(entries)));
  };
}

export function saveSettings(changes: Partial<Settings>): AppThunk {
  return async (dispatch, _getState, { keyValueStorage }) => {
    for (const [name, value] of Object.entries(changes)) {
      await keyValueStorage.setItem(getStorageKey(name), JSON.stringify(value));
    }
    dispatch(mergeSettings(changes));
  };
}

export function addRecentSearch(query: string): AppThunk {
  return (dispatch, getState) => {
    const trimmedQuery = query.trim();
    const otherQueries = getState().settings.recentSearches.filter(
      (recentQuery) => recentQuery.toLowerCase() !== trimmedQuery.toLowerCase(),
    );
    const recentSearches = [trimmedQuery, ...otherQueries].slice(0, MAX_RECENT_SEARCH_COUNT);
    return dispatch(saveSettings({ recentSearches }));
  };
}
