-- What the next publish_content() would change.
CREATE VIEW draft_changes AS
WITH draft AS (
  SELECT 'phrase' AS kind, id, to_jsonb(phrase) AS fields FROM draft_phrases AS phrase
  UNION ALL
  SELECT 'category', id, to_jsonb(category) FROM draft_categories AS category
), published AS (
  SELECT 'phrase' AS kind, id, to_jsonb(phrase) - 'content_version' - 'is_removed' AS fields
  FROM published_phrases AS phrase WHERE NOT is_removed
  UNION ALL
  SELECT 'category', id, to_jsonb(category) FROM published_categories AS category
)
SELECT kind, id, CASE
  WHEN published.fields IS NULL THEN 'added'
  WHEN draft.fields IS NULL THEN 'removed'
  ELSE 'changed'
END AS change
FROM draft FULL JOIN published USING (kind, id)
WHERE draft.fields IS DISTINCT FROM published.fields;

-- Serializes publishing and importing, and holds off edits until the transaction ends.
CREATE PROCEDURE lock_content()
LANGUAGE sql AS $$
  LOCK TABLE content_versions, draft_categories, draft_phrases IN EXCLUSIVE MODE
$$;

-- The rules that span rows, and so cannot hold while an edit is under way.
CREATE PROCEDURE validate_draft_lessons()
LANGUAGE plpgsql AS $$
DECLARE
  lesson record;
BEGIN
  FOR lesson IN
    SELECT format('lesson %s of %s', lesson_index, category_id) AS subject,
      coalesce(has_title, false) AS has_title, coalesce(phrase_count, 0) AS phrase_count
    FROM (
      SELECT id AS category_id, true AS has_title,
        generate_series(0, jsonb_array_length(lesson_titles) - 1) AS lesson_index
      FROM draft_categories
    ) AS titles
    FULL JOIN (
      SELECT category_id, lesson_index, count(*) AS phrase_count FROM draft_phrases GROUP BY 1, 2
    ) AS phrases USING (category_id, lesson_index)
  LOOP
    CALL assert_valid(lesson.has_title, lesson.subject,
      'it has no entry in draft_categories.lesson_titles');
    CALL assert_valid(lesson.phrase_count >= 5, lesson.subject,
      format('it has %s phrases, and its quiz needs 5', lesson.phrase_count));
  END LOOP;
END
$$;

CREATE PROCEDURE copy_draft(new_version integer)
LANGUAGE sql AS $$
  DELETE FROM published_phrases WHERE id IN (
    SELECT id FROM draft_changes WHERE kind = 'phrase' AND change <> 'removed'
  );
  INSERT INTO published_phrases
  SELECT *, new_version FROM draft_phrases WHERE id NOT IN (SELECT id FROM published_phrases);
  UPDATE published_phrases SET is_removed = true, content_version = new_version
  WHERE NOT is_removed AND id NOT IN (SELECT id FROM draft_phrases);

  DELETE FROM published_categories;
  INSERT INTO published_categories SELECT * FROM draft_categories;
$$;

-- The checksum is the SHA-256 of the sorted id:contentVersion lines of all visible phrases.
CREATE PROCEDURE record_content_version(new_version integer, publication_time timestamptz)
LANGUAGE sql AS $$
  INSERT INTO content_versions
  SELECT new_version, publication_time, count(*), encode(sha256(convert_to(
    coalesce(string_agg(line, E'\n' ORDER BY line COLLATE "C"), ''), 'UTF8'
  )), 'hex')
  FROM (
    SELECT id || ':' || content_version AS line FROM published_phrases WHERE NOT is_removed
  ) AS lines
$$;

-- Publishes the draft as the next version and returns its number. It runs with its owner's
-- privileges, so that editors need no write access to the published tables.
CREATE FUNCTION publish_content() RETURNS integer
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  new_version integer;
BEGIN
  CALL lock_content();
  IF NOT EXISTS (SELECT FROM draft_changes) THEN
    RAISE EXCEPTION 'the draft has no changes to publish';
  END IF;
  CALL validate_draft_lessons();
  SELECT coalesce(max(version), 0) + 1 INTO new_version FROM content_versions;
  CALL copy_draft(new_version);
  CALL record_content_version(new_version, now());
  RETURN new_version;
END
$$;

REVOKE EXECUTE ON FUNCTION publish_content() FROM PUBLIC;
