import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

interface StatProps {
  label: string;
  value: string;
  unit?: string;
  /** Light text, for a dark background. */
  isInverted?: boolean;
}

export function Stat({ label, value, unit, isInverted = false }: StatProps): ReactNode {
  const secondaryColor = isInverted ? 'primarySurface' : 'textSecondary';
  return (
    <View
      accessible
      aria-label={unit ? `${label}: ${value} ${unit}` : `${label}: ${value}`}
      className="min-w-[28%] grow"
    >
      <AppText variant="statValue" color={isInverted ? 'white' : 'textHeading'}>
        {value}
        {unit && (
          <AppText variant="caption" weight="medium" color={secondaryColor}>
            {` ${unit}`}
          </AppText>
        )}
      </AppText>
      <AppText variant="caption" color={secondaryColor}>
        {label}
      </AppText>
    </View>
  );
}

interface StatRowProps {
  children: ReactNode;
  className?: string;
}

/** Lays out up to three `Stat`s per line, and wraps them under large text. */
export function StatRow({ children, className }: StatRowProps): ReactNode {
  return <View className={clsx('flex-row flex-wrap gap-2', className)}>{children}</View>;
}
