import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";
import { CANTONESE_FAMILY } from "../constants/typography";
import type { Language } from "../domain/content";
import { useTranslator } from "../hooks/useTranslator";

/** These languages have Han characters of their own, and quote Cantonese in corner brackets. */
const HAN_LANGUAGES: Language[] = ["zh-Hant", "zh-Hans", "ja"];
const HAN_RUN = /([\u3400-\u9fff\u{20000}-\u{3ffff}]+)/u;
const QUOTED_HAN_RUN = /(「[\u3400-\u9fff\u{20000}-\u{3ffff}]+」)/u;

/** Inside an `AppText`, gives the Cantonese that `text` quotes its Hong Kong glyph forms. */
export function MixedText({ text }: { text: string }): ReactElement {
  const { language } = useTranslator();
  const parts = text.split(HAN_LANGUAGES.includes(language) ? QUOTED_HAN_RUN : HAN_RUN);
  return (
    <>
      {parts.map((part, index) =>
        index % 2 === 1 ? (
          <Text key={index} style={styles.cantonese}>
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cantonese: { fontFamily: CANTONESE_FAMILY, fontWeight: "normal" },
});
