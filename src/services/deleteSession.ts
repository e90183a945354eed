import { deleteFinishedSession } from '@/database/sessionDeletionQueries';
import type { AppServices } from '@/services/createAppServices';
import { invalidateScopes } from '@/services/localQueries';
import { requireUserId } from '@/services/requireUserId';

/** Deletes a finished session from the phone, and its rating from the server in the background. */
export async function deleteSession(
  { database, queryClient, store, sync }: AppServices,
  sessionId: string,
): Promise<void> {
  const userId = requireUserId(store);
  await database.write((connection) => deleteFinishedSession(connection, userId, sessionId));
  await invalidateScopes(queryClient, ['sessions', 'ratings', 'shareDrafts', 'trips']);
  void sync.pushPendingChanges();
}
