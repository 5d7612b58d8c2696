import type { RecordType } from "../../schemas/sync.js";

// Each statement takes $1 user id, $2 last change number, $3 records as JSON. It gives every
// pushed key a new change number, also when the stored copy wins, so that the device's next pull
// delivers the outcome.

/** The updated_at and clamped_from columns of a pushed record. $4 is the server's time. */
const CLAMPED_COLUMNS = `
  least("updatedAt", $4), CASE WHEN "updatedAt" > $4 THEN ARRAY["updatedAt"] ELSE '{}' END`;

/** A replay of a clamped record would get a later time than before, so it is recognized and loses. */
const LATEST_COPY = `(
  SELECT (CASE
    WHEN excluded.updated_at > stored.updated_at
      AND coalesce(excluded.clamped_from[1], excluded.updated_at) <> ALL (stored.clamped_from)
    THEN excluded ELSE stored
  END).*
) AS latest_copy`;

const RECENT_CLAMPS = `
  (excluded.clamped_from || array_remove(stored.clamped_from, excluded.clamped_from[1]))[1:8]`;

export interface MergeStatement {
  type: Exclude<RecordType, "xpEvents">;
  sql: string;
  takesServerTime: boolean;
}

export const MERGE_STATEMENTS: MergeStatement[] = [
  {
    type: "reviewItems",
    takesServerTime: true,
    sql: `
      INSERT INTO review_items AS stored (user_id, change_number, phrase_id, ease, interval_days,
        repetitions, due_at, lapses, last_grade, updated_at, clamped_from)
      SELECT DISTINCT ON ("phraseId") $1::uuid, $2::bigint + row_number() OVER (), "phraseId", ease,
        "intervalDays", repetitions, "dueAt", lapses, "lastGrade", ${CLAMPED_COLUMNS}
      FROM json_to_recordset($3) AS item ("phraseId" text, ease float8, "intervalDays" integer,
        repetitions integer, "dueAt" timestamptz, lapses integer, "lastGrade" smallint,
        "updatedAt" timestamptz)
      ORDER BY "phraseId", "updatedAt" DESC
      ON CONFLICT (user_id, phrase_id) DO UPDATE
      SET change_number = excluded.change_number, clamped_from = ${RECENT_CLAMPS},
        (ease, interval_days, repetitions, due_at, lapses, last_grade, updated_at) = (
          SELECT ease, interval_days, repetitions, due_at, lapses, last_grade, updated_at
          FROM ${LATEST_COPY}
        )`,
  },
  {
    type: "bookmarks",
    takesServerTime: true,
    sql: `
      INSERT INTO bookmarks AS stored
        (user_id, change_number, phrase_id, is_bookmarked, updated_at, clamped_from)
      SELECT DISTINCT ON ("phraseId") $1::uuid, $2::bigint + row_number() OVER (), "phraseId",
        "isBookmarked", ${CLAMPED_COLUMNS}
      FROM json_to_recordset($3)
        AS bookmark ("phraseId" text, "isBookmarked" boolean, "updatedAt" timestamptz)
      ORDER BY "phraseId", "updatedAt" DESC
      ON CONFLICT (user_id, phrase_id) DO UPDATE
      SET change_number = excluded.change_number, clamped_from = ${RECENT_CLAMPS},
        (is_bookmarked, updated_at) = (SELECT is_bookmarked, updated_at FROM ${LATEST_COPY})`,
  },
  {
    type: "lessonProgress",
    takesServerTime: false,
    sql: `
      INSERT INTO completed_lessons AS stored
        (user_id, change_number, category_id, lesson_index, best_score, completed_at)
      SELECT $1::uuid, $2::bigint + row_number() OVER (), "categoryId", "lessonIndex",
        max("bestScore"), min("completedAt")
      FROM json_to_recordset($3) AS lesson
        ("categoryId" text, "lessonIndex" integer, "bestScore" smallint, "completedAt" timestamptz)
      GROUP BY "categoryId", "lessonIndex"
      ON CONFLICT (user_id, category_id, lesson_index) DO UPDATE
      SET change_number = excluded.change_number,
        best_score = greatest(stored.best_score, excluded.best_score),
        completed_at = least(stored.completed_at, excluded.completed_at)`,
  },
  {
    type: "achievements",
    takesServerTime: false,
    sql: `
      INSERT INTO achievements AS stored (user_id, change_number, achievement_id, unlocked_at)
      SELECT $1::uuid, $2::bigint + row_number() OVER (), "achievementId", min("unlockedAt")
      FROM json_to_recordset($3) AS achievement ("achievementId" text, "unlockedAt" timestamptz)
      GROUP BY "achievementId"
      ON CONFLICT (user_id, achievement_id) DO UPDATE
      SET change_number = excluded.change_number,
        unlocked_at = least(stored.unlocked_at, excluded.unlocked_at)`,
  },
];
