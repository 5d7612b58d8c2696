import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, SectionLabel } from "../../components/AppText";
import { Card } from "../../components/Card";
import { COLORS, withOpacity } from "../../constants/colors";
import { useTranslator } from "../../hooks/useTranslator";
import type { ForecastDay } from "../../store/statisticsThunks";

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 88;

export function ForecastChart({ forecast }: { forecast: ForecastDay[] }): ReactElement {
  const { translate, formatDate, formatNumber } = useTranslator();
  const maxCount = Math.max(1, ...forecast.map((day) => day.dueCount));
  return (
    <>
      <SectionLabel>{translate("progress.forecast", { count: forecast.length })}</SectionLabel>
      <Card style={styles.chart}>
        {forecast.map(({ localDate, dueCount }, index) => (
          <View
            key={localDate}
            accessible
            role="img"
            aria-label={`${formatDate(localDate, "long")}: ${translate("home.dueCount", { count: dueCount })}`}
            style={styles.column}
          >
            <AppText variant="caption" weight={600} allowFontScaling={false}>
              {formatNumber(dueCount)}
            </AppText>
            <View
              style={[
                styles.bar,
                index === 0 && styles.todayBar,
                { height: Math.max(MIN_BAR_HEIGHT, (dueCount / maxCount) * MAX_BAR_HEIGHT) },
              ]}
            />
            <AppText
              variant="caption"
              color={index === 0 ? COLORS.text : COLORS.dimText}
              allowFontScaling={false}
            >
              {formatDate(localDate, "weekday")}
            </AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", alignItems: "flex-end", gap: 4 },
  column: { flex: 1, alignItems: "center", gap: 5 },
  bar: {
    width: "72%",
    maxWidth: 40,
    borderRadius: 6,
    backgroundColor: withOpacity(COLORS.accentText, 0.55),
  },
  todayBar: { backgroundColor: COLORS.accent },
});
