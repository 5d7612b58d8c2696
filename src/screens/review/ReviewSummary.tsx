import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button } from "../../components/Button";
import { GoalNotice } from "../../components/GoalNotice";
import { Header } from "../../components/Header";
import { Notice } from "../../components/Notice";
import { getPraise, ScoreBanner } from "../../components/ScoreBanner";
import { Screen } from "../../components/Screen";
import { StatTiles } from "../../components/StatTiles";
import { ValueRows } from "../../components/ValueRows";
import { COLORS } from "../../constants/colors";
import { GRADE_NAMES, GRADES, MAX_REVIEW_SESSION_SIZE } from "../../domain/scheduler";
import { DAILY_REVIEW_XP_CAP } from "../../domain/xp";
import { useNextDueText } from "../../hooks/useNextDueText";
import { useTranslator } from "../../hooks/useTranslator";
import { useAppSelector } from "../../store/hooks";
import { selectCurrentStreak, selectTodayTotal } from "../../store/selectors";

interface ReviewSummaryProps {
  undoButton: ReactElement;
  onReviewMore(): void;
}

export function ReviewSummary({ undoButton, onReviewMore }: ReviewSummaryProps): ReactElement {
  const navigation = useNavigation();
  const { translate, formatNumber } = useTranslator();
  const nextDueText = useNextDueText();
  const { grades, earnedXp } = useAppSelector((state) => state.review);
  const dueCount = useAppSelector((state) => state.progress.due.dueCount);
  const streak = useAppSelector(selectCurrentStreak);
  const todayReviewCount = useAppSelector((state) => selectTodayTotal(state)?.reviewCount ?? 0);
  const rememberedCount = grades.filter((grade) => grade !== GRADES.again).length;
  return (
    <Screen
      gradientColor={getPraise(rememberedCount, grades.length).color}
      gradientHeight={380}
      header={<Header action={undoButton} />}
      footer={
        <>
          {dueCount > 0 && (
            <Button
              label={translate("review.reviewMore", {
                count: Math.min(dueCount, MAX_REVIEW_SESSION_SIZE),
              })}
              onPress={onReviewMore}
            />
          )}
          <Button
            variant={dueCount > 0 ? "secondary" : "primary"}
            label={translate("common.done")}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <ScoreBanner score={rememberedCount} total={grades.length} />
      <StatTiles
        stats={[
          { label: translate("stats.xpEarned"), value: earnedXp, color: COLORS.xp, isGain: true },
          { label: translate("stats.reviewed"), value: grades.length },
          { label: translate("stats.dayStreak"), value: streak, color: COLORS.streak },
        ]}
      />
      {dueCount === 0 && (
        <Notice
          icon="check-circle"
          color={COLORS.success}
          text={`${translate("review.caughtUp")} · ${nextDueText}`}
        />
      )}
      <GoalNotice />
      {todayReviewCount > DAILY_REVIEW_XP_CAP && (
        <Notice text={translate("review.xpCapReached", { count: DAILY_REVIEW_XP_CAP })} />
      )}
      <ValueRows
        rows={GRADE_NAMES.map((name) => ({
          label: translate(`review.grade.${name}`),
          value: formatNumber(grades.filter((grade) => grade === GRADES[name]).length),
        }))}
      />
    </Screen>
  );
}
