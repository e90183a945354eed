import { getDistanceM } from '@/domain/geo';
import type { AlertSettings, Coordinates, Fix } from '@/domain/models';
import type { Route } from '@/domain/route/buildRoute';
import type { RuleResult } from '@/domain/tracking/alerts';

export const NEAR_STAY_RADIUS_M = 300;
/** A first fix this close to the start or the accommodation is a departure, not an arrival. */
const DEPARTURE_RADIUS_M = 100;
/** Wider than the alert's radius, so that a bend or GPS drift on the way out does not alert. */
const ARMING_RADIUS_M = 400;

export type NearStayState = 'awaitingFirstFix' | 'departing' | 'armed' | 'notified';

interface NearStayContext {
  route: Route;
  accommodation: Coordinates | null;
  settings: AlertSettings;
}

function isDeparture(firstFix: Fix, start: Coordinates, accommodation: Coordinates): boolean {
  return (
    getDistanceM(start, accommodation) <= NEAR_STAY_RADIUS_M &&
    [start, accommodation].some((point) => getDistanceM(firstFix, point) <= DEPARTURE_RADIUS_M)
  );
}

export function updateNearStay(
  state: NearStayState,
  fix: Fix,
  { route, accommodation, settings }: NearStayContext,
): RuleResult<NearStayState> {
  if (!accommodation || state === 'notified') return { state, alerts: [] };

  const distanceM = getDistanceM(fix, accommodation);
  const isDeparting =
    state === 'awaitingFirstFix'
      ? isDeparture(fix, route.start, accommodation)
      : state === 'departing' && distanceM < ARMING_RADIUS_M;
  if (isDeparting) return { state: 'departing', alerts: [] };
  if (distanceM > NEAR_STAY_RADIUS_M || !settings.nearStayAlert)
    return { state: 'armed', alerts: [] };
  return { state: 'notified', alerts: [{ kind: 'nearStay', t: fix.t, distanceM }] };
}
