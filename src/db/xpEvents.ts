import type { XpEvent } from "../domain/xp";
import type { Sql } from "./database";
import { recomputeDayTotals } from "./totals";

export interface AddedXp {
  insertedEvents: XpEvent[];
  /** The increase of the total, after the daily caps. */
  earnedXp: number;
}

/** Queues the events that are new for `userId`, and updates the totals. */
export async function addXpEvents(sql: Sql, userId: string, events: XpEvent[]): Promise<AddedXp> {
  const insertedRows = await sql.getAllAsync<{ id: string }>(
    `INSERT OR IGNORE INTO xp_events (user_id, id, amount, reason, created_at, local_date, daily_goal)
     SELECT ?, value ->> 'id', value ->> 'amount', value ->> 'reason', value ->> 'createdAt',
       value ->> 'localDate', value ->> 'dailyGoal'
     FROM json_each(?)
     RETURNING id`,
    [userId, JSON.stringify(events)],
  );
  const insertedIds = new Set(insertedRows.map((row) => row.id));
  const insertedEvents = events.filter((event) => insertedIds.has(event.id));
  const changedDates = insertedEvents.map((event) => event.localDate);
  return { insertedEvents, earnedXp: await recomputeDayTotals(sql, userId, changedDates) };
}
