import type { TokenStorage } from "../api/authSession";
import type { ApiClient } from "../api/client";
import type { Database } from "../db/database";
import type { ContentPack } from "../domain/content";
import type { RandomSource } from "../domain/random";
import type { Clock } from "./clock";
import type { Network } from "./network";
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
  tokenStorage: TokenStorage;
  api: ApiClient;
  network: Network;
  bundledPack: ContentPack;
  speech: SpeechService;
  clock: Clock;
  random: RandomSource;
  createUuid(): string;
  /** Returns the digest of the UTF-8 bytes of `text`, in lowercase hexadecimal. */
  computeSha256(text: string): Promise<string>;
  getLanguageTags(): string[];
  openVoiceSettings(): Promise<void>;
}
