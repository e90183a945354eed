import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { ItineraryItem } from '@/domain/models';
import { useExternalActions } from '@/hooks/useExternalActions';

export function BookingNumbers({ item }: { item: ItineraryItem }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-3">
      <BookingNumber label="Reservation" value={item.reservationNo} />
      <BookingNumber label="Confirmation" value={item.confirmationNo} />
    </View>
  );
}

function BookingNumber({ label, value }: { label: string; value: string | null }): ReactNode {
  const { copyText } = useExternalActions();
  if (!value) return null;

  return (
    <Pressable
      role="button"
      aria-label={`Copy ${label.toLowerCase()} number ${value}`}
      onPress={() => copyText(value, `${label} number`)}
      className="min-h-11 shrink grow py-1.5 active:opacity-60"
    >
      <AppText variant="caption">{label}</AppText>
      <View className="flex-row items-center gap-1.5">
        <AppText weight="medium" className="shrink">
          {value}
        </AppText>
        <Icon name="copy-outline" size={14} color="textSecondary" />
      </View>
    </Pressable>
  );
}
