import { mkdir, readdir, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { z } from "zod";
import {
  categorySchema,
  manifestSchema,
  phraseSchema,
  type Category,
  type Manifest,
  type Phrase,
} from "../../schemas/content.js";

export const BUNDLED_PACK_DIRECTORY = fileURLToPath(
  new URL("../../../../content", import.meta.url),
);

export interface ContentPack {
  manifest: Manifest;
  categories: Category[];
  phrases: Phrase[];
}

async function readJsonFile<Value>(filePath: string, schema: z.ZodType<Value>): Promise<Value> {
  const text = await readFile(filePath, "utf8");
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`${filePath} is invalid:\n${reason}`);
  }
}

/** Parsing puts the keys in the order of `schema`. */
function writeJsonFile<Value>(
  filePath: string,
  schema: z.ZodType<Value>,
  value: Value,
): Promise<void> {
  return writeFile(filePath, `${JSON.stringify(schema.parse(value), null, 2)}\n`);
}

export async function readPack(directory: string): Promise<ContentPack> {
  const manifest = await readJsonFile(path.join(directory, "manifest.json"), manifestSchema);
  const categories = await readJsonFile(
    path.join(directory, "categories.json"),
    categorySchema.array(),
  );
  const phraseLists = await Promise.all(
    categories.map(({ id }) =>
      readJsonFile(path.join(directory, "phrases", `${id}.json`), phraseSchema.array()),
    ),
  );
  return { manifest, categories, phrases: phraseLists.flat() };
}

/** Also deletes the phrase files of categories that `pack` does not have. */
export async function writePack(directory: string, pack: ContentPack): Promise<void> {
  const phraseDirectory = path.join(directory, "phrases");
  await mkdir(phraseDirectory, { recursive: true });
  for (const { id } of pack.categories) {
    const phrases = pack.phrases.filter((phrase) => phrase.categoryId === id);
    await writeJsonFile(path.join(phraseDirectory, `${id}.json`), phraseSchema.array(), phrases);
  }
  for (const fileName of await readdir(phraseDirectory)) {
    const { name, ext } = path.parse(fileName);
    if (ext === ".json" && !pack.categories.some(({ id }) => id === name)) {
      await rm(path.join(phraseDirectory, fileName));
    }
  }
  await writeJsonFile(
    path.join(directory, "categories.json"),
    categorySchema.array(),
    pack.categories,
  );
  await writeJsonFile(path.join(directory, "manifest.json"), manifestSchema, pack.manifest);
}
