import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { projectPath } from '@/components/summary/projectPath';
import { colors } from '@/constants/theme';
import type { TrackPoint } from '@/domain/models';

const FRAME = { width: 300, height: 160, padding: 10 };

/** The shape of a non-empty recorded path, with a ring at its start and a dot at its end. */
export function PathThumbnail({ points }: { points: TrackPoint[] }): ReactNode {
  const segments = useMemo(() => projectPath(points, FRAME), [points]);
  const pathData = segments
    .map((segment) => `M${segment.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(' ')}`)
    .join('');
  const positions = segments.flat();
  const start = positions[0];
  const end = positions[positions.length - 1];

  return (
    <View
      accessible
      role="img"
      aria-label="Your recorded path"
      style={{ aspectRatio: FRAME.width / FRAME.height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${FRAME.width} ${FRAME.height}`}>
        <G fill="none" stroke={colors.accent} strokeLinecap="round" strokeLinejoin="round">
          <Path d={pathData} strokeWidth={9} strokeOpacity={0.14} />
          <Path d={pathData} strokeWidth={3} />
        </G>
        <Circle
          cx={start.x}
          cy={start.y}
          r={5}
          fill={colors.primary}
          stroke={colors.white}
          strokeWidth={2.5}
        />
        <Circle cx={end.x} cy={end.y} r={6} fill={colors.white} />
      </Svg>
    </View>
  );
}
