import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, SectionLabel } from "../../components/AppText";
import { Card } from "../../components/Card";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/layout";
import { KNOWN_INTERVAL_DAYS } from "../../domain/scheduler";
import { useTranslator } from "../../hooks/useTranslator";
import type { LearningStatistics } from "../../store/statisticsThunks";
import { ChartLegend } from "./ChartLegend";

const STAGES = [
  { name: "new", color: COLORS.information },
  { name: "learning", color: COLORS.xp },
  { name: "known", color: COLORS.success },
] as const;

export function StageChart({
  counts,
}: {
  counts: LearningStatistics["stageCounts"];
}): ReactElement {
  const { translate, formatNumber } = useTranslator();
  const filledStages = STAGES.filter(({ name }) => counts[name] > 0);
  const entries = STAGES.map(({ name, color }) => ({
    label: `${translate(`progress.stage.${name}`)}: ${formatNumber(counts[name])}`,
    swatchStyle: { backgroundColor: color },
  }));
  return (
    <>
      <SectionLabel>{translate("progress.stages")}</SectionLabel>
      <Card style={styles.card}>
        <View aria-hidden style={styles.bar}>
          {filledStages.map(({ name, color }) => (
            <View key={name} style={{ flex: counts[name], backgroundColor: color }} />
          ))}
        </View>
        <ChartLegend entries={entries} />
        <AppText variant="caption" weight={400} color={COLORS.dimText}>
          {filledStages.length > 0
            ? translate("progress.stageHint", { count: KNOWN_INTERVAL_DAYS })
            : translate("home.noReviewsYet")}
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  bar: {
    height: 14,
    flexDirection: "row",
    gap: 2,
    overflow: "hidden",
    borderRadius: RADII.pill,
    backgroundColor: COLORS.raised,
  },
});
