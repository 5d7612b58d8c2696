import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { COLORS } from "../../constants/colors";
import { useIsSingleColumn } from "../../hooks/useLayout";
import { useTranslator } from "../../hooks/useTranslator";
import { useAppSelector } from "../../store/hooks";

export function ProfileHeader(): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  const { translate } = useTranslator();
  const { displayName, email } = useAppSelector((state) => state.account);
  return (
    <View style={styles.header}>
      {!isSingleColumn && (
        <Avatar displayName={displayName} size={60} ringColor={COLORS.accentText} />
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {displayName ?? translate(email ? "profile.learner" : "profile.guest")}
        </AppText>
        <AppText variant="detail" color={COLORS.textOnGradient} maxFontSizeMultiplier={1.6}>
          {email ?? translate("profile.guestSubtitle")}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 14, paddingVertical: 6 },
  text: { flex: 1 },
});
