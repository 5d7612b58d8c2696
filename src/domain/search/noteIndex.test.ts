import { createPhrase, TRANSLATIONS } from "../../../tools/content/testFixtures";
import { buildSearchIndex, searchPhrases } from "../search";

const NOTE = "For a knife, ask for 刀. Staff bring tea as well.";
const index = buildSearchIndex(
  [
    createPhrase({
      id: "fork",
      hanzi: "叉",
      jyutping: "caa1",
      translations: { ...TRANSLATIONS, en: "Fork" },
      note: { ...TRANSLATIONS, en: NOTE },
    }),
    createPhrase({
      id: "tea",
      hanzi: "茶",
      jyutping: "caa4",
      translations: { ...TRANSLATIONS, en: "Tea" },
    }),
  ],
  "en",
);

const searchIds = (query: string) => searchPhrases(index, query).map(({ id }) => id);

test.each(["knife", " KNIFE ", "刀"])("%j finds the phrase whose note contains it", (query) => {
  expect(searchIds(query)).toEqual(["fork"]);
});

test("notes are not searched when a phrase itself matches", () => {
  expect(searchIds("tea")).toEqual(["tea"]);
});

test("the inside of a note's word does not match", () => {
  expect(searchIds("nife")).toEqual([]);
});
