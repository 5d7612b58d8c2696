import { expect, test } from "vitest";
import { foldName, parseDisplayName } from "../src/lib/profile/displayName.js";

const expectError = (name: string, code: string) =>
  expect(() => parseDisplayName(name)).toThrow(expect.objectContaining({ code }));

test.each(["陳大文", "João", "지민아", "さくら", "a_b-c 9", "नमस्ते", "สมศักดิ์", "𨋢".repeat(20)])(
  "%s is valid",
  (name) => expect(parseDisplayName(name)).toBe(name),
);

test.each([
  ["  Ada\u3000\u3000Wong ", "Ada Wong"],
  ["Joa\u0303o", "João"],
  ["ada＿wong－1", "ada_wong-1"],
])("%j is stored as %s", (input, expected) => expect(parseDisplayName(input)).toBe(expected));

test.each([
  "ab",
  " ab ",
  "𨋢𨋢",
  "e\u0301e\u0301",
  "a".repeat(21),
  "ada!",
  "ada😀",
  "a\nb c",
  "ad\0a",
  "ad\ud800",
  "\u3164\u3164\u3164",
  "ad\u200ba",
  "\u0301ada",
])("%j is invalid", (name) => expectError(name, "display_name_invalid"));

test.each([
  "fuck you",
  "FuCkEr",
  "f_u_c_k",
  "ｆｕｃｋ",
  "fuk u",
  "sh1t",
  "BigShit",
  "shit99",
  "a55hole",
  "bitch",
  "cunt",
  "Admin",
  "puta madre",
  "hijo de puta",
  "diu lei",
  "s h i t",
  "Cabrón",
  "Caralho",
  "porra",
  "屌你老母",
  "仆 街 仔",
  "冚家鏟",
  "DLLM",
  "on9仔",
  "傻逼123",
  "他妈的",
  "死ねよ",
  "ﾁﾝｺ123",
  "씨발놈",
  "개새끼",
])("%s is blocked", (name) => expectError(name, "display_name_blocked"));

test.each([
  "Cassandra",
  "Scunthorpe",
  "Dickson",
  "Dick Lee",
  "Fuk Wah",
  "Chan Fuk",
  "Fukuda",
  "Yamashita",
  "Hancock",
  "Assunção",
  "Analía",
  "Fagner",
  "Tito",
  "Georgy",
  "Kike",
  "Essex",
  "Montenegro",
  "Nigel",
  "Nigeria",
  "Computadora",
  "Jason99",
  "Jason 99",
  "Ana L",
  "Mari Conceição",
  "Bich Ngoc",
  "Claudiu Leite",
  "Room 455",
  "Fu Ming",
  "Andy Fu",
  "Siriporn",
  "Nazir",
  "Kafka",
  "Jeff K",
  "Pornchai",
  "鳩山太郎",
  "パチンコ好き",
  "大阪シネマ",
])("%s is not blocked", (name) => expect(parseDisplayName(name)).toBe(name));

test.each([
  ["ADA", "ada"],
  ["Ａｄａ", "ada"],
  ["STRASSE", "Straße"],
  ["STRAẞE", "strasse"],
  ["ΟΔΟΣ", "οδοσ"],
  ["ｻｸﾗ", "サクラ"],
])("%s and %s are the same name", (first, second) =>
  expect(foldName(first)).toBe(foldName(second)),
);
