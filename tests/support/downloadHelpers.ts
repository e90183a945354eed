import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

import { deriveDownload } from '@/domain/downloadState';
import type { Download } from '@/domain/models';
import type { AppServices } from '@/services/createAppServices';
import { selectDownloadEntry } from '@/store/downloadsSlice';

import type { TestServices } from './createTestServices';

interface HasServices {
  services: AppServices;
}

export function getDownload({ services }: HasServices, tripId = 'walk'): Download {
  return deriveDownload(selectDownloadEntry(services.store.getState(), tripId), 0);
}

export function waitForDownload(
  app: HasServices,
  isExpected: (download: Download) => boolean,
  tripId = 'walk',
): Promise<Download> {
  return new Promise((resolve) => {
    const unsubscribe = app.services.store.subscribe(checkDownload);
    checkDownload();

    function checkDownload(): void {
      const download = getDownload(app, tripId);
      if (!isExpected(download)) return;
      unsubscribe();
      resolve(download);
    }
  });
}

export function waitForTransferEnd(app: HasServices, tripId = 'walk'): Promise<Download> {
  return waitForDownload(app, ({ state }) => !['queued', 'downloading'].includes(state), tripId);
}

/** Starts a transfer, and resolves to the download's state when it has ended. */
export async function downloadTrip(app: HasServices, tripId = 'walk'): Promise<Download> {
  await app.services.downloads.startDownload(tripId);
  return waitForTransferEnd(app, tripId);
}

/** The SHA-256 of each part request, in order. */
export function listRequestedParts({ fakeApi }: TestServices): string[] {
  return fakeApi.requests
    .filter((request) => request.route === 'getPackagePart')
    .map((request) => basename(request.path));
}

export function listDownloadedFiles({ device }: Pick<TestServices, 'device'>): string[] {
  if (!existsSync(device.documentsDirectory)) return [];
  return readdirSync(device.documentsDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();
}
