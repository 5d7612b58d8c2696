import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { AppText } from "../../components/AppText";
import { COLORS } from "../../constants/colors";

export function ChartLegend({
  entries,
}: {
  entries: { label: string; swatchStyle: ViewStyle }[];
}): ReactElement {
  return (
    <View style={styles.legend}>
      {entries.map(({ label, swatchStyle }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.swatch, swatchStyle]} />
          <AppText variant="caption" color={COLORS.softText}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 16, rowGap: 6 },
  entry: { flexDirection: "row", alignItems: "center", gap: 6 },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
