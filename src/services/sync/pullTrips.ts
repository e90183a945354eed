import { Semaphore } from 'async-mutex';

import type { TripSummary } from '@/api/generated';
import {
  deleteUnusedTripData,
  getTripListEtag,
  listTrips,
  markTripCancelled,
  saveTripDetail,
  saveTripSummary,
  setTripListEtag,
} from '@/database/tripQueries';
import type { TripStatus } from '@/domain/models';
import type { SqlConnection } from '@/platform/DeviceServices';
import { invalidateScopes } from '@/services/localQueries';
import type { SyncContext } from '@/services/sync/SyncContext';

const MAX_CONCURRENT_REQUESTS = 3;
const FETCH_ORDER: Record<TripStatus, number> = { current: 0, upcoming: 1, past: 2 };

/** Stores what the list alone settles, and returns the trips whose content must be fetched. */
async function applyTripList(
  connection: SqlConnection,
  userId: string,
  summaries: TripSummary[],
): Promise<TripSummary[]> {
  const changedTrips = new Map(summaries.map((summary) => [summary.id, summary]));
  const bookedTrips = (await listTrips(connection, userId)).filter((trip) => !trip.isCancelled);
  for (const trip of bookedTrips) {
    const summary = changedTrips.get(trip.id);
    if (!summary) {
      await markTripCancelled(connection, userId, trip.id);
    } else if (summary.updatedAt === trip.updatedAt) {
      // The package's state changes independently of `updatedAt`.
      await saveTripSummary(connection, userId, summary);
      changedTrips.delete(trip.id);
    }
  }
  await deleteUnusedTripData(connection, userId);
  await setTripListEtag(connection, userId, null);
  return [...changedTrips.values()];
}

async function pullTrip(context: SyncContext, summary: TripSummary): Promise<void> {
  const { api, database, queryClient, userId, signal } = context;
  const trip = await api.getTrip(summary.id, signal);
  await database.write(async (connection) => {
    // The stored package state must be the one that the list's ETag describes.
    await saveTripDetail(connection, userId, { ...trip, package: summary.package });
    await deleteUnusedTripData(connection, userId);
  });
  await invalidateScopes(queryClient, ['trips']);
}

/** Brings the stored trips up to date. When a trip fails, the others are stored before it rejects. */
export async function pullTrips(context: SyncContext): Promise<void> {
  const { api, database, queryClient, userId, signal } = context;
  const etag = await database.read((connection) => getTripListEtag(connection, userId));
  const tripList = await api.listTrips(etag, signal);
  if (tripList === null) return;

  const changedTrips = await database.write((connection) =>
    applyTripList(connection, userId, tripList.trips),
  );
  await invalidateScopes(queryClient, ['trips']);

  changedTrips.sort((first, second) => FETCH_ORDER[first.status] - FETCH_ORDER[second.status]);
  const semaphore = new Semaphore(MAX_CONCURRENT_REQUESTS);
  const results = await Promise.allSettled(
    changedTrips.map((summary) => semaphore.runExclusive(() => pullTrip(context, summary))),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;

  await database.write((connection) => setTripListEtag(connection, userId, tripList.etag));
}
