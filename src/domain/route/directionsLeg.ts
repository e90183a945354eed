import { getDistanceM } from '@/domain/geo';
import type { Coordinates } from '@/domain/models';
import type { Route } from '@/domain/route/buildRoute';
import { findNearestPasses } from '@/domain/route/nearestPoint';
import { getPointAtDistance, sliceRoute } from '@/domain/route/routePosition';

/** The width of the offline map. A traveller beyond it is planning, so the leg is from the start. */
const MAX_TRAVELLER_OFFSET_M = 2_000;

interface Traveller {
  coordinates: Coordinates;
  /** The matched position while a session is open. It tells the legs of an out-and-back apart. */
  progressM: number | null;
}

export interface DirectionsLeg {
  trackPath: Coordinates[];
  trackDistanceM: number;
  straightPath: [from: Coordinates, to: Coordinates];
  straightDistanceM: number;
}

function getOriginM(route: Route, traveller: Traveller | null): number {
  if (!traveller) return 0;
  if (traveller.progressM !== null) return traveller.progressM;
  const [pass] = findNearestPasses(route, traveller.coordinates);
  return pass.offsetM <= MAX_TRAVELLER_OFFSET_M ? pass.alongM : 0;
}

/** Follows the track to its point nearest `destination`, then runs straight to `destination`. */
export function buildDirectionsLeg(
  route: Route,
  destination: Coordinates,
  traveller: Traveller | null,
): DirectionsLeg {
  const originM = getOriginM(route, traveller);
  const [exitM] = findNearestPasses(route, destination)
    .map(({ alongM }) => alongM)
    .sort((a, b) => Math.abs(a - originM) - Math.abs(b - originM));
  const exitPoint = getPointAtDistance(route, exitM);
  return {
    trackPath: sliceRoute(route, originM, exitM),
    trackDistanceM: Math.abs(exitM - originM),
    straightPath: [exitPoint, destination],
    straightDistanceM: getDistanceM(exitPoint, destination),
  };
}
