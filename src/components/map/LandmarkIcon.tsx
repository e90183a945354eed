import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';
import type { Landmark } from '@/domain/guidance/landmarks';

export const LANDMARK_ICON_SIZE = 32;

interface LandmarkStyle {
  label: string;
  icon: IconName;
  background: string;
  color: ColorName;
}

export const LANDMARK_STYLES: Record<Landmark['kind'], LandmarkStyle> = {
  poi: { label: 'Point of interest', icon: 'camera', background: 'bg-primary', color: 'white' },
  service: { label: 'Service', icon: 'storefront', background: 'bg-warning', color: 'white' },
  accommodation: {
    label: 'Accommodation',
    icon: 'bed',
    background: 'bg-accent',
    color: 'textHeading',
  },
  direction: { label: 'Turn', icon: 'trail-sign', background: 'bg-track', color: 'white' },
};

export function LandmarkIcon({ kind }: { kind: Landmark['kind'] }): ReactNode {
  const { icon, background, color } = LANDMARK_STYLES[kind];
  return (
    <View
      style={{ width: LANDMARK_ICON_SIZE, height: LANDMARK_ICON_SIZE }}
      className={clsx('items-center justify-center rounded-full border-2 border-white', background)}
    >
      <Icon name={icon} size={15} color={color} />
    </View>
  );
}
