import { expect, test } from "vitest";
import { signAccessToken } from "../src/lib/auth/tokens.js";
import { purgeExpiredRows } from "../src/lib/purge.js";
import { DAY_MS, MINUTE_MS } from "../src/lib/time.js";
import { createUserClient } from "./helpers/client.js";
import { useTestServer } from "./helpers/testServer.js";

const server = await useTestServer();
const { api, refresh, signIn } = server;

test("an access token expires after 15 minutes", async () => {
  const user = await signIn();
  server.advanceTime(15 * MINUTE_MS);
  expect((await user.api.get("/profile").expect(401)).body.code).toBe("access_token_expired");
});

test("an access token signed with another key is invalid", async () => {
  const user = await signIn();
  const { rows } = await server.pool.query("SELECT id FROM sessions");
  const claims = { userId: user.id, sessionId: rows[0].id };
  const token = await signAccessToken("x".repeat(32), claims, server.services.getCurrentTime());
  const { body } = await api.get("/profile").auth(token, { type: "bearer" });
  expect(body.code).toBe("access_token_invalid");
});

test("a refresh gives a new refresh token and a working access token", async () => {
  const user = await signIn();
  server.advanceTime(DAY_MS);
  const { body } = await refresh(user.refreshToken).expect(200);
  expect(body.refreshToken).not.toBe(user.refreshToken);
  expect((await createUserClient(server.baseUrl, body).getProfile()).id).toBe(user.id);
});

test("a refresh whose response was lost can be repeated days later", async () => {
  const user = await signIn();
  await refresh(user.refreshToken).expect(200);
  server.advanceTime(10 * DAY_MS);
  const { body } = await refresh(user.refreshToken).expect(200);
  expect((await refresh(body.refreshToken)).status).toBe(200);
});

test("parallel refreshes give the same successor", async () => {
  const user = await signIn();
  const responses = await Promise.all([1, 2, 3].map(() => refresh(user.refreshToken).expect(200)));
  expect(new Set(responses.map(({ body }) => body.refreshToken)).size).toBe(1);
});

test("a refresh token is invalid once its successor has been used", async () => {
  const user = await signIn();
  await refresh((await refresh(user.refreshToken)).body.refreshToken).expect(200);
  expect((await refresh(user.refreshToken)).body.code).toBe("refresh_token_invalid");
});

test("a refresh token expires after 180 days without use", async () => {
  const user = await signIn();
  server.advanceTime(180 * DAY_MS);
  expect((await refresh(user.refreshToken)).body.code).toBe("refresh_token_invalid");
});

test("a refresh token with another user's id is invalid", async () => {
  const [user, otherUser] = [await signIn(), await signIn()];
  const { body } = await refresh(user.refreshToken.replace(user.id, otherUser.id));
  expect(body.code).toBe("refresh_token_invalid");
});

test("refresh tokens are stored only as hashes", async () => {
  const [, nonce] = (await signIn()).refreshToken.split(".");
  expect(await server.dumpRows()).not.toContain(nonce);
});

test("logging out invalidates both tokens of that device only", async () => {
  const phone = await signIn();
  const tablet = await signIn(phone.email);
  await api.post("/auth/logout").send({ refreshToken: phone.refreshToken }).expect(204);

  expect((await phone.api.get("/profile")).body.code).toBe("access_token_invalid");
  expect((await refresh(phone.refreshToken)).body.code).toBe("refresh_token_invalid");
  expect((await tablet.getProfile()).id).toBe(phone.id);
});

test("logging out with an unknown token succeeds", async () => {
  expect((await api.post("/auth/logout").send({ refreshToken: "unknown" })).status).toBe(204);
});

test("the purge deletes expired sessions and keeps live ones", async () => {
  await signIn();
  server.advanceTime(180 * DAY_MS);
  const liveUser = await signIn();
  await purgeExpiredRows(server.pool, server.services.getCurrentTime());
  expect((await server.pool.query("SELECT user_id FROM sessions")).rows).toEqual([
    { user_id: liveUser.id },
  ]);
});
