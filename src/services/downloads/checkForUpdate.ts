import { listStoredParts } from '@/database/downloadPartQueries';
import { hasTrackChanges } from '@/database/downloadQueries';
import type { DownloadEntry } from '@/domain/downloadState';
import type { Trip } from '@/domain/models';
import { planTransfer } from '@/services/downloads/planTransfer';
import type { ServiceContext } from '@/services/ServiceContext';
import { downloadChanged, selectDownloadEntry } from '@/store/downloadsSlice';

/** Compares an installed package with the synced trip. An unchanged package costs no request. */
export async function checkForUpdate(
  { api, database, store }: ServiceContext,
  userId: string,
  trip: Trip,
  signal: AbortSignal,
): Promise<void> {
  const key = { userId, tripId: trip.id };
  const { installed, comparedManifestSha256 } = selectDownloadEntry(store.getState(), trip.id);
  if (!installed) return;

  function reportResult(result: Partial<DownloadEntry>): void {
    // An update, a removal or a sign-out during the check makes its result obsolete.
    if (selectDownloadEntry(store.getState(), trip.id).installed !== installed) return;
    store.dispatch(downloadChanged({ tripId: trip.id, ...result }));
  }

  if (trip.isCancelled) {
    return reportResult({ hasTrackChanges: false, missingBytes: 0, comparedManifestSha256: null });
  }
  reportResult({
    hasTrackChanges: await database.read((connection) => hasTrackChanges(connection, key)),
  });

  if (trip.package.state !== 'ready') return;
  if (trip.package.manifestSha256 === comparedManifestSha256) return;
  const manifest = await api.bindToUser(userId).getPackageManifest(trip.id, signal);
  if (manifest.state !== 'ready') return;
  const storedParts = await database.read((connection) => listStoredParts(connection, key));
  reportResult({
    missingBytes: planTransfer(manifest, storedParts).missingBytes,
    comparedManifestSha256: manifest.manifestSha256,
  });
}
