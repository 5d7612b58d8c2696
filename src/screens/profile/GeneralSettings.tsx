import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { SectionLabel } from "../../components/AppText";
import { SettingsGroup, SettingsRow } from "../../components/SettingsRow";
import { SPEECH_RATES } from "../../domain/settings";
import { VOICE_SAMPLE } from "../../domain/voices";
import { DAILY_GOALS } from "../../domain/xp";
import { useTranslator } from "../../hooks/useTranslator";
import { LANGUAGE_OPTIONS } from "../../i18n/translator";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { selectIsMuted, speakCantonese } from "../../store/voiceThunks";
import { ChoiceSetting } from "./ChoiceSetting";

export function GeneralSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { translate, formatNumber } = useTranslator();
  const isMuted = useAppSelector(selectIsMuted);
  const goalOptions = DAILY_GOALS.map((value) => ({
    value,
    label: translate("common.xpAmount", { count: value }),
    description: translate(`profile.goalDescription.${value}`),
  }));
  const rateOptions = SPEECH_RATES.map((value) => ({ value, label: `${formatNumber(value)}×` }));
  return (
    <>
      <SectionLabel>{translate("profile.settings")}</SectionLabel>
      <SettingsGroup>
        <ChoiceSetting
          name="uiLanguage"
          icon="translate"
          label={translate("profile.language")}
          options={LANGUAGE_OPTIONS}
        />
        <ChoiceSetting
          name="dailyGoal"
          icon="target"
          label={translate("profile.dailyGoal")}
          options={goalOptions}
        />
        <ChoiceSetting
          name="speechRate"
          icon="speedometer"
          label={translate("profile.speechRate")}
          options={rateOptions}
          onSaved={() => void dispatch(speakCantonese(VOICE_SAMPLE.hanzi))}
        />
        <SettingsRow
          icon="account-voice"
          label={translate("voiceCheck.title")}
          value={translate(isMuted ? "profile.voiceMissing" : "profile.voiceReady")}
          onPress={() => navigation.navigate("VoiceCheck")}
        />
      </SettingsGroup>
    </>
  );
}
