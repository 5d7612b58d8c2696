import type { Sql } from "./database";

/** Records that a phrase's review earned its XP and was then undone. */
export async function markReviewUndone(sql: Sql, userId: string, phraseId: string): Promise<void> {
  await sql.runAsync("REPLACE INTO undone_reviews (user_id, phrase_id) VALUES (?, ?)", [
    userId,
    phraseId,
  ]);
}

/** Removes the mark that `markReviewUndone` set, and returns whether there was one. */
export async function clearUndoneReview(
  sql: Sql,
  userId: string,
  phraseId: string,
): Promise<boolean> {
  const deletedRows = await sql.getAllAsync(
    "DELETE FROM undone_reviews WHERE user_id = ? AND phrase_id = ? RETURNING phrase_id",
    [userId, phraseId],
  );
  return deletedRows.length > 0;
}
