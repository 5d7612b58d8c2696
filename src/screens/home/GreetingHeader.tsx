import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, CantoneseText } from "../../components/AppText";
import { HeaderRow, SearchButton } from "../../components/Header";
import { COLORS } from "../../constants/colors";
import { romanizeJyutping } from "../../domain/romanization";
import { useTranslator } from "../../hooks/useTranslator";
import { useAppSelector } from "../../store/hooks";
import { selectRomanization } from "../../store/selectors";

const GREETINGS = [
  { startHour: 18, name: "evening", hanzi: "食咗飯未呀？", jyutping: "sik6 zo2 faan6 mei6 aa3" },
  { startHour: 12, name: "afternoon", hanzi: "你好", jyutping: "nei5 hou2" },
  { startHour: 5, name: "morning", hanzi: "早晨", jyutping: "zou2 san4" },
  { startHour: 0, name: "night", hanzi: "仲未瞓呀？", jyutping: "zung6 mei6 fan3 aa4" },
] as const;

export function GreetingHeader(): ReactElement {
  const { translate } = useTranslator();
  const hour = useAppSelector((state) => state.clock.hour);
  const romanization = useAppSelector(selectRomanization);
  const { name, hanzi, jyutping } =
    GREETINGS.find(({ startHour }) => hour >= startHour) ?? GREETINGS[1];
  return (
    <HeaderRow>
      <View style={styles.text}>
        <CantoneseText role="heading" size={28}>
          {hanzi}
        </CantoneseText>
        <AppText
          variant="caption"
          weight={600}
          color={COLORS.textOnGradient}
          maxFontSizeMultiplier={1.4}
        >
          {`${romanizeJyutping(jyutping, romanization)} · ${translate(`home.greeting.${name}`)}`}
        </AppText>
      </View>
      <SearchButton />
    </HeaderRow>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
