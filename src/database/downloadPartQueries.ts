import type { DownloadKey } from '@/database/downloadQueries';
import type { SqlConnection } from '@/platform/DeviceServices';

interface UnpackedPart {
  sha256: string;
  bytes: number;
  /** The files that the part was unpacked to. A track part has none: it lives in SQLite. */
  paths: string[];
  /** Set for a tiles part only. */
  tileVersion: number | null;
}

export interface StoredPart extends UnpackedPart {
  id: number;
  /** False while the transfer that fetched the part is unfinished. */
  isInstalled: boolean;
}

interface PartRow extends Omit<StoredPart, 'paths' | 'isInstalled'> {
  pathsJson: string;
  isInstalled: number;
}

export async function listStoredParts(
  connection: SqlConnection,
  { userId, tripId }: DownloadKey,
): Promise<StoredPart[]> {
  const rows = await connection.getAllAsync<PartRow>(
    `SELECT id, sha256, bytes, paths_json AS pathsJson, tile_version AS tileVersion,
       is_installed AS isInstalled
     FROM download_parts WHERE user_id = ? AND trip_id = ?`,
    [userId, tripId],
  );
  return rows.map(({ pathsJson, isInstalled, ...part }) => ({
    ...part,
    paths: JSON.parse(pathsJson),
    isInstalled: Boolean(isInstalled),
  }));
}

export async function insertStoredPart(
  connection: SqlConnection,
  { userId, tripId }: DownloadKey,
  part: UnpackedPart,
  track?: { id: string; version: number },
): Promise<void> {
  await connection.runAsync(
    `INSERT INTO download_parts
       (user_id, trip_id, sha256, bytes, paths_json, tile_version, track_id, track_version)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      userId,
      tripId,
      part.sha256,
      part.bytes,
      JSON.stringify(part.paths),
      part.tileVersion,
      track?.id ?? null,
      track?.version ?? null,
    ],
  );
}

export async function deleteStoredParts(
  connection: SqlConnection,
  parts: StoredPart[],
): Promise<void> {
  await connection.runAsync(
    'DELETE FROM download_parts WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(parts.map((part) => part.id))],
  );
}

export async function findDownloadedImagePath(
  connection: SqlConnection,
  userId: string,
  sha256: string,
): Promise<string | null> {
  const row = await connection.getFirstAsync<{ path: string }>(
    `SELECT paths_json ->> 0 AS path FROM download_parts WHERE user_id = ? AND sha256 = ?`,
    [userId, sha256],
  );
  return row?.path ?? null;
}
