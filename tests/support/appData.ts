import { getDay, listTripDays } from '@/database/dayQueries';
import { getRating } from '@/database/ratingQueries';
import { getSession } from '@/database/sessionQueries';
import { getShareCaption } from '@/database/shareDraftQueries';
import { getTrack } from '@/database/trackQueries';
import { listTrips } from '@/database/tripQueries';
import type { SqlConnection } from '@/platform/DeviceServices';
import { requireUserId } from '@/services/requireUserId';

import type { LoggedRequest } from '../../dev/fake-api/createApiRouter';
import type { RouteName } from '../../dev/fake-api/routes';
import type { TestServices } from './createTestServices';

/** Binds a query to the signed-in user, as the hooks do. */
function createReader<Arguments extends unknown[], Result>(
  query: (connection: SqlConnection, userId: string, ...args: Arguments) => Promise<Result>,
) {
  return ({ services }: Pick<TestServices, 'services'>, ...args: Arguments) =>
    services.database.read((connection) =>
      query(connection, requireUserId(services.store), ...args),
    );
}

export const readTrips = createReader(listTrips);
export const readTripDays = createReader(listTripDays);
export const readDay = createReader(getDay);
export const readTrack = createReader(getTrack);
export const readSession = createReader(getSession);
export const readRating = createReader(getRating);
export const readShareCaption = createReader(getShareCaption);

/** Starts and finishes a session, and returns its id. */
export async function recordSession(
  { services }: TestServices,
  dayId = 'walk:day-1',
): Promise<string> {
  await services.tracking.startSession(dayId);
  return (await services.tracking.finishSession())!;
}

export function listRequests({ fakeApi }: TestServices, route: RouteName): LoggedRequest[] {
  return fakeApi.requests.filter((request) => request.route === route);
}
