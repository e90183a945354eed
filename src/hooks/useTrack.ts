import type { UseQueryResult } from '@tanstack/react-query';

import { getTrack } from '@/database/trackQueries';
import type { Track } from '@/domain/models';
import { useLocalQuery } from '@/hooks/useLocalQuery';

/** Loads a track version with its geometry. The data is null when `track` is null. */
export function useTrack(
  track: Pick<Track, 'id' | 'version'> | null,
): UseQueryResult<Track | null> {
  return useLocalQuery(
    ['tracks', track?.id, track?.version],
    async (connection, userId) => track && getTrack(connection, userId, track.id, track.version),
  );
}
