import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CircularProgressBase } from "react-native-circular-progress-indicator";
import { COLORS } from "../constants/colors";

interface ProgressRingProps {
  fraction: number;
  size: number;
  strokeWidth: number;
  color: string;
  label: string;
  children: ReactNode;
}

export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  color,
  label,
  children,
}: ProgressRingProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <CircularProgressBase
        value={Math.min(1, fraction) * 100}
        radius={size / 2}
        duration={700}
        // At zero the round line cap would still draw a dot.
        activeStrokeColor={fraction > 0 ? color : "transparent"}
        activeStrokeWidth={strokeWidth}
        inActiveStrokeColor={COLORS.text}
        inActiveStrokeOpacity={0.12}
        inActiveStrokeWidth={strokeWidth}
      />
      {/* The library centres its children with absoluteFillObject, which React Native removed. */}
      <View style={[StyleSheet.absoluteFill, styles.center, { padding: strokeWidth }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ center: { alignItems: "center", justifyContent: "center" } });
