export const createTripTables = `
  -- Present only while the stored trips equal the server's list with this ETag.
  CREATE TABLE trip_list_etags (
    user_id TEXT PRIMARY KEY,
    etag TEXT NOT NULL
  );

  CREATE TABLE trips (
    user_id TEXT NOT NULL,
    id TEXT NOT NULL,
    start_date TEXT NOT NULL,
    is_cancelled INTEGER NOT NULL DEFAULT 0,
    summary_json TEXT NOT NULL,
    PRIMARY KEY (user_id, id)
  );

  CREATE TABLE days (
    user_id TEXT NOT NULL,
    id TEXT NOT NULL,
    trip_id TEXT NOT NULL,
    day_number INTEGER NOT NULL,
    track_id TEXT,
    track_version INTEGER,
    is_removed INTEGER NOT NULL DEFAULT 0,
    content_json TEXT NOT NULL,
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (user_id, trip_id) REFERENCES trips
  );
  CREATE INDEX days_by_trip ON days (user_id, trip_id, is_removed);

  -- content_json holds the geometry. It is last, so that reading a summary loads none of its pages.
  CREATE TABLE tracks (
    user_id TEXT NOT NULL,
    id TEXT NOT NULL,
    version INTEGER NOT NULL,
    summary_json TEXT NOT NULL,
    content_json TEXT NOT NULL,
    PRIMARY KEY (user_id, id, version)
  );
`;
