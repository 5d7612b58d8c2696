import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps, type TextStyle } from "react-native";
import { COLORS } from "../constants/colors";
import {
  CANTONESE_FAMILY,
  DISPLAY_FAMILY,
  INTER_FAMILIES,
  SYSTEM_FONT_LANGUAGES,
  TEXT_VARIANTS,
  type FontWeight,
} from "../constants/typography";
import { useTranslator } from "../hooks/useTranslator";

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: string;
  weight?: FontWeight;
  isCentered?: boolean;
}

interface SizedTextProps extends TextProps {
  size: number;
  color?: string;
}

/** Larger characters are sized to fit the screen, and already exceed body text at 200%. */
const MAX_SCALABLE_SIZE = 30;

/** Interface text, in the font of the interface language. */
export function AppText({
  variant = "body",
  color = COLORS.text,
  weight = TEXT_VARIANTS[variant].weight,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { language } = useTranslator();
  const { fontSize, lineHeight, maxScale } = TEXT_VARIANTS[variant];
  const isSystemFont = SYSTEM_FONT_LANGUAGES.includes(language);
  const font: TextStyle = isSystemFont
    ? { fontWeight: weight }
    : { fontFamily: INTER_FAMILIES[weight] };
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[
        { fontSize, lineHeight, color },
        font,
        variant === "overline" && (isSystemFont ? styles.caselessOverline : styles.overline),
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

/** Cantonese in Hong Kong glyph forms, whatever the device's language. */
export function CantoneseText({
  size,
  color = COLORS.text,
  style,
  ...textProps
}: SizedTextProps): ReactElement {
  return (
    <Text
      accessibilityLanguage="zh-HK"
      allowFontScaling={size <= MAX_SCALABLE_SIZE}
      maxFontSizeMultiplier={1.6}
      {...textProps}
      style={[styles.cantonese, { fontSize: size, lineHeight: size * 1.36, color }, style]}
    />
  );
}

/** Large numbers and the wordmark. They sit in rings and tiles, so their size is fixed. */
export function DisplayText({
  size,
  color = COLORS.text,
  style,
  ...textProps
}: SizedTextProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      {...textProps}
      style={[styles.display, { fontSize: size, lineHeight: size * 1.15, color }, style]}
    />
  );
}

export function SectionLabel({
  children,
  isCentered,
}: {
  children: string;
  isCentered?: boolean;
}): ReactElement {
  return (
    <AppText
      role="heading"
      variant="overline"
      color={COLORS.secondaryText}
      isCentered={isCentered}
      style={styles.sectionLabel}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  overline: { letterSpacing: 1.2, textTransform: "uppercase" },
  caselessOverline: { fontSize: 13, lineHeight: 18 },
  cantonese: { fontFamily: CANTONESE_FAMILY, includeFontPadding: false },
  display: { fontFamily: DISPLAY_FAMILY, letterSpacing: 0.5, includeFontPadding: false },
  sectionLabel: { marginTop: 6 },
});
