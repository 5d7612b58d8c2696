import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, DisplayText, SectionLabel } from "../components/AppText";
import { Button } from "../components/Button";
import { NeonSign } from "../components/NeonSign";
import { PillGroup } from "../components/PillGroup";
import { Screen } from "../components/Screen";
import { COLORS } from "../constants/colors";
import { useIsCompact } from "../hooks/useLayout";
import { useSaveSettings } from "../hooks/useSaveSettings";
import { useTranslator } from "../hooks/useTranslator";
import { LANGUAGE_OPTIONS } from "../i18n/translator";
import type { ScreenProps } from "../navigation/routes";

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">): ReactElement {
  const { language, translate } = useTranslator();
  const isCompact = useIsCompact();
  const saveSettings = useSaveSettings();
  return (
    <Screen
      gradientColor={COLORS.accent}
      gradientHeight={420}
      footer={
        <>
          <Button
            label={translate("welcome.continueAsGuest")}
            onPress={() => navigation.navigate("VoiceCheck")}
          />
          <Button
            variant="secondary"
            label={translate("welcome.signIn")}
            onPress={() => navigation.navigate("SignIn")}
          />
        </>
      }
    >
      <View style={[styles.hero, isCompact && styles.compactHero]}>
        <NeonSign size={isCompact ? 44 : 76} />
        <DisplayText
          role="heading"
          size={isCompact ? 34 : 46}
          style={[styles.wordmark, !isCompact && styles.spaceAbove]}
        >
          Hou Lek
        </DisplayText>
        <AppText
          color={COLORS.secondaryText}
          isCentered
          style={[styles.tagline, !isCompact && styles.spaceBelow]}
        >
          {translate("welcome.tagline")}
        </AppText>
        <SectionLabel isCentered>{translate("welcome.language")}</SectionLabel>
        <PillGroup
          options={LANGUAGE_OPTIONS}
          selectedValue={language}
          onSelect={(uiLanguage) => saveSettings({ uiLanguage })}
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
  compactHero: { gap: 8, paddingTop: 8, paddingBottom: 0 },
  spaceAbove: { marginTop: 16 },
  spaceBelow: { marginBottom: 18 },
  wordmark: { letterSpacing: 3 },
  tagline: { maxWidth: 250, fontSize: 16, lineHeight: 23 },
});
