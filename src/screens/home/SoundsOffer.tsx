import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/layout";
import { useSaveSettings } from "../../hooks/useSaveSettings";
import { useTranslator } from "../../hooks/useTranslator";
import { useAppSelector } from "../../store/hooks";

/** Shown until the learner opens or dismisses it. */
export function SoundsOffer(): ReactElement | null {
  const navigation = useNavigation();
  const saveSettings = useSaveSettings();
  const { translate } = useTranslator();
  const isOffered = useAppSelector((state) => state.settings.isSoundsGuideOffered);
  if (isOffered) return null;
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() =>
          saveSettings({ isSoundsGuideOffered: true }, () => navigation.navigate("Sounds"))
        }
        style={styles.link}
      >
        <IconTile name="waveform" color={COLORS.violet} size={44} />
        <View style={styles.text}>
          <AppText variant="label">{translate("home.soundsOfferTitle")}</AppText>
          <AppText variant="caption" color={COLORS.secondaryText}>
            {translate("home.soundsOfferMessage")}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="x"
        label={translate("common.notNow")}
        onPress={() => saveSettings({ isSoundsGuideOffered: true })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    padding: 0,
    paddingRight: SPACING.cardPadding,
  },
  link: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: SPACING.cardPadding,
  },
  text: { flex: 1, gap: 2 },
});
