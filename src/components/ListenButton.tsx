import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { Phrase } from "../domain/content";
import { useTranslator } from "../hooks/useTranslator";
import { IconButton } from "./Button";

export function ListenButton({
  title,
  phrases,
}: {
  title: string;
  phrases: Phrase[];
}): ReactElement {
  const navigation = useNavigation();
  const { translate } = useTranslator();
  return (
    <IconButton
      icon="headphones"
      label={translate("listening.start", { title })}
      onPress={() =>
        navigation.navigate("Listening", { title, phraseIds: phrases.map(({ id }) => id) })
      }
    />
  );
}
