import "react-native-get-random-values";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { getLocales } from "expo-localization";
import * as Speech from "expo-speech";
import { openDatabaseAsync } from "expo-sqlite";
import { v4 as createRandomUuid } from "uuid";
import { createApiClient } from "../api/client";
import { createDatabase } from "../db/database";
import { BUNDLED_PACK } from "./bundledPack";
import { deviceClock } from "./clock";
import { deviceNetwork } from "./network";
import type { Services } from "./services";
import { createSpeechService } from "./speech";
import { secureTokenStorage, type TokenStorage } from "./tokenStorage";
import { openVoiceSettings } from "./voiceSettings";

interface DeviceOptions {
  apiUrl: string;
  /** Defaults to the keychain. */
  tokenStorage?: TokenStorage;
}

export function createDeviceServices({
  apiUrl,
  tokenStorage = secureTokenStorage,
}: DeviceOptions): Services {
  return {
    database: createDatabase(() => openDatabaseAsync("hou-lek.db")),
    keyValueStorage: AsyncStorage,
    tokenStorage,
    api: createApiClient(apiUrl),
    network: deviceNetwork,
    bundledPack: BUNDLED_PACK,
    speech: createSpeechService(Speech),
    clock: deviceClock,
    random: Math.random,
    createUuid: () => createRandomUuid(),
    computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    openVoiceSettings,
  };
}
