import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { TouchableCard } from "../../components/Card";
import { COLORS, createTintStyle } from "../../constants/colors";
import {
  getNextInterval,
  GRADE_NAMES,
  GRADES,
  type Grade,
  type GradeName,
  type ReviewItem,
} from "../../domain/scheduler";
import { useIsSingleColumn } from "../../hooks/useLayout";
import { useTranslator } from "../../hooks/useTranslator";

const GRADE_COLORS: Record<GradeName, string> = {
  again: COLORS.accentText,
  hard: COLORS.streak,
  good: COLORS.success,
  easy: COLORS.information,
};

export function GradeButtons({
  item,
  onGrade,
}: {
  item: ReviewItem;
  onGrade(grade: Grade): void;
}): ReactElement {
  const { translate } = useTranslator();
  const isSingleColumn = useIsSingleColumn();
  return (
    <View style={styles.container}>
      <AppText
        variant="overline"
        color={COLORS.secondaryText}
        isCentered
        maxFontSizeMultiplier={1.3}
      >
        {translate("review.gradePrompt")}
      </AppText>
      <View style={styles.row}>
        {GRADE_NAMES.map((name) => {
          const label = translate(`review.grade.${name}`);
          const interval = translate("common.dayCount", {
            count: getNextInterval(item, GRADES[name]),
          });
          return (
            <TouchableCard
              key={name}
              aria-label={`${label}, ${interval}`}
              onPress={() => onGrade(GRADES[name])}
              style={[
                styles.button,
                isSingleColumn && styles.wideButton,
                createTintStyle(GRADE_COLORS[name]),
              ]}
            >
              <AppText
                variant="label"
                color={GRADE_COLORS[name]}
                isCentered
                maxFontSizeMultiplier={1.4}
              >
                {label}
              </AppText>
              <AppText
                variant="caption"
                color={COLORS.secondaryText}
                isCentered
                maxFontSizeMultiplier={1.4}
              >
                {interval}
              </AppText>
            </TouchableCard>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10 },
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  button: {
    flexGrow: 1,
    flexBasis: "20%",
    minHeight: 64,
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: 0,
    paddingVertical: 6,
  },
  wideButton: { flexBasis: "45%" },
});
