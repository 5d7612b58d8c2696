import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS, withOpacity } from "../constants/colors";
import { CantoneseText } from "./AppText";

export function NeonSign(): ReactElement {
  return (
    <View aria-hidden style={styles.tube}>
      <CantoneseText allowFontScaling={false} size={76} style={styles.characters}>
        好叻
      </CantoneseText>
    </View>
  );
}

const styles = StyleSheet.create({
  tube: {
    alignSelf: "center",
    borderRadius: 26,
    borderWidth: 3,
    borderColor: COLORS.textOnGradient,
    boxShadow: `0 0 8px ${COLORS.accent}, 0 0 30px ${withOpacity(COLORS.accent, 0.75)}, inset 0 0 18px ${withOpacity(COLORS.accent, 0.7)}`,
  },
  characters: {
    paddingHorizontal: 26,
    paddingTop: 6,
    paddingBottom: 12,
    textShadowColor: COLORS.accent,
    textShadowRadius: 22,
  },
});
