import { expect, test } from "vitest";
import { importPack } from "../src/lib/content/importPack.js";
import { buildPack } from "./helpers/pack.js";
import { useTestServer } from "./helpers/testServer.js";

const { api, pool } = await useTestServer();

test("the health check answers when the database does", async () => {
  expect((await api.get("/health").expect(200)).body).toEqual({ status: "ok" });
});

test.each(["/unknown", "/%ff"])("%s is a not_found error", async (path) => {
  expect((await api.get(path).expect(404)).body.code).toBe("not_found");
});

test("responses have security headers and are not cached", async () => {
  const { headers } = await api.get("/health");
  expect(headers).toMatchObject({
    "cache-control": "no-store",
    "x-content-type-options": "nosniff",
    "strict-transport-security": expect.stringContaining("max-age"),
  });
  expect(headers).not.toHaveProperty("x-powered-by");
});

test("large responses are compressed", async () => {
  await importPack(pool, buildPack());
  const { headers } = await api.get("/content/phrases").set("Accept-Encoding", "gzip");
  expect(headers["content-encoding"]).toBe("gzip");
});

test("a browser on another origin may read Retry-After", async () => {
  const { headers } = await api.get("/health").set("Origin", "http://localhost:8081");
  expect(headers).toMatchObject({
    "access-control-allow-origin": "*",
    "access-control-expose-headers": "Retry-After",
  });
});

test("a statement that exceeds its timeout gives 503", async () => {
  const lockHolder = await pool.connect();
  await lockHolder.query(
    "BEGIN; SET LOCAL idle_in_transaction_session_timeout = 0; LOCK content_versions",
  );
  const response = await api.get("/content/version");
  await lockHolder.query("ROLLBACK");
  lockHolder.release();
  expect([response.status, response.body.code]).toEqual([503, "service_unavailable"]);
});
