import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ACTIVITIES } from '@/components/trips/activities';
import { IconLabel } from '@/components/ui/IconLabel';
import type { Trip } from '@/domain/models';
import { formatDateRange } from '@/utils/formatDates';

interface TripFactsProps {
  trip: Trip;
  /** Omits the year from dates in the year of `today`. */
  today?: string;
}

export function TripFacts({ trip, today }: TripFactsProps): ReactNode {
  const { icon, label } = ACTIVITIES[trip.activity];
  return (
    <View className="max-w-full flex-row flex-wrap gap-x-3 gap-y-1">
      <IconLabel
        icon="calendar-outline"
        label={formatDateRange(trip.startDate, trip.endDate, today)}
      />
      <IconLabel icon={icon} label={label} />
    </View>
  );
}
