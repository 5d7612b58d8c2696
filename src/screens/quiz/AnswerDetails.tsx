import type { ReactElement } from "react";
import { AppText, CantoneseText } from "../../components/AppText";
import { ConcealableRomanizedText } from "../../components/RomanizedText";
import { COLORS } from "../../constants/colors";
import type { Phrase } from "../../domain/content";
import { useTranslator } from "../../hooks/useTranslator";

export function AnswerDetails({
  phrase,
  isHanziShown,
}: {
  phrase: Phrase;
  isHanziShown: boolean;
}): ReactElement {
  const { language } = useTranslator();
  return (
    <>
      {isHanziShown && <CantoneseText size={21}>{phrase.hanzi}</CantoneseText>}
      <ConcealableRomanizedText jyutping={phrase.jyutping} size={15} />
      <AppText variant="detail" color={COLORS.secondaryText} maxFontSizeMultiplier={1.4}>
        {phrase.translations[language]}
      </AppText>
    </>
  );
}
