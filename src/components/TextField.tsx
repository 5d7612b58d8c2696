import { useState, type ReactElement } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { COLORS } from "../constants/colors";
import { BUTTON_HEIGHT, RADII } from "../constants/layout";
import { INTER_FAMILIES } from "../constants/typography";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { AppText } from "./AppText";

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
}

export function AppTextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  return (
    <TextInput
      autoCapitalize="none"
      autoCorrect={false}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={1.6}
      placeholderTextColor={COLORS.dimText}
      selectionColor={COLORS.accentText}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

export function TextField({
  label,
  hint,
  error,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? hint;
  useAnnouncement(error ?? null);
  return (
    <View style={styles.field}>
      <AppText variant="overline" color={COLORS.secondaryText}>
        {label}
      </AppText>
      <AppTextInput
        aria-label={label}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.box,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
      />
      {message && (
        <AppText variant="detail" color={error ? COLORS.accentText : COLORS.secondaryText}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    color: COLORS.text,
    fontFamily: INTER_FAMILIES[500],
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  field: { gap: 8, marginTop: 12 },
  box: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 16,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.strongBorder,
    backgroundColor: COLORS.phraseCard,
  },
  focused: { borderColor: COLORS.softText },
  invalid: { borderColor: COLORS.accentText },
});
