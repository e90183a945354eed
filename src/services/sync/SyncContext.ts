import type { ServiceContext } from '@/services/ServiceContext';
import { selectAuthorizedUserId } from '@/store/authSlice';

/**
 * The context of one sync attempt. `userId` and `api` are fixed when it starts, so an attempt that
 * outlives a sign-out neither writes to the next account nor sends with its token.
 */
export interface SyncContext extends ServiceContext {
  userId: string;
  signal: AbortSignal;
}

/** Null when no user is signed in or the sign-in has expired. */
export function createSyncContext(
  context: ServiceContext,
  signal: AbortSignal,
): SyncContext | null {
  const userId = selectAuthorizedUserId(context.store.getState());
  if (userId === null) return null;
  return { ...context, api: context.api.bindToUser(userId), userId, signal };
}
