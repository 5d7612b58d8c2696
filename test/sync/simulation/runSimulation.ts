import { randomUUID } from "node:crypto";
import { createApiClient } from "../../../src/api/client";
import { ApiError } from "../../../src/api/errors";
import { loadActiveAccount } from "../../../src/db/accounts";
import { LANGUAGES } from "../../../src/domain/content";
import { pickItem } from "../../../src/domain/random";
import { GRADES } from "../../../src/domain/scheduler";
import { DAILY_GOALS } from "../../../src/domain/xp";
import { completeSignIn, signOut, verifySignInCode } from "../../../src/store/accountThunks";
import { resetPhraseProgress, toggleBookmark } from "../../../src/store/progressThunks";
import { undoLastGrade } from "../../../src/store/reviewThunks";
import { saveSettings } from "../../../src/store/settingsThunks";
import { signIn } from "../../accountActions";
import { createSeededRandom } from "../../seededRandom";
import { completeLesson, reviewCards } from "../../storeActions";
import { SMALL_PACK } from "../../testPack";
import { syncPhones, type Backend } from "../helpers";
import { createSimulatedPhone, ProcessKilledError } from "./simulatedPhone";
import type { SimulatedPhone, World } from "./simulatedPhone";

const STEP_COUNT = 50;
const HOUR_MS = 3_600_000;
/** Few phrases, so that the devices conflict. */
const PHRASE_IDS = SMALL_PACK.phrases.slice(0, 4).map(({ id }) => id);

type Step = (phone: SimulatedPhone) => unknown;

function createLearningSteps({ random }: World): Step[] {
  const pick = <Item>(items: readonly Item[]) => pickItem(items, random);
  const finishLesson: Step = ({ store }) =>
    completeLesson(store, {
      categoryId: pick(["greetings", "greetings", "numbers"]),
      lessonIndex: pick([0, 0, 1, 2]),
      score: pick([0, 3, 4, 5]),
    });
  const gradeCards: Step = async ({ store }) => {
    await reviewCards(store, pick([1, 3, 6]), pick(Object.values(GRADES)));
    if (store.getState().review.canUndo && random() < 0.2) await store.dispatch(undoLastGrade());
  };
  return [
    finishLesson,
    finishLesson,
    gradeCards,
    gradeCards,
    ({ store }) => store.dispatch(resetPhraseProgress(pick(PHRASE_IDS))),
    ({ store }) => store.dispatch(toggleBookmark(pick(PHRASE_IDS))),
    ({ store }) =>
      store.dispatch(
        saveSettings(pick([{ dailyGoal: pick(DAILY_GOALS) }, { uiLanguage: pick(LANGUAGES) }])),
      ),
  ];
}

async function signInWithRandomChoice(world: World, phone: SimulatedPhone, email: string) {
  await createApiClient(world.server.url, world.server.fetch).requestCode(email, "en");
  const code = await world.server.getSignInCode(email);
  const result = await phone.store.dispatch(verifySignInCode(email, code));
  if (result.kind === "signedIn") return;
  const choice = world.random() < 0.2 ? "keepCloud" : "merge";
  try {
    await phone.store.dispatch(completeSignIn(result.pendingSignIn, choice));
  } finally {
    await phone.syncNow();
    const { connection } = phone.disk;
    if (phone.isKilled()) await connection.execAsync("ROLLBACK").catch(() => undefined);
    if (choice === "keepCloud" && (await loadActiveAccount(connection)).userId !== "guest") {
      await connection.execAsync("DELETE FROM ledger WHERE owner_id = 'guest'");
    }
  }
}

function createDeviceSteps(world: World, email: string): Step[] {
  const syncPhone: Step = (phone) => phone.syncNow();
  const signInOrSync: Step = (phone) =>
    phone.getState().account.userId === "guest"
      ? signInWithRandomChoice(world, phone, email)
      : phone.syncNow();
  return [
    syncPhone,
    syncPhone,
    signInOrSync,
    signInOrSync,
    signInOrSync,
    (phone) => world.random() < 0.6 && phone.store.dispatch(signOut()),
    (phone) => (phone.faults.isOffline = world.random() < 0.35),
    (phone) => phone.changeClock(),
    async ({ disk: { tokenStorage } }) => {
      const tokens = await tokenStorage.loadTokens();
      if (tokens) await tokenStorage.saveTokens({ ...tokens, accessToken: "expired" });
    },
  ];
}

async function deliverLateRequests(world: World) {
  for (const request of world.lateRequests.splice(0))
    await (await world.server.fetch(request)).text();
}

/** Only a kill and a failed request may end a step early. */
async function runStep(world: World, phone: SimulatedPhone, step: Step) {
  world.nowMs += 60_000;
  phone.updateClock();
  try {
    await step(phone);
  } catch (error) {
    if (!(error instanceof ProcessKilledError || error instanceof ApiError)) throw error;
  }
}

/** Drives three phones through random steps and faults, then signs all in and syncs them. */
export async function runSimulation(
  server: Backend,
  seed: number,
  faultCounts: World["faultCounts"],
) {
  const random = createSeededRandom(seed);
  const email = `${randomUUID()}@example.com`;
  const phones: SimulatedPhone[] = [];
  const busyPhones = new Set<SimulatedPhone>();

  const world: World = {
    server,
    random,
    nowMs: Date.now() - 30 * 24 * HOUR_MS,
    isFaulty: false,
    lateRequests: [],
    faultCounts,
    async delayResponse() {
      const phone = pickItem(phones, random);
      // A guest in the merge dialog cannot study, and the ledger relies on that.
      if (!busyPhones.has(phone)) await runPhoneStep(phone, pickItem(allSteps, random));
      else if (phone.getState().account.userId !== "guest")
        await runStep(world, phone, pickItem(learningSteps, random));
    },
  };
  const learningSteps = createLearningSteps(world);
  const deviceSteps = createDeviceSteps(world, email);
  const allSteps = [...learningSteps, ...deviceSteps];

  async function runPhoneStep(phone: SimulatedPhone, step: Step) {
    busyPhones.add(phone);
    const isKillScheduled = random() < 0.15;
    if (isKillScheduled) phone.scheduleKill(Math.floor(random() ** 2 * 90));
    await runStep(world, phone, step);
    // A sign-in and a sign-out start a sync in the background.
    if (isKillScheduled || !learningSteps.includes(step)) await phone.syncNow();
    if (phone.isKilled()) faultCounts.kill = (faultCounts.kill ?? 0) + 1;
    if (isKillScheduled) await phone.restartProcess();
    busyPhones.delete(phone);
  }

  for (let index = 0; index < 3; index++) phones.push(await createSimulatedPhone(world));
  world.isFaulty = true;
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    world.nowMs += Math.floor(random() * 24 * HOUR_MS);
    await runPhoneStep(pickItem(phones, random), pickItem(allSteps, random));
    if (random() < 0.2) await deliverLateRequests(world);
  }

  world.isFaulty = false;
  await deliverLateRequests(world);
  for (const phone of phones) {
    phone.faults.isOffline = false;
    if (phone.getState().account.userId === "guest") await signIn(phone.store, server, { email });
  }
  await syncPhones(...phones);
  await syncPhones(...phones);
  return { phones, email };
}
