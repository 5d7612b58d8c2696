CREATE INDEX ON users (total_xp DESC, id) WHERE display_name IS NOT NULL;
CREATE INDEX ON users (week_start, weekly_xp DESC, id) WHERE display_name IS NOT NULL;

-- A base-16 radix tree of scores. The row (level, bucket) counts the named users for whom
-- xp >> (4 * level) = bucket. The users above a score are those in the higher sibling buckets of
-- each level, so a rank reads at most 8 * 15 rows however many users there are.
CREATE TABLE score_counts (
  -- 'all', or the week's Monday as YYYY-MM-DD.
  board text COLLATE "C" NOT NULL,
  level integer NOT NULL,
  bucket integer NOT NULL,
  user_count integer NOT NULL,
  PRIMARY KEY (board, level, bucket)
) WITH (fillfactor = 50);

-- The first of 16 siblings is never a higher sibling, so it is left out. That spares every push
-- from contending for bucket 0 of the upper levels.
CREATE FUNCTION list_score_buckets(account users)
RETURNS TABLE (board text, level integer, bucket integer)
LANGUAGE sql STABLE AS $$
  SELECT score.board, level, score.xp >> (4 * level)
  FROM (
    VALUES ('all', account.total_xp), (to_char(account.week_start, 'YYYY-MM-DD'), account.weekly_xp)
  ) AS score (board, xp), generate_series(0, 7) AS level
  WHERE account.display_name IS NOT NULL AND (score.xp >> (4 * level)) & 15 <> 0
$$;

CREATE FUNCTION get_rank(score_board text, xp integer) RETURNS integer
LANGUAGE sql STABLE AS $$
  SELECT 1 + coalesce(sum((
    SELECT sum(user_count) FROM score_counts
    WHERE board = score_board
      AND level = own.level
      AND bucket > xp >> (4 * own.level)
      AND bucket <= (xp >> (4 * own.level)) | 15
  )), 0)
  FROM generate_series(0, 7) AS own (level)
$$;

CREATE FUNCTION update_score_counts() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO score_counts AS stored
  SELECT board, level, bucket, sum(delta)
  FROM (
    SELECT *, -1 AS delta FROM list_score_buckets(OLD)
    UNION ALL
    SELECT *, 1 FROM list_score_buckets(NEW)
  ) AS changes
  GROUP BY board, level, bucket
  HAVING sum(delta) <> 0
  -- One lock order for all transactions prevents deadlocks.
  ORDER BY board, level, bucket
  ON CONFLICT (board, level, bucket)
  DO UPDATE SET user_count = stored.user_count + excluded.user_count;
  RETURN NULL;
END
$$;

-- Users share the rows of score_counts. Deferred, the trigger locks them for the commit only.
CREATE CONSTRAINT TRIGGER update_score_counts
AFTER INSERT OR DELETE OR UPDATE OF display_name, total_xp, weekly_xp, week_start ON users
DEFERRABLE INITIALLY DEFERRED
FOR EACH ROW EXECUTE FUNCTION update_score_counts();
