import type { Profile, PullResponse } from "../api/types";
import { unlockAchievements } from "../db/achievements";
import type { Sql } from "../db/database";
import { enrollPhrases } from "../db/enrollPhrases";
import { loadCompletedLessons } from "../db/lessonProgress";
import { saveServerRecords } from "../db/serverRecords";
import { recomputeStaleDates } from "../db/staleDates";
import { loadSyncState, saveSyncState } from "../db/syncStates";
import { loadXpSummary } from "../db/totals";
import { getAchievementCounts } from "../domain/achievements";
import { getLocalDate, type Moment } from "../domain/dates";
import type { Library } from "../domain/library";
import type { SyncContext } from "./syncContext";

export interface PullResult {
  profile: Profile;
  /** Whether rows changed in this pull, or in an interrupted pull or a merge before it. */
  hasChanges: boolean;
}

/** Derives totals, review items and badges. Earlier pages may lack the account's own copies. */
async function reconcileProgress(
  sql: Sql,
  userId: string,
  library: Library,
  moment: Moment,
): Promise<void> {
  await recomputeStaleDates(sql, userId);
  await enrollPhrases(sql, userId, moment);
  const xp = await loadXpSummary(sql, userId, getLocalDate(moment.now, moment.timeZone));
  const counts = getAchievementCounts(library, await loadCompletedLessons(sql, userId), xp);
  await unlockAchievements(sql, userId, counts, moment.now);
}

/** Returns whether this page or an earlier one changed a row. */
async function savePage(
  sql: Sql,
  { userId, clock }: SyncContext,
  library: Library,
  page: PullResponse,
): Promise<boolean> {
  const moment = clock.getMoment();
  const state = await loadSyncState(sql, userId);
  const hasChanges = (await saveServerRecords(sql, userId, page)) || state.needsReconciliation;
  if (page.hasMore) {
    // Past dates wait for the last page, because each recomputation rewrites all later streaks.
    // Today's total cannot wait: a lesson would report the pulled XP as its own.
    await recomputeStaleDates(sql, userId, getLocalDate(moment.now, moment.timeZone));
  } else if (hasChanges) {
    await reconcileProgress(sql, userId, library, moment);
  }
  await saveSyncState(sql, userId, {
    nextSince: page.nextSince,
    lastPulledAt: page.hasMore ? state.lastPulledAt : moment.now.toISOString(),
    needsReconciliation: page.hasMore && hasChanges,
  });
  return hasChanges;
}

/** Stores each page together with its cursor, so that an interrupted pull resumes. */
export async function pullChanges(context: SyncContext, library: Library): Promise<PullResult> {
  const { api, authSession, database, userId, signal } = context;
  let { nextSince } = await database.transact((sql) => loadSyncState(sql, userId));
  for (;;) {
    const since = nextSince ?? undefined;
    const page = await authSession.sendAs(userId, (token) => api.pullRecords(token, since, signal));
    const hasChanges = await database.transact((sql) => savePage(sql, context, library, page));
    if (!page.hasMore) return { profile: page.profile, hasChanges };
    nextSince = page.nextSince;
  }
}
