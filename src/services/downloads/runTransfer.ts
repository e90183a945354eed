import { type DownloadKey, getInstalledPackage, hasTrackChanges } from '@/database/downloadQueries';
import { EMPTY_DOWNLOAD_ENTRY, type Transfer } from '@/domain/downloadState';
import { classifyDownloadError } from '@/services/downloads/downloadErrors';
import { transferPackage } from '@/services/downloads/transferPackage';
import { invalidateScopes } from '@/services/localQueries';
import type { ServiceContext } from '@/services/ServiceContext';
import { downloadChanged, transferChanged } from '@/store/downloadsSlice';

/** Transfers one trip's package, and reports its progress and outcome to the store. */
export async function runTransfer(
  context: ServiceContext,
  key: DownloadKey,
  signal: AbortSignal,
): Promise<void> {
  const { api, database, device, queryClient, store } = context;
  const { tripId } = key;
  let reportedPercent: number | undefined;

  function reportProgress(progress: Pick<Transfer, 'receivedBytes' | 'totalBytes'>): void {
    // Each dispatch renders the screens and rewrites the persisted state.
    const percent = Math.floor((100 * progress.receivedBytes) / progress.totalBytes);
    if (percent === reportedPercent) return;
    reportedPercent = percent;
    store.dispatch(transferChanged({ tripId, ...progress }));
  }

  store.dispatch(transferChanged({ tripId, state: 'downloading' }));
  try {
    const transferContext = { ...context, api: api.bindToUser(key.userId), key, signal };
    const { manifestSha256 } = await transferPackage(transferContext, reportProgress);
    const entry = await database.read(async (connection) => ({
      ...EMPTY_DOWNLOAD_ENTRY,
      installed: await getInstalledPackage(connection, key),
      // True when the operator published again during the transfer.
      hasTrackChanges: await hasTrackChanges(connection, key),
      comparedManifestSha256: manifestSha256,
    }));
    store.dispatch(downloadChanged({ tripId, ...entry }));
    void invalidateScopes(queryClient, ['trips', 'images']);
  } catch (error) {
    if (signal.aborted) return;
    const failure = classifyDownloadError(error);
    if (failure === null) device.crashReporting.reportError(error);
    store.dispatch(transferChanged({ tripId, state: 'failed', failure: failure ?? 'server' }));
  }
}
