import type { UseQueryResult } from '@tanstack/react-query';

import { getShareCaption } from '@/database/shareDraftQueries';
import { useLocalQuery } from '@/hooks/useLocalQuery';

/** The caption of the session's share draft, or null without a draft. */
export function useShareDraft(sessionId: string): UseQueryResult<string | null> {
  return useLocalQuery(['shareDrafts', sessionId], (connection, userId) =>
    getShareCaption(connection, userId, sessionId),
  );
}
