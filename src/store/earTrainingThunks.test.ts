import { launchGuest } from "../../test/guestLearner";
import { drawToneQuestion, saveToneAnswer } from "./earTrainingThunks";

test("answers are counted by tone and survive a restart", async () => {
  const { device, store } = await launchGuest();
  for (const answeredTone of [2, 5, 5] as const)
    await store.dispatch(saveToneAnswer(2, answeredTone));
  const { counts } = await (await device.launchStore()).dispatch(drawToneQuestion());
  expect(counts).toEqual([
    { tone: 2, answeredTone: 2, answerCount: 1 },
    { tone: 2, answeredTone: 5, answerCount: 2 },
  ]);
});

test("a correct answer earns no XP", async () => {
  const { device, store } = await launchGuest();
  await store.dispatch(saveToneAnswer(2, 2));
  expect((await device.launchStore()).getState().progress.xp.totalXp).toBe(0);
});
