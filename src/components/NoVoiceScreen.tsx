import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { COLORS } from "../constants/colors";
import { useTranslator } from "../hooks/useTranslator";
import { Button } from "./Button";
import { Header } from "./Header";
import { Screen } from "./Screen";
import { StateMessage } from "./StateMessage";

/** Replaces a screen that is useless without audio. */
export function NoVoiceScreen({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  const { translate } = useTranslator();
  return (
    <Screen header={<Header title={title} />}>
      <StateMessage
        icon="volume-off"
        color={COLORS.streak}
        title={translate("noVoice.title")}
        message={translate("noVoice.message")}
      >
        <Button
          label={translate("noVoice.action")}
          onPress={() => navigation.navigate("VoiceCheck")}
        />
      </StateMessage>
    </Screen>
  );
}
