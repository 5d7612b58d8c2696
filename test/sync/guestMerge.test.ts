import { saveReviewItems } from "../../src/db/reviewItems";
import { addToneAnswer } from "../../src/db/toneAnswers";
import { markReviewUndone } from "../../src/db/undoneReviews";
import { createLessonSession } from "../../src/domain/lessonSession";
import { createResetItem, createUngradedItem } from "../../src/domain/scheduler";
import { completeSignIn, signOut } from "../../src/store/accountThunks";
import { saveSession } from "../../src/store/lessonThunks";
import { toggleBookmark } from "../../src/store/progressThunks";
import { enterSignInCode, signIn } from "../accountActions";
import { createFakeApi } from "../fakeApi";
import { completeLesson } from "../storeActions";
import { SMALL_PACK } from "../testPack";
import {
  launchPhone,
  launchSignedInPhone,
  loadServerRecords,
  syncPhones,
  installManualTimers,
} from "./helpers";

const PHRASE_ID = SMALL_PACK.phrases.at(-1).id;

installManualTimers();

let api;
let cloudPhone;
let phone;

// The account has 25 XP from greetings 0. The guest has 16 from that lesson and 25 from the next.
beforeEach(async () => {
  api = createFakeApi(SMALL_PACK);
  cloudPhone = await launchSignedInPhone(api);
  await completeLesson(cloudPhone.store);
  await cloudPhone.syncNow();
  phone = await launchPhone(api);
  await completeLesson(phone.store, { score: 3 });
  await completeLesson(phone.store, { lessonIndex: 1 });
});

async function fillOtherGuestTables() {
  await phone.store.dispatch(toggleBookmark(PHRASE_ID));
  await phone.store.dispatch(
    saveSession(createLessonSession({ categoryId: "numbers", lessonIndex: 0 })),
  );
  await markReviewUndone(phone.connection, "guest", PHRASE_ID);
  await addToneAnswer(phone.connection, "guest", 2, 5);
}

test("the choice shows both sides' XP and lessons, and the user is still a guest", async () => {
  expect(await enterSignInCode(phone.store, api)).toMatchObject({
    kind: "mergeRequired",
    guest: { totalXp: 41, lessonCount: 2 },
    cloud: { totalXp: 25, lessonCount: 1 },
  });
  expect(phone.getState().account.userId).toBe("guest");
});

test("an account whose only progress is still queued on this device needs the choice too", async () => {
  const email = "bo@example.com";
  Object.assign(phone.faults, { isOffline: true, pathPattern: /push/ });
  await signIn(phone.store, api, { email });
  await phone.store.dispatch(signOut());
  await completeLesson(phone.store);
  expect(await enterSignInCode(phone.store, api, email)).toMatchObject({ cloud: { totalXp: 41 } });
});

test("a merge unions the events, and a lesson that both finished earns its 10 XP once", async () => {
  await signIn(phone.store, api);
  await cloudPhone.syncNow();
  expect([phone.getTotalXp(), cloudPhone.getTotalXp()]).toEqual([56, 56]);
});

test("a merge moves the rows of every table", async () => {
  await fillOtherGuestTables();
  const guestTables = await phone.listTablesWithRows("guest");
  await signIn(phone.store, api);
  const accountTables = await phone.listTablesWithRows(phone.getState().account.userId);
  expect(guestTables).toHaveLength(11);
  expect(accountTables).toEqual(expect.arrayContaining(guestTables));
  expect(await phone.listTablesWithRows("guest")).toEqual([]);
});

test("a second merge adds the tone answers to the first", async () => {
  for (let mergeCount = 0; mergeCount < 2; mergeCount++) {
    await phone.store.dispatch(signOut());
    await addToneAnswer(phone.connection, "guest", 2, 5);
    await signIn(phone.store, api);
  }
  expect(await phone.loadRows("tone_answers")).toEqual([
    { tone: 2, answered_tone: 5, answer_count: 2 },
  ]);
});

test("keeping the cloud data discards every guest row and uploads none", async () => {
  await fillOtherGuestTables();
  await signIn(phone.store, api, { choice: "keepCloud" });
  expect([phone.getTotalXp(), (await loadServerRecords(api)).profile.totalXp]).toEqual([25, 25]);
  expect(await phone.listTablesWithRows("guest")).toEqual([]);
});

test("a badge that only the merged total earns is stored without a celebration", async () => {
  for (const lessonIndex of [0, 1])
    await completeLesson(cloudPhone.store, { categoryId: "numbers", lessonIndex });
  await cloudPhone.syncNow();
  await signIn(phone.store, api);
  const { achievements, uncelebratedIds } = phone.getState().progress;
  expect([achievements.map((row) => row.achievementId), uncelebratedIds]).toEqual([
    ["ding-ding", "lai-see"],
    [],
  ]);
});

describe("review items", () => {
  const createGradedItem = (dueAt, updatedAt) => ({
    ...createResetItem(PHRASE_ID, phone.moment),
    lastGrade: 2,
    dueAt: `${dueAt}T00:00:00.000Z`,
    updatedAt: `${updatedAt}T00:00:00.000Z`,
  });

  /** Returns the `dueAt` that the server and both phones agree on. */
  async function mergeItems(guestItem, cloudItem) {
    await saveReviewItems(cloudPhone.connection, cloudPhone.getState().account.userId, [cloudItem]);
    await cloudPhone.syncNow();
    await saveReviewItems(phone.connection, "guest", [guestItem]);
    await signIn(phone.store, api);
    await syncPhones(phone, cloudPhone);
    const item = await phone.loadReviewItem(PHRASE_ID);
    expect(await cloudPhone.loadReviewItem(PHRASE_ID)).toEqual(item);
    return item.dueAt;
  }

  test("the guest's copy with the later dueAt wins on the server, although it is older", async () => {
    const guestItem = createGradedItem("2027-03-01", "2027-01-01");
    expect(await mergeItems(guestItem, createGradedItem("2027-02-01", "2027-01-10"))).toBe(
      guestItem.dueAt,
    );
  });

  test("the cloud's copy with the later dueAt wins, although it is older", async () => {
    const cloudItem = createGradedItem("2027-03-01", "2027-01-01");
    expect(await mergeItems(createGradedItem("2027-02-01", "2027-01-10"), cloudItem)).toBe(
      cloudItem.dueAt,
    );
  });

  test("an ungraded guest item never replaces a reset one that is due earlier", async () => {
    const cloudItem = createResetItem(PHRASE_ID, phone.moment);
    expect(await mergeItems(createUngradedItem(PHRASE_ID, phone.moment), cloudItem)).toBe(
      cloudItem.dueAt,
    );
  });

  test("an ungraded cloud item never replaces a graded one that is due earlier", async () => {
    const guestItem = createGradedItem("2027-01-02", "2027-01-01");
    expect(await mergeItems(guestItem, createUngradedItem(PHRASE_ID, phone.moment))).toBe(
      guestItem.dueAt,
    );
  });
});

describe("an interrupted merge loses nothing", () => {
  test("when the app is killed at the choice", async () => {
    await enterSignInCode(phone.store, api);
    await phone.relaunchApp();
    expect([phone.getState().account.userId, phone.getTotalXp()]).toEqual(["guest", 41]);
  });

  test.each(["merge", "keepCloud"])("when the download for %s fails", async (choice) => {
    const { pendingSignIn } = await enterSignInCode(phone.store, api);
    phone.faults.isOffline = true;
    await expect(phone.store.dispatch(completeSignIn(pendingSignIn, choice))).rejects.toMatchObject(
      { code: "offline" },
    );
    await phone.relaunchApp();
    expect([phone.getState().account.userId, phone.getTotalXp()]).toEqual(["guest", 41]);
  });

  test.each([/INSERT INTO bookmarks/, /DELETE FROM review_items/, /INTO active_account/])(
    "when the disk is full at %s, and the choice is made again",
    async (pattern) => {
      const { pendingSignIn } = await enterSignInCode(phone.store, api);
      phone.connection.failingStatementPattern = pattern;
      await expect(phone.store.dispatch(completeSignIn(pendingSignIn, "merge"))).rejects.toThrow(
        "disk is full",
      );
      expect(await phone.loadRows("user_totals")).toMatchObject([{ total_xp: 41 }]);
      phone.connection.failingStatementPattern = null;
      await phone.store.dispatch(completeSignIn(pendingSignIn, "merge"));
      expect(phone.getTotalXp()).toBe(56);
    },
  );

  test("when the app is killed before the upload", async () => {
    Object.assign(phone.faults, { isOffline: true, pathPattern: /push/ });
    await signIn(phone.store, api);
    phone.faults.isOffline = false;
    await phone.relaunchApp();
    await phone.syncNow();
    expect((await loadServerRecords(api)).profile.totalXp).toBe(56);
  });

  test("when a guest's write is queued behind the merge", async () => {
    const { pendingSignIn } = await enterSignInCode(phone.store, api);
    const { runAsync } = phone.connection;
    let lateWrite;
    phone.connection.runAsync = (statement, parameters) => {
      if (/INTO active_account/.test(statement))
        lateWrite = phone.store.dispatch(toggleBookmark(PHRASE_ID));
      return runAsync(statement, parameters);
    };
    await phone.store.dispatch(completeSignIn(pendingSignIn, "merge"));
    await lateWrite;
    expect(await phone.loadRows("bookmarks")).toMatchObject([{ phrase_id: PHRASE_ID }]);
  });
});
