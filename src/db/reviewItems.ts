import type { Moment } from "../domain/dates";
import {
  getDueCutoff,
  MAX_REVIEW_SESSION_SIZE,
  UNGRADED_UPDATED_AT,
  type ReviewItem,
} from "../domain/scheduler";
import type { Sql } from "./database";
import { ADVANCE_UPDATED_AT, QUEUE_ROW } from "./localChanges";

export interface DueSummary {
  dueCount: number;
  /** The earliest `dueAt` after the current local date. */
  nextDueAt: string | null;
}

export const REVIEW_ITEM_COLUMNS = `phrase_id AS phraseId, ease, interval_days AS intervalDays,
  repetitions, due_at AS dueAt, lapses, last_grade AS lastGrade, updated_at AS updatedAt`;

/** The items whose phrase is in the installed pack. CROSS JOIN fixes the join order. */
export const VISIBLE_REVIEW_ITEMS = "review_items CROSS JOIN phrases ON phrases.id = phrase_id";

export function loadReviewItems(
  sql: Sql,
  userId: string,
  phraseIds: string[],
): Promise<ReviewItem[]> {
  return sql.getAllAsync<ReviewItem>(
    `SELECT ${REVIEW_ITEM_COLUMNS} FROM review_items
     WHERE user_id = ? AND phrase_id IN (SELECT value FROM json_each(?))`,
    [userId, JSON.stringify(phraseIds)],
  );
}

/** Returns the items of one review session, oldest due first. */
export function loadDueItems(sql: Sql, userId: string, moment: Moment): Promise<ReviewItem[]> {
  return sql.getAllAsync<ReviewItem>(
    `SELECT ${REVIEW_ITEM_COLUMNS} FROM ${VISIBLE_REVIEW_ITEMS}
     WHERE user_id = ? AND due_at < ? ORDER BY due_at, phrase_id LIMIT ?`,
    [userId, getDueCutoff(moment), MAX_REVIEW_SESSION_SIZE],
  );
}

/** Counting takes longer the more items are due; a caller that knows the count can pass it. */
export async function loadDueSummary(
  sql: Sql,
  userId: string,
  moment: Moment,
  knownDueCount: number | null = null,
): Promise<DueSummary> {
  const [summary] = await sql.getAllAsync<DueSummary>(
    `SELECT
       coalesce(?3, (SELECT count(*) FROM ${VISIBLE_REVIEW_ITEMS}
                     WHERE user_id = ?1 AND due_at < ?2)) AS dueCount,
       (SELECT due_at FROM ${VISIBLE_REVIEW_ITEMS} WHERE user_id = ?1 AND due_at >= ?2
        ORDER BY due_at LIMIT 1) AS nextDueAt`,
    [userId, getDueCutoff(moment), knownDueCount],
  );
  return summary;
}

/** Stores local changes and queues them. An ungraded item never replaces a stored one. */
export async function saveReviewItems(
  sql: Sql,
  userId: string,
  items: ReviewItem[],
): Promise<void> {
  await sql.runAsync(
    `INSERT INTO review_items (user_id, phrase_id, ease, interval_days, repetitions, due_at, lapses,
       last_grade, updated_at)
     SELECT ?, value ->> 'phraseId', value ->> 'ease', value ->> 'intervalDays',
       value ->> 'repetitions', value ->> 'dueAt', value ->> 'lapses', value ->> 'lastGrade',
       value ->> 'updatedAt'
     FROM json_each(?) WHERE true
     ON CONFLICT (user_id, phrase_id) DO UPDATE SET
       ease = excluded.ease, interval_days = excluded.interval_days,
       repetitions = excluded.repetitions, due_at = excluded.due_at, lapses = excluded.lapses,
       last_grade = excluded.last_grade, ${ADVANCE_UPDATED_AT}, ${QUEUE_ROW}
     WHERE excluded.updated_at <> ?`,
    [userId, JSON.stringify(items), UNGRADED_UPDATED_AT],
  );
}
