import { moveCoordinates } from '@/domain/geo';
import type { Coordinates, Fix, TrackGeometry } from '@/domain/models';
import { findInterval } from '@/domain/numeric';
import { buildRoute, type Route } from '@/domain/route/buildRoute';
import { findNearestPoint } from '@/domain/route/nearestPoint';
import { getPointAtDistance } from '@/domain/route/routePosition';

const ACCURACY_M = 8;
const BEARINGS_DEG = Array.from({ length: 24 }, (_, index) => index * 15);
const PROBE_DISTANCE_M = 200;

/** Returns the bearing that leads furthest from the route, which may wind past `origin` again. */
function findExitBearing(route: Route, origin: Coordinates): number {
  const offsetsM = BEARINGS_DEG.map(
    (bearing) =>
      findNearestPoint(route, moveCoordinates(origin, bearing, PROBE_DISTANCE_M)).offsetM,
  );
  return BEARINGS_DEG[offsetsM.indexOf(Math.max(...offsetsM))];
}

/** Produces the GPS fixes of a traveller on or beside a track. */
export class RouteFixSource {
  readonly route: Route;

  constructor(private readonly geometry: TrackGeometry) {
    this.route = buildRoute(geometry);
  }

  /** A fix `distanceM` along the track and `offsetM` away from it. */
  createFix(t: number, distanceM: number, offsetM = 0): Fix {
    const point = getPointAtDistance(this.route, distanceM);
    const coordinates =
      offsetM > 0 ? moveCoordinates(point, findExitBearing(this.route, point), offsetM) : point;
    const { index } = findInterval(this.route.distancesM, distanceM);
    return { ...coordinates, t, ele: this.geometry[index][2], accuracyM: ACCURACY_M };
  }
}
