import { useMemo } from 'react';

import { deriveDownload } from '@/domain/downloadState';
import type { Download, Trip } from '@/domain/models';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectDownloadEntry } from '@/store/downloadsSlice';

export function useDownload(trip: Trip): Download {
  const entry = useAppSelector((state) => selectDownloadEntry(state, trip.id));
  const packageBytes = trip.package.totalBytes ?? 0;
  return useMemo(() => deriveDownload(entry, packageBytes), [entry, packageBytes]);
}
