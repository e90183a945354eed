import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { PathThumbnail } from '@/components/summary/PathThumbnail';
import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { Stat, StatRow } from '@/components/ui/Stat';
import { colors } from '@/constants/theme';
import type { DaySession, TrackPoint } from '@/domain/models';
import { useSettings } from '@/hooks/useSettings';
import { getDurationParts } from '@/utils/formatDates';
import { getDistanceParts, getElevationParts } from '@/utils/formatUnits';

const CONTOUR_PATH = 'M-22-4C-22-16-8-22 4-20S26-10 24 2 14 12 6 17-8 20-12 12-22 6-22-4Z';
const CONTOUR_SCALES = [1, 2.1, 3.3, 4.7, 6.2, 7.9, 9.8, 11.9];

interface SummaryCardProps {
  title: string;
  session: DaySession;
  points: TrackPoint[];
  caption?: string;
  /** The square-cornered view to capture as an image. */
  captureRef?: Ref<View>;
}

export function SummaryCard({
  title,
  session,
  points,
  caption,
  captureRef,
}: SummaryCardProps): ReactNode {
  const { units } = useSettings().settings;
  return (
    <View className="overflow-hidden rounded-panel">
      <View ref={captureRef} collapsable={false} className="gap-2 p-5">
        <CardBackground />
        <View className="flex-row items-start gap-3">
          <AppText variant="listTitle" color="white" className="flex-1">
            {title}
          </AppText>
          <BrandMark size={24} color="white" />
        </View>
        {points.length > 0 ? <PathThumbnail points={points} /> : <View className="h-12" />}
        <StatRow>
          <Stat isInverted label="Distance" {...getDistanceParts(session.distanceM, units)} />
          <Stat isInverted label="Moving time" {...getDurationParts(session.movingSec)} />
          <Stat isInverted label="Ascent" {...getElevationParts(session.gainM, units)} />
        </StatRow>
        {Boolean(caption) && (
          <View className="mt-1.5 border-t border-white/20 pt-3">
            <AppText color="white">{caption}</AppText>
          </View>
        )}
      </View>
    </View>
  );
}

/** The contour lines are the same on every card, and reveal nothing about the place. */
function CardBackground(): ReactNode {
  return (
    <LinearGradient colors={[colors.primaryMuted, colors.primary]} style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 340 300"
        preserveAspectRatio="xMaxYMin slice"
        aria-hidden
      >
        <G fill="none" stroke={colors.white} strokeOpacity={0.07}>
          {CONTOUR_SCALES.map((scale) => (
            <Path
              key={scale}
              d={CONTOUR_PATH}
              strokeWidth={1.2 / scale}
              transform={`translate(270 80) rotate(${scale * 3}) scale(${scale})`}
            />
          ))}
        </G>
      </Svg>
    </LinearGradient>
  );
}
