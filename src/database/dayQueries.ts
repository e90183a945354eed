import type { TripDetail } from '@/api/generated';
import type { Day } from '@/domain/models';
import type { SqlConnection } from '@/platform/DeviceServices';

interface DayRow {
  content_json: string;
  is_removed: number;
  track_summary_json: string | null;
}

const SELECT_DAYS = `
  SELECT days.content_json, days.is_removed, tracks.summary_json AS track_summary_json
  FROM days
  LEFT JOIN downloaded_day_tracks AS downloaded
    ON downloaded.user_id = days.user_id AND downloaded.day_id = days.id
  LEFT JOIN tracks
    ON tracks.user_id = days.user_id
    AND tracks.id = COALESCE(downloaded.track_id, days.track_id)
    AND tracks.version = COALESCE(downloaded.track_version, days.track_version)`;

function toDay(row: DayRow): Day {
  return {
    ...JSON.parse(row.content_json),
    track: row.track_summary_json === null ? null : JSON.parse(row.track_summary_json),
    isRemoved: row.is_removed === 1,
  };
}

export async function getDay(
  connection: SqlConnection,
  userId: string,
  dayId: string,
): Promise<Day | null> {
  const row = await connection.getFirstAsync<DayRow>(
    `${SELECT_DAYS} WHERE days.user_id = ? AND days.id = ?`,
    [userId, dayId],
  );
  return row && toDay(row);
}

export async function listTripDays(
  connection: SqlConnection,
  userId: string,
  tripId: string,
): Promise<Day[]> {
  const rows = await connection.getAllAsync<DayRow>(
    `${SELECT_DAYS} WHERE days.user_id = ? AND days.trip_id = ?
     ORDER BY days.day_number, days.is_removed`,
    [userId, tripId],
  );
  return rows.map(toDay);
}

/** Stores the trip's days, and marks its other stored days as removed. */
export async function replaceTripDays(
  connection: SqlConnection,
  userId: string,
  trip: Pick<TripDetail, 'id' | 'days' | 'tracks'>,
): Promise<void> {
  await connection.runAsync('UPDATE days SET is_removed = 1 WHERE user_id = ? AND trip_id = ?', [
    userId,
    trip.id,
  ]);
  for (const { trackId, ...day } of trip.days) {
    const track = trip.tracks.find(({ id }) => id === trackId);
    const trackKey = [track?.id ?? null, track?.version ?? null];
    await connection.runAsync(
      `INSERT OR REPLACE INTO days
         (user_id, id, trip_id, day_number, track_id, track_version, content_json)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [userId, day.id, trip.id, day.dayNumber, ...trackKey, JSON.stringify(day)],
    );
  }
}

/** Deletes the removed days that have no session. */
export async function deleteUnusedDays(connection: SqlConnection, userId: string): Promise<void> {
  await connection.runAsync(
    `DELETE FROM days
     WHERE user_id = ? AND is_removed AND NOT EXISTS (
       SELECT 1 FROM sessions WHERE sessions.user_id = days.user_id AND sessions.day_id = days.id
     )`,
    [userId],
  );
}
