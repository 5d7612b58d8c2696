import type { Leaderboard, LeaderboardPeriod } from "../schemas/leaderboard.js";
import type { Queryable } from "./database.js";
import { getUserRow } from "./profile/users.js";
import { getWeekEnd, getWeekStart } from "./time.js";

/** $1 is the caller's id and $2 is the board of score_counts. */
function buildLeaderboardSql(xpColumn: string, boardCondition: string): string {
  return `
    WITH top_users AS (
      SELECT id, display_name, ${xpColumn} AS xp FROM users
      WHERE display_name IS NOT NULL AND ${boardCondition} AND ${xpColumn} > 0
      ORDER BY ${xpColumn} DESC, id LIMIT 100
    ), entries AS (
      SELECT rank() OVER (ORDER BY xp DESC) AS rank, * FROM top_users
    ), caller AS (
      SELECT display_name, CASE WHEN ${boardCondition} THEN ${xpColumn} ELSE 0 END AS xp
      FROM users WHERE id = $1
    )
    SELECT
      (SELECT coalesce(json_agg(json_build_object(
         'rank', rank, 'displayName', display_name, 'xp', xp, 'isCurrentUser', id = $1
       ) ORDER BY rank, id), '[]') FROM entries) AS entries,
      CASE WHEN display_name IS NOT NULL
        THEN json_build_object('rank', get_rank($2::text, xp), 'xp', xp)
      END AS "currentUser"
    FROM caller`;
}

const LEADERBOARD_SQL: Record<LeaderboardPeriod, string> = {
  all: buildLeaderboardSql("total_xp", "true"),
  weekly: buildLeaderboardSql("weekly_xp", "week_start = $2::text::date"),
};

export async function getLeaderboard(
  database: Queryable,
  userId: string,
  period: LeaderboardPeriod,
  now: Date,
): Promise<Leaderboard> {
  const board = period === "all" ? "all" : getWeekStart(now);
  const result = await database.query<Omit<Leaderboard, "weekEndsAt">>(LEADERBOARD_SQL[period], [
    userId,
    board,
  ]);
  return { ...getUserRow(result), weekEndsAt: getWeekEnd(now).toISOString() };
}
