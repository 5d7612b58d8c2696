import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo, ListenOptions } from "node:net";
import { createApp } from "../app.js";
import { purgeExpiredRows } from "./purge.js";
import type { Services } from "./services.js";
import { HOUR_MS } from "./time.js";

const REQUEST_TIMEOUT_MS = 30_000;
/** Above the 60 s idle timeout of common load balancers, which must close first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const SHUTDOWN_POLL_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  /** Refuses new connections, finishes the requests in progress, then closes the pool. */
  stop(): Promise<void>;
}

export async function startServer(
  services: Services,
  options: ListenOptions,
): Promise<RunningServer> {
  const { pool, logger } = services;
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(services),
  );
  await once(server.listen(options), "listening");

  const purgeTimer = setInterval(() => {
    purgeExpiredRows(pool, services.getCurrentTime()).catch((err: unknown) =>
      logger.warn({ err }, "Purging expired rows failed"),
    );
  }, HOUR_MS);

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      clearInterval(purgeTimer);
      // close() leaves a keep-alive connection open if it is serving a request at that moment.
      const idleTimer = setInterval(() => server.closeIdleConnections(), SHUTDOWN_POLL_INTERVAL_MS);
      const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), "close");
      clearInterval(idleTimer);
      clearTimeout(deadlineTimer);
      await pool.end();
    },
  };
}

/** Runs `stop` once, however many SIGINT and SIGTERM signals arrive. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => {
      stopping ??= stop();
    });
  }
}
