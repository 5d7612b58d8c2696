import { CardStyleInterpolators, type StackNavigationOptions } from "@react-navigation/stack";
import { Easing } from "react-native";
import { TRANSITION_DURATION_MS } from "../constants/layout";

const EASE_OUT = {
  animation: "timing",
  config: { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) },
} as const;

export const SLIDE_TRANSITION: StackNavigationOptions = {
  animation: "slide_from_right",
  transitionSpec: { open: EASE_OUT, close: EASE_OUT },
  cardStyleInterpolator: CardStyleInterpolators.forHorizontalIOS,
};

export const FADE_TRANSITION: StackNavigationOptions = {
  ...SLIDE_TRANSITION,
  cardStyleInterpolator: CardStyleInterpolators.forFadeFromCenter,
};
