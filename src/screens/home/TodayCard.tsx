import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { CountUpNumber } from "../../components/CountUpNumber";
import { Pictogram, type PictogramName } from "../../components/Icon";
import { ProgressRing } from "../../components/ProgressRing";
import { COLORS } from "../../constants/colors";
import { useIsCompact, useIsSingleColumn } from "../../hooks/useLayout";
import { useTranslator } from "../../hooks/useTranslator";
import { useSelectorWhileFocused } from "../../hooks/useSelectorWhileFocused";
import { selectCurrentStreak, selectTodayGoal, selectTodayTotal } from "../../store/selectors";
import { WeekRow } from "./WeekRow";

interface CounterProps {
  icon: PictogramName;
  color: string;
  value: number;
  label: string;
  size: number;
}

/** From this many XP, both counters need a smaller size to fit side by side. */
const LONG_TOTAL_XP = 10_000;

function Counter({ icon, color, value, label, size }: CounterProps): ReactElement {
  const { formatNumber } = useTranslator();
  return (
    <View accessible aria-label={`${label}: ${formatNumber(value)}`} style={styles.counter}>
      <View style={styles.counterValue}>
        <Pictogram name={icon} size={size * 0.72} color={color} />
        <CountUpNumber value={value} size={size} />
      </View>
      <AppText variant="caption" color={COLORS.secondaryText}>
        {label}
      </AppText>
    </View>
  );
}

export function TodayCard(): ReactElement {
  const { translate } = useTranslator();
  const isSingleColumn = useIsSingleColumn();
  const isCompact = useIsCompact();
  const xp = useSelectorWhileFocused((state) => selectTodayTotal(state)?.xp ?? 0);
  const goal = useSelectorWhileFocused(selectTodayGoal);
  const streak = useSelectorWhileFocused(selectCurrentStreak);
  const totalXp = useSelectorWhileFocused((state) => state.progress.xp.totalXp);
  const counterSize = totalXp >= LONG_TOTAL_XP ? 22 : 30;
  return (
    <Card style={[styles.card, isCompact && styles.compactCard, !isSingleColumn && styles.row]}>
      <ProgressRing
        fraction={xp / goal}
        size={isCompact ? 90 : 100}
        strokeWidth={isCompact ? 7 : 9}
        color={xp >= goal ? COLORS.success : COLORS.accent}
        label={translate("home.goalLabel", { xp, goal })}
      >
        <CountUpNumber value={xp} size={32} />
        <AppText
          variant="caption"
          color={COLORS.secondaryText}
          allowFontScaling={false}
          style={styles.goal}
        >
          {translate("home.ofGoal", { goal })}
        </AppText>
      </ProgressRing>
      <View style={[styles.details, !isSingleColumn && styles.rowDetails]}>
        <View style={styles.counters}>
          <Counter
            icon="fire"
            size={counterSize}
            color={streak > 0 ? COLORS.streak : COLORS.dimText}
            value={streak}
            label={translate("stats.dayStreak")}
          />
          <Counter
            icon="lightning-bolt"
            size={counterSize}
            color={COLORS.xp}
            value={totalXp}
            label={translate("stats.totalXp")}
          />
        </View>
        <WeekRow />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: 18, padding: 16 },
  compactCard: { gap: 12, padding: 12 },
  row: { flexDirection: "row" },
  goal: { fontSize: 11, marginTop: -3 },
  details: { alignSelf: "stretch", justifyContent: "center", gap: 12 },
  rowDetails: { flex: 1 },
  counters: { flexDirection: "row", justifyContent: "space-between", gap: 8 },
  counter: { flexShrink: 1 },
  counterValue: { flexDirection: "row", alignItems: "center", gap: 3, marginLeft: -3 },
});
