import { randomUUID } from "node:crypto";
import { createApiClient } from "../../src/api/client";
import { getDisplayNameProblem, normalizeDisplayName } from "../../src/domain/displayName";
import { BACKENDS, createApiAccount, expectRefusal, signInDirectly } from "./helpers";

describe.each(BACKENDS)("the account contract of $name", ({ startBackend }) => {
  let api;
  let client;
  beforeAll(async () => {
    api = await startBackend();
    client = createApiClient(api.url, api.fetch);
  });
  afterAll(() => api?.stopServer());

  const createAccount = (displayName?: string) => createApiAccount(api, displayName);

  async function requestCode(uiLanguage = "en") {
    const email = `${randomUUID()}@example.com`;
    await client.requestCode(email, uiLanguage);
    const code = await api.getSignInCode(email);
    return { email, code, wrongCode: code === "000000" ? "000001" : "000000" };
  }

  describe("sign-in", () => {
    test("the first sign-in creates an empty profile in the requested language", async () => {
      const { email, code } = await requestCode("ja");
      expect((await client.verifyCode(email, code)).user).toEqual({
        id: expect.any(String),
        email,
        displayName: null,
        uiLanguage: "ja",
        dailyGoal: 20,
        speechRate: 0.9,
        totalXp: 0,
        weeklyXp: 0,
        weekStart: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
        lessonCount: 0,
        createdAt: expect.any(String),
      });
    });

    test("an address in another case reaches the same account", async () => {
      const { user } = await createAccount();
      expect((await signInDirectly(api, ` ${user.email.toUpperCase()} `)).user.id).toBe(user.id);
    });

    test("an invalid address is refused", () =>
      expectRefusal(client.requestCode("ada@", "en"), "invalid_request"));

    test("a code works once", async () => {
      const { email, code } = await requestCode();
      await client.verifyCode(email, code);
      await expectRefusal(client.verifyCode(email, code), "code_expired");
    });

    test("five wrong attempts lock a code", async () => {
      const { email, code, wrongCode } = await requestCode();
      for (let attempt = 0; attempt < 5; attempt++) {
        await expectRefusal(client.verifyCode(email, wrongCode), "code_incorrect");
      }
      await expectRefusal(client.verifyCode(email, code), "too_many_attempts");
    });

    test("a refresh token works until its successor is used", async () => {
      const { refreshToken } = await createAccount();
      await client.refreshTokens(refreshToken);
      const successor = await client.refreshTokens(refreshToken);
      await client.refreshTokens(successor.refreshToken);
      await expectRefusal(client.refreshTokens(refreshToken), "refresh_token_invalid");
    });

    test("logout invalidates both tokens", async () => {
      const account = await createAccount();
      await client.logOut(account.refreshToken);
      await expectRefusal(account.pull(), "access_token_invalid");
      await expectRefusal(client.refreshTokens(account.refreshToken), "refresh_token_invalid");
    });

    test("the tokens of a deleted account answer account_deleted", async () => {
      const account = await createAccount();
      await client.deleteAccount(account.accessToken);
      await expectRefusal(account.push({ xpEvents: [] }), "account_deleted");
      await expectRefusal(client.refreshTokens(account.refreshToken), "account_deleted");
    });
  });

  describe("profile", () => {
    test.each([
      "陳大文",
      "João",
      "지민아",
      "Cassandra",
      "Scunthorpe",
      "สมชาย ใจดี",
      " Mei　 Ling＿2 ",
      "𨋢".repeat(20),
    ])("the display name %j is valid, and stored as the app normalizes it", async (name) => {
      const profile = await (await createAccount()).updateProfile({ displayName: name });
      expect(profile.displayName).toBe(normalizeDisplayName(name));
      expect(getDisplayNameProblem(name)).toBeNull();
    });

    test.each(["ab", " ab ", "a".repeat(21), "ada!", "ada😀", "a\tda", "\u3164\u3164\u3164"])(
      "the display name %j is invalid, as the app predicts",
      async (displayName) => {
        const account = await createAccount();
        await expectRefusal(account.updateProfile({ displayName }), "display_name_invalid");
        expect(getDisplayNameProblem(displayName)).not.toBeNull();
      },
    );

    test.each(["fuck you", "你仆街"])("the display name %j is blocked", async (displayName) =>
      expectRefusal((await createAccount()).updateProfile({ displayName }), "display_name_blocked"),
    );

    test("display names are unique after NFKC and case folding", async () => {
      await createAccount("Straße");
      const update = (await createAccount()).updateProfile({ displayName: "ＳＴＲＡＳＳＥ" });
      await expectRefusal(update, "display_name_taken");
    });

    test("an update changes only the given settings", async () => {
      const account = await createAccount();
      await account.updateProfile({ dailyGoal: 50 });
      await account.updateProfile({ speechRate: 0.7 });
      expect((await account.pull()).profile).toMatchObject({ dailyGoal: 50, speechRate: 0.7 });
    });

    test("an invalid setting is refused", async () =>
      expectRefusal((await createAccount()).updateProfile({ dailyGoal: 7 }), "invalid_request"));
  });
});
