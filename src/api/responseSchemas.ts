import { array, boolean, mixed, number, object, string, type Schema } from "yup";

// These schemas tell the API's answers from those of a proxy or a Wi-Fi login page. They skip the
// elements of lists, whose validation would dominate the cost of a large pull.

const text = string().defined();
const count = number().required();
const list = array().required();

function defineBody(shape: Record<string, Schema>): Schema {
  return object(shape).required();
}

/** The body of a 204 response. */
export const emptySchema = mixed();

export const errorSchema = object({ code: text, message: text }).required();

export const tokenPairSchema = defineBody({ accessToken: text, refreshToken: text });

export const profileSchema = defineBody({
  id: text,
  email: text,
  displayName: text.nullable(),
  uiLanguage: text,
  dailyGoal: count,
  speechRate: count,
  totalXp: count,
  lessonCount: count,
});

export const signInSchema = defineBody({
  accessToken: text,
  refreshToken: text,
  user: profileSchema,
});

export const pushSchema = defineBody({ totalXp: count, rejectedRecords: list });

export const pullSchema = defineBody({
  xpEvents: list,
  reviewItems: list,
  lessonProgress: list,
  achievements: list,
  bookmarks: list,
  profile: profileSchema,
  nextSince: text,
  hasMore: boolean().required(),
});

export const leaderboardSchema = defineBody({
  entries: list,
  currentUser: object().defined().nullable(),
  weekEndsAt: text,
});

export const contentVersionSchema = defineBody({ version: count, checksum: text });

export const contentDeltaSchema = defineBody({
  version: count,
  checksum: text,
  categories: list,
  phrases: list,
  removedPhraseIds: list,
});
