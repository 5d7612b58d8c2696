import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { CantoneseText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { PhraseTranslation } from "../../components/PhraseCard";
import { PlayControls } from "../../components/PlayButton";
import { PromptCard } from "../../components/PromptCard";
import { RomanizedText } from "../../components/RomanizedText";
import type { Phrase } from "../../domain/content";
import type { QuestionType } from "../../domain/quiz";
import { useContentWidth } from "../../hooks/useLayout";
import { useAutoplay } from "../../hooks/useSpeaker";
import { useTranslator } from "../../hooks/useTranslator";

interface QuestionPromptProps {
  type: QuestionType;
  phrase: Phrase;
  isAnswered: boolean;
  isRomanized: boolean;
  onDeclineListening(): void;
}

const MIN_HANZI_SIZE = 26;
const MAX_HANZI_SIZE = 52;
const CARD_PADDING = 20;

export function QuestionPrompt({
  type,
  phrase,
  isAnswered,
  isRomanized,
  onDeclineListening,
}: QuestionPromptProps): ReactElement {
  const { translate } = useTranslator();
  const fittingSize = (useContentWidth() - 2 * CARD_PADDING) / [...phrase.hanzi].length;
  const hanziSize = Math.max(MIN_HANZI_SIZE, Math.min(MAX_HANZI_SIZE, Math.floor(fittingSize)));
  useAutoplay(phrase.hanzi, type === "audioToMeaning");
  return (
    <PromptCard instruction={translate(`quiz.prompt.${type}`)}>
      {type === "charactersToMeaning" && (
        <CantoneseText size={hanziSize} style={styles.centered}>
          {phrase.hanzi}
        </CantoneseText>
      )}
      {type === "charactersToMeaning" && isRomanized && (
        <RomanizedText jyutping={phrase.jyutping} size={17} style={styles.centered} />
      )}
      {type === "meaningToCharacters" && <PhraseTranslation phrase={phrase} />}
      {type === "jyutpingToCharacters" && (
        <RomanizedText jyutping={phrase.jyutping} size={24} style={styles.centered} />
      )}
      {type === "audioToMeaning" && (
        <>
          <PlayControls text={phrase.hanzi} />
          <Button
            isDisabled={isAnswered}
            variant="plain"
            label={translate("quiz.cannotListen")}
            onPress={onDeclineListening}
            style={styles.decline}
          />
        </>
      )}
    </PromptCard>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  decline: { marginVertical: -10 },
});
