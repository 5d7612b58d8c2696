import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ControlIcon } from "../../components/Icon";
import { AppTextInput } from "../../components/TextField";
import { Touchable } from "../../components/Touchable";
import { COLORS } from "../../constants/colors";
import { MIN_TOUCH_SIZE, RADII } from "../../constants/layout";
import { useTranslator } from "../../hooks/useTranslator";

interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
  onSubmit(): void;
}

export function SearchField({ value, onChangeText, onSubmit }: SearchFieldProps): ReactElement {
  const { translate } = useTranslator();
  return (
    <View style={styles.field}>
      <ControlIcon name="search" size={18} color={COLORS.secondaryText} />
      <AppTextInput
        autoFocus
        role="searchbox"
        aria-label={translate("search.title")}
        placeholder={translate("search.placeholder")}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      {value !== "" && (
        <Touchable
          aria-label={translate("search.clear")}
          onPress={() => onChangeText("")}
          style={styles.clearButton}
        >
          <ControlIcon name="x" size={18} color={COLORS.secondaryText} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 12,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.accent,
    backgroundColor: COLORS.card,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, paddingLeft: 10, paddingVertical: 0 },
  clearButton: { alignItems: "center", justifyContent: "center" },
});
