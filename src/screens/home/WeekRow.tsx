import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/layout";
import { getMonday, listDates } from "../../domain/dates";
import { useTranslator } from "../../hooks/useTranslator";
import { useSelectorWhileFocused } from "../../hooks/useSelectorWhileFocused";

export function WeekRow(): ReactElement {
  const { translate, formatDate } = useTranslator();
  const today = useSelectorWhileFocused((state) => state.clock.today);
  const recentDays = useSelectorWhileFocused((state) => state.progress.xp.recentDays);
  const dates = listDates(getMonday(today), 7);
  const metDates = dates.filter((date) =>
    recentDays.some((day) => day.localDate === date && day.streakLength > 0),
  );

  function getLabelColor(date: string): string {
    if (metDates.includes(date)) return COLORS.screen;
    return date === today ? COLORS.text : COLORS.secondaryText;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={translate("home.weekLabel", { count: metDates.length })}
      style={styles.week}
    >
      {dates.map((date) => (
        <View
          key={date}
          style={[
            styles.day,
            date === today && styles.today,
            metDates.includes(date) && styles.met,
          ]}
        >
          <AppText
            variant="caption"
            weight={700}
            color={getLabelColor(date)}
            allowFontScaling={false}
            style={styles.label}
          >
            {formatDate(date, "weekdayInitial")}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: "row", justifyContent: "space-between", gap: 2 },
  day: {
    // With flex and maxWidth, Yoga collapses the row when only the bordered day reaches the limit.
    width: 25,
    flexShrink: 1,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: COLORS.raised,
  },
  today: { borderWidth: 1.5, borderColor: COLORS.streak, backgroundColor: COLORS.card },
  met: { backgroundColor: COLORS.streak },
  label: { fontSize: 10, lineHeight: 14 },
});
