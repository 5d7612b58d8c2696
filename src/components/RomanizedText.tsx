import { useState, type ReactElement } from "react";
import { StyleSheet, Text, type StyleProp, type TextStyle } from "react-native";
import { COLORS, TONE_COLORS } from "../constants/colors";
import { INTER_FAMILIES } from "../constants/typography";
import { getTones } from "../domain/jyutping";
import { romanizeJyutping } from "../domain/romanization";
import { useTranslator } from "../hooks/useTranslator";
import { useAppSelector } from "../store/hooks";
import { selectRomanization } from "../store/selectors";
import { AppText } from "./AppText";
import { ControlIcon } from "./Icon";
import { Touchable } from "./Touchable";

interface RomanizedTextProps {
  jyutping: string;
  size?: number;
  style?: StyleProp<TextStyle>;
}

/** Shows `jyutping` in the learner's romanization, each syllable in the colour of its tone. */
export function RomanizedText({ jyutping, size = 14, style }: RomanizedTextProps): ReactElement {
  const romanization = useAppSelector(selectRomanization);
  const syllables = jyutping.match(/[^ -]+[ -]?/g) ?? [];
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      style={[styles.text, { fontSize: size, lineHeight: size * 1.4 }, style]}
    >
      {syllables.map((syllable, index) => (
        <Text key={index} style={{ color: TONE_COLORS[getTones(syllable)[0]] }}>
          {romanizeJyutping(syllable, romanization)}
        </Text>
      ))}
    </Text>
  );
}

export function RevealRomanizationButton({ onPress }: { onPress(): void }): ReactElement {
  const { translate } = useTranslator();
  return (
    <Touchable onPress={onPress} style={styles.reveal}>
      <ControlIcon name="eye" size={16} color={COLORS.secondaryText} />
      <AppText variant="detail" weight={500} color={COLORS.secondaryText} style={styles.label}>
        {translate("phrase.showRomanization")}
      </AppText>
    </Touchable>
  );
}

/** Like `RomanizedText`, but behind a button when the setting hides romanization. */
export function ConcealableRomanizedText(props: RomanizedTextProps): ReactElement {
  const romanization = useAppSelector(selectRomanization);
  const [isRevealed, setIsRevealed] = useState(false);
  if (romanization === "hidden" && !isRevealed) {
    return <RevealRomanizationButton onPress={() => setIsRevealed(true)} />;
  }
  return <RomanizedText {...props} />;
}

const styles = StyleSheet.create({
  text: { fontFamily: INTER_FAMILIES[600] },
  reveal: { flexDirection: "row", alignItems: "center", gap: 8 },
  label: { flexShrink: 1 },
});
