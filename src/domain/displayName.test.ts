import { getDisplayNameProblem, normalizeDisplayName } from "./displayName";

test.each(["陳大文", "João", "지민아", "ada_99", "Mei-Ling Chan", "𨋢".repeat(20)])(
  "%j is valid",
  (name) => {
    expect(getDisplayNameProblem(name)).toBeNull();
  },
);

test.each([
  ["ab", "tooShort"],
  ["  ab  ", "tooShort"],
  ["e\u0301a", "tooShort"],
  ["搭𨋢", "tooShort"],
  ["a".repeat(21), "tooLong"],
  ["ada!", "invalidCharacter"],
  ["ada😀", "invalidCharacter"],
  ["\u3164\u3164\u3164", "invalidCharacter"],
])("%j is %s", (name, problem) => {
  expect(getDisplayNameProblem(name)).toBe(problem);
});

test("a name is trimmed and composed, with single half-width spaces", () => {
  expect(normalizeDisplayName(" Joa\u0303o　 Silva＿2 ")).toBe("João Silva_2");
});
