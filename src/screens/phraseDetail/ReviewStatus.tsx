import { useCallback, useState, type ReactElement } from "react";
import { SectionLabel } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/Dialog";
import { Notice } from "../../components/Notice";
import { ReadErrorMessage } from "../../components/StateMessage";
import { ValueRows } from "../../components/ValueRows";
import { getLocalDate } from "../../domain/dates";
import type { ReviewItem } from "../../domain/scheduler";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useDateLabels } from "../../hooks/useDateLabels";
import { useSave } from "../../hooks/useSave";
import { useTranslator } from "../../hooks/useTranslator";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { resetPhraseProgress } from "../../store/progressThunks";
import { readReviewItem } from "../../store/statisticsThunks";

function ScheduleRows({ item }: { item: ReviewItem }): ReactElement {
  const { translate, formatNumber } = useTranslator();
  const { getDateLabel } = useDateLabels();
  const { today, timeZone } = useAppSelector((state) => state.clock);
  const dueDate = getLocalDate(new Date(item.dueAt), timeZone);
  const interval =
    item.lastGrade === null
      ? translate("phraseDetail.notGraded")
      : translate("common.dayCount", { count: item.intervalDays });
  return (
    <ValueRows
      rows={[
        {
          label: translate("phraseDetail.nextDue"),
          value: dueDate <= today ? translate("phraseDetail.dueNow") : getDateLabel(dueDate),
        },
        { label: translate("phraseDetail.interval"), value: interval },
        { label: translate("phraseDetail.lapses"), value: formatNumber(item.lapses) },
      ]}
    />
  );
}

export function ReviewStatus({ phraseId }: { phraseId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const save = useSave();
  const { translate } = useTranslator();
  const {
    data: item,
    hasFailed,
    reload,
  } = useDatabaseQuery(useCallback(() => readReviewItem(phraseId), [phraseId]));
  const [isConfirming, setIsConfirming] = useState(false);

  function resetProgress(): void {
    setIsConfirming(false);
    void save(() => dispatch(resetPhraseProgress(phraseId)).then(reload));
  }

  return (
    <>
      <SectionLabel>{translate("phraseDetail.reviewStatus")}</SectionLabel>
      {hasFailed && <ReadErrorMessage onRetry={reload} />}
      {item === null && <Notice icon="clock" text={translate("phraseDetail.notInReview")} />}
      {item && <ScheduleRows item={item} />}
      {item && (
        <Button
          variant="destructive"
          label={translate("phraseDetail.reset")}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          icon="restore"
          title={translate("phraseDetail.resetTitle")}
          message={translate("phraseDetail.resetMessage")}
          confirmLabel={translate("phraseDetail.resetConfirm")}
          onConfirm={resetProgress}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
