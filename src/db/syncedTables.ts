import type { UserAchievement } from "../domain/achievements";
import type { LessonProgress } from "../domain/lessonProgress";
import type { ReviewItem } from "../domain/scheduler";
import type { XpEvent } from "../domain/xp";
import type { Bookmark } from "./bookmarks";

interface SyncedRecords {
  xpEvents: XpEvent;
  reviewItems: ReviewItem;
  lessonProgress: LessonProgress;
  achievements: UserAchievement;
  bookmarks: Bookmark;
}

export type RecordType = keyof SyncedRecords;
export type SyncedRecord<Type extends RecordType> = SyncedRecords[Type];

interface SyncedTable {
  name: string;
  /** The primary key after `user_id`. */
  keyColumns: string[];
  valueColumns: string[];
  /** True when pushing the local row would not change the server's copy, which is `excluded`. */
  supersededCondition: string;
}

/** A record's fields are the camelCase forms of its table's columns. */
export const SYNCED_TABLES: Record<RecordType, SyncedTable> = {
  xpEvents: {
    name: "xp_events",
    keyColumns: ["id"],
    valueColumns: ["amount", "reason", "created_at", "local_date", "daily_goal"],
    supersededCondition: "true",
  },
  reviewItems: {
    name: "review_items",
    keyColumns: ["phrase_id"],
    valueColumns: [
      "ease",
      "interval_days",
      "repetitions",
      "due_at",
      "lapses",
      "last_grade",
      "updated_at",
    ],
    supersededCondition: "excluded.updated_at >= updated_at",
  },
  lessonProgress: {
    name: "lesson_progress",
    keyColumns: ["category_id", "lesson_index"],
    valueColumns: ["best_score", "completed_at"],
    supersededCondition:
      "excluded.best_score >= best_score AND excluded.completed_at <= completed_at",
  },
  achievements: {
    name: "achievements",
    keyColumns: ["achievement_id"],
    valueColumns: ["unlocked_at"],
    supersededCondition: "excluded.unlocked_at <= unlocked_at",
  },
  bookmarks: {
    name: "bookmarks",
    keyColumns: ["phrase_id"],
    valueColumns: ["is_bookmarked", "updated_at"],
    supersededCondition: "excluded.updated_at >= updated_at",
  },
};

export const RECORD_TYPES = Object.keys(SYNCED_TABLES) as RecordType[];

export function listColumns(type: RecordType): string[] {
  return [...SYNCED_TABLES[type].keyColumns, ...SYNCED_TABLES[type].valueColumns];
}

export function getFieldName(column: string): string {
  return column.replace(/_(\w)/g, (_match, letter: string) => letter.toUpperCase());
}
