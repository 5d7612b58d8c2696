export const SPACING = { screen: 16, gap: 10, cardPadding: 14 } as const;
export const RADII = { iconButton: 11, card: 14, phraseCard: 20, sheet: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 54;
export const MAX_CONTENT_WIDTH = 720;
export const TRANSITION_DURATION_MS = 380;
