import { StackActions, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Pushes a new detail screen, so that Back retraces a chain of related phrases. */
export function useOpenPhrase(onOpen?: () => void): (phraseId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    (phraseId) => {
      onOpen?.();
      navigation.dispatch(StackActions.push("PhraseDetail", { phraseId }));
    },
    [navigation, onOpen],
  );
}
