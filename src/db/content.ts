import type { ContentPack, Phrase } from "../domain/content";
import type { Sql } from "./database";

interface PackRow {
  version: number;
  checksum: string;
  categoriesJson: string;
  phrasesJson: string;
}

/** Returns null before the first import. The phrases cross the native bridge as one string. */
export async function loadContentPack(sql: Sql): Promise<ContentPack | null> {
  const [row] = await sql.getAllAsync<PackRow | undefined>(
    `SELECT version, checksum, categories_json AS categoriesJson,
       (SELECT '[' || coalesce(group_concat(phrase_json), '') || ']' FROM phrases) AS phrasesJson
     FROM content_pack`,
    [],
  );
  if (!row) return null;
  return {
    version: row.version,
    checksum: row.checksum,
    categories: JSON.parse(row.categoriesJson),
    phrases: JSON.parse(row.phrasesJson),
  };
}

async function insertPhrases(sql: Sql, phrases: Phrase[]): Promise<void> {
  // With the ids as keys, SQLite does not parse each phrase a second time to find its id.
  const phrasesById = Object.fromEntries(phrases.map((phrase) => [phrase.id, phrase]));
  await sql.runAsync("INSERT INTO phrases (id, phrase_json) SELECT key, value FROM json_each(?)", [
    JSON.stringify(phrasesById),
  ]);
}

/** Review items of phrases that `pack` lacks are kept; queries hide them by joining `phrases`. */
export async function replaceContentPack(sql: Sql, pack: ContentPack): Promise<void> {
  await sql.execAsync("DELETE FROM phrases");
  await insertPhrases(sql, pack.phrases);
  await sql.runAsync(
    "REPLACE INTO content_pack (id, version, checksum, categories_json) VALUES (1, ?, ?, ?)",
    [pack.version, pack.checksum, JSON.stringify(pack.categories)],
  );
}

/** Returns the stored pack, after replacing it with `bundledPack` if that is newer. */
export async function installBundledPack(sql: Sql, bundledPack: ContentPack): Promise<ContentPack> {
  const storedPack = await loadContentPack(sql);
  if (storedPack && storedPack.version >= bundledPack.version) return storedPack;
  await replaceContentPack(sql, bundledPack);
  return bundledPack;
}
