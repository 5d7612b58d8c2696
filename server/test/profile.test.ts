import { describe, expect, test } from "vitest";
import { OPERATIONS } from "../scripts/openApiDocument.js";
import { buildEvent, buildOneOfEach, buildReviewItem, EMPTY_LISTS } from "./helpers/records.js";
import { useTestServer } from "./helpers/testServer.js";

const server = await useTestServer();
const { signIn } = server;

describe("updating", () => {
  test("changes only the given fields, and other devices pull them", async () => {
    const phone = await signIn();
    await phone.api.put("/profile").send({ displayName: " 陳大文 ", dailyGoal: 50 }).expect(200);
    await phone.api.put("/profile").send({ uiLanguage: "pt", speechRate: 0.55 }).expect(200);
    const { profile } = await (await signIn(phone.email)).pull();
    expect(profile).toMatchObject({
      displayName: "陳大文",
      dailyGoal: 50,
      uiLanguage: "pt",
      speechRate: 0.55,
    });
  });

  test.each([
    ["ab", "display_name_invalid"],
    ["屌你老母", "display_name_blocked"],
  ])("refuses the name %s with 422 and saves nothing", async (displayName, code) => {
    const user = await signIn();
    const { body } = await user.api
      .put("/profile")
      .send({ displayName, dailyGoal: 100 })
      .expect(422);
    expect(body.code).toBe(code);
    expect(await user.getProfile()).toMatchObject({ displayName: null, dailyGoal: 20 });
  });

  test.each([
    ["dailyGoal", 30],
    ["speechRate", 1.1],
    ["uiLanguage", "fr"],
    ["displayName", null],
  ])("refuses an invalid %s by name", async (field, value) => {
    const user = await signIn();
    const { body } = await user.api
      .put("/profile")
      .send({ [field]: value })
      .expect(422);
    expect(body.message).toMatch(new RegExp(`^${field}: `));
  });

  test("ignores fields that the user may not set", async () => {
    const user = await signIn();
    const { body } = await user.api.put("/profile").send({ totalXp: 999, email: "a@example.com" });
    expect(body).toMatchObject({ totalXp: 0, email: user.email });
  });

  test("gives a name to one of several users who ask for it at once", async () => {
    const responses = await Promise.all(
      ["Ada Wong", "ADA WONG", "Ａｄａ　Ｗｏｎｇ"].map(async (name) =>
        (await signIn()).setName(name),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect(responses.find(({ status }) => status === 409)!.body.code).toBe("display_name_taken");
  });

  test("lets a user change the case of their own name", async () => {
    const user = await signIn();
    await user.setName("ada");
    expect((await user.setName("Ada")).body.displayName).toBe("Ada");
  });
});

describe("deleting the account", () => {
  test("removes every row of the user, the address and a pending code", async () => {
    const user = await signIn();
    await user.setName("Ada Wong");
    await user.push(buildOneOfEach());
    await server.requestCode(user.email);
    await user.api.delete("/account").expect(204);

    expect(await server.dumpRows()).not.toMatch(new RegExp(`${user.id}|${user.email}|Ada Wong`));
    expect((await server.pool.query("SELECT FROM sign_in_codes")).rowCount).toBe(0);
  });

  test("tells another device so, whose push cannot bring it back", async () => {
    const phone = await signIn();
    const tablet = await signIn(phone.email);
    await phone.api.delete("/account").expect(204);

    const push = await tablet.api.post("/sync/push").send(buildOneOfEach()).expect(401);
    expect(push.body.code).toBe("account_deleted");
    expect((await server.refresh(tablet.refreshToken)).body.code).toBe("account_deleted");
  });

  test("leaves no rows when pushes run beside it", async () => {
    const user = await signIn();
    const push = () => user.api.post("/sync/push").send(buildOneOfEach());
    const responses = await Promise.all([
      push(),
      push(),
      user.api.delete("/account"),
      push(),
      push(),
    ]);
    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await server.dumpRows()).not.toContain(user.id);
  });

  test("lets the address start again with an empty account that old tokens cannot reach", async () => {
    const deletedUser = await signIn();
    await deletedUser.push(buildOneOfEach());
    await deletedUser.api.delete("/account");
    const newUser = await signIn(deletedUser.email);

    expect(await newUser.pull()).toMatchObject({ ...EMPTY_LISTS, profile: { totalXp: 0 } });
    expect((await deletedUser.api.get("/profile")).body.code).toBe("account_deleted");
  });
});

describe("isolation", () => {
  test.each(OPERATIONS.filter((operation) => operation.requiresSignIn))(
    "$method $path needs an access token",
    async ({ method, path }) => {
      const { body } = await server.api[method as "get"](path).expect(401);
      expect(body.code).toBe("access_token_invalid");
    },
  );

  test("a user cannot pull another's records", async () => {
    const [owner, otherUser] = [await signIn(), await signIn()];
    await owner.push(buildOneOfEach());
    const { body } = await otherUser.api.get("/sync/pull").query({ since: "0", userId: owner.id });
    expect(body).toMatchObject({ ...EMPTY_LISTS, profile: { id: otherUser.id, lessonCount: 0 } });
  });

  test("no request of a user changes another's data, even with the same ids", async () => {
    const [owner, otherUser] = [await signIn(), await signIn()];
    const records = buildOneOfEach();
    await owner.push(records);
    const before = await owner.pull();

    const userId = owner.id;
    await otherUser.push({
      ...records,
      xpEvents: [buildEvent("review", undefined, { id: records.xpEvents[0]!.id, userId })],
      reviewItems: [buildReviewItem({ lapses: 9, updatedAt: "2026-03-11T11:00:00.000Z", userId })],
    });
    await otherUser.push(records);
    await otherUser.api.put("/profile").send({ id: userId, userId, dailyGoal: 100 }).expect(200);
    await otherUser.api.delete("/account").query({ userId }).expect(204);

    expect(await owner.pull()).toEqual(before);
  });
});
