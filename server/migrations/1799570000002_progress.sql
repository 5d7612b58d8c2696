-- A push locks the user's row and gives each row that it touches a new change_number, so a user's
-- numbers become visible in ascending order and a pull can page by them without missing a row.

CREATE TABLE xp_events (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  change_number bigint NOT NULL,
  created_at timestamptz NOT NULL,
  local_date date NOT NULL,
  amount smallint NOT NULL,
  daily_goal smallint NOT NULL,
  reason text NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE INDEX ON xp_events (user_id, change_number);

-- Uncapped sums of xp_events. A local date can overlap two UTC weeks and then has two rows.
CREATE TABLE daily_xp (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  local_date date NOT NULL,
  -- 'infinity' for events whose week had not begun when they arrived: they count in no week.
  week_start date NOT NULL,
  review_xp integer NOT NULL,
  other_xp integer NOT NULL,
  PRIMARY KEY (user_id, local_date, week_start)
);

-- Returns the XP that one local date counts: at most 100 from reviews and 3,000 in all.
CREATE FUNCTION cap_daily_xp(review_xp numeric, other_xp numeric) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN least(3000, least(100, coalesce(review_xp, 0)) + coalesce(other_xp, 0));

CREATE TABLE review_items (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  phrase_id text NOT NULL,
  change_number bigint NOT NULL,
  ease double precision NOT NULL,
  interval_days integer NOT NULL,
  repetitions integer NOT NULL,
  due_at timestamptz NOT NULL,
  lapses integer NOT NULL,
  last_grade smallint,
  updated_at timestamptz NOT NULL,
  -- The most recent future updatedAt values that were clamped, kept to recognize their replays.
  clamped_from timestamptz[] NOT NULL DEFAULT '{}',
  PRIMARY KEY (user_id, phrase_id)
);

CREATE INDEX ON review_items (user_id, change_number);

CREATE TABLE bookmarks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  phrase_id text NOT NULL,
  change_number bigint NOT NULL,
  is_bookmarked boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  clamped_from timestamptz[] NOT NULL DEFAULT '{}',
  PRIMARY KEY (user_id, phrase_id)
);

CREATE INDEX ON bookmarks (user_id, change_number);

CREATE TABLE completed_lessons (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  category_id text NOT NULL,
  lesson_index integer NOT NULL,
  change_number bigint NOT NULL,
  best_score smallint NOT NULL,
  completed_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, category_id, lesson_index)
);

CREATE INDEX ON completed_lessons (user_id, change_number);

CREATE TABLE achievements (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  achievement_id text NOT NULL,
  change_number bigint NOT NULL,
  unlocked_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, achievement_id)
);

CREATE INDEX ON achievements (user_id, change_number);

-- Formats an instant as JavaScript's toISOString() does.
CREATE FUNCTION format_timestamp(instant timestamptz) RETURNS text
LANGUAGE sql STABLE PARALLEL SAFE
RETURN to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');
