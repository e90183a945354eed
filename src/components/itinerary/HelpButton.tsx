import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { BookingNumbers } from '@/components/itinerary/BookingNumbers';
import { ContactLinks } from '@/components/itinerary/ContactLinks';
import { PositionCard } from '@/components/itinerary/PositionCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { findAccommodationItem } from '@/domain/accommodation';
import { useDayContext } from '@/hooks/useDayContext';
import { useExternalActions } from '@/hooks/useExternalActions';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

/** Opens a sheet with the traveller's position, tonight's accommodation and the operator's phone. */
export function HelpButton({ variant }: { variant: 'surface' | 'floating' }): ReactNode {
  const { trip, day } = useDayContext();
  const isVisible = useIsScreenVisible();
  const [isOpen, setIsOpen] = useState(false);
  const accommodation = findAccommodationItem(day.items);

  return (
    <>
      <IconButton
        icon="help-buoy-outline"
        label="Help"
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Need help?">
        <View className="mt-1 gap-4">
          <PositionCard isWatching={isVisible} />
          <OperatorContact phoneNumber={trip.supportPhone} />
          {accommodation && (
            <View className="border-t border-border pt-4">
              <AppText variant="caption">Tonight</AppText>
              <AppText variant="listTitle">{accommodation.title}</AppText>
              <ContactLinks item={accommodation} />
              <BookingNumbers item={accommodation} />
            </View>
          )}
        </View>
      </Sheet>
    </>
  );
}

function OperatorContact({ phoneNumber }: { phoneNumber: string | null }): ReactNode {
  const { openDialer } = useExternalActions();
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink">
          <AppText variant="caption">Your tour operator</AppText>
          <AppText variant={phoneNumber ? 'listTitle' : 'body'}>
            {phoneNumber ?? 'See your booking documents for their number.'}
          </AppText>
        </View>
        {phoneNumber && (
          <Button
            label="Call"
            accessibilityLabel="Call your tour operator"
            icon="call"
            variant="brand"
            size="compact"
            className="min-w-24"
            onPress={() => openDialer(phoneNumber)}
          />
        )}
      </View>
      <AppText variant="caption">In an emergency, call the local emergency number first.</AppText>
    </View>
  );
}
