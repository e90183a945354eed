import { findDownloadedImagePath } from '@/database/downloadPartQueries';
import type { TileSource, Trip } from '@/domain/models';
import { getTileDirectory } from '@/services/downloads/downloadPaths';
import type { ServiceContext } from '@/services/ServiceContext';
import { selectUserId } from '@/store/authSlice';
import type { RootState } from '@/store/createStore';
import { selectDownloadEntry } from '@/store/downloadsSlice';

const IMAGE_URL_PATTERN = /^\/images\/([0-9a-f]{64})$/;

export interface ImageSource {
  uri: string;
  headers?: Record<string, string>;
  cacheKey?: string;
}

/** The downloaded tiles, else the server's. Null while the trip has no map. */
export function selectTileSource(state: RootState, trip: Trip, apiUrl: string): TileSource | null {
  const userId = selectUserId(state);
  const { installed } = selectDownloadEntry(state, trip.id);
  if (userId !== null && installed?.minZoom != null) {
    const directory = getTileDirectory({ userId, tripId: trip.id }, installed.tileVersion);
    return { kind: 'local', directory, minZoom: installed.minZoom };
  }
  const { tileVersion, minZoom } = trip.package;
  if (trip.package.state !== 'ready' || minZoom === null) return null;
  return { kind: 'remote', urlTemplate: `${apiUrl}/tiles/${tileVersion}/{z}/{x}/{y}.jpg`, minZoom };
}

/** The downloaded file, else the server's image. Null for a URL that is not one of the API's. */
export async function resolveImageSource(
  { api, config, database, device }: ServiceContext,
  userId: string,
  imageUrl: string,
): Promise<ImageSource | null> {
  const sha256 = IMAGE_URL_PATTERN.exec(imageUrl)?.[1];
  if (!sha256) return null;
  const path = await database.read((connection) =>
    findDownloadedImagePath(connection, userId, sha256),
  );
  if (path) return { uri: await device.files.getUri(path) };

  // With no token, as when offline, the image cache can still answer by `cacheKey`.
  const accessToken = await api.getAccessToken().catch(() => null);
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : undefined;
  return { uri: config.apiUrl + imageUrl, headers, cacheKey: sha256 };
}
