import type { Sql } from "./database";

export interface SyncState {
  /** The cursor that the server issued with the last stored page. */
  nextSince: string | null;
  /** When the last page of a pull was stored. */
  lastPulledAt: string | null;
  /** Set from a change by a pull or merge until a pull's last page has derived what follows. */
  needsReconciliation: boolean;
}

export async function loadSyncState(sql: Sql, userId: string): Promise<SyncState> {
  const [row] = await sql.getAllAsync<SyncState | undefined>(
    `SELECT next_since AS nextSince, last_pulled_at AS lastPulledAt,
       needs_reconciliation AS needsReconciliation
     FROM sync_states WHERE user_id = ?`,
    [userId],
  );
  return {
    nextSince: row?.nextSince ?? null,
    lastPulledAt: row?.lastPulledAt ?? null,
    needsReconciliation: Boolean(row?.needsReconciliation),
  };
}

export async function saveSyncState(sql: Sql, userId: string, state: SyncState): Promise<void> {
  await sql.runAsync(
    `REPLACE INTO sync_states (user_id, next_since, last_pulled_at, needs_reconciliation)
     VALUES (?, ?, ?, ?)`,
    [userId, state.nextSince, state.lastPulledAt, Number(state.needsReconciliation)],
  );
}
