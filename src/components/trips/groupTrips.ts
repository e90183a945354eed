import type { Trip, TripStatus } from '@/domain/models';
import { getTripStatus } from '@/domain/tripStatus';

interface TripGroup {
  status: TripStatus;
  title: string;
  data: Trip[];
}

/** The non-empty groups, each with the trip nearest to `now` first. A cancelled trip is past. */
export function groupTrips(trips: Trip[], now: number): TripGroup[] {
  const sortedTrips = [...trips].sort((first, second) =>
    first.startDate.localeCompare(second.startDate),
  );
  const filterTrips = (status: TripStatus): Trip[] =>
    sortedTrips.filter((trip) => (trip.isCancelled ? 'past' : getTripStatus(trip, now)) === status);

  const groups: TripGroup[] = [
    { status: 'current', title: 'Current', data: filterTrips('current') },
    { status: 'upcoming', title: 'Upcoming', data: filterTrips('upcoming') },
    { status: 'past', title: 'Past', data: filterTrips('past').reverse() },
  ];
  return groups.filter(({ data }) => data.length > 0);
}
