import { expect, test } from "vitest";
import { DEFAULT_RATE_LIMITS, getNetworkKey } from "../src/lib/auth/rateLimiter.js";
import { createEmail } from "./helpers/client.js";
import { useTestServer } from "./helpers/testServer.js";

const server = await useTestServer({ rateLimits: DEFAULT_RATE_LIMITS, trustedProxyCount: 1 });

const postCodeRequest = (email: string, forwardedFor = "192.0.2.1") =>
  server.api.post("/auth/code/request").set("X-Forwarded-For", forwardedFor).send({ email });

async function exhaustIpLimit() {
  for (let count = 0; count < 200; count++) await postCodeRequest(createEmail()).expect(204);
}

test("the sixth code for an address is refused with Retry-After, from any IP", async () => {
  for (let count = 0; count < 5; count++) await postCodeRequest("ada@example.com").expect(204);
  const response = await postCodeRequest("ADA@example.com", "192.0.2.2").expect(429);
  expect(response.body.code).toBe("rate_limited");
  expect(response.headers["retry-after"]).toMatch(/^[1-9]\d{0,2}$/);
});

test("an address gets twenty codes a day", async () => {
  const statuses = [];
  for (let count = 0; count < 21; count++) {
    await server.pool.query("UPDATE rate_limits SET expire = 0 WHERE key LIKE 'codesPerEmail:%'");
    statuses.push((await postCodeRequest("ada@example.com")).status);
  }
  expect(statuses).toEqual([...Array(20).fill(204), 429]);
});

test("a class of 40 behind one IP signs in, each with a resend", async () => {
  const users = await Promise.all(
    Array.from({ length: 40 }, createEmail).map(async (email) => {
      await server.requestCode(email);
      return server.signIn(email);
    }),
  );
  expect(new Set(users.map((user) => user.id)).size).toBe(40);
});

test("the IP limit applies to the address that the trusted proxy saw", async () => {
  await exhaustIpLimit();
  expect((await postCodeRequest(createEmail(), "192.0.2.9, 192.0.2.1")).status).toBe(429);
  expect((await postCodeRequest(createEmail(), "192.0.2.2")).status).toBe(204);
});

test("verifications from one IP are limited", async () => {
  await server.verifyCode(createEmail(), "000000").expect(401);
  await server.pool.query("UPDATE rate_limits SET points = 600");
  expect((await server.verifyCode(createEmail(), "000000")).body.code).toBe("rate_limited");
});

test("IPv6 addresses of one /64 network share a key", () => {
  expect(getNetworkKey("2001:db8:0:1::1")).toBe(getNetworkKey("2001:db8:0:1:ffff::2"));
  expect(getNetworkKey("2001:db8:0:1::1")).not.toBe(getNetworkKey("2001:db8:0:2::1"));
});

test("an IPv4-mapped address has the key of its IPv4 address", () => {
  expect(getNetworkKey("::ffff:192.0.2.1")).toBe("192.0.2.1");
});
