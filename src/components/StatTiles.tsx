import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../constants/colors";
import { SPACING } from "../constants/layout";
import { useIsSingleColumn } from "../hooks/useLayout";
import { useTranslator } from "../hooks/useTranslator";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { CountUpNumber } from "./CountUpNumber";

interface Stat {
  label: string;
  value: number;
  color?: string;
  /** Shown with a plus sign, counting up from zero. */
  isGain?: boolean;
}

export function StatTiles({ stats }: { stats: Stat[] }): ReactElement {
  const { formatNumber } = useTranslator();
  const isSingleColumn = useIsSingleColumn();
  const size = stats.some(({ value }) => value >= 100_000) ? 25 : 32;
  return (
    <View style={[styles.tiles, !isSingleColumn && styles.row]}>
      {stats.map(({ label, value, color, isGain }) => (
        <Card
          key={label}
          accessible
          aria-label={`${label}: ${formatNumber(value)}`}
          style={[styles.tile, !isSingleColumn && styles.rowTile]}
        >
          <CountUpNumber
            value={value}
            initialValue={isGain ? 0 : value}
            prefix={isGain ? "+" : ""}
            size={size}
            color={color}
          />
          <AppText variant="caption" color={COLORS.secondaryText} isCentered>
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.gap },
  row: { flexDirection: "row" },
  tile: { alignItems: "center", paddingHorizontal: 6, paddingVertical: 12 },
  rowTile: { flex: 1 },
});
