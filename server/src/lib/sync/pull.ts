import {
  MAX_RECORDS_PER_LIST,
  type PullResponse,
  type RecordLists,
  type RecordType,
} from "../../schemas/sync.js";
import { getProfile } from "../profile/users.js";
import type { Services } from "../services.js";

const PAGE_SIZE = MAX_RECORDS_PER_LIST;

const NEXT_CHANGES = "WHERE user_id = $1 AND change_number > $2 ORDER BY change_number LIMIT $3";

// One statement reads all five tables from one snapshot, so a concurrent push is seen whole or
// not at all.
const PULL_SQL = `
  (SELECT 'xpEvents' AS type, change_number AS "changeNumber", json_build_object(
     'id', id, 'amount', amount, 'reason', reason, 'createdAt', format_timestamp(created_at),
     'localDate', local_date, 'dailyGoal', daily_goal
   ) AS record FROM xp_events ${NEXT_CHANGES})
  UNION ALL
  (SELECT 'reviewItems', change_number, json_build_object(
     'phraseId', phrase_id, 'ease', ease, 'intervalDays', interval_days, 'repetitions', repetitions,
     'dueAt', format_timestamp(due_at), 'lapses', lapses, 'lastGrade', last_grade,
     'updatedAt', format_timestamp(updated_at)
   ) FROM review_items ${NEXT_CHANGES})
  UNION ALL
  (SELECT 'lessonProgress', change_number, json_build_object(
     'categoryId', category_id, 'lessonIndex', lesson_index, 'status', 'completed',
     'bestScore', best_score, 'completedAt', format_timestamp(completed_at)
   ) FROM completed_lessons ${NEXT_CHANGES})
  UNION ALL
  (SELECT 'achievements', change_number, json_build_object(
     'achievementId', achievement_id, 'unlockedAt', format_timestamp(unlocked_at)
   ) FROM achievements ${NEXT_CHANGES})
  UNION ALL
  (SELECT 'bookmarks', change_number, json_build_object(
     'phraseId', phrase_id, 'isBookmarked', is_bookmarked, 'updatedAt', format_timestamp(updated_at)
   ) FROM bookmarks ${NEXT_CHANGES})
  ORDER BY "changeNumber" LIMIT $3`;

export async function pullRecords(
  services: Services,
  userId: string,
  since = "0",
): Promise<PullResponse> {
  const { pool } = services;
  const { rows } = await pool.query<{ type: RecordType; changeNumber: string; record: unknown }>(
    PULL_SQL,
    [userId, since, PAGE_SIZE + 1],
  );
  const page = rows.slice(0, PAGE_SIZE);
  const listRecords = <Type extends RecordType>(type: Type): RecordLists[Type] =>
    page.filter((row) => row.type === type).map((row) => row.record) as RecordLists[Type];

  return {
    xpEvents: listRecords("xpEvents"),
    reviewItems: listRecords("reviewItems"),
    lessonProgress: listRecords("lessonProgress"),
    achievements: listRecords("achievements"),
    bookmarks: listRecords("bookmarks"),
    profile: await getProfile(pool, userId, services.getCurrentTime()),
    nextSince: page.at(-1)?.changeNumber ?? since,
    hasMore: rows.length > PAGE_SIZE,
  };
}
