import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import type { z } from "zod";

import type { Category, ContentManifest, Phrase } from "../../src/domain/content";
import type { Problem } from "./problem";
import { categorySchema, manifestSchema, phraseSchema, readingExceptionSchema } from "./schemas";
import type { ReadingException } from "./schemas";

/** Relative to the repository root, the working directory of npm scripts and Jest. */
export const CONTENT_DIRECTORY = "content";

/** The records that pass their schema, and a problem for each record or file that does not. */
export interface LoadedContent {
  manifest: ContentManifest | undefined;
  categories: Category[];
  phrases: Phrase[];
  readingExceptions: ReadingException[];
  schemaProblems: Problem[];
}

export function loadContent(directory: string = CONTENT_DIRECTORY): LoadedContent {
  const schemaProblems: Problem[] = [];

  function readRecords<T>(fileName: string, schema: z.ZodType<T>, categoryId?: string): T[] {
    const report = (subject: string, message: string): void => {
      schemaProblems.push({ subject, categoryId, rule: "schema", message });
    };
    let records: ({ id?: unknown } | null)[];
    try {
      records = [JSON.parse(readFileSync(path.join(directory, fileName), "utf8"))].flat();
    } catch (error) {
      report(fileName, String(error));
      return [];
    }
    return records.flatMap((record, index) => {
      const result = schema.safeParse(record);
      if (result.success) return [result.data];
      for (const issue of result.error.issues) {
        report(`${fileName} ${record?.id ?? `[${index}]`}`, [...issue.path, issue.message].join(": "));
      }
      return [];
    });
  }

  function readPhrases(fileName: string): Phrase[] {
    const categoryId = path.basename(fileName, ".json");
    const schema = phraseSchema.refine((phrase) => phrase.categoryId === categoryId, {
      path: ["categoryId"],
      error: `Expected "${categoryId}", the name of the file`,
    });
    return readRecords(`phrases/${fileName}`, schema, categoryId);
  }

  return {
    manifest: readRecords("manifest.json", manifestSchema).at(0),
    categories: readRecords("categories.json", categorySchema),
    phrases: readdirSync(path.join(directory, "phrases"))
      .filter((fileName) => fileName.endsWith(".json"))
      .sort()
      .flatMap(readPhrases),
    readingExceptions: readRecords("reading-exceptions.json", readingExceptionSchema),
    schemaProblems,
  };
}
