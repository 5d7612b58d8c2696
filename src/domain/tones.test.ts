import { getJyutpingCandidates } from "to-jyutping";
import { MINIMAL_SETS } from "./tones";

/** The five core obscenities, their variant pronunciations, and the first syllable of 仆街. */
const OBSCENE_SYLLABLES = ["diu", "gau", "lan", "nan", "cat", "hai", "puk", "pok"];

test("there are at least 25 minimal sets with different syllables", () => {
  expect(MINIMAL_SETS.length).toBeGreaterThanOrEqual(25);
  expect(new Set(MINIMAL_SETS.map(({ syllable }) => syllable)).size).toBe(MINIMAL_SETS.length);
});

test("every set has at least three tones", () => {
  expect(MINIMAL_SETS.filter(({ characters }) => Object.keys(characters).length < 3)).toEqual([]);
});

test.each(MINIMAL_SETS)("each character of $syllable has only its stated reading", (set) => {
  for (const [tone, character] of Object.entries(set.characters)) {
    expect(getJyutpingCandidates(character)).toEqual([[character, [`${set.syllable}${tone}`]]]);
  }
});

test("no syllable is an obscenity in any tone", () => {
  expect(MINIMAL_SETS.filter(({ syllable }) => OBSCENE_SYLLABLES.includes(syllable))).toEqual([]);
});
