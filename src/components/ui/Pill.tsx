import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { type Tone, TONES } from '@/components/ui/tones';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Pill({ label, tone = 'neutral', icon, className }: PillProps): ReactNode {
  const { background, color } = TONES[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1.5 rounded-full px-3 py-1',
        background,
        className,
      )}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="caption" weight="medium" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
