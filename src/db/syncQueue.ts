import type { Sql } from "./database";
import { getFieldName, listColumns, RECORD_TYPES, SYNCED_TABLES } from "./syncedTables";
import type { RecordType, SyncedRecord } from "./syncedTables";

export interface QueuedRow<Type extends RecordType = RecordType> {
  rowId: number;
  revision: number;
  /** The key columns joined by ":", which is how the server names a rejected record. */
  recordId: string;
  record: SyncedRecord<Type>;
}

export interface QueueCounts {
  pendingCount: number;
  /** Records that the server refused. They stay on the device and count towards its totals. */
  rejectedCount: number;
}

/** Takes the user id as a parameter. The partial index holds no acknowledged rows. */
function selectUnsyncedRows(type: RecordType): string {
  const { name } = SYNCED_TABLES[type];
  return `${name} INDEXED BY ${name}_unsynced WHERE user_id = ? AND pending_revision <> 0`;
}

/** Returns the oldest rows first. A boolean field has SQLite's value, 0 or 1. */
export async function loadQueuedRows<Type extends RecordType>(
  sql: Sql,
  userId: string,
  type: Type,
  limit: number,
): Promise<QueuedRow<Type>[]> {
  const fields = listColumns(type).map((column) => `'${getFieldName(column)}', ${column}`);
  const rows = await sql.getAllAsync<Omit<QueuedRow, "record"> & { recordJson: string }>(
    `SELECT rowid AS rowId, pending_revision AS revision,
       ${SYNCED_TABLES[type].keyColumns.join(" || ':' || ")} AS recordId,
       json_object(${fields.join(", ")}) AS recordJson
     FROM ${selectUnsyncedRows(type)} AND pending_revision > 0 ORDER BY rowid LIMIT ?`,
    [userId, limit],
  );
  return rows.map(({ recordJson, ...row }) => ({ ...row, record: JSON.parse(recordJson) }));
}

/** Removes pushed rows from the queue, except those that have changed since they were loaded. */
export async function dequeueRows(
  sql: Sql,
  type: RecordType,
  rows: QueuedRow[],
  rejectedIds: Set<string>,
): Promise<void> {
  if (rows.length === 0) return;
  const { name } = SYNCED_TABLES[type];
  const outcomes = rows.map(({ rowId, revision, recordId }) => ({
    rowId,
    revision,
    newRevision: rejectedIds.has(recordId) ? -revision : 0,
  }));
  await sql.runAsync(
    `UPDATE ${name} SET pending_revision = value ->> 'newRevision' FROM json_each(?)
     WHERE ${name}.rowid = value ->> 'rowId' AND pending_revision = value ->> 'revision'`,
    [JSON.stringify(outcomes)],
  );
}

/** `pendingCount` includes the queued settings. */
export async function loadQueueCounts(sql: Sql, userId: string): Promise<QueueCounts> {
  const selections = [
    ...RECORD_TYPES.map((type) => `SELECT pending_revision FROM ${selectUnsyncedRows(type)}`),
    "SELECT 1 FROM pending_settings WHERE user_id = ?",
  ];
  const [counts] = await sql.getAllAsync<QueueCounts>(
    `SELECT count(*) FILTER (WHERE pending_revision > 0) AS pendingCount,
       count(*) FILTER (WHERE pending_revision < 0) AS rejectedCount
     FROM (${selections.join(" UNION ALL ")})`,
    selections.map(() => userId),
  );
  return counts;
}
