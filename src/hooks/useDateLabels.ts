import { getLocalDate, shiftDate, type LocalDate } from "../domain/dates";
import { useAppSelector } from "../store/hooks";
import { useTranslator } from "./useTranslator";

interface DateLabels {
  /** Returns "Today", "Yesterday", "Tomorrow" or the date, with its year if that differs. */
  getDateLabel(date: LocalDate): string;
  /** Does the same for the local date of an ISO 8601 instant. */
  getInstantLabel(instant: string): string;
}

export function useDateLabels(): DateLabels {
  const { translate, formatDate } = useTranslator();
  const today = useAppSelector((state) => state.clock.today);
  const timeZone = useAppSelector((state) => state.clock.timeZone);

  function getDateLabel(date: LocalDate): string {
    if (date === today) return translate("common.today");
    if (date === shiftDate(today, -1)) return translate("common.yesterday");
    if (date === shiftDate(today, 1)) return translate("common.tomorrow");
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? "short" : "shortWithYear");
  }

  return {
    getDateLabel,
    getInstantLabel: (instant) => getDateLabel(getLocalDate(new Date(instant), timeZone)),
  };
}
