import { completeLesson } from "../../test/storeActions";
import { createTestDevice } from "../../test/testDevice";
import { createNewPhrases, createNextPack, SMALL_PACK } from "../../test/testPack";
import type { ContentPack } from "../domain/content";
import { BUNDLED_PACK } from "../platform/bundledPack";
import { readReviewItem } from "../store/statisticsThunks";
import { loadContentPack } from "./content";

const [NEW_PHRASE] = createNewPhrases(1);
const REMOVED_ID = SMALL_PACK.phrases[0].id;
const NEXT_PACK = createNextPack(SMALL_PACK, {
  phrases: [NEW_PHRASE],
  removedPhraseIds: [REMOVED_ID],
});

/** Completes a lesson with `firstPack`, and prepares an app update that bundles `secondPack`. */
async function prepareAppUpdate(firstPack: ContentPack, secondPack: ContentPack) {
  const device = await createTestDevice({ bundledPack: firstPack });
  await completeLesson(await device.launchStore());
  device.bundledPack = secondPack;
  device.advanceDays(1);
  return device;
}

test("the first launch stores the whole bundled pack", async () => {
  const device = await createTestDevice();
  await device.launchStore();
  expect(await loadContentPack(device.connection)).toEqual(BUNDLED_PACK);
});

test("a later launch with the same pack imports nothing", async () => {
  const device = await prepareAppUpdate(SMALL_PACK, SMALL_PACK);
  device.connection.failingStatementPattern = /INSERT|REPLACE|DELETE/;
  const store = await device.launchStore();
  expect(store.getState().library.phrases).toEqual(SMALL_PACK.phrases);
});

test("an older bundled pack never replaces the stored one", async () => {
  const device = await prepareAppUpdate(NEXT_PACK, SMALL_PACK);
  const store = await device.launchStore();
  expect(await loadContentPack(device.connection)).toEqual(NEXT_PACK);
  expect(store.getState().library.phrasesById[NEW_PHRASE.id]).toBeDefined();
});

describe("a newer bundled pack", () => {
  test("is installed, with no loss of progress", async () => {
    const device = await prepareAppUpdate(SMALL_PACK, NEXT_PACK);
    const { library, progress } = (await device.launchStore()).getState();
    expect(await loadContentPack(device.connection)).toEqual(NEXT_PACK);
    expect(library.version).toBe(NEXT_PACK.version);
    expect(progress.xp.totalXp).toBe(25);
  });

  test("enters a phrase added to a completed lesson into review, ungraded", async () => {
    const store = await (await prepareAppUpdate(SMALL_PACK, NEXT_PACK)).launchStore();
    expect(await store.dispatch(readReviewItem(NEW_PHRASE.id))).toMatchObject({ lastGrade: null });
  });

  test("keeps the review item of a removed phrase, which is never due", async () => {
    const store = await (await prepareAppUpdate(SMALL_PACK, NEXT_PACK)).launchStore();
    expect(await store.dispatch(readReviewItem(REMOVED_ID))).not.toBeNull();
    expect(store.getState().progress.due.dueCount).toBe(9);
  });

  test("leaves the stored pack whole when the import fails", async () => {
    const device = await prepareAppUpdate(SMALL_PACK, NEXT_PACK);
    device.connection.failingStatementPattern = /INTO content_pack/;
    await expect(device.launchStore()).rejects.toThrow("full");
    expect(await loadContentPack(device.connection)).toEqual(SMALL_PACK);
  });
});
