import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ItineraryItem } from '@/domain/models';

const LABEL_WIDTH = 68;

function listFacts(item: ItineraryItem): { label: string; value: string }[] {
  const isHire = item.kind === 'hire';
  const dropoffTime = item.dropoffTime && `by ${item.dropoffTime}`;
  return [
    { label: 'Supplier', parts: [item.supplier] },
    { label: isHire ? 'Collect' : 'Pick-up', parts: item.pickup ? [item.pickup, item.time] : [] },
    { label: isHire ? 'Return' : 'Drop-off', parts: [item.dropoff, dropoffTime] },
  ]
    .map(({ label, parts }) => ({ label, value: parts.filter(Boolean).join(', ') }))
    .filter(({ value }) => value !== '');
}

/** The supplier, pick-up and drop-off of an item. Under large text each value wraps below its label. */
export function ItemFacts({ item }: { item: ItineraryItem }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return listFacts(item).map(({ label, value }) => (
    <View key={label} accessible className="flex-row flex-wrap">
      <AppText variant="caption" style={{ width: LABEL_WIDTH * fontScale }}>
        {label}
      </AppText>
      <AppText variant="caption" color="textPrimary" className="shrink grow basis-36">
        {value}
      </AppText>
    </View>
  ));
}
