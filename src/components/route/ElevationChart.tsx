import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';

import { ChartAxes } from '@/components/route/ChartAxes';
import { ProfileArea } from '@/components/route/ProfileArea';
import { createProfileScale, getElevationRange } from '@/components/route/profileScale';
import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';
import type { Units } from '@/domain/models';
import { clamp, interpolateSamples } from '@/domain/numeric';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { formatDistance, formatElevation } from '@/utils/formatUnits';

const CHART_HEIGHT = 156;
const MARGIN = { left: 42, right: 7, top: 8, bottom: 22 };
const RANGE_PADDING = 0.1;
/** The share of the route that one screen reader swipe moves the cursor. */
const CURSOR_STEP = 0.05;
const CURSOR_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ElevationChartProps {
  profile: number[];
  distanceM: number;
  units: Units;
}

/** The cursor starts on the highest point and follows the finger. */
export function ElevationChart({ profile, distanceM, units }: ElevationChartProps): ReactNode {
  const [{ width }, onLayout] = useLayoutSize();
  const [fraction, setFraction] = useState(
    () => profile.indexOf(Math.max(...profile)) / (profile.length - 1),
  );
  const range = useMemo(() => getElevationRange(profile, RANGE_PADDING), [profile]);
  const scale = useMemo(() => {
    const frame = { ...MARGIN, right: width - MARGIN.right, bottom: CHART_HEIGHT - MARGIN.bottom };
    return createProfileScale(frame, range);
  }, [range, width]);

  function moveCursor({ x }: { x: number }): void {
    const { left, right } = scale.frame;
    setFraction(clamp((x - left) / (right - left), 0, 1));
  }

  // A vertical drag fails the gesture, so that the page still scrolls.
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-5, 5])
    .failOffsetY([-12, 12])
    .onBegin(moveCursor)
    .onUpdate(moveCursor)
    .withTestId('elevation-chart');

  const elevationM = interpolateSamples(profile, fraction);
  const readout = `${formatDistance(fraction * distanceM, units)} · ${formatElevation(elevationM, units)}`;
  const cursorX = scale.getX(fraction);

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        role="slider"
        aria-label="Elevation profile"
        aria-valuetext={readout}
        accessibilityActions={CURSOR_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const step = nativeEvent.actionName === 'increment' ? CURSOR_STEP : -CURSOR_STEP;
          setFraction(clamp(fraction + step, 0, 1));
        }}
        collapsable={false}
        onLayout={onLayout}
      >
        <CursorReadout text={readout} centerX={cursorX} chartWidth={width} />
        <Svg width="100%" height={CHART_HEIGHT}>
          {width > 0 && (
            <>
              <ChartAxes scale={scale} range={range} distanceM={distanceM} units={units} />
              <ProfileArea profile={profile} scale={scale} strokeWidth={2} />
              <Line
                x1={cursorX}
                x2={cursorX}
                y1={0}
                y2={scale.frame.bottom}
                stroke={colors.textHeading}
                strokeDasharray="3 3"
              />
              <Circle
                cx={cursorX}
                cy={scale.getY(elevationM)}
                r={6}
                fill={colors.textHeading}
                stroke={colors.white}
                strokeWidth={2}
              />
            </>
          )}
        </Svg>
      </View>
    </GestureDetector>
  );
}

interface CursorReadoutProps {
  text: string;
  centerX: number;
  chartWidth: number;
}

function CursorReadout({ text, centerX, chartWidth }: CursorReadoutProps): ReactNode {
  const [{ width }, onLayout] = useLayoutSize();
  const translateX = clamp(centerX - width / 2, 0, Math.max(chartWidth - width, 0));
  return (
    <View
      onLayout={onLayout}
      style={{ transform: [{ translateX }] }}
      className="self-start rounded-full bg-buttonPrimary px-3 py-1"
    >
      <AppText variant="caption" weight="medium" color="white">
        {text}
      </AppText>
    </View>
  );
}
