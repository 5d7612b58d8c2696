import { z } from "zod";
import { RECORD_TYPES, type RecordType } from "../../src/db/syncedTables";
import { DAILY_GOALS, XP_AMOUNTS } from "../../src/domain/xp";
import { parseInput } from "./refusal";

const PAGE_SIZE = 500;

const identifier = z.string().regex(/^[\w.:-]{1,64}$/);
const timestamp = z.iso.datetime().refine((value) => value >= "1900" && value < "3000");
const count = z.int().min(0).max(1_000_000);

const RECORD_SCHEMAS = {
  xpEvents: z
    .object({
      id: z.guid(),
      amount: z.int(),
      reason: z.enum(["lesson", "quiz_correct", "perfect_quiz", "review"]),
      createdAt: timestamp,
      localDate: z.iso.date(),
      dailyGoal: z.literal(DAILY_GOALS),
    })
    .refine((event) => event.amount === XP_AMOUNTS[event.reason]),
  reviewItems: z.object({
    phraseId: identifier,
    ease: z.number().min(1.3),
    intervalDays: z.int().min(0).max(365),
    repetitions: count,
    dueAt: timestamp,
    lapses: count,
    lastGrade: z.int().min(0).max(3).nullable(),
    updatedAt: timestamp,
  }),
  lessonProgress: z.object({
    categoryId: identifier,
    lessonIndex: count,
    status: z.literal("completed"),
    bestScore: z.int().min(0).max(5),
    completedAt: timestamp,
  }),
  achievements: z.object({ achievementId: identifier, unlockedAt: timestamp }),
  bookmarks: z.object({ phraseId: identifier, isBookmarked: z.boolean(), updatedAt: timestamp }),
};

const pushSchema = z.partialRecord(z.enum(RECORD_TYPES), z.array(z.looseObject({})).max(PAGE_SIZE));

type Fields = Record<string, unknown>;

interface Row {
  type: RecordType;
  record: Fields;
  /** The future `updatedAt` values that were clamped. A replay of one of them loses. */
  clampedTimes: unknown[];
}

function getRecordId(type: RecordType, record: Fields) {
  if (type === "lessonProgress") return `${record.categoryId}:${record.lessonIndex}`;
  return String(record.id ?? record.phraseId ?? record.achievementId);
}

function getEarlierTime(first: unknown, second: unknown) {
  return String(first) < String(second) ? first : second;
}

function mergeRow(stored: Row | undefined, type: RecordType, pushed: Fields, now: Date): Row {
  const { record = pushed, clampedTimes = [] } = stored ?? {};
  const createRow = (fields: Fields) => ({ type, record: fields, clampedTimes });
  if (type === "xpEvents") return createRow(record);
  if (type === "achievements") {
    return createRow({
      ...record,
      unlockedAt: getEarlierTime(record.unlockedAt, pushed.unlockedAt),
    });
  }
  if (type === "lessonProgress") {
    return createRow({
      ...record,
      bestScore: Math.max(Number(record.bestScore), Number(pushed.bestScore)),
      completedAt: getEarlierTime(record.completedAt, pushed.completedAt),
    });
  }
  const updatedAt = getEarlierTime(pushed.updatedAt, now.toISOString());
  const isReplay = clampedTimes.includes(pushed.updatedAt);
  if (updatedAt !== pushed.updatedAt) clampedTimes.push(pushed.updatedAt);
  const isLatest = !stored || (!isReplay && String(updatedAt) > String(record.updatedAt));
  return createRow(isLatest ? { ...pushed, updatedAt } : record);
}

/** One user's synced records. A cursor is an index into the log of pushed keys. */
export function createRecordStore() {
  const rowsByKey = new Map<string, Row & { logIndex: number }>();
  const pushedKeys: string[] = [];

  return {
    listRecords: (type: RecordType): unknown[] =>
      [...rowsByKey.values()].filter((row) => row.type === type).map((row) => row.record),

    /** Returns the rejected records. */
    pushRecords(body: unknown, now: Date) {
      const lists = parseInput(pushSchema, body);
      const rejectedRecords = [];
      for (const type of RECORD_TYPES) {
        for (const pushed of lists[type] ?? []) {
          const id = getRecordId(type, pushed);
          const { data, error } = RECORD_SCHEMAS[type].safeParse(pushed);
          if (error) {
            rejectedRecords.push({ type, id, code: "invalid_record", message: error.message });
            continue;
          }
          const key = `${type}/${id}`;
          const row = mergeRow(rowsByKey.get(key), type, data, now);
          rowsByKey.set(key, { ...row, logIndex: pushedKeys.push(key) - 1 });
        }
      }
      return rejectedRecords;
    },

    pullRecords(since: string | null) {
      const startIndex = Number(parseInput(z.string().regex(/^\d+$/), since ?? "0"));
      const changedRows = pushedKeys
        .slice(startIndex)
        .map((key) => rowsByKey.get(key)!)
        .filter((row, offset) => row.logIndex === startIndex + offset);
      const page = changedRows.slice(0, PAGE_SIZE);
      const lists = RECORD_TYPES.map((type) => [
        type,
        page.filter((row) => row.type === type).map((row) => row.record),
      ]);
      return {
        ...Object.fromEntries(lists),
        nextSince: String((page.at(-1)?.logIndex ?? startIndex - 1) + 1),
        hasMore: changedRows.length > PAGE_SIZE,
      };
    },
  };
}
