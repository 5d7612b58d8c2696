import { z } from "zod";

// In the three file schemas, the order of the keys is the order in the files of a content pack.

const localizedTextSchema = z
  .object({
    en: z.string(),
    "zh-Hant": z.string(),
    "zh-Hans": z.string(),
    ja: z.string(),
    ko: z.string(),
    es: z.string(),
    pt: z.string(),
  })
  .meta({ id: "LocalizedText" });

export const phraseSchema = z
  .object({
    id: z.string(),
    categoryId: z.string(),
    lessonIndex: z.int(),
    order: z.int(),
    hanzi: z.string(),
    jyutping: z.string(),
    translations: localizedTextSchema,
    note: localizedTextSchema.optional(),
    isSlang: z.boolean(),
    contentVersion: z.int(),
    synonymGroup: z.string().optional(),
    isEssential: z.boolean().optional(),
  })
  .meta({ id: "Phrase" });

export const categorySchema = z
  .object({
    id: z.string(),
    order: z.int(),
    names: localizedTextSchema,
    icon: z.string(),
    phraseCount: z.int(),
    lessonTitles: z.array(localizedTextSchema),
  })
  .meta({ id: "Category" });

export const manifestSchema = z.object({
  version: z.int().min(1),
  publishedAt: z.iso.datetime(),
  phraseCount: z.int(),
  checksum: z.string(),
});

export const contentVersionSchema = z
  .object({
    version: z.int().meta({ description: "0 until a version is published." }),
    checksum: z.string(),
  })
  .meta({ id: "ContentVersion" });

export const contentQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{1,9}$/)
    .transform(Number)
    .optional()
    .meta({ type: "integer", description: "The installed version. Omit it or use 0 for all." }),
});

export const contentDeltaSchema = z
  .object({
    ...contentVersionSchema.shape,
    categories: z.array(categorySchema),
    phrases: z.array(phraseSchema),
    removedPhraseIds: z.array(z.string()),
  })
  .meta({ id: "ContentDelta" });

export type Phrase = z.infer<typeof phraseSchema>;
export type Category = z.infer<typeof categorySchema>;
export type Manifest = z.infer<typeof manifestSchema>;
export type ContentVersion = z.infer<typeof contentVersionSchema>;
export type ContentDelta = z.infer<typeof contentDeltaSchema>;
