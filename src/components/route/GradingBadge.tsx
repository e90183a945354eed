import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

const GRADING_NAMES = ['Easy', 'Leisurely', 'Moderate', 'Challenging', 'Strenuous'];

interface GradingBadgeProps {
  /** From 1 to 5. */
  grading: number;
  /** `inline` continues a caption line; `pill` stands alone and adds the number. */
  variant?: 'inline' | 'pill';
}

export function GradingBadge({ grading, variant = 'inline' }: GradingBadgeProps): ReactNode {
  const isPill = variant === 'pill';
  const name = GRADING_NAMES[grading - 1];
  return (
    <View
      className={clsx(
        'flex-row items-center gap-1.5',
        isPill && 'rounded-full bg-primarySurface px-3 py-1',
      )}
    >
      <View className="flex-row items-end gap-0.5">
        {GRADING_NAMES.map((barName, index) => (
          <View
            key={barName}
            style={{ height: 5 + index * 2 }}
            className={clsx(
              'w-[3px] rounded-full',
              index < grading ? 'bg-primary' : 'bg-borderStrong',
            )}
          />
        ))}
      </View>
      {isPill ? (
        <AppText variant="caption" weight="medium" color="primary" className="shrink">
          {`${name}, ${grading} of ${GRADING_NAMES.length}`}
        </AppText>
      ) : (
        <AppText variant="caption">{name}</AppText>
      )}
    </View>
  );
}
