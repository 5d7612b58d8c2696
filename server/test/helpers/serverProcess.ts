import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import type { Pool } from "pg";
import { createSession } from "../../src/lib/auth/sessions.js";
import { findOrCreateUser } from "../../src/lib/profile/users.js";
import { createEmail } from "./client.js";

export const SERVER_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));
export const JWT_SECRET = "secret-of-a-server-process-under-test";

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs the release entry in a child process, and resolves once it listens. */
export async function startServerProcess(
  settings: { DATABASE_URL: string; SMTP_URL?: string },
  nodeArguments = ["--import", "tsx", "src/index.ts"],
) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: {
      SMTP_URL: "smtp://127.0.0.1:1",
      MAIL_FROM: "codes@example.com",
      JWT_SECRET,
      PORT: "0",
      ...settings,
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");
  const lines = createInterface(child.stdout);
  const [firstLine] = await Promise.race([once(lines, "line"), exit]);
  if (typeof firstLine !== "string") throw new Error(`The server exited with code ${firstLine}`);
  lines.close();
  child.stdout.resume();
  return {
    baseUrl: `http://127.0.0.1:${JSON.parse(firstLine).port}`,
    pid: child.pid!,
    /** Resolves to the exit code, which is null if the signal ended the process. */
    async stop(signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}

/** Creates a user and a session without a sign-in code. */
export async function createSignedInUser(pool: Pool, email = createEmail()) {
  const id = await findOrCreateUser(pool, email, "en", new Date());
  return { id, ...(await createSession(pool, JWT_SECRET, id, new Date())) };
}
