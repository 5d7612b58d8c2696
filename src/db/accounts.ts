import { GUEST_ACCOUNT, type Account, type ProgressSummary } from "../domain/account";
import type { Sql } from "./database";

/** Every table that has a `user_id` column. `mergeGuestRows` needs a rule for a new one too. */
export const USER_TABLES = [
  "xp_events",
  "day_totals",
  "user_totals",
  "stale_dates",
  "review_items",
  "lesson_progress",
  "achievements",
  "bookmarks",
  "lesson_sessions",
  "last_studied_categories",
  "undone_reviews",
  "tone_answers",
  "pending_settings",
  "sync_states",
];

export async function loadActiveAccount(sql: Sql): Promise<Account> {
  const [row] = await sql.getAllAsync<{ accountJson: string } | undefined>(
    "SELECT account_json AS accountJson FROM active_account",
    [],
  );
  return row ? JSON.parse(row.accountJson) : GUEST_ACCOUNT;
}

export async function saveActiveAccount(sql: Sql, account: Account): Promise<void> {
  await sql.runAsync("REPLACE INTO active_account (id, account_json) VALUES (1, ?)", [
    JSON.stringify(account),
  ]);
}

export async function loadProgressSummary(sql: Sql, userId: string): Promise<ProgressSummary> {
  const [summary] = await sql.getAllAsync<ProgressSummary>(
    `SELECT coalesce((SELECT total_xp FROM user_totals WHERE user_id = ?), 0) AS totalXp,
       (SELECT count(*) FROM lesson_progress WHERE user_id = ?) AS lessonCount`,
    [userId, userId],
  );
  return summary;
}

export async function deleteUserRows(sql: Sql, userId: string): Promise<void> {
  for (const table of USER_TABLES) {
    await sql.runAsync(`DELETE FROM ${table} WHERE user_id = ?`, [userId]);
  }
}
