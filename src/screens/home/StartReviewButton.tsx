import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { TouchableCard } from "../../components/Card";
import { Pictogram } from "../../components/Icon";
import { COLORS, createGlowStyle, withOpacity } from "../../constants/colors";
import { BUTTON_HEIGHT, RADII } from "../../constants/layout";
import { useNextDueText } from "../../hooks/useNextDueText";
import { useTranslator } from "../../hooks/useTranslator";
import { useSelectorWhileFocused } from "../../hooks/useSelectorWhileFocused";

export function StartReviewButton(): ReactElement {
  const navigation = useNavigation();
  const { translate } = useTranslator();
  const { dueCount, nextDueAt } = useSelectorWhileFocused((state) => state.progress.due);
  const nextDueText = useNextDueText();
  const isDisabled = dueCount === 0;
  const color = isDisabled ? COLORS.secondaryText : COLORS.text;
  return (
    <TouchableCard
      disabled={isDisabled}
      onPress={() => navigation.navigate("Review")}
      style={[styles.button, !isDisabled && styles.enabled]}
    >
      <Pictogram name="cards-outline" size={24} color={color} />
      <View style={styles.text}>
        <AppText variant="button" color={color}>
          {translate("home.startReview")}
        </AppText>
        {isDisabled && (
          <AppText
            variant="caption"
            color={nextDueAt ? COLORS.success : COLORS.dimText}
            style={styles.status}
          >
            {nextDueAt ? `${translate("review.caughtUp")} · ${nextDueText}` : nextDueText}
          </AppText>
        )}
        {!isDisabled && (
          <View style={styles.count}>
            <AppText variant="caption" weight={700}>
              {translate("home.dueCount", { count: dueCount })}
            </AppText>
          </View>
        )}
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  enabled: {
    backgroundColor: COLORS.accent,
    borderColor: COLORS.accent,
    ...createGlowStyle(COLORS.accent),
  },
  text: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
    rowGap: 1,
  },
  status: { width: "100%" },
  count: {
    paddingHorizontal: 11,
    paddingVertical: 5,
    borderRadius: RADII.pill,
    backgroundColor: withOpacity(COLORS.black, 0.28),
  },
});
