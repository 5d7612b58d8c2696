import type { ContentDelta, ContentVersion } from "../../schemas/content.js";
import { getOnlyRow, type Queryable } from "../database.js";

/** An empty library is version 0 and has the checksum of no lines. */
const CURRENT_VERSION_SQL = `
  SELECT version, checksum FROM content_versions
  UNION ALL
  SELECT 0, encode(sha256(''), 'hex')
  ORDER BY version DESC LIMIT 1`;

// One statement reads one snapshot, so the checksum matches even while a version is published.
const DELTA_SQL = `
  SELECT version, checksum,
    (SELECT coalesce(json_agg(json_build_object(
       'id', id, 'order', category_order, 'names', names, 'icon', icon,
       'phraseCount', coalesce(phrase_count, 0), 'lessonTitles', lesson_titles
     ) ORDER BY category_order), '[]')
     FROM published_categories LEFT JOIN (
       SELECT category_id AS id, count(*) AS phrase_count
       FROM published_phrases WHERE NOT is_removed GROUP BY category_id
     ) AS counts USING (id)) AS categories,
    (SELECT coalesce(json_agg(json_strip_nulls(json_build_object(
       'id', id, 'categoryId', category_id, 'lessonIndex', lesson_index, 'order', phrase_order,
       'hanzi', hanzi, 'jyutping', jyutping, 'translations', translations, 'note', note,
       'isSlang', is_slang, 'contentVersion', content_version, 'synonymGroup', synonym_group,
       'isEssential', is_essential
     )) ORDER BY category_id, lesson_index, phrase_order), '[]')
     FROM published_phrases WHERE content_version > $1 AND NOT is_removed) AS phrases,
    ARRAY(
      SELECT id FROM published_phrases WHERE content_version > $1 AND is_removed ORDER BY id
    ) AS "removedPhraseIds"
  FROM (${CURRENT_VERSION_SQL}) AS current_version`;

export async function getContentVersion(database: Queryable): Promise<ContentVersion> {
  return getOnlyRow(await database.query<ContentVersion>(CURRENT_VERSION_SQL));
}

export async function getContentDelta(database: Queryable, since = 0): Promise<ContentDelta> {
  return getOnlyRow(await database.query<ContentDelta>(DELTA_SQL, [since]));
}
