import { createHash } from "node:crypto";
import { writeFileSync } from "node:fs";
import path from "node:path";

import { buildChecksumInput } from "../../src/domain/content";
import type { ContentManifest, Phrase } from "../../src/domain/content";
import { loadContent } from "./loadContent";
import { formatProblem } from "./problem";

export function computeChecksum(phrases: Phrase[]): string {
  return createHash("sha256").update(buildChecksumInput(phrases)).digest("hex");
}

export function countCategoryPhrases(phrases: Phrase[], categoryId: string): number {
  return phrases.filter((phrase) => phrase.categoryId === categoryId).length;
}

function writeJson(filePath: string, value: unknown): void {
  writeFileSync(filePath, `${JSON.stringify(value, null, 2)}\n`);
}

/**
 * Rewrites manifest.json and each phraseCount of categories.json in `directory`. `publishedAt`
 * becomes `now` only when the version or the checksum changes.
 */
export function refreshManifest(directory: string, now: Date, version?: number): ContentManifest {
  const { manifest: previous, categories, phrases, schemaProblems } = loadContent(directory);
  // Invalid records are not loaded, so writing now would drop categories or miscount phrases.
  const blockingProblems = schemaProblems.filter(({ subject }) => /^(phrases|categories)/.test(subject));
  if (blockingProblems.length > 0) throw new Error(blockingProblems.map(formatProblem).join("\n"));

  const minimumVersion = previous?.version ?? 1;
  const nextVersion = version ?? minimumVersion;
  if (!Number.isInteger(nextVersion) || nextVersion < minimumVersion) {
    throw new Error(`version must be an integer of at least ${minimumVersion}; got ${version}`);
  }

  const checksum = computeChecksum(phrases);
  const isUnchanged = previous?.version === nextVersion && previous.checksum === checksum;
  const manifest = {
    version: nextVersion,
    publishedAt: isUnchanged ? previous.publishedAt : now.toISOString(),
    phraseCount: phrases.length,
    checksum,
  };
  writeJson(path.join(directory, "manifest.json"), manifest);
  writeJson(
    path.join(directory, "categories.json"),
    categories.map((category) => ({
      ...category,
      phraseCount: countCategoryPhrases(phrases, category.id),
    })),
  );
  return manifest;
}
