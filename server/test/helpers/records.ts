import { randomUUID } from "node:crypto";

/** The time of the test server: a Wednesday. Its week begins on 2026-03-09. */
export const START_TIME = "2026-03-11T12:00:00.000Z";

const TIME = "2026-03-11T10:00:00.000Z";
const AMOUNTS = { lesson: 10, quiz_correct: 2, perfect_quiz: 5, review: 1 };

export function buildEvent(
  reason: keyof typeof AMOUNTS = "lesson",
  createdAt = TIME,
  overrides = {},
) {
  return {
    id: randomUUID() as string,
    amount: AMOUNTS[reason],
    reason,
    createdAt,
    localDate: createdAt.slice(0, 10),
    dailyGoal: 20,
    ...overrides,
  };
}

export const buildEvents = (count: number, ...parameters: Parameters<typeof buildEvent>) =>
  Array.from({ length: count }, () => buildEvent(...parameters));

export const buildReviewItem = (overrides = {}) => ({
  phraseId: "food-0001",
  ease: 2.35,
  intervalDays: 3,
  repetitions: 2,
  dueAt: "2026-03-13T16:00:00.000Z",
  lapses: 1,
  lastGrade: 2,
  updatedAt: TIME,
  ...overrides,
});

export const buildLesson = (overrides = {}) => ({
  categoryId: "food",
  lessonIndex: 0,
  status: "completed",
  bestScore: 4,
  completedAt: TIME,
  ...overrides,
});

export const buildAchievement = (overrides = {}) => ({
  achievementId: "first-lesson",
  unlockedAt: TIME,
  ...overrides,
});

export const buildBookmark = (overrides = {}) => ({
  phraseId: "food-0001",
  isBookmarked: true,
  updatedAt: TIME,
  ...overrides,
});

export const buildOneOfEach = () => ({
  xpEvents: [buildEvent()],
  reviewItems: [buildReviewItem()],
  lessonProgress: [buildLesson()],
  achievements: [buildAchievement()],
  bookmarks: [buildBookmark()],
});

export const EMPTY_LISTS = {
  xpEvents: [],
  reviewItems: [],
  lessonProgress: [],
  achievements: [],
  bookmarks: [],
};
