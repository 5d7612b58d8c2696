import { z } from "zod";
import { dailyGoalSchema, languageSchema } from "./common.js";

const settingsShape = {
  uiLanguage: languageSchema,
  dailyGoal: dailyGoalSchema.meta({ description: "20, 50 or 100." }),
  speechRate: z.number().min(0.5).max(1),
};

export const profileSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    displayName: z.string().nullable(),
    ...settingsShape,
    totalXp: z.int(),
    weeklyXp: z.int(),
    weekStart: z.iso.date().meta({ description: "The Monday (UTC) of the current week." }),
    lessonCount: z.int().meta({ description: "The number of completed lessons." }),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: "Profile" });

export const profileUpdateSchema = z
  .object({ displayName: z.string(), ...settingsShape })
  .partial()
  .meta({ id: "ProfileUpdate" });

export type Profile = z.infer<typeof profileSchema>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
