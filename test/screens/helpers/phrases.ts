import { screen, within } from "@testing-library/react-native";
import type { Phrase } from "../../../src/domain/content";
import { toggleBookmark } from "../../../src/store/progressThunks";
import type { AppStore } from "../../../src/store/store";
import { pressElement, searchFor } from "./controls";
import { getTranslation } from "./learning";

/** Returns the row that shows both the characters and the translation of `phrase`, or null. */
export function queryPhraseRow(phrase: Phrase) {
  const rows = screen.queryAllByRole("button", { name: phrase.hanzi });
  return rows.find((row) => within(row).queryAllByText(getTranslation(phrase)).length > 0) ?? null;
}

export const pressPhraseRow = (phrase: Phrase) => pressElement(queryPhraseRow(phrase)!);

export async function openPhraseDetail(phrase: Phrase) {
  await searchFor(phrase.hanzi);
  await pressPhraseRow(phrase);
}

export async function addBookmarks(store: AppStore, phrases: Phrase[]) {
  for (const { id } of phrases) await store.dispatch(toggleBookmark(id));
}
