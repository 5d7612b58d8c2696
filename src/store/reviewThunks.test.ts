import { launchGuest, launchGuestWithDueItems } from "../../test/guestLearner";
import { completeLesson, reviewCards } from "../../test/storeActions";
import { GRADES } from "../domain/scheduler";
import { refreshProgressIfClockChanged } from "./progressThunks";
import { gradeCurrentCard, startReview, undoLastGrade } from "./reviewThunks";
import { readReviewItem } from "./statisticsThunks";

describe("a session", () => {
  test("is empty when nothing is due", async () => {
    const { store } = await launchGuest();
    await completeLesson(store);
    await store.dispatch(startReview());
    expect(store.getState().review.items).toEqual([]);
  });

  test("has at most 50 items", async () => {
    const { store } = await launchGuestWithDueItems(6);
    await store.dispatch(startReview());
    expect(store.getState().review.items).toHaveLength(50);
  });

  test("presents the oldest due first", async () => {
    const { device, store } = await launchGuest();
    for (const categoryId of ["numbers", "greetings"]) {
      await completeLesson(store, { categoryId });
      device.advanceDays(1);
    }
    await store.dispatch(startReview());
    const { library, review } = store.getState();
    expect(review.items.map(({ phraseId }) => library.phrasesById[phraseId]?.categoryId)).toEqual([
      ...Array(10).fill("numbers"),
      ...Array(10).fill("greetings"),
    ]);
  });
});

describe("grading", () => {
  test("stores the new schedule", async () => {
    const { store } = await launchGuestWithDueItems();
    await reviewCards(store, 1, GRADES.again);
    const [{ phraseId }] = store.getState().review.items;
    expect(await store.dispatch(readReviewItem(phraseId))).toMatchObject({
      intervalDays: 1,
      lapses: 1,
      ease: 2.3,
      dueAt: "2027-01-14T16:00:00.000Z",
    });
  });

  test("earns 1 XP and lowers the due count for each card", async () => {
    const { store } = await launchGuestWithDueItems();
    await reviewCards(store, 3);
    expect(store.getState()).toMatchObject({
      review: { earnedXp: 3 },
      progress: { xp: { totalXp: 28 }, due: { dueCount: 7 } },
    });
  });

  test("the last card leaves the next due time", async () => {
    const { store } = await launchGuestWithDueItems();
    await reviewCards(store);
    expect(store.getState().progress.due).toEqual({
      dueCount: 0,
      nextDueAt: "2027-01-14T16:00:00.000Z",
    });
  });

  test("after midnight counts the items that became due", async () => {
    const { device, store } = await launchGuestWithDueItems();
    await reviewCards(store, 3, GRADES.again);
    device.advanceDays(1);
    await store.dispatch(gradeCurrentCard(GRADES.good));
    await store.dispatch(refreshProgressIfClockChanged());
    expect(store.getState().progress.due.dueCount).toBe(9);
  });

  test("beyond 100 cards on one date earns no XP, but counts as reviews done", async () => {
    const { device, store } = await launchGuestWithDueItems(8);
    await reviewCards(store, 50, GRADES.again);
    await reviewCards(store, 30, GRADES.again);
    // Flying west lengthens the date past the start of the next one in Hong Kong.
    device.moment = { now: new Date("2027-01-14T20:00:00Z"), timeZone: "Europe/London" };
    await reviewCards(store, 30);
    expect(store.getState().review.earnedXp).toBe(20);
    expect(store.getState().progress.xp.reviewCount).toBe(110);
  });

  test("unlocks a badge on the card that earns it", async () => {
    const { store } = await launchGuestWithDueItems();
    await reviewCards(store, 9);
    expect(store.getState().progress.uncelebratedIds).toEqual([]);
    await store.dispatch(gradeCurrentCard(GRADES.good));
    expect(store.getState().progress.uncelebratedIds).toEqual(["fish-ball"]);
  });

  test("changes nothing when the write fails", async () => {
    const { device, store } = await launchGuestWithDueItems();
    await store.dispatch(startReview());
    const { review, progress } = store.getState();
    device.connection.failingStatementPattern = /INTO xp_events/;
    await expect(store.dispatch(gradeCurrentCard(GRADES.good))).rejects.toThrow("full");
    expect(store.getState()).toMatchObject({ review, progress });
    expect(await store.dispatch(readReviewItem(review.items[0].phraseId))).toEqual(review.items[0]);
  });
});

describe("undo", () => {
  async function gradeAndUndo() {
    const { device, store } = await launchGuestWithDueItems();
    await reviewCards(store, 1, GRADES.easy);
    await store.dispatch(undoLastGrade());
    return { device, store, item: store.getState().review.items[0] };
  }

  test("returns to the card, which is due again", async () => {
    const { store } = await gradeAndUndo();
    expect(store.getState()).toMatchObject({
      review: { grades: [], canUndo: false },
      progress: { due: { dueCount: 10 } },
    });
  });

  test("restores the schedule with a later updatedAt than the undone grade's", async () => {
    const { store, item } = await gradeAndUndo();
    expect(await store.dispatch(readReviewItem(item.phraseId))).toEqual({
      ...item,
      updatedAt: "2027-01-14T01:00:00.001Z",
    });
  });

  test("grading the card again earns no second XP", async () => {
    const { store } = await gradeAndUndo();
    await store.dispatch(gradeCurrentCard(GRADES.hard));
    expect(store.getState().progress.xp).toMatchObject({ totalXp: 26, reviewCount: 1 });
  });

  test("grading the card again after a restart earns no second XP", async () => {
    const { device } = await gradeAndUndo();
    const store = await device.launchStore();
    await reviewCards(store);
    expect(store.getState().progress.xp.reviewCount).toBe(10);
  });

  test("the card earns XP again at its next review", async () => {
    const { device, store } = await gradeAndUndo();
    await reviewCards(store, 10, GRADES.again);
    device.advanceDays(1);
    await reviewCards(store);
    expect(store.getState().review.earnedXp).toBe(10);
  });
});
