import type { UseQueryResult } from '@tanstack/react-query';

import { listTrips } from '@/database/tripQueries';
import type { Trip } from '@/domain/models';
import { useLocalQuery } from '@/hooks/useLocalQuery';

export function useTrips(): UseQueryResult<Trip[]> {
  return useLocalQuery(['trips', 'list'], listTrips);
}
