import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BookingNumbers } from '@/components/itinerary/BookingNumbers';
import { ContactLinks } from '@/components/itinerary/ContactLinks';
import { getItemDestination } from '@/components/itinerary/getItemDestination';
import { Button } from '@/components/ui/Button';
import { Photo } from '@/components/ui/Photo';
import { shadows } from '@/constants/theme';
import type { ItineraryItem } from '@/domain/models';
import { useDayContext } from '@/hooks/useDayContext';
import { useDayNavigation } from '@/hooks/useDayNavigation';
import { useExternalActions } from '@/hooks/useExternalActions';
import type { MapDestination } from '@/platform/DeviceServices';

/** An item's contacts and directions, on a card if it also has a photo or booking numbers. */
export function BookingCard({ item }: { item: ItineraryItem }): ReactNode {
  const destination = getItemDestination(item);
  const hasPhoto = item.kind === 'accommodation' || item.imageUrl !== null;
  const hasNumbers = Boolean(item.reservationNo || item.confirmationNo);
  const hasLocation = Boolean(destination.coordinates || destination.address);
  const hasLinks = hasLocation || Boolean(item.contactPhone || item.contactEmail);

  const links = hasLinks && (
    <View>
      <ContactLinks item={item} />
      {hasLocation && <DirectionButtons destination={destination} />}
    </View>
  );
  if (!hasPhoto && !hasNumbers) return links && <View className="-my-2">{links}</View>;

  return (
    <View style={shadows.card} className="mt-1.5 rounded-2xl border border-border bg-background">
      <View className="overflow-hidden rounded-2xl">
        {hasPhoto && <Photo imageUrl={item.imageUrl} className="h-28" />}
        {(hasNumbers || hasLinks) && (
          <View className="px-3.5 py-1.5">
            {hasNumbers && <BookingNumbers item={item} />}
            {hasNumbers && hasLinks && <View className="my-1 h-px bg-border" />}
            {links}
          </View>
        )}
      </View>
    </View>
  );
}

function DirectionButtons({ destination }: { destination: MapDestination }): ReactNode {
  const { trackReference } = useDayContext();
  const navigation = useDayNavigation();
  const { openMaps } = useExternalActions();
  return (
    <View className="flex-row flex-wrap gap-2 py-2">
      {trackReference && destination.coordinates && (
        <Button
          label="Directions"
          accessibilityLabel={`Directions to ${destination.name}`}
          icon="navigate"
          variant="secondary"
          size="compact"
          className="grow"
          onPress={() => navigation.navigate('Map', { destination })}
        />
      )}
      <Button
        label="Open in Maps"
        accessibilityLabel={`Open in Maps: ${destination.name}`}
        variant="secondary"
        size="compact"
        className="shrink grow"
        onPress={() => openMaps(destination)}
      />
    </View>
  );
}
