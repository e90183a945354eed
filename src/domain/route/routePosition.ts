import { interpolateCoordinates } from '@/domain/geo';
import type { Coordinates } from '@/domain/models';
import { findInterval } from '@/domain/numeric';
import type { Route } from '@/domain/route/buildRoute';
import { selectVertexIndices } from '@/domain/simplifyLine';

/** Bounds the size of a polyline that is handed to the native map. */
const MAX_DRAWN_POINT_COUNT = 3_000;

/** Filled on first use, because the background location task draws nothing. */
const drawnIndicesCache = new WeakMap<Route, number[]>();

function getDrawnIndices(route: Route): number[] {
  const indices =
    drawnIndicesCache.get(route) ??
    selectVertexIndices(route.points, route.distancesM, MAX_DRAWN_POINT_COUNT);
  drawnIndicesCache.set(route, indices);
  return indices;
}

/** `alongM` is clamped to the route. */
export function getPointAtDistance(route: Route, alongM: number): Coordinates {
  const { index, fraction } = findInterval(route.distancesM, alongM);
  return interpolateCoordinates(route.points[index], route.points[index + 1], fraction);
}

/** Returns the line from `fromM` to `toM`, in either direction, simplified for drawing. */
export function sliceRoute(route: Route, fromM: number, toM: number): Coordinates[] {
  if (fromM > toM) return sliceRoute(route, toM, fromM).reverse();
  const innerPoints = getDrawnIndices(route)
    .filter((index) => route.distancesM[index] > fromM && route.distancesM[index] < toM)
    .map((index) => route.points[index]);
  return [getPointAtDistance(route, fromM), ...innerPoints, getPointAtDistance(route, toM)];
}
