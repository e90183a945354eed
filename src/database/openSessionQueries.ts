import type { OpenSession, Settings } from '@/domain/models';
import { getSessionTotals, type TrackingState } from '@/domain/tracking/trackingState';
import type { SqlConnection } from '@/platform/DeviceServices';

export interface OpenSessionRecord {
  userId: string;
  session: OpenSession;
  settings: Settings;
  trackingState: TrackingState;
}

interface OpenSessionRow extends OpenSession {
  userId: string;
  settingsJson: string;
  trackingStateJson: string;
}

/** Takes no user id, because the location task has no store to read one from. */
export async function getOpenSession(connection: SqlConnection): Promise<OpenSessionRecord | null> {
  const row = await connection.getFirstAsync<OpenSessionRow>(
    `SELECT id, user_id AS userId, day_id AS dayId, track_id AS trackId,
       track_version AS trackVersion, state, started_at AS startedAt,
       settings_json AS settingsJson, tracking_state_json AS trackingStateJson
     FROM open_session JOIN sessions ON sessions.id = session_id`,
    [],
  );
  if (!row) return null;
  const { userId, settingsJson, trackingStateJson, ...session } = row;
  return {
    userId,
    session,
    settings: JSON.parse(settingsJson),
    trackingState: JSON.parse(trackingStateJson),
  };
}

export async function insertOpenSession(
  connection: SqlConnection,
  { userId, session, settings, trackingState }: OpenSessionRecord,
): Promise<void> {
  const { id, dayId, trackId, trackVersion, state, startedAt } = session;
  await connection.runAsync(
    `INSERT INTO sessions (id, user_id, day_id, track_id, track_version, state, started_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [id, userId, dayId, trackId, trackVersion, state, startedAt],
  );
  await connection.runAsync(
    `INSERT INTO open_session (singleton, session_id, settings_json, tracking_state_json)
     VALUES (1, ?, ?, ?)`,
    [id, JSON.stringify(settings), JSON.stringify(trackingState)],
  );
}

export async function saveTrackingState(
  connection: SqlConnection,
  session: OpenSession,
  trackingState: TrackingState,
): Promise<void> {
  const { distanceM, movingSec, gainM, offRouteCount, nearStayNotified } =
    getSessionTotals(trackingState);
  await connection.runAsync(
    `UPDATE sessions SET state = ?, distance_m = ?, moving_sec = ?, gain_m = ?,
       off_route_count = ?, near_stay_notified = ?
     WHERE id = ?`,
    [
      session.state,
      distanceM,
      movingSec,
      gainM,
      offRouteCount,
      Number(nearStayNotified),
      session.id,
    ],
  );
  await connection.runAsync('UPDATE open_session SET tracking_state_json = ?', [
    JSON.stringify(trackingState),
  ]);
}

export async function saveSessionSettings(
  connection: SqlConnection,
  settings: Settings,
): Promise<void> {
  await connection.runAsync('UPDATE open_session SET settings_json = ?', [
    JSON.stringify(settings),
  ]);
}

export async function closeOpenSession(connection: SqlConnection, endedAt: number): Promise<void> {
  await connection.runAsync(
    `UPDATE sessions SET state = 'finished', ended_at = ?
     WHERE id = (SELECT session_id FROM open_session)`,
    [endedAt],
  );
  await connection.runAsync('DELETE FROM open_session', []);
}
