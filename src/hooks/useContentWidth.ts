import { useWindowDimensions } from "react-native";
import { MAX_CONTENT_WIDTH, SPACING } from "../constants/layout";

/** The narrowest content, in points at the default font size, that fits two cards side by side. */
const MIN_TWO_COLUMN_WIDTH = 270;

/** Returns the width between the screen margins. */
export function useContentWidth(): number {
  const { width } = useWindowDimensions();
  return Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.screen;
}

/** Returns true when the font is so large that side-by-side parts must be stacked. */
export function useIsSingleColumn(): boolean {
  const { fontScale } = useWindowDimensions();
  return useContentWidth() / fontScale < MIN_TWO_COLUMN_WIDTH;
}
