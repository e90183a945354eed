import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { ElevationChart } from '@/components/route/ElevationChart';
import { Gallery } from '@/components/route/Gallery';
import { GradingBadge } from '@/components/route/GradingBadge';
import { RouteExport } from '@/components/route/RouteExport';
import { TurnList } from '@/components/route/TurnList';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { Stat, StatRow } from '@/components/ui/Stat';
import type { Track } from '@/domain/models';
import { buildElevationProfile } from '@/domain/route/elevationProfile';
import { useDayContext } from '@/hooks/useDayContext';
import { useDayNavigation } from '@/hooks/useDayNavigation';
import { useSettings } from '@/hooks/useSettings';
import { useTrack } from '@/hooks/useTrack';
import { DayFallback } from '@/screens/day/DayFallback';
import { DayPage } from '@/screens/day/DayPage';
import { formatDuration } from '@/utils/formatDates';
import { getDistanceParts, getElevationParts } from '@/utils/formatUnits';

/** About one sample for every two points of the chart's width. */
const CHART_SAMPLE_COUNT = 160;

export function RouteScreen(): ReactNode {
  const trackQuery = useTrack(useDayContext().trackReference);
  if (!trackQuery.data) return <DayFallback subject="route" query={trackQuery} />;
  return <RouteDetails track={trackQuery.data} />;
}

function RouteDetails({ track }: { track: Track }): ReactNode {
  const navigation = useDayNavigation();
  const { units } = useSettings().settings;
  const profile = useMemo(() => buildElevationProfile(track.geometry, CHART_SAMPLE_COUNT), [track]);

  return (
    <DayPage>
      <View className="gap-4">
        <View className="flex-row flex-wrap gap-2">
          <GradingBadge grading={track.grading} variant="pill" />
          <Pill icon="time-outline" label={formatDuration(track.durationMin)} />
        </View>
        <StatRow>
          <Stat label="Distance" {...getDistanceParts(track.distanceM, units)} />
          <Stat label="Ascent" {...getElevationParts(track.gainM, units)} />
          <Stat label="Descent" {...getElevationParts(track.lossM, units)} />
        </StatRow>
        {profile.length > 0 && (
          <ElevationChart profile={profile} distanceM={track.distanceM} units={units} />
        )}
      </View>
      {track.description !== '' && <AppText color="textSecondary">{track.description}</AppText>}
      {track.images.length > 0 && <Gallery images={track.images} />}
      {track.directions.length > 0 && (
        <TurnList
          directions={track.directions}
          units={units}
          onSelect={({ id }) => navigation.navigate('Map', { directionId: id })}
        />
      )}
      <RouteExport track={track} />
    </DayPage>
  );
}
