import type { UseQueryResult } from '@tanstack/react-query';

import { listFinishedSessions } from '@/database/sessionQueries';
import type { DaySession } from '@/domain/models';
import { useLocalQuery } from '@/hooks/useLocalQuery';

/** The day's finished sessions, newest first. */
export function useDaySessions(dayId: string): UseQueryResult<DaySession[]> {
  return useLocalQuery(['sessions', 'day', dayId], (connection, userId) =>
    listFinishedSessions(connection, userId, dayId),
  );
}
