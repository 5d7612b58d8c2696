import { readReviewItem } from "../src/store/statisticsThunks";
import type { AppStore } from "../src/store/store";
import { completeLesson } from "./storeActions";
import { createTestDevice } from "./testDevice";
import { SMALL_PACK } from "./testPack";

export const FIRST_LESSON_PHRASE_IDS = SMALL_PACK.phrases.slice(0, 10).map(({ id }) => id);

/** Launches an offline device at 09:00 on Wednesday 13 January 2027, in Hong Kong. */
export async function launchGuest() {
  const device = await createTestDevice({ bundledPack: SMALL_PACK });
  return { device, store: await device.launchStore() };
}

/** Completes `lessonCount` lessons, at most eight, and launches again on the next day. */
export async function launchGuestWithDueItems(lessonCount = 1) {
  const { device, store } = await launchGuest();
  const lessons = store.getState().library.categories.flatMap((category) => category.lessons);
  for (const lesson of lessons.slice(0, lessonCount)) await completeLesson(store, lesson);
  device.advanceDays(1);
  return { device, store: await device.launchStore() };
}

export function readFirstLessonItems(store: AppStore) {
  return Promise.all(FIRST_LESSON_PHRASE_IDS.map((id) => store.dispatch(readReviewItem(id))));
}
