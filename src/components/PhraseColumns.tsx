import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getTones, splitPhrase, type PhraseColumn } from "../domain/jyutping";
import { useContentWidth, useIsCompact } from "../hooks/useLayout";
import { useAppSelector } from "../store/hooks";
import { selectRomanization } from "../store/selectors";
import { CantoneseText } from "./AppText";
import { isLatinText, layOutColumns } from "./phraseLayout";
import { PitchLine } from "./PitchLine";
import { RevealRomanizationButton, RomanizedText } from "./RomanizedText";
import { Touchable } from "./Touchable";

interface PhraseColumnsProps {
  hanzi: string;
  jyutping: string;
  onPressColumn?(column: PhraseColumn): void;
}

/** The horizontal padding and border of the card around the phrase. */
const CARD_PADDING = 13;

const MAX_COMPACT_COLUMN_WIDTH = 56;

function Column({
  column,
  width,
  isRomanized,
}: {
  column: PhraseColumn;
  width: number;
  isRomanized: boolean;
}): ReactElement {
  const size = width * 0.8;
  return (
    <View style={[styles.column, { minWidth: width }]}>
      <View style={styles.pitchLines}>
        {getTones(column.jyutping).map((tone, index) => (
          <PitchLine key={index} tone={tone} width={width * 0.54} height={width * 0.38} />
        ))}
      </View>
      <CantoneseText size={size} style={isLatinText(column.text) && { fontSize: size * 0.8 }}>
        {column.text}
      </CantoneseText>
      {isRomanized && (
        <RomanizedText jyutping={column.jyutping} size={Math.min(18, width * 0.265)} />
      )}
    </View>
  );
}

/** One column for each character: pitch line, character and romanization. Key it by phrase. */
export function PhraseColumns({
  hanzi,
  jyutping,
  onPressColumn,
}: PhraseColumnsProps): ReactElement {
  const romanization = useAppSelector(selectRomanization);
  const [isRevealed, setIsRevealed] = useState(false);
  const isRomanized = romanization !== "hidden" || isRevealed;
  const availableWidth = useContentWidth() - 2 * CARD_PADDING;
  const { rows, columnWidth: fullWidth } = layOutColumns(
    splitPhrase(hanzi, jyutping),
    availableWidth,
  );
  const columnWidth = useIsCompact() ? Math.min(fullWidth, MAX_COMPACT_COLUMN_WIDTH) : fullWidth;
  const punctuationStyle = { marginTop: columnWidth * 0.62, marginHorizontal: -columnWidth * 0.1 };

  function renderColumn(column: PhraseColumn, index: number): ReactElement {
    const content = <Column column={column} width={columnWidth} isRomanized={isRomanized} />;
    return (
      <View key={index} style={styles.cell}>
        {onPressColumn ? (
          <Touchable
            aria-label={column.text}
            accessibilityLanguage="zh-HK"
            onPress={() => onPressColumn(column)}
          >
            {content}
          </Touchable>
        ) : (
          content
        )}
        {column.punctuation !== "" && (
          <CantoneseText aria-hidden size={columnWidth * 0.55} style={punctuationStyle}>
            {column.punctuation[0]}
          </CantoneseText>
        )}
      </View>
    );
  }

  return (
    <View style={styles.phrase}>
      <View
        accessible={!onPressColumn}
        aria-label={hanzi}
        accessibilityLanguage="zh-HK"
        style={styles.rows}
      >
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {row.map(renderColumn)}
          </View>
        ))}
      </View>
      {!isRomanized && <RevealRomanizationButton onPress={() => setIsRevealed(true)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  phrase: { alignSelf: "stretch", alignItems: "center" },
  rows: { alignSelf: "stretch", gap: 14 },
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", rowGap: 14 },
  cell: { flexDirection: "row" },
  column: { alignItems: "center", paddingHorizontal: 1 },
  pitchLines: { flexDirection: "row", gap: 4, marginBottom: 2 },
});
