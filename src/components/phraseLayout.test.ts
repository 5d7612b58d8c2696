import { createTextMeasurer } from "../../test/fontMetrics";
import { MIN_TOUCH_SIZE, SPACING } from "../constants/layout";
import { convertToYale, getTones, splitPhrase, type PhraseColumn } from "../domain/jyutping";
import { BUNDLED_PACK } from "../platform/bundledPack";
import { isLatinText, layOutColumns } from "./phraseLayout";

const CARD_PADDING = 13;
const measureCantonese = createTextMeasurer(
  require.resolve("@expo-google-fonts/noto-sans-hk/500Medium/NotoSansHK_500Medium.ttf"),
);
const measureRomanization = createTextMeasurer(
  require.resolve("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf"),
);

/** Returns the width at which `PhraseColumns` draws `column`, from the real fonts' metrics. */
function measureColumn({ text, jyutping, punctuation }: PhraseColumn, columnWidth: number) {
  const romanizationSize = Math.min(18, columnWidth * 0.265);
  const contentWidth = Math.max(
    getTones(jyutping).length * (columnWidth * 0.54 + 4) - 4,
    measureCantonese(text, columnWidth * (isLatinText(text) ? 0.64 : 0.8)),
    measureRomanization(jyutping, romanizationSize),
    measureRomanization(convertToYale(jyutping), romanizationSize),
  );
  const punctuationWidth = punctuation
    ? measureCantonese(punctuation[0], columnWidth * 0.55) - columnWidth * 0.2
    : 0;
  return Math.max(columnWidth, contentWidth + 2) + punctuationWidth;
}

function listRowTexts(hanzi: string, availableWidth: number) {
  const { rows } = layOutColumns(splitPhrase(hanzi, ""), availableWidth);
  return rows.map((row) => row.map(({ text, punctuation }) => text + punctuation).join(""));
}

describe.each([320, 390])("on a screen %i points wide, every library phrase", (screenWidth) => {
  const availableWidth = screenWidth - 2 * (SPACING.screen + CARD_PADDING);
  const layouts = BUNDLED_PACK.phrases.map(({ hanzi, jyutping }) => {
    const columns = splitPhrase(hanzi, jyutping);
    return { hanzi, columns, ...layOutColumns(columns, availableWidth) };
  });

  test("fits the card", () => {
    const overflowingLayouts = layouts.filter(({ rows, columnWidth }) =>
      rows.some(
        (row) =>
          row.reduce((sum, column) => sum + measureColumn(column, columnWidth), 0) > availableWidth,
      ),
    );
    expect(overflowingLayouts.map(({ hanzi }) => hanzi)).toEqual([]);
  });

  test("has columns wide enough to tap", () => {
    const narrowestWidth = Math.min(...layouts.map(({ columnWidth }) => columnWidth));
    expect(narrowestWidth).toBeGreaterThanOrEqual(MIN_TOUCH_SIZE);
  });

  test("keeps all its columns in order", () => {
    for (const { rows, columns } of layouts) expect(rows.flat()).toEqual(columns);
  });
});

test("搭𨋢 is two characters and two syllables", () => {
  expect(layOutColumns(splitPhrase("搭𨋢", "daap3 lip1"), 262).rows).toMatchObject([
    [
      { text: "搭", jyutping: "daap3" },
      { text: "𨋢", jyutping: "lip1" },
    ],
  ]);
});

test("a long phrase is split into even rows", () => {
  expect(listRowTexts("一二三四五六", 262)).toEqual(["一二三", "四五六"]);
});

test("a phrase breaks at its comma when that takes no extra row", () => {
  expect(listRowTexts("一二，三四五六", 262)).toEqual(["一二，", "三四五六"]);
});

test("a phrase that fits one row does not break at its comma", () => {
  expect(listRowTexts("一二，三四", 262)).toEqual(["一二，三四"]);
});
