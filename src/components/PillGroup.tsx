import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS, withOpacity } from "../constants/colors";
import { RADII } from "../constants/layout";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface PillGroupProps<Value> {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: NoInfer<Value>) => void;
}

export function PillGroup<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: PillGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" style={styles.group}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.pill, isSelected && styles.selected]}
          >
            <AppText
              variant="detail"
              maxFontSizeMultiplier={1.4}
              weight={600}
              color={isSelected ? COLORS.text : COLORS.softText}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: 8 },
  pill: {
    justifyContent: "center",
    paddingHorizontal: 18,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: withOpacity(COLORS.text, 0.18),
    backgroundColor: withOpacity(COLORS.text, 0.06),
  },
  selected: { backgroundColor: COLORS.accent, borderColor: COLORS.accent },
});
