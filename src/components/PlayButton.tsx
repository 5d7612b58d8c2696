import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS, createGlowStyle, withOpacity } from "../constants/colors";
import { RADII } from "../constants/layout";
import { useSpeaker } from "../hooks/useSpeaker";
import { useTranslator } from "../hooks/useTranslator";
import { ControlIcon, Pictogram } from "./Icon";
import { Touchable } from "./Touchable";

interface PlayButtonProps {
  text: string;
  variant?: keyof typeof BUTTON_SIZES;
  /** Runs before speaking. */
  onPress?(): void;
}

const BUTTON_SIZES = { main: 64, slow: 52, row: 44 };

export function PlayButton({ text, variant = "row", onPress }: PlayButtonProps): ReactElement {
  const { translate } = useTranslator();
  const { isMuted, speakText } = useSpeaker();
  const [activeUtteranceCount, setActiveUtteranceCount] = useState(0);
  const size = BUTTON_SIZES[variant];
  const isSlow = variant === "slow";
  const playLabel = translate(isSlow ? "phrase.playSlowly" : "phrase.play");

  async function playText(): Promise<void> {
    onPress?.();
    setActiveUtteranceCount((count) => count + 1);
    await speakText(text, isSlow);
    setActiveUtteranceCount((count) => count - 1);
  }

  function renderIcon(): ReactElement {
    if (isMuted)
      return <ControlIcon name="volume-x" size={size * 0.42} color={COLORS.secondaryText} />;
    if (isSlow) return <Pictogram name="tortoise" size={24} />;
    return (
      <ControlIcon
        name="volume-2"
        size={size * 0.42}
        color={variant === "row" ? COLORS.accentText : COLORS.text}
      />
    );
  }

  return (
    <Touchable
      aria-label={isMuted ? translate("phrase.muted") : playLabel}
      onPress={playText}
      style={[
        styles.button,
        { width: size, height: size },
        variant === "main" && !isMuted && styles.main,
        activeUtteranceCount > 0 && styles.speaking,
      ]}
    >
      {renderIcon()}
    </Touchable>
  );
}

export function PlayControls({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.controls}>
      <PlayButton text={text} variant="main" />
      <PlayButton text={text} variant="slow" />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: RADII.pill,
    backgroundColor: COLORS.raised,
    alignItems: "center",
    justifyContent: "center",
  },
  main: { backgroundColor: COLORS.accent, ...createGlowStyle(COLORS.accent, 22) },
  speaking: { boxShadow: `0 0 0 5px ${withOpacity(COLORS.accent, 0.35)}` },
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 16 },
});
