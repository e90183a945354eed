import type { PackageManifest } from '@/api/generated';
import type { InstalledPackage } from '@/domain/models';
import type { SqlConnection } from '@/platform/DeviceServices';

/** Identifies one user's download of one trip. */
export interface DownloadKey {
  userId: string;
  tripId: string;
}

export function getInstalledPackage(
  connection: SqlConnection,
  { userId, tripId }: DownloadKey,
): Promise<InstalledPackage | null> {
  return connection.getFirstAsync<InstalledPackage>(
    `SELECT bytes, tile_version AS tileVersion, min_zoom AS minZoom, finished_at AS finishedAt
     FROM installed_packages WHERE user_id = ? AND trip_id = ?`,
    [userId, tripId],
  );
}

export async function deleteInstalledPackage(
  connection: SqlConnection,
  { userId, tripId }: DownloadKey,
): Promise<void> {
  await connection.runAsync('DELETE FROM installed_packages WHERE user_id = ? AND trip_id = ?', [
    userId,
    tripId,
  ]);
}

/** Switches the trip to `manifest`, all of whose parts must already be stored. */
export async function saveInstalledPackage(
  connection: SqlConnection,
  key: DownloadKey,
  manifest: PackageManifest,
  finishedAt: number,
): Promise<void> {
  const { userId, tripId } = key;
  await deleteInstalledPackage(connection, key);
  await connection.runAsync(
    `INSERT INTO installed_packages (user_id, trip_id, bytes, tile_version, min_zoom, finished_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [userId, tripId, manifest.totalBytes, manifest.tileVersion, manifest.minZoom, finishedAt],
  );
  for (const { dayId, trackId, trackVersion } of manifest.dayTracks) {
    await connection.runAsync(
      `INSERT OR REPLACE INTO downloaded_day_tracks (user_id, trip_id, day_id, track_id, track_version)
       VALUES (?, ?, ?, ?, ?)`,
      [userId, tripId, dayId, trackId, trackVersion],
    );
  }
  await connection.runAsync(
    'UPDATE download_parts SET is_installed = 1 WHERE user_id = ? AND trip_id = ?',
    [userId, tripId],
  );
}

/** Whether a synced day has another track, or a newer version, than the installed package. */
export async function hasTrackChanges(
  connection: SqlConnection,
  { userId, tripId }: DownloadKey,
): Promise<boolean> {
  const changedDay = await connection.getFirstAsync(
    `SELECT days.id FROM days
     LEFT JOIN downloaded_day_tracks AS downloaded
       ON downloaded.user_id = days.user_id AND downloaded.day_id = days.id
     WHERE days.user_id = ? AND days.trip_id = ? AND NOT days.is_removed
       AND (days.track_id IS NOT downloaded.track_id
         OR days.track_version > downloaded.track_version)`,
    [userId, tripId],
  );
  return changedDay !== null;
}

/** Ids of the trips with an installed package or with parts of an unfinished transfer. */
export async function listDownloadedTripIds(
  connection: SqlConnection,
  userId: string,
): Promise<string[]> {
  const rows = await connection.getAllAsync<{ tripId: string }>(
    `SELECT trip_id AS tripId FROM installed_packages WHERE user_id = ?
     UNION SELECT trip_id FROM download_parts WHERE user_id = ?`,
    [userId, userId],
  );
  return rows.map((row) => row.tripId);
}
