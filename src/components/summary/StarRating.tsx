import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { playHaptic } from '@/components/ui/playHaptic';
import { formatCount } from '@/utils/formatUnits';

const STAR_COUNTS = [1, 2, 3, 4, 5];

interface StarRatingProps {
  /** 0 before the first choice. */
  value: number;
  onChange(stars: number): void;
}

export function StarRating({ value, onChange }: StarRatingProps): ReactNode {
  function selectStars(stars: number): void {
    playHaptic('selection');
    onChange(stars);
  }

  return (
    <View role="radiogroup" aria-label="Rating" className="-ml-1 flex-row gap-1">
      {STAR_COUNTS.map((stars) => (
        <Pressable
          key={stars}
          role="radio"
          aria-label={formatCount(stars, 'star')}
          aria-checked={stars === value}
          onPress={() => selectStars(stars)}
          className="h-12 w-12 items-center justify-center active:opacity-60"
        >
          {stars <= value ? (
            <Icon name="star" size={40} color="star" />
          ) : (
            <Icon name="star-outline" size={40} color="outline" />
          )}
        </Pressable>
      ))}
    </View>
  );
}
