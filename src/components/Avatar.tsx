import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../constants/colors";
import { RADII } from "../constants/layout";
import { AppText } from "./AppText";
import { ControlIcon } from "./Icon";

interface AvatarProps {
  displayName: string | null;
  size: number;
  ringColor?: string;
}

export function Avatar({ displayName, size, ringColor }: AvatarProps): ReactElement {
  const ringStyle = { borderWidth: 2, borderColor: ringColor, backgroundColor: COLORS.phraseCard };
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size }, ringColor ? ringStyle : null]}
    >
      {displayName ? (
        <AppText
          weight={700}
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.55 }}
        >
          {[...displayName][0].toUpperCase()}
        </AppText>
      ) : (
        <ControlIcon name="user" size={size * 0.42} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: COLORS.raised,
  },
});
