import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SyncNotice } from '@/components/trips/SyncNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadError } from '@/components/ui/LoadError';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { useAuth } from '@/hooks/useAuth';
import { useServices } from '@/hooks/useServices';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTrips } from '@/hooks/useTrips';

/** What the list shows without trips. "No trips" appears only once the server has said so. */
export function EmptyTripList(): ReactNode {
  const { sync } = useServices();
  const trips = useTrips();
  const { isExpired } = useAuth();
  const { isSyncing, lastSyncedAt, problem } = useSyncStatus();
  const syncAction = { isBusy: isSyncing, onPress: sync.syncNow };

  if (trips.isError) return <LoadError title="We couldn’t open your trips" />;
  if (trips.isPending || (lastSyncedAt === null && problem === null && !isExpired)) {
    return <TripListSkeleton />;
  }
  if (lastSyncedAt === null) {
    const isServerAtFault = problem !== 'offline' && problem !== 'timeout';
    return (
      <>
        {isExpired && <SyncNotice />}
        <EmptyState
          icon={isServerAtFault ? 'alert' : 'cloud-offline-outline'}
          title="We couldn’t load your trips"
          message={
            isServerAtFault
              ? 'Your bookings are safe. Try again in a moment.'
              : 'Check your connection and try again.'
          }
          action={isExpired ? undefined : { label: 'Try again', ...syncAction }}
        />
      </>
    );
  }
  return (
    <>
      <SyncNotice />
      <EmptyState
        title="No trips on this account yet"
        message="Your trip will appear here once your tour operator has confirmed the booking."
        action={{ label: 'Check again', ...syncAction }}
      />
    </>
  );
}

function TripListSkeleton(): ReactNode {
  const row = (
    <View className="flex-row items-center gap-3.5">
      <Skeleton className="h-[88px] w-[92px] rounded-xl" />
      <View className="flex-1 gap-3">
        <Skeleton className="h-4 w-4/5 rounded-lg" />
        <Skeleton className="h-3 w-1/2 rounded-lg" />
      </View>
    </View>
  );
  return (
    <SkeletonGroup label="Loading trips" className="gap-3 pt-2">
      <Skeleton className="h-6 w-24 rounded-lg" />
      <Skeleton className="aspect-[13/8] w-full rounded-xl" />
      <Skeleton className="h-5 w-3/4 rounded-lg" />
      <Skeleton className="h-3.5 w-1/2 rounded-lg" />
      <Skeleton className="mt-8 h-6 w-28 rounded-lg" />
      {row}
      {row}
    </SkeletonGroup>
  );
}
