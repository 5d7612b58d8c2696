import { GUEST_USER_ID } from "../domain/account";
import type { ReviewItem } from "../domain/scheduler";
import { UNGRADED_UPDATED_AT } from "../domain/scheduler";
import { deleteUserRows } from "./accounts";
import type { Sql } from "./database";
import { QUEUE_ROW } from "./localChanges";
import { REVIEW_ITEM_COLUMNS, saveReviewItems } from "./reviewItems";
import { recomputeStaleDates } from "./staleDates";
import { listColumns } from "./syncedTables";
import { loadSyncState, saveSyncState } from "./syncStates";

interface MergeRule {
  table: string;
  columns: string[];
  /** What happens when the account has the row too; the guest's copy is `excluded`. */
  conflictAction: string;
}

const MERGE_RULES: MergeRule[] = [
  { table: "xp_events", columns: listColumns("xpEvents"), conflictAction: "NOTHING" },
  // `replaceReviewItems` has already resolved the conflicts.
  { table: "review_items", columns: listColumns("reviewItems"), conflictAction: "NOTHING" },
  {
    table: "lesson_progress",
    columns: listColumns("lessonProgress"),
    conflictAction: `UPDATE SET best_score = max(best_score, excluded.best_score),
      completed_at = min(completed_at, excluded.completed_at), ${QUEUE_ROW}`,
  },
  {
    table: "achievements",
    columns: listColumns("achievements"),
    conflictAction: `UPDATE SET unlocked_at = excluded.unlocked_at, ${QUEUE_ROW}
      WHERE excluded.unlocked_at < unlocked_at`,
  },
  {
    table: "bookmarks",
    columns: listColumns("bookmarks"),
    conflictAction: `UPDATE SET is_bookmarked = excluded.is_bookmarked,
      updated_at = excluded.updated_at, ${QUEUE_ROW} WHERE excluded.updated_at > updated_at`,
  },
  {
    table: "lesson_sessions",
    columns: ["category_id", "lesson_index", "session_json"],
    conflictAction: "UPDATE SET session_json = excluded.session_json",
  },
  {
    table: "last_studied_categories",
    columns: ["category_id"],
    conflictAction: "UPDATE SET category_id = excluded.category_id",
  },
  { table: "undone_reviews", columns: ["phrase_id"], conflictAction: "NOTHING" },
  {
    table: "tone_answers",
    columns: ["tone", "answered_tone", "answer_count"],
    conflictAction: "UPDATE SET answer_count = answer_count + excluded.answer_count",
  },
];

/**
 * A graded or reset guest item replaces the account's copy if that is ungraded or due earlier.
 * It gets a new `updatedAt`, so that it wins on the server too.
 */
async function replaceReviewItems(sql: Sql, userId: string, now: Date): Promise<void> {
  const winningItems = await sql.getAllAsync<ReviewItem>(
    `SELECT ${REVIEW_ITEM_COLUMNS} FROM review_items AS guest
     WHERE user_id = ?1 AND updated_at <> ?3 AND EXISTS (
       SELECT 1 FROM review_items WHERE user_id = ?2 AND phrase_id = guest.phrase_id
         AND (updated_at = ?3 OR due_at < guest.due_at))`,
    [GUEST_USER_ID, userId, UNGRADED_UPDATED_AT],
  );
  const updatedItems = winningItems.map((item) => ({ ...item, updatedAt: now.toISOString() }));
  await saveReviewItems(sql, userId, updatedItems);
}

/** Moves all of the guest's rows to `userId` and queues them. A second call changes nothing. */
export async function mergeGuestRows(sql: Sql, userId: string, now: Date): Promise<void> {
  await replaceReviewItems(sql, userId, now);
  for (const { table, columns, conflictAction } of MERGE_RULES) {
    await sql.runAsync(
      `INSERT INTO ${table} (user_id, ${columns.join()})
       SELECT ?, ${columns.join()} FROM ${table} WHERE user_id = ? ORDER BY rowid
       ON CONFLICT DO ${conflictAction}`,
      [userId, GUEST_USER_ID],
    );
  }
  await sql.runAsync(
    `INSERT OR IGNORE INTO stale_dates (user_id, local_date)
     SELECT ?, local_date FROM day_totals WHERE user_id = ?`,
    [userId, GUEST_USER_ID],
  );
  await recomputeStaleDates(sql, userId);
  const syncState = await loadSyncState(sql, userId);
  await saveSyncState(sql, userId, { ...syncState, needsReconciliation: true });
  await deleteUserRows(sql, GUEST_USER_ID);
}
