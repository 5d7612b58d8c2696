import type { PoolClient } from "pg";
import type { XpEvent } from "../../schemas/sync.js";
import { getOnlyRow } from "../database.js";

// $1 user id, $2 last change number, $3 events as JSON, $4 Monday of the current week.
//
// All parts of a statement read the tables as they were before it, so `earlier` excludes `added`.
const STORE_EVENTS_SQL = `
  WITH pushed AS (
    SELECT *, $2::bigint + row_number() OVER () AS change_number
    FROM json_to_recordset($3) AS event (
      id uuid, amount smallint, reason text, "createdAt" timestamptz, "localDate" date,
      "dailyGoal" smallint
    )
  ), inserted AS (
    INSERT INTO xp_events
      (user_id, id, change_number, amount, reason, daily_goal, created_at, local_date)
    SELECT $1, id, change_number, amount, reason, "dailyGoal", "createdAt",
      -- Time zones range from UTC-12 to UTC+14.
      least(
        greatest("localDate", ("createdAt" AT TIME ZONE 'UTC' - interval '12 hours')::date),
        ("createdAt" AT TIME ZONE 'UTC' + interval '14 hours')::date
      )
    FROM pushed
    ON CONFLICT (user_id, id) DO NOTHING
    RETURNING *, date_trunc('week', created_at AT TIME ZONE 'UTC')::date AS event_week
  ), added AS (
    SELECT local_date,
      CASE WHEN event_week <= $4 THEN event_week ELSE 'infinity' END AS week_start,
      sum(CASE WHEN reason = 'review' THEN amount ELSE 0 END) AS review_xp,
      sum(CASE WHEN reason = 'review' THEN 0 ELSE amount END) AS other_xp
    FROM inserted GROUP BY 1, 2
  ), summed AS (
    INSERT INTO daily_xp AS stored (user_id, local_date, week_start, review_xp, other_xp)
    SELECT $1, * FROM added
    ON CONFLICT (user_id, local_date, week_start) DO UPDATE
    SET review_xp = stored.review_xp + excluded.review_xp,
      other_xp = stored.other_xp + excluded.other_xp
  )
  SELECT (SELECT count(*)::integer FROM inserted) AS "insertedCount",
    coalesce(sum(
      cap_daily_xp(earlier.review_xp + day.review_xp, earlier.other_xp + day.other_xp)
      - cap_daily_xp(earlier.review_xp, earlier.other_xp)
    ), 0)::integer AS "gainedXp"
  FROM (
    SELECT local_date, sum(review_xp) AS review_xp, sum(other_xp) AS other_xp FROM added GROUP BY 1
  ) AS day, LATERAL (
    SELECT coalesce(sum(review_xp), 0) AS review_xp, coalesce(sum(other_xp), 0) AS other_xp
    FROM daily_xp WHERE user_id = $1 AND local_date = day.local_date
  ) AS earlier`;

const RENUMBER_REPEATED_EVENTS_SQL = `
  UPDATE xp_events SET change_number = $2::bigint + array_position($3::uuid[], id)
  WHERE user_id = $1 AND id = ANY ($3) AND change_number <= $2`;

// A local date that overlaps two weeks spends its caps on the earlier week first, so the result
// does not depend on the order of arrival.
const UPDATE_TOTALS_SQL = `
  UPDATE users SET change_count = $2, total_xp = total_xp + $3, week_start = $4, weekly_xp = (
    SELECT coalesce(sum(xp), 0) FROM (
      SELECT cap_daily_xp(sum(review_xp), sum(other_xp)) - cap_daily_xp(
        sum(review_xp) FILTER (WHERE week_start < $4), sum(other_xp) FILTER (WHERE week_start < $4)
      ) AS xp
      FROM daily_xp
      WHERE user_id = $1 AND local_date BETWEEN $4::date - 1 AND $4::date + 7 AND week_start <= $4
      GROUP BY local_date
    ) AS days
  )
  WHERE id = $1
  RETURNING total_xp AS "totalXp", weekly_xp AS "weeklyXp"`;

export interface XpTotals {
  totalXp: number;
  weeklyXp: number;
}

/** Stores the events whose ids are new, and returns the XP that they add under the daily caps. */
export async function storeXpEvents(
  client: PoolClient,
  userId: string,
  lastChangeNumber: number,
  events: XpEvent[],
  weekStart: string,
): Promise<number> {
  if (events.length === 0) return 0;
  const { insertedCount, gainedXp } = getOnlyRow(
    await client.query<{ insertedCount: number; gainedXp: number }>({
      name: "store-xp-events",
      text: STORE_EVENTS_SQL,
      values: [userId, lastChangeNumber, JSON.stringify(events), weekStart],
    }),
  );
  if (insertedCount < events.length) {
    const ids = events.map((event) => event.id);
    await client.query(RENUMBER_REPEATED_EVENTS_SQL, [userId, lastChangeNumber, ids]);
  }
  return gainedXp;
}

export async function updateTotals(
  client: PoolClient,
  userId: string,
  changeCount: number,
  gainedXp: number,
  weekStart: string,
): Promise<XpTotals> {
  return getOnlyRow(
    await client.query<XpTotals>({
      name: "update-totals",
      text: UPDATE_TOTALS_SQL,
      values: [userId, changeCount, gainedXp, weekStart],
    }),
  );
}
