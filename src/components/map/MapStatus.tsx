import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Pressable } from 'react-native';

import { MapPill, type MapPillProps } from '@/components/map/MapPill';
import { describeDownload } from '@/components/trips/describeDownload';
import { DownloadCard } from '@/components/trips/DownloadCard';
import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import type { Download, Trip } from '@/domain/models';
import { useDayContext } from '@/hooks/useDayContext';
import { useDownload } from '@/hooks/useDownload';
import { useSyncStatus } from '@/hooks/useSyncStatus';

function describeMapStatus(download: Download, trip: Trip, isOffline: boolean): MapPillProps {
  if (download.state === 'complete') {
    return { icon: 'checkmark-circle', label: 'Ready offline', tone: 'success' };
  }
  if (download.state !== 'none') {
    const { icon, title, tone } = describeDownload(download, trip.package.state);
    return { icon, label: title, tone };
  }
  if (trip.package.state !== 'ready') {
    return { icon: 'map-outline', label: 'Map not ready', tone: 'warning' };
  }
  return isOffline
    ? { icon: 'cloud-offline-outline', label: 'Map not downloaded', tone: 'warning' }
    : { icon: 'cloud-download-outline', label: 'Online map only', tone: 'warning' };
}

/** Says whether the map works without a connection. A tap opens the trip's download controls. */
export function MapStatus(): ReactNode {
  const { trip, day, session } = useDayContext();
  const download = useDownload(trip);
  const { problem } = useSyncStatus();
  const isFocused = useIsFocused();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const status = describeMapStatus(download, trip, problem === 'offline');
  // During a session only a missing map is worth covering the map for.
  const isRelevant = !day.isRemoved && !(session && download.installed);

  return (
    <>
      {isRelevant && (
        <Pressable
          role="button"
          aria-label={status.label}
          accessibilityHint="Shows the offline download"
          onPress={() => setIsSheetOpen(true)}
          className="min-h-11 max-w-full justify-center active:opacity-70"
        >
          <MapPill {...status} />
        </Pressable>
      )}
      <Sheet
        isOpen={isSheetOpen && isFocused}
        onClose={() => setIsSheetOpen(false)}
        title="Offline map"
      >
        <AppText color="textSecondary" className="mb-4">
          {download.installed
            ? 'This trip’s maps are on your phone and work without a signal.'
            : 'The route, your position and the alerts work without a signal. The map behind them needs a download.'}
        </AppText>
        <DownloadCard trip={trip} />
      </Sheet>
    </>
  );
}
