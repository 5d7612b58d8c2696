import type { Pool, PoolClient } from "pg";
import { runInTransaction } from "../database.js";
import type { ContentPack } from "./packFiles.js";
import { getContentVersion } from "./publishedContent.js";

async function listDraftChanges(client: PoolClient): Promise<string> {
  const { rows } = await client.query<{ id: string }>("SELECT id FROM draft_changes LIMIT 10");
  return rows.map((row) => row.id).join(", ");
}

async function replaceDraft(client: PoolClient, pack: ContentPack): Promise<void> {
  await client.query("DELETE FROM draft_phrases; DELETE FROM draft_categories");
  await client.query(
    `INSERT INTO draft_categories (id, category_order, names, icon, lesson_titles)
     SELECT * FROM json_to_recordset($1)
       AS category (id text, "order" integer, names jsonb, icon text, "lessonTitles" jsonb)`,
    [JSON.stringify(pack.categories)],
  );
  await client.query(
    `INSERT INTO draft_phrases (id, category_id, lesson_index, phrase_order, hanzi, jyutping,
       translations, note, is_slang, synonym_group, is_essential)
     SELECT * FROM json_to_recordset($1) AS phrase (id text, "categoryId" text,
       "lessonIndex" integer, "order" integer, hanzi text, jyutping text, translations jsonb,
       note jsonb, "isSlang" boolean, "synonymGroup" text, "isEssential" boolean)`,
    [JSON.stringify(pack.phrases)],
  );
}

/** A device at `publishedVersion` downloads only the phrases with a higher contentVersion. */
async function assertPhraseVersions(
  client: PoolClient,
  { manifest, phrases }: ContentPack,
  publishedVersion: number,
): Promise<void> {
  const { rows } = await client.query<{ id: string }>(
    "SELECT id FROM draft_changes WHERE kind = 'phrase'",
  );
  const changedIds = new Set(rows.map((row) => row.id));
  for (const { id, contentVersion } of phrases) {
    const minVersion = changedIds.has(id) ? publishedVersion + 1 : 1;
    if (contentVersion < minVersion || contentVersion > manifest.version) {
      throw new Error(
        `Phrase ${id} has contentVersion ${contentVersion}; expected ${minVersion} to ${manifest.version}.`,
      );
    }
  }
}

/** Publishes the draft under the version numbers of `pack`, which the checksum covers. */
async function publishDraft(client: PoolClient, { manifest, phrases }: ContentPack): Promise<void> {
  await client.query("CALL validate_draft_lessons()");
  await client.query("CALL copy_draft($1)", [manifest.version]);
  await client.query(
    `UPDATE published_phrases AS stored SET content_version = phrase."contentVersion"
     FROM json_to_recordset($1) AS phrase (id text, "contentVersion" integer)
     WHERE stored.id = phrase.id AND stored.content_version <> phrase."contentVersion"`,
    [JSON.stringify(phrases, ["id", "contentVersion"])],
  );
  await client.query("CALL record_content_version($1, $2)", [
    manifest.version,
    manifest.publishedAt,
  ]);
}

/**
 * Publishes `pack` if it is newer than the published version, and returns whether it was. Never
 * discards unpublished edits, and never gives a version number a second meaning.
 */
export function importPack(pool: Pool, pack: ContentPack): Promise<boolean> {
  const { version, checksum } = pack.manifest;
  return runInTransaction(pool, async (client) => {
    await client.query("CALL lock_content()");
    const { version: publishedVersion } = await getContentVersion(client);
    if (version < publishedVersion) return false;

    if (version === publishedVersion) {
      await client.query("SAVEPOINT comparison");
      await replaceDraft(client, pack);
      const differingIds = await listDraftChanges(client);
      await client.query("ROLLBACK TO comparison");
      if (!differingIds) return false;
      throw new Error(
        `Version ${version} is already published with different content: ${differingIds}.`,
      );
    }

    const editedIds = await listDraftChanges(client);
    if (editedIds) throw new Error(`The draft has unpublished changes: ${editedIds}.`);
    await replaceDraft(client, pack);
    await assertPhraseVersions(client, pack, publishedVersion);
    await publishDraft(client, pack);
    const published = await getContentVersion(client);
    if (published.checksum !== checksum) {
      throw new Error(
        `The manifest has checksum ${checksum}; the phrases give ${published.checksum}.`,
      );
    }
    return true;
  });
}
