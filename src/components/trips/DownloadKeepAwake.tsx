import type { ReactNode } from 'react';

import { KeepAwake } from '@/components/ui/KeepAwake';
import { useDownloads } from '@/hooks/useDownloads';

/** Prevents auto-lock during a download, because the system suspends a locked app's transfers. */
export function DownloadKeepAwake(): ReactNode {
  const isDownloading = Object.values(useDownloads()).some(({ state }) => state === 'downloading');
  return isDownloading ? <KeepAwake /> : null;
}
