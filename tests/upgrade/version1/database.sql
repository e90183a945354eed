-- The database of a phone that runs version 1. Never edit it: add a migration instead.

CREATE TABLE trip_list_etags (
  user_id TEXT PRIMARY KEY,
  etag TEXT NOT NULL
);
INSERT INTO trip_list_etags VALUES ('00000000-0000-4000-8000-000000000001', 'W/"ea4e41be197f704953ebd59ab8d3f9069b55a4f0ca2d11305b37bd29e9af5ba9"');

CREATE TABLE trips (
  user_id TEXT NOT NULL,
  id TEXT NOT NULL,
  start_date TEXT NOT NULL,
  is_cancelled INTEGER NOT NULL DEFAULT 0,
  summary_json TEXT NOT NULL,
  PRIMARY KEY (user_id, id)
);
INSERT INTO trips VALUES ('00000000-0000-4000-8000-000000000001', 'walk', '2027-01-08', 0, '{"id":"walk","title":"Three Lakes Walk","activity":"walking","startDate":"2027-01-08","endDate":"2027-01-08","timeZone":"Europe/Zurich","coverImageUrl":null,"supportPhone":"+44 20 7946 0101","updatedAt":"2027-01-08T07:07:15.928Z","package":{"state":"ready","totalBytes":502868,"manifestSha256":"b7d6299bde882d99862276987f43d1e0c73245cfd3bdfcdfc1f9f9757c5a6017","tileVersion":1,"minZoom":10}}');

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
INSERT INTO days VALUES ('00000000-0000-4000-8000-000000000001', 'walk:day-1', 'walk', 1, 'walk-track-1', 1, 0, '{"id":"walk:day-1","tripId":"walk","dayNumber":1,"date":"2027-01-08","overview":"A day of forest paths and wide views, with time for lunch at the mill.","startName":"Arven","endName":"Belmont","items":[{"id":"walk:day-1:item-5","dayId":"walk:day-1","seq":5,"kind":"accommodation","title":"Hotel Belmont","time":"15:00","details":"Double room with breakfast.","contactPhone":"+44 20 7946 0103","contactEmail":"reception@example.com","address":"4 Church Lane, Belmont","lat":46.505226,"lon":9.509971,"reservationNo":"RES-2041","confirmationNo":"CONF-7311","pickup":null,"dropoff":null,"dropoffTime":null,"supplier":null,"imageUrl":null}]}');
CREATE INDEX days_by_trip ON days (user_id, trip_id, is_removed);

CREATE TABLE tracks (
  user_id TEXT NOT NULL,
  id TEXT NOT NULL,
  version INTEGER NOT NULL,
  summary_json TEXT NOT NULL,
  content_json TEXT NOT NULL,
  PRIMARY KEY (user_id, id, version)
);
INSERT INTO tracks VALUES ('00000000-0000-4000-8000-000000000001', 'walk-track-1', 1, '{"id":"walk-track-1","version":1,"grading":2,"durationMin":20,"distanceM":1000,"gainM":50,"lossM":50,"profile":[1200,1202,1204,1206,1209,1211,1213,1215,1217,1219,1221,1223,1226,1228,1230,1232,1234,1236,1238,1240,1243,1245,1247,1249,1249,1247,1245,1243,1240,1238,1236,1234,1232,1230,1228,1226,1223,1221,1219,1217,1215,1213,1211,1209,1206,1204,1202,1200]}', '{"description":"A steady climb through larch forest to the pass, then down over open pasture.","geometry":[[9.5,46.5,1200],[9.501566,46.501973,1225],[9.503963,46.503501,1250],[9.506862,46.504536,1225],[9.509971,46.505226,1200]],"directions":[{"id":"walk-track-1:direction-1","trackId":"walk-track-1","seq":1,"atDistanceM":0,"text":"Leave the village on the lane behind the church."},{"id":"walk-track-1:direction-2","trackId":"walk-track-1","seq":2,"atDistanceM":250,"text":"Cross the footbridge and turn left along the stream."},{"id":"walk-track-1:direction-3","trackId":"walk-track-1","seq":3,"atDistanceM":500,"text":"At the cairn, keep right towards the pass."},{"id":"walk-track-1:direction-4","trackId":"walk-track-1","seq":4,"atDistanceM":750,"text":"Go through the gate and descend across the meadow."}],"pois":[],"images":[]}');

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
INSERT INTO sessions VALUES ('2eaee661-14a4-48a3-bf84-459414850107', '00000000-0000-4000-8000-000000000001', 'walk:day-1', 'walk-track-1', 1, 'finished', 1799392037276, 1799392037324, 31, 20, 0, 0, 0);
INSERT INTO sessions VALUES ('7a390413-b22a-4702-9cfc-b357fa5a2933', '00000000-0000-4000-8000-000000000001', 'walk:day-1', 'walk-track-1', 1, 'active', 1799392037333, NULL, 31, 20, 0, 0, 0);
CREATE INDEX sessions_by_day ON sessions (user_id, day_id);

CREATE TABLE open_session (
  singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
  session_id TEXT NOT NULL REFERENCES sessions (id),
  settings_json TEXT NOT NULL,
  tracking_state_json TEXT NOT NULL
);
INSERT INTO open_session VALUES (1, '7a390413-b22a-4702-9cfc-b357fa5a2933', '{"units":"mi","offRouteAlert":true,"nearStayAlert":true,"offRouteThresholdM":75,"turnAlert":true,"keepScreenOn":false}', '{"isPaused":false,"segmentIndex":0,"segmentStartedAt":1799392037333,"lastFix":{"t":1799392067342,"lat":46.50036,"lon":9.5003,"ele":1200,"accuracyM":5},"timeJumpAt":null,"spikeFilter":{"lastFix":{"t":1799392067342,"lat":46.50036,"lon":9.5003,"ele":1200,"accuracyM":5},"speedMps":1.538285292198161,"pendingJump":null},"odometer":{"position":{"lastOutput":{"t":1799392067342,"lat":46.50036,"lon":9.5003},"mean":null,"fixCount":0,"recentPositions":[{"lat":46.50024,"lon":9.5002},{"lat":46.50036,"lon":9.5003}],"jitterM":0.475},"altitude":{"readings":[1200,1200,1200],"lastSample":{"t":1799392067342,"lat":46.50036,"lon":9.5003},"roughnessM":0.48333333333333334,"elevationM":1200},"motion":{"anchor":{"t":1799392067342,"lat":46.50036,"lon":9.5003},"pendingSamples":[],"isResting":false,"cruisingSpeedMps":1.1937828396694317},"totals":{"distanceM":30.76571424884407,"movingSec":20,"gainM":0,"lastCountedPoint":{"t":1799392067342,"lat":46.50036,"lon":9.5003},"lastCountedElevationM":1200}},"progress":{"match":{"progressM":46.13847905390829,"t":1799392067342,"anchor":{"lat":46.50036,"lon":9.5003},"stepM":15.382852921981609,"candidates":[{"alongM":46.13847905390829,"cost":0}]},"direction":{"isWrong":false,"extremeM":46.13847905390829},"pace":{"timings":[{"actualSec":0,"plannedSec":0},{"actualSec":0,"plannedSec":0},{"actualSec":0,"plannedSec":0}],"intervalStart":{"progressM":15.379494204386006,"movingSec":0}}},"offRoute":{"deviation":null,"isDetour":false,"cooldownEndsAt":0,"alertCount":0},"nearStay":"armed","announcedTurnM":null,"routeEnd":{"hasBeenMidRoute":false,"reachedAt":null,"hasReminded":false}}');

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
INSERT INTO track_points VALUES ('2eaee661-14a4-48a3-bf84-459414850107', 1799392047296, 46.50012, 9.5001, 1200, 5, 0);
INSERT INTO track_points VALUES ('2eaee661-14a4-48a3-bf84-459414850107', 1799392057296, 46.50024, 9.5002, 1200, 5, 0);
INSERT INTO track_points VALUES ('2eaee661-14a4-48a3-bf84-459414850107', 1799392067296, 46.50036, 9.5003, 1200, 5, 0);
INSERT INTO track_points VALUES ('7a390413-b22a-4702-9cfc-b357fa5a2933', 1799392047342, 46.50012, 9.5001, 1200, 5, 0);
INSERT INTO track_points VALUES ('7a390413-b22a-4702-9cfc-b357fa5a2933', 1799392057342, 46.50024, 9.5002, 1200, 5, 0);
INSERT INTO track_points VALUES ('7a390413-b22a-4702-9cfc-b357fa5a2933', 1799392067342, 46.50036, 9.5003, 1200, 5, 0);

CREATE TABLE ratings (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL,
  session_id TEXT NOT NULL UNIQUE REFERENCES sessions (id) ON DELETE CASCADE,
  stars INTEGER NOT NULL CHECK (stars BETWEEN 1 AND 5),
  comment TEXT NOT NULL,
  sync_state TEXT NOT NULL CHECK (sync_state IN ('pending', 'synced', 'rejected'))
);
INSERT INTO ratings VALUES ('4ebef40b-7485-4750-8beb-2c6e077d86b8', '00000000-0000-4000-8000-000000000001', '2eaee661-14a4-48a3-bf84-459414850107', 4, 'Steep but worth it', 'pending');

CREATE TABLE rating_deletions (
  rating_id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL
);

CREATE TABLE share_drafts (
  session_id TEXT PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
  user_id TEXT NOT NULL,
  caption TEXT NOT NULL
);
INSERT INTO share_drafts VALUES ('2eaee661-14a4-48a3-bf84-459414850107', '00000000-0000-4000-8000-000000000001', 'What a day');

CREATE TABLE installed_packages (
  user_id TEXT NOT NULL,
  trip_id TEXT NOT NULL,
  bytes INTEGER NOT NULL,
  tile_version INTEGER NOT NULL,
  min_zoom INTEGER,
  finished_at INTEGER NOT NULL,
  PRIMARY KEY (user_id, trip_id)
);
INSERT INTO installed_packages VALUES ('00000000-0000-4000-8000-000000000001', 'walk', 502868, 1, 10, 1799392037260);

CREATE TABLE downloaded_day_tracks (
  user_id TEXT NOT NULL,
  trip_id TEXT NOT NULL,
  day_id TEXT NOT NULL,
  track_id TEXT NOT NULL,
  track_version INTEGER NOT NULL,
  PRIMARY KEY (user_id, day_id),
  FOREIGN KEY (user_id, trip_id) REFERENCES installed_packages ON DELETE CASCADE
);
INSERT INTO downloaded_day_tracks VALUES ('00000000-0000-4000-8000-000000000001', 'walk', 'walk:day-1', 'walk-track-1', 1);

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
INSERT INTO download_parts VALUES (1, '00000000-0000-4000-8000-000000000001', 'walk', '6f50738a00205a9af9fc05a818eb1d764203c19c56649d2f23be073e2f235bcc', 935, '[]', NULL, 'walk-track-1', 1, 1);
CREATE INDEX download_parts_by_trip ON download_parts (user_id, trip_id);
CREATE INDEX download_parts_by_digest ON download_parts (user_id, sha256);

PRAGMA user_version = 4;
