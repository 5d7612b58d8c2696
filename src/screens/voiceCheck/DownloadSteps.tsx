import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { RichText } from "../../components/RichText";
import { COLORS, createTintStyle } from "../../constants/colors";
import { RADII } from "../../constants/layout";
import { useTranslator } from "../../hooks/useTranslator";

const STEP_NUMBERS = [1, 2, 3, 4] as const;

export function DownloadSteps(): ReactElement {
  const { translate } = useTranslator();
  const platform = Platform.OS === "ios" ? "ios" : "android";
  return (
    <Card style={styles.card}>
      {STEP_NUMBERS.map((stepNumber) => (
        <View key={stepNumber} style={styles.step}>
          <View style={styles.number}>
            <AppText
              variant="caption"
              weight={700}
              color={COLORS.accentText}
              allowFontScaling={false}
            >
              {stepNumber}
            </AppText>
          </View>
          <RichText
            text={translate(`voiceCheck.${platform}.step${stepNumber}`)}
            style={styles.text}
          />
        </View>
      ))}
      <AppText variant="caption" weight={400} color={COLORS.dimText}>
        {translate(`voiceCheck.${platform}.tip`)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 6, padding: 16, gap: 12 },
  step: { flexDirection: "row", gap: 12 },
  number: {
    ...createTintStyle(COLORS.accentText),
    width: 24,
    height: 24,
    borderWidth: 1,
    borderRadius: RADII.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  text: { flex: 1 },
});
