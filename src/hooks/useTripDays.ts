import type { UseQueryResult } from '@tanstack/react-query';

import { listTripDays } from '@/database/dayQueries';
import type { Day } from '@/domain/models';
import { useLocalQuery } from '@/hooks/useLocalQuery';

export function useTripDays(tripId: string): UseQueryResult<Day[]> {
  return useLocalQuery(['trips', 'days', tripId], (connection, userId) =>
    listTripDays(connection, userId, tripId),
  );
}
