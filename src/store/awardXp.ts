import { unlockAchievements } from "../db/achievements";
import type { Sql } from "../db/database";
import { loadXpSummary } from "../db/totals";
import { addXpEvents, type AddedXp } from "../db/xpEvents";
import { getAchievementCounts } from "../domain/achievements";
import { getLocalDate, type Moment } from "../domain/dates";
import type { CompletedLessons } from "../domain/lessonProgress";
import type { Library } from "../domain/library";
import type { XpEvent } from "../domain/xp";
import type { XpAward } from "./progressSlice";

interface XpAwardRequest {
  userId: string;
  events: XpEvent[];
  library: Library;
  completedLessons: CompletedLessons;
  moment: Moment;
}

/** Stores `events` and unlocks the badges that they earn, inside the caller's transaction. */
export async function awardXp(sql: Sql, request: XpAwardRequest): Promise<XpAward & AddedXp> {
  const { userId, events, library, completedLessons, moment } = request;
  const today = getLocalDate(moment.now, moment.timeZone);
  const addedXp = await addXpEvents(sql, userId, events);
  const xp = await loadXpSummary(sql, userId, today);
  const counts = getAchievementCounts(library, completedLessons, xp);
  const unlockedAchievements = await unlockAchievements(sql, userId, counts, moment.now);
  return { ...addedXp, xp, unlockedAchievements };
}
