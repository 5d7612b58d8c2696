import pg from "pg";
import type { Language } from "../../schemas/common.js";
import type { Profile, ProfileUpdate } from "../../schemas/profile.js";
import { ApiError } from "../apiError.js";
import { computeKeyedHash } from "../auth/keyedHash.js";
import { getOnlyRow, type Queryable } from "../database.js";
import type { Services } from "../services.js";
import { getWeekStart } from "../time.js";
import { foldName, parseDisplayName } from "./displayName.js";

/** Returns the row read for a signed-in user, who may have been deleted since authentication. */
export function getUserRow<Row>({ rows }: { rows: Row[] }): Row {
  const [row] = rows;
  if (row === undefined) throw new ApiError("account_deleted");
  return row;
}

export async function findOrCreateUser(
  database: Queryable,
  email: string,
  language: Language,
  now: Date,
): Promise<string> {
  const result = await database.query<{ id: string }>(
    `INSERT INTO users (email, ui_language, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING id`,
    [email, language, now],
  );
  return getOnlyRow(result).id;
}

export async function getProfile(database: Queryable, userId: string, now: Date): Promise<Profile> {
  const weekStart = getWeekStart(now);
  const result = await database.query<Omit<Profile, "weekStart">>(
    `SELECT id, email, display_name AS "displayName", ui_language AS "uiLanguage",
       daily_goal AS "dailyGoal", speech_rate AS "speechRate", total_xp AS "totalXp",
       CASE WHEN week_start = $2 THEN weekly_xp ELSE 0 END AS "weeklyXp",
       (SELECT count(*)::integer FROM completed_lessons WHERE user_id = $1) AS "lessonCount",
       format_timestamp(created_at) AS "createdAt"
     FROM users WHERE id = $1`,
    [userId, weekStart],
  );
  return { ...getUserRow(result), weekStart };
}

export async function updateProfile(
  database: Queryable,
  userId: string,
  update: ProfileUpdate,
): Promise<void> {
  const name = update.displayName === undefined ? null : parseDisplayName(update.displayName);
  try {
    await database.query(
      `UPDATE users SET display_name = coalesce($2, display_name),
         display_name_key = coalesce($3, display_name_key), ui_language = coalesce($4, ui_language),
         daily_goal = coalesce($5, daily_goal), speech_rate = coalesce($6, speech_rate)
       WHERE id = $1`,
      [
        userId,
        name,
        name && foldName(name),
        update.uiLanguage,
        update.dailyGoal,
        update.speechRate,
      ],
    );
  } catch (error) {
    const isTaken =
      error instanceof pg.DatabaseError && error.constraint === "users_display_name_key_key";
    throw isTaken ? new ApiError("display_name_taken") : error;
  }
}

/** Foreign keys cascade the deletion to the user's sessions and progress. */
export async function deleteUser(services: Services, userId: string): Promise<void> {
  const { pool, secret } = services;
  const { email } = await getProfile(pool, userId, services.getCurrentTime());
  await pool.query(
    `WITH pending_code AS (DELETE FROM sign_in_codes WHERE email_hash = $2)
     DELETE FROM users WHERE id = $1`,
    [userId, computeKeyedHash(secret, "email", email)],
  );
}
