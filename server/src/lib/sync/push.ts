import type { RecordLists } from "../../schemas/sync.js";
import { getUserRow } from "../profile/users.js";
import type { Services } from "../services.js";
import { getWeekStart } from "../time.js";

interface XpTotals {
  totalXp: number;
  weeklyXp: number;
}

/** The merge rules are in the SQL function push_records(), which runs as one transaction. */
export async function pushRecords(
  services: Services,
  userId: string,
  records: RecordLists,
): Promise<XpTotals> {
  const now = services.getCurrentTime();
  const { xpEvents, reviewItems, lessonProgress, achievements, bookmarks } = records;
  const lists = [xpEvents, reviewItems, lessonProgress, achievements, bookmarks];
  const result = await services.pool.query<XpTotals>(
    `SELECT total_xp AS "totalXp", weekly_xp AS "weeklyXp"
     FROM push_records($1, $2, $3, $4, $5, $6, $7, $8)`,
    [userId, now, getWeekStart(now), ...lists.map((list) => JSON.stringify(list))],
  );
  return getUserRow(result);
}
