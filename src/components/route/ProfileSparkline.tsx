import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import { ProfileArea } from '@/components/route/ProfileArea';
import { createProfileScale, getElevationRange } from '@/components/route/profileScale';

const STROKE_WIDTH = 1.5;

interface ProfileSparklineProps {
  profile: number[];
  width: number;
  height: number;
}

/** A decorative elevation profile. Renders nothing for a track without elevation. */
export function ProfileSparkline({ profile, width, height }: ProfileSparklineProps): ReactNode {
  if (profile.length < 2) return null;

  const frame = {
    left: STROKE_WIDTH,
    right: width - STROKE_WIDTH,
    top: STROKE_WIDTH,
    bottom: height - STROKE_WIDTH,
  };
  const scale = createProfileScale(frame, getElevationRange(profile));
  return (
    <Svg width={width} height={height} aria-hidden>
      <ProfileArea profile={profile} scale={scale} strokeWidth={STROKE_WIDTH} />
    </Svg>
  );
}
