import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { type ColorName, colors, illustrationColors } from '@/constants/theme';

/** The two peaks and sun of assets/mark.svg, without the trail, which is too fine at this size. */
export function BrandMark({ size, color }: { size: number; color: ColorName }): ReactNode {
  const { mountain } = illustrationColors;
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Circle cx={34.5} cy={11.5} r={7} fill={colors.accent} />
      <G strokeWidth={3} strokeLinejoin="round">
        <Path d="M21 41 33 22.5 45 41Z" fill={mountain} stroke={mountain} />
        <Path d="M3 41 18 13 33 41Z" fill={colors[color]} stroke={colors[color]} />
      </G>
    </Svg>
  );
}
