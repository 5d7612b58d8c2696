import type { Tone } from "../domain/jyutping";

export const COLORS = {
  screen: "#0B0B0C",
  card: "#0F0F0F",
  phraseCard: "#141414",
  raised: "#222222",
  border: "#2A2A2A",
  strongBorder: "#444444",
  accent: "#E03131",
  accentPressed: "#C92A2A",
  accentText: "#FF6B6B",
  text: "#FFFFFF",
  softText: "#DDDDDD",
  textOnGradient: "#FFE3E3",
  secondaryText: "#A0A0A0",
  dimText: "#888888",
  success: "#40C057",
  streak: "#FD7E14",
  information: "#339AF0",
  xp: "#FFC832",
  violet: "#B197FC",
  pink: "#F783AC",
  teal: "#38D9A9",
  silver: "#CED4DA",
  bronze: "#E8A06A",
  black: "#000000",
} as const;

export const TONE_COLORS: Record<Tone, string> = {
  1: "#FF8787",
  2: "#FFA94D",
  3: "#FFE066",
  4: "#69DB7C",
  5: "#4DABF7",
  6: "#B197FC",
};

/** `color` is in the form #RRGGBB. */
export function withOpacity(color: string, opacity: number): string {
  return `${color}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, "0")}`;
}

export function createTintStyle(color: string): { backgroundColor: string; borderColor: string } {
  return { backgroundColor: withOpacity(color, 0.12), borderColor: withOpacity(color, 0.28) };
}

export function createGlowStyle(color: string, blurRadius = 18): { boxShadow: string } {
  return { boxShadow: `0 2px ${blurRadius}px ${withOpacity(color, 0.38)}` };
}
