import { interpolateCoordinates } from '@/domain/geo';
import type { Coordinates } from '@/domain/models';
import { findInterval } from '@/domain/numeric';
import type { Route } from '@/domain/route/buildRoute';
import { simplifyLine } from '@/domain/simplifyLine';

/** Bounds the size of a polyline that is handed to the native map. */
const MAX_DRAWN_POINT_COUNT = 3_000;

interface Vertex extends Coordinates {
  alongM: number;
}

/** Filled on first use, because the background location task draws nothing. */
const drawnVerticesCache = new WeakMap<Route, Vertex[]>();

function getDrawnVertices(route: Route): Vertex[] {
  let vertices = drawnVerticesCache.get(route);
  if (!vertices) {
    vertices = simplifyLine(
      route.points.map(({ lat, lon }, index) => ({ lat, lon, alongM: route.distancesM[index] })),
      MAX_DRAWN_POINT_COUNT,
    );
    drawnVerticesCache.set(route, vertices);
  }
  return vertices;
}

/** `alongM` is clamped to the route. */
export function getPointAtDistance(route: Route, alongM: number): Coordinates {
  const { index, fraction } = findInterval(route.distancesM, alongM);
  return interpolateCoordinates(route.points[index], route.points[index + 1], fraction);
}

/** Returns the line from `fromM` to `toM`, in either direction, simplified for drawing. */
export function sliceRoute(route: Route, fromM: number, toM: number): Coordinates[] {
  if (fromM > toM) return sliceRoute(route, toM, fromM).reverse();
  const innerPoints = getDrawnVertices(route)
    .filter(({ alongM }) => alongM > fromM && alongM < toM)
    .map(({ lat, lon }) => ({ lat, lon }));
  return [getPointAtDistance(route, fromM), ...innerPoints, getPointAtDistance(route, toM)];
}
