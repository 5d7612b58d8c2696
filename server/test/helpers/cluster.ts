import { execFile } from "node:child_process";
import { once } from "node:events";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

const execute = promisify(execFile);
const readOutput = async (command: string, ...parameters: string[]) =>
  (await execute(command, parameters)).stdout.trim();

async function findFreePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

/** PostgreSQL refuses to run as root. */
async function getUnprivilegedOwner() {
  if (process.getuid?.() !== 0) return undefined;
  return {
    uid: Number(await readOutput("id", "-u", "nobody")),
    gid: Number(await readOutput("id", "-g", "nobody")),
  };
}

/** Creates and starts a throwaway PostgreSQL cluster with the programs that `pg_config` names. */
export async function startCluster() {
  const binDirectory = await readOutput("pg_config", "--bindir");
  const directory = await mkdtemp(path.join(tmpdir(), "hou-lek-cluster-"));
  const owner = await getUnprivilegedOwner();
  if (owner) await chown(directory, owner.uid, owner.gid);
  const port = await findFreePort();

  const runProgram = (program: string, ...parameters: string[]) =>
    execute(path.join(binDirectory, program), ["--pgdata=data", ...parameters], {
      cwd: directory,
      ...owner,
    });
  const options = `--options=-p ${port} -h 127.0.0.1 -k ${directory}`;
  const start = () => runProgram("pg_ctl", "start", "--log=postgres.log", options);
  const stop = (mode: string) => runProgram("pg_ctl", "stop", `--mode=${mode}`);

  await runProgram(
    "initdb",
    "--username=postgres",
    "--auth=trust",
    "--encoding=UTF8",
    "--no-locale",
    "--no-sync",
  );
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      await stop("immediate");
      await rm(directory, { recursive: true });
    },
  };
}
