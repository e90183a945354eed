import {
  deleteStoredParts,
  listStoredParts,
  type StoredPart,
} from '@/database/downloadPartQueries';
import {
  deleteInstalledPackage,
  type DownloadKey,
  getInstalledPackage,
} from '@/database/downloadQueries';
import { deleteUnusedTracks } from '@/database/trackQueries';
import { sum } from '@/domain/numeric';
import type { FileService } from '@/platform/DeviceServices';
import { getTripDirectory } from '@/services/downloads/downloadPaths';
import { invalidateScopes } from '@/services/localQueries';
import type { ServiceContext } from '@/services/ServiceContext';
import { downloadChanged, downloadRemoved } from '@/store/downloadsSlice';

/** Tests one file per part, because launch waits for it and a trip has thousands of tiles. */
async function findLostParts(files: FileService, parts: StoredPart[]): Promise<StoredPart[]> {
  const isPresent = await Promise.all(
    parts.map(({ paths }) => paths.length === 0 || files.hasFile(paths[0])),
  );
  return parts.filter((_, index) => !isPresent[index]);
}

/** Loads a download into the store, without the parts whose files are gone. */
export async function restoreDownload(
  { database, device, store }: ServiceContext,
  key: DownloadKey,
): Promise<void> {
  const parts = await database.read((connection) => listStoredParts(connection, key));
  const lostParts = await findLostParts(device.files, parts);
  if (lostParts.length > 0) {
    await database.write(async (connection) => {
      await deleteStoredParts(connection, lostParts);
      // A lost image makes the download stale, but lost tiles leave no map to rely on.
      if (lostParts.some((part) => part.tileVersion !== null)) {
        await deleteInstalledPackage(connection, key);
      }
    });
    const missingBytes = sum(lostParts.map((part) => part.bytes));
    store.dispatch(
      downloadChanged({ tripId: key.tripId, missingBytes, comparedManifestSha256: null }),
    );
  }
  const installed = await database.read((connection) => getInstalledPackage(connection, key));
  store.dispatch(downloadChanged({ tripId: key.tripId, installed }));
}

/** Frees a trip's files. Its itinerary, sessions and ratings stay. */
export async function deleteDownload(
  { database, device, queryClient, store }: ServiceContext,
  key: DownloadKey,
): Promise<void> {
  // The files go first: after a kill in between, the next launch finds and forgets the lost parts.
  await device.files.deletePath(getTripDirectory(key));
  await database.write(async (connection) => {
    await deleteInstalledPackage(connection, key);
    await deleteStoredParts(connection, await listStoredParts(connection, key));
    await deleteUnusedTracks(connection, key.userId);
  });
  store.dispatch(downloadRemoved(key.tripId));
  void invalidateScopes(queryClient, ['trips', 'images']);
}
