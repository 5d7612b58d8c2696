import { shallowEqual } from "react-redux";
import type { Profile } from "../api/types";
import { loadPendingSettings, queueSettings } from "../db/pendingSettings";
import { GUEST_USER_ID } from "../domain/account";
import { LANGUAGES } from "../domain/content";
import { selectInterfaceLanguage } from "../domain/language";
import { DEFAULT_SETTINGS, type ProfileSettings, type Settings } from "../domain/settings";
import type { DailyGoal } from "../domain/xp";
import type { KeyValueStorage } from "../platform/services";
import { mergeSettings } from "./settingsSlice";
import type { AppThunk } from "./store";

const MAX_RECENT_SEARCH_COUNT = 8;
const PROFILE_SETTING_NAMES = ["uiLanguage", "dailyGoal", "speechRate"];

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

export function pickProfileSettings(settings: Partial<Settings>): Partial<ProfileSettings> {
  return Object.fromEntries(
    Object.entries(settings).filter(([name]) => PROFILE_SETTING_NAMES.includes(name)),
  );
}

async function writeSettings(storage: KeyValueStorage, changes: Partial<Settings>): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await storage.setItem(getStorageKey(name), JSON.stringify(value));
  }
}

/** A signed-in user's profile settings are also queued for the server. */
export function saveSettings(changes: Partial<Settings>): AppThunk {
  return async (dispatch, getState, { database, keyValueStorage }) => {
    const { userId } = getState().account;
    const profileChanges = pickProfileSettings(changes);
    if (userId === GUEST_USER_ID || Object.keys(profileChanges).length === 0) {
      await writeSettings(keyValueStorage, changes);
    } else {
      // The transaction also orders this write and that of `applyProfileSettings`.
      await database.transact(async (sql) => {
        await queueSettings(sql, userId, profileChanges);
        await writeSettings(keyValueStorage, changes);
      });
    }
    dispatch(mergeSettings(changes));
  };
}

/** Adopts the server's settings, except those with a queued local change. */
export function applyProfileSettings({ id, uiLanguage, dailyGoal, speechRate }: Profile): AppThunk {
  return async (dispatch, getState, { database, keyValueStorage }) => {
    const changes = await database.transact(async (sql) => {
      const settings: ProfileSettings = {
        // A later release may have added a language that this one lacks.
        uiLanguage: LANGUAGES.includes(uiLanguage) ? uiLanguage : getState().settings.uiLanguage,
        dailyGoal: dailyGoal as DailyGoal,
        speechRate,
        ...(await loadPendingSettings(sql, id)),
      };
      if (shallowEqual(settings, pickProfileSettings(getState().settings))) return null;
      await writeSettings(keyValueStorage, settings);
      return settings;
    });
    if (changes) dispatch(mergeSettings(changes));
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
