import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../constants/layout";
import { useContentWidth, useIsSingleColumn } from "../hooks/useLayout";

const THREE_COLUMN_WIDTH = 600;

/** Lays out cards in equal columns: two on a phone, three on a tablet, one at large font sizes. */
export function Grid({ children }: { children: ReactNode }): ReactElement {
  const contentWidth = useContentWidth();
  const isSingleColumn = useIsSingleColumn();
  const fittingCount = contentWidth >= THREE_COLUMN_WIDTH ? 3 : 2;
  const columnCount = isSingleColumn ? 1 : fittingCount;
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        // Rounded down, because three thirds can exceed the row by a rounding error and wrap.
        <View style={[styles.cell, { width: `${Math.floor(10000 / columnCount) / 100}%` }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.gap / 2 },
  cell: { padding: SPACING.gap / 2 },
});
