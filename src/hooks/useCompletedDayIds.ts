import type { UseQueryResult } from '@tanstack/react-query';

import { listCompletedDayIds } from '@/database/sessionQueries';
import { useLocalQuery } from '@/hooks/useLocalQuery';

export function useCompletedDayIds(): UseQueryResult<string[]> {
  return useLocalQuery(['sessions', 'completedDayIds'], listCompletedDayIds);
}
