import { createCompletedLessons, createLibrary } from "../../test/domainFactories";
import { BUNDLED_PACK } from "../platform/bundledPack";
import {
  ACHIEVEMENTS,
  getAchievementCounts,
  listAchievementStatuses,
  listEarnedAchievementIds,
} from "./achievements";
import { buildLibrary } from "./library";

const ZERO_COUNTS = {
  xp_total: 0,
  streak: 0,
  lessons_completed: 0,
  category_completed: 0,
  reviews_done: 0,
};

test("there are at least 30 badges with different ids", () => {
  expect(ACHIEVEMENTS.length).toBeGreaterThanOrEqual(30);
  expect(new Set(ACHIEVEMENTS.map(({ id }) => id)).size).toBe(ACHIEVEMENTS.length);
});

test("the badges cover all five condition types", () => {
  const conditionTypes = new Set(ACHIEVEMENTS.map(({ conditionType }) => conditionType));
  expect(conditionTypes).toEqual(new Set(Object.keys(ZERO_COUNTS)));
});

test.each(ACHIEVEMENTS)("$id is earned at exactly $threshold $conditionType", (achievement) => {
  const { id, conditionType, threshold } = achievement;
  const listIds = (count: number) =>
    listEarnedAchievementIds({ ...ZERO_COUNTS, [conditionType]: count });
  expect(
    listIds(threshold).filter((earnedId) => !listIds(threshold - 1).includes(earnedId)),
  ).toEqual([id]);
});

test("the bundled library is large enough for every badge", () => {
  const library = buildLibrary(BUNDLED_PACK);
  const lessons = createCompletedLessons(library.categories.flatMap(({ lessons }) => lessons));
  const totals = { totalXp: Infinity, reviewCount: Infinity, longestStreak: Infinity };
  const counts = getAchievementCounts(library, lessons, totals);
  expect(listEarnedAchievementIds(counts)).toHaveLength(ACHIEVEMENTS.length);
});

test("a category counts only when all its lessons are completed", () => {
  const lessons = createCompletedLessons([
    { categoryId: "food", lessonIndex: 0 },
    { categoryId: "work", lessonIndex: 0 },
  ]);
  const totals = { totalXp: 50, reviewCount: 7, longestStreak: 3 };
  expect(getAchievementCounts(createLibrary(), lessons, totals)).toEqual({
    xp_total: 50,
    streak: 3,
    lessons_completed: 2,
    category_completed: 1,
    reviews_done: 7,
  });
});

test("statuses list unlocked badges first, then the nearest locked ones", () => {
  const counts = { ...ZERO_COUNTS, xp_total: 90, reviews_done: 5 };
  const unlockedAt = "2027-01-10T01:00:00.000Z";
  const statuses = listAchievementStatuses(counts, [{ achievementId: "wok-hei", unlockedAt }]);
  expect(statuses.slice(0, 3)).toMatchObject([
    { achievement: { id: "wok-hei" }, unlockedAt },
    { achievement: { id: "lai-see" }, count: 90, unlockedAt: undefined },
    { achievement: { id: "fish-ball" }, count: 5, unlockedAt: undefined },
  ]);
});
