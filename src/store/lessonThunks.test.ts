import { completeLesson } from "../../test/storeActions";
import { createTestDevice } from "../../test/testDevice";

test("a perfect first lesson earns 25 XP", async () => {
  const store = await (await createTestDevice()).launchStore();
  const result = await completeLesson(store);
  expect(result.earnedXp).toBe(25);
});
