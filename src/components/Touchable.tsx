import { NavigationContext } from "@react-navigation/native";
import { useContext, type ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { MIN_TOUCH_SIZE } from "../constants/layout";
import { playTapHaptic } from "../platform/haptics";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a minimum size, a pressed state and a light haptic. */
export function Touchable({
  onPress,
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}: TouchableProps): ReactElement {
  const navigation = useContext(NavigationContext);

  function handlePress(): void {
    // A screen still receives taps while the next one slides in; they would repeat its action.
    if (navigation?.isFocused() === false) return;
    playTapHaptic();
    onPress();
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
});
