CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text,
  -- display_name after NFKC and case folding.
  display_name_key text UNIQUE,
  ui_language text NOT NULL,
  daily_goal integer NOT NULL DEFAULT 20,
  speech_rate double precision NOT NULL DEFAULT 0.9,
  total_xp integer NOT NULL DEFAULT 0,
  -- The XP of the week that begins on week_start. In any later week the user has 0.
  weekly_xp integer NOT NULL DEFAULT 0,
  week_start date,
  -- The highest change_number issued to this user's progress rows.
  change_count bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  CHECK ((display_name IS NULL) = (display_name_key IS NULL))
);

CREATE TABLE sessions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  token_hash text NOT NULL,
  previous_token_hash text,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE INDEX ON sessions (expires_at);

CREATE TABLE sign_in_codes (
  email_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  ui_language text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- The columns and their order are those of rate-limiter-flexible's PostgreSQL store.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
