import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS, withOpacity } from "../constants/colors";
import { useTranslator } from "../hooks/useTranslator";
import { TouchableCard } from "./Card";
import { ControlIcon } from "./Icon";

export type AnswerState = "unanswered" | "correct" | "incorrect" | "unselected";

interface AnswerOptionProps {
  label: string;
  state: AnswerState;
  /** Options stay pressable after the answer only if this is true. */
  isReplayable?: boolean;
  onPress(): void;
  children: ReactNode;
}

export function getAnswerState<Option>(
  option: Option,
  correctOption: Option,
  selectedOption: Option | undefined,
): AnswerState {
  if (selectedOption === undefined) return "unanswered";
  if (option === correctOption) return "correct";
  return option === selectedOption ? "incorrect" : "unselected";
}

export function AnswerOption({
  label,
  state,
  isReplayable = false,
  onPress,
  children,
}: AnswerOptionProps): ReactElement {
  const { translate } = useTranslator();
  const isMarked = state === "correct" || state === "incorrect";
  const color = state === "correct" ? COLORS.success : COLORS.accentText;
  return (
    <TouchableCard
      testID="answer-option"
      aria-label={isMarked ? translate(`quiz.${state}Option`, { option: label }) : label}
      disabled={state !== "unanswered" && !isReplayable}
      onPress={onPress}
      style={[
        styles.option,
        isMarked && { borderColor: color, backgroundColor: withOpacity(color, 0.12) },
      ]}
    >
      <View style={[styles.content, state === "unselected" && styles.unselected]}>{children}</View>
      <View style={styles.mark}>
        {isMarked && <ControlIcon name={state === "correct" ? "check" : "x"} color={color} />}
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 56, flexDirection: "row", alignItems: "center", gap: 8, paddingVertical: 8 },
  content: { flex: 1 },
  unselected: { opacity: 0.62 },
  mark: { width: 20 },
});
