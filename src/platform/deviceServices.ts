import "react-native-get-random-values";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import * as Speech from "expo-speech";
import { openDatabaseAsync } from "expo-sqlite";
import { v4 as createRandomUuid } from "uuid";
import { createDatabase } from "../db/database";
import { BUNDLED_PACK } from "./bundledPack";
import { deviceClock } from "./clock";
import type { Services } from "./services";
import { createSpeechService } from "./speech";
import { openVoiceSettings } from "./voiceSettings";

export function createDeviceServices(): Services {
  return {
    database: createDatabase(() => openDatabaseAsync("hou-lek.db")),
    keyValueStorage: AsyncStorage,
    bundledPack: BUNDLED_PACK,
    speech: createSpeechService(Speech),
    clock: deviceClock,
    random: Math.random,
    createUuid: () => createRandomUuid(),
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    openVoiceSettings,
  };
}
