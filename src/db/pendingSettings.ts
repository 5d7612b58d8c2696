import type { ProfileSettings } from "../domain/settings";
import type { Sql } from "./database";

export async function loadPendingSettings(
  sql: Sql,
  userId: string,
): Promise<Partial<ProfileSettings>> {
  const rows = await sql.getAllAsync<{ name: string; valueJson: string }>(
    "SELECT name, value_json AS valueJson FROM pending_settings WHERE user_id = ?",
    [userId],
  );
  return Object.fromEntries(rows.map(({ name, valueJson }) => [name, JSON.parse(valueJson)]));
}

export async function queueSettings(
  sql: Sql,
  userId: string,
  settings: Partial<ProfileSettings>,
): Promise<void> {
  for (const [name, value] of Object.entries(settings)) {
    await sql.runAsync(
      "REPLACE INTO pending_settings (user_id, name, value_json) VALUES (?, ?, ?)",
      [userId, name, JSON.stringify(value)],
    );
  }
}

/** A setting whose value has changed since `settings` was loaded stays queued. */
export async function dequeueSettings(
  sql: Sql,
  userId: string,
  settings: Partial<ProfileSettings>,
): Promise<void> {
  for (const [name, value] of Object.entries(settings)) {
    await sql.runAsync(
      "DELETE FROM pending_settings WHERE user_id = ? AND name = ? AND value_json = ?",
      [userId, name, JSON.stringify(value)],
    );
  }
}
