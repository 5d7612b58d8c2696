import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { BadgeMedal } from "../../components/BadgeMedal";
import { Card } from "../../components/Card";
import { ProgressBar } from "../../components/ProgressBar";
import { BADGE_COLORS } from "../../constants/badgeStyles";
import { COLORS } from "../../constants/colors";
import type { AchievementStatus } from "../../domain/achievements";
import { useDateLabels } from "../../hooks/useDateLabels";
import { useTranslator } from "../../hooks/useTranslator";

export function BadgeCard({ achievement, count, unlockedAt }: AchievementStatus): ReactElement {
  const { translate } = useTranslator();
  const { getInstantLabel } = useDateLabels();
  const { id, conditionType, threshold } = achievement;
  const name = translate(`badges.${id}`);
  const condition = translate(`achievements.condition.${conditionType}`, { count: threshold });
  const date = unlockedAt && getInstantLabel(unlockedAt);
  const progress = translate("common.countOfTotal", { count, total: threshold });
  const statusLabel = date
    ? translate("achievements.unlockedOn", { date })
    : `${translate("achievements.locked")}, ${progress}`;
  return (
    <Card
      accessible

      aria-label={`${name}, ${condition}, ${statusLabel}`}
      style={styles.card}
    >
      <BadgeMedal achievement={achievement} isUnlocked={Boolean(date)} size={68} />
      <AppText variant="detail" weight={600} isCentered style={styles.name}>
        {name}
      </AppText>
      <AppText variant="caption" color={COLORS.secondaryText} isCentered>
        {condition}
      </AppText>
      <View style={styles.status}>
        {!date && <ProgressBar fraction={count / threshold} color={COLORS.secondaryText} />}
        <AppText
          variant="caption"
          color={date ? BADGE_COLORS[conditionType] : COLORS.dimText}
          isCentered
        >
          {date ?? progress}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: "center", gap: 4, paddingTop: 18, paddingHorizontal: 10 },
  name: { marginTop: 8 },
  status: { alignSelf: "stretch", marginTop: "auto", paddingTop: 4, paddingHorizontal: 4, gap: 6 },
});
