import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { Card } from "../../components/Card";
import { COLORS } from "../../constants/colors";
import { useIsSingleColumn } from "../../hooks/useLayout";
import { useTranslator } from "../../hooks/useTranslator";
import type { LeaderboardEntry } from "../../store/leaderboardSlice";

export function RankRow({
  rank,
  displayName,
  xp,
  isCurrentUser,
  hasAvatar = true,
}: LeaderboardEntry & { hasAvatar?: boolean }): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  const { translate, formatNumber } = useTranslator();
  const numberStyle = isCurrentUser ? ({ weight: 700 } as const) : { color: COLORS.secondaryText };
  return (
    <Card
      accessible

      aria-label={translate("leaderboard.entryLabel", { rank, name: displayName, xp })}
      isHighlighted={isCurrentUser}
      style={[styles.row, isSingleColumn && styles.wrappingRow]}
    >
      <AppText variant="detail" {...numberStyle} style={styles.rank}>
        {formatNumber(rank)}
      </AppText>
      {hasAvatar && !isSingleColumn && <Avatar displayName={displayName} size={34} />}
      <AppText variant="label" numberOfLines={1} style={styles.name}>
        {displayName}
      </AppText>
      <AppText variant="detail" {...numberStyle}>
        {translate("common.xpAmount", { count: xp })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, flexDirection: "row", alignItems: "center", gap: 10, paddingVertical: 9 },
  rank: { minWidth: 27 },
  wrappingRow: { flexWrap: "wrap", rowGap: 0 },
  name: { flexGrow: 1, flexShrink: 1 },
});
