import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { CountUpNumber } from "../../components/CountUpNumber";
import { Pictogram, type PictogramName } from "../../components/Icon";
import { ProgressRing } from "../../components/ProgressRing";
import { COLORS } from "../../constants/colors";
import { useContentWidth, useIsSingleColumn } from "../../hooks/useContentWidth";
import { useTranslator } from "../../hooks/useTranslator";
import { useAppSelector } from "../../store/hooks";
import { selectCurrentStreak, selectTodayGoal, selectTodayTotal } from "../../store/selectors";
import { WeekRow } from "./WeekRow";

interface CounterProps {
  icon: PictogramName;
  color: string;
  value: number;
  label: string;
}

const NARROW_CONTENT_WIDTH = 330;

function Counter({ icon, color, value, label }: CounterProps): ReactElement {
  const { formatNumber } = useTranslator();
  return (
    <View accessible aria-label={`${label}: ${formatNumber(value)}`} style={styles.counter}>
      <View style={styles.counterValue}>
        <Pictogram name={icon} size={22} color={color} />
        <CountUpNumber value={value} size={value >= 100_000 ? 23 : 30} />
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
  const isNarrow = useContentWidth() < NARROW_CONTENT_WIDTH;
  const xp = useAppSelector((state) => selectTodayTotal(state)?.xp ?? 0);
  const goal = useAppSelector(selectTodayGoal);
  const streak = useAppSelector(selectCurrentStreak);
  const totalXp = useAppSelector((state) => state.progress.xp.totalXp);
  return (
    <Card style={[styles.card, isNarrow && styles.narrowCard, !isSingleColumn && styles.row]}>
      <ProgressRing
        fraction={xp / goal}
        size={isNarrow ? 90 : 100}
        strokeWidth={isNarrow ? 7 : 9}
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
            color={streak > 0 ? COLORS.streak : COLORS.dimText}
            value={streak}
            label={translate("stats.dayStreak")}
          />
          <Counter
            icon="lightning-bolt"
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
  narrowCard: { gap: 12, padding: 12 },
  row: { flexDirection: "row" },
  goal: { fontSize: 11, marginTop: -3 },
  details: { alignSelf: "stretch", justifyContent: "center", gap: 12 },
  rowDetails: { flex: 1 },
  counters: { flexDirection: "row", justifyContent: "space-between", gap: 8 },
  counter: { flexShrink: 1 },
  counterValue: { flexDirection: "row", alignItems: "center", gap: 3, marginLeft: -3 },
});
