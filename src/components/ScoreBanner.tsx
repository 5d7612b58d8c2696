import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../constants/colors";
import { romanizeJyutping } from "../domain/romanization";
import { useTranslator } from "../hooks/useTranslator";
import { useAppSelector } from "../store/hooks";
import { selectRomanization } from "../store/selectors";
import { AppText, CantoneseText, DisplayText } from "./AppText";
import { ProgressRing } from "./ProgressRing";

const PRAISES = [
  {
    minFraction: 1,
    hanzi: "滿分！",
    jyutping: "mun5 fan1",
    name: "perfect",
    color: COLORS.success,
  },
  { minFraction: 0.6, hanzi: "好叻！", jyutping: "hou2 lek1", name: "good", color: COLORS.success },
  {
    minFraction: 0,
    hanzi: "加油！",
    jyutping: "gaa1 jau2",
    name: "keepGoing",
    color: COLORS.streak,
  },
] as const;

export function getPraise(score: number, total: number): (typeof PRAISES)[number] {
  return PRAISES.find(({ minFraction }) => score / total >= minFraction) ?? PRAISES[2];
}

export function ScoreBanner({ score, total }: { score: number; total: number }): ReactElement {
  const { translate } = useTranslator();
  const romanization = useAppSelector(selectRomanization);
  const { hanzi, jyutping, name, color } = getPraise(score, total);
  return (
    <View style={styles.banner}>
      <ProgressRing
        fraction={score / total}
        size={148}
        strokeWidth={11}
        color={color}
        label={translate("summary.score", { score, total })}
      >
        <DisplayText size={total >= 10 ? 46 : 62}>{`${score}/${total}`}</DisplayText>
      </ProgressRing>
      <CantoneseText role="heading" size={32} style={styles.praise}>
        {hanzi}
      </CantoneseText>
      <AppText color={COLORS.softText} isCentered>
        {`${romanizeJyutping(jyutping, romanization)} · ${translate(`summary.praise.${name}`)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: "center", paddingTop: 24, paddingBottom: 10, gap: 2 },
  // The padding balances the blank half of the full-width exclamation mark.
  praise: { marginTop: 14, paddingLeft: 14 },
});
