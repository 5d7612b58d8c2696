import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, DisplayText, SectionLabel } from "../components/AppText";
import { Button } from "../components/Button";
import { NeonSign } from "../components/NeonSign";
import { PillGroup } from "../components/PillGroup";
import { Screen } from "../components/Screen";
import { COLORS } from "../constants/colors";
import { SPACING } from "../constants/layout";
import { useSaveSettings } from "../hooks/useSaveSettings";
import { useTranslator } from "../hooks/useTranslator";
import { LANGUAGE_OPTIONS } from "../i18n/translator";
import type { ScreenProps } from "../navigation/routes";

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">): ReactElement {
  const { language, translate } = useTranslator();
  const saveSettings = useSaveSettings();
  return (
    <Screen gradientColor={COLORS.accent} gradientHeight={420}>
      <View style={styles.hero}>
        <NeonSign />
        <DisplayText role="heading" size={46} style={styles.wordmark}>
          Hou Lek
        </DisplayText>
        <AppText color={COLORS.secondaryText} isCentered style={styles.tagline}>
          {translate("welcome.tagline")}
        </AppText>
        <SectionLabel isCentered>{translate("welcome.language")}</SectionLabel>
        <PillGroup
          options={LANGUAGE_OPTIONS}
          selectedValue={language}
          onSelect={(uiLanguage) => saveSettings({ uiLanguage })}
        />
      </View>
      <View style={styles.actions}>
        <Button
          label={translate("welcome.continueAsGuest")}
          onPress={() => navigation.navigate("VoiceCheck")}
        />
        <Button
          variant="secondary"
          label={translate("welcome.signIn")}
          onPress={() => navigation.navigate("SignIn")}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 12,
    paddingVertical: 16,
  },
  wordmark: { marginTop: 16, letterSpacing: 3 },
  tagline: { maxWidth: 250, marginBottom: 18, fontSize: 16, lineHeight: 23 },
  actions: { gap: SPACING.gap },
});
