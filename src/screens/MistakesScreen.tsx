import { useState, type ReactElement } from "react";
import { MissingContent } from "../components/MissingContent";
import { PhraseDeck } from "../components/PhraseDeck";
import { findPhrases } from "../domain/library";
import { useTranslator } from "../hooks/useTranslator";
import type { ScreenProps } from "../navigation/routes";
import { useAppSelector } from "../store/hooks";
import { selectLibrary } from "../store/selectors";

/** Changes no schedule and earns no XP. */
export function MistakesScreen({ navigation, route }: ScreenProps<"Mistakes">): ReactElement {
  const { translate } = useTranslator();
  const phrases = findPhrases(useAppSelector(selectLibrary), route.params.phraseIds);
  const [cardIndex, setCardIndex] = useState(0);
  if (cardIndex >= phrases.length) return <MissingContent />;

  return (
    <PhraseDeck
      phrases={phrases}
      cardIndex={cardIndex}
      caption={translate("summary.mistakes")}
      finishLabel={translate("common.done")}
      onChangeIndex={async (index) => setCardIndex(index)}
      onFinish={async () => navigation.goBack()}
    />
  );
}
