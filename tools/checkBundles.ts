/** Checks the output of `expo export --source-maps`: what each phone bundle holds, and its size. */
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

interface PlatformMetadata {
  bundle: string;
  assets: { path: string }[];
}

const EXPORT_DIRECTORY = "dist";
const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_MEGABYTES = 7;
const MAX_ASSET_MEGABYTES = 12;
const FORBIDDEN_SOURCE = /^\/?(dev|test|e2e|bench|tools|server)\/|^\/?src\/.*\.test\./;

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), "utf8"));
}

function sumMegabytes(relativePaths: string[]): number {
  const sizes = [...new Set(relativePaths)].map(
    (relativePath) => statSync(path.join(EXPORT_DIRECTORY, relativePath)).size,
  );
  return sizes.reduce((sum, size) => sum + size, 0) / BYTES_PER_MEGABYTE;
}

function listFaults(platform: string, { bundle, assets }: PlatformMetadata): string[] {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const bytecodeSize = sumMegabytes([bundle]);
  const assetSize = sumMegabytes(assets.map((asset) => asset.path));
  console.log(
    `${platform}: ${bytecodeSize.toFixed(2)} MB of bytecode, ${assetSize.toFixed(2)} MB of assets`,
  );

  const faults = sources
    .filter((source) => FORBIDDEN_SOURCE.test(source))
    .map((source) => `the bundle contains ${source}`);
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source)))
    faults.push("the source map does not list src/App.tsx relative to the project root");
  if (bytecodeSize > MAX_BYTECODE_MEGABYTES)
    faults.push(`the bytecode exceeds ${MAX_BYTECODE_MEGABYTES} MB`);
  if (assetSize > MAX_ASSET_MEGABYTES) faults.push(`the assets exceed ${MAX_ASSET_MEGABYTES} MB`);
  return faults.map((fault) => `${platform}: ${fault}`);
}

const { fileMetadata } = readJson<{ fileMetadata: Record<string, PlatformMetadata> }>(
  "metadata.json",
);
const faults = ["ios", "android"].flatMap((platform) =>
  listFaults(platform, fileMetadata[platform]),
);
faults.forEach((fault) => console.error(fault));
process.exitCode = faults.length > 0 ? 1 : 0;
