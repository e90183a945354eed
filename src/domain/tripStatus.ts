import type { Trip, TripStatus } from '@/domain/models';

// Constructing a formatter is slow on Hermes, so each time zone's is kept.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function createDateFormatter(timeZone: string): Intl.DateTimeFormat {
  const fields = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  try {
    return new Intl.DateTimeFormat('en-US', { ...fields, timeZone });
  } catch {
    // An old phone lacks recently named zones, such as Europe/Kyiv. Its own zone is the closest.
    return new Intl.DateTimeFormat('en-US', fields);
  }
}

/** The calendar date, as YYYY-MM-DD, in the IANA zone `timeZone` at the Unix time `now` in ms. */
export function getLocalDate(timeZone: string, now: number): string {
  const formatter = formattersByTimeZone.get(timeZone) ?? createDateFormatter(timeZone);
  formattersByTimeZone.set(timeZone, formatter);
  const [month, day, year] = formatter.format(now).split('/');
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
