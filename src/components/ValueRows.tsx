import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../constants/colors";
import { AppText } from "./AppText";
import { Card } from "./Card";

export interface ValueRow {
  label: string;
  value: string;
}

export function ValueRows({ rows }: { rows: ValueRow[] }): ReactElement {
  return (
    <Card style={styles.card}>
      {rows.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.row}>
          <AppText variant="detail" color={COLORS.secondaryText} style={styles.label}>
            {label}
          </AppText>
          <AppText variant="detail" weight={600} style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 16 },
  label: { flexShrink: 1 },
  value: { flexShrink: 1 },
});
