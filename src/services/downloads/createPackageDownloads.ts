import { Mutex } from 'async-mutex';

import { listDownloadedTripIds } from '@/database/downloadQueries';
import { getTrip, listTrips } from '@/database/tripQueries';
import { createQueuedTransfer, isResumable } from '@/domain/downloadState';
import { checkForUpdate } from '@/services/downloads/checkForUpdate';
import { createTransferQueue } from '@/services/downloads/createTransferQueue';
import { getUserDirectory } from '@/services/downloads/downloadPaths';
import { runTransfer } from '@/services/downloads/runTransfer';
import { deleteDownload, restoreDownload } from '@/services/downloads/storedDownloads';
import { requireUserId } from '@/services/requireUserId';
import type { ServiceContext } from '@/services/ServiceContext';
import { selectUserId } from '@/store/authSlice';
import { downloadChanged, selectDownloadEntry } from '@/store/downloadsSlice';

/** The signed-in user's offline packages. Progress and failures are reported through the store. */
export interface PackageDownloads {
  /** Queues a first download, an update or a retry, and resolves without waiting for it. */
  startDownload(tripId: string): Promise<void>;
  /** Ends a transfer. An installed package stays, and an unfinished first download is freed. */
  cancelDownload(tripId: string): Promise<void>;
  removeDownload(tripId: string): Promise<void>;
  removeAllDownloads(): Promise<void>;
  /** Verifies the stored downloads, and continues the transfers that a process kill ended. */
  restoreDownloads(): Promise<void>;
  /** Retries the transfers whose cause of failure can have passed. */
  resumeDownloads(): Promise<void>;
  /** Aborts every transfer, and starts none until `restoreDownloads` is called. */
  stopDownloads(): Promise<void>;
  /** Brings the downloads in line with the trips that a sync has stored. */
  checkForUpdates(signal: AbortSignal): Promise<void>;
}

export function createPackageDownloads(context: ServiceContext): PackageDownloads {
  const { database, device, store } = context;
  const commandMutex = new Mutex();
  // Prevents a sync that ends during sign-out from resuming the transfers that were just stopped.
  let isStopped = false;
  const queue = createTransferQueue((tripId, signal) =>
    runTransfer(context, { userId: requireUserId(store), tripId }, signal),
  );

  /** Runs commands one at a time, and none while no user is signed in. */
  function runCommand(command: (userId: string) => Promise<void>): Promise<void> {
    return commandMutex.runExclusive(async () => {
      const userId = selectUserId(store.getState());
      if (userId !== null) await command(userId);
    });
  }

  async function listTripIds(userId: string): Promise<Set<string>> {
    const storedIds = await database.read((connection) =>
      listDownloadedTripIds(connection, userId),
    );
    return new Set([...storedIds, ...Object.keys(store.getState().downloads)]);
  }

  async function startDownload(userId: string, tripId: string): Promise<void> {
    const trip = await database.read((connection) => getTrip(connection, userId, tripId));
    if (isStopped || !trip || queue.hasTrip(tripId)) return;
    const entry = selectDownloadEntry(store.getState(), tripId);
    const transfer = createQueuedTransfer(entry, trip.package.totalBytes ?? 0);
    store.dispatch(downloadChanged({ tripId, transfer }));
    queue.addTrip(tripId);
  }

  async function cancelDownload(userId: string, tripId: string): Promise<void> {
    await queue.abortTrip(tripId);
    if (selectDownloadEntry(store.getState(), tripId).installed) {
      store.dispatch(downloadChanged({ tripId, transfer: null }));
    } else {
      await deleteDownload(context, { userId, tripId });
    }
  }

  async function removeDownload(userId: string, tripId: string): Promise<void> {
    await queue.abortTrip(tripId);
    await deleteDownload(context, { userId, tripId });
  }

  async function removeAllDownloads(userId: string): Promise<void> {
    await queue.abortAllTrips();
    for (const tripId of await listTripIds(userId)) await removeDownload(userId, tripId);
    await device.files.deletePath(getUserDirectory(userId));
  }

  async function resumeDownloads(userId: string): Promise<void> {
    for (const trip of await database.read((connection) => listTrips(connection, userId))) {
      const { transfer } = selectDownloadEntry(store.getState(), trip.id);
      if (transfer && isResumable(transfer, trip)) await startDownload(userId, trip.id);
    }
  }

  async function stopDownloads(): Promise<void> {
    isStopped = true;
    await queue.abortAllTrips();
  }

  async function restoreDownloads(userId: string): Promise<void> {
    isStopped = false;
    for (const tripId of await listTripIds(userId)) {
      await restoreDownload(context, { userId, tripId });
    }
    await resumeDownloads(userId);
  }

  async function removeOrphanedDownloads(userId: string): Promise<void> {
    for (const tripId of await listTripIds(userId)) {
      const trip = await database.read((connection) => getTrip(connection, userId, tripId));
      if (!trip) await removeDownload(userId, tripId);
    }
  }

  // Not a command, because its requests must not delay a tap on Cancel.
  async function checkForUpdates(signal: AbortSignal): Promise<void> {
    const userId = requireUserId(store);
    await runCommand(removeOrphanedDownloads);
    await runCommand(resumeDownloads);
    for (const trip of await database.read((connection) => listTrips(connection, userId))) {
      await checkForUpdate(context, userId, trip, signal);
    }
  }

  return {
    startDownload: (tripId) => runCommand((userId) => startDownload(userId, tripId)),
    cancelDownload: (tripId) => runCommand((userId) => cancelDownload(userId, tripId)),
    removeDownload: (tripId) => runCommand((userId) => removeDownload(userId, tripId)),
    removeAllDownloads: () => runCommand(removeAllDownloads),
    restoreDownloads: () => runCommand(restoreDownloads),
    resumeDownloads: () => runCommand(resumeDownloads),
    stopDownloads: () => commandMutex.runExclusive(stopDownloads),
    checkForUpdates,
  };
}
