import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tones';
import type { Download, DownloadFailure, Trip } from '@/domain/models';
import { REQUIRED_FREE_SPACE_FACTOR } from '@/services/downloads/transferPackage';
import { formatMegabytes } from '@/utils/formatUnits';

export type DownloadAction = 'download' | 'update' | 'retry' | 'signIn' | 'cancel';

interface DownloadDescription {
  title: string;
  /** Replaces `title` where a pill needs fewer words. */
  shortTitle?: string;
  detail: string;
  icon: IconName;
  tone: Tone;
  /** The buttons below the text. */
  actions: DownloadAction[];
}

type PackageState = Trip['package']['state'];

const SAVED_MAP_NOTE = 'Your saved map still works.';

const MAP_NOT_READY = {
  title: 'Map not ready',
  detail: 'The map isn’t available yet. Your itinerary and routes already work offline.',
  icon: 'map-outline',
  tone: 'warning',
} as const;

/** The words, colour and available actions for a trip's download state. */
export function describeDownload(
  download: Download,
  packageState: PackageState,
): DownloadDescription {
  const size = formatMegabytes(download.bytes);
  switch (download.state) {
    case 'none':
      return describePackage(packageState, size);
    case 'queued':
      return {
        title: download.installed ? 'Waiting to update' : 'Waiting to download',
        detail: 'It will start by itself.',
        icon: 'time-outline',
        tone: 'primary',
        actions: [],
      };
    case 'downloading':
      return {
        title: `${download.installed ? 'Updating' : 'Downloading'} · ${formatProgress(download)}`,
        detail: `${formatMegabytes(download.bytes * download.progress)} of ${size}`,
        icon: 'cloud-download-outline',
        tone: 'primary',
        actions: [],
      };
    case 'complete':
      return {
        title: 'Download complete',
        shortTitle: 'Downloaded',
        detail: `100% · ${size} on this phone`,
        icon: 'checkmark-circle',
        tone: 'success',
        actions: [],
      };
    case 'stale': {
      const isReady = packageState === 'ready';
      const sizeNote = download.bytes > 0 ? `${size} of changes. ` : '';
      return {
        title: 'Update available',
        detail: `${isReady ? sizeNote : 'Its map isn’t ready yet. '}${SAVED_MAP_NOTE}`,
        icon: 'sync-outline',
        tone: 'warning',
        actions: isReady ? ['update'] : [],
      };
    }
    case 'failed': {
      const description = describeFailure(download.failure ?? 'server', download);
      return download.installed
        ? { ...description, detail: `${description.detail} ${SAVED_MAP_NOTE}` }
        : description;
    }
  }
}

function formatProgress({ progress }: Download): string {
  return `${Math.floor(progress * 100)}%`;
}

function describePackage(packageState: PackageState, size: string): DownloadDescription {
  switch (packageState) {
    case 'ready':
      return {
        title: 'Not on this phone yet',
        shortTitle: 'Not downloaded',
        detail: `Maps, routes and photos · ${size}`,
        icon: 'cloud-download-outline',
        tone: 'neutral',
        actions: ['download'],
      };
    case 'building':
      return {
        title: 'Preparing your map',
        shortTitle: 'Preparing map',
        detail: 'You can download it shortly. Your itinerary and routes already work offline.',
        icon: 'hourglass-outline',
        tone: 'neutral',
        actions: [],
      };
    case 'failed':
      return { ...MAP_NOT_READY, actions: [] };
  }
}

function describeFailure(failure: DownloadFailure, download: Download): DownloadDescription {
  switch (failure) {
    case 'storage':
      return {
        title: 'Not enough storage',
        detail: `This download needs up to ${formatMegabytes(download.bytes * REQUIRED_FREE_SPACE_FACTOR)} of free space.`,
        icon: 'alert-circle-outline',
        tone: 'danger',
        actions: ['cancel', 'retry'],
      };
    case 'network':
      return {
        title: 'Download paused',
        detail: `${formatProgress(download)} saved. It continues when you’re back online.`,
        icon: 'cloud-offline-outline',
        tone: 'warning',
        actions: ['cancel', 'retry'],
      };
    case 'server':
      return {
        title: 'Download failed',
        detail: `${formatProgress(download)} saved. Try again to get the rest.`,
        icon: 'alert-circle-outline',
        tone: 'danger',
        actions: ['cancel', 'retry'],
      };
    case 'signInExpired':
      return {
        title: 'Sign in to download',
        detail: 'It continues once you’ve signed in again.',
        icon: 'lock-closed-outline',
        tone: 'warning',
        actions: ['cancel', 'signIn'],
      };
    case 'mapNotReady':
      return {
        ...MAP_NOT_READY,
        detail: 'The download starts as soon as it is.',
        actions: ['cancel'],
      };
  }
}
