import { type ApiProblemKind, getApiProblem } from '@/api/apiProblem';
import {
  dequeueRatingDeletion,
  listDeletedRatingIds,
  listPendingRatings,
  type PendingRating,
  setSentRatingState,
} from '@/database/ratingQueries';
import { invalidateScopes } from '@/services/localQueries';
import type { SyncContext } from '@/services/sync/SyncContext';
import { selectPendingSettings, settingsAccepted } from '@/store/settingsSlice';

/** Problems that every following request would meet as well. */
const BLOCKING_PROBLEMS: ApiProblemKind[] = ['offline', 'unauthorized', 'rateLimited'];
/** Problems that sending the same request again cannot solve. */
const PERMANENT_PROBLEMS: ApiProblemKind[] = ['notFound', 'rejected'];

async function pushRating(context: SyncContext, rating: PendingRating): Promise<void> {
  const { id, ...ratingInput } = rating;
  let syncState: 'synced' | 'rejected' = 'synced';
  try {
    await context.api.putRating(id, ratingInput, context.signal);
  } catch (error) {
    if (!PERMANENT_PROBLEMS.includes(getApiProblem(error).kind)) throw error;
    syncState = 'rejected';
  }
  await context.database.write((connection) => setSentRatingState(connection, rating, syncState));
  await invalidateScopes(context.queryClient, ['ratings']);
}

async function pushRatingDeletion(context: SyncContext, ratingId: string): Promise<void> {
  await context.api.deleteRating(ratingId, context.signal);
  await context.database.write((connection) => dequeueRatingDeletion(connection, ratingId));
}

async function pushSettings({ api, store, userId, signal }: SyncContext): Promise<void> {
  const settings = selectPendingSettings(store.getState(), userId);
  if (settings === null) return;
  await api.updateSettings(settings, signal);
  store.dispatch(settingsAccepted({ userId, sent: settings }));
}

/** Sends the pending ratings, rating deletions and settings. Rejects if any of them failed. */
export async function pushOutbox(context: SyncContext): Promise<void> {
  const { database, userId } = context;
  const ratings = await database.read((connection) => listPendingRatings(connection, userId));
  const deletedIds = await database.read((connection) => listDeletedRatingIds(connection, userId));
  const pushTasks = [
    ...ratings.map((rating) => () => pushRating(context, rating)),
    ...deletedIds.map((ratingId) => () => pushRatingDeletion(context, ratingId)),
    () => pushSettings(context),
  ];

  const errors: unknown[] = [];
  for (const pushChange of pushTasks) {
    try {
      await pushChange();
    } catch (error) {
      if (BLOCKING_PROBLEMS.includes(getApiProblem(error).kind)) throw error;
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}
