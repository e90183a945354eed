import type { UseQueryResult } from '@tanstack/react-query';

import { getRating } from '@/database/ratingQueries';
import type { RouteRating } from '@/domain/models';
import { useLocalQuery } from '@/hooks/useLocalQuery';

export function useRating(sessionId: string): UseQueryResult<RouteRating | null> {
  return useLocalQuery(['ratings', sessionId], (connection, userId) =>
    getRating(connection, userId, sessionId),
  );
}
