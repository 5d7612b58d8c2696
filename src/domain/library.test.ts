import {
  createCategory,
  createLessonPhrases,
  createLibrary,
  createLocalizedText,
  createPhrase,
} from "../../test/domainFactories";
import type { Phrase } from "./content";
import { buildLibrary, findLesson, findPhrases, findPhrasesWithCharacter } from "./library";

const LIBRARY = createLibrary();

function listIds(phrases: Phrase[]) {
  return phrases.map(({ id }) => id);
}

test("phrases are in teaching order, whatever the order of the pack", () => {
  const library = buildLibrary({
    version: 1,
    checksum: "",
    categories: [createCategory("work", 2), createCategory("food", 1)],
    phrases: [...LIBRARY.phrases].reverse(),
  });
  expect(listIds(library.phrases)).toEqual(listIds(LIBRARY.phrases));
});

test("a category without phrases is hidden", () => {
  const { categories } = createLibrary(createLessonPhrases("work", 0));
  expect(categories.map(({ id }) => id)).toEqual(["work"]);
});

test("a lesson keeps its index and title when an earlier lesson is removed", () => {
  const lessonTitles = ["Rice", "Tea"].map(createLocalizedText);
  const library = buildLibrary({
    version: 1,
    checksum: "",
    categories: [{ ...createCategory("food", 1), lessonTitles }],
    phrases: createLessonPhrases("food", 1),
  });
  expect(findLesson(library, { categoryId: "food", lessonIndex: 1 })?.title?.en).toBe("Tea");
});

test.each([
  { categoryId: "food", lessonIndex: 3 },
  { categoryId: "removed", lessonIndex: 0 },
])("findLesson finds nothing for %j", (reference) => {
  expect(findLesson(LIBRARY, reference)).toBeUndefined();
});

test("findPhrases keeps the given order and skips unknown ids", () => {
  const phrases = findPhrases(LIBRARY, ["work-0-1", "removed", "food-0-0"]);
  expect(listIds(phrases)).toEqual(["work-0-1", "food-0-0"]);
});

test("findPhrasesWithCharacter returns the shortest match first", () => {
  const library = createLibrary(
    ["𨋢壞咗", "搭車", "搭𨋢"].map((hanzi) => createPhrase(hanzi, { hanzi })),
  );
  expect(listIds(findPhrasesWithCharacter(library, "𨋢"))).toEqual(["搭𨋢", "𨋢壞咗"]);
});
