import type { LocalDate } from "../domain/dates";
import type { Sql } from "./database";
import { recomputeDayTotals } from "./totals";

/** Recomputes the totals of the dates from `firstDate` on whose events a pull or merge changed. */
export async function recomputeStaleDates(
  sql: Sql,
  userId: string,
  firstDate: LocalDate = "0000-01-01",
): Promise<void> {
  const rows = await sql.getAllAsync<{ localDate: LocalDate }>(
    `DELETE FROM stale_dates WHERE user_id = ? AND local_date >= ?
     RETURNING local_date AS localDate`,
    [userId, firstDate],
  );
  const dates = rows.map((row) => row.localDate);
  await recomputeDayTotals(sql, userId, dates);
}
