import type { Queryable } from "./database.js";

/** Frees space only: every query already ignores these rows. */
export async function purgeExpiredRows(database: Queryable, now: Date): Promise<void> {
  await database.query("DELETE FROM sign_in_codes WHERE expires_at <= $1", [now]);
  await database.query("DELETE FROM sessions WHERE expires_at <= $1", [now]);
  await database.query("DELETE FROM rate_limits WHERE expire <= $1", [now.getTime()]);
  // Waiting for a row that a push has locked could deadlock with that push.
  await database.query(
    `DELETE FROM score_counts WHERE (board, level, bucket) IN (
       SELECT board, level, bucket FROM score_counts WHERE user_count = 0 FOR UPDATE SKIP LOCKED
     )`,
  );
}
