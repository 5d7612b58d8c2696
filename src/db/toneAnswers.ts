import type { ToneAnswerCount } from "../domain/earTraining";
import type { Tone } from "../domain/jyutping";
import type { Sql } from "./database";

export function loadToneAnswerCounts(sql: Sql, userId: string): Promise<ToneAnswerCount[]> {
  return sql.getAllAsync<ToneAnswerCount>(
    `SELECT tone, answered_tone AS answeredTone, answer_count AS answerCount
     FROM tone_answers WHERE user_id = ?`,
    [userId],
  );
}

export async function addToneAnswer(
  sql: Sql,
  userId: string,
  tone: Tone,
  answeredTone: Tone,
): Promise<void> {
  await sql.runAsync(
    `INSERT INTO tone_answers (user_id, tone, answered_tone, answer_count) VALUES (?, ?, ?, 1)
     ON CONFLICT (user_id, tone, answered_tone) DO UPDATE SET answer_count = answer_count + 1`,
    [userId, tone, answeredTone],
  );
}
