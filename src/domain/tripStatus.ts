import { createZonedFormatter } from '@/domain/localTime';
import type { Trip, TripStatus } from '@/domain/models';

const formatUsDate = createZonedFormatter('en-US', {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** The calendar date, as YYYY-MM-DD, in the IANA zone `timeZone` at the Unix time `now` in ms. */
export function getLocalDate(timeZone: string, now: number): string {
  const [month, day, year] = formatUsDate(timeZone, now).split('/');
  return `${year}-${month}-${day}`;
}

export function getTripStatus(
  trip: Pick<Trip, 'startDate' | 'endDate' | 'timeZone'>,
  now: number,
): TripStatus {
  const today = getLocalDate(trip.timeZone, now);
  if (today < trip.startDate) return 'upcoming';
  return today > trip.endDate ? 'past' : 'current';
}
