import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { COLORS, createGlowStyle, createTintStyle, withOpacity } from "../constants/colors";
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADII } from "../constants/layout";
import { AppText } from "./AppText";
import { ControlIcon, type ControlIconName } from "./Icon";
import { Touchable } from "./Touchable";

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: "primary" | "secondary" | "destructive" | "plain";
  icon?: ControlIconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface IconButtonProps {
  icon: ControlIconName;
  label: string;
  onPress(): void;
  size?: number;
  isDisabled?: boolean;
}

const LABEL_COLORS = {
  primary: COLORS.text,
  secondary: COLORS.text,
  destructive: COLORS.accentText,
  plain: COLORS.secondaryText,
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const appearance = isDisabled && variant !== "plain" ? "disabled" : variant;
  const color = isDisabled ? COLORS.dimText : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[appearance], style]}
      pressedStyle={variant === "primary" ? styles.primaryPressed : undefined}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {!isLoading && icon && <ControlIcon name={icon} size={19} color={color} />}
      <AppText variant="button" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function IconButton({
  icon,
  label,
  onPress,
  size = MIN_TOUCH_SIZE,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.iconButton, { width: size, height: size }, isDisabled && styles.iconDisabled]}
    >
      <ControlIcon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: RADII.card,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: COLORS.accent, ...createGlowStyle(COLORS.accent) },
  primaryPressed: { backgroundColor: COLORS.accentPressed, transform: [{ scale: 0.985 }] },
  secondary: { backgroundColor: COLORS.raised, borderWidth: 1, borderColor: COLORS.border },
  destructive: { ...createTintStyle(COLORS.accentText), borderWidth: 1 },
  plain: { minHeight: 48 },

  disabled: { backgroundColor: COLORS.phraseCard, borderWidth: 1, borderColor: COLORS.border },
  iconButton: {
    borderRadius: RADII.iconButton,
    backgroundColor: withOpacity(COLORS.raised, 0.85),
    alignItems: "center",
    justifyContent: "center",
  },
  iconDisabled: { opacity: 0.35 },
});
