import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { COLORS } from "../constants/colors";
import { RADII } from "../constants/layout";

interface ProgressBarProps {
  fraction: number;
  color: string;
}

/** Hidden from screen readers; the text beside it gives the value. */
export function ProgressBar({ fraction, color }: ProgressBarProps): ReactElement {
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View
        style={[
          styles.fill,
          {
            width: `${Math.min(1, fraction) * 100}%`,
            backgroundColor: color,
            transitionProperty: "width",
            transitionDuration: 250,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: "stretch",
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.raised,
  },
  fill: { height: 4, borderRadius: RADII.pill },
});
