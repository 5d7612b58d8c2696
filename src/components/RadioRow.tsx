import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../constants/colors";
import { AppText } from "./AppText";
import { TouchableCard } from "./Card";
import { ControlIcon } from "./Icon";
import { MixedText } from "./MixedText";

interface RadioRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress(): void;
}

export function RadioRow({ label, description, isSelected, onPress }: RadioRowProps): ReactElement {
  return (
    <TouchableCard
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      isHighlighted={isSelected}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="label">{label}</AppText>
        {description && (
          <AppText variant="detail" color={COLORS.secondaryText}>
            <MixedText text={description} />
          </AppText>
        )}
      </View>
      <ControlIcon
        name={isSelected ? "check-circle" : "circle"}
        color={isSelected ? COLORS.accentText : COLORS.dimText}
      />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1, gap: 2 },
});
