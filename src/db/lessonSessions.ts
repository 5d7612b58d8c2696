import type { LessonSession } from "../domain/lessonSession";
import type { LessonReference } from "../domain/library";
import type { Sql } from "./database";

/** Returns the most recently saved session first. REPLACE gives a saved row the highest rowid. */
export async function loadLessonSessions(sql: Sql, userId: string): Promise<LessonSession[]> {
  const rows = await sql.getAllAsync<{ sessionJson: string }>(
    "SELECT session_json AS sessionJson FROM lesson_sessions WHERE user_id = ? ORDER BY rowid DESC",
    [userId],
  );
  return rows.map((row) => JSON.parse(row.sessionJson));
}

export async function saveLessonSession(
  sql: Sql,
  userId: string,
  session: LessonSession,
): Promise<void> {
  await sql.runAsync(
    `REPLACE INTO lesson_sessions (user_id, category_id, lesson_index, session_json)
     VALUES (?, ?, ?, ?)`,
    [userId, session.categoryId, session.lessonIndex, JSON.stringify(session)],
  );
}

/** Deletes the session of a finished lesson, and records its category as the last one studied. */
export async function closeLessonSession(
  sql: Sql,
  userId: string,
  { categoryId, lessonIndex }: LessonReference,
): Promise<void> {
  await sql.runAsync(
    "DELETE FROM lesson_sessions WHERE user_id = ? AND category_id = ? AND lesson_index = ?",
    [userId, categoryId, lessonIndex],
  );
  await sql.runAsync("REPLACE INTO last_studied_categories (user_id, category_id) VALUES (?, ?)", [
    userId,
    categoryId,
  ]);
}

/** On a device where the user has finished no lesson, uses the latest synced lesson. */
export async function loadLastCategoryId(sql: Sql, userId: string): Promise<string | null> {
  const [{ categoryId }] = await sql.getAllAsync<{ categoryId: string | null }>(
    `SELECT coalesce(
       (SELECT category_id FROM last_studied_categories WHERE user_id = ?),
       (SELECT category_id FROM lesson_progress WHERE user_id = ? ORDER BY completed_at DESC LIMIT 1)
     ) AS categoryId`,
    [userId, userId],
  );
  return categoryId;
}
