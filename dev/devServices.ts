import { addDays } from "date-fns";
import Constants from "expo-constants";
import * as Linking from "expo-linking";
import { Platform } from "react-native";
import { deviceClock, type Clock } from "../src/platform/clock";
import { createDeviceServices } from "../src/platform/deviceServices";
import type { Services } from "../src/platform/services";
import { createSpeechService } from "../src/platform/speech";
import { BROWSER_STAND_INS } from "./browserStandIns";
import { addSampleHistory } from "./sampleHistory";
import { createSpeechStandIn } from "./speechStandIn";
import { addStorageFaults } from "./storageFaults";
import { readSwitches } from "./switches";

const API_PORT = 4000;

/** The dev server runs on the same computer as Metro. */
function getDefaultApiUrl(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  const { hostname } = new URL(hostUri ? `http://${hostUri}` : Linking.createURL(""));
  return `http://${hostname}:${API_PORT}`;
}

function createShiftedClock(dayCount: number): Clock {
  return {
    getMoment() {
      const moment = deviceClock.getMoment();
      return { ...moment, now: addDays(moment.now, dayCount) };
    },
  };
}

export function createDevServices(): Services {
  const isBrowser = Platform.OS === "web";
  const {
    voices = isBrowser ? "cantonese" : "device",
    days,
    apiUrl,
    historyDayCount,
  } = readSwitches();
  const services: Services = {
    ...createDeviceServices({ apiUrl: apiUrl ?? getDefaultApiUrl() }),
    ...(isBrowser && BROWSER_STAND_INS),
    ...(voices !== "device" && { speech: createSpeechService(createSpeechStandIn(voices)) }),
    clock: createShiftedClock(days),
  };
  const database =
    historyDayCount > 0 ? addSampleHistory(services, historyDayCount) : services.database;
  return { ...services, database: addStorageFaults(database) };
}
