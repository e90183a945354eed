import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { DownloadCard } from '@/components/trips/DownloadCard';
import { RemoveDownloadSheet } from '@/components/trips/RemoveDownloadSheet';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Photo } from '@/components/ui/Photo';
import type { Trip } from '@/domain/models';
import { useDownload } from '@/hooks/useDownload';
import { formatDateRange } from '@/utils/formatDates';

export function DownloadListItem({ trip }: { trip: Trip }): ReactNode {
  const { installed, state } = useDownload(trip);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  if (trip.isCancelled && !installed) return null;

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <Photo imageUrl={trip.coverImageUrl} className="h-14 w-14 rounded-xl" />
        <View className="flex-1">
          <AppText role="heading" variant="listTitle" numberOfLines={2}>
            {trip.title}
          </AppText>
          <AppText variant="caption">{formatDateRange(trip.startDate, trip.endDate)}</AppText>
        </View>
        {/* The card has its own button while the download is complete. */}
        {installed && state !== 'complete' && (
          <IconButton
            icon="trash-outline"
            label="Remove download"
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )}
      </View>
      <DownloadCard trip={trip} />
      <RemoveDownloadSheet
        trip={trip}
        isOpen={isConfirmingRemoval}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </View>
  );
}
