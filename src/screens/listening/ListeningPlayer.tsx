import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button, IconButton } from "../../components/Button";
import { ProgressHeader } from "../../components/Header";
import type { ControlIconName } from "../../components/Icon";
import { Notice } from "../../components/Notice";
import { PhraseCardFrame, PhraseTranslation } from "../../components/PhraseCard";
import { PhraseColumns } from "../../components/PhraseColumns";
import { Screen } from "../../components/Screen";
import { COLORS } from "../../constants/colors";
import { BUTTON_HEIGHT, SPACING } from "../../constants/layout";
import type { Phrase } from "../../domain/content";
import { useTranslator } from "../../hooks/useTranslator";
import { usePlayback, type PlaybackStatus } from "./usePlayback";

const STATUS_STYLES: Record<PlaybackStatus, { icon: ControlIconName; color: string }> = {
  speaking: { icon: "volume-2", color: COLORS.information },
  waiting: { icon: "message-circle", color: COLORS.success },
  paused: { icon: "pause-circle", color: COLORS.secondaryText },
  finished: { icon: "check-circle", color: COLORS.xp },
};

export function ListeningPlayer({
  title,
  phrases,
}: {
  title: string;
  phrases: Phrase[];
}): ReactElement {
  const { translate } = useTranslator();
  const { index, status, playPhrase, pausePlayback } = usePlayback(phrases);
  const phrase = phrases[index];
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function renderMainButton(): ReactElement {
    if (status === "finished")
      return (
        <Button
          icon="rotate-ccw"
          label={translate("listening.restart")}
          onPress={() => playPhrase(0)}
        />
      );
    if (status === "paused")
      return (
        <Button
          icon="play"
          label={translate("listening.resume")}
          onPress={() => playPhrase(index)}
        />
      );
    return <Button icon="pause" label={translate("listening.pause")} onPress={pausePlayback} />;
  }

  return (
    <Screen
      header={<ProgressHeader position={index + 1} total={phrases.length} />}
      footer={
        <>
          {renderMainButton()}
          <View style={styles.controls}>
            <IconButton
              icon="skip-back"
              label={translate("common.previous")}
              size={BUTTON_HEIGHT}
              isDisabled={index === 0}
              onPress={() => playPhrase(index - 1)}
            />
            <Button
              variant="secondary"
              icon="repeat"
              label={translate("listening.repeat")}
              onPress={() => playPhrase(index)}
              style={styles.repeatButton}
            />
            <IconButton
              icon="skip-forward"
              label={translate("common.next")}
              size={BUTTON_HEIGHT}
              isDisabled={index === phrases.length - 1}
              onPress={() => playPhrase(index + 1)}
            />
          </View>
        </>
      }
    >
      <Notice {...STATUS_STYLES[status]} text={translate(`listening.status.${status}`)} />
      <PhraseCardFrame key={phrase.id} phrase={phrase} caption={title}>
        <PhraseColumns hanzi={phrase.hanzi} jyutping={phrase.jyutping} />
        <PhraseTranslation phrase={phrase} />
      </PhraseCardFrame>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  repeatButton: { flex: 1 },
});
