import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { ProfileArea } from '@/components/route/ProfileArea';
import { createProfileScale, getElevationRange } from '@/components/route/profileScale';
import { colors } from '@/constants/theme';
import { interpolateSamples } from '@/domain/numeric';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useLiveMap } from '@/hooks/useLiveMap';

const HEIGHT = 46;
const MARKER_RADIUS = 6;
const INSET = MARKER_RADIUS + 1;

interface ProgressProfileProps {
  profile: number[];
  /** The traveller's position, from 0 at the start of the route to 1 at its end. */
  fraction: number;
}

export function ProgressProfile({ profile, fraction }: ProgressProfileProps): ReactNode {
  const { isSearching } = useLiveMap();
  const [{ width }, onLayout] = useLayoutSize();
  const scale = useMemo(() => {
    const frame = { left: INSET, right: width - INSET, top: INSET, bottom: HEIGHT - INSET };
    return createProfileScale(frame, getElevationRange(profile));
  }, [profile, width]);

  return (
    <View onLayout={onLayout} aria-hidden style={{ height: HEIGHT }} className="flex-1">
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <ProfileArea
            profile={profile}
            scale={scale}
            strokeWidth={2}
            completedIndex={Math.round(fraction * (profile.length - 1))}
          />
          <Circle
            cx={scale.getX(fraction)}
            cy={scale.getY(interpolateSamples(profile, fraction))}
            r={MARKER_RADIUS}
            fill={isSearching ? colors.userMarkerStale : colors.userMarker}
            stroke={colors.white}
            strokeWidth={2}
          />
        </Svg>
      )}
    </View>
  );
}
