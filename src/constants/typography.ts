import { BebasNeue_400Regular } from "@expo-google-fonts/bebas-neue/400Regular";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { NotoSansHK_500Medium } from "@expo-google-fonts/noto-sans-hk/500Medium";
import Feather from "@expo/vector-icons/Feather";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { Language } from "../domain/content";

export const FONT_ASSETS = {
  BebasNeue_400Regular,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  NotoSansHK_500Medium,
  ...Feather.font,
  ...MaterialCommunityIcons.font,
};

export const INTER_FAMILIES = {
  400: "Inter_400Regular",
  500: "Inter_500Medium",
  600: "Inter_600SemiBold",
  700: "Inter_700Bold",
} as const;
export const DISPLAY_FAMILY = "BebasNeue_400Regular";
export const CANTONESE_FAMILY = "NotoSansHK_500Medium";

/** Inter has no glyphs for these scripts. */
export const SYSTEM_FONT_LANGUAGES: Language[] = ["zh-Hant", "zh-Hans", "ja", "ko"];

export type FontWeight = keyof typeof INTER_FAMILIES;

interface TextVariant {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  /** The limit for the system's font size. Text that is already large grows less. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  largeTitle: { fontSize: 28, lineHeight: 35, weight: 700, maxScale: 1.3 },
  title: { fontSize: 22, lineHeight: 29, weight: 700, maxScale: 1.5 },
  translation: { fontSize: 21, lineHeight: 28, weight: 600, maxScale: 1.6 },
  heading: { fontSize: 17, lineHeight: 23, weight: 700, maxScale: 1.6 },
  button: { fontSize: 16, lineHeight: 21, weight: 600, maxScale: 1.6 },
  label: { fontSize: 15, lineHeight: 20, weight: 600, maxScale: 2 },
  body: { fontSize: 15, lineHeight: 22, weight: 400, maxScale: 2 },
  detail: { fontSize: 14, lineHeight: 20, weight: 400, maxScale: 2 },
  caption: { fontSize: 12, lineHeight: 16, weight: 500, maxScale: 2 },
  overline: { fontSize: 11, lineHeight: 15, weight: 600, maxScale: 2 },
} satisfies Record<string, TextVariant>;
