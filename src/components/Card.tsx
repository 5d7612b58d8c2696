import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { COLORS, withOpacity } from "../constants/colors";
import { RADII, SPACING } from "../constants/layout";
import { Touchable, type TouchableProps } from "./Touchable";

interface CardProps {
  isHighlighted?: boolean;
}

export function Card({ isHighlighted, style, ...viewProps }: ViewProps & CardProps): ReactElement {
  return <View {...viewProps} style={[styles.card, isHighlighted && styles.highlighted, style]} />;
}

export function TouchableCard({
  isHighlighted,
  style,
  ...touchableProps
}: TouchableProps & CardProps): ReactElement {
  return (
    <Touchable
      {...touchableProps}
      style={[styles.card, isHighlighted && styles.highlighted, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: COLORS.card,
    borderColor: COLORS.border,
    borderWidth: 1,
    borderRadius: RADII.card,
    padding: SPACING.cardPadding,
  },
  highlighted: { borderColor: COLORS.accent, backgroundColor: withOpacity(COLORS.accent, 0.1) },
});
