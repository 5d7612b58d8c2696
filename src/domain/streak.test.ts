import { getCurrentStreak, getStreakLength, type DayTotal } from "./streak";

function createDay(localDate: string, streakLength: number): DayTotal {
  return { localDate, xp: streakLength > 0 ? 20 : 5, goal: 20, reviewCount: 0, streakLength };
}

describe("getStreakLength", () => {
  test("reaching the goal exactly extends the previous date's run", () => {
    expect(getStreakLength({ xp: 20, goal: 20 }, createDay("2027-03-09", 4))).toBe(5);
  });

  test("reaching the goal after a gap starts a run of 1", () => {
    expect(getStreakLength({ xp: 25, goal: 20 }, undefined)).toBe(1);
  });

  test("a date below its goal ends the run", () => {
    expect(getStreakLength({ xp: 19, goal: 20 }, createDay("2027-03-09", 4))).toBe(0);
  });
});

describe("getCurrentStreak", () => {
  test.each([
    ["today", "2027-03-10", 4],
    ["yesterday", "2027-03-11", 4],
    ["two dates ago", "2027-03-12", 0],
    ["tomorrow, after a flight across the date line,", "2027-03-09", 4],
    ["next week, from a wrong clock,", "2027-03-03", 0],
  ])("a run of 4 that ends %s on %s counts %i", (_name, today, expectedStreak) => {
    expect(getCurrentStreak([createDay("2027-03-10", 4)], today)).toBe(expectedStreak);
  });

  test("yesterday's run holds while today is below the goal", () => {
    const days = [createDay("2027-03-09", 4), createDay("2027-03-10", 0)];
    expect(getCurrentStreak(days, "2027-03-10")).toBe(4);
  });

  test("is 0 without any XP", () => {
    expect(getCurrentStreak([], "2027-03-10")).toBe(0);
  });
});
