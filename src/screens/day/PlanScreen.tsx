import type { ReactNode } from 'react';

import { RecordedSessions } from '@/components/itinerary/RecordedSessions';
import { Timeline } from '@/components/itinerary/Timeline';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useDayContext } from '@/hooks/useDayContext';
import { DayPage } from '@/screens/day/DayPage';

export function PlanScreen(): ReactNode {
  const { day } = useDayContext();
  return (
    <DayPage>
      {day.isRemoved && (
        <Notice
          icon="archive-outline"
          message="This day is no longer in your booking. We’ve kept it with your recording."
        />
      )}
      {day.overview !== '' && <AppText color="textSecondary">{day.overview}</AppText>}
      <RecordedSessions />
      {day.items.length > 0 ? (
        <Timeline />
      ) : (
        <EmptyState
          title="Nothing booked for this day"
          message="There are no pick-ups or check-ins to keep to. The day is yours."
        />
      )}
    </DayPage>
  );
}
