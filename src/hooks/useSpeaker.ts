import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { selectIsMuted, speakCantonese } from "../store/voiceThunks";

interface Speaker {
  isMuted: boolean;
  /** Speaks `text`, or opens Voice Check when the device has no Cantonese voice. */
  speakText(text: string, isSlow?: boolean): Promise<void>;
}

export function useSpeaker(): Speaker {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isMuted = useAppSelector(selectIsMuted);

  async function speakText(text: string, isSlow = false): Promise<void> {
    if (isMuted) navigation.navigate("VoiceCheck");
    else await dispatch(speakCantonese(text, isSlow));
  }

  return { isMuted, speakText };
}

/** Speaks `text` when it appears or changes, if `isEnabled` and a voice exists. */
export function useAutoplay(text: string, isEnabled: boolean): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (isEnabled) void dispatch(speakCantonese(text));
  }, [dispatch, isEnabled, text]);
}
