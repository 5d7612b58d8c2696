import { useEffect, useState, type ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { Header } from "../components/Header";
import { Screen } from "../components/Screen";
import { StateMessage } from "../components/StateMessage";
import { COLORS } from "../constants/colors";
import type { Settings } from "../domain/settings";
import type { Voice } from "../domain/voices";
import { useSaveSettings } from "../hooks/useSaveSettings";
import { useTranslator } from "../hooks/useTranslator";
import type { ScreenProps } from "../navigation/routes";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { refreshVoices, selectListedVoice } from "../store/voiceThunks";
import { VoiceFound } from "./voiceCheck/VoiceFound";
import { VoiceSetup } from "./voiceCheck/VoiceSetup";

export function VoiceCheckScreen({ navigation }: ScreenProps<"VoiceCheck">): ReactElement {
  const dispatch = useAppDispatch();
  const saveSettings = useSaveSettings();
  const { translate } = useTranslator();
  const voice = useAppSelector(selectListedVoice);
  const isOnboarded = useAppSelector((state) => state.settings.isOnboarded);
  const [isChecking, setIsChecking] = useState(true);
  const [recheckCount, setRecheckCount] = useState(0);
  const [isSampleRejected, setIsSampleRejected] = useState(false);

  useEffect(() => {
    void dispatch(refreshVoices()).then(() => setIsChecking(false));
  }, [dispatch, recheckCount]);

  function recheckVoices(): void {
    setIsChecking(true);
    setIsSampleRejected(false);
    setRecheckCount(recheckCount + 1);
  }

  function finishCheck(changes: Partial<Settings>): void {
    saveSettings({ ...changes, isOnboarded: true }, () =>
      isOnboarded ? navigation.goBack() : navigation.reset({ routes: [{ name: "Tabs" }] }),
    );
  }

  function confirmVoice({ identifier }: Voice): void {
    finishCheck({ preferredVoiceId: identifier, isVoiceRejected: false });
  }

  if (isChecking) {
    return (
      <Screen header={<Header title={translate("voiceCheck.title")} />}>
        <StateMessage
          icon="account-voice"
          color={COLORS.information}
          title={translate("voiceCheck.checkingTitle")}
          message={translate("voiceCheck.checkingMessage")}
        >
          <ActivityIndicator aria-label={translate("common.loading")} color={COLORS.information} />
        </StateMessage>
      </Screen>
    );
  }
  if (voice && !isSampleRejected) {
    return (
      <VoiceFound
        voice={voice}
        onConfirm={confirmVoice}
        onReject={() => setIsSampleRejected(true)}
      />
    );
  }
  return (
    <VoiceSetup
      isRecheckFailed={recheckCount > 0 && !voice}
      onConfirm={confirmVoice}
      onRecheck={recheckVoices}
      onSkip={() => finishCheck({ isVoiceRejected: isSampleRejected })}
    />
  );
}
