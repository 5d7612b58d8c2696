import { getLessonStatus } from "../../src/domain/lessonProgress";
import { UNGRADED_UPDATED_AT } from "../../src/domain/scheduler";
import { signOut } from "../../src/store/accountThunks";
import { updateContent } from "../../src/store/contentThunks";
import { signIn } from "../accountActions";
import { createFakeApi } from "../fakeApi";
import { completeLesson } from "../storeActions";
import { createNewPhrases, createNextPack, SMALL_PACK } from "../testPack";
import {
  launchPhone,
  launchSignedInPhone,
  syncPhones,
  installManualTimers,
  waitUntil,
} from "./helpers";

const [FIRST_PHRASE, SECOND_PHRASE] = SMALL_PACK.phrases;
const [NEW_PHRASE] = createNewPhrases(1);
const UNGRADED = { lastGrade: null, updatedAt: UNGRADED_UPDATED_AT };

let api;
let phone;
installManualTimers();
beforeEach(async () => {
  api = createFakeApi(SMALL_PACK);
  phone = await launchPhone(api);
  await phone.store.dispatch(updateContent());
  await completeLesson(phone.store);
});

const listDeltaRequests = () => phone.requests.filter((request) => request.includes("phrases"));

async function publishAndUpdate(changes) {
  api.publishContent(changes);
  await phone.store.dispatch(updateContent());
}

async function relaunchOffline() {
  phone.faults.pathPattern = /./;
  phone.faults.isOffline = true;
  await phone.relaunchApp();
}

test("the current version downloads no phrases", () => {
  expect(listDeltaRequests()).toEqual([]);
});

test("a delta adds, changes and removes phrases, and lasts over a relaunch", async () => {
  await publishAndUpdate({
    phrases: [NEW_PHRASE, { ...FIRST_PHRASE, hanzi: "哈佬" }],
    removedPhraseIds: [SECOND_PHRASE.id],
  });
  await relaunchOffline();
  const { version, phrasesById } = phone.getState().library;
  const listedHanzi = [NEW_PHRASE, FIRST_PHRASE, SECOND_PHRASE].map(
    ({ id }) => phrasesById[id]?.hanzi,
  );
  expect([version, listedHanzi]).toEqual([4, [NEW_PHRASE.hanzi, "哈佬", undefined]]);
  expect(listDeltaRequests()).toEqual(["GET /content/phrases?since=3"]);
});

test("the delta's categories replace the installed ones", async () => {
  const categories = SMALL_PACK.categories.map((category) => ({ ...category, icon: "tram" }));
  phone = await launchPhone(createFakeApi(createNextPack({ ...SMALL_PACK, categories }, {})));
  await waitUntil(() => phone.getState().library.version === 4);
  expect(phone.getState().library.categories).toMatchObject(categories);
});

test("the review item of a removed phrase is kept but never becomes due", async () => {
  phone.advanceDays(1);
  await publishAndUpdate({ removedPhraseIds: [FIRST_PHRASE.id] });
  expect(phone.getState().progress.due.dueCount).toBe(9);
  expect(await phone.loadReviewItem(FIRST_PHRASE.id)).toMatchObject({ phraseId: FIRST_PHRASE.id });
});

test("on a checksum mismatch the app requests since=0 once", async () => {
  await phone.connection.runAsync("DELETE FROM phrases WHERE id = ?", [FIRST_PHRASE.id]);
  await publishAndUpdate({ phrases: [NEW_PHRASE] });
  expect(listDeltaRequests()).toEqual([
    "GET /content/phrases?since=3",
    "GET /content/phrases?since=0",
  ]);
  expect(phone.getState().library.phrases).toHaveLength(81);
});

test("a second mismatch keeps the old version", async () => {
  const corruptPack = { ...createNextPack(SMALL_PACK, { phrases: [NEW_PHRASE] }), checksum: "0" };
  const corruptApi = createFakeApi(corruptPack);
  Object.assign(corruptApi.faults, { isOffline: true });
  phone = await launchPhone(corruptApi);
  corruptApi.faults.isOffline = false;
  await phone.store.dispatch(updateContent());
  await relaunchOffline();
  expect([phone.getState().library.version, listDeltaRequests().length]).toEqual([3, 2]);
});

test.each([
  ["a truncated download", () => (phone.faults.isResponseTruncated = true)],
  ["a Wi-Fi login page", () => (phone.faults.isCaptivePortal = true)],
  ["a 500", () => (phone.faults.failure = { status: 500, code: "internal_error" })],
  ["a full disk", () => (phone.connection.failingStatementPattern = /INTO content_pack/)],
])("%s silently keeps the old version and all progress", async (_name, injectFault) => {
  const { library, progress } = phone.getState();
  phone.faults.pathPattern = /phrases/;
  injectFault();
  await publishAndUpdate({ phrases: [NEW_PHRASE], removedPhraseIds: [FIRST_PHRASE.id] });
  expect(phone.getState().toast.name).toBeNull();
  await relaunchOffline();
  expect(phone.getState().library).toEqual(library);
  expect(phone.getState().progress).toEqual({ ...progress, uncelebratedIds: [] });
});

test("a check that failed at launch is repeated on reconnect", async () => {
  api.publishContent({ phrases: [NEW_PHRASE] });
  await relaunchOffline();
  phone.reconnect();
  await jest.advanceTimersByTimeAsync(1000);
  await waitUntil(() => phone.getState().library.version === 4);
  expect(phone.getState().library.phrasesById[NEW_PHRASE.id]).toMatchObject({ contentVersion: 4 });
});

test("a completed lesson never locks again", async () => {
  await publishAndUpdate({ phrases: [NEW_PHRASE] });
  const { library, progress } = phone.getState();
  const [category] = library.categories;
  const statuses = category.lessons.map((lesson) =>
    getLessonStatus(category, lesson, progress.completedLessons),
  );
  expect(statuses).toEqual(["completed", "available", "locked", "locked"]);
});

test("a phrase added to an unfinished lesson does not enter review", async () => {
  await publishAndUpdate({ phrases: createNewPhrases(1, 1) });
  expect(await phone.loadRows("review_items")).toHaveLength(10);
});

describe("a phrase added to a completed lesson enters review ungraded", () => {
  test("after a download", async () => {
    await publishAndUpdate({ phrases: [NEW_PHRASE] });
    expect(await phone.loadReviewItem(NEW_PHRASE.id)).toMatchObject(UNGRADED);
  });

  test("after an app update", async () => {
    phone.bundledPack = createNextPack(SMALL_PACK, { phrases: [NEW_PHRASE] });
    await relaunchOffline();
    expect(await phone.loadReviewItem(NEW_PHRASE.id)).toMatchObject(UNGRADED);
  });

  test("when the lesson arrives by pull from a device with older content", async () => {
    await signIn(phone.store, api);
    const secondPhone = await launchPhone(api, {
      bundledPack: createNextPack(SMALL_PACK, { phrases: [NEW_PHRASE] }),
    });
    await signIn(secondPhone.store, api);
    expect(await secondPhone.loadReviewItem(NEW_PHRASE.id)).toMatchObject(UNGRADED);
  });

  test("for an account that was signed out during the update", async () => {
    await signIn(phone.store, api);
    await phone.store.dispatch(signOut());
    await publishAndUpdate({ phrases: [NEW_PHRASE] });
    Object.assign(phone.faults, { isOffline: true, pathPattern: /sync/ });
    await signIn(phone.store, api);
    expect(await phone.loadReviewItem(NEW_PHRASE.id)).toMatchObject(UNGRADED);
  });
});

test("progress on a phrase id that this device does not have yet is kept", async () => {
  const olderPhone = await launchSignedInPhone(api);
  await publishAndUpdate({ phrases: [NEW_PHRASE] });
  await signIn(phone.store, api);
  await syncPhones(phone, olderPhone);
  olderPhone.advanceDays(1);
  expect(await olderPhone.loadReviewItem(NEW_PHRASE.id)).toEqual(
    await phone.loadReviewItem(NEW_PHRASE.id),
  );
  await olderPhone.store.dispatch(updateContent());
  expect(olderPhone.getState().progress.due.dueCount).toBe(11);
});

test("a bundled pack that is newer than the stored one is installed", async () => {
  phone.bundledPack = createNextPack(SMALL_PACK, { phrases: [NEW_PHRASE] });
  await relaunchOffline();
  expect([phone.getState().library.version, phone.getTotalXp()]).toEqual([4, 25]);
});

test("an older published pack never replaces a newer bundled one", async () => {
  phone.bundledPack = createNextPack(SMALL_PACK, {});
  await phone.relaunchApp();
  await phone.store.dispatch(updateContent());
  expect(phone.getState().library.version).toBe(4);
});

test("an older bundled pack never replaces a downloaded one", async () => {
  await publishAndUpdate({ phrases: [NEW_PHRASE] });
  await relaunchOffline();
  expect([phone.bundledPack.version, phone.getState().library.version]).toEqual([3, 4]);
});
