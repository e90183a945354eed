import type { ReactNode } from 'react';

import { DownloadListItem } from '@/components/settings/DownloadListItem';
import { groupTrips } from '@/components/trips/groupTrips';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenFallback } from '@/components/ui/ScreenFallback';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useDownloadTotals } from '@/hooks/useDownloadTotals';
import { useNow } from '@/hooks/useNow';
import { useTrips } from '@/hooks/useTrips';
import type { RootScreenProps } from '@/navigation/types';
import { formatMegabytes } from '@/utils/formatUnits';

export function ManageDownloadsScreen({
  navigation,
}: RootScreenProps<'ManageDownloads'>): ReactNode {
  const tripsQuery = useTrips();
  const { bytes } = useDownloadTotals();
  const now = useNow();
  if (!tripsQuery.data) return <ScreenFallback subject="list" queries={[tripsQuery]} />;

  const trips = groupTrips(tripsQuery.data, now).flatMap(({ data }) => data);
  return (
    <>
      <ScreenHeader
        title="Downloads"
        subtitle={bytes > 0 ? `${formatMegabytes(bytes)} in total` : 'Nothing saved yet'}
        onBack={navigation.goBack}
      />
      <ScrollBody>
        {trips.length === 0 && (
          <EmptyState
            title="Nothing to download yet"
            message="Once you have a trip, save its maps here and use them without a signal."
          />
        )}
        {trips.map((trip) => (
          <DownloadListItem key={trip.id} trip={trip} />
        ))}
      </ScrollBody>
    </>
  );
}
