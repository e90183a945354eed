import { enqueueRatingDeletion } from '@/database/ratingQueries';
import { deleteUnusedTripData } from '@/database/tripQueries';
import type { SqlConnection } from '@/platform/DeviceServices';

/** Call it in a transaction. The session's points, rating and share draft are deleted by cascade. */
export async function deleteFinishedSession(
  connection: SqlConnection,
  userId: string,
  sessionId: string,
): Promise<void> {
  await enqueueRatingDeletion(connection, userId, sessionId);
  const { changes } = await connection.runAsync(
    "DELETE FROM sessions WHERE user_id = ? AND id = ? AND state = 'finished'",
    [userId, sessionId],
  );
  if (changes === 0) throw new Error(`The user has no finished session with id ${sessionId}`);
  await deleteUnusedTripData(connection, userId);
}
