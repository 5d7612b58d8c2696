import { execFileSync, spawn } from "node:child_process";
import { EventEmitter, once } from "node:events";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import type { ContentPack } from "../src/domain/content";
import { normalizeEmail } from "../src/domain/signIn";
import { createNextPack, type ContentChanges } from "./testPack";

const SERVER_DIRECTORY = path.join(__dirname, "../server");

/** Writes `pack` in the layout of content/, for the duration of `callback`. */
async function withPackDirectory<Result>(
  { version, checksum, categories, phrases }: ContentPack,
  callback: (directory: string) => Result | Promise<Result>,
) {
  const directory = mkdtempSync(path.join(tmpdir(), "hou-lek-pack-"));
  const writeJson = (name: string, value: unknown) =>
    writeFileSync(path.join(directory, `${name}.json`), JSON.stringify(value));
  try {
    const publishedAt = new Date().toISOString();
    writeJson("manifest", { version, publishedAt, phraseCount: phrases.length, checksum });
    writeJson("categories", categories);
    mkdirSync(path.join(directory, "phrases"));
    for (const { id } of categories) {
      writeJson(
        `phrases/${id}`,
        phrases.filter((phrase) => phrase.categoryId === id),
      );
    }
    return await callback(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Starts the real server on a throwaway database. It needs PostgreSQL and `npm ci` in server/. */
export function startTestServer(initialPack: ContentPack) {
  return withPackDirectory(initialPack, async (directory) => {
    const child = spawn(process.execPath, ["--import", "tsx", "test/serve.ts", directory], {
      cwd: SERVER_DIRECTORY,
      stdio: ["ignore", "pipe", "inherit"],
    });
    const exitPromise = once(child, "exit");
    const events = new EventEmitter();
    const unreadCodes = new Map<string, string>();
    createInterface(child.stdout).on("line", (line) => {
      const message = JSON.parse(line);
      if (message.event === "code") unreadCodes.set(message.email, message.code);
      events.emit(message.event, message);
    });
    const [{ port, databaseUrl }] = await Promise.race([
      once(events, "listening"),
      exitPromise.then(() => {
        throw new Error("The test server exited. Check TEST_DATABASE_URL and server/node_modules.");
      }),
    ]);
    let publishedPack = initialPack;

    return {
      url: `http://127.0.0.1:${port}`,
      databaseUrl,
      fetch: (request: Request) => fetch(request),
      getCurrentTime: () => new Date(),

      /** Each code is returned once. Its line on stdout can arrive after the response. */
      async getSignInCode(email: string) {
        const address = normalizeEmail(email);
        while (!unreadCodes.has(address)) await once(events, "code");
        const code = unreadCodes.get(address)!;
        unreadCodes.delete(address);
        return code;
      },

      async publishContent(changes: ContentChanges) {
        publishedPack = createNextPack(publishedPack, changes);
        await withPackDirectory(publishedPack, (packDirectory) =>
          execFileSync(
            process.execPath,
            ["--import", "tsx", "src/cli/importContent.ts", packDirectory],
            {
              cwd: SERVER_DIRECTORY,
              env: { ...process.env, DATABASE_URL: databaseUrl },
            },
          ),
        );
      },

      async stopServer() {
        child.kill("SIGTERM");
        await exitPromise;
      },
    };
  });
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
