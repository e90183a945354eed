import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import type { Landmark } from '@/domain/guidance/landmarks';

interface LandmarkStyle {
  label: string;
  icon: IconName;
  background: string;
}

export const LANDMARK_STYLES: Record<Landmark['kind'], LandmarkStyle> = {
  poi: { label: 'Point of interest', icon: 'camera', background: 'bg-primary' },
  service: { label: 'Service', icon: 'storefront', background: 'bg-textSecondary' },
  accommodation: { label: 'Accommodation', icon: 'bed', background: 'bg-warning' },
  direction: { label: 'Turn', icon: 'trail-sign', background: 'bg-track' },
};

/** A 32-point disc. Only tonight's accommodation is yellow. */
export function LandmarkIcon({ kind, isBooked }: Pick<Landmark, 'kind' | 'isBooked'>): ReactNode {
  const { icon, background } = LANDMARK_STYLES[kind];
  return (
    <View
      className={clsx(
        'h-8 w-8 items-center justify-center rounded-full border-2 border-white',
        isBooked ? 'bg-accent' : background,
      )}
    >
      <Icon name={icon} size={15} color={isBooked ? 'textHeading' : 'white'} />
    </View>
  );
}
