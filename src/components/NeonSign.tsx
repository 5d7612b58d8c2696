import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS, withOpacity } from "../constants/colors";
import { CantoneseText } from "./AppText";

export function NeonSign({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden style={[styles.tube, { borderRadius: size / 3 }]}>
      <CantoneseText
        allowFontScaling={false}
        size={size}
        style={[
          styles.characters,
          { paddingHorizontal: size / 3, paddingTop: size / 12, paddingBottom: size / 6 },
        ]}
      >
        好叻
      </CantoneseText>
    </View>
  );
}

const styles = StyleSheet.create({
  tube: {
    alignSelf: "center",

    borderWidth: 3,
    borderColor: COLORS.textOnGradient,
    boxShadow: `0 0 8px ${COLORS.accent}, 0 0 30px ${withOpacity(COLORS.accent, 0.75)}, inset 0 0 18px ${withOpacity(COLORS.accent, 0.7)}`,
  },
  characters: {
    textShadowColor: COLORS.accent,
    // iOS draws a text shadow only if it has an offset.
    textShadowOffset: { width: 0, height: 0 },
    textShadowRadius: 22,
  },
});
