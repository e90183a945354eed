import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DownloadCard } from '@/components/trips/DownloadCard';
import { ParallaxLayout } from '@/components/trips/ParallaxLayout';
import { SyncNotice } from '@/components/trips/SyncNotice';
import { TripDayList } from '@/components/trips/TripDayList';
import { TripFacts } from '@/components/trips/TripFacts';
import { TripMenu } from '@/components/trips/TripMenu';
import { TripTotals } from '@/components/trips/TripTotals';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { ScreenFallback } from '@/components/ui/ScreenFallback';
import { useTrip } from '@/hooks/useTrip';
import { useTripDays } from '@/hooks/useTripDays';
import type { RootScreenProps } from '@/navigation/types';

export function TripOverviewScreen({
  navigation,
  route,
}: RootScreenProps<'TripOverview'>): ReactNode {
  const tripQuery = useTrip(route.params.tripId);
  const daysQuery = useTripDays(route.params.tripId);
  const trip = tripQuery.data;
  const days = daysQuery.data;
  if (!trip || !days) return <ScreenFallback subject="trip" queries={[tripQuery, daysQuery]} />;

  return (
    <ParallaxLayout
      imageUrl={trip.coverImageUrl}
      title={trip.title}
      onBack={navigation.goBack}
      trailing={<TripMenu trip={trip} />}
    >
      <View className="gap-1.5">
        <AppText role="heading" variant="heading">
          {trip.title}
        </AppText>
        <TripFacts trip={trip} />
      </View>
      {trip.isCancelled ? (
        <Notice
          icon="close-circle-outline"
          message="This booking was cancelled. The days you recorded stay here."
        />
      ) : (
        <>
          <TripTotals days={days} />
          <View className="gap-2">
            <DownloadCard trip={trip} />
            <SyncNotice />
          </View>
        </>
      )}
      <TripDayList days={days} timeZone={trip.timeZone} />
    </ParallaxLayout>
  );
}
