import { z } from "zod";
import { dailyGoalSchema, identifierSchema, timestampSchema } from "./common.js";
import { profileSchema } from "./profile.js";

export const MAX_RECORDS_PER_LIST = 500;

const XP_AMOUNTS = { lesson: 10, quiz_correct: 2, perfect_quiz: 5, review: 1 } as const;

const countSchema = z.int().min(0).max(1_000_000);

const xpReasonSchema = z
  .enum(["lesson", "quiz_correct", "perfect_quiz", "review"])
  .meta({ id: "XpReason" });

const xpEventSchema = z
  .object({
    id: z.guid().meta({ description: "Unique per user. The first stored copy of an id stays." }),
    amount: z.int().meta({ description: "lesson 10, quiz_correct 2, perfect_quiz 5, review 1." }),
    reason: xpReasonSchema,
    createdAt: timestampSchema,
    localDate: z.iso
      .date()
      .refine((date) => !date.startsWith("0000"), { error: "must not be in the year 0" })
      .meta({
        description: "Stored as the nearest date that some time zone gives for createdAt.",
      }),
    dailyGoal: dailyGoalSchema.meta({ description: "20, 50 or 100." }),
  })
  .refine((event) => event.amount === XP_AMOUNTS[event.reason], {
    path: ["amount"],
    error: "must equal the XP of the event's reason",
  })
  .meta({ id: "XpEvent" });

const reviewItemSchema = z
  .object({
    phraseId: identifierSchema,
    ease: z.number().min(1.3).max(1_000_000),
    intervalDays: z.int().min(0).max(365),
    repetitions: countSchema,
    dueAt: timestampSchema,
    lapses: countSchema,
    lastGrade: z.int().min(0).max(3).nullable(),
    updatedAt: timestampSchema,
  })
  .meta({ id: "ReviewItem" });

const lessonProgressSchema = z
  .object({
    categoryId: identifierSchema,
    lessonIndex: countSchema,
    status: z.literal("completed"),
    bestScore: z.int().min(0).max(5),
    completedAt: timestampSchema,
  })
  .meta({ id: "LessonProgress" });

const achievementSchema = z
  .object({ achievementId: identifierSchema, unlockedAt: timestampSchema })
  .meta({ id: "Achievement" });

const bookmarkSchema = z
  .object({ phraseId: identifierSchema, isBookmarked: z.boolean(), updatedAt: timestampSchema })
  .meta({ id: "Bookmark" });

const createListSchema = <Item extends z.ZodType>(item: Item): z.ZodArray<Item> =>
  z.array(item).max(MAX_RECORDS_PER_LIST);

export const recordListsSchema = z.object({
  xpEvents: createListSchema(xpEventSchema),
  reviewItems: createListSchema(reviewItemSchema),
  lessonProgress: createListSchema(lessonProgressSchema),
  achievements: createListSchema(achievementSchema),
  bookmarks: createListSchema(bookmarkSchema),
});

export const recordTypeSchema = recordListsSchema.keyof().meta({ id: "RecordType" });

export const pushRequestSchema = recordListsSchema.partial().meta({ id: "PushRequest" });

/** Checks only the lists of a push, so that one invalid record does not fail the request. */
export const pushEnvelopeSchema = z.partialRecord(recordTypeSchema, createListSchema(z.unknown()));

const rejectedRecordSchema = z
  .object({
    type: recordTypeSchema,
    id: z.string().meta({
      description:
        "The record's id, phraseId, achievementId, or `categoryId:lessonIndex` for a lesson.",
    }),
    code: z.literal("invalid_record"),
    message: z.string(),
  })
  .meta({ id: "RejectedRecord" });

export const pushResponseSchema = z
  .object({ totalXp: z.int(), weeklyXp: z.int(), rejectedRecords: z.array(rejectedRecordSchema) })
  .meta({ id: "PushResponse" });

export const pullQuerySchema = z.object({
  since: z
    .string()
    .refine((since) => /^\d{1,15}$/.test(since), { error: "must be the nextSince of a pull" })
    .optional()
    .meta({ description: "The opaque nextSince of the previous pull. Omit it for everything." }),
});

export const pullResponseSchema = z
  .object({
    ...recordListsSchema.shape,
    profile: profileSchema,
    nextSince: z.string(),
    hasMore: z.boolean(),
  })
  .meta({ id: "PullResponse" });

export type XpEvent = z.infer<typeof xpEventSchema>;
export type RecordType = z.infer<typeof recordTypeSchema>;
export type RecordLists = z.infer<typeof recordListsSchema>;
export type PushEnvelope = z.infer<typeof pushEnvelopeSchema>;
export type RejectedRecord = z.infer<typeof rejectedRecordSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
