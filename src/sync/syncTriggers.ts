import type { RandomSource } from "../domain/random";
import type { Network } from "../platform/network";

const RECONNECT_DEBOUNCE_MS = 1000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

interface TriggerHandlers {
  onSyncDue(): void;
  onReconnect(): void;
}

/** The timers and the network listener that start a sync. They fire only while started. */
export interface SyncTriggers {
  startTriggers(handlers: TriggerHandlers): void;
  stopTriggers(): void;
  isStarted(): boolean;
  /** Replaces the scheduled sync, unless that is a retry. */
  scheduleSync(delayMs: number): void;
  /** Doubles the delay with each consecutive failure, and waits at least `retryAfterSeconds`. */
  scheduleRetry(retryAfterSeconds?: number): void;
  /** Cancels the scheduled sync and resets the backoff. */
  clearSchedule(): void;
}

export function createSyncTriggers(network: Network, random: RandomSource): SyncTriggers {
  let handlers: TriggerHandlers | undefined;
  let removeNetworkListener: (() => void) | undefined;
  let syncTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartSyncTimer(delayMs: number): void {
    clearTimeout(syncTimer);
    if (handlers) syncTimer = setTimeout(handlers.onSyncDue, delayMs);
  }

  function clearSchedule(): void {
    clearTimeout(syncTimer);
    failureCount = 0;
  }

  function stopTriggers(): void {
    clearSchedule();
    clearTimeout(reconnectTimer);
    removeNetworkListener?.();
    removeNetworkListener = undefined;
    handlers = undefined;
  }

  return {
    startTriggers(newHandlers) {
      stopTriggers();
      handlers = newHandlers;
      removeNetworkListener = network.addReconnectListener(() => {
        clearTimeout(reconnectTimer);
        reconnectTimer = setTimeout(newHandlers.onReconnect, RECONNECT_DEBOUNCE_MS);
      });
    },
    stopTriggers,
    isStarted: () => handlers !== undefined,
    scheduleSync(delayMs) {
      if (failureCount === 0) restartSyncTimer(delayMs);
    },
    scheduleRetry(retryAfterSeconds = 0) {
      const backoffMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** failureCount);
      failureCount += 1;
      // The jitter keeps all devices from returning at once after an outage.
      restartSyncTimer(Math.max(retryAfterSeconds * 1000, backoffMs * (1 - random() / 4)));
    },
    clearSchedule,
  };
}
