import type { ReactElement } from "react";
import { MissingContent } from "../components/MissingContent";
import { NoVoiceScreen } from "../components/NoVoiceScreen";
import { findPhrases } from "../domain/library";
import { useTranslator } from "../hooks/useTranslator";
import type { ScreenProps } from "../navigation/routes";
import { useAppSelector } from "../store/hooks";
import { selectLibrary } from "../store/selectors";
import { selectIsMuted } from "../store/voiceThunks";
import { ListeningPlayer } from "./listening/ListeningPlayer";

export function ListeningScreen({ route }: ScreenProps<"Listening">): ReactElement {
  const { translate } = useTranslator();
  const isMuted = useAppSelector(selectIsMuted);
  const phrases = findPhrases(useAppSelector(selectLibrary), route.params.phraseIds);
  if (isMuted) return <NoVoiceScreen title={translate("listening.title")} />;
  if (phrases.length === 0) return <MissingContent />;
  // The key restarts the player if a content update shortens the list.
  return <ListeningPlayer key={phrases.length} title={route.params.title} phrases={phrases} />;
}
