import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { SectionLabel } from "../../components/AppText";
import { SettingsGroup, SettingsRow } from "../../components/SettingsRow";
import { romanizeJyutping } from "../../domain/romanization";
import { REVIEW_DIRECTIONS, ROMANIZATIONS } from "../../domain/settings";
import { useSaveSettings } from "../../hooks/useSaveSettings";
import { useTranslator } from "../../hooks/useTranslator";
import { useAppSelector } from "../../store/hooks";
import { ChoiceSetting } from "./ChoiceSetting";

export function PracticeSettings(): ReactElement {
  const navigation = useNavigation();
  const saveSettings = useSaveSettings();
  const { translate } = useTranslator();
  const isAutoplayEnabled = useAppSelector((state) => state.settings.isAutoplayEnabled);
  const romanizationOptions = ROMANIZATIONS.map((value) => ({
    value,
    label: translate(`profile.romanizationName.${value}`),
    description:
      value === "hidden"
        ? translate("profile.hiddenDescription")
        : `你好 ${romanizeJyutping("nei5 hou2", value)}`,
  }));
  const directionOptions = REVIEW_DIRECTIONS.map((value) => ({
    value,
    label: translate(`profile.directionName.${value}`),
    description: translate(`profile.directionDescription.${value}`),
  }));
  return (
    <>
      <SectionLabel>{translate("profile.practice")}</SectionLabel>
      <SettingsGroup>
        <ChoiceSetting
          name="romanization"
          icon="alphabetical-variant"
          label={translate("profile.romanization")}
          options={romanizationOptions}
        />
        <ChoiceSetting
          name="reviewDirection"
          icon="swap-horizontal"
          label={translate("profile.reviewDirection")}
          options={directionOptions}
        />
        <SettingsRow
          icon="play-circle"
          label={translate("profile.autoplay")}
          isChecked={isAutoplayEnabled}
          onPress={() => saveSettings({ isAutoplayEnabled: !isAutoplayEnabled })}
        />
        <SettingsRow
          icon="waveform"
          label={translate("sounds.title")}
          onPress={() => navigation.navigate("Sounds")}
        />
      </SettingsGroup>
    </>
  );
}
