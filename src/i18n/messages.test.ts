import { LANGUAGES } from "../domain/content";
import { en } from "./en";
import { MESSAGES } from "./translator";

const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== "en");
const LATIN_SCRIPT_LANGUAGES = ["en", "es", "pt"] as const;
const PLACEHOLDER = /%\{\w+\}/g;

/** Proper names that Spanish and Portuguese share with English. */
const PROPER_NAME_KEYS = [
  "badges.mid-levels",
  "badges.peak-tram",
  "badges.ngong-ping",
  "badges.tai-mo-shan",
  "badges.temple-street",
  "badges.sifu",
  "badges.star-ferry",
  "profile.romanizationName.jyutping",
  "profile.romanizationName.yale",
];

/** Returns a `[key, message]` entry for each string. Plural keys end in `.one` or `.other`. */
function flattenMessages(node: object, prefix = ""): [string, string][] {
  return Object.entries(node).flatMap(([name, value]): [string, string][] =>
    typeof value === "string"
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

const ENGLISH_MESSAGES = Object.fromEntries(flattenMessages(en));

/** Returns the sorted placeholders, without `count` for a singular form, where it is optional. */
function getRequiredPlaceholders(key: string, message: string): string[] {
  const placeholders: string[] = message.match(PLACEHOLDER) ?? [];
  return placeholders.filter((name) => !(key.endsWith(".one") && name === "%{count}")).sort();
}

function countBoldMarkers(message: string): number {
  return message.split("**").length - 1;
}

describe.each(LANGUAGES)("%s messages", (language) => {
  const messages = MESSAGES[language];
  const entries = flattenMessages(messages);

  test("are not empty and have no leading or trailing whitespace", () => {
    expect(entries.filter(([, message]) => !message || message !== message.trim())).toEqual([]);
  });

  test("have balanced bold markers", () => {
    expect(
      entries.filter(([, message]) => /\*/.test(message.replace(/\*\*[^*]+\*\*/g, ""))),
    ).toEqual([]);
  });

  test("quote the settings button's label in the first download step", () => {
    const { ios, android, openSettings } = messages.voiceCheck;
    expect(ios.step1).toContain(`**${openSettings}**`);
    expect(android.step1).toContain(`**${openSettings}**`);
  });

  test("quote the menu path for account deletion in the privacy text", () => {
    expect(messages.privacy.deletion.body).toContain(
      `${messages.tabs.profile} › ${messages.profile.deleteAccount.label}`,
    );
  });
});

describe.each(TRANSLATED_LANGUAGES)("%s translation", (language) => {
  const entries = flattenMessages(MESSAGES[language]);

  test("has the same placeholders as English in each message", () => {
    const actual = entries.map(([key, message]) => [key, getRequiredPlaceholders(key, message)]);
    const expected = entries.map(([key]) => [
      key,
      getRequiredPlaceholders(key, ENGLISH_MESSAGES[key]),
    ]);
    expect(actual).toEqual(expected);
  });

  test("has bold text in the same messages as English", () => {
    const mismatches = entries.filter(
      ([key, message]) => message.includes("**") !== ENGLISH_MESSAGES[key].includes("**"),
    );
    expect(mismatches).toEqual([]);
  });

  test("has as many bold labels as English in each download step", () => {
    const mismatches = entries.filter(
      ([key, message]) =>
        key.startsWith("voiceCheck.") &&
        countBoldMarkers(message) !== countBoldMarkers(ENGLISH_MESSAGES[key]),
    );
    expect(mismatches).toEqual([]);
  });

  test.each(["Hou Lek", "XP"])("keeps the term %s", (term) => {
    const mismatches = entries.filter(
      ([key, message]) => ENGLISH_MESSAGES[key].includes(term) && !message.includes(term),
    );
    expect(mismatches).toEqual([]);
  });

  test("has a singular form wherever the English singular omits the count", () => {
    const expectedKeys = Object.keys(ENGLISH_MESSAGES).filter(
      (key) =>
        ENGLISH_MESSAGES[key.replace(/\.one$/, ".other")]?.includes("%{count}") &&
        !ENGLISH_MESSAGES[key].includes("%{count}"),
    );
    expect(entries.map(([key]) => key)).toEqual(expect.arrayContaining(expectedKeys));
  });

  test("equals English only in proper names and the XP amount", () => {
    const allowedKeys = ["common.xpAmount", ...PROPER_NAME_KEYS];
    const untranslatedEntries = entries.filter(
      ([key, message]) => message === ENGLISH_MESSAGES[key] && !allowedKeys.includes(key),
    );
    expect(untranslatedEntries).toEqual([]);
  });
});

test.each(["zh-Hant", "zh-Hans", "ja", "ko"] as const)(
  "%s has no all-ASCII message with words",
  (language) => {
    const asciiEntries = flattenMessages(MESSAGES[language]).filter(
      ([, message]) =>
        /^\p{ASCII}+$/u.test(message) && /[a-z]/.test(message.replace(PLACEHOLDER, "")),
    );
    expect(asciiEntries).toEqual([]);
  },
);

describe.each(LATIN_SCRIPT_LANGUAGES)("%s messages", (language) => {
  const { tabs, review, stats, search } = MESSAGES[language];

  test("have every plural form", () => {
    const keys = flattenMessages(MESSAGES[language]).map(([key]) => key);
    expect(keys.sort()).toEqual(Object.keys(ENGLISH_MESSAGES).sort());
  });

  test.each([
    ["tab labels", 11, Object.values(tabs)],
    ["grade labels", 8, Object.values(review.grade)],
    ["the search placeholder", 28, [search.placeholder]],
  ])("limit %s to %i characters", (_, maxLength, labels) => {
    expect(labels.filter((label) => label.length > maxLength)).toEqual([]);
  });

  test("limit statistic labels to two words", () => {
    expect(Object.values(stats).filter((label) => label.split(" ").length > 2)).toEqual([]);
  });
});
