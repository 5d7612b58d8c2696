import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, DisplayText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { Pictogram } from "../../components/Icon";
import { COLORS, withOpacity } from "../../constants/colors";
import { RADII, SPACING } from "../../constants/layout";
import { useTranslator } from "../../hooks/useTranslator";
import type { LeaderboardEntry } from "../../store/leaderboardSlice";

export const PODIUM_SIZE = 3;

/** Indexed by rank minus one, so that learners with equal XP stand equally high. */
const STEP_STYLES = [
  { color: COLORS.xp, height: 88 },
  { color: COLORS.silver, height: 62 },
  { color: COLORS.bronze, height: 46 },
];

function PodiumStep({ entry }: { entry: LeaderboardEntry | undefined }): ReactElement {
  const { translate } = useTranslator();
  if (!entry)
    return (
      <View style={styles.step}>
        <View style={[styles.block, styles.vacantBlock]} />
      </View>
    );

  const { rank, displayName, xp, isCurrentUser } = entry;
  const { color, height } = STEP_STYLES[rank - 1];
  return (
    <View
      accessible

      aria-label={translate("leaderboard.entryLabel", { rank, name: displayName, xp })}
      style={styles.step}
    >
      {rank === 1 && <Pictogram name="crown" size={24} color={color} />}
      <Avatar displayName={displayName} size={54} ringColor={color} />
      <AppText
        variant="detail"
        weight={600}
        color={isCurrentUser ? COLORS.accentText : COLORS.text}
        numberOfLines={2}
        allowFontScaling={false}
        isCentered
        style={styles.name}
      >
        {displayName}
      </AppText>
      <AppText variant="caption" color={COLORS.secondaryText} allowFontScaling={false} isCentered>
        {translate("common.xpAmount", { count: xp })}
      </AppText>
      <LinearGradient
        colors={[withOpacity(color, 0.26), withOpacity(color, 0.02)]}
        style={[styles.block, { height }]}
      >
        <DisplayText size={32} color={color}>
          {rank}
        </DisplayText>
      </LinearGradient>
    </View>
  );
}

export function Podium({ entries }: { entries: LeaderboardEntry[] }): ReactElement {
  return (
    <View style={styles.podium}>
      <PodiumStep entry={entries.at(1)} />
      <PodiumStep entry={entries.at(0)} />
      <PodiumStep entry={entries.at(2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.gap },
  step: { flex: 1, alignItems: "center" },
  name: { alignSelf: "stretch", marginTop: 4 },
  block: {
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    marginTop: 5,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  vacantBlock: { height: 36, backgroundColor: withOpacity(COLORS.text, 0.05) },
});
