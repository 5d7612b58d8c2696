import { gzipSync } from "node:zlib";
import fc from "fast-check";
import { beforeEach, describe, expect, test } from "vitest";
import { listErrorCodes, OPERATIONS } from "../scripts/openApiDocument.js";
import type { UserClient } from "./helpers/client.js";
import {
  buildAchievement,
  buildBookmark,
  buildEvent,
  buildEvents,
  buildLesson,
  buildOneOfEach,
  buildReviewItem,
} from "./helpers/records.js";
import { useTestServer } from "./helpers/testServer.js";

const server = await useTestServer();
let user: UserClient;
beforeEach(async () => void (user = await server.signIn()));

const EDGE_VALUES: unknown[] = [
  ...[
    "",
    " ",
    "\0",
    "a\0b",
    "\ud800",
    "abc\udfff",
    "'; DROP TABLE users; --",
    "__proto__",
    "a".repeat(3000),
  ],
  ...[
    "2026-02-30",
    "0000-01-01",
    "9999-12-31",
    "2026-02-30T00:00:00Z",
    "0000-01-01T00:00:00Z",
    "infinity",
  ],
  ...[
    "9999-12-31T23:59:59Z",
    "2026-03-11T10:00:00+23:59",
    "2026-03-11T23:59:60Z",
    "2026-03-11T10:00Z",
  ],
  ...[
    "1900-01-01T00:00:00Z",
    "2026-03-11T10:00:00.999999-14:59",
    `2026-03-11T10:00:00.${"9".repeat(500)}Z`,
    "2999-12-31T23:59:59.999999999Z",
    "99999999999999999999",
    "-1",
    "1e3",
  ],
  ...[
    -1,
    0,
    1.5,
    32_768,
    1_000_000,
    2 ** 31,
    2 ** 53,
    1e308,
    5e-324,
    null,
    true,
    [],
    {},
    [[]],
    { toString: 1 },
  ],
];

const VALID_BODIES: Record<string, object> = {
  requestCode: { email: "ada@example.com", uiLanguage: "en" },
  verifyCode: { email: "ada@example.com", code: "123456" },
  refreshTokens: { refreshToken: "a.b.c" },
  logOut: { refreshToken: "a.b.c" },
  updateProfile: { displayName: "Ada", uiLanguage: "en", dailyGoal: 20, speechRate: 0.9 },
  pushRecords: buildOneOfEach(),
};

const anyValue = fc.oneof(
  fc.constantFrom(...EDGE_VALUES),
  fc.string({ unit: "binary" }),
  fc.jsonValue(),
);

/** Replaces one value, at any depth, of `valid`. */
function corruptValue(valid: unknown): fc.Arbitrary<unknown> {
  if (typeof valid !== "object" || valid === null) return anyValue;
  const corruptedChild = fc
    .constantFrom(...Object.entries(valid))
    .chain(([key, child]) =>
      corruptValue(child).map((value) => Object.assign(structuredClone(valid), { [key]: value })),
    );
  return fc.oneof({ arbitrary: corruptedChild, weight: 9 }, { arbitrary: anyValue, weight: 1 });
}

describe.each(OPERATIONS)("$method $path", (operation) => {
  const createRequest = (query = "") =>
    user.api[operation.method as "post"](`${operation.path}?${query}`);

  function expectDocumentedResponse({ status, body }: { status: number; body: { code?: string } }) {
    expect(status).toBeLessThan(500);
    if (status >= 400) expect(listErrorCodes(operation)).toContain(body.code);
    else expect(operation.response?.safeParse(body).error).toBeUndefined();
  }

  test("answers as documented for any query", async () => {
    const value = fc.oneof(
      anyValue.map((value) =>
        new URLSearchParams({ v: typeof value === "string" ? value : JSON.stringify(value) })
          .toString()
          .slice(2),
      ),
      fc.constantFrom("%", "%ff%fe", "%ed%a0%80", "weekly", "0"),
    );
    const name = fc.constantFrom("since", "period", "since[]", "period[a]", "__proto__");
    const query = fc
      .array(fc.tuple(name, value), { maxLength: 3 })
      .map((pairs) => pairs.map((pair) => pair.join("=")).join("&"));
    const property = fc.asyncProperty(query, async (text) =>
      expectDocumentedResponse(await createRequest(text)),
    );
    await fc.assert(property, { numRuns: operation.query ? 150 : 15 });
  });

  test("answers as documented for any body", async () => {
    const body = fc.oneof(
      {
        arbitrary: corruptValue(VALID_BODIES[operation.operationId]).map((value) =>
          JSON.stringify(value),
        ),
        weight: 9,
      },
      { arbitrary: fc.string({ unit: "binary" }), weight: 1 },
    );
    const property = fc.asyncProperty(body, async (text) =>
      expectDocumentedResponse(await createRequest().type("json").send(text)),
    );
    await fc.assert(property, { numRuns: operation.body ? 200 : 15 });
  });

  test("answers as documented for any Authorization header", async () => {
    const property = fc.asyncProperty(fc.string(), async (token) =>
      expectDocumentedResponse(await createRequest().set("Authorization", `Bearer ${token}`)),
    );
    await fc.assert(property, { numRuns: 15 });
  });
});

test.each(Object.entries(buildOneOfEach()))(
  "each edge value in each field of %s is stored or rejected",
  async (type, [record]) => {
    for (const field of Object.keys(record!)) {
      for (const value of EDGE_VALUES) await user.push({ [type]: [{ ...record, [field]: value }] });
    }
    const pull = OPERATIONS.find(({ path }) => path === "/sync/pull")!;
    expect(pull.response!.safeParse(await user.pull()).error).toBeUndefined();
  },
);

describe("size limits", () => {
  const postPush = () => user.api.post("/sync/push").type("json");

  test("the largest valid push is accepted", async () => {
    const buildList = (build: (overrides: object) => object, field: string) =>
      Array.from({ length: 500 }, (_, index) =>
        build({ [field]: String(index).padStart(64, "x") }),
      );
    const { rejectedRecords } = await user.push({
      xpEvents: buildEvents(500),
      reviewItems: buildList(buildReviewItem, "phraseId"),
      lessonProgress: buildList(buildLesson, "categoryId"),
      achievements: buildList(buildAchievement, "achievementId"),
      bookmarks: buildList(buildBookmark, "phraseId"),
    });
    expect(rejectedRecords).toEqual([]);
  });

  test("a list of 501 records is refused by name", async () => {
    const { body } = await postPush()
      .send({ xpEvents: buildEvents(501) })
      .expect(422);
    expect(body.message).toMatch(/^xpEvents: .*500/);
  });

  test("an unknown list is refused rather than acknowledged", async () => {
    const { body } = await postPush()
      .send({ xpEvent: [buildEvent()] })
      .expect(422);
    expect(body.message).toContain("xpEvent");
  });

  test("a push over 1 MiB is refused with the limit", async () => {
    const { body } = await postPush()
      .send({ xpEvents: ["x".repeat(1024 * 1024)] })
      .expect(413);
    expect(body).toEqual({
      code: "payload_too_large",
      message: expect.stringContaining("1048576"),
    });
  });

  test("the limit applies after decompression", async () => {
    const response = await postPush()
      .set("Content-Encoding", "gzip")
      .serialize((bytes) => bytes)
      .send(gzipSync(" ".repeat(5_000_000)));
    expect(response.status).toBe(413);
  });

  test("any other body over 4 KiB is refused", async () => {
    const response = await server.api.post("/auth/code/request").send({ email: "a".repeat(4096) });
    expect(response.status).toBe(413);
  });

  test("a record nested 200,000 deep is rejected", async () => {
    const nested = "[".repeat(200_000) + "]".repeat(200_000);
    const { body } = await postPush().send(`{"xpEvents": [{"id": ${nested}}]}`).expect(200);
    expect(body.rejectedRecords).toMatchObject([{ type: "xpEvents", id: "" }]);
  });
});

test.each([
  ["Content-Type", "application/json; charset=koi8-r"],
  ["Content-Encoding", "gzip"],
  ["Content-Encoding", "unknown"],
])("a body that does not match %s: %s is malformed", async (header, value) => {
  const { body } = await server.api
    .post("/auth/refresh")
    .type("json")
    .set(header, value)
    .send("{}");
  expect(body.code).toBe("malformed_request");
});
