import { createSerialQueue } from "../domain/serialQueue";

/** Keeps sync runs and changes of user from overlapping. */
export interface SyncRunner {
  /** Resolves after a run that began after this call. Calls made during a run share the next. */
  requestRun(run: (signal: AbortSignal) => Promise<void>): Promise<void>;
  /** Cancels the runs requested so far, and holds back later ones until `task` settles. */
  runExclusively<Result>(task: () => Promise<Result>): Promise<Result>;
  cancelRuns(): void;
}

export function createSyncRunner(): SyncRunner {
  const enqueue = createSerialQueue();
  let controller = new AbortController();
  let waitingRun: Promise<void> | null = null;

  function cancelRuns(): void {
    controller.abort();
    controller = new AbortController();
    waitingRun = null;
  }

  return {
    requestRun(run) {
      const { signal } = controller;
      waitingRun ??= enqueue(async () => {
        if (signal.aborted) return;
        waitingRun = null;
        await run(signal);
      });
      return waitingRun;
    },
    runExclusively(task) {
      cancelRuns();
      return enqueue(task);
    },
    cancelRuns,
  };
}
