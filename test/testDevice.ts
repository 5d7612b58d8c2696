import { randomUUID } from "node:crypto";
import type { StoredTokens, TokenStorage } from "../src/api/authSession";
import { createApiClient, type Fetch } from "../src/api/client";
import { createDatabase } from "../src/db/database";
import type { ContentPack } from "../src/domain/content";
import { BUNDLED_PACK } from "../src/platform/bundledPack";
import type { KeyValueStorage, Services } from "../src/platform/services";
import { createSpeechService } from "../src/platform/speech";
import { launchApp, stopApp } from "../src/store/launchThunks";
import { createAppStore, type AppStore } from "../src/store/store";
import { createFakeSpeechEngine } from "./fakeSpeechEngine";
import { createFaultInjector } from "./faultInjector";
import { createSeededRandom } from "./seededRandom";
import { computeSha256 } from "./sha256";
import { openTestConnection } from "./sqliteConnection";

export interface TestDeviceOptions {
  /** The fake API or a test server. Without one, the device is offline. */
  api?: { url: string; fetch: Fetch };
  bundledPack?: ContentPack;
  databaseFile?: Uint8Array;
  languageTags?: string[];
  seed?: number;
}

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function createMemoryTokenStorage(): TokenStorage {
  let storedTokens: StoredTokens | null = null;
  return {
    loadTokens: async () => storedTokens,
    saveTokens: async (tokens) => void (storedTokens = tokens),
    deleteTokens: async () => void (storedTokens = null),
  };
}

const UNREACHABLE_API = {
  url: "http://api.invalid",
  fetch: () => Promise.reject(new TypeError("Network request failed")),
};

/** A phone whose storage outlives the app. Tests assign to `moment` to move its clock. */
export async function createTestDevice(options: TestDeviceOptions = {}) {
  const api = options.api ?? UNREACHABLE_API;
  const { fetch, faults, requests } = createFaultInjector(api.fetch);
  const reconnectListeners = new Set<() => void>();
  let runningStore: AppStore | undefined;

  const device = {
    /** The switches of this device's connection. */
    faults,
    requests,
    reconnectListeners,
    tokenStorage: createMemoryTokenStorage(),
    bundledPack: options.bundledPack ?? BUNDLED_PACK,
    connection: await openTestConnection(options.databaseFile),
    keyValueStorage: createMemoryStorage(),
    speechEngine: createFakeSpeechEngine(),
    moment: { now: new Date("2027-01-13T09:00:00+08:00"), timeZone: "Asia/Hong_Kong" },
    voiceSettingsOpenCount: 0,

    advanceDays(dayCount: number) {
      device.moment.now = new Date(device.moment.now.getTime() + dayCount * 86_400_000);
    },

    /** Ends `faults.isOffline` and reports it to the app, as the operating system does. */
    reconnect() {
      faults.isOffline = false;
      reconnectListeners.forEach((listener) => listener());
    },

    /** Each call stands for one start of the app's process. */
    createServices(): Services {
      return {
        database: createDatabase(async () => device.connection),
        keyValueStorage: device.keyValueStorage,
        tokenStorage: device.tokenStorage,
        api: createApiClient(api.url, fetch),
        network: {
          addReconnectListener(listener) {
            reconnectListeners.add(listener);
            return () => void reconnectListeners.delete(listener);
          },
        },
        bundledPack: device.bundledPack,
        speech: createSpeechService(device.speechEngine),
        clock: { getMoment: () => ({ ...device.moment }) },
        random: createSeededRandom(options.seed ?? 1),
        createUuid: randomUUID,
        computeSha256: async (text) => computeSha256(text),
        getLanguageTags: () => options.languageTags ?? ["en-US"],
        openVoiceSettings: async () => void (device.voiceSettingsOpenCount += 1),
      };
    },

    /** Launches the app without its screens, after stopping the previous store. */
    async launchStore() {
      device.stopStore();
      const store = createAppStore(device.createServices());
      runningStore = store;
      await store.dispatch(launchApp());
      return store;
    },

    /** With real timers, a signed-in store that is not stopped keeps the process alive. */
    stopStore() {
      runningStore?.dispatch(stopApp());
    },
  };
  return device;
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;
