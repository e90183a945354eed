import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactNode, useMemo } from 'react';

import type { Day, Trip } from '@/domain/models';
import { useDay } from '@/hooks/useDay';
import { DayContext, type DayContextValue } from '@/hooks/useDayContext';
import { useOpenSession } from '@/hooks/useOpenSession';
import { useTrip } from '@/hooks/useTrip';
import { DayTabsBar } from '@/navigation/DayTabsBar';
import type { DayTabParamList, RootScreenProps } from '@/navigation/types';
import { DayFallback } from '@/screens/day/DayFallback';
import { MapScreen } from '@/screens/day/MapScreen';
import { PlanScreen } from '@/screens/day/PlanScreen';
import { RouteScreen } from '@/screens/day/RouteScreen';

const Tabs = createBottomTabNavigator<DayTabParamList>();

export function DayTabs({ route }: RootScreenProps<'Day'>): ReactNode {
  const dayQuery = useDay(route.params.dayId);
  if (!dayQuery.data) return <DayFallback subject="day" query={dayQuery} />;
  return <TripLoader key={dayQuery.data.id} day={dayQuery.data} />;
}

function TripLoader({ day }: { day: Day }): ReactNode {
  const tripQuery = useTrip(day.tripId);
  if (!tripQuery.data) return <DayFallback subject="day" query={tripQuery} />;
  return <DayNavigator trip={tripQuery.data} day={day} />;
}

function DayNavigator({ trip, day }: { trip: Trip; day: Day }): ReactNode {
  const openSession = useOpenSession();
  const session = openSession?.dayId === day.id ? openSession : null;
  const context = useMemo<DayContextValue>(
    () => ({
      trip,
      day,
      session,
      trackReference: session ? { id: session.trackId, version: session.trackVersion } : day.track,
    }),
    [trip, day, session],
  );
  const hasTrack = context.trackReference !== null;

  return (
    <DayContext value={context}>
      <Tabs.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => hasTrack && <DayTabsBar {...props} />}
      >
        <Tabs.Screen name="Plan" component={PlanScreen} />
        {hasTrack && <Tabs.Screen name="Route" component={RouteScreen} />}
        {hasTrack && <Tabs.Screen name="Map" component={MapScreen} />}
      </Tabs.Navigator>
    </DayContext>
  );
}
