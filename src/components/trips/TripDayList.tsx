import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DayRow } from '@/components/trips/DayRow';
import { AppText } from '@/components/ui/AppText';
import type { Day } from '@/domain/models';
import { getLocalDate } from '@/domain/tripStatus';
import { useCompletedDayIds } from '@/hooks/useCompletedDayIds';
import { useNow } from '@/hooks/useNow';
import { useOpenSession } from '@/hooks/useOpenSession';
import type { RootNavigation } from '@/navigation/types';

export function TripDayList({ days, timeZone }: { days: Day[]; timeZone: string }): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const today = getLocalDate(timeZone, useNow());
  const completedDayIds = useCompletedDayIds().data ?? [];
  const openDayId = useOpenSession()?.dayId;

  return (
    <View>
      <AppText role="heading" variant="sectionTitle">
        Day by day
      </AppText>
      {days.map((day) => (
        <DayRow
          key={day.id}
          day={day}
          isToday={day.date === today}
          isCompleted={completedDayIds.includes(day.id)}
          isInProgress={day.id === openDayId}
          onPress={() =>
            navigation.navigate('Day', {
              dayId: day.id,
              screen: day.id === openDayId ? 'Map' : 'Plan',
            })
          }
        />
      ))}
    </View>
  );
}
