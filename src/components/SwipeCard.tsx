import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  FadeIn,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

interface SwipeCardProps {
  /** Both resolve once the next card is shown, or the change has failed. */
  onSwipeLeft(): Promise<void>;
  onSwipeRight?(): Promise<void>;
  children: ReactNode;
}

const SWIPE_DISTANCE = 90;
/** A flick counts as the distance that it would cover in this time. */
const VELOCITY_PROJECTION_SECONDS = 0.12;
const FADE_IN = FadeIn.duration(180).reduceMotion(ReduceMotion.Never);

/** Follows the finger and leaves the screen on a swipe. Key it by its content. */
export function SwipeCard({ onSwipeLeft, onSwipeRight, children }: SwipeCardProps): ReactElement {
  const { width } = useWindowDimensions();
  const offsetX = useSharedValue(0);
  const canSwipeRight = onSwipeRight !== undefined;

  async function completeSwipe(isLeft: boolean): Promise<void> {
    await (isLeft ? onSwipeLeft() : onSwipeRight?.());
    offsetX.set(withSpring(0));
  }

  const panGesture = Gesture.Pan()
    .withTestId("card-swipe")
    .activeOffsetX([-12, 12])
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => {
      offsetX.set(translationX > 0 && !canSwipeRight ? translationX / 4 : translationX);
    })
    .onEnd(({ translationX, velocityX }) => {
      const distance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      const isLeft = distance < 0;
      if (Math.abs(distance) < SWIPE_DISTANCE || !(isLeft || canSwipeRight)) {
        offsetX.set(withSpring(0));
        return;
      }
      offsetX.set(
        withTiming(isLeft ? -width : width, { duration: 140 }, () =>
          scheduleOnRN(completeSwipe, isLeft),
        ),
      );
    });

  const motionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { rotate: `${offsetX.get() / 45}deg` }],
  }));

  return (
    <Animated.View entering={FADE_IN} style={styles.fill}>
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={[styles.fill, motionStyle]}>{children}</Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
