-- A push is one call of push_records(), so it takes one round trip and holds no lock while the
-- database waits for the server.
--
-- Each function takes one list of the API's records as JSON. It gives every pushed key a change
-- number above `last_number`, also when the stored copy wins, so that the device's next pull
-- delivers the outcome.

-- Stores the events whose ids are new, and returns the XP that they add under the daily caps.
CREATE FUNCTION store_xp_events(owner_id uuid, last_number bigint, events json, current_week date)
RETURNS integer LANGUAGE plpgsql AS $$
DECLARE
  inserted_count integer;
  event_id uuid;
  gained_xp integer;
BEGIN
  WITH inserted AS (
    INSERT INTO xp_events
      (user_id, change_number, id, amount, reason, daily_goal, created_at, local_date)
    SELECT owner_id, last_number + row_number() OVER (), id, amount, reason, "dailyGoal",
      "createdAt",
      -- Time zones range from UTC-12 to UTC+14.
      least(
        greatest("localDate", ("createdAt" AT TIME ZONE 'UTC' - interval '12 hours')::date),
        ("createdAt" AT TIME ZONE 'UTC' + interval '14 hours')::date
      )
    FROM json_to_recordset(events) AS event (id uuid, amount smallint, reason text,
      "dailyGoal" smallint, "createdAt" timestamptz, "localDate" date)
    ON CONFLICT (user_id, id) DO NOTHING
    RETURNING local_date, reason, amount,
      date_trunc('week', created_at AT TIME ZONE 'UTC')::date AS event_week
  ), added AS (
    SELECT local_date,
      CASE WHEN event_week <= current_week THEN event_week ELSE 'infinity' END AS week_start,
      sum(CASE WHEN reason = 'review' THEN amount ELSE 0 END) AS review_xp,
      sum(CASE WHEN reason = 'review' THEN 0 ELSE amount END) AS other_xp
    FROM inserted GROUP BY 1, 2
  ), summed AS (
    INSERT INTO daily_xp AS stored (user_id, local_date, week_start, review_xp, other_xp)
    SELECT owner_id, * FROM added
    ON CONFLICT (user_id, local_date, week_start) DO UPDATE
    SET review_xp = stored.review_xp + excluded.review_xp,
      other_xp = stored.other_xp + excluded.other_xp
  )
  SELECT (SELECT count(*) FROM inserted), coalesce(sum(
    cap_daily_xp(earlier.review_xp + day.review_xp, earlier.other_xp + day.other_xp)
    - cap_daily_xp(earlier.review_xp, earlier.other_xp)
  ), 0)
  INTO inserted_count, gained_xp
  FROM (
    SELECT local_date, sum(review_xp) AS review_xp, sum(other_xp) AS other_xp FROM added GROUP BY 1
  ) AS day, LATERAL (
    -- All parts of a statement read the tables as they were before it, so this excludes `added`.
    SELECT coalesce(sum(review_xp), 0) AS review_xp, coalesce(sum(other_xp), 0) AS other_xp
    FROM daily_xp WHERE user_id = owner_id AND local_date = day.local_date
  ) AS earlier;

  IF inserted_count < json_array_length(events) THEN
    -- One lookup by primary key for each id: the plan of a join could scan the user's history.
    FOR event_id IN SELECT id FROM json_to_recordset(events) AS event (id uuid) LOOP
      last_number := last_number + 1;
      UPDATE xp_events SET change_number = last_number WHERE user_id = owner_id AND id = event_id;
    END LOOP;
  END IF;
  RETURN gained_xp;
END
$$;

-- A local date that overlaps two weeks spends its caps on the earlier week first, so the result
-- does not depend on the order in which events arrive.
CREATE FUNCTION sum_weekly_xp(owner_id uuid, week date) RETURNS integer
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN coalesce(sum(xp), 0) FROM (
    SELECT cap_daily_xp(sum(review_xp), sum(other_xp)) - cap_daily_xp(
      sum(review_xp) FILTER (WHERE week_start < week),
      sum(other_xp) FILTER (WHERE week_start < week)
    ) AS xp
    FROM daily_xp
    WHERE user_id = owner_id AND local_date BETWEEN week - 1 AND week + 7 AND week_start <= week
    GROUP BY local_date
  ) AS days;
END
$$;

-- Returns the clamped_from value of a pushed record.
CREATE FUNCTION list_clamp(pushed_time timestamptz, server_time timestamptz) RETURNS timestamptz[]
LANGUAGE sql IMMUTABLE
RETURN CASE WHEN pushed_time > server_time THEN ARRAY[pushed_time] ELSE '{}' END;

CREATE FUNCTION merge_clamps(pushed timestamptz[], stored timestamptz[]) RETURNS timestamptz[]
LANGUAGE sql IMMUTABLE
RETURN (pushed || array_remove(stored, pushed[1]))[1:8];

-- The replay of a clamped record gets a later time than before, so it is recognized and loses.
CREATE FUNCTION is_newer_copy(
  pushed_time timestamptz, pushed_clamps timestamptz[],
  stored_time timestamptz, stored_clamps timestamptz[]
) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN pushed_time > stored_time AND coalesce(pushed_clamps[1], pushed_time) <> ALL (stored_clamps);

CREATE PROCEDURE merge_review_items(
  owner_id uuid, last_number bigint, items json, server_time timestamptz
) LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO review_items AS stored (user_id, change_number, phrase_id, ease, interval_days,
    repetitions, due_at, lapses, last_grade, updated_at, clamped_from)
  SELECT DISTINCT ON ("phraseId") owner_id, last_number + row_number() OVER (), "phraseId", ease,
    "intervalDays", repetitions, "dueAt", lapses, "lastGrade", least("updatedAt", server_time),
    list_clamp("updatedAt", server_time)
  FROM json_to_recordset(items) AS item ("phraseId" text, ease float8, "intervalDays" integer,
    repetitions integer, "dueAt" timestamptz, lapses integer, "lastGrade" smallint,
    "updatedAt" timestamptz)
  ORDER BY "phraseId", "updatedAt" DESC
  ON CONFLICT (user_id, phrase_id) DO UPDATE
  SET change_number = excluded.change_number,
    clamped_from = merge_clamps(excluded.clamped_from, stored.clamped_from),
    (ease, interval_days, repetitions, due_at, lapses, last_grade, updated_at) = (
      SELECT ease, interval_days, repetitions, due_at, lapses, last_grade, updated_at
      FROM (SELECT (CASE WHEN is_newer_copy(
        excluded.updated_at, excluded.clamped_from, stored.updated_at, stored.clamped_from
      ) THEN excluded ELSE stored END).*) AS latest_copy
    );
END
$$;

CREATE PROCEDURE merge_bookmarks(
  owner_id uuid, last_number bigint, items json, server_time timestamptz
) LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO bookmarks AS stored
    (user_id, change_number, phrase_id, is_bookmarked, updated_at, clamped_from)
  SELECT DISTINCT ON ("phraseId") owner_id, last_number + row_number() OVER (), "phraseId",
    "isBookmarked", least("updatedAt", server_time), list_clamp("updatedAt", server_time)
  FROM json_to_recordset(items)
    AS item ("phraseId" text, "isBookmarked" boolean, "updatedAt" timestamptz)
  ORDER BY "phraseId", "updatedAt" DESC
  ON CONFLICT (user_id, phrase_id) DO UPDATE
  SET change_number = excluded.change_number,
    clamped_from = merge_clamps(excluded.clamped_from, stored.clamped_from),
    (is_bookmarked, updated_at) = (
      SELECT is_bookmarked, updated_at
      FROM (SELECT (CASE WHEN is_newer_copy(
        excluded.updated_at, excluded.clamped_from, stored.updated_at, stored.clamped_from
      ) THEN excluded ELSE stored END).*) AS latest_copy
    );
END
$$;

CREATE PROCEDURE merge_lessons(owner_id uuid, last_number bigint, items json)
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO completed_lessons AS stored
    (user_id, change_number, category_id, lesson_index, best_score, completed_at)
  SELECT owner_id, last_number + row_number() OVER (), "categoryId", "lessonIndex",
    max("bestScore"), min("completedAt")
  FROM json_to_recordset(items) AS item
    ("categoryId" text, "lessonIndex" integer, "bestScore" smallint, "completedAt" timestamptz)
  GROUP BY "categoryId", "lessonIndex"
  ON CONFLICT (user_id, category_id, lesson_index) DO UPDATE
  SET change_number = excluded.change_number,
    best_score = greatest(stored.best_score, excluded.best_score),
    completed_at = least(stored.completed_at, excluded.completed_at);
END
$$;

CREATE PROCEDURE merge_achievements(owner_id uuid, last_number bigint, items json)
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO achievements AS stored (user_id, change_number, achievement_id, unlocked_at)
  SELECT owner_id, last_number + row_number() OVER (), "achievementId", min("unlockedAt")
  FROM json_to_recordset(items) AS item ("achievementId" text, "unlockedAt" timestamptz)
  GROUP BY "achievementId"
  ON CONFLICT (user_id, achievement_id) DO UPDATE
  SET change_number = excluded.change_number,
    unlocked_at = least(stored.unlocked_at, excluded.unlocked_at);
END
$$;

-- Returns the user's row with its new totals, or no row if the user does not exist.
CREATE FUNCTION push_records(
  owner_id uuid, server_time timestamptz, current_week date,
  event_list json, review_list json, lesson_list json, achievement_list json, bookmark_list json
) RETURNS SETOF users LANGUAGE plpgsql AS $$
DECLARE
  last_number bigint;
  gained_xp integer;
BEGIN
  -- The row lock serializes the user's pushes, so change numbers commit in ascending order.
  SELECT change_count INTO last_number FROM users WHERE id = owner_id FOR NO KEY UPDATE;
  IF NOT FOUND THEN
    RETURN;
  END IF;

  gained_xp := store_xp_events(owner_id, last_number, event_list, current_week);
  last_number := last_number + json_array_length(event_list);
  CALL merge_review_items(owner_id, last_number, review_list, server_time);
  last_number := last_number + json_array_length(review_list);
  CALL merge_lessons(owner_id, last_number, lesson_list);
  last_number := last_number + json_array_length(lesson_list);
  CALL merge_achievements(owner_id, last_number, achievement_list);
  last_number := last_number + json_array_length(achievement_list);
  CALL merge_bookmarks(owner_id, last_number, bookmark_list, server_time);
  last_number := last_number + json_array_length(bookmark_list);

  RETURN QUERY UPDATE users
  SET change_count = last_number, total_xp = total_xp + gained_xp, week_start = current_week,
    weekly_xp = sum_weekly_xp(owner_id, current_week)
  WHERE id = owner_id
  RETURNING *;
END
$$;
