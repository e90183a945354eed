import type { UseQueryResult } from '@tanstack/react-query';

import { getDay } from '@/database/dayQueries';
import { getTrip } from '@/database/tripQueries';
import type { Day, DaySession, TrackPoint, Trip } from '@/domain/models';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useSession } from '@/hooks/useSession';
import { useSessionPoints } from '@/hooks/useSessionPoints';

export interface SessionDetails {
  session: DaySession;
  points: TrackPoint[];
  day: Day;
  trip: Trip;
}

/** A session with its points, day and trip. `details` is null until all of them are loaded. */
export function useSessionDetails(sessionId: string): {
  details: SessionDetails | null;
  queries: UseQueryResult[];
} {
  const sessionQuery = useSession(sessionId);
  const pointsQuery = useSessionPoints(sessionId);
  const session = sessionQuery.data;
  const itineraryQuery = useLocalQuery(
    ['trips', 'dayWithTrip', session?.dayId],
    async (connection, userId) => {
      const day = session && (await getDay(connection, userId, session.dayId));
      const trip = day && (await getTrip(connection, userId, day.tripId));
      return day && trip ? { day, trip } : null;
    },
  );

  const points = pointsQuery.data;
  const itinerary = itineraryQuery.data;
  return {
    details: session && points && itinerary ? { session, points, ...itinerary } : null,
    queries: [sessionQuery, pointsQuery, itineraryQuery],
  };
}
