import { useEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Header } from "../../components/Header";
import { Notice } from "../../components/Notice";
import { PhraseColumns } from "../../components/PhraseColumns";
import { Screen } from "../../components/Screen";
import { Introduction } from "../../components/StateMessage";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/layout";
import { VOICE_SAMPLE, type Voice } from "../../domain/voices";
import { useTranslator } from "../../hooks/useTranslator";
import { useAppDispatch } from "../../store/hooks";
import { speakWithVoice } from "../../store/voiceThunks";

interface VoiceFoundProps {
  voice: Voice;
  onConfirm(voice: Voice): void;
  onReject(): void;
}

export function VoiceFound({ voice, onConfirm, onReject }: VoiceFoundProps): ReactElement {
  const dispatch = useAppDispatch();
  const { translate } = useTranslator();

  useEffect(() => {
    void dispatch(speakWithVoice(VOICE_SAMPLE.hanzi, voice));
  }, [dispatch, voice]);

  return (
    <Screen
      header={<Header title={translate("voiceCheck.title")} />}
      footer={
        <>
          <Button label={translate("voiceCheck.confirm")} onPress={() => onConfirm(voice)} />
          <Button variant="plain" label={translate("voiceCheck.reject")} onPress={onReject} />
        </>
      }
    >
      <Introduction
        icon="account-voice"
        color={COLORS.success}
        title={translate("voiceCheck.foundTitle")}
        message={translate("voiceCheck.foundMessage")}
      />
      <Card style={styles.sample}>
        <PhraseColumns {...VOICE_SAMPLE} />
        <AppText variant="label" isCentered>
          {translate("voiceCheck.sampleMeaning")}
        </AppText>
        <Button
          variant="secondary"
          icon="volume-2"
          label={translate("phrase.play")}
          onPress={() => dispatch(speakWithVoice(VOICE_SAMPLE.hanzi, voice))}
        />
      </Card>
      <Notice text={translate("voiceCheck.volumeHint")} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sample: {
    marginTop: 8,
    padding: 12,
    paddingTop: 22,
    gap: 16,
    borderRadius: RADII.phraseCard,
    backgroundColor: COLORS.phraseCard,
  },
});
