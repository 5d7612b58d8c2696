import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SectionLabel } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Header } from "../../components/Header";
import { ErrorNotice } from "../../components/Notice";
import { RadioRow } from "../../components/RadioRow";
import { Screen } from "../../components/Screen";
import { Introduction } from "../../components/StateMessage";
import { COLORS } from "../../constants/colors";
import { VOICE_SAMPLE, type Voice } from "../../domain/voices";
import { useTranslator } from "../../hooks/useTranslator";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { openVoiceSettings, speakWithVoice } from "../../store/voiceThunks";
import { DownloadSteps } from "./DownloadSteps";

interface VoiceSetupProps {
  isRecheckFailed: boolean;
  onConfirm(voice: Voice): void;
  onRecheck(): void;
  onSkip(): void;
}

function VoicePicker({
  voices,
  onConfirm,
}: {
  voices: Voice[];
  onConfirm(voice: Voice): void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { translate } = useTranslator();
  const [selectedVoice, setSelectedVoice] = useState<Voice | null>(null);

  function playVoice(voice: Voice): void {
    setSelectedVoice(voice);
    void dispatch(speakWithVoice(VOICE_SAMPLE.hanzi, voice));
  }

  return (
    <>
      <SectionLabel>{translate("voiceCheck.otherVoices")}</SectionLabel>
      {voices.map((voice, index) => (
        <RadioRow
          key={voice.identifier}
          label={translate("voiceCheck.voiceNumber", { number: index + 1 })}
          description={voice.name}
          isSelected={voice.identifier === selectedVoice?.identifier}
          onPress={() => playVoice(voice)}
        />
      ))}
      {selectedVoice && (
        <Button label={translate("voiceCheck.useVoice")} onPress={() => onConfirm(selectedVoice)} />
      )}
      <View style={styles.separator} />
    </>
  );
}

export function VoiceSetup({
  isRecheckFailed,
  onConfirm,
  onRecheck,
  onSkip,
}: VoiceSetupProps): ReactElement {
  const dispatch = useAppDispatch();
  const { translate } = useTranslator();
  const voices = useAppSelector((state) => state.voice.voices) ?? [];
  return (
    <Screen
      header={<Header title={translate("voiceCheck.title")} />}
      footer={
        <>
          <Button
            icon="settings"
            label={translate("voiceCheck.openSettings")}
            onPress={() => dispatch(openVoiceSettings())}
          />
          <Button
            variant="secondary"
            icon="refresh-cw"
            label={translate("voiceCheck.recheck")}
            onPress={onRecheck}
          />
          <Button variant="plain" label={translate("common.skip")} onPress={onSkip} />
        </>
      }
    >
      {voices.length > 1 && <VoicePicker voices={voices} onConfirm={onConfirm} />}
      <Introduction
        icon="volume-off"
        color={COLORS.streak}
        title={translate("voiceCheck.missingTitle")}
        message={translate("voiceCheck.missingMessage")}
      />
      {isRecheckFailed && <ErrorNotice text={translate("voiceCheck.stillMissing")} />}
      <DownloadSteps />
    </Screen>
  );
}

const styles = StyleSheet.create({
  separator: { height: 1, marginVertical: 12, backgroundColor: COLORS.border },
});
