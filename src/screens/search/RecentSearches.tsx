import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, SectionLabel } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ControlIcon } from "../../components/Icon";
import { SettingsGroup } from "../../components/SettingsRow";
import { StateMessage } from "../../components/StateMessage";
import { Touchable } from "../../components/Touchable";
import { COLORS } from "../../constants/colors";
import { useSaveSettings } from "../../hooks/useSaveSettings";
import { useTranslator } from "../../hooks/useTranslator";
import { useAppSelector } from "../../store/hooks";

export function RecentSearches({ onSelect }: { onSelect(query: string): void }): ReactElement {
  const { translate } = useTranslator();
  const saveSettings = useSaveSettings();
  const queries = useAppSelector((state) => state.settings.recentSearches);
  if (queries.length === 0) {
    return (
      <StateMessage
        icon="magnify"
        title={translate("search.introTitle")}
        message={translate("search.introMessage")}
      />
    );
  }
  return (
    <View style={styles.section}>
      <SectionLabel>{translate("search.recent")}</SectionLabel>
      <SettingsGroup>
        {queries.map((query) => (
          <Touchable key={query} onPress={() => onSelect(query)} style={styles.row}>
            <ControlIcon name="clock" size={17} color={COLORS.dimText} />
            <AppText numberOfLines={1} style={styles.query}>
              {query}
            </AppText>
          </Touchable>
        ))}
      </SettingsGroup>
      <Button
        variant="plain"
        label={translate("search.clearRecent")}
        onPress={() => saveSettings({ recentSearches: [] })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 13 },
  query: { flex: 1 },
});
