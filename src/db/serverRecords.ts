import type { Sql } from "./database";
import { getFieldName, listColumns, RECORD_TYPES, SYNCED_TABLES } from "./syncedTables";
import type { RecordType } from "./syncedTables";

/** Returns whether a row changed. */
async function upsertRecords(
  sql: Sql,
  userId: string,
  type: RecordType,
  records: object[],
): Promise<boolean> {
  const { name, keyColumns, valueColumns, supersededCondition } = SYNCED_TABLES[type];
  const columns = listColumns(type);
  const fields = columns.map((column) => `value ->> '${getFieldName(column)}'`);
  const localValues = [...valueColumns, "pending_revision"];
  const serverValues = localValues.map((column) => `excluded.${column}`);
  await sql.runAsync(
    `INSERT INTO ${name} (user_id, ${columns.join()}, pending_revision)
     SELECT ?, ${fields.join()}, 0 FROM json_each(?) WHERE true
     ON CONFLICT (user_id, ${keyColumns.join()}) DO UPDATE
     SET (${localValues.join()}) = (${serverValues.join()})
     WHERE (pending_revision = 0 OR (${supersededCondition}))
       AND (${localValues.join()}) IS NOT (${serverValues.join()})`,
    [userId, JSON.stringify(records)],
  );
  const [{ rowCount }] = await sql.getAllAsync<{ rowCount: number }>(
    "SELECT changes() AS rowCount",
    [],
  );
  return rowCount > 0;
}

/** The server's copy of an event can have another date than the local one; both dates change. */
async function markEventDatesStale(sql: Sql, userId: string, events: object[]): Promise<void> {
  await sql.runAsync(
    `WITH changed_events AS (
       SELECT value ->> 'localDate' AS new_date, local_date AS old_date FROM json_each(?2)
       LEFT JOIN xp_events ON user_id = ?1 AND xp_events.id = value ->> 'id'
       WHERE (local_date, daily_goal) IS NOT (value ->> 'localDate', value ->> 'dailyGoal'))
     INSERT OR IGNORE INTO stale_dates (user_id, local_date)
     SELECT ?1, new_date FROM changed_events
     UNION SELECT ?1, old_date FROM changed_events WHERE old_date IS NOT NULL`,
    [userId, JSON.stringify(events)],
  );
}

/**
 * Stores one page of a pull, and returns whether a row changed. The server's copy replaces an
 * acknowledged row always, because the server may have clamped its times, and a queued row only
 * if that row would lose on the server. Totals are left to `recomputeStaleDates`.
 */
export async function saveServerRecords(
  sql: Sql,
  userId: string,
  lists: Record<RecordType, object[]>,
): Promise<boolean> {
  if (lists.xpEvents.length > 0) await markEventDatesStale(sql, userId, lists.xpEvents);
  let hasChanges = false;
  for (const type of RECORD_TYPES.filter((recordType) => lists[recordType].length > 0)) {
    if (await upsertRecords(sql, userId, type, lists[type])) hasChanges = true;
  }
  return hasChanges;
}
