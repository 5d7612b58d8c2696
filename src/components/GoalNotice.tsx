import type { ReactElement } from "react";
import { COLORS } from "../constants/colors";
import { useTranslator } from "../hooks/useTranslator";
import { useAppSelector } from "../store/hooks";
import { selectTodayGoal, selectTodayTotal } from "../store/selectors";
import { Notice } from "./Notice";

/** Says how far the learner is from today's goal; absent once it is met. */
export function GoalNotice(): ReactElement | null {
  const { translate } = useTranslator();
  const todayXp = useAppSelector((state) => selectTodayTotal(state)?.xp ?? 0);
  const missingXp = useAppSelector(selectTodayGoal) - todayXp;
  if (missingXp <= 0) return null;
  return (
    <Notice
      icon="target"
      color={COLORS.streak}
      text={translate("summary.goalShortfall", { count: missingXp })}
    />
  );
}
