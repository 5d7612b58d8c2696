import { version as getUuidVersion } from "uuid";
import { createMoment, LOS_ANGELES } from "../../test/domainFactories";
import { capDailyXp, createXpEvent, getLessonEventId } from "./xp";

const MOMENT = createMoment("2027-03-10T02:00:00Z", LOS_ANGELES);

test.each([
  ["lesson", 10],
  ["quiz_correct", 2],
  ["perfect_quiz", 5],
  ["review", 1],
] as const)("a %s event is worth %i XP", (reason, expectedAmount) => {
  expect(createXpEvent("id", reason, 20, MOMENT).amount).toBe(expectedAmount);
});

test("an event carries the daily goal in force and the date in the device's time zone", () => {
  expect(createXpEvent("id", "review", 50, MOMENT)).toMatchObject({
    dailyGoal: 50,
    localDate: "2027-03-09",
    createdAt: "2027-03-10T02:00:00.000Z",
  });
});

describe("the id of a lesson event", () => {
  test("is a UUID v5", () => {
    expect(getUuidVersion(getLessonEventId("food", 0))).toBe(5);
  });

  test("is the same on every device and in every release", () => {
    expect(getLessonEventId("greetings", 0)).toBe("7855e82e-e5fd-5727-9cb8-d02591bc5427");
  });

  test("differs by category and by lesson index", () => {
    const ids = [
      getLessonEventId("food", 0),
      getLessonEventId("food", 1),
      getLessonEventId("work", 0),
    ];
    expect(new Set(ids).size).toBe(3);
  });
});

test("a date counts at most 100 review XP", () => {
  expect(capDailyXp(130, 25)).toBe(125);
});

test("a date counts at most 3,000 XP in all", () => {
  expect(capDailyXp(100, 2950)).toBe(3000);
});
