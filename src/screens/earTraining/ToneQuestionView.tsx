import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AnswerOption, getAnswerState } from "../../components/AnswerOption";
import { AnswerPanel } from "../../components/AnswerPanel";
import { AppText, CantoneseText } from "../../components/AppText";
import { ProgressHeader } from "../../components/Header";
import { PitchLine } from "../../components/PitchLine";
import { PlayControls } from "../../components/PlayButton";
import { PromptCard } from "../../components/PromptCard";
import { RomanizedText } from "../../components/RomanizedText";
import { Screen } from "../../components/Screen";
import { COLORS } from "../../constants/colors";
import { ROUND_QUESTION_COUNT, type ToneQuestion } from "../../domain/earTraining";
import type { Tone } from "../../domain/jyutping";
import { useSave } from "../../hooks/useSave";
import { useAutoplay, useSpeaker } from "../../hooks/useSpeaker";
import { useTranslator } from "../../hooks/useTranslator";
import { saveToneAnswer } from "../../store/earTrainingThunks";
import { useAppDispatch } from "../../store/hooks";

interface ToneQuestionViewProps {
  question: ToneQuestion;
  position: number;
  onContinue(isCorrect: boolean): void;
}

export function ToneQuestionView({
  question,
  position,
  onContinue,
}: ToneQuestionViewProps): ReactElement {
  const { syllable, tone, options } = question;
  const dispatch = useAppDispatch();
  const save = useSave();
  const { translate } = useTranslator();
  const { speakText } = useSpeaker();
  const [answeredTone, setAnsweredTone] = useState<Tone>();
  const describeTone = (value: Tone): string =>
    `${translate("sounds.toneNumber", { number: value })} · ${translate(`sounds.toneShape.${value}`)}`;
  useAutoplay(question.character, true);

  function answerQuestion(selectedTone: Tone): void {
    void save(() =>
      dispatch(saveToneAnswer(tone, selectedTone)).then(() => setAnsweredTone(selectedTone)),
    );
  }

  return (
    <Screen
      isScrolledToEnd={answeredTone !== undefined}
      header={<ProgressHeader position={position} total={ROUND_QUESTION_COUNT} />}
      bottomPanel={
        answeredTone && (
          <AnswerPanel
            isCorrect={answeredTone === tone}
            answerText={describeTone(tone)}
            spokenText={question.character}
            onContinue={() => onContinue(answeredTone === tone)}
          >
            <AppText variant="detail" color={COLORS.secondaryText}>
              {translate("earTraining.compareHint")}
            </AppText>
          </AnswerPanel>
        )
      }
    >
      <PromptCard instruction={translate("earTraining.prompt")}>
        <PlayControls text={question.character} />
      </PromptCard>
      {options.map((option) => (
        <AnswerOption
          key={option.tone}
          label={describeTone(option.tone)}
          state={getAnswerState(option.tone, tone, answeredTone)}
          isReplayable
          onPress={() => (answeredTone ? speakText(option.character) : answerQuestion(option.tone))}
        >
          <View style={styles.option}>
            <PitchLine tone={option.tone} width={56} height={38} strokeWidth={4} />
            <View style={styles.text}>
              <RomanizedText jyutping={`${syllable}${option.tone}`} size={17} />
              <AppText variant="caption" color={COLORS.softText}>
                {describeTone(option.tone)}
              </AppText>
            </View>
            {answeredTone && <CantoneseText size={28}>{option.character}</CantoneseText>}
          </View>
        </AnswerOption>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 50, flexDirection: "row", alignItems: "center", gap: 16 },
  text: { flex: 1 },
});
