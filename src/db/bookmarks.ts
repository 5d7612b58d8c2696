import type { Sql } from "./database";
import { ADVANCE_UPDATED_AT, QUEUE_ROW } from "./localChanges";

/** A removed bookmark stays as a row, so that the removal syncs. */
export interface Bookmark {
  phraseId: string;
  isBookmarked: boolean;
  updatedAt: string;
}

/** Returns the newest bookmark first. */
export async function loadBookmarkedIds(sql: Sql, userId: string): Promise<string[]> {
  const rows = await sql.getAllAsync<{ phraseId: string }>(
    `SELECT phrase_id AS phraseId FROM bookmarks
     WHERE user_id = ? AND is_bookmarked ORDER BY updated_at DESC`,
    [userId],
  );
  return rows.map((row) => row.phraseId);
}

/** Stores a local change and queues it. */
export async function saveBookmark(sql: Sql, userId: string, bookmark: Bookmark): Promise<void> {
  await sql.runAsync(
    `INSERT INTO bookmarks (user_id, phrase_id, is_bookmarked, updated_at) VALUES (?, ?, ?, ?)
     ON CONFLICT (user_id, phrase_id) DO UPDATE SET
       is_bookmarked = excluded.is_bookmarked, ${ADVANCE_UPDATED_AT},
       ${QUEUE_ROW}`,
    [userId, bookmark.phraseId, Number(bookmark.isBookmarked), bookmark.updatedAt],
  );
}
