import { MIN_TOUCH_SIZE } from "../constants/layout";
import { convertToYale, type PhraseColumn } from "../domain/jyutping";

interface ColumnLayout {
  rows: PhraseColumn[][];
  columnWidth: number;
}

const MIN_COLUMN_WIDTH = MIN_TOUCH_SIZE + 2;
/** Indexed by the number of rows minus one. */
const MAX_COLUMN_WIDTHS = [76, 58, 50];
// The following widths are in units of one character's column.
const PUNCTUATION_WIDTH = 0.35;
const LATIN_LETTER_WIDTH = 0.48;
const ROMANIZATION_LETTER_WIDTH = 0.17;
/** Up to this many letters, a romanized syllable is narrower than its character's column. */
const MAX_FITTING_LETTER_COUNT = 6;

export function isLatinText(text: string): boolean {
  return /^[a-z]/i.test(text);
}

function measureColumn({ text, jyutping, punctuation }: PhraseColumn): number {
  const textWidth = isLatinText(text) ? text.length * LATIN_LETTER_WIDTH : 1;
  const letterCount = Math.max(jyutping.length, convertToYale(jyutping).length);
  const romanizationWidth =
    letterCount > MAX_FITTING_LETTER_COUNT ? letterCount * ROMANIZATION_LETTER_WIDTH : 1;
  return Math.max(textWidth, romanizationWidth) + (punctuation ? PUNCTUATION_WIDTH : 0);
}

function measureRow(row: PhraseColumn[]): number {
  return row.reduce((width, column) => width + measureColumn(column), 0);
}

function splitEvenly(columns: PhraseColumn[], maxRowWidth: number): PhraseColumn[][] {
  for (let rowCount = 1; rowCount < columns.length; rowCount++) {
    const getStart = (rowIndex: number): number =>
      Math.ceil((rowIndex * columns.length) / rowCount);
    const rows = Array.from({ length: rowCount }, (_, index) =>
      columns.slice(getStart(index), getStart(index + 1)),
    );
    if (rows.every((row) => measureRow(row) <= maxRowWidth)) return rows;
  }
  return columns.map((column) => [column]);
}

/** A phrase that needs several rows breaks at its commas, unless that adds a row beyond three. */
export function layOutColumns(columns: PhraseColumn[], availableWidth: number): ColumnLayout {
  const maxRowWidth = availableWidth / MIN_COLUMN_WIDTH;
  const clauses: PhraseColumn[][] = [];
  columns.forEach((column, index) => {
    if (index === 0 || columns[index - 1].punctuation) clauses.push([]);
    clauses[clauses.length - 1].push(column);
  });
  const evenRows = splitEvenly(columns, maxRowWidth);
  const clauseRows = clauses.flatMap((clause) => splitEvenly(clause, maxRowWidth));
  const maxRowCount =
    evenRows.length === 1 ? 1 : Math.max(evenRows.length, MAX_COLUMN_WIDTHS.length);
  const rows = clauseRows.length <= maxRowCount ? clauseRows : evenRows;
  const fittingWidth = Math.floor(availableWidth / Math.max(...rows.map(measureRow))) - 1;
  return {
    rows,
    columnWidth: Math.min(fittingWidth, MAX_COLUMN_WIDTHS[rows.length - 1] ?? MIN_COLUMN_WIDTH),
  };
}
