import { memo, type ReactNode, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { ProfileScale } from '@/components/route/profileScale';
import { colors } from '@/constants/theme';

interface ProfileAreaProps {
  profile: number[];
  scale: ProfileScale;
  strokeWidth: number;
  /** The line is drawn pale up to this sample. */
  completedIndex?: number;
}

/** The profile's line over a fading fill, for use inside an `Svg`. */
export const ProfileArea = memo(function ProfileArea({
  profile,
  scale,
  strokeWidth,
  completedIndex = 0,
}: ProfileAreaProps): ReactNode {
  const gradientId = useId();
  const { left, right, bottom } = scale.frame;
  const points = profile.map((elevationM, index) => {
    const x = scale.getX(index / (profile.length - 1));
    return `${x.toFixed(1)},${scale.getY(elevationM).toFixed(1)}`;
  });
  const lineProps = {
    fill: 'none',
    strokeWidth,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.track} stopOpacity={0.22} />
          <Stop offset="1" stopColor={colors.track} stopOpacity={0.01} />
        </LinearGradient>
      </Defs>
      <Path
        d={`M${points.join('L')}L${right},${bottom}L${left},${bottom}Z`}
        fill={`url(#${gradientId})`}
      />
      {completedIndex > 0 && (
        <Path
          {...lineProps}
          d={`M${points.slice(0, completedIndex + 1).join('L')}`}
          stroke={colors.trackCompleted}
        />
      )}
      <Path {...lineProps} d={`M${points.slice(completedIndex).join('L')}`} stroke={colors.track} />
    </>
  );
});
