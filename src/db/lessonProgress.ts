import { getLessonKey, type CompletedLessons, type LessonProgress } from "../domain/lessonProgress";
import type { Sql } from "./database";
import { QUEUE_ROW } from "./localChanges";

const LESSON_PROGRESS_COLUMNS = `category_id AS categoryId, lesson_index AS lessonIndex,
  best_score AS bestScore, completed_at AS completedAt`;

export async function loadCompletedLessons(sql: Sql, userId: string): Promise<CompletedLessons> {
  const rows = await sql.getAllAsync<LessonProgress>(
    `SELECT ${LESSON_PROGRESS_COLUMNS} FROM lesson_progress WHERE user_id = ?`,
    [userId],
  );
  return Object.fromEntries(rows.map((row) => [getLessonKey(row), row]));
}

/** Keeps the highest score and the earliest date, queues the row, and returns it. */
export async function saveLessonProgress(
  sql: Sql,
  userId: string,
  progress: LessonProgress,
): Promise<LessonProgress> {
  const [storedProgress] = await sql.getAllAsync<LessonProgress>(
    `INSERT INTO lesson_progress (user_id, category_id, lesson_index, best_score, completed_at)
     VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (user_id, category_id, lesson_index) DO UPDATE SET
       best_score = max(best_score, excluded.best_score),
       completed_at = min(completed_at, excluded.completed_at),
       ${QUEUE_ROW}
     RETURNING ${LESSON_PROGRESS_COLUMNS}`,
    [userId, progress.categoryId, progress.lessonIndex, progress.bestScore, progress.completedAt],
  );
  return storedProgress;
}
