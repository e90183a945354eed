import { getDay } from '@/database/dayQueries';
import {
  getOpenSession,
  type OpenSessionRecord,
  saveTrackingState,
} from '@/database/openSessionQueries';
import { insertTrackPoints } from '@/database/sessionQueries';
import { getTrack } from '@/database/trackQueries';
import { getTrip } from '@/database/tripQueries';
import { findAccommodation } from '@/domain/accommodation';
import type { Fix, Track } from '@/domain/models';
import { buildRoute, type Route } from '@/domain/route/buildRoute';
import { applyFixes } from '@/domain/tracking/applyFixes';
import type { TrackingState } from '@/domain/tracking/trackingState';
import type { NotificationMessage, SqlConnection } from '@/platform/DeviceServices';
import { createAlertMessage } from '@/services/tracking/alertMessages';

interface SessionRoute {
  sessionId: string;
  track: Track;
  route: Route;
}

interface RecordedBatch {
  trackingState: TrackingState;
  messages: NotificationMessage[];
}

/** Call it inside a transaction. Resolves to null when no session is active. */
type FixRecorder = (connection: SqlConnection, fixes: Fix[]) => Promise<RecordedBatch | null>;

async function loadSessionRoute(
  connection: SqlConnection,
  { userId, session }: OpenSessionRecord,
): Promise<SessionRoute> {
  const track = await getTrack(connection, userId, session.trackId, session.trackVersion);
  if (!track) throw new Error('The track of the open session is not stored');
  return { sessionId: session.id, track, route: buildRoute(track.geometry) };
}

/** The recorder reads all of its input from SQLite, because a headless launch has no store. */
export function createFixRecorder(): FixRecorder {
  let cachedRoute: SessionRoute | undefined;

  return async (connection, fixes) => {
    const record = await getOpenSession(connection);
    if (record?.session.state !== 'active') return null;
    const { userId, session, settings } = record;

    if (cachedRoute?.sessionId !== session.id) {
      cachedRoute = await loadSessionRoute(connection, record);
    }
    const { track, route } = cachedRoute;

    // The day is not cached: a sync can change the accommodation during the session.
    const day = await getDay(connection, userId, session.dayId);
    const trip = day && (await getTrip(connection, userId, day.tripId));
    if (!day || !trip) throw new Error('The day of the open session is not stored');
    const accommodation = findAccommodation(day.items, track.pois);

    const { state, points, alerts } = applyFixes(record.trackingState, fixes, {
      route,
      activity: trip.activity,
      durationMin: track.durationMin,
      directions: track.directions,
      accommodation: accommodation?.coordinates ?? null,
      settings,
    });
    await insertTrackPoints(connection, session.id, points);
    await saveTrackingState(connection, session, state);
    return {
      trackingState: state,
      messages: alerts.map((alert) =>
        createAlertMessage(alert, settings.units, accommodation?.name),
      ),
    };
  };
}
