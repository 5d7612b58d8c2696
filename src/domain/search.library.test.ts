import { loadContent } from "../../tools/content/loadContent";
import { LANGUAGES } from "./content";
import { convertToYale } from "./jyutping";
import { buildSearchIndex, searchPhrases } from "./search";

const { phrases } = loadContent();

function findMissedQueries(language, getQuery) {
  const index = buildSearchIndex(phrases, language);
  return phrases
    .filter((phrase) => !searchPhrases(index, getQuery(phrase)).slice(0, 10).includes(phrase))
    .map((phrase) => `${phrase.id}: ${getQuery(phrase)}`);
}

test("the library is not empty", () => {
  expect(phrases.length).toBeGreaterThan(0);
});

describe("every phrase is in the first ten results for", () => {
  test.each([
    ["its characters", ({ hanzi }) => hanzi],
    ["its Jyutping", ({ jyutping }) => jyutping],
    ["its toneless unspaced Jyutping", ({ jyutping }) => jyutping.replace(/[^a-z]/g, "")],
    ["its Yale", ({ jyutping }) => convertToYale(jyutping)],
    [
      "its Yale without marks",
      ({ jyutping }) => convertToYale(jyutping).normalize("NFD").replace(/\p{M}/gu, ""),
    ],
  ])("%s", (_, getQuery) => {
    expect(findMissedQueries("en", getQuery)).toEqual([]);
  });

  test.each(LANGUAGES)("its %s translation", (language) => {
    expect(findMissedQueries(language, ({ translations }) => translations[language])).toEqual([]);
  });
});
