// Assignments for the ON CONFLICT clause of a local change to a synced row.

export const QUEUE_ROW = "pending_revision = abs(pending_revision) + 1";

/** Makes a change later than the copy that it replaces, also when the device's clock is slow. */
export const ADVANCE_UPDATED_AT = `updated_at = max(
  excluded.updated_at, strftime('%Y-%m-%dT%H:%M:%fZ', updated_at, '+0.001 seconds'))`;
