import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BookingNumbers } from '@/components/itinerary/BookingNumbers';
import { getItemDestination } from '@/components/itinerary/getItemDestination';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Photo } from '@/components/ui/Photo';
import { findAccommodationItem } from '@/domain/accommodation';
import { useDayContext } from '@/hooks/useDayContext';
import { useDayNavigation } from '@/hooks/useDayNavigation';
import { useSettings } from '@/hooks/useSettings';
import { formatDistance } from '@/utils/formatUnits';

/** What the traveller needs at the end of the route: tonight's accommodation and its numbers. */
export function ArrivalDetails({ distanceDoneM }: { distanceDoneM: number }): ReactNode {
  const { day } = useDayContext();
  const navigation = useDayNavigation();
  const { units } = useSettings().settings;
  const item = findAccommodationItem(day.items);

  if (!item) {
    return (
      <>
        <AppText role="heading" variant="listTitle">{`Welcome to ${day.endName}`}</AppText>
        <AppText variant="caption">
          {`${formatDistance(distanceDoneM, units)} done. Finish to see your day.`}
        </AppText>
      </>
    );
  }

  const destination = getItemDestination(item);
  return (
    <>
      <View className="mb-1.5 flex-row items-center gap-3">
        <Photo imageUrl={item.imageUrl} className="h-14 w-14 rounded-xl" />
        <View className="flex-1">
          <AppText variant="caption">
            {item.time ? `Tonight · Check-in ${item.time}` : 'Tonight'}
          </AppText>
          <AppText role="heading" variant="listTitle" numberOfLines={2}>
            {item.title}
          </AppText>
        </View>
        {destination.coordinates && (
          <IconButton
            icon="navigate"
            label={`Directions to ${item.title}`}
            onPress={() => navigation.navigate('Map', { destination })}
          />
        )}
      </View>
      <BookingNumbers item={item} />
    </>
  );
}
