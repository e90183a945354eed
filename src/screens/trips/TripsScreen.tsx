import { type ReactNode, useState } from 'react';
import { RefreshControl, SectionList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActiveRouteBar } from '@/components/trips/ActiveRouteBar';
import { EmptyTripList } from '@/components/trips/EmptyTripList';
import { FeaturedTripCard } from '@/components/trips/FeaturedTripCard';
import { groupTrips } from '@/components/trips/groupTrips';
import { SyncNotice } from '@/components/trips/SyncNotice';
import { TripCard } from '@/components/trips/TripCard';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { colors } from '@/constants/theme';
import { getLocalDate } from '@/domain/tripStatus';
import { useNow } from '@/hooks/useNow';
import { useOpenSession } from '@/hooks/useOpenSession';
import { useServices } from '@/hooks/useServices';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTrips } from '@/hooks/useTrips';
import type { RootScreenProps } from '@/navigation/types';
import type { SyncStatus } from '@/store/syncSlice';
import { formatAge } from '@/utils/formatDates';

export function TripsScreen({ navigation }: RootScreenProps<'Trips'>): ReactNode {
  const { sync } = useServices();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const syncStatus = useSyncStatus();
  const session = useOpenSession();
  const groups = groupTrips(useTrips().data ?? [], now);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshTrips(): Promise<void> {
    setIsRefreshing(true);
    await sync.syncNow();
    setIsRefreshing(false);
  }

  return (
    <>
      <ScreenHeader
        title="Trips"
        subtitle={describeSync(syncStatus, now)}
        trailing={
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <SectionList
        aria-label="Your trips"
        sections={groups}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 24, paddingBottom: insets.bottom }}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshTrips}
            tintColor={colors.primary}
            colors={[colors.primary]}
          />
        }
        ListHeaderComponent={groups.length > 0 ? <SyncNotice className="mb-3" /> : null}
        ListEmptyComponent={EmptyTripList}
        renderSectionHeader={({ section }) => (
          <AppText role="heading" variant="sectionTitle" className="pb-3 pt-1.5">
            {section.title}
          </AppText>
        )}
        renderItem={({ item: trip, section }) => {
          const isFeatured =
            section.status === 'current' ||
            (section.status === 'upcoming' && trip === groups[0].data[0]);
          const Card = isFeatured ? FeaturedTripCard : TripCard;
          return (
            <View className="pb-4">
              <Card
                trip={trip}
                today={getLocalDate(trip.timeZone, now)}
                onPress={() => navigation.navigate('TripOverview', { tripId: trip.id })}
              />
            </View>
          );
        }}
      />
      {session && <ActiveRouteBar session={session} />}
    </>
  );
}

function describeSync({ lastSyncedAt, problem }: SyncStatus, now: number): string {
  if (lastSyncedAt !== null) return `Updated ${formatAge(lastSyncedAt, now)}`;
  return problem ? 'Not updated yet' : 'Looking for your bookings…';
}
