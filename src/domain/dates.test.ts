import * as fc from "fast-check";
import { createMoment, HONG_KONG, LOS_ANGELES } from "../../test/domainFactories";
import {
  getLocalDate,
  getLocalHour,
  getMonday,
  getStartOfDate,
  listDates,
  shiftDate,
} from "./dates";

describe("getLocalDate", () => {
  test.each([
    [HONG_KONG, "2027-03-10"],
    [LOS_ANGELES, "2027-03-09"],
    ["Pacific/Kiritimati", "2027-03-10"],
  ])("one instant in %s is on %s", (timeZone, expectedDate) => {
    expect(getLocalDate(new Date("2027-03-10T02:00:00Z"), timeZone)).toBe(expectedDate);
  });

  test("falls back to the offset of Date for a time zone that Intl rejects", () => {
    expect(getLocalDate(new Date(2027, 2, 10, 12), "Unknown/Zone")).toBe("2027-03-10");
  });
});

describe("getStartOfDate", () => {
  test.each([
    ["a whole-hour offset", HONG_KONG, "2027-01-14", "2027-01-13T16:00:00.000Z"],
    ["a 45-minute offset", "Asia/Kathmandu", "2027-01-14", "2027-01-13T18:15:00.000Z"],
    ["UTC+14", "Pacific/Kiritimati", "2027-01-14", "2027-01-13T10:00:00.000Z"],
    ["UTC-12", "Etc/GMT+12", "2027-01-14", "2027-01-14T12:00:00.000Z"],
    ["the day after a 23-hour day", LOS_ANGELES, "2027-03-15", "2027-03-15T07:00:00.000Z"],
    ["the day after a 25-hour day", LOS_ANGELES, "2027-11-08", "2027-11-08T08:00:00.000Z"],
    ["a skipped midnight", "America/Santiago", "2024-09-08", "2024-09-08T04:00:00.000Z"],
    ["a repeated midnight", "America/Havana", "2024-11-03", "2024-11-03T04:00:00.000Z"],
  ])("handles %s", (_name, timeZone, date, expectedInstant) => {
    expect(getStartOfDate(date, timeZone).toISOString()).toBe(expectedInstant);
  });

  test("returns the first millisecond of the date in every time zone", () => {
    const timeZones = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));
    const property = fc.property(timeZones, fc.nat(3650), (timeZone, dayCount) => {
      const date = shiftDate("2024-01-01", dayCount);
      const start = getStartOfDate(date, timeZone);
      expect(getLocalDate(start, timeZone)).toBe(date);
      expect(getLocalDate(new Date(start.getTime() - 1), timeZone)).toBe(shiftDate(date, -1));
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});

test.each([
  ["2027-12-31", 1, "2028-01-01"],
  ["2028-02-28", 1, "2028-02-29"],
  ["2027-03-01", -1, "2027-02-28"],
  ["2027-01-13", 365, "2028-01-13"],
])("shiftDate(%s, %i) is %s", (date, dayCount, expectedDate) => {
  expect(shiftDate(date, dayCount)).toBe(expectedDate);
});

test.each(["2027-01-11", "2027-01-13", "2027-01-17"])("the week of %s starts on Monday", (date) => {
  expect(getMonday(date)).toBe("2027-01-11");
});

test("listDates returns consecutive dates", () => {
  expect(listDates("2027-01-30", 3)).toEqual(["2027-01-30", "2027-01-31", "2027-02-01"]);
});

test.each([
  ["2027-01-13T00:00:00+08:00", 0],
  ["2027-01-13T23:59:59+08:00", 23],
])("getLocalHour at %s is %i", (instant, expectedHour) => {
  expect(getLocalHour(createMoment(instant))).toBe(expectedHour);
});
