import type { Language } from "./content";
import type { DailyGoal } from "./xp";

export const SPEECH_RATES = [0.5, 0.6, 0.7, 0.8, 0.9, 1] as const;
export const SLOW_RATE_FACTOR = 0.6;
export const ROMANIZATIONS = ["jyutping", "yale", "hidden"] as const;
export const REVIEW_DIRECTIONS = ["read", "listen", "speak"] as const;

export type Romanization = (typeof ROMANIZATIONS)[number];
export type ReviewDirection = (typeof REVIEW_DIRECTIONS)[number];

/** The settings that belong to an account and sync. */
export interface ProfileSettings {
  uiLanguage: Language;
  dailyGoal: DailyGoal;
  speechRate: number;
}

export interface Settings extends ProfileSettings {
  romanization: Romanization;
  reviewDirection: ReviewDirection;
  isAutoplayEnabled: boolean;
  preferredVoiceId: string | null;
  /** Set when the learner skips Voice Check after a listed voice failed to speak Cantonese. */
  isVoiceRejected: boolean;
  isOnboarded: boolean;
  isSoundsGuideOffered: boolean;
  recentSearches: string[];
}

export const DEFAULT_SETTINGS: Settings = {
  uiLanguage: "en",
  dailyGoal: 20,
  speechRate: 0.9,
  romanization: "jyutping",
  reviewDirection: "read",
  isAutoplayEnabled: false,
  preferredVoiceId: null,
  isVoiceRejected: false,
  isOnboarded: false,
  isSoundsGuideOffered: false,
  recentSearches: [],
};
