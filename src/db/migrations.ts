/**
 * Migration N is element N - 1; `PRAGMA user_version` holds the last one applied.
 * Append new migrations and never edit a released one.
 *
 * In the synced tables, `pending_revision` is 0 when the server has the row. Every local write
 * increments it, so an acknowledgement clears it only if the row has not changed since the push.
 * A row that the server rejected has its revision negated: it is kept but not sent until it changes.
 */
export const MIGRATIONS: string[] = [
  `
  CREATE TABLE content_pack (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    version INTEGER NOT NULL,
    checksum TEXT NOT NULL,
    categories_json TEXT NOT NULL
  );

  CREATE TABLE phrases (
    id TEXT NOT NULL PRIMARY KEY,
    phrase_json TEXT NOT NULL
  );

  CREATE TABLE active_account (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    account_json TEXT NOT NULL
  );

  CREATE TABLE sync_states (
    user_id TEXT NOT NULL PRIMARY KEY,
    next_since TEXT,
    last_pulled_at TEXT,
    needs_reconciliation INTEGER NOT NULL
  );

  CREATE TABLE pending_settings (
    user_id TEXT NOT NULL,
    name TEXT NOT NULL,
    value_json TEXT NOT NULL,
    PRIMARY KEY (user_id, name)
  );

  CREATE TABLE stale_dates (
    user_id TEXT NOT NULL,
    local_date TEXT NOT NULL,
    PRIMARY KEY (user_id, local_date)
  ) WITHOUT ROWID;

  CREATE TABLE xp_events (
    user_id TEXT NOT NULL,
    id TEXT NOT NULL,
    amount INTEGER NOT NULL,
    reason TEXT NOT NULL,
    created_at TEXT NOT NULL,
    local_date TEXT NOT NULL,
    daily_goal INTEGER NOT NULL,
    pending_revision INTEGER NOT NULL DEFAULT 1,
    PRIMARY KEY (user_id, id)
  );
  CREATE INDEX xp_events_by_date ON xp_events (user_id, local_date, reason, amount, daily_goal);
  CREATE INDEX xp_events_unsynced ON xp_events (user_id) WHERE pending_revision <> 0;

  CREATE TABLE day_totals (
    user_id TEXT NOT NULL,
    local_date TEXT NOT NULL,
    xp INTEGER NOT NULL,
    goal INTEGER NOT NULL,
    review_count INTEGER NOT NULL,
    streak_length INTEGER NOT NULL,
    PRIMARY KEY (user_id, local_date)
  ) WITHOUT ROWID;
  CREATE INDEX day_totals_by_streak ON day_totals (user_id, streak_length);

  CREATE TABLE user_totals (
    user_id TEXT NOT NULL PRIMARY KEY,
    total_xp INTEGER NOT NULL,
    review_count INTEGER NOT NULL
  );

  CREATE TABLE review_items (
    user_id TEXT NOT NULL,
    phrase_id TEXT NOT NULL,
    ease REAL NOT NULL,
    interval_days INTEGER NOT NULL,
    repetitions INTEGER NOT NULL,
    due_at TEXT NOT NULL,
    lapses INTEGER NOT NULL,
    last_grade INTEGER,
    updated_at TEXT NOT NULL,
    pending_revision INTEGER NOT NULL DEFAULT 1,
    PRIMARY KEY (user_id, phrase_id)
  );
  CREATE INDEX review_items_by_due_time ON review_items (user_id, due_at, phrase_id);
  CREATE INDEX review_items_unsynced ON review_items (user_id) WHERE pending_revision <> 0;

  CREATE TABLE lesson_progress (
    user_id TEXT NOT NULL,
    category_id TEXT NOT NULL,
    lesson_index INTEGER NOT NULL,
    best_score INTEGER NOT NULL,
    completed_at TEXT NOT NULL,
    pending_revision INTEGER NOT NULL DEFAULT 1,
    PRIMARY KEY (user_id, category_id, lesson_index)
  );
  CREATE INDEX lesson_progress_unsynced ON lesson_progress (user_id) WHERE pending_revision <> 0;

  CREATE TABLE achievements (
    user_id TEXT NOT NULL,
    achievement_id TEXT NOT NULL,
    unlocked_at TEXT NOT NULL,
    pending_revision INTEGER NOT NULL DEFAULT 1,
    PRIMARY KEY (user_id, achievement_id)
  );
  CREATE INDEX achievements_unsynced ON achievements (user_id) WHERE pending_revision <> 0;

  CREATE TABLE bookmarks (
    user_id TEXT NOT NULL,
    phrase_id TEXT NOT NULL,
    is_bookmarked INTEGER NOT NULL,
    updated_at TEXT NOT NULL,
    pending_revision INTEGER NOT NULL DEFAULT 1,
    PRIMARY KEY (user_id, phrase_id)
  );
  CREATE INDEX bookmarks_unsynced ON bookmarks (user_id) WHERE pending_revision <> 0;

  CREATE TABLE lesson_sessions (
    user_id TEXT NOT NULL,
    category_id TEXT NOT NULL,
    lesson_index INTEGER NOT NULL,
    session_json TEXT NOT NULL,
    PRIMARY KEY (user_id, category_id, lesson_index)
  );

  CREATE TABLE last_studied_categories (
    user_id TEXT NOT NULL PRIMARY KEY,
    category_id TEXT NOT NULL
  );

  CREATE TABLE undone_reviews (
    user_id TEXT NOT NULL,
    phrase_id TEXT NOT NULL,
    PRIMARY KEY (user_id, phrase_id)
  );

  CREATE TABLE tone_answers (
    user_id TEXT NOT NULL,
    tone INTEGER NOT NULL,
    answered_tone INTEGER NOT NULL,
    answer_count INTEGER NOT NULL,
    PRIMARY KEY (user_id, tone, answered_tone)
  )
  `,
];
