import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { AppText } from "../components/AppText";
import { BadgeMedal } from "../components/BadgeMedal";
import { Button } from "../components/Button";
import { Screen } from "../components/Screen";
import { BADGE_COLORS } from "../constants/badgeStyles";
import { COLORS } from "../constants/colors";
import { ACHIEVEMENTS } from "../domain/achievements";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useTranslator } from "../hooks/useTranslator";
import type { ScreenProps } from "../navigation/routes";
import { playResultHaptic } from "../platform/haptics";
import { Confetti } from "./celebration/Confetti";
import { RadialGlow } from "./celebration/RadialGlow";

const ZOOM_IN = ZoomIn.duration(420);

export function CelebrationScreen({ navigation, route }: ScreenProps<"Celebration">): ReactElement {
  const { translate } = useTranslator();
  const [badgeIndex, setBadgeIndex] = useState(0);
  const achievements = ACHIEVEMENTS.filter(({ id }) => route.params.achievementIds.includes(id));
  const achievement = achievements[badgeIndex];
  const { id, conditionType, threshold } = achievement;
  const color = BADGE_COLORS[conditionType];
  const name = translate(`badges.${id}`);
  useAnnouncement(`${translate("achievements.badgeUnlocked")}: ${name}`);
  useEffect(() => playResultHaptic(true), [id]);

  function showNextBadge(): void {
    if (badgeIndex < achievements.length - 1) setBadgeIndex(badgeIndex + 1);
    else navigation.goBack();
  }

  return (
    <Screen
      backdrop={
        <>
          <RadialGlow color={color} />
          <Confetti key={id} />
        </>
      }
      footer={<Button label={translate("common.continue")} onPress={showNextBadge} />}
    >
      <View style={styles.content}>
        <Animated.View key={id} entering={ZOOM_IN} style={styles.medal}>
          <BadgeMedal achievement={achievement} isUnlocked size={176} />
        </Animated.View>
        <AppText variant="overline" color={color} isCentered>
          {translate("achievements.badgeUnlocked")}
        </AppText>
        <AppText role="heading" variant="largeTitle" isCentered style={styles.name}>
          {name}
        </AppText>
        <AppText color={COLORS.softText} isCentered>
          {translate(`achievements.earned.${conditionType}`, { count: threshold })}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 10 },
  medal: { marginBottom: 32, borderRadius: 88, backgroundColor: COLORS.phraseCard },
  name: { fontSize: 34, lineHeight: 42 },
});
