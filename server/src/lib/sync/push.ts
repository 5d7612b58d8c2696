import type { RecordLists } from "../../schemas/sync.js";
import { runInTransaction } from "../database.js";
import { getUserRow } from "../profile/users.js";
import type { Services } from "../services.js";
import { getWeekStart } from "../time.js";
import { MERGE_STATEMENTS } from "./mergeStatements.js";
import { storeXpEvents, updateTotals, type XpTotals } from "./xp.js";

export function pushRecords(
  services: Services,
  userId: string,
  records: RecordLists,
): Promise<XpTotals> {
  return runInTransaction(services.pool, async (client) => {
    // The row lock serializes the user's pushes, so change numbers commit in ascending order.
    const user = getUserRow(
      await client.query<{ changeCount: string }>(
        `SELECT change_count AS "changeCount" FROM users WHERE id = $1 FOR NO KEY UPDATE`,
        [userId],
      ),
    );
    const now = services.getCurrentTime();
    const weekStart = getWeekStart(now);
    let changeCount = Number(user.changeCount);

    const gainedXp = await storeXpEvents(client, userId, changeCount, records.xpEvents, weekStart);
    changeCount += records.xpEvents.length;

    for (const { type, sql, takesServerTime } of MERGE_STATEMENTS) {
      if (records[type].length === 0) continue;
      const values = [userId, changeCount, JSON.stringify(records[type])];
      await client.query({
        name: `merge-${type}`,
        text: sql,
        values: takesServerTime ? [...values, now] : values,
      });
      changeCount += records[type].length;
    }

    return updateTotals(client, userId, changeCount, gainedXp, weekStart);
  });
}
