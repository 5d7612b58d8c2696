import type { Manifest } from "../../schemas/content.js";
import type { Queryable } from "../database.js";
import type { ContentPack } from "./packFiles.js";
import { getContentDelta } from "./publishedContent.js";

export async function exportPack(database: Queryable): Promise<ContentPack> {
  const { version, categories, phrases } = await getContentDelta(database);
  const { rows } = await database.query<Manifest>(
    `SELECT version, format_timestamp(published_at) AS "publishedAt",
       phrase_count AS "phraseCount", checksum
     FROM content_versions WHERE version = $1`,
    [version],
  );
  const [manifest] = rows;
  if (!manifest) throw new Error("The database has no published content version.");
  return { manifest, categories, phrases };
}
