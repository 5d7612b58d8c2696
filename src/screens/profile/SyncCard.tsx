import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconTile, type PictogramName } from "../../components/Icon";
import { LinkCard } from "../../components/LinkCard";
import { COLORS } from "../../constants/colors";
import { useIsSingleColumn } from "../../hooks/useLayout";
import { useTranslator } from "../../hooks/useTranslator";
import { useSelectorWhileFocused } from "../../hooks/useSelectorWhileFocused";
import { useAppDispatch } from "../../store/hooks";
import { syncNow } from "../../store/syncThunks";

const STATE_STYLES = {
  synced: { icon: "cloud-check", color: COLORS.success },
  pending: { icon: "cloud-upload", color: COLORS.information },
  syncing: { icon: "cloud-sync", color: COLORS.information },
  offline: { icon: "cloud-off-outline", color: COLORS.streak },
  failed: { icon: "cloud-alert", color: COLORS.streak },
} satisfies Record<string, { icon: PictogramName; color: string }>;

export function SyncCard(): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { translate, formatDateTime } = useTranslator();
  const isSessionExpired = useSelectorWhileFocused((state) => state.account.isSessionExpired);
  const { status, pendingCount, rejectedCount, lastPulledAt } = useSelectorWhileFocused(
    (state) => state.sync,
  );
  if (isSessionExpired) {
    return (
      <LinkCard
        icon="account-key"
        color={COLORS.streak}
        title={translate("sync.expiredTitle")}
        subtitle={translate("sync.progressSafe")}
        isHighlighted
        onPress={() => navigation.navigate("SignIn")}
      />
    );
  }

  const idleState = pendingCount > 0 ? "pending" : "synced";
  const syncState = status === "idle" ? idleState : status;
  const details = [
    (status === "offline" || status === "failed") && translate("sync.progressSafe"),
    pendingCount > 0 &&
      syncState !== "pending" &&
      translate("sync.pending", { count: pendingCount }),
    rejectedCount > 0 && translate("sync.rejected", { count: rejectedCount }),
    lastPulledAt && translate("sync.lastSynced", { time: formatDateTime(lastPulledAt) }),
  ].filter(Boolean);
  return (
    <Card style={[styles.card, !isSingleColumn && styles.row]}>
      <IconTile
        name={STATE_STYLES[syncState].icon}
        color={STATE_STYLES[syncState].color}
        size={44}
      />
      <View style={styles.text}>
        <AppText variant="label">{translate(`sync.${syncState}`, { count: pendingCount })}</AppText>
        {details.map((detail, index) => (
          <AppText key={index} variant="caption" color={COLORS.secondaryText}>
            {detail}
          </AppText>
        ))}
      </View>
      <IconButton
        icon="refresh-cw"
        label={translate("sync.syncNow")}
        isDisabled={status === "syncing"}
        onPress={() => dispatch(syncNow())}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  row: { flexDirection: "row", alignItems: "center" },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
