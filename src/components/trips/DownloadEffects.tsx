import type { ReactNode } from 'react';

import { KeepAwake } from '@/components/ui/KeepAwake';
import { useDownloads } from '@/hooks/useDownloads';
import { useServices } from '@/hooks/useServices';

/**
 * During a download, prevents auto-lock, which would suspend the transfer, and initializes the map
 * engine while there is a connection.
 */
export function DownloadEffects(): ReactNode {
  const { Preloader: MapPreloader } = useServices().device.map;
  const isDownloading = Object.values(useDownloads()).some(({ state }) => state === 'downloading');
  if (!isDownloading) return null;
  return (
    <>
      <KeepAwake />
      <MapPreloader />
    </>
  );
}
