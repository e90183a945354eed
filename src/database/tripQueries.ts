import type { TripDetail, TripSummary } from '@/api/generated';
import { deleteUnusedDays, replaceTripDays } from '@/database/dayQueries';
import { deleteUnusedTracks, saveTrack } from '@/database/trackQueries';
import type { Trip } from '@/domain/models';
import type { SqlConnection } from '@/platform/DeviceServices';

interface TripRow {
  summary_json: string;
  is_cancelled: number;
  day_count: number;
}

// Every day of a cancelled trip is a removed one, so its count is that of the recorded days.
const SELECT_TRIPS = `
  SELECT summary_json, is_cancelled, (
    SELECT COUNT(*) FROM days
    WHERE days.user_id = trips.user_id AND days.trip_id = trips.id
      AND (trips.is_cancelled OR NOT days.is_removed)
  ) AS day_count
  FROM trips`;

function toTrip(row: TripRow): Trip {
  return {
    ...JSON.parse(row.summary_json),
    dayCount: row.day_count,
    isCancelled: row.is_cancelled === 1,
  };
}

export async function getTrip(
  connection: SqlConnection,
  userId: string,
  tripId: string,
): Promise<Trip | null> {
  const row = await connection.getFirstAsync<TripRow>(
    `${SELECT_TRIPS} WHERE user_id = ? AND id = ?`,
    [userId, tripId],
  );
  return row && toTrip(row);
}

/** Ordered by start date, earliest first. */
export async function listTrips(connection: SqlConnection, userId: string): Promise<Trip[]> {
  const rows = await connection.getAllAsync<TripRow>(
    `${SELECT_TRIPS} WHERE user_id = ? ORDER BY start_date, id`,
    [userId],
  );
  return rows.map(toTrip);
}

/** `status` is not stored: the phone derives it from the dates, so that it stays right offline. */
export async function saveTripSummary(
  connection: SqlConnection,
  userId: string,
  { status, ...summary }: TripSummary,
): Promise<void> {
  await connection.runAsync(
    `INSERT INTO trips (user_id, id, start_date, summary_json) VALUES (?, ?, ?, ?)
     ON CONFLICT (user_id, id) DO UPDATE
     SET start_date = excluded.start_date, summary_json = excluded.summary_json, is_cancelled = 0`,
    [userId, summary.id, summary.startDate, JSON.stringify(summary)],
  );
}

export async function saveTripDetail(
  connection: SqlConnection,
  userId: string,
  trip: TripDetail,
): Promise<void> {
  const { days, tracks, ...summary } = trip;
  await saveTripSummary(connection, userId, summary);
  for (const track of tracks) await saveTrack(connection, userId, track);
  await replaceTripDays(connection, userId, trip);
}

export async function markTripCancelled(
  connection: SqlConnection,
  userId: string,
  tripId: string,
): Promise<void> {
  await connection.runAsync('UPDATE trips SET is_cancelled = 1 WHERE user_id = ? AND id = ?', [
    userId,
    tripId,
  ]);
  await replaceTripDays(connection, userId, { id: tripId, days: [], tracks: [] });
}

/** Deletes the removed days, cancelled trips and old tracks that nothing refers to any more. */
export async function deleteUnusedTripData(
  connection: SqlConnection,
  userId: string,
): Promise<void> {
  await deleteUnusedDays(connection, userId);
  await connection.runAsync(
    `DELETE FROM trips
     WHERE user_id = ? AND is_cancelled AND NOT EXISTS (
       SELECT 1 FROM days WHERE days.user_id = trips.user_id AND days.trip_id = trips.id
     )`,
    [userId],
  );
  await deleteUnusedTracks(connection, userId);
}

export async function getTripListEtag(
  connection: SqlConnection,
  userId: string,
): Promise<string | null> {
  const row = await connection.getFirstAsync<{ etag: string }>(
    'SELECT etag FROM trip_list_etags WHERE user_id = ?',
    [userId],
  );
  return row?.etag ?? null;
}

export async function setTripListEtag(
  connection: SqlConnection,
  userId: string,
  etag: string | null,
): Promise<void> {
  await connection.runAsync('DELETE FROM trip_list_etags WHERE user_id = ?', [userId]);
  if (etag === null) return;
  await connection.runAsync('INSERT INTO trip_list_etags (user_id, etag) VALUES (?, ?)', [
    userId,
    etag,
  ]);
}
