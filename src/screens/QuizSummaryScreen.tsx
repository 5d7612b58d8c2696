import type { ReactElement } from "react";
import { SectionLabel } from "../components/AppText";
import { Button } from "../components/Button";
import { GoalNotice } from "../components/GoalNotice";
import { PhraseRow } from "../components/PhraseRow";
import { getPraise, ScoreBanner } from "../components/ScoreBanner";
import { Screen } from "../components/Screen";
import { StatTiles } from "../components/StatTiles";
import { ValueRows } from "../components/ValueRows";
import { COLORS } from "../constants/colors";
import { findPhrases } from "../domain/library";
import { XP_AMOUNTS } from "../domain/xp";
import { useOpenPhrase } from "../hooks/useOpenPhrase";
import { useTranslator } from "../hooks/useTranslator";
import type { ScreenProps } from "../navigation/routes";
import { useAppSelector } from "../store/hooks";
import { selectCurrentStreak, selectLibrary } from "../store/selectors";

export function QuizSummaryScreen({ navigation, route }: ScreenProps<"QuizSummary">): ReactElement {
  const { categoryId, result } = route.params;
  const { score, questionCount, mistakeIds } = result;
  const { translate } = useTranslator();
  const openPhrase = useOpenPhrase();
  const streak = useAppSelector(selectCurrentStreak);
  const mistakes = findPhrases(useAppSelector(selectLibrary), mistakeIds);

  const xpRows = [
    {
      label: translate("summary.correctAnswers", { count: score }),
      value: `+${score * XP_AMOUNTS.quiz_correct}`,
    },
  ];
  if (result.hasEarnedLessonXp)
    xpRows.unshift({ label: translate("summary.lessonComplete"), value: `+${XP_AMOUNTS.lesson}` });
  if (score === questionCount)
    xpRows.push({ label: translate("summary.perfectQuiz"), value: `+${XP_AMOUNTS.perfect_quiz}` });

  return (
    <Screen
      gradientColor={getPraise(score, questionCount).color}
      gradientHeight={360}
      footer={
        <>
          <Button
            label={translate("common.continue")}
            onPress={() => navigation.popTo("Category", { categoryId })}
          />
          {mistakes.length > 0 && (
            <Button
              variant="secondary"
              label={translate("summary.reviewMistakes")}
              onPress={() => navigation.navigate("Mistakes", { phraseIds: mistakeIds })}
            />
          )}
        </>
      }
    >
      <ScoreBanner score={score} total={questionCount} />
      <StatTiles
        stats={[
          {
            label: translate("stats.xpEarned"),
            value: result.earnedXp,
            color: COLORS.xp,
            isGain: true,
          },
          { label: translate("stats.newPhrases"), value: result.newPhraseCount },
          { label: translate("stats.dayStreak"), value: streak, color: COLORS.streak },
        ]}
      />
      <ValueRows rows={xpRows} />
      <GoalNotice />
      {mistakes.length > 0 && <SectionLabel>{translate("summary.mistakes")}</SectionLabel>}
      {mistakes.map((phrase) => (
        <PhraseRow key={phrase.id} phrase={phrase} onOpen={openPhrase} />
      ))}
    </Screen>
  );
}
