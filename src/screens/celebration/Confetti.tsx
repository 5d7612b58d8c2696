import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { TONE_COLORS } from "../../constants/colors";

interface Piece {
  color: string;
  /** The resting position, as fractions of the window. */
  left: number;
  top: number;
  width: number;
  rotationDegrees: number;
}

const PIECE_COUNT = 42;
const BURST_ORIGIN = { left: 0.5, top: 0.39 };
const PIECE_COLORS = Object.values(TONE_COLORS);

function createPieces(): Piece[] {
  return Array.from({ length: PIECE_COUNT }, (_, index) => ({
    color: PIECE_COLORS[index % PIECE_COLORS.length],
    left: (index + Math.random()) / PIECE_COUNT,
    top: 0.07 + Math.random() * 0.38,
    width: 5 + Math.random() * 4,
    rotationDegrees: 180 + Math.random() * 540,
  }));
}

function ConfettiPiece({
  piece,
  progress,
}: {
  piece: Piece;
  progress: SharedValue<number>;
}): ReactElement {
  const { width, height } = useWindowDimensions();
  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: (BURST_ORIGIN.left + (piece.left - BURST_ORIGIN.left) * progress.get()) * width,
      },
      { translateY: (BURST_ORIGIN.top + (piece.top - BURST_ORIGIN.top) * progress.get()) * height },
      { rotate: `${piece.rotationDegrees * progress.get()}deg` },
    ],
  }));
  return (
    <Animated.View
      style={[styles.piece, { width: piece.width, backgroundColor: piece.color }, motionStyle]}
    />
  );
}

/** Bursts from the badge. With Reduce Motion, Reanimated jumps to the resting positions. */
export function Confetti(): ReactElement {
  const [pieces] = useState(createPieces);
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(1, { duration: 1600, easing: Easing.out(Easing.exp) })),
    [progress],
  );
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.field]}>
      {pieces.map((piece, index) => (
        <ConfettiPiece key={index} piece={piece} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { overflow: "hidden" },
  piece: { position: "absolute", height: 11, borderRadius: 2, opacity: 0.9 },
});
