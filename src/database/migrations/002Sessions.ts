export const createSessionTables = `
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL,
    day_id TEXT NOT NULL,
    track_id TEXT NOT NULL,
    track_version INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('active', 'paused', 'finished')),
    started_at INTEGER NOT NULL,
    ended_at INTEGER,
    distance_m INTEGER NOT NULL DEFAULT 0,
    moving_sec INTEGER NOT NULL DEFAULT 0,
    gain_m INTEGER NOT NULL DEFAULT 0,
    off_route_count INTEGER NOT NULL DEFAULT 0,
    near_stay_notified INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX sessions_by_day ON sessions (user_id, day_id);

  -- What the location task needs in a headless launch. The key allows one row per device.
  CREATE TABLE open_session (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    session_id TEXT NOT NULL REFERENCES sessions (id),
    settings_json TEXT NOT NULL,
    tracking_state_json TEXT NOT NULL
  );

  CREATE TABLE track_points (
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    ele REAL,
    accuracy_m REAL NOT NULL,
    segment_index INTEGER NOT NULL,
    PRIMARY KEY (session_id, t)
  ) WITHOUT ROWID;
`;
