import { useEffect, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLORS, withOpacity } from "../constants/colors";
import { RADII, SPACING } from "../constants/layout";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useTranslator } from "../hooks/useTranslator";
import { playResultHaptic } from "../platform/haptics";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { ControlIcon } from "./Icon";
import { PlayButton } from "./PlayButton";

interface AnswerPanelProps {
  isCorrect: boolean;
  /** The right answer, for the screen reader. */
  answerText: string;
  spokenText: string;
  onContinue(): void;
  children: ReactNode;
}

const SLIDE_IN = FadeInDown.duration(180);

export function AnswerPanel({
  isCorrect,
  answerText,
  spokenText,
  onContinue,
  children,
}: AnswerPanelProps): ReactElement {
  const { translate } = useTranslator();
  const insets = useSafeAreaInsets();
  const color = isCorrect ? COLORS.success : COLORS.accentText;
  const verdict = translate(isCorrect ? "quiz.correct" : "quiz.incorrect");
  useAnnouncement(`${verdict}. ${answerText}`);
  useEffect(() => playResultHaptic(isCorrect), [isCorrect]);

  return (
    <Animated.View
      entering={SLIDE_IN}
      style={[
        styles.panel,
        {
          backgroundColor: withOpacity(color, 0.09),
          borderColor: withOpacity(color, 0.45),
          paddingBottom: insets.bottom + 12,
        },
      ]}
    >
      <View style={styles.row}>
        <View style={styles.text}>
          <View style={styles.verdict}>
            <ControlIcon name={isCorrect ? "check-circle" : "x-circle"} color={color} />
            <AppText variant="heading" color={color} style={styles.verdictText}>
              {verdict}
            </AppText>
          </View>
          {children}
        </View>
        <PlayButton text={spokenText} />
      </View>
      <Button label={translate("common.continue")} onPress={onContinue} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: SPACING.screen,
    gap: 12,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1, gap: 3 },
  verdict: { flexDirection: "row", alignItems: "center", gap: 8 },
  verdictText: { flexShrink: 1 },
});
