import { z } from "zod";

const periodSchema = z.enum(["weekly", "all"]).meta({ id: "LeaderboardPeriod" });

export const leaderboardQuerySchema = z.object({ period: periodSchema });

const entrySchema = z
  .object({ rank: z.int(), displayName: z.string(), xp: z.int(), isCurrentUser: z.boolean() })
  .meta({ id: "LeaderboardEntry" });

export const leaderboardSchema = z
  .object({
    entries: z.array(entrySchema).meta({
      description: "The top 100 users who have a display name and XP. Equal XP shares a rank.",
    }),
    currentUser: z
      .object({ rank: z.int(), xp: z.int() })
      .nullable()
      .meta({ description: "Null until the caller has a display name." }),
    weekEndsAt: z.iso.datetime(),
  })
  .meta({ id: "Leaderboard" });

export type LeaderboardPeriod = z.infer<typeof periodSchema>;
export type Leaderboard = z.infer<typeof leaderboardSchema>;
