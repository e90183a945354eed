import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAppSelector } from '@/hooks/useAppSelector';
import { useServices } from '@/hooks/useServices';
import type { SqlConnection } from '@/platform/DeviceServices';
import type { QueryScope } from '@/services/localQueries';
import { selectUserId } from '@/store/authSlice';

/** A cached SQLite read for the signed-in user, whose id is inserted into the key after the scope. */
export function useLocalQuery<Result>(
  [scope, ...keyParts]: [QueryScope, ...unknown[]],
  readResult: (connection: SqlConnection, userId: string) => Promise<Result>,
): UseQueryResult<Result> {
  const { database } = useServices();
  const userId = useAppSelector(selectUserId);
  return useQuery({
    queryKey: [scope, userId, ...keyParts],
    queryFn:
      userId === null
        ? skipToken
        : () => database.read((connection) => readResult(connection, userId)),
  });
}
