import { useState, type ReactElement } from "react";
import { AppText } from "../components/AppText";
import { Button } from "../components/Button";
import { Header } from "../components/Header";
import { Notice } from "../components/Notice";
import { PillGroup } from "../components/PillGroup";
import { Screen } from "../components/Screen";
import { COLORS } from "../constants/colors";
import { useTranslator } from "../hooks/useTranslator";
import type { ScreenProps } from "../navigation/routes";
import { useAppSelector } from "../store/hooks";
import { selectIsMuted } from "../store/voiceThunks";
import { LetterGuide } from "./sounds/LetterGuide";
import { ToneGuide } from "./sounds/ToneGuide";

const SECTIONS = ["tones", "letters"] as const;

export function SoundsScreen({ navigation }: ScreenProps<"Sounds">): ReactElement {
  const { translate } = useTranslator();
  const isMuted = useAppSelector(selectIsMuted);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>("tones");
  return (
    <Screen
      header={<Header title={translate("sounds.title")} />}
      footer={
        <Button
          icon="headphones"
          label={translate("sounds.trainEar")}
          onPress={() => navigation.navigate("EarTraining")}
        />
      }
    >
      <PillGroup
        options={SECTIONS.map((value) => ({ value, label: translate(`sounds.${value}Tab`) }))}
        selectedValue={section}
        onSelect={setSection}
      />
      <AppText variant="detail" color={COLORS.secondaryText} isCentered>
        {translate(`sounds.${section}Intro`)}
      </AppText>
      {isMuted && <Notice icon="volume-x" color={COLORS.streak} text={translate("noVoice.hint")} />}
      {section === "tones" ? <ToneGuide /> : <LetterGuide />}
    </Screen>
  );
}
