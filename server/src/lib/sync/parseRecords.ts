import type { z } from "zod";
import {
  recordListsSchema,
  type PushEnvelope,
  type RecordLists,
  type RecordType,
  type RejectedRecord,
} from "../../schemas/sync.js";
import { describeIssues } from "../validation.js";

const ID_FIELDS: Record<RecordType, string[]> = {
  xpEvents: ["id"],
  reviewItems: ["phraseId"],
  lessonProgress: ["categoryId", "lessonIndex"],
  achievements: ["achievementId"],
  bookmarks: ["phraseId"],
};

function getRecordId(type: RecordType, record: unknown): string {
  const fields = (record ?? {}) as Record<string, unknown>;
  return ID_FIELDS[type]
    .map((name) => fields[name])
    .filter((value) => typeof value === "string" || typeof value === "number")
    .join(":");
}

/** Separates the valid records of a push from the invalid ones. */
export function parseRecords(envelope: PushEnvelope): {
  records: RecordLists;
  rejectedRecords: RejectedRecord[];
} {
  const rejectedRecords: RejectedRecord[] = [];

  function parseList<Item>(type: RecordType, schema: z.ZodType<Item>): Item[] {
    return (envelope[type] ?? []).flatMap((record) => {
      const result = schema.safeParse(record);
      if (result.success) return [result.data];
      const message = describeIssues(result.error, "record");
      rejectedRecords.push({
        type,
        id: getRecordId(type, record),
        code: "invalid_record",
        message,
      });
      return [];
    });
  }

  const { shape } = recordListsSchema;
  const records = {
    xpEvents: parseList("xpEvents", shape.xpEvents.element),
    reviewItems: parseList("reviewItems", shape.reviewItems.element),
    lessonProgress: parseList("lessonProgress", shape.lessonProgress.element),
    achievements: parseList("achievements", shape.achievements.element),
    bookmarks: parseList("bookmarks", shape.bookmarks.element),
  };
  return { records, rejectedRecords };
}
