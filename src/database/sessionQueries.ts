import type { DaySession, TrackPoint } from '@/domain/models';
import type { SqlConnection } from '@/platform/DeviceServices';

type SessionRow = Omit<DaySession, 'nearStayNotified'> & { nearStayNotified: number };

const SELECT_SESSIONS = `
  SELECT id, day_id AS dayId, track_id AS trackId, track_version AS trackVersion, state,
    started_at AS startedAt, ended_at AS endedAt, distance_m AS distanceM,
    moving_sec AS movingSec, gain_m AS gainM, off_route_count AS offRouteCount,
    near_stay_notified AS nearStayNotified
  FROM sessions`;

function parseSessionRow(row: SessionRow): DaySession {
  return { ...row, nearStayNotified: Boolean(row.nearStayNotified) };
}

export async function getSession(
  connection: SqlConnection,
  userId: string,
  sessionId: string,
): Promise<DaySession | null> {
  const row = await connection.getFirstAsync<SessionRow>(
    `${SELECT_SESSIONS} WHERE user_id = ? AND id = ?`,
    [userId, sessionId],
  );
  return row && parseSessionRow(row);
}

export async function listFinishedSessions(
  connection: SqlConnection,
  userId: string,
  dayId: string,
): Promise<DaySession[]> {
  const rows = await connection.getAllAsync<SessionRow>(
    `${SELECT_SESSIONS} WHERE user_id = ? AND day_id = ? AND state = 'finished'
     ORDER BY started_at DESC`,
    [userId, dayId],
  );
  return rows.map(parseSessionRow);
}

export async function listCompletedDayIds(
  connection: SqlConnection,
  userId: string,
): Promise<string[]> {
  const rows = await connection.getAllAsync<{ dayId: string }>(
    `SELECT DISTINCT day_id AS dayId FROM sessions WHERE user_id = ? AND state = 'finished'`,
    [userId],
  );
  return rows.map((row) => row.dayId);
}

export function listTrackPoints(
  connection: SqlConnection,
  userId: string,
  sessionId: string,
): Promise<TrackPoint[]> {
  return connection.getAllAsync<TrackPoint>(
    `SELECT t, lat, lon, ele, accuracy_m AS accuracyM, segment_index AS segmentIndex
     FROM track_points JOIN sessions ON sessions.id = session_id
     WHERE user_id = ? AND session_id = ? ORDER BY t`,
    [userId, sessionId],
  );
}

export async function insertTrackPoints(
  connection: SqlConnection,
  sessionId: string,
  points: TrackPoint[],
): Promise<void> {
  for (const { t, lat, lon, ele, accuracyM, segmentIndex } of points) {
    await connection.runAsync(
      `INSERT OR IGNORE INTO track_points (session_id, t, lat, lon, ele, accuracy_m, segment_index)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [sessionId, t, lat, lon, ele, accuracyM, segmentIndex],
    );
  }
}
