import { Fragment, memo, type ReactNode } from 'react';
import { Line, Text } from 'react-native-svg';

import { getAxisTicks } from '@/components/route/axisTicks';
import type { ElevationRange, ProfileScale } from '@/components/route/profileScale';
import { colors, typography } from '@/constants/theme';
import type { Units } from '@/domain/models';
import { formatDistance, METRES_PER_FOOT, METRES_PER_UNIT } from '@/utils/formatUnits';

const INTERVAL_COUNT = 5;
const DISTANCE_LABEL_OFFSET = 17;
/** Distance ticks keep this far from the right edge, where the total is written. */
const TOTAL_LABEL_WIDTH = 60;

const LABEL_PROPS = {
  fill: colors.textSecondary,
  fontFamily: typography.footnote.fontFamily,
  fontSize: typography.footnote.fontSize,
};

interface ChartAxesProps {
  scale: ProfileScale;
  range: ElevationRange;
  distanceM: number;
  units: Units;
}

export const ChartAxes = memo(function ChartAxes({
  scale,
  range,
  distanceM,
  units,
}: ChartAxesProps): ReactNode {
  const { left, right, top, bottom } = scale.frame;
  const elevationUnitM = units === 'km' ? 1 : METRES_PER_FOOT;
  const distance = distanceM / METRES_PER_UNIT[units];
  const labelY = bottom + DISTANCE_LABEL_OFFSET;

  const elevationTicks = getAxisTicks(
    range.minM / elevationUnitM,
    range.maxM / elevationUnitM,
    INTERVAL_COUNT,
  )
    .map((value) => ({ value, y: scale.getY(value * elevationUnitM) }))
    .filter(({ y }) => y >= top && y <= bottom);
  const distanceTicks = getAxisTicks(0, distance, INTERVAL_COUNT)
    .map((value) => ({ value, x: scale.getX(value / distance) }))
    .filter(({ x }) => x < right - TOTAL_LABEL_WIDTH);

  return (
    <>
      {elevationTicks.map(({ value, y }) => (
        <Fragment key={value}>
          <Line x1={left} x2={right} y1={y} y2={y} stroke={colors.border} />
          <Text {...LABEL_PROPS} x={0} y={y + 4}>
            {value.toLocaleString('en-GB')}
          </Text>
        </Fragment>
      ))}
      <Line x1={left} x2={right} y1={bottom} y2={bottom} stroke={colors.borderStrong} />
      {distanceTicks.map(({ value, x }) => (
        <Text key={value} {...LABEL_PROPS} x={x} y={labelY} textAnchor="middle">
          {value.toLocaleString('en-GB')}
        </Text>
      ))}
      <Text {...LABEL_PROPS} x={right} y={labelY} textAnchor="end">
        {formatDistance(distanceM, units)}
      </Text>
    </>
  );
});
