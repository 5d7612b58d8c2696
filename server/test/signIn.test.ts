import { expect, test } from "vitest";
import { MINUTE_MS } from "../src/lib/time.js";
import { START_TIME } from "./helpers/records.js";
import { useTestServer } from "./helpers/testServer.js";

const server = await useTestServer();
const { api, requestCode, verifyCode } = server;
const EMAIL = "ada@example.com";

const getWrongCode = (code: string) => (code === "000000" ? "000001" : "000000");

test("a first sign-in creates an account with the defaults and the requested language", async () => {
  const { body } = await verifyCode(EMAIL, await requestCode(EMAIL, "ja")).expect(200);
  expect(body.user).toEqual({
    id: expect.any(String),
    email: EMAIL,
    displayName: null,
    uiLanguage: "ja",
    dailyGoal: 20,
    speechRate: 0.9,
    totalXp: 0,
    weeklyXp: 0,
    weekStart: "2026-03-09",
    lessonCount: 0,
    createdAt: START_TIME,
  });
});

test("a later sign-in keeps the account and its language", async () => {
  const { id } = await server.signIn(EMAIL);
  const { body } = await verifyCode(EMAIL, await requestCode(EMAIL, "ko"));
  expect(body.user).toMatchObject({ id, uiLanguage: "en" });
});

test.each(["  Ada@Example.COM ", "ａｄａ＠ｅｘａｍｐｌｅ．ｃｏｍ"])(
  "%s is the same address",
  async (typedEmail) => {
    const { body } = await verifyCode(typedEmail, await requestCode(EMAIL)).expect(200);
    expect(body.user.email).toBe(EMAIL);
  },
);

test("a code typed with spaces and full-width digits works", async () => {
  const code = await requestCode(EMAIL);
  const fullWidth = code.replace(/\d/g, (digit) => String.fromCharCode(0xff10 + Number(digit)));
  const response = await verifyCode(EMAIL, ` ${fullWidth.slice(0, 3)}\u3000${code.slice(3)} `);
  expect(response.status).toBe(200);
});

test.each(["", "ada", "ada@example", "a@b.co, c@d.co", "a@b.co\r\nBcc: c@d.co"])(
  "the address %j is refused by field name",
  async (email) => {
    const { body } = await api.post("/auth/code/request").send({ email }).expect(422);
    expect(body.message).toMatch(/^email: /);
  },
);

test("a wrong code is refused", async () => {
  const { body } = await verifyCode(EMAIL, getWrongCode(await requestCode(EMAIL))).expect(401);
  expect(body.code).toBe("code_incorrect");
});

test("the code of one address does not sign in another", async () => {
  const response = await verifyCode("grace@example.com", await requestCode(EMAIL));
  expect(response.status).toBe(401);
});

test("a code works until ten minutes have passed", async () => {
  const code = await requestCode(EMAIL);
  server.advanceTime(10 * MINUTE_MS - 1);
  expect((await verifyCode(EMAIL, code)).status).toBe(200);
});

test("a code expires after ten minutes", async () => {
  const code = await requestCode(EMAIL);
  server.advanceTime(10 * MINUTE_MS);
  expect((await verifyCode(EMAIL, code)).body.code).toBe("code_expired");
});

test("a code works once, also for parallel requests", async () => {
  const code = await requestCode(EMAIL);
  const responses = await Promise.all([1, 2, 3, 4].map(() => verifyCode(EMAIL, code)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
});

test("the fifth attempt can succeed", async () => {
  const code = await requestCode(EMAIL);
  for (let attempt = 1; attempt <= 4; attempt++) await verifyCode(EMAIL, getWrongCode(code));
  expect((await verifyCode(EMAIL, code)).status).toBe(200);
});

test("thirty parallel guesses get five attempts and lock the code", async () => {
  const code = await requestCode(EMAIL);
  const responses = await Promise.all(
    Array.from({ length: 30 }, () => verifyCode(EMAIL, getWrongCode(code))),
  );
  expect(responses.filter(({ body }) => body.code === "code_incorrect")).toHaveLength(5);
  expect((await verifyCode(EMAIL, code)).body.code).toBe("too_many_attempts");
});

test("a new code replaces a locked one", async () => {
  const lockedCode = await requestCode(EMAIL);
  for (let attempt = 1; attempt <= 6; attempt++) await verifyCode(EMAIL, getWrongCode(lockedCode));
  expect((await verifyCode(EMAIL, await requestCode(EMAIL))).status).toBe(200);
});

test("a pending code and its address are stored only as hashes", async () => {
  const code = await requestCode(EMAIL);
  expect(await server.dumpRows()).not.toMatch(new RegExp(`\\b${code}\\b|${EMAIL}`));
});

test("logs hold no address, code or token", async () => {
  const code = await requestCode(EMAIL);
  const { body } = await verifyCode(EMAIL, code);
  await api.get(`/profile?email=${EMAIL}`).auth(body.accessToken, { type: "bearer" });
  await server.refresh(body.refreshToken);
  await api.post("/auth/code/request").type("json").send(`{"email": "${EMAIL}"`);

  const log = server.logLines.join("");
  expect(log).toContain('"path":"/auth/code/verify"');
  for (const secret of [EMAIL, `"${code}"`, body.accessToken, body.refreshToken, "127.0.0.1"]) {
    expect(log).not.toContain(secret);
  }
});
