import { screen } from "@testing-library/react-native";
import { REQUEST_TIMEOUT_MS } from "../../src/api/sendRequest";
import type { MessageKey } from "../../src/i18n/messages";
import { TEST_EMAIL } from "../accountActions";
import { NO_FAULTS, type Faults } from "../faultInjector";
import { completeLesson } from "../storeActions";
import {
  createApi,
  createLearner,
  signInFromProfile,
  startSignedInApp,
  submitCode,
  submitDisplayName,
  submitEmail,
} from "./helpers/account";
import { listAnnouncements, skipTime, startApp, translate, type AppOptions } from "./helpers/app";
import {
  getButton,
  getControl,
  getHeading,
  getMessage,
  getValue,
  openProfileRow,
  openTab,
  pressButton,
  pressTwice,
  queryMessage,
  typeText,
} from "./helpers/controls";

const WRONG_CODE = "000000";

async function startAppInSignIn(options: AppOptions = {}, api = createApi()) {
  const device = await startApp({ ...options, api });
  await openProfileRow("profile.createAccount");
  return { api, device };
}

/** The guest has 16 XP from lesson 2, and the account has 25 XP from lesson 1. */
async function startAppInMergeDialog() {
  const api = createApi();
  await createLearner(api, { scores: [5] });
  const device = await startApp({
    api,
    prepare: (store) => completeLesson(store, { lessonIndex: 1, score: 3 }),
  });
  await signInFromProfile(api);
  return device;
}

describe("the e-mail step", () => {
  test.each(["", "ada@example"])("the address %j is refused without a request", async (email) => {
    const { api } = await startAppInSignIn();
    await submitEmail(email);
    expect(getMessage("signIn.emailInvalid")).toBeOnTheScreen();
    expect(listAnnouncements()).toEqual([translate("signIn.emailInvalid")]);
    expect(api.requests).not.toContain("POST /auth/code/request");
  });

  test.each<[MessageKey, Partial<Faults>]>([
    ["apiError.offline", { isOffline: true }],
    ["apiError.timeout", { delayMs: 2 * REQUEST_TIMEOUT_MS }],
    ["apiError.mail_failed", { failure: { status: 502, code: "mail_failed" } }],
    [
      "apiError.rate_limited",
      { failure: { status: 429, code: "rate_limited", retryAfterSeconds: 150 } },
    ],
    ["apiError.unknown", { failure: { status: 500 } }],
  ])("%s is shown inline, and a retry needs no retyping", async (key, faults) => {
    const { device } = await startAppInSignIn();
    Object.assign(device.faults, faults);
    await submitEmail();
    await skipTime(REQUEST_TIMEOUT_MS);
    expect(getMessage(key, { count: 3 })).toBeOnTheScreen();

    Object.assign(device.faults, NO_FAULTS);
    await pressButton("signIn.sendCode");
    expect(getMessage("signIn.codeMessage", { email: TEST_EMAIL })).toBeOnTheScreen();
  });

  test("a double tap requests one code", async () => {
    const { api } = await startAppInSignIn();
    await typeText("signIn.emailLabel", TEST_EMAIL);
    await pressTwice(getButton("signIn.sendCode"));
    expect(api.requests.filter((request) => request.includes("/auth/code"))).toHaveLength(1);
  });
});

describe("the code step", () => {
  test("case, spaces and full-width digits sign in like clean input", async () => {
    const { api } = await startAppInSignIn();
    await submitEmail("  Ada@Example.COM ");
    const code = await api.getSignInCode(TEST_EMAIL);
    const digits = [...code].map((digit) => String.fromCharCode(0xff10 + Number(digit)));
    await submitCode(` ${digits.slice(0, 3).join("")} ${digits.slice(3).join("")}`);

    await pressButton("common.notNow");
    expect(screen.getByText(TEST_EMAIL)).toBeOnTheScreen();
  });

  test("a code that is too short is refused without a request", async () => {
    const { api } = await startAppInSignIn();
    await submitEmail();
    await submitCode("123");
    expect(getMessage("signIn.codeInvalid")).toBeOnTheScreen();
    expect(api.requests).not.toContain("POST /auth/code/verify");
  });

  test("a wrong code is reported until the learner types again", async () => {
    await startAppInSignIn();
    await submitEmail();
    await submitCode(WRONG_CODE);
    expect(getMessage("apiError.code_incorrect")).toBeOnTheScreen();
    await typeText("signIn.codeLabel", "1");
    expect(queryMessage("apiError.code_incorrect")).toBeNull();
  });

  test("the sixth attempt is refused even with the right code", async () => {
    const { api } = await startAppInSignIn();
    await submitEmail();
    for (let attemptCount = 0; attemptCount < 5; attemptCount++) await submitCode(WRONG_CODE);
    await submitCode(await api.getSignInCode(TEST_EMAIL));
    expect(getMessage("apiError.too_many_attempts")).toBeOnTheScreen();
  });

  test("an expired code is reported", async () => {
    const { api } = await startAppInSignIn();
    await submitEmail();
    api.advanceDays(1);
    await submitCode(await api.getSignInCode(TEST_EMAIL));
    expect(getMessage("apiError.code_expired")).toBeOnTheScreen();
  });

  test("a new code can be requested after 30 seconds", async () => {
    const { api } = await startAppInSignIn();
    await submitEmail();
    const firstCode = await api.getSignInCode(TEST_EMAIL);
    expect(getButton("signIn.resendIn", { count: 30 })).toBeDisabled();

    await skipTime(30_000);
    await pressButton("signIn.resend");

    expect(getMessage("toast.codeSent")).toBeOnTheScreen();
    expect(await api.getSignInCode(TEST_EMAIL)).not.toBe(firstCode);
    expect(getButton("signIn.resendIn", { count: 30 })).toBeDisabled();
  });

  test("a failed resend is reported and can be repeated at once", async () => {
    const { device } = await startAppInSignIn();
    await submitEmail();
    await skipTime(30_000);
    device.faults.isOffline = true;
    await pressButton("signIn.resend");
    expect(getMessage("apiError.offline")).toBeOnTheScreen();
    expect(getButton("signIn.resend")).toBeEnabled();
  });

  test("from Welcome, sign-in leads through the name and Voice Check to Home", async () => {
    const api = createApi();
    await startApp({ api, settings: { isOnboarded: false } });
    await pressButton("welcome.signIn");
    await submitEmail();
    await submitCode(await api.getSignInCode(TEST_EMAIL));
    await submitDisplayName("陳大文");
    await pressButton("voiceCheck.confirm");

    await openTab("profile");
    expect(screen.getByRole("heading", { name: "陳大文" })).toBeOnTheScreen();
  });
});

describe("progress on both the phone and the account", () => {
  test("the dialog shows both sides, and Merge keeps both", async () => {
    await startAppInMergeDialog();
    const describeSide = (count: number) =>
      `${translate("common.xpAmount", { count })}, ${translate("common.lessonCount", { count: 1 })}`;
    expect(getValue("merge.thisPhone", describeSide(16))).toBeOnTheScreen();
    expect(getValue("merge.account", describeSide(25))).toBeOnTheScreen();

    await pressButton("merge.merge");
    expect(getValue("stats.totalXp", 41)).toBeOnTheScreen();
  });

  test("Keep cloud data asks first, then discards the guest's progress", async () => {
    await startAppInMergeDialog();
    await pressButton("merge.keepCloud");
    expect(getMessage("merge.discardMessage", { count: 16 })).toBeOnTheScreen();
    await pressButton("merge.discardConfirm");
    expect(getValue("stats.totalXp", 25)).toBeOnTheScreen();
  });

  test("Cancel leaves a guest with the same progress", async () => {
    await startAppInMergeDialog();
    await pressButton("common.cancel");
    expect(getHeading("profile.guest")).toBeOnTheScreen();
    expect(getValue("stats.totalXp", 16)).toBeOnTheScreen();
  });

  test("a merge that fails offline can be repeated", async () => {
    const device = await startAppInMergeDialog();
    device.faults.isOffline = true;
    await pressButton("merge.merge");
    expect(getMessage("apiError.offline")).toBeOnTheScreen();

    device.faults.isOffline = false;
    await pressButton("merge.merge");
    expect(getValue("stats.totalXp", 41)).toBeOnTheScreen();
  });
});

describe("display name", () => {
  test.each<[string, MessageKey]>([
    ["a".repeat(21), "displayName.tooLong"],
    ["Ada!", "displayName.invalidCharacter"],
    ["GRACE", "apiError.display_name_taken"],
    ["仆街仔", "apiError.display_name_blocked"],
  ])("%s is refused with %s, and stays in the field", async (name, key) => {
    const { api } = await startSignedInApp();
    await createLearner(api, { email: "grace@example.com", displayName: "Grace" });
    await openProfileRow("displayName.title");
    await submitDisplayName(name);

    expect(getMessage(key)).toBeOnTheScreen();
    expect(screen.getByLabelText(translate("displayName.title"))).toHaveDisplayValue(name);
    expect(api.users[0].displayName).toBe("Ada");
  });

  test("a valid name is trimmed, saved and shown in Profile", async () => {
    await startSignedInApp();
    await openProfileRow("displayName.title");
    await submitDisplayName("  João ");
    expect(getMessage("toast.nameSaved")).toBeOnTheScreen();
    expect(getControl(`${translate("displayName.title")}, João`)).toBeOnTheScreen();
  });
});
