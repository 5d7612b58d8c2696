import type { Database } from "../db/database";
import type { ContentPack } from "../domain/content";
import type { RandomSource } from "../domain/random";
import type { Clock } from "./clock";
import type { SpeechService } from "./speech";

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Everything that the app needs from the device. An entry point creates it. */
export interface Services {
  database: Database;
  keyValueStorage: KeyValueStorage;
  bundledPack: ContentPack;
  speech: SpeechService;
  clock: Clock;
  random: RandomSource;
  createUuid(): string;
  getLanguageTags(): string[];
  openVoiceSettings(): Promise<void>;
}
