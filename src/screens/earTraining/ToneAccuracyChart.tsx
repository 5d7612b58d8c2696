import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, SectionLabel } from "../../components/AppText";
import { Card } from "../../components/Card";
import { PitchLine } from "../../components/PitchLine";
import { ProgressBar } from "../../components/ProgressBar";
import { COLORS, TONE_COLORS } from "../../constants/colors";
import { getToneAccuracies, type ToneAnswerCount } from "../../domain/earTraining";
import { useTranslator } from "../../hooks/useTranslator";

export function ToneAccuracyChart({ counts }: { counts: ToneAnswerCount[] }): ReactElement {
  const { translate, formatPercent } = useTranslator();
  return (
    <>
      <SectionLabel>{translate("earTraining.accuracy")}</SectionLabel>
      <Card style={styles.card}>
        {getToneAccuracies(counts).map(({ tone, correctCount, answerCount }) => {
          const fraction = answerCount > 0 ? correctCount / answerCount : 0;
          const name = translate("sounds.toneNumber", { number: tone });
          const accuracy =
            answerCount > 0 ? formatPercent(fraction) : translate("earTraining.notHeard");
          return (
            <View
              key={tone}
              accessible
              role="img"
              aria-label={`${name}: ${accuracy}`}
              style={styles.row}
            >
              <PitchLine tone={tone} width={34} height={24} />
              <View style={styles.bar}>
                <View style={styles.labels}>
                  <AppText variant="caption" weight={600}>
                    {name}
                  </AppText>
                  <AppText variant="caption" color={COLORS.secondaryText}>
                    {accuracy}
                  </AppText>
                </View>
                <ProgressBar fraction={fraction} color={TONE_COLORS[tone]} />
              </View>
            </View>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  row: { flexDirection: "row", alignItems: "center", gap: 14 },
  bar: { flex: 1, gap: 5 },
  labels: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
