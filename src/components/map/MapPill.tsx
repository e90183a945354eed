import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { type Tone, TONES } from '@/components/ui/tones';
import { shadows } from '@/constants/theme';

const MAX_FONT_SCALE = 1.3;

export interface MapPillProps {
  icon: IconName;
  label: string;
  tone: Tone;
}

/** A status that floats over the map. Only a warning is tinted, since white reads best on tiles. */
export function MapPill({ icon, label, tone }: MapPillProps): ReactNode {
  const { background, color } = TONES[tone];
  return (
    <View
      style={shadows.floating}
      className={clsx(
        'min-h-9 max-w-full flex-row items-center gap-1 rounded-panel px-2.5 py-1',
        tone === 'warning' ? background : 'bg-background',
      )}
    >
      <Icon name={icon} size={14} color={color} />
      <AppText
        variant="caption"
        weight="medium"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="shrink"
      >
        {label}
      </AppText>
    </View>
  );
}
