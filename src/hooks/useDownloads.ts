import { createSelector } from '@reduxjs/toolkit';

import { deriveDownload } from '@/domain/downloadState';
import type { Download } from '@/domain/models';
import { useAppSelector } from '@/hooks/useAppSelector';
import type { RootState } from '@/store/createStore';

const selectDownloads = createSelector([(state: RootState) => state.downloads], (entries) =>
  Object.fromEntries(
    Object.entries(entries).map(([tripId, entry]) => [tripId, deriveDownload(entry, 0)]),
  ),
);

/** The downloads that are installed or were started, by trip id. */
export function useDownloads(): Record<string, Download> {
  return useAppSelector(selectDownloads);
}
