import { useWindowDimensions } from "react-native";
import { MAX_CONTENT_WIDTH, SPACING } from "../constants/layout";

/** The narrowest content, in points at the default font size, that fits two cards side by side. */
const MIN_TWO_COLUMN_WIDTH = 270;
const MIN_REGULAR_WIDTH = 320;
const MIN_REGULAR_HEIGHT = 700;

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

/** Returns true on the smallest phones, and at font sizes that leave as little room. */
export function useIsCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const width = useContentWidth();
  return width / fontScale < MIN_REGULAR_WIDTH || height / fontScale < MIN_REGULAR_HEIGHT;
}
