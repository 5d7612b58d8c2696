import * as fc from "fast-check";
import { createMoment, createReviewItem, HONG_KONG, LOS_ANGELES } from "../../test/domainFactories";
import {
  applyQuizAnswer,
  createResetItem,
  createUngradedItem,
  getNextInterval,
  gradeReviewItem,
  GRADES,
  type Grade,
  type ReviewItem,
} from "./scheduler";

const MOMENT = createMoment("2027-01-13T09:00:00+08:00");
const ALL_GRADES = Object.values(GRADES);

function applyGrade(item: ReviewItem, grade: Grade) {
  return gradeReviewItem(item, grade, MOMENT.now, MOMENT.timeZone);
}

function listIntervals(item: ReviewItem) {
  return ALL_GRADES.map((grade) => getNextInterval(item, grade));
}

describe("intervals", () => {
  test("interval 3, ease 2.5 and repetitions 2 give 1, 4, 8 and 10 days", () => {
    expect(listIntervals(createReviewItem())).toEqual([1, 4, 8, 10]);
  });

  test("an ungraded item gives 1, 1, 1 and 2 days", () => {
    expect(listIntervals(createUngradedItem("food-0-0", MOMENT))).toEqual([1, 1, 1, 2]);
  });

  test("repeated Good gives 1, 3, then the interval times the ease, up to 365", () => {
    let item = createUngradedItem("food-0-0", MOMENT);
    const intervals = Array.from({ length: 8 }, () => {
      item = applyGrade(item, GRADES.good);
      return item.intervalDays;
    });
    expect(intervals).toEqual([1, 3, 8, 20, 50, 125, 313, 365]);
  });

  test("Easy uses the ease held before the grade", () => {
    expect(applyGrade(createReviewItem({ intervalDays: 100 }), GRADES.easy).intervalDays).toBe(325);
  });

  test("the cap of 365 days applies last", () => {
    expect(listIntervals(createReviewItem({ intervalDays: 365 }))).toEqual([1, 365, 365, 365]);
  });

  test("25 days at ease 2.3 round up to 58, although the float product is below 57.5", () => {
    const item = createReviewItem({ intervalDays: 25, ease: 2.3 });
    expect(getNextInterval(item, GRADES.good)).toBe(58);
  });
});

describe("gradeReviewItem", () => {
  test.each([
    ["again", { intervalDays: 1, repetitions: 0, ease: 2.3, lapses: 1 }],
    ["hard", { intervalDays: 12, repetitions: 2, ease: 2.35, lapses: 0 }],
    ["good", { intervalDays: 25, repetitions: 3, ease: 2.5, lapses: 0 }],
    ["easy", { intervalDays: 33, repetitions: 3, ease: 2.65, lapses: 0 }],
  ] as const)("%s on an interval of 10 days gives %j", (name, expectedFields) => {
    expect(applyGrade(createReviewItem({ intervalDays: 10 }), GRADES[name])).toMatchObject({
      ...expectedFields,
      lastGrade: GRADES[name],
      updatedAt: "2027-01-13T01:00:00.000Z",
    });
  });

  test("the ease stops at 1.3", () => {
    expect(applyGrade(createReviewItem({ ease: 1.4 }), GRADES.again).ease).toBe(1.3);
  });

  test("an item graded at 23:00 is due from the start of the next local date", () => {
    const now = new Date("2027-01-13T23:00:00+08:00");
    const { dueAt } = gradeReviewItem(createReviewItem(), GRADES.again, now, HONG_KONG);
    expect(dueAt).toBe("2027-01-13T16:00:00.000Z");
  });

  test("days are counted on dates across a clock change", () => {
    const now = new Date("2027-03-13T23:30:00-08:00");
    const { dueAt } = gradeReviewItem(createReviewItem(), GRADES.hard, now, LOS_ANGELES);
    expect(new Date(dueAt)).toEqual(new Date("2027-03-17T00:00:00-07:00"));
  });
});

describe("after any sequence of grades", () => {
  const items = fc
    .array(fc.constantFrom(...ALL_GRADES), { maxLength: 40, size: "max" })
    .map((grades) => grades.reduce(applyGrade, createUngradedItem("food-0-0", MOMENT)));

  function assertForAllItems(assertItem: (item: ReviewItem) => void) {
    fc.assert(fc.property(items, assertItem), { seed: 1, numRuns: 500 });
  }

  test("intervals are whole days from 1 to 365", () => {
    assertForAllItems((item) => {
      const isValid = (days: number) => Number.isInteger(days) && days >= 1 && days <= 365;
      expect(listIntervals(item).filter((days) => !isValid(days))).toEqual([]);
    });
  });

  test("intervals are ordered by grade", () => {
    assertForAllItems((item) => {
      expect(listIntervals(item)).toEqual(listIntervals(item).sort((a, b) => a - b));
    });
  });

  test("the ease is at least 1.3 and has two decimals", () => {
    assertForAllItems(({ ease }) => {
      expect(ease).toBeGreaterThanOrEqual(1.3);
      expect(ease).toBe(Number(ease.toFixed(2)));
    });
  });
});

test("an ungraded item is due tomorrow, with no grade and the epoch as updatedAt", () => {
  expect(createUngradedItem("food-0-0", MOMENT)).toMatchObject({
    dueAt: "2027-01-13T16:00:00.000Z",
    lastGrade: null,
    updatedAt: "1970-01-01T00:00:00.000Z",
  });
});

test("a reset item has the default values and a new updatedAt, and is due today", () => {
  expect(createResetItem("food-0-0", MOMENT)).toEqual({
    phraseId: "food-0-0",
    ease: 2.5,
    intervalDays: 0,
    repetitions: 0,
    dueAt: "2027-01-12T16:00:00.000Z",
    lapses: 0,
    lastGrade: null,
    updatedAt: "2027-01-13T01:00:00.000Z",
  });
});

describe("applyQuizAnswer", () => {
  const gradedToday = applyGrade(createReviewItem(), GRADES.good);

  test("a correct answer counts as Good", () => {
    expect(applyQuizAnswer(createReviewItem(), true, MOMENT)).toEqual(gradedToday);
  });

  test("a correct answer leaves an item that was graded on the same local date unchanged", () => {
    const evening = createMoment("2027-01-13T23:59:00+08:00");
    expect(applyQuizAnswer(gradedToday, true, evening)).toBe(gradedToday);
  });

  test("a correct answer counts again on the next local date", () => {
    const midnight = createMoment("2027-01-14T00:00:00+08:00");
    expect(applyQuizAnswer(gradedToday, true, midnight).intervalDays).toBe(20);
  });

  test("a wrong answer counts as Again also when the item was graded today", () => {
    expect(applyQuizAnswer(gradedToday, false, MOMENT)).toMatchObject({ lastGrade: 0, lapses: 1 });
  });

  test("a correct answer counts on the date of a reset", () => {
    expect(applyQuizAnswer(createResetItem("food-0-0", MOMENT), true, MOMENT).lastGrade).toBe(2);
  });

  test("a correct answer counts when today's grade was undone", () => {
    const restoredItem = createReviewItem({ updatedAt: MOMENT.now.toISOString() });
    expect(applyQuizAnswer(restoredItem, true, MOMENT).intervalDays).toBe(8);
  });
});
