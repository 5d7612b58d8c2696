import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";

const CONTENT_TYPES: Record<string, string> = {
  ".html": "text/html",
  ".js": "text/javascript",
  ".wasm": "application/wasm",
};

async function exportWebBuild() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), "hou-lek-web-"));
  console.log("Exporting the web build of dev/");
  execFileSync("npx", ["expo", "export", "--platform", "web", "--output-dir", outputDirectory], {
    cwd: path.join(__dirname, "../../dev"),
  });
  return outputDirectory;
}

function createFileServer(directory: string) {
  return createServer(({ url = "/" }, response) => {
    const { pathname } = new URL(url, "http://127.0.0.1");
    if (pathname === "/favicon.ico") return response.writeHead(204).end();
    const filePath = path.join(directory, pathname === "/" ? "index.html" : pathname);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? "application/octet-stream";
    readFile(filePath).then(
      (body) => response.writeHead(200, { "Content-Type": contentType }).end(body),
      () => response.writeHead(404).end(),
    );
  });
}

/**
 * Serves a production web build of the dev entry on a free loopback port, and passes its address
 * to the workers in WEB_URL. Set WEB_BUILD_DIRECTORY to reuse an earlier export.
 */
export default async function serveWebBuild() {
  const directory = process.env.WEB_BUILD_DIRECTORY ?? (await exportWebBuild());
  const server = createFileServer(directory).listen(0, "127.0.0.1");
  await once(server, "listening");
  process.env.WEB_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return async () => {
    server.close();
    if (!process.env.WEB_BUILD_DIRECTORY) await rm(directory, { recursive: true });
  };
}
