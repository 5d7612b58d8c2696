import { ApiError } from "../../src/api/errors";
import {
  requestSignInCode,
  saveDisplayName,
  verifySignInCode,
} from "../../src/store/accountThunks";
import { enterSignInCode, signIn, TEST_EMAIL } from "../accountActions";
import { createFakeApi } from "../fakeApi";
import { NO_FAULTS } from "../faultInjector";
import { completeLesson } from "../storeActions";
import { SMALL_PACK } from "../testPack";
import {
  launchPhone,
  launchSignedInPhone,
  loadServerRecords,
  installManualTimers,
  waitUntil,
} from "./helpers";

installManualTimers();

let api;
beforeEach(() => {
  api = createFakeApi(SMALL_PACK);
});

describe("sign-in", () => {
  test("an address is trimmed and compared without case", async () => {
    const phone = await launchSignedInPhone(api, " Ada@Example.COM ");
    const secondPhone = await launchSignedInPhone(api, "ada@example.com");
    expect(secondPhone.getState().account).toEqual(phone.getState().account);
  });

  test("a code typed with spaces and full-width digits works", async () => {
    const { store } = await launchPhone(api);
    await store.dispatch(requestSignInCode(TEST_EMAIL));
    const digits = [...(await api.getSignInCode(TEST_EMAIL))];
    const typedCode = digits.map((digit) => "０１２３４５６７８９"[digit]).join("　");
    const result = await store.dispatch(verifySignInCode(TEST_EMAIL, ` ${typedCode} `));
    expect(result).toEqual({ kind: "signedIn", needsDisplayName: true });
  });

  test("an account that has a display name is not asked for one", async () => {
    await (await launchSignedInPhone(api)).store.dispatch(saveDisplayName("Ada"));
    const { store } = await launchPhone(api);
    expect(await enterSignInCode(store, api)).toEqual({
      kind: "signedIn",
      needsDisplayName: false,
    });
  });

  test.each([
    ["offline", { isOffline: true }],
    ["code_incorrect", {}],
    ["service_unavailable", { failure: { status: 503, code: "service_unavailable" } }],
    ["unexpected_response", { failure: { status: 502 } }],
    ["unexpected_response", { isCaptivePortal: true }],
  ])("after %s the user stays a guest and loses nothing", async (code, faults) => {
    const phone = await launchPhone(api);
    await completeLesson(phone.store);
    await phone.store.dispatch(requestSignInCode(TEST_EMAIL));
    Object.assign(api.faults, faults);
    const error = await phone.store
      .dispatch(verifySignInCode(TEST_EMAIL, "000000"))
      .catch((reason) => reason);
    expect([error instanceof ApiError, error.code]).toEqual([true, code]);
    expect([phone.getState().account.userId, phone.getTotalXp()]).toEqual(["guest", 25]);
  });

  test("a slow request times out after 10 seconds", async () => {
    const { store } = await launchPhone(api);
    api.faults.delayMs = 10_001;
    const outcome = store.dispatch(requestSignInCode(TEST_EMAIL)).catch((error) => error.code);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await outcome).toBe("timeout");
  });

  test("a rate limit reports its delay", async () => {
    const { store } = await launchPhone(api);
    api.faults.failure = { status: 429, code: "rate_limited", retryAfterSeconds: 90 };
    await expect(store.dispatch(requestSignInCode(TEST_EMAIL))).rejects.toMatchObject({
      code: "rate_limited",
      retryAfterSeconds: 90,
    });
  });

  test("the account survives a relaunch without a connection", async () => {
    const phone = await launchSignedInPhone(api);
    const { account } = phone.getState();
    phone.faults.isOffline = true;
    await phone.relaunchApp();
    expect(phone.getState().account).toEqual(account);
  });

  test("a reinstall deletes the tokens that the keychain kept", async () => {
    const { tokenStorage } = await launchSignedInPhone(api);
    const reinstalledPhone = Object.assign(await launchPhone(api), { tokenStorage });
    await reinstalledPhone.relaunchApp();
    await waitUntil(() => api.requests.includes("POST /auth/logout"));
    expect([reinstalledPhone.getState().account.userId, await tokenStorage.loadTokens()]).toEqual([
      "guest",
      null,
    ]);
  });
});

describe("sessions", () => {
  test("parallel requests share one refresh of an expired access token", async () => {
    const phone = await launchSignedInPhone(api);
    api.expireAccessTokens();
    await Promise.all([phone.syncNow(), phone.store.dispatch(saveDisplayName("Ada"))]);
    expect(api.requests.filter((request) => request === "POST /auth/refresh")).toHaveLength(1);
    expect(phone.getState().sync.status).toBe("idle");
  });

  test.each([
    ["an outage", { failure: { status: 503, code: "service_unavailable" } }],
    ["a 401 from a proxy", { failure: { status: 401 } }],
    ["a lost response", { isResponseLost: true }],
    ["a timeout", { delayMs: 60_000 }],
  ])("%s during a refresh never signs the learner out", async (_name, faults) => {
    const phone = await launchSignedInPhone(api);
    api.expireAccessTokens();
    Object.assign(api.faults, faults, { pathPattern: /refresh/ });
    const run = phone.syncNow();
    await waitUntil(() => api.requests.includes("POST /auth/refresh"));
    await jest.advanceTimersByTimeAsync(faults.delayMs ? 10_000 : 0);
    await run;
    expect(phone.getState().sync.status).not.toBe("idle");

    Object.assign(api.faults, NO_FAULTS);
    await phone.syncNow();
    expect(phone.getState()).toMatchObject({
      account: { isSessionExpired: false },
      sync: { status: "idle" },
    });
  });

  test("an expired refresh token asks for a new code and keeps the queue", async () => {
    const phone = await launchSignedInPhone(api);
    api.expireSessions();
    await completeLesson(phone.store);
    await phone.syncNow();
    await phone.relaunchApp();
    expect([phone.getState().account.isSessionExpired, phone.getTotalXp()]).toEqual([true, 25]);

    await signIn(phone.store, api);
    expect(phone.getState().account.isSessionExpired).toBe(false);
    expect((await loadServerRecords(api)).profile.totalXp).toBe(25);
  });

  test("the queue of an expired session never goes to another account", async () => {
    const phone = await launchSignedInPhone(api);
    api.expireSessions();
    await completeLesson(phone.store);
    await signIn(phone.store, api, { email: "bo@example.com" });
    expect([phone.getTotalXp(), (await loadServerRecords(api, "bo@example.com")).xpEvents]).toEqual(
      [0, []],
    );
  });

  test("a database restored without the keychain asks for a new code", async () => {
    const phone = await launchSignedInPhone(api);
    await phone.tokenStorage.deleteTokens();
    await phone.syncNow();
    expect(phone.getState().account.isSessionExpired).toBe(true);
  });
});

describe("display name", () => {
  test("a taken name is refused and not saved", async () => {
    await (
      await launchSignedInPhone(api, "bo@example.com")
    ).store.dispatch(saveDisplayName("João"));
    const phone = await launchSignedInPhone(api);
    await expect(phone.store.dispatch(saveDisplayName("JOÃO"))).rejects.toMatchObject({
      code: "display_name_taken",
    });
    expect(phone.getState().account.displayName).toBeNull();
  });

  test("a name reaches the account's other device", async () => {
    const [phone, secondPhone] = [await launchSignedInPhone(api), await launchSignedInPhone(api)];
    await phone.store.dispatch(saveDisplayName(" 陳大文 "));
    await secondPhone.syncNow();
    expect(secondPhone.getState().account.displayName).toBe("陳大文");
  });

  test("a pull that is in flight does not undo a new name", async () => {
    const phone = await launchSignedInPhone(api);
    phone.faults.pathPattern = /pull/;
    phone.faults.beforeResponse = () => phone.store.dispatch(saveDisplayName("Ada"));
    await phone.syncNow();
    expect(phone.getState().account.displayName).toBe("Ada");
  });
});
