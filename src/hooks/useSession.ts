import type { UseQueryResult } from '@tanstack/react-query';

import { getSession } from '@/database/sessionQueries';
import type { DaySession } from '@/domain/models';
import { useLocalQuery } from '@/hooks/useLocalQuery';

export function useSession(sessionId: string): UseQueryResult<DaySession | null> {
  return useLocalQuery(['sessions', 'session', sessionId], (connection, userId) =>
    getSession(connection, userId, sessionId),
  );
}
