import type { UseQueryResult } from '@tanstack/react-query';

import { getDay } from '@/database/dayQueries';
import type { Day } from '@/domain/models';
import { useLocalQuery } from '@/hooks/useLocalQuery';

export function useDay(dayId: string): UseQueryResult<Day | null> {
  return useLocalQuery(['trips', 'day', dayId], (connection, userId) =>
    getDay(connection, userId, dayId),
  );
}
