import { z } from "zod";

import { LANGUAGES } from "../../src/domain/content";
import type { Category, ContentManifest, Phrase } from "../../src/domain/content";

const textSchema = z.string().regex(/^\S(.*\S)?$/, "Expected one line without outer whitespace");
const localizedTextSchema = z.record(z.enum(LANGUAGES), textSchema);
const indexSchema = z.int().nonnegative();

export const phraseSchema: z.ZodType<Phrase> = z
  .strictObject({
    id: z.string().regex(/^[a-z-]+-\d{4}$/),
    categoryId: textSchema,
    lessonIndex: indexSchema,
    order: indexSchema,
    hanzi: textSchema,
    jyutping: textSchema,
    translations: localizedTextSchema,
    note: localizedTextSchema.optional(),
    isSlang: z.boolean(),
    contentVersion: z.int().positive(),
    synonymGroup: textSchema.optional(),
    isEssential: z.boolean().optional(),
  })
  .refine((phrase) => phrase.id.startsWith(`${phrase.categoryId}-`), {
    path: ["id"],
    error: "Expected id to start with categoryId",
  });

export const categorySchema: z.ZodType<Category> = z.strictObject({
  id: z.string().regex(/^[a-z-]+$/),
  order: indexSchema,
  names: localizedTextSchema,
  icon: textSchema,
  phraseCount: indexSchema,
  lessonTitles: z.array(localizedTextSchema),
});

export const manifestSchema: z.ZodType<ContentManifest> = z.strictObject({
  version: z.int().positive(),
  publishedAt: z.iso.datetime(),
  phraseCount: indexSchema,
  checksum: z.string().regex(/^[0-9a-f]{64}$/),
});

export const readingExceptionSchema = z
  .strictObject({
    word: z.string().regex(/^\p{Script=Han}+$/u),
    jyutping: textSchema,
    /** Limits where a single-character entry applies; see `checkReadings`. */
    scope: z.enum(["particle", "default"]).optional(),
    reason: textSchema,
  })
  .refine(({ word, jyutping }) => [...word].length === jyutping.split(" ").length, {
    path: ["jyutping"],
    error: "Expected one syllable for each character of word",
  })
  .refine(({ word, scope }) => ([...word].length === 1) === (scope !== undefined), {
    path: ["scope"],
    error: "Expected scope on single-character entries, and on no others",
  });

export type ReadingException = z.infer<typeof readingExceptionSchema>;
