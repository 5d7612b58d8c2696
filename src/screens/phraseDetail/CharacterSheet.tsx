import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { BottomSheet } from "../../components/BottomSheet";
import { PhraseColumns } from "../../components/PhraseColumns";
import { PhraseRow } from "../../components/PhraseRow";
import { COLORS } from "../../constants/colors";
import type { PhraseColumn } from "../../domain/jyutping";
import { findPhrasesWithCharacter } from "../../domain/library";
import { useOpenPhrase } from "../../hooks/useOpenPhrase";
import { useTranslator } from "../../hooks/useTranslator";
import { useAppSelector } from "../../store/hooks";
import { selectLibrary } from "../../store/selectors";
import { selectIsMuted } from "../../store/voiceThunks";

interface CharacterSheetProps {
  column: PhraseColumn;
  phraseId: string;
  onClose(): void;
}

const MAX_LISTED_PHRASE_COUNT = 15;

export function CharacterSheet({ column, phraseId, onClose }: CharacterSheetProps): ReactElement {
  const { translate } = useTranslator();
  const openPhrase = useOpenPhrase(onClose);
  const isMuted = useAppSelector(selectIsMuted);
  const phrases = findPhrasesWithCharacter(useAppSelector(selectLibrary), column.text)
    .filter(({ id }) => id !== phraseId)
    .slice(0, MAX_LISTED_PHRASE_COUNT);
  return (
    <BottomSheet
      title={translate("phraseDetail.otherPhrases", { character: column.text })}
      onClose={onClose}
    >
      <View style={styles.character}>
        <PhraseColumns hanzi={column.text} jyutping={column.jyutping} />
      </View>
      {phrases.length === 0 && (
        <AppText color={COLORS.secondaryText} isCentered>
          {translate("phraseDetail.noOtherPhrases")}
        </AppText>
      )}
      {phrases.map((phrase) => (
        // A muted button opens Voice Check, which the sheet would cover.
        <PhraseRow
          key={phrase.id}
          phrase={phrase}
          onOpen={openPhrase}
          onPlay={isMuted ? onClose : undefined}
        />
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ character: { marginBottom: 10 } });
