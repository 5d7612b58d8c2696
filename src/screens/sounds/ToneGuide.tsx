import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, CantoneseText } from "../../components/AppText";
import { TouchableCard } from "../../components/Card";
import { Grid } from "../../components/Grid";
import { PitchLine } from "../../components/PitchLine";
import { RomanizedText } from "../../components/RomanizedText";
import { COLORS, TONE_COLORS } from "../../constants/colors";
import type { Tone } from "../../domain/jyutping";
import { TONES } from "../../domain/tones";
import { useSpeaker } from "../../hooks/useSpeaker";
import { useTranslator } from "../../hooks/useTranslator";
import { TONE_EXAMPLES } from "./soundExamples";

export function ToneGuide(): ReactElement {
  const { translate } = useTranslator();
  const { speakText } = useSpeaker();
  const [selectedTone, setSelectedTone] = useState<Tone | null>(null);

  function playTone(tone: Tone): void {
    setSelectedTone(tone);
    void speakText(TONE_EXAMPLES[tone]);
  }

  return (
    <Grid>
      {TONES.map((tone) => {
        const shape = translate(`sounds.toneShape.${tone}`);
        const meaning = translate(`sounds.toneMeaning.${tone}`);
        return (
          <TouchableCard
            key={tone}
            aria-label={`${translate("sounds.toneNumber", { number: tone })}, ${shape}, ${TONE_EXAMPLES[tone]}, ${meaning}`}
            onPress={() => playTone(tone)}
            style={[styles.card, tone === selectedTone && { borderColor: TONE_COLORS[tone] }]}
          >
            <PitchLine tone={tone} width={108} height={50} strokeWidth={5} />
            <View style={styles.example}>
              <CantoneseText size={36}>{TONE_EXAMPLES[tone]}</CantoneseText>
              <View style={styles.reading}>
                <RomanizedText jyutping={`si${tone}`} size={16} />
                <AppText variant="caption" color={COLORS.secondaryText}>
                  {meaning}
                </AppText>
              </View>
            </View>
            <AppText
              variant="caption"
              color={COLORS.secondaryText}
              isCentered
            >{`${tone} · ${shape}`}</AppText>
          </TouchableCard>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: "center", gap: 4, paddingHorizontal: 8 },
  example: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 10, marginTop: 4 },
  reading: { flexShrink: 1 },
});
