-- Editors change the draft tables. The API reads only the published ones.

CREATE TABLE draft_categories (
  id text PRIMARY KEY,
  category_order integer NOT NULL UNIQUE DEFERRABLE INITIALLY DEFERRED,
  names jsonb NOT NULL,
  icon text NOT NULL,
  lesson_titles jsonb NOT NULL
);

CREATE TABLE draft_phrases (
  id text PRIMARY KEY,
  category_id text NOT NULL REFERENCES draft_categories,
  lesson_index integer NOT NULL CONSTRAINT lesson_index_is_not_negative CHECK (lesson_index >= 0),
  phrase_order integer NOT NULL CONSTRAINT phrase_order_is_not_negative CHECK (phrase_order >= 0),
  hanzi text NOT NULL,
  jyutping text NOT NULL,
  translations jsonb NOT NULL,
  note jsonb,
  is_slang boolean NOT NULL DEFAULT false,
  synonym_group text,
  is_essential boolean,
  CONSTRAINT phrase_order_is_unique_in_lesson
    UNIQUE (category_id, lesson_index, phrase_order) DEFERRABLE INITIALLY DEFERRED
);

CREATE TABLE published_categories (LIKE draft_categories, PRIMARY KEY (id));

CREATE TABLE published_phrases (
  LIKE draft_phrases,
  -- The version that last added, changed or removed the phrase.
  content_version integer NOT NULL,
  is_removed boolean NOT NULL DEFAULT false,
  PRIMARY KEY (id)
);

CREATE TABLE content_versions (
  version integer PRIMARY KEY,
  published_at timestamptz NOT NULL,
  phrase_count integer NOT NULL,
  checksum text NOT NULL
);

CREATE PROCEDURE assert_valid(is_valid boolean, subject text, fault text)
LANGUAGE plpgsql AS $$
BEGIN
  IF is_valid IS NOT TRUE THEN
    RAISE check_violation USING MESSAGE = subject || ': ' || fault;
  END IF;
END
$$;

CREATE PROCEDURE assert_localized(texts jsonb, subject text, field text)
LANGUAGE plpgsql AS $$
DECLARE
  languages constant text[] := '{en,zh-Hant,zh-Hans,ja,ko,es,pt}';
  missing_languages constant text := (
    SELECT string_agg(language, ', ') FROM unnest(languages) AS language
    WHERE jsonb_typeof(texts -> language) IS DISTINCT FROM 'string' OR texts ->> language !~ '\S'
  );
BEGIN
  CALL assert_valid(missing_languages IS NULL, subject,
    format('%s has no text for %s', field, missing_languages));
  CALL assert_valid(texts - languages = '{}', subject,
    format('%s has an unknown language: %s', field, texts - languages));
END
$$;

CREATE FUNCTION validate_draft_category() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  subject constant text := format('category %s', NEW.id);
BEGIN
  CALL assert_valid(NEW.id ~ '^[a-z0-9-]{1,48}$', subject,
    'id must be 1 to 48 lowercase letters, digits or hyphens');
  CALL assert_localized(NEW.names, subject, 'names');
  CALL assert_valid(jsonb_typeof(NEW.lesson_titles) = 'array', subject,
    'lesson_titles must be a JSON array');
  FOR lesson_index IN 0 .. jsonb_array_length(NEW.lesson_titles) - 1 LOOP
    CALL assert_localized(NEW.lesson_titles -> lesson_index, subject,
      format('lesson_titles[%s]', lesson_index));
  END LOOP;
  RETURN NEW;
END
$$;

CREATE TRIGGER validate_draft_category BEFORE INSERT OR UPDATE ON draft_categories
FOR EACH ROW EXECUTE FUNCTION validate_draft_category();

CREATE FUNCTION validate_draft_phrase() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  subject constant text := format('phrase %s', NEW.id);
  -- Each Han character and each run of Latin letters takes one Jyutping token.
  expected_token_count constant integer :=
    regexp_count(NEW.hanzi, '[\u3007\u3400-\u9FFF\uF900-\uFAFF\U00020000-\U0003FFFF]|[A-Za-z]+');
  token_count constant integer := cardinality(string_to_array(NEW.jyutping, ' '));
  invalid_syllable constant text := (
    SELECT syllable FROM regexp_split_to_table(NEW.jyutping, '[ -]') AS syllable
    WHERE syllable !~ '^(gw|kw|ng|[bpmfdtnlgkhwzcsj])?((aa|oe|eo|yu|[aeiou])(ng|[iumnptk])?|m|ng)[1-6]$'
    LIMIT 1
  );
  removed_hanzi constant text := (
    SELECT hanzi FROM published_phrases WHERE id = NEW.id AND is_removed
  );
BEGIN
  CALL assert_valid(NEW.id ~ '^[a-z0-9-]{1,64}$', subject,
    'id must be 1 to 64 lowercase letters, digits or hyphens');
  CALL assert_valid(removed_hanzi IS NULL OR removed_hanzi = NEW.hanzi, subject,
    format('id belonged to the removed phrase %s and cannot be reused', removed_hanzi));
  CALL assert_valid(NEW.hanzi !~ '[][(){}<>/\\_（）【】／＿0-9０-９]', subject,
    'hanzi is spoken aloud and must have no digits, blanks, brackets or slashes');
  CALL assert_valid(expected_token_count BETWEEN 1 AND 16, subject,
    format('hanzi must have 1 to 16 characters, not %s', expected_token_count));
  CALL assert_valid(invalid_syllable IS NULL, subject,
    format('jyutping has the invalid syllable "%s"', invalid_syllable));
  CALL assert_valid(token_count = expected_token_count, subject,
    format('jyutping has %s tokens but hanzi needs %s', token_count, expected_token_count));
  CALL assert_localized(NEW.translations, subject, 'translations');
  IF NEW.note IS NOT NULL THEN
    CALL assert_localized(NEW.note, subject, 'note');
  END IF;
  CALL assert_valid(NEW.note IS NOT NULL OR NOT NEW.is_slang, subject, 'slang needs a note');
  RETURN NEW;
END
$$;

CREATE TRIGGER validate_draft_phrase BEFORE INSERT OR UPDATE ON draft_phrases
FOR EACH ROW EXECUTE FUNCTION validate_draft_phrase();
