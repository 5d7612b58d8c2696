import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { BADGE_COLORS, BADGE_ICONS } from "../constants/badgeStyles";
import { COLORS, withOpacity } from "../constants/colors";
import { RADII } from "../constants/layout";
import type { Achievement } from "../domain/achievements";
import { Pictogram } from "./Icon";

interface BadgeMedalProps {
  achievement: Achievement;
  isUnlocked: boolean;
  size: number;
}

export function BadgeMedal({ achievement, isUnlocked, size }: BadgeMedalProps): ReactElement {
  const color = BADGE_COLORS[achievement.conditionType];
  const unlockedStyle = {
    borderColor: color,
    backgroundColor: withOpacity(color, 0.14),
    boxShadow: `0 0 ${size / 4}px ${withOpacity(color, 0.4)}`,
  };
  return (
    <View
      style={[
        styles.medal,
        { width: size, height: size, borderWidth: 1 + size / 60 },
        isUnlocked && unlockedStyle,
      ]}
    >
      <Pictogram
        name={BADGE_ICONS[achievement.id]}
        size={size * 0.48}
        color={isUnlocked ? color : COLORS.dimText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  medal: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    borderColor: COLORS.border,
    backgroundColor: COLORS.phraseCard,
  },
});
