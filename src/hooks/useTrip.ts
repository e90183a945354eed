import type { UseQueryResult } from '@tanstack/react-query';

import { getTrip } from '@/database/tripQueries';
import type { Trip } from '@/domain/models';
import { useLocalQuery } from '@/hooks/useLocalQuery';

export function useTrip(tripId: string): UseQueryResult<Trip | null> {
  return useLocalQuery(['trips', 'trip', tripId], (connection, userId) =>
    getTrip(connection, userId, tripId),
  );
}
