import {
  listEarnedAchievementIds,
  type AchievementCounts,
  type UserAchievement,
} from "../domain/achievements";
import type { Sql } from "./database";

const ACHIEVEMENT_COLUMNS = "achievement_id AS achievementId, unlocked_at AS unlockedAt";

export function loadAchievements(sql: Sql, userId: string): Promise<UserAchievement[]> {
  return sql.getAllAsync<UserAchievement>(
    `SELECT ${ACHIEVEMENT_COLUMNS} FROM achievements WHERE user_id = ?`,
    [userId],
  );
}

/** Stores and queues the badges that `counts` earns, and returns those that are new. */
export function unlockAchievements(
  sql: Sql,
  userId: string,
  counts: AchievementCounts,
  now: Date,
): Promise<UserAchievement[]> {
  return sql.getAllAsync<UserAchievement>(
    `INSERT OR IGNORE INTO achievements (user_id, achievement_id, unlocked_at)
     SELECT ?, value, ? FROM json_each(?)
     RETURNING ${ACHIEVEMENT_COLUMNS}`,
    [userId, now.toISOString(), JSON.stringify(listEarnedAchievementIds(counts))],
  );
}
