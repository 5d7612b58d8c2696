import { z } from "zod";

export const LANGUAGES = ["en", "zh-Hant", "zh-Hans", "ja", "ko", "es", "pt"] as const;

const MIN_TIMESTAMP = Date.UTC(1900, 0, 1);
const MAX_TIMESTAMP = Date.UTC(3000, 0, 1);

export const languageSchema = z.enum(LANGUAGES).meta({ id: "Language" });

export const dailyGoalSchema = z.int().refine((goal) => [20, 50, 100].includes(goal), {
  error: "must be 20, 50 or 100",
});

/** Accepts any UTC offset and yields the same instant in UTC, with millisecond precision. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine((value) => Date.parse(value) >= MIN_TIMESTAMP && Date.parse(value) < MAX_TIMESTAMP, {
    error: "must be in the years 1900 to 2999",
    abort: true,
  })
  .overwrite((value) => new Date(value).toISOString());

export const identifierSchema = z.string().regex(/^[\w.:-]{1,64}$/);

export type Language = z.infer<typeof languageSchema>;
