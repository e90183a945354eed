import type { UseQueryResult } from '@tanstack/react-query';

import { listTrackPoints } from '@/database/sessionQueries';
import type { TrackPoint } from '@/domain/models';
import { useLocalQuery } from '@/hooks/useLocalQuery';

export function useSessionPoints(sessionId: string): UseQueryResult<TrackPoint[]> {
  return useLocalQuery(['sessions', 'points', sessionId], (connection, userId) =>
    listTrackPoints(connection, userId, sessionId),
  );
}
