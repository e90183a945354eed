import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ArrivalDetails } from '@/components/map/panels/ArrivalDetails';
import { LateNotice } from '@/components/map/panels/LateNotice';
import { MapPanel } from '@/components/map/panels/MapPanel';
import { ProgressProfile } from '@/components/map/panels/ProgressProfile';
import { PullUpSection } from '@/components/map/panels/PullUpSection';
import { SessionButtons } from '@/components/map/panels/SessionButtons';
import { UpcomingList } from '@/components/map/panels/UpcomingList';
import { AppText } from '@/components/ui/AppText';
import { Stat, StatRow } from '@/components/ui/Stat';
import type { Guidance } from '@/domain/guidance/guidance';
import type { Landmark } from '@/domain/guidance/landmarks';
import type { Route } from '@/domain/route/buildRoute';
import { useDayContext } from '@/hooks/useDayContext';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useLiveMap } from '@/hooks/useLiveMap';
import { useSettings } from '@/hooks/useSettings';
import { formatClockTime } from '@/utils/formatDates';
import { formatElevation, getDistanceParts } from '@/utils/formatUnits';

interface SessionPanelProps {
  route: Route;
  profile: number[];
  landmarks: Landmark[];
  onSelectLandmark(landmark: Landmark): void;
}

export function SessionPanel({
  route,
  profile,
  landmarks,
  onSelectLandmark,
}: SessionPanelProps): ReactNode {
  const { guidance, now } = useLiveMap();
  const isCompact = useIsCompactScreen();
  if (!guidance) return null;

  const actions = <SessionButtons guidance={guidance} />;
  if (guidance.isAtEnd) {
    return (
      <MapPanel actions={actions}>
        <ArrivalDetails distanceDoneM={guidance.distanceDoneM} />
      </MapPanel>
    );
  }

  const climbRow = <ClimbRow guidance={guidance} profile={profile} lengthM={route.lengthM} />;
  const summary = (
    <>
      <ProgressFigures guidance={guidance} />
      {!isCompact && climbRow}
    </>
  );
  const header = (
    <PullUpSection label="What’s ahead" summary={summary}>
      <UpcomingList
        header={isCompact && climbRow}
        landmarks={landmarks}
        progressM={guidance.progressM}
        onSelect={onSelectLandmark}
      />
    </PullUpSection>
  );
  return (
    <MapPanel header={header} actions={actions}>
      <LateNotice arrivalAt={guidance.arrivalAt} now={now} destination={route.end} />
    </MapPanel>
  );
}

function ProgressFigures({ guidance }: { guidance: Guidance }): ReactNode {
  const { timeZone } = useDayContext().trip;
  const { units } = useSettings().settings;
  return (
    <StatRow>
      <Stat label="Done" {...getDistanceParts(guidance.distanceDoneM, units)} />
      <Stat label="Left" {...getDistanceParts(guidance.distanceLeftM, units)} />
      <Stat label="Arrival" value={formatClockTime(guidance.arrivalAt, timeZone)} />
    </StatRow>
  );
}

interface ClimbRowProps {
  guidance: Guidance;
  profile: number[];
  lengthM: number;
}

function ClimbRow({ guidance, profile, lengthM }: ClimbRowProps): ReactNode {
  const { units } = useSettings().settings;
  if (guidance.climbLeftM === null) return null;
  const climbLeft = formatElevation(guidance.climbLeftM, units);
  return (
    <View className="mt-2 flex-row items-end gap-3">
      <ProgressProfile profile={profile} fraction={guidance.progressM / lengthM} />
      <View accessible aria-label={`Climb left: ${climbLeft}`} className="min-w-[31%]">
        <AppText weight="semibold" color="textHeading">
          {climbLeft}
        </AppText>
        <AppText variant="caption">Climb left</AppText>
      </View>
    </View>
  );
}
