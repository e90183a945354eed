import { deleteShareCaption, saveShareCaption } from '@/database/shareDraftQueries';
import { invalidateScopes } from '@/services/localQueries';
import { requireUserId } from '@/services/requireUserId';
import type { ServiceContext } from '@/services/ServiceContext';

export async function saveShareDraft(
  { database, queryClient, store }: ServiceContext,
  sessionId: string,
  caption: string,
): Promise<void> {
  const userId = requireUserId(store);
  await database.write((connection) => saveShareCaption(connection, userId, sessionId, caption));
  await invalidateScopes(queryClient, ['shareDrafts']);
}

export async function discardShareDraft(
  { database, queryClient, store }: ServiceContext,
  sessionId: string,
): Promise<void> {
  const userId = requireUserId(store);
  await database.write((connection) => deleteShareCaption(connection, userId, sessionId));
  await invalidateScopes(queryClient, ['shareDrafts']);
}
