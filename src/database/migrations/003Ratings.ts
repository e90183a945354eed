export const createRatingTables = `
  CREATE TABLE ratings (
    id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL,
    session_id TEXT NOT NULL UNIQUE REFERENCES sessions (id) ON DELETE CASCADE,
    stars INTEGER NOT NULL CHECK (stars BETWEEN 1 AND 5),
    comment TEXT NOT NULL,
    sync_state TEXT NOT NULL CHECK (sync_state IN ('pending', 'synced', 'rejected'))
  );

  -- Ratings that are deleted on the phone and may still exist on the server.
  CREATE TABLE rating_deletions (
    rating_id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL
  );

  CREATE TABLE share_drafts (
    session_id TEXT PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
    user_id TEXT NOT NULL,
    caption TEXT NOT NULL
  );
`;
