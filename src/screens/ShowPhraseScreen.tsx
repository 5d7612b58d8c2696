import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText, CantoneseText } from "../components/AppText";
import { BackButton, HeaderRow } from "../components/Header";
import { MissingContent } from "../components/MissingContent";
import { PlayControls } from "../components/PlayButton";
import { Screen } from "../components/Screen";
import { COLORS } from "../constants/colors";
import { useContentWidth } from "../hooks/useLayout";
import { useTranslator } from "../hooks/useTranslator";
import type { ScreenProps } from "../navigation/routes";
import { useAppSelector } from "../store/hooks";

const LINE_HEIGHT_FACTOR = 1.25;
/** The share of the window's height that the characters may fill. */
const HEIGHT_FRACTION = 0.58;
const MAX_FONT_SIZE = 240;

/** Returns the largest font size at which the characters fit, in rows of two or more. */
function getLargestFontSize(characterCount: number, width: number, height: number): number {
  const sizes = Array.from({ length: characterCount }, (_, index) => {
    const rowLength = Math.min(index + 2, characterCount);
    const rowCount = Math.ceil(characterCount / rowLength);
    return Math.min(width / rowLength, height / rowCount / LINE_HEIGHT_FACTOR);
  });
  return Math.floor(Math.min(MAX_FONT_SIZE, Math.max(...sizes))) - 1;
}

export function ShowPhraseScreen({ route }: ScreenProps<"ShowPhrase">): ReactElement {
  const { language } = useTranslator();
  const width = useContentWidth();
  const { height } = useWindowDimensions();
  const phrase = useAppSelector((state) => state.library.phrasesById[route.params.phraseId]);
  if (!phrase) return <MissingContent />;

  const size = getLargestFontSize([...phrase.hanzi].length, width, height * HEIGHT_FRACTION);
  return (
    <Screen
      header={
        <HeaderRow>
          <BackButton isClose />
        </HeaderRow>
      }
      footer={
        <View style={styles.footer}>
          <AppText color={COLORS.secondaryText} isCentered maxFontSizeMultiplier={1.3}>
            {phrase.translations[language]}
          </AppText>
          <PlayControls text={phrase.hanzi} />
        </View>
      }
    >
      <View style={styles.content}>
        <CantoneseText
          allowFontScaling={false}
          size={size}
          style={[styles.hanzi, { lineHeight: size * LINE_HEIGHT_FACTOR }]}
        >
          {phrase.hanzi}
        </CantoneseText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center" },
  hanzi: { textAlign: "center" },
  footer: { gap: 16, paddingBottom: 8 },
});
