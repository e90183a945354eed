export const createDownloadTables = `
  CREATE TABLE installed_packages (
    user_id TEXT NOT NULL,
    trip_id TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    tile_version INTEGER NOT NULL,
    min_zoom INTEGER,
    finished_at INTEGER NOT NULL,
    PRIMARY KEY (user_id, trip_id)
  );

  -- The track that each day keeps until an update is completely installed.
  CREATE TABLE downloaded_day_tracks (
    user_id TEXT NOT NULL,
    trip_id TEXT NOT NULL,
    day_id TEXT NOT NULL,
    track_id TEXT NOT NULL,
    track_version INTEGER NOT NULL,
    PRIMARY KEY (user_id, day_id),
    FOREIGN KEY (user_id, trip_id) REFERENCES installed_packages ON DELETE CASCADE
  );

  -- Verified and unpacked parts, of the installed package or of an unfinished transfer.
  CREATE TABLE download_parts (
    id INTEGER PRIMARY KEY,
    user_id TEXT NOT NULL,
    trip_id TEXT NOT NULL,
    sha256 TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    paths_json TEXT NOT NULL,
    tile_version INTEGER,
    track_id TEXT,
    track_version INTEGER,
    is_installed INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX download_parts_by_trip ON download_parts (user_id, trip_id);
  CREATE INDEX download_parts_by_digest ON download_parts (user_id, sha256);
`;
