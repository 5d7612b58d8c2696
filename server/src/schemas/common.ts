import { z } from "zod";

export const LANGUAGES = ["en", "zh-Hant", "zh-Hans", "ja", "ko", "es", "pt"] as const;

const STORABLE_TIMESTAMP = /^(19|2\d)\d\d-[\dT:-]+(\.\d{1,6})?(Z|[+-](0\d|1[0-4]):\d\d)$/;

export const languageSchema = z.enum(LANGUAGES).meta({ id: "Language" });

export const dailyGoalSchema = z.int().refine((goal) => [20, 50, 100].includes(goal), {
  error: "must be 20, 50 or 100",
});

export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine((value) => STORABLE_TIMESTAMP.test(value), {
    error: "must have a year from 1900 to 2999, at most 6 decimals and an offset below 15 hours",
  });

export const identifierSchema = z.string().regex(/^[\w.:-]{1,64}$/);

export type Language = z.infer<typeof languageSchema>;
