import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, CantoneseText } from "../../components/AppText";
import { Card, TouchableCard } from "../../components/Card";
import { RichText } from "../../components/RichText";
import { COLORS, TONE_COLORS } from "../../constants/colors";
import { getTones } from "../../domain/jyutping";
import { useSpeaker } from "../../hooks/useSpeaker";
import { useTranslator } from "../../hooks/useTranslator";
import { LETTER_ENTRIES } from "./soundExamples";

/** Explains Jyutping's spelling, so its examples ignore the romanization setting. */
export function LetterGuide(): ReactElement {
  const { translate } = useTranslator();
  const { speakText } = useSpeaker();
  return (
    <>
      {LETTER_ENTRIES.map(({ name, spelling, examples }) => (
        <Card key={name} style={styles.card}>
          <AppText role="heading" variant="title" color={COLORS.accentText}>
            {spelling}
          </AppText>
          <RichText text={translate(`sounds.letters.${name}`)} />
          <View style={styles.examples}>
            {examples.map(({ hanzi, jyutping, meaning }) => (
              <TouchableCard key={hanzi} onPress={() => speakText(hanzi)} style={styles.example}>
                <CantoneseText size={28}>{hanzi}</CantoneseText>
                <View>
                  <AppText variant="label" color={TONE_COLORS[getTones(jyutping)[0]]}>
                    {jyutping}
                  </AppText>
                  <AppText variant="caption" color={COLORS.secondaryText}>
                    {translate(`sounds.examples.${meaning}`)}
                  </AppText>
                </View>
              </TouchableCard>
            ))}
          </View>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  examples: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginTop: 8 },
  example: {
    flexGrow: 1,
    minWidth: "30%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    padding: 8,
    backgroundColor: COLORS.raised,
  },
});
