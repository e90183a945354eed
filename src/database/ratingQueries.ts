import type { RouteRating } from '@/domain/models';
import type { SqlConnection } from '@/platform/DeviceServices';

export interface PendingRating extends Omit<RouteRating, 'syncState'> {
  trackId: string;
}

const RATING_COLUMNS = 'ratings.id, session_id AS sessionId, day_id AS dayId, stars, comment';
const RATINGS_WITH_SESSIONS = 'ratings JOIN sessions ON sessions.id = ratings.session_id';

export function getRating(
  connection: SqlConnection,
  userId: string,
  sessionId: string,
): Promise<RouteRating | null> {
  return connection.getFirstAsync<RouteRating>(
    `SELECT ${RATING_COLUMNS}, sync_state AS syncState FROM ${RATINGS_WITH_SESSIONS}
     WHERE ratings.user_id = ? AND session_id = ?`,
    [userId, sessionId],
  );
}

export function listPendingRatings(
  connection: SqlConnection,
  userId: string,
): Promise<PendingRating[]> {
  return connection.getAllAsync<PendingRating>(
    `SELECT ${RATING_COLUMNS}, track_id AS trackId FROM ${RATINGS_WITH_SESSIONS}
     WHERE ratings.user_id = ? AND sync_state = 'pending' ORDER BY ratings.rowid`,
    [userId],
  );
}

/** Stores the rating as pending. A session that is already rated keeps its rating's id. */
export async function savePendingRating(
  connection: SqlConnection,
  userId: string,
  { id, sessionId, stars, comment }: Pick<RouteRating, 'id' | 'sessionId' | 'stars' | 'comment'>,
): Promise<void> {
  const { changes } = await connection.runAsync(
    `INSERT INTO ratings (id, stars, comment, sync_state, user_id, session_id)
     SELECT ?, ?, ?, 'pending', user_id, id FROM sessions WHERE user_id = ? AND id = ?
     ON CONFLICT (session_id) DO UPDATE
     SET stars = excluded.stars, comment = excluded.comment, sync_state = 'pending'`,
    [id, stars, comment, userId, sessionId],
  );
  if (changes === 0) throw new Error(`The user has no session with id ${sessionId}`);
}

/** Records the server's answer. A rating that was edited since it was sent stays pending. */
export async function setSentRatingState(
  connection: SqlConnection,
  sentRating: PendingRating,
  syncState: 'synced' | 'rejected',
): Promise<void> {
  await connection.runAsync(
    'UPDATE ratings SET sync_state = ? WHERE id = ? AND stars = ? AND comment = ?',
    [syncState, sentRating.id, sentRating.stars, sentRating.comment],
  );
}

/** Also queues a rating that is still pending: the server may have it, with the response lost. */
export async function enqueueRatingDeletion(
  connection: SqlConnection,
  userId: string,
  sessionId: string,
): Promise<void> {
  await connection.runAsync(
    `INSERT INTO rating_deletions (rating_id, user_id)
     SELECT id, user_id FROM ratings WHERE user_id = ? AND session_id = ?`,
    [userId, sessionId],
  );
}

export async function listDeletedRatingIds(
  connection: SqlConnection,
  userId: string,
): Promise<string[]> {
  const rows = await connection.getAllAsync<{ rating_id: string }>(
    'SELECT rating_id FROM rating_deletions WHERE user_id = ?',
    [userId],
  );
  return rows.map((row) => row.rating_id);
}

export async function dequeueRatingDeletion(
  connection: SqlConnection,
  ratingId: string,
): Promise<void> {
  await connection.runAsync('DELETE FROM rating_deletions WHERE rating_id = ?', [ratingId]);
}
