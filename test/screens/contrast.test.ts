import { COLORS, createTintStyle, TONE_COLORS, withOpacity } from "../../src/constants/colors";
import { getContrast, MIN_TEXT_CONTRAST } from "./helpers/contrast";

const {
  text,
  softText,
  secondaryText,
  dimText,
  accentText,
  success,
  streak,
  information,
  xp,
  violet,
} = COLORS;
const STATUS_COLORS = [accentText, success, streak, information, xp, violet];
const BRIGHT_COLORS = [
  text,
  softText,
  secondaryText,
  ...STATUS_COLORS,
  ...Object.values(TONE_COLORS),
];

type Pair = [surfaceName: string, backgrounds: string[], textColors: string[]];

const PAIRS: Pair[] = [
  ["screen", [COLORS.screen], [...BRIGHT_COLORS, dimText]],
  ["card", [COLORS.card], [...BRIGHT_COLORS, dimText]],
  ["phrase card", [COLORS.phraseCard], [...BRIGHT_COLORS, dimText]],
  ["raised surface", [COLORS.raised], BRIGHT_COLORS],
  ["accent fill", [COLORS.accent], [text]],
  ["pressed accent fill", [COLORS.accentPressed], [text]],
  [
    "top of the header gradient",
    [COLORS.screen, withOpacity(COLORS.accent, 0.58)],
    [text, softText, COLORS.textOnGradient],
  ],
  ...STATUS_COLORS.map((color): Pair => [
    `tint of ${color}`,
    [COLORS.phraseCard, createTintStyle(color).backgroundColor],
    [color, softText, secondaryText],
  ]),
];

test("the contrast formula gives WCAG's reference values", () => {
  expect(getContrast("#FFFFFF", ["#000000"])).toBeCloseTo(21);
  expect(getContrast("#767676", ["#FFFFFF"])).toBeCloseTo(4.54);
});

test.each(PAIRS)("text on the %s has a contrast of at least 4.5", (_name, backgrounds, colors) => {
  expect(colors.filter((color) => getContrast(color, backgrounds) < MIN_TEXT_CONTRAST)).toEqual([]);
});
