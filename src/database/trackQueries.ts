import type * as Api from '@/api/generated';
import type { Track, TrackGeometry, TrackSummary } from '@/domain/models';
import { buildElevationProfile } from '@/domain/route/elevationProfile';
import type { SqlConnection } from '@/platform/DeviceServices';

const PROFILE_SAMPLE_COUNT = 48;
const MAX_PROFILE_SOURCE_POINTS = 1000;

/** Uses a subset of a dense track's points: measuring them all costs more than the rest of a sync. */
function buildSummaryProfile(geometry: TrackGeometry): number[] {
  const step = Math.ceil(geometry.length / MAX_PROFILE_SOURCE_POINTS);
  const positions = geometry.filter(
    (_, index) => index % step === 0 || index === geometry.length - 1,
  );
  return buildElevationProfile(positions, PROFILE_SAMPLE_COUNT).map(Math.round);
}

/** A track version is immutable, so one that is already stored is left as it is. */
export async function saveTrack(
  connection: SqlConnection,
  userId: string,
  track: Api.Track,
): Promise<void> {
  const key = [userId, track.id, track.version];
  const existingRow = await connection.getFirstAsync(
    'SELECT 1 FROM tracks WHERE user_id = ? AND id = ? AND version = ?',
    key,
  );
  if (existingRow) return;

  const { description, geometry, directions, pois, images, ...figures } = track;
  const summary: TrackSummary = { ...figures, profile: buildSummaryProfile(geometry) };
  const content = { description, geometry, directions, pois, images };
  await connection.runAsync(
    'INSERT INTO tracks (user_id, id, version, summary_json, content_json) VALUES (?, ?, ?, ?, ?)',
    [...key, JSON.stringify(summary), JSON.stringify(content)],
  );
}

export async function getTrack(
  connection: SqlConnection,
  userId: string,
  trackId: string,
  version: number,
): Promise<Track | null> {
  const row = await connection.getFirstAsync<{ summary_json: string; content_json: string }>(
    'SELECT summary_json, content_json FROM tracks WHERE user_id = ? AND id = ? AND version = ?',
    [userId, trackId, version],
  );
  return row && { ...JSON.parse(row.summary_json), ...JSON.parse(row.content_json) };
}

/** Deletes the track versions to which no day, download or session refers. */
export async function deleteUnusedTracks(connection: SqlConnection, userId: string): Promise<void> {
  await connection.runAsync(
    `DELETE FROM tracks
     WHERE user_id = ? AND (user_id, id, version) NOT IN (
       SELECT user_id, track_id, track_version FROM days WHERE track_id IS NOT NULL
       UNION SELECT user_id, track_id, track_version FROM downloaded_day_tracks
       UNION SELECT user_id, track_id, track_version FROM download_parts WHERE track_id IS NOT NULL
       UNION SELECT user_id, track_id, track_version FROM sessions
     )`,
    [userId],
  );
}
