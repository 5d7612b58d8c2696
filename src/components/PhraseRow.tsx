import { memo } from "react";
import { StyleSheet } from "react-native";
import { COLORS } from "../constants/colors";
import { SPACING } from "../constants/layout";
import type { Phrase } from "../domain/content";
import { useTranslator } from "../hooks/useTranslator";
import { useAppSelector } from "../store/hooks";
import { selectRomanization } from "../store/selectors";
import { AppText, CantoneseText } from "./AppText";
import { Card } from "./Card";
import { PlayButton } from "./PlayButton";
import { RomanizedText } from "./RomanizedText";
import { Touchable } from "./Touchable";

interface PhraseRowProps {
  phrase: Phrase;
  onOpen(phraseId: string): void;
  onPlay?(): void;
}

export const PhraseRow = memo(function PhraseRow({ phrase, onOpen, onPlay }: PhraseRowProps) {
  const { language } = useTranslator();
  const romanization = useAppSelector(selectRomanization);
  return (
    <Card style={styles.row}>
      <Touchable onPress={() => onOpen(phrase.id)} style={styles.text}>
        <CantoneseText size={21}>{phrase.hanzi}</CantoneseText>
        {romanization !== "hidden" && <RomanizedText jyutping={phrase.jyutping} size={13} />}
        <AppText variant="detail" color={COLORS.secondaryText}>
          {phrase.translations[language]}
        </AppText>
      </Touchable>
      <PlayButton text={phrase.hanzi} onPress={onPlay} />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", padding: 0, paddingRight: 12 },
  text: { flex: 1, paddingHorizontal: SPACING.cardPadding, paddingVertical: 12 },
});
