import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, SectionLabel } from "../../components/AppText";
import { Card } from "../../components/Card";
import { COLORS, withOpacity } from "../../constants/colors";
import { listDates, shiftDate, type LocalDate } from "../../domain/dates";
import type { DayTotal } from "../../domain/streak";
import { useTranslator } from "../../hooks/useTranslator";
import { useAppSelector } from "../../store/hooks";
import { CALENDAR_WEEK_COUNT } from "../../store/statisticsThunks";
import { ChartLegend } from "./ChartLegend";

const DAY_RESULTS = ["goalMet", "someXp", "noXp"] as const;

type DayResult = (typeof DAY_RESULTS)[number];

function getDayResult(day: DayTotal | undefined): DayResult {
  if (!day?.xp) return "noXp";
  return day.streakLength > 0 ? "goalMet" : "someXp";
}

/** One row for each weekday and one column for each week. */
export function GoalCalendar({
  firstDate,
  days,
}: {
  firstDate: LocalDate;
  days: DayTotal[];
}): ReactElement {
  const { translate, formatDate } = useTranslator();
  const today = useAppSelector((state) => state.clock.today);
  const daysByDate = new Map(days.map((day) => [day.localDate, day]));
  const countDays = (result: DayResult): number =>
    days.filter((day) => getDayResult(day) === result).length;
  const summary = translate("progress.calendarSummary", {
    metCount: countDays("goalMet"),
    partialCount: countDays("someXp"),
  });

  function renderCell(date: LocalDate): ReactElement {
    const resultStyle = date <= today && styles[getDayResult(daysByDate.get(date))];
    return <View key={date} style={[styles.cell, resultStyle, date === today && styles.today]} />;
  }

  return (
    <>
      <SectionLabel>{translate("progress.calendar", { count: CALENDAR_WEEK_COUNT })}</SectionLabel>
      <Card accessible role="img" aria-label={summary} style={styles.card}>
        <View style={styles.grid}>
          {listDates(firstDate, 7).map((weekdayDate) => (
            <View key={weekdayDate} style={styles.row}>
              <AppText
                variant="caption"
                color={COLORS.dimText}
                allowFontScaling={false}
                style={styles.weekday}
              >
                {formatDate(weekdayDate, "weekdayInitial")}
              </AppText>
              {Array.from({ length: CALENDAR_WEEK_COUNT }, (_, weekIndex) =>
                renderCell(shiftDate(weekdayDate, weekIndex * 7)),
              )}
            </View>
          ))}
          <View style={styles.range}>
            <AppText variant="caption" color={COLORS.dimText}>
              {formatDate(firstDate, "short")}
            </AppText>
            <AppText variant="caption" color={COLORS.dimText}>
              {translate("common.today")}
            </AppText>
          </View>
        </View>
        <ChartLegend
          entries={DAY_RESULTS.map((result) => ({
            label: translate(`progress.${result}`),
            swatchStyle: styles[result],
          }))}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  grid: { gap: 4 },
  row: { flexDirection: "row", alignItems: "center", gap: 4 },
  weekday: { width: 16 },
  cell: { flex: 1, height: 21, borderRadius: 5, borderWidth: 1.5, borderColor: "transparent" },
  goalMet: { backgroundColor: COLORS.streak },
  someXp: {
    backgroundColor: withOpacity(COLORS.streak, 0.16),
    borderWidth: 1.5,
    borderColor: withOpacity(COLORS.streak, 0.6),
  },
  noXp: { backgroundColor: COLORS.raised },
  today: { borderColor: COLORS.text },
  range: { flexDirection: "row", justifyContent: "space-between", paddingLeft: 20 },
});
