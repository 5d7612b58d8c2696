import { useSelectorWhileFocused } from "./useSelectorWhileFocused";
import { useDateLabels } from "./useDateLabels";
import { useTranslator } from "./useTranslator";

/** Says when the next review is due, or how to get a first one. */
export function useNextDueText(): string {
  const { translate } = useTranslator();
  const { getInstantLabel } = useDateLabels();
  const nextDueAt = useSelectorWhileFocused((state) => state.progress.due.nextDueAt);
  return nextDueAt
    ? translate("review.nextDue", { date: getInstantLabel(nextDueAt) })
    : translate("home.noReviewsYet");
}
