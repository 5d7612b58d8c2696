import { getCalendars } from "expo-localization";
import type { Moment } from "../domain/dates";

export interface Clock {
  getMoment(): Moment;
}

/** Reads the time zone on every call, because it changes when the learner travels. */
export const deviceClock: Clock = {
  getMoment: () => ({
    now: new Date(),
    timeZone: getCalendars()[0].timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
  }),
};
