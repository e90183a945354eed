import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { type ColorName, colors } from '@/constants/theme';

/** Daymark's two peaks and sun. */
export function BrandMark({ size, color }: { size: number; color: ColorName }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Circle cx={34} cy={13} r={8} fill={colors.accent} />
      <Path
        d="M3 41 18 13 27 30 33 22 45 41Z"
        fill={colors[color]}
        stroke={colors[color]}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
