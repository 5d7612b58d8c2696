import { normalizeCode, normalizeEmail } from "./signIn";

test.each([" Ada@Example.COM ", "ａｄａ＠ｅｘａｍｐｌｅ．ｃｏｍ　"])(
  "the address %j is normalized",
  (email) => {
    expect(normalizeEmail(email)).toBe("ada@example.com");
  },
);

test.each(["042 137", "042-137\n", "０４２　１３７"])("the code %j is normalized", (code) => {
  expect(normalizeCode(code)).toBe("042137");
});
