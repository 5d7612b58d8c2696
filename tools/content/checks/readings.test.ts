import { readingExceptionSchema } from "../schemas";
import { createPhrase } from "../testFixtures";
import { checkReadings } from "./readings";

const createEntry = (word, jyutping, scope) => ({ word, jyutping, scope, reason: "Spoken." });

function getMessages(hanzi, jyutping, entries, rule = "reading") {
  return checkReadings([createPhrase({ hanzi, jyutping })], entries)
    .filter((problem) => problem.rule === rule)
    .map(({ message }) => message);
}

describe("a word entry", () => {
  const entries = [createEntry("大房", "daai6 fong2"), createEntry("間房", "gaan1 fong2")];

  test("allows its reading", () => {
    expect(getMessages("兩間房", "loeng5 gaan1 fong2", entries)).toEqual([]);
  });

  test("rejects the dictionary's reading of the word", () => {
    expect(getMessages("大房", "daai6 fong4", entries)).toEqual(["房 is fong4; expected fong2"]);
  });

  test("does not apply to the same character in another word", () => {
    expect(getMessages("房屋", "fong2 uk1", entries)).toEqual(["房 is fong2; expected fong4"]);
  });

  test("does not apply across punctuation", () => {
    expect(getMessages("大，房", "daai6 fong2", entries)).toEqual(["房 is fong2; expected fong4"]);
  });

  test("may be one of two readings of a word", () => {
    const twoEntries = [...entries, createEntry("大房", "daai6 fong4")];
    expect(getMessages("大房", "daai6 fong4", twoEntries)).toEqual([]);
  });

  test("yields to the entry of a longer word", () => {
    const nestedEntries = [createEntry("大房東", "daai6 fong4 dung1"), ...entries];
    expect(getMessages("大房東", "daai6 fong4 dung1", nestedEntries)).toEqual([]);
  });
});

describe("a default entry", () => {
  const entries = [createEntry("房", "fong2", "default")];

  test("allows its reading", () => {
    expect(getMessages("房", "fong2", entries)).toEqual([]);
  });

  test("rejects the reading that it replaces", () => {
    expect(getMessages("房", "fong4", entries)).toEqual(["房 is fong4; expected fong2"]);
  });

  test("does not apply inside a word that the dictionary lists", () => {
    const messages = getMessages("平安", "peng4 on1", [createEntry("平", "peng4", "default")]);
    expect(messages).toEqual(["平 is peng4; expected ping4"]);
  });
});

describe("a particle entry", () => {
  const entries = [createEntry("呀", "aa4", "particle")];

  test.each(["aa3", "aa4"])("allows %s at the end of a clause", (reading) => {
    expect(getMessages("你呀，好", `nei5 ${reading} hou2`, entries)).toEqual([]);
  });

  test("does not apply inside a clause", () => {
    expect(getMessages("呀你", "aa4 nei5", entries)).toEqual(["呀 is aa4; expected aa3"]);
  });
});

test.each([
  ["no phrase needs this entry", [createEntry("大房", "daai6 fong2")]],
  ["no phrase needs this entry", [createEntry("早晨", "zou2 san4")]],
  ["jyutping is invalid", [createEntry("早晨", "jou2 sahn4")]],
  ["word is not a particle", [createEntry("晨", "san2", "particle")]],
  ["not among the dictionary's readings", [createEntry("晨", "gau2", "default")]],
  [
    "word already has a default entry",
    [createEntry("房", "fong2", "default"), createEntry("房", "fong4", "default")],
  ],
])("an entry is reported with %s", (expected, entries) => {
  expect(getMessages("早晨", "zou2 san4", entries, "reading-exception")).toContainEqual(
    expect.stringContaining(expected),
  );
});

test("an entry that a phrase needs is not reported", () => {
  const entries = [createEntry("房", "fong2", "default")];
  expect(getMessages("房", "fong2", entries, "reading-exception")).toEqual([]);
});

test("a single-character entry without a scope fails the schema", () => {
  expect(readingExceptionSchema.safeParse(createEntry("房", "fong2")).success).toBe(false);
});
