import { getCategoryProgress, type CompletedLessons } from "./lessonProgress";
import type { Library } from "./library";

export type ConditionType =
  "xp_total" | "streak" | "lessons_completed" | "category_completed" | "reviews_done";

/** Ids are stored and synced, so they never change. Names are in `i18n`, icons in `constants`. */
export const ACHIEVEMENTS = [
  { id: "ding-ding", conditionType: "lessons_completed", threshold: 1 },
  { id: "pineapple-bun", conditionType: "lessons_completed", threshold: 5 },
  { id: "octopus", conditionType: "lessons_completed", threshold: 10 },
  { id: "red-minibus", conditionType: "lessons_completed", threshold: 25 },
  { id: "mid-levels", conditionType: "lessons_completed", threshold: 50 },
  { id: "peak-tram", conditionType: "lessons_completed", threshold: 100 },
  { id: "ngong-ping", conditionType: "lessons_completed", threshold: 160 },
  { id: "tai-mo-shan", conditionType: "lessons_completed", threshold: 240 },
  { id: "milk-tea", conditionType: "streak", threshold: 3 },
  { id: "wok-hei", conditionType: "streak", threshold: 7 },
  { id: "tai-chi", conditionType: "streak", threshold: 14 },
  { id: "slow-soup", conditionType: "streak", threshold: 30 },
  { id: "typhoon-proof", conditionType: "streak", threshold: 60 },
  { id: "lion-rock", conditionType: "streak", threshold: 100 },
  { id: "noonday-gun", conditionType: "streak", threshold: 200 },
  { id: "fire-dragon", conditionType: "streak", threshold: 365 },
  { id: "lai-see", conditionType: "xp_total", threshold: 100 },
  { id: "egg-tart", conditionType: "xp_total", threshold: 250 },
  { id: "add-oil", conditionType: "xp_total", threshold: 500 },
  { id: "neon-lights", conditionType: "xp_total", threshold: 1000 },
  { id: "temple-street", conditionType: "xp_total", threshold: 2500 },
  { id: "golden-bauhinia", conditionType: "xp_total", threshold: 5000 },
  { id: "harbour-fireworks", conditionType: "xp_total", threshold: 10000 },
  { id: "tai-pan", conditionType: "xp_total", threshold: 25000 },
  { id: "fish-ball", conditionType: "reviews_done", threshold: 10 },
  { id: "dim-sum", conditionType: "reviews_done", threshold: 50 },
  { id: "wonton-noodles", conditionType: "reviews_done", threshold: 200 },
  { id: "yum-cha", conditionType: "reviews_done", threshold: 500 },
  { id: "mahjong", conditionType: "reviews_done", threshold: 1000 },
  { id: "dragon-boat", conditionType: "reviews_done", threshold: 2500 },
  { id: "sifu", conditionType: "reviews_done", threshold: 5000 },
  { id: "star-ferry", conditionType: "category_completed", threshold: 1 },
  { id: "island-hopper", conditionType: "category_completed", threshold: 3 },
  { id: "dragons-back", conditionType: "category_completed", threshold: 5 },
  { id: "kaifong", conditionType: "category_completed", threshold: 10 },
  { id: "hongkonger", conditionType: "category_completed", threshold: 20 },
] as const satisfies { id: string; conditionType: ConditionType; threshold: number }[];

export type Achievement = (typeof ACHIEVEMENTS)[number];
export type AchievementId = Achievement["id"];

export interface UserAchievement {
  achievementId: string;
  unlockedAt: string;
}

export interface LifetimeTotals {
  totalXp: number;
  reviewCount: number;
  longestStreak: number;
}

/** The learner's current value for each condition. */
export type AchievementCounts = Record<ConditionType, number>;

export function getAchievementCounts(
  library: Library,
  completedLessons: CompletedLessons,
  totals: LifetimeTotals,
): AchievementCounts {
  const completedCategories = library.categories
    .map((category) => getCategoryProgress(category, completedLessons))
    .filter(({ learnedCount, phraseCount }) => learnedCount === phraseCount);
  return {
    xp_total: totals.totalXp,
    streak: totals.longestStreak,
    reviews_done: totals.reviewCount,
    lessons_completed: Object.keys(completedLessons).length,
    category_completed: completedCategories.length,
  };
}

export function listEarnedAchievementIds(counts: AchievementCounts): AchievementId[] {
  return ACHIEVEMENTS.filter(
    ({ conditionType, threshold }) => counts[conditionType] >= threshold,
  ).map(({ id }) => id);
}

export interface AchievementStatus {
  achievement: Achievement;
  count: number;
  unlockedAt: string | undefined;
}

/** Returns unlocked badges first, then the locked ones that are nearest to their threshold. */
export function listAchievementStatuses(
  counts: AchievementCounts,
  userAchievements: UserAchievement[],
): AchievementStatus[] {
  const getCompletion = ({ achievement, count, unlockedAt }: AchievementStatus): number =>
    unlockedAt ? 1 : count / achievement.threshold;
  return ACHIEVEMENTS.map((achievement) => ({
    achievement,
    count: counts[achievement.conditionType],
    unlockedAt: userAchievements.find((row) => row.achievementId === achievement.id)?.unlockedAt,
  })).sort(
    (a, b) =>
      getCompletion(b) - getCompletion(a) || a.achievement.threshold - b.achievement.threshold,
  );
}
