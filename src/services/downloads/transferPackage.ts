import type { PackageManifest, PackagePart } from '@/api/generated';
import { listStoredParts } from '@/database/downloadPartQueries';
import { saveInstalledPackage } from '@/database/downloadQueries';
import { classifyDownloadError, DownloadError } from '@/services/downloads/downloadErrors';
import { getTemporaryDirectory } from '@/services/downloads/downloadPaths';
import { fetchPart } from '@/services/downloads/fetchPart';
import { installPart } from '@/services/downloads/installPart';
import { planTransfer } from '@/services/downloads/planTransfer';
import { removeOldTiles } from '@/services/downloads/removeOldTiles';
import type { TransferContext } from '@/services/downloads/TransferContext';
import { getBackoffDelayMs, waitForDelay } from '@/services/sync/backoff';

export const REQUIRED_FREE_SPACE_FACTOR = 2;
/** Also the number of parts that are in memory at once. */
const CONCURRENT_PART_COUNT = 3;
const MAX_RETRIES_WITHOUT_PROGRESS = 2;

type ProgressListener = (progress: { receivedBytes: number; totalBytes: number }) => void;

interface AttemptListeners {
  onProgress: ProgressListener;
  onPartStored(): void;
}

async function requireFreeSpace({ device }: TransferContext, transferBytes: number): Promise<void> {
  const freeBytes = await device.files.getFreeBytes();
  if (freeBytes !== null && freeBytes < transferBytes * REQUIRED_FREE_SPACE_FACTOR) {
    throw new DownloadError('storage', `${freeBytes} bytes are free for ${transferBytes} bytes`);
  }
}

/** After a failure it starts no new part, lets those in flight finish, then rejects. */
async function processConcurrently(
  parts: PackagePart[],
  processPart: (part: PackagePart) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  let nextIndex = 0;

  async function runWorker(): Promise<void> {
    while (nextIndex < parts.length && errors.length === 0) {
      await processPart(parts[nextIndex++]).catch((error) => errors.push(error));
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_PART_COUNT }, runWorker));
  if (errors.length > 0) throw errors[0];
}

/** Stores the parts of the newest manifest that the phone lacks, and resolves to that manifest. */
async function storeMissingParts(
  context: TransferContext,
  { onProgress, onPartStored }: AttemptListeners,
): Promise<PackageManifest> {
  const { api, database, key, signal } = context;
  const manifest = await api.getPackageManifest(key.tripId, signal);
  if (manifest.state !== 'ready') {
    throw new DownloadError('mapNotReady', `The package state is "${manifest.state}"`);
  }
  const storedParts = await database.read((connection) => listStoredParts(connection, key));
  const { missingParts, missingBytes, resumedBytes } = planTransfer(manifest, storedParts);
  const totalBytes = resumedBytes + missingBytes;
  let receivedBytes = resumedBytes;
  onProgress({ receivedBytes, totalBytes });
  await requireFreeSpace(context, missingBytes);

  await processConcurrently(missingParts, async (part) => {
    let countedBytes = 0;
    function countReceivedBytes(partReceivedBytes: number): void {
      const addedBytes = Math.min(partReceivedBytes, part.bytes) - countedBytes;
      countedBytes += addedBytes;
      receivedBytes += addedBytes;
      onProgress({ receivedBytes, totalBytes });
    }

    const temporaryPath = await fetchPart(context, part, countReceivedBytes);
    await installPart(context, { ...part, temporaryPath }, manifest.tileVersion);
    countReceivedBytes(part.bytes);
    onPartStored();
  });
  return manifest;
}

async function storeMissingPartsWithRetries(
  context: TransferContext,
  onProgress: ProgressListener,
): Promise<PackageManifest> {
  let retryCount = 0;
  const onPartStored = () => (retryCount = 0);
  for (;;) {
    try {
      return await storeMissingParts(context, { onProgress, onPartStored });
    } catch (error) {
      const failure = classifyDownloadError(error);
      const isTransient = failure === 'network' || failure === 'server';
      if (!isTransient || retryCount === MAX_RETRIES_WITHOUT_PROGRESS) throw error;
      await waitForDelay(getBackoffDelayMs(retryCount++), context.signal);
      if (context.signal.aborted) throw error;
    } finally {
      await context.device.files.deletePath(getTemporaryDirectory(context.key));
    }
  }
}

/** Downloads or updates a trip. The installed package stays in use until every part is stored. */
export async function transferPackage(
  context: TransferContext,
  onProgress: ProgressListener,
): Promise<PackageManifest> {
  const { database, device, key } = context;
  const manifest = await storeMissingPartsWithRetries(context, onProgress);
  await database.write((connection) => saveInstalledPackage(connection, key, manifest, Date.now()));
  await removeOldTiles(context, manifest.tileVersion).catch(device.crashReporting.reportError);
  return manifest;
}
