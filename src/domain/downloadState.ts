import type { Download, DownloadFailure, InstalledPackage, Trip } from '@/domain/models';

export interface Transfer {
  state: 'queued' | 'downloading' | 'failed';
  totalBytes: number;
  receivedBytes: number;
  failure: DownloadFailure | null;
}

/** The stored facts about one trip's download. */
export interface DownloadEntry {
  installed: InstalledPackage | null;
  transfer: Transfer | null;
  /** A synced day has another track, or a newer version, than the installed package. */
  hasTrackChanges: boolean;
  /** Size of the parts that the phone lacks, as of `comparedManifestSha256`. */
  missingBytes: number;
  comparedManifestSha256: string | null;
}

export const EMPTY_DOWNLOAD_ENTRY: DownloadEntry = {
  installed: null,
  transfer: null,
  hasTrackChanges: false,
  missingBytes: 0,
  comparedManifestSha256: null,
};

/** Derives the state that the screens show. `packageBytes` is the size of a first download. */
export function deriveDownload(entry: DownloadEntry, packageBytes: number): Download {
  const { installed, transfer } = entry;
  if (transfer) {
    const { state, failure, totalBytes, receivedBytes } = transfer;
    const progress = totalBytes > 0 ? receivedBytes / totalBytes : 0;
    return { state, bytes: totalBytes, progress, failure, installed };
  }
  if (!installed) {
    return { state: 'none', bytes: packageBytes, progress: 0, failure: null, installed };
  }
  if (entry.hasTrackChanges || entry.missingBytes > 0) {
    return { state: 'stale', bytes: entry.missingBytes, progress: 0, failure: null, installed };
  }
  return { state: 'complete', bytes: installed.bytes, progress: 1, failure: null, installed };
}

/** A retry keeps the progress of the transfer that failed. */
export function createQueuedTransfer(entry: DownloadEntry, packageBytes: number): Transfer {
  return {
    state: 'queued',
    totalBytes: deriveDownload(entry, packageBytes).bytes,
    receivedBytes: entry.transfer?.receivedBytes ?? 0,
    failure: null,
  };
}

/** Whether a transfer that is not running can continue with no action from the traveller. */
export function isResumable({ state, failure }: Transfer, trip: Trip): boolean {
  if (state !== 'failed') return true;
  return failure !== 'storage' && trip.package.state === 'ready' && !trip.isCancelled;
}
