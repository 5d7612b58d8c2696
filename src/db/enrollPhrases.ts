import type { Moment } from "../domain/dates";
import { createUngradedItem } from "../domain/scheduler";
import type { Sql } from "./database";
import { saveReviewItems } from "./reviewItems";

/** Gives each phrase of the user's completed lessons an ungraded review item if it has none. */
export async function enrollPhrases(sql: Sql, userId: string, moment: Moment): Promise<void> {
  const rows = await sql.getAllAsync<{ phraseId: string }>(
    `SELECT id AS phraseId FROM phrases
     WHERE NOT EXISTS (SELECT 1 FROM review_items WHERE user_id = ?1 AND phrase_id = id)
       AND EXISTS (SELECT 1 FROM lesson_progress WHERE user_id = ?1
         AND category_id = phrase_json ->> 'categoryId'
         AND lesson_index = phrase_json ->> 'lessonIndex')`,
    [userId],
  );
  const items = rows.map(({ phraseId }) => createUngradedItem(phraseId, moment));
  await saveReviewItems(sql, userId, items);
}

/** Runs after a new pack is installed. It includes the users who are signed out. */
export async function enrollPhrasesForAllUsers(sql: Sql, moment: Moment): Promise<void> {
  const users = await sql.getAllAsync<{ userId: string }>(
    "SELECT DISTINCT user_id AS userId FROM lesson_progress",
    [],
  );
  for (const { userId } of users) await enrollPhrases(sql, userId, moment);
}
