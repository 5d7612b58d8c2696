import { randomUUID } from "node:crypto";
import { createDatabase } from "../src/db/database";
import type { ContentPack } from "../src/domain/content";
import { BUNDLED_PACK } from "../src/platform/bundledPack";
import type { KeyValueStorage, Services } from "../src/platform/services";
import { createSpeechService } from "../src/platform/speech";
import { launchApp } from "../src/store/launchThunks";
import { createAppStore } from "../src/store/store";
import { createFakeSpeechEngine } from "./fakeSpeechEngine";
import { createSeededRandom } from "./seededRandom";
import { openTestConnection } from "./sqliteConnection";

export interface TestDeviceOptions {
  bundledPack?: ContentPack;
  databaseFile?: Uint8Array;
  languageTags?: string[];
  seed?: number;
}

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** A phone whose storage outlives the app. Tests assign to `moment` to move its clock. */
export async function createTestDevice(options: TestDeviceOptions = {}) {
  const device = {
    bundledPack: options.bundledPack ?? BUNDLED_PACK,
    connection: await openTestConnection(options.databaseFile),
    keyValueStorage: createMemoryStorage(),
    speechEngine: createFakeSpeechEngine(),
    moment: { now: new Date("2027-01-13T09:00:00+08:00"), timeZone: "Asia/Hong_Kong" },
    voiceSettingsOpenCount: 0,

    advanceDays(dayCount: number) {
      device.moment.now = new Date(device.moment.now.getTime() + dayCount * 86_400_000);
    },

    /** Each call stands for one start of the app's process. */
    createServices(): Services {
      return {
        database: createDatabase(async () => device.connection),
        keyValueStorage: device.keyValueStorage,
        bundledPack: device.bundledPack,
        speech: createSpeechService(device.speechEngine),
        clock: { getMoment: () => ({ ...device.moment }) },
        random: createSeededRandom(options.seed ?? 1),
        createUuid: randomUUID,
        getLanguageTags: () => options.languageTags ?? ["en-US"],
        openVoiceSettings: async () => void (device.voiceSettingsOpenCount += 1),
      };
    },

    /** Launches the app without its screens. */
    async launchStore() {
      const store = createAppStore(device.createServices());
      await store.dispatch(launchApp());
      return store;
    },
  };
  return device;
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;
