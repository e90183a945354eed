import { zRatingInput } from '@/api/generated/zod.gen';
import { savePendingRating } from '@/database/ratingQueries';
import type { DaySession, RouteRating } from '@/domain/models';
import type { AppServices } from '@/services/createAppServices';
import { invalidateScopes } from '@/services/localQueries';
import { requireUserId } from '@/services/requireUserId';

const ratingValuesSchema = zRatingInput.pick({ stars: true, comment: true });

/** Resolves once the rating is stored on the phone. It is sent in the background. */
export async function saveRating(
  { database, device, queryClient, store, sync }: AppServices,
  session: Pick<DaySession, 'id'>,
  values: Pick<RouteRating, 'stars' | 'comment'>,
): Promise<void> {
  const userId = requireUserId(store);
  const rating = {
    id: device.createUuid(),
    sessionId: session.id,
    ...ratingValuesSchema.parse(values),
  };
  await database.write((connection) => savePendingRating(connection, userId, rating));
  await invalidateScopes(queryClient, ['ratings']);
  void sync.pushPendingChanges();
}
