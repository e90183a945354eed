import type { SqlConnection } from '@/platform/DeviceServices';

export async function getShareCaption(
  connection: SqlConnection,
  userId: string,
  sessionId: string,
): Promise<string | null> {
  const row = await connection.getFirstAsync<{ caption: string }>(
    'SELECT caption FROM share_drafts WHERE user_id = ? AND session_id = ?',
    [userId, sessionId],
  );
  return row?.caption ?? null;
}

/** Does nothing when the session has been deleted. */
export async function saveShareCaption(
  connection: SqlConnection,
  userId: string,
  sessionId: string,
  caption: string,
): Promise<void> {
  await connection.runAsync(
    `INSERT OR REPLACE INTO share_drafts (caption, user_id, session_id)
     SELECT ?, user_id, id FROM sessions WHERE user_id = ? AND id = ?`,
    [caption, userId, sessionId],
  );
}

export async function deleteShareCaption(
  connection: SqlConnection,
  userId: string,
  sessionId: string,
): Promise<void> {
  await connection.runAsync('DELETE FROM share_drafts WHERE user_id = ? AND session_id = ?', [
    userId,
    sessionId,
  ]);
}
