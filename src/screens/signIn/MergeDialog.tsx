import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, DisplayText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Dialog } from "../../components/Dialog";
import { ErrorNotice } from "../../components/Notice";
import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/layout";
import type { ProgressSummary } from "../../domain/account";
import { useRequest } from "../../hooks/useRequest";
import { useTranslator } from "../../hooks/useTranslator";
import {
  completeSignIn,
  type MergeChoice,
  type SignInOutcome,
  type VerificationResult,
} from "../../store/accountThunks";
import { useAppDispatch } from "../../store/hooks";

export type MergeRequest = Extract<VerificationResult, { kind: "mergeRequired" }>;

interface MergeDialogProps {
  request: MergeRequest;
  onComplete(outcome: SignInOutcome): void;
  onCancel(): void;
}

function SummaryTile({
  label,
  summary,
}: {
  label: string;
  summary: ProgressSummary;
}): ReactElement {
  const { translate } = useTranslator();
  const xp = translate("common.xpAmount", { count: summary.totalXp });
  const lessons = translate("common.lessonCount", { count: summary.lessonCount });
  return (
    <Card accessible aria-label={`${label}: ${xp}, ${lessons}`} style={styles.tile}>
      <AppText variant="caption" weight={600} isCentered>
        {label}
      </AppText>
      <DisplayText size={26} color={COLORS.xp}>
        {xp}
      </DisplayText>
      <AppText variant="caption" color={COLORS.secondaryText} isCentered>
        {lessons}
      </AppText>
    </Card>
  );
}

export function MergeDialog({ request, onComplete, onCancel }: MergeDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const { translate } = useTranslator();
  const { isPending, errorMessage, sendRequest } = useRequest();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const errorNotice = errorMessage && <ErrorNotice text={errorMessage} />;

  function applyChoice(choice: MergeChoice): void {
    void sendRequest(() =>
      dispatch(completeSignIn(request.pendingSignIn, choice)).then(onComplete),
    );
  }

  function closeDialog(): void {
    if (isPending) return;
    if (isConfirmingDiscard) setIsConfirmingDiscard(false);
    else onCancel();
  }

  // Both steps render the same Dialog, because iOS cannot swap one native modal for another.
  if (isConfirmingDiscard) {
    return (
      <Dialog
        icon="delete-alert"
        title={translate("merge.discardTitle")}
        message={translate("merge.discardMessage", { count: request.guest.totalXp })}
        onClose={closeDialog}
      >
        {errorNotice}
        <Button
          variant="destructive"
          label={translate("merge.discardConfirm")}
          isLoading={isPending}
          onPress={() => applyChoice("keepCloud")}
        />
        <Button
          variant="secondary"
          label={translate("common.back")}
          isDisabled={isPending}
          onPress={closeDialog}
        />
      </Dialog>
    );
  }
  return (
    <Dialog
      icon="call-merge"
      color={COLORS.information}
      title={translate("merge.title")}
      message={translate("merge.message")}
      onClose={closeDialog}
    >
      <View style={styles.tiles}>
        <SummaryTile label={translate("merge.thisPhone")} summary={request.guest} />
        <SummaryTile label={translate("merge.account")} summary={request.cloud} />
      </View>
      {errorNotice}
      <Button
        label={translate("merge.merge")}
        isLoading={isPending}
        onPress={() => applyChoice("merge")}
      />
      <Button
        variant="secondary"
        label={translate("merge.keepCloud")}
        isDisabled={isPending}
        onPress={() => setIsConfirmingDiscard(true)}
      />
      <Button
        variant="plain"
        label={translate("common.cancel")}
        isDisabled={isPending}
        onPress={closeDialog}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", gap: SPACING.gap, marginBottom: 6 },
  tile: { flex: 1, alignItems: "center", gap: 3, paddingHorizontal: 6 },
});
