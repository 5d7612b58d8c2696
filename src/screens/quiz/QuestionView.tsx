import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AnswerOption, getAnswerState } from "../../components/AnswerOption";
import { AppText, CantoneseText } from "../../components/AppText";
import { RevealRomanizationButton, RomanizedText } from "../../components/RomanizedText";
import type { Phrase } from "../../domain/content";
import type { QuestionType } from "../../domain/quiz";
import { useTranslator } from "../../hooks/useTranslator";
import { QuestionPrompt } from "./QuestionPrompt";

interface QuestionViewProps {
  type: QuestionType;
  phrase: Phrase;
  options: Phrase[];
  answerId: string | undefined;
  onAnswer(optionId: string): void;
  onDeclineListening(): void;
}

/** Key it by question, so that a revealed romanization does not carry over. */
export function QuestionView({
  type,
  phrase,
  options,
  answerId,
  onAnswer,
  onDeclineListening,
}: QuestionViewProps): ReactElement {
  const { language } = useTranslator();
  const [isRomanized, setIsRomanized] = useState(false);
  const areOptionsCantonese = type === "meaningToCharacters" || type === "jyutpingToCharacters";
  // Helps a learner who knows the phrases by sound. In the other types it would be the answer.
  const canRomanize = type === "charactersToMeaning" || type === "meaningToCharacters";
  const isRomanizationShown = canRomanize && isRomanized;
  return (
    <>
      <QuestionPrompt
        type={type}
        phrase={phrase}
        isAnswered={answerId !== undefined}
        isRomanized={isRomanizationShown}
        onDeclineListening={onDeclineListening}
      />
      {options.map((option) => {
        const label = areOptionsCantonese ? option.hanzi : option.translations[language];
        return (
          <AnswerOption
            key={option.id}
            label={label}
            state={getAnswerState(option.id, phrase.id, answerId)}
            onPress={() => onAnswer(option.id)}
          >
            {areOptionsCantonese ? (
              <CantoneseText size={21}>{label}</CantoneseText>
            ) : (
              <AppText variant="button">{label}</AppText>
            )}
            {areOptionsCantonese && isRomanizationShown && (
              <RomanizedText jyutping={option.jyutping} />
            )}
          </AnswerOption>
        );
      })}
      {canRomanize && !isRomanized && !answerId && (
        <View style={styles.hint}>
          <RevealRomanizationButton onPress={() => setIsRomanized(true)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hint: { alignItems: "center" } });
