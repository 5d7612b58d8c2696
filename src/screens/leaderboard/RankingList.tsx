import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Notice } from "../../components/Notice";
import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/layout";
import { useTranslator } from "../../hooks/useTranslator";
import type { LeaderboardPeriod, LeaderboardSnapshot } from "../../store/leaderboardSlice";
import { Podium, PODIUM_SIZE } from "./Podium";
import { RankRow } from "./RankRow";

interface RankingListProps {
  period: LeaderboardPeriod;
  snapshot: LeaderboardSnapshot;
  isStale: boolean;
  onRefresh(): Promise<void>;
}

export function RankingList({
  period,
  snapshot,
  isStale,
  onRefresh,
}: RankingListProps): ReactElement {
  const { translate, formatDateTime } = useTranslator();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      key={period}
      testID="ranking-list"
      data={snapshot.entries.slice(PODIUM_SIZE)}
      keyExtractor={(entry) => entry.displayName}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <RankRow {...item} />
        </View>
      )}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          tintColor={COLORS.text}
          colors={[COLORS.accent]}
        />
      }
      ListHeaderComponent={
        <View style={styles.header}>
          {isStale && (
            <Notice
              icon="cloud-off"
              text={translate("leaderboard.cachedAt", { time: formatDateTime(snapshot.fetchedAt) })}
            />
          )}
          {period === "weekly" && (
            <AppText variant="caption" color={COLORS.softText} isCentered>
              {translate("leaderboard.resetsAt", { time: formatDateTime(snapshot.weekEndsAt) })}
            </AppText>
          )}
          <Podium entries={snapshot.entries.slice(0, PODIUM_SIZE)} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen },
  header: { gap: 8, paddingBottom: SPACING.gap },
  row: { paddingBottom: 8 },
});
