/** Many strings joined by newlines, so that one native `indexOf` scans them all. */
export interface StringTable {
  text: string;
  /** The index of the entry at each offset of `text`. */
  entryIndexes: Uint32Array;
}

export function buildStringTable(entries: string[]): StringTable {
  const text = entries.join("\n");
  const entryIndexes = new Uint32Array(text.length);
  let offset = 0;
  entries.forEach((entry, index) => {
    entryIndexes.fill(index, offset, offset + entry.length);
    offset += entry.length + 1;
  });
  return { text, entryIndexes };
}

/** Returns the offset in `table.text` of each occurrence of the non-empty `substring`. */
export function findOffsets({ text }: StringTable, substring: string): number[] {
  const offsets: number[] = [];
  for (
    let offset = text.indexOf(substring);
    offset >= 0;
    offset = text.indexOf(substring, offset + 1)
  ) {
    offsets.push(offset);
  }
  return offsets;
}
