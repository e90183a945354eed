import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { ACTIVITIES } from '@/components/trips/activities';
import { DownloadPill } from '@/components/trips/DownloadPill';
import { AppText } from '@/components/ui/AppText';
import { Photo } from '@/components/ui/Photo';
import { Pill } from '@/components/ui/Pill';
import type { Trip } from '@/domain/models';
import { formatDateRange } from '@/utils/formatDates';

export interface TripCardProps {
  trip: Trip;
  /** The date in the trip's time zone. */
  today: string;
  onPress(): void;
}

export function TripCard({ trip, today, onPress }: TripCardProps): ReactNode {
  const dates = formatDateRange(trip.startDate, trip.endDate, today);
  return (
    <Pressable role="button" onPress={onPress} className="flex-row gap-3.5 active:opacity-70">
      <Photo imageUrl={trip.coverImageUrl} className="h-[88px] w-[92px] rounded-xl" />
      <View className="flex-1 items-start justify-center">
        <AppText variant="listTitle" numberOfLines={3}>
          {trip.title}
        </AppText>
        <AppText variant="caption" className="mb-2">
          {`${dates} · ${ACTIVITIES[trip.activity].label}`}
        </AppText>
        {trip.isCancelled ? (
          <Pill label="Booking cancelled" icon="close-circle-outline" />
        ) : (
          <DownloadPill trip={trip} />
        )}
      </View>
    </Pressable>
  );
}
