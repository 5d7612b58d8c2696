import { KNOWN_INTERVAL_DAYS } from "../domain/scheduler";
import type { Sql } from "./database";
import { VISIBLE_REVIEW_ITEMS } from "./reviewItems";

export interface StageCounts {
  new: number;
  learning: number;
  known: number;
}

export interface DueTimeCount {
  dueAt: string;
  itemCount: number;
}

export interface ItemUpdateTime {
  phraseId: string;
  updatedAt: string;
}

export async function loadStageCounts(sql: Sql, userId: string): Promise<StageCounts> {
  const [counts] = await sql.getAllAsync<StageCounts>(
    `SELECT count(*) FILTER (WHERE last_grade IS NULL) AS new,
       count(*) FILTER (WHERE last_grade IS NOT NULL AND interval_days < ?) AS learning,
       count(*) FILTER (WHERE last_grade IS NOT NULL AND interval_days >= ?) AS known
     FROM ${VISIBLE_REVIEW_ITEMS} WHERE user_id = ?`,
    [KNOWN_INTERVAL_DAYS, KNOWN_INTERVAL_DAYS, userId],
  );
  return counts;
}

export function loadDueTimeCounts(sql: Sql, userId: string, before: Date): Promise<DueTimeCount[]> {
  return sql.getAllAsync<DueTimeCount>(
    `SELECT due_at AS dueAt, count(*) AS itemCount FROM ${VISIBLE_REVIEW_ITEMS}
     WHERE user_id = ? AND due_at < ? GROUP BY due_at`,
    [userId, before.toISOString()],
  );
}

export function loadItemUpdateTimes(sql: Sql, userId: string): Promise<ItemUpdateTime[]> {
  return sql.getAllAsync<ItemUpdateTime>(
    "SELECT phrase_id AS phraseId, updated_at AS updatedAt FROM review_items WHERE user_id = ?",
    [userId],
  );
}
