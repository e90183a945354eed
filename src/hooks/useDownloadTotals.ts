import { sum } from '@/domain/numeric';
import { useDownloads } from '@/hooks/useDownloads';

/** The number and total size of the packages that are installed on this phone. */
export function useDownloadTotals(): { tripCount: number; bytes: number } {
  const packages = Object.values(useDownloads()).flatMap(({ installed }) => installed ?? []);
  return { tripCount: packages.length, bytes: sum(packages.map(({ bytes }) => bytes)) };
}
