import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../components/AppText";
import { Card } from "../components/Card";
import { Grid } from "../components/Grid";
import { Header } from "../components/Header";
import { Pictogram } from "../components/Icon";
import { ProgressBar } from "../components/ProgressBar";
import { Screen } from "../components/Screen";
import { COLORS } from "../constants/colors";
import { useTranslator } from "../hooks/useTranslator";
import { useAppSelector } from "../store/hooks";
import { selectAchievementStatuses } from "../store/selectors";
import { BadgeCard } from "./achievements/BadgeCard";

export function AchievementsScreen(): ReactElement {
  const { translate } = useTranslator();
  const statuses = useAppSelector(selectAchievementStatuses);
  const unlockedCount = statuses.filter((status) => status.unlockedAt).length;
  return (
    <Screen header={<Header title={translate("achievements.title")} />}>
      <Card style={styles.summary}>
        <View style={styles.summaryRow}>
          <AppText variant="label" style={styles.summaryText}>
            {translate("achievements.unlockedCount", {
              count: unlockedCount,
              total: statuses.length,
            })}
          </AppText>
          <Pictogram name="trophy" size={22} color={COLORS.xp} />
        </View>
        <ProgressBar fraction={unlockedCount / statuses.length} color={COLORS.xp} />
      </Card>
      <Grid>
        {statuses.map((status) => (
          <BadgeCard key={status.achievement.id} {...status} />
        ))}
      </Grid>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10 },
  summaryRow: { flexDirection: "row", alignItems: "center", gap: 8 },
  summaryText: { flex: 1 },
});
