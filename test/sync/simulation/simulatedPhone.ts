import { pickItem, type RandomSource } from "../../../src/domain/random";
import { launchPhone, type Backend } from "../helpers";

const DAY_MS = 86_400_000;
const CLOCK_SKEWS_MS = [0, 0, 0, 5 * 60_000, -3 * 3_600_000, -9 * DAY_MS, 365 * DAY_MS];
const TIME_ZONES = ["Asia/Hong_Kong", "America/Los_Angeles", "Pacific/Kiritimati"];
/** The app does not await these requests, so faults on them would make a seed unrepeatable. */
const BACKGROUND_PATHS = /\/content\/|\/auth\/logout/;

/** Records, in the app's own transactions, each XP event that this device creates or merges. */
const LEDGER_SCHEMA = `
  CREATE TABLE ledger (owner_id TEXT, event_id TEXT);
  CREATE TRIGGER record_event AFTER INSERT ON xp_events WHEN NEW.pending_revision > 0
  BEGIN INSERT INTO ledger VALUES (NEW.user_id, NEW.id); END`;

export interface World {
  server: Backend;
  random: RandomSource;
  nowMs: number;
  isFaulty: boolean;
  /** Requests whose sender gave up, and which reach the server later. */
  lateRequests: Request[];
  /** Runs other steps while a response is on its way. */
  delayResponse(): Promise<void>;
  faultCounts: Record<string, number>;
}

export class ProcessKilledError extends Error {}

async function sendWithRandomFault(world: World, request: Request) {
  const faults = [
    "lostRequest",
    "lostResponse",
    "repeatedRequest",
    "lateRequest",
    "delayedResponse",
    "delayedResponse",
  ];
  const fault = world.isFaulty && world.random() < 0.3 ? pickItem(faults, world.random) : null;
  if (fault) world.faultCounts[fault] = (world.faultCounts[fault] ?? 0) + 1;
  const body = (await request.text()) || undefined;
  const { url, method, headers } = request;
  const copyRequest = () => new Request(url, { method, headers, body });

  if (fault === "lateRequest" && !url.includes("/auth/code/"))
    world.lateRequests.push(copyRequest());
  if (fault === "lostRequest" || fault === "lateRequest") throw new TypeError("Request lost");
  if (fault === "repeatedRequest") await (await world.server.fetch(copyRequest())).text();
  const response = await world.server.fetch(copyRequest());
  const responseBody = (await response.text()) || null;
  if (fault === "delayedResponse") await world.delayResponse();
  if (fault === "lostResponse") throw new TypeError("Response lost");
  return new Response(responseBody, response);
}

/** Returns `target` with `beforeCall` run before each method. */
function interceptCalls<Target extends object>(target: Target, beforeCall: () => void): Target {
  const methods = Object.entries(target).filter(([, value]) => typeof value === "function");
  return Object.fromEntries(
    methods.map(([name, method]) => [
      name,
      async (...parameters: unknown[]) => {
        beforeCall();
        return method(...parameters);
      },
    ]),
  ) as Target;
}

/** A phone whose process can die at any SQL statement, storage call or request. */
export async function createSimulatedPhone(world: World) {
  let appProcess = { remainingCallCount: Infinity };

  function countCall(callerProcess: typeof appProcess) {
    if (--callerProcess.remainingCallCount < 0) throw new ProcessKilledError();
  }

  const phone = await launchPhone({
    ...world.server,
    async fetch(request: Request) {
      if (BACKGROUND_PATHS.test(request.url)) return world.server.fetch(request);
      countCall(appProcess);
      return sendWithRandomFault(world, request);
    },
  });
  const { connection, keyValueStorage, tokenStorage } = phone;
  await phone.syncNow();
  await connection.execAsync(LEDGER_SCHEMA);
  let skewMs = 0;

  const simulatedPhone = Object.assign(phone, {
    /** Access that a kill does not affect. */
    disk: { connection, tokenStorage },
    isKilled: () => appProcess.remainingCallCount < 0,

    /** The process dies after `callCount` more calls. */
    scheduleKill(callCount: number) {
      appProcess.remainingCallCount = callCount;
    },

    async restartProcess() {
      appProcess.remainingCallCount = -1;
      // SQLite rolls back the transaction of a dead process, if there is one.
      await connection.execAsync("ROLLBACK").catch(() => undefined);
      const newProcess = (appProcess = { remainingCallCount: Infinity });
      phone.connection = interceptCalls(connection, () => countCall(newProcess));
      phone.keyValueStorage = interceptCalls(keyValueStorage, () => countCall(newProcess));
      phone.tokenStorage = interceptCalls(tokenStorage, () => countCall(newProcess));
      await phone.relaunchApp();
      await phone.syncNow();
    },

    changeClock() {
      skewMs = pickItem(CLOCK_SKEWS_MS, world.random);
      phone.moment.timeZone = pickItem(TIME_ZONES, world.random);
    },

    updateClock() {
      phone.moment.now = new Date(world.nowMs + skewMs);
    },
  });
  simulatedPhone.changeClock();
  await simulatedPhone.restartProcess();
  return simulatedPhone;
}

export type SimulatedPhone = Awaited<ReturnType<typeof createSimulatedPhone>>;
