import {
  createCompletedLessons,
  createLibrary,
  HONG_KONG,
  LOS_ANGELES,
} from "../../test/domainFactories";
import { groupHistoryByDate } from "./history";
import { UNGRADED_UPDATED_AT } from "./scheduler";

const LIBRARY = createLibrary();
const COMPLETED_LESSONS = createCompletedLessons(
  [{ categoryId: "food", lessonIndex: 0 }],
  "2027-01-10T01:00:00.000Z",
);

function listHistory(updateTimes: Record<string, string>, timeZone = HONG_KONG) {
  const items = Object.entries(updateTimes).map(([phraseId, updatedAt]) => ({
    phraseId,
    updatedAt,
  }));
  const days = groupHistoryByDate(items, LIBRARY, COMPLETED_LESSONS, timeZone);
  return days.map(({ localDate, phrases }) => [localDate, ...phrases.map(({ id }) => id)]);
}

const UPDATES_AROUND_MIDNIGHT = {
  "food-0-0": "2027-01-12T15:59:59.999Z",
  "food-0-1": "2027-01-12T16:00:00.000Z",
  "food-0-2": "2027-01-13T02:00:00.000Z",
};

test("groups phrases by local date, newest first", () => {
  expect(listHistory(UPDATES_AROUND_MIDNIGHT)).toEqual([
    ["2027-01-13", "food-0-2", "food-0-1"],
    ["2027-01-12", "food-0-0"],
  ]);
});

test("uses the current time zone", () => {
  expect(listHistory(UPDATES_AROUND_MIDNIGHT, LOS_ANGELES)).toEqual([
    ["2027-01-12", "food-0-2", "food-0-1", "food-0-0"],
  ]);
});

test("ungraded phrases take their lesson's date and order", () => {
  expect(listHistory({ "food-0-7": UNGRADED_UPDATED_AT, "food-0-2": UNGRADED_UPDATED_AT })).toEqual(
    [["2027-01-10", "food-0-2", "food-0-7"]],
  );
});

test("leaves out an ungraded phrase whose lesson is not completed", () => {
  expect(listHistory({ "work-0-0": UNGRADED_UPDATED_AT })).toEqual([]);
});

test("leaves out a removed phrase", () => {
  expect(listHistory({ removed: "2027-01-13T02:00:00.000Z" })).toEqual([]);
});
