import type { ReactNode } from 'react';

import { Stat, StatRow } from '@/components/ui/Stat';
import type { Day } from '@/domain/models';
import { sum } from '@/domain/numeric';
import { useSettings } from '@/hooks/useSettings';
import { getDistanceParts, getElevationParts } from '@/utils/formatUnits';

export function TripTotals({ days }: { days: Day[] }): ReactNode {
  const { units } = useSettings().settings;
  const plannedDays = days.filter((day) => !day.isRemoved);
  const sumTrackField = (field: 'distanceM' | 'gainM'): number =>
    sum(plannedDays.map((day) => day.track?.[field] ?? 0));

  return (
    <StatRow>
      <Stat label={plannedDays.length === 1 ? 'Day' : 'Days'} value={String(plannedDays.length)} />
      <Stat label="Distance" {...getDistanceParts(sumTrackField('distanceM'), units)} />
      <Stat label="Ascent" {...getElevationParts(sumTrackField('gainM'), units)} />
    </StatRow>
  );
}
