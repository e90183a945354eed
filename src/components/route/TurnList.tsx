import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { Direction, Units } from '@/domain/models';
import { formatDistance } from '@/utils/formatUnits';

interface TurnListProps {
  directions: Direction[];
  units: Units;
  onSelect(direction: Direction): void;
}

export function TurnList({ directions, units, onSelect }: TurnListProps): ReactNode {
  return (
    <View>
      <AppText role="heading" variant="sectionTitle" className="mb-1">
        Turn by turn
      </AppText>
      {directions.map((direction) => {
        const distance = formatDistance(direction.atDistanceM, units);
        return (
          <Pressable
            key={direction.id}
            role="button"
            aria-label={`At ${distance}: ${direction.text}`}
            accessibilityHint="Shows this turn on the map"
            onPress={() => onSelect(direction)}
            className="min-h-12 flex-row items-center gap-2 border-b border-border py-3 active:opacity-60"
          >
            <View className="flex-1 flex-row items-baseline gap-2">
              <AppText variant="caption" className="min-w-[52px]">
                {distance}
              </AppText>
              <AppText className="flex-1">{direction.text}</AppText>
            </View>
            <Icon name="chevron-forward" size={16} color="outline" />
          </Pressable>
        );
      })}
    </View>
  );
}
