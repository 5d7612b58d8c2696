import { getCalendars } from "expo-localization";
import { deviceClock } from "./clock";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

function readTimeZone(reportedTimeZone: string | null) {
  const calendar = { calendar: null, uses24hourClock: null, firstWeekday: null };
  jest.mocked(getCalendars).mockReturnValue([{ ...calendar, timeZone: reportedTimeZone }]);
  return deviceClock.getMoment().timeZone;
}

test("the time zone is read on every call, because Hermes caches its own", () => {
  const timeZones = ["Asia/Hong_Kong", "America/Los_Angeles"];
  expect(timeZones.map(readTimeZone)).toEqual(timeZones);
});

test("the engine's time zone is used when the device reports none", () => {
  expect(readTimeZone(null)).toBe(Intl.DateTimeFormat().resolvedOptions().timeZone);
});
