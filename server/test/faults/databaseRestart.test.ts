import pg from "pg";
import request from "supertest";
import { expect, onTestFinished, test } from "vitest";
import { migrateDatabase } from "../../dev/database.js";
import { startCluster } from "../helpers/cluster.js";
import { startPushLoad } from "../helpers/pushLoad.js";
import { createSignedInUser, startServerProcess } from "../helpers/serverProcess.js";

// "immediate" aborts every backend, so the next start goes through crash recovery.
test.each(["fast", "immediate"])(
  "a %s PostgreSQL restart under load loses no acknowledged push, and the server recovers",
  async (mode) => {
    const cluster = await startCluster();
    onTestFinished(cluster.remove);
    await migrateDatabase(cluster.url);
    const pool = new pg.Pool({ connectionString: cluster.url });
    const users = await Promise.all(Array.from({ length: 8 }, () => createSignedInUser(pool)));
    await pool.end();
    const server = await startServerProcess({ DATABASE_URL: cluster.url });
    onTestFinished(async () => void (await server.stop()));
    const load = startPushLoad(users, () => server.baseUrl);
    onTestFinished(load.stop);

    await load.waitForPushes(100);
    await cluster.stop(mode);
    const healthDuringOutage = await request(server.baseUrl).get("/health");
    await load.waitForFailure();
    await cluster.start();
    await load.waitForPushes(100);
    await load.stop();

    expect(healthDuringOutage.body.code).toBe("service_unavailable");
    expect([...load.failureStatuses]).toEqual([503]);
    await load.expectNoLoss();
  },
);
