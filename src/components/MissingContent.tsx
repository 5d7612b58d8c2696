import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { COLORS } from "../constants/colors";
import { useTranslator } from "../hooks/useTranslator";
import { Button } from "./Button";
import { Screen } from "./Screen";
import { StateMessage } from "./StateMessage";

/** Replaces a screen whose category, lesson or phrase a content update has just removed. */
export function MissingContent(): ReactElement {
  const navigation = useNavigation();
  const { translate } = useTranslator();
  return (
    <Screen>
      <StateMessage
        icon="update"
        color={COLORS.information}
        title={translate("missingContent.title")}
        message={translate("missingContent.message")}
      >
        <Button variant="secondary" label={translate("common.back")} onPress={navigation.goBack} />
      </StateMessage>
    </Screen>
  );
}
