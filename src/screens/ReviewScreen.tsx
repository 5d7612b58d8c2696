import { useCallback, useEffect, useState, type ReactElement } from "react";
import { Button, IconButton } from "../components/Button";
import { Header } from "../components/Header";
import { PlaceholderRows } from "../components/PlaceholderRows";
import { Screen } from "../components/Screen";
import { ReadErrorMessage, StateMessage } from "../components/StateMessage";
import { COLORS } from "../constants/colors";
import { useNextDueText } from "../hooks/useNextDueText";
import { useSave } from "../hooks/useSave";
import { useTranslator } from "../hooks/useTranslator";
import type { ScreenProps } from "../navigation/routes";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { gradeCurrentCard, startReview, undoLastGrade } from "../store/reviewThunks";
import { ReviewCard } from "./review/ReviewCard";
import { ReviewSummary } from "./review/ReviewSummary";

export function ReviewScreen({ navigation }: ScreenProps<"Review">): ReactElement {
  const dispatch = useAppDispatch();
  const save = useSave();
  const { translate } = useTranslator();
  const nextDueText = useNextDueText();
  const { items, grades, canUndo } = useAppSelector((state) => state.review);
  const [status, setStatus] = useState<"loading" | "ready" | "failed">("loading");

  const loadSession = useCallback(() => {
    dispatch(startReview()).then(
      () => setStatus("ready"),
      () => setStatus("failed"),
    );
  }, [dispatch]);
  useEffect(loadSession, [loadSession]);

  if (status !== "ready" || items.length === 0) {
    return (
      <Screen header={<Header title={translate("review.title")} />}>
        {status === "loading" && <PlaceholderRows />}
        {status === "failed" && <ReadErrorMessage onRetry={loadSession} />}
        {status === "ready" && (
          <StateMessage
            icon="check-all"
            color={COLORS.success}
            title={translate("review.caughtUp")}
            message={nextDueText}
          >
            <Button
              variant="secondary"
              label={translate("common.done")}
              onPress={navigation.goBack}
            />
          </StateMessage>
        )}
      </Screen>
    );
  }

  const undoButton = (
    <IconButton
      icon="rotate-ccw"
      label={translate("review.undo")}
      isDisabled={!canUndo}
      onPress={() => save(() => dispatch(undoLastGrade()))}
    />
  );
  const item = items.at(grades.length);
  if (!item) return <ReviewSummary undoButton={undoButton} onReviewMore={loadSession} />;
  return (
    <ReviewCard
      key={item.phraseId}
      item={item}
      position={grades.length + 1}
      total={items.length}
      undoButton={undoButton}
      onGrade={(grade) => save(() => dispatch(gradeCurrentCard(grade)))}
    />
  );
}
