import { useCallback, useEffect, useState, type ReactElement } from "react";
import { Button } from "../components/Button";
import { Header } from "../components/Header";
import { PlaceholderRows } from "../components/PlaceholderRows";
import { getPraise, ScoreBanner } from "../components/ScoreBanner";
import { Screen } from "../components/Screen";
import { ReadErrorMessage } from "../components/StateMessage";
import {
  ROUND_QUESTION_COUNT,
  type ToneAnswerCount,
  type ToneQuestion,
} from "../domain/earTraining";
import { useTranslator } from "../hooks/useTranslator";
import type { ScreenProps } from "../navigation/routes";
import { drawToneQuestion } from "../store/earTrainingThunks";
import { useAppDispatch } from "../store/hooks";
import { ToneAccuracyChart } from "./earTraining/ToneAccuracyChart";
import { ToneQuestionView } from "./earTraining/ToneQuestionView";

interface RoundState {
  question: ToneQuestion;
  counts: ToneAnswerCount[];
  /** Whether each finished question was answered correctly. */
  results: boolean[];
}

/** Earns no XP. */
export function EarTrainingRoundScreen({
  navigation,
}: ScreenProps<"EarTrainingRound">): ReactElement {
  const dispatch = useAppDispatch();
  const { translate } = useTranslator();
  const [round, setRound] = useState<RoundState | "loading" | "failed">("loading");

  const showNextQuestion = useCallback(
    (results: boolean[]) => {
      dispatch(drawToneQuestion()).then(
        (drawn) => setRound({ ...drawn, results }),
        () => setRound("failed"),
      );
    },
    [dispatch],
  );
  useEffect(() => showNextQuestion([]), [showNextQuestion]);

  if (round === "loading" || round === "failed") {
    return (
      <Screen header={<Header title={translate("earTraining.title")} />}>
        {round === "failed" ? (
          <ReadErrorMessage onRetry={() => showNextQuestion([])} />
        ) : (
          <PlaceholderRows />
        )}
      </Screen>
    );
  }

  const { question, counts, results } = round;
  if (results.length < ROUND_QUESTION_COUNT) {
    return (
      <ToneQuestionView
        key={results.length}
        question={question}
        position={results.length + 1}
        onContinue={(isCorrect) => showNextQuestion([...results, isCorrect])}
      />
    );
  }

  const score = results.filter(Boolean).length;
  return (
    <Screen
      gradientColor={getPraise(score, results.length).color}
      gradientHeight={360}
      footer={
        <>
          <Button label={translate("earTraining.again")} onPress={() => showNextQuestion([])} />
          <Button
            variant="secondary"
            label={translate("common.done")}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <ScoreBanner score={score} total={results.length} />
      <ToneAccuracyChart counts={counts} />
    </Screen>
  );
}
