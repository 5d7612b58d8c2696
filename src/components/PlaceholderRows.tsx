import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../constants/colors";
import { RADII, SPACING } from "../constants/layout";
import { useTranslator } from "../hooks/useTranslator";
import { Card } from "./Card";

const ROW_OPACITIES = [1, 0.85, 0.7, 0.55, 0.4, 0.25];

export function PlaceholderRows(): ReactElement {
  const { translate } = useTranslator();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={translate("common.loading")}
      style={styles.rows}
    >
      {ROW_OPACITIES.map((opacity) => (
        <Card key={opacity} style={[styles.row, { opacity }]}>
          <View style={styles.circle} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: "60%" }]} />
            <View style={[styles.line, { width: "35%" }]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.gap },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  circle: { width: 36, height: 36, borderRadius: RADII.pill, backgroundColor: COLORS.raised },
  lines: { flex: 1, gap: 8 },
  line: { height: 10, borderRadius: RADII.pill, backgroundColor: COLORS.raised },
});
