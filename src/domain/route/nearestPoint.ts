import { getDistanceM, getMetresPerLonDegree, METRES_PER_LAT_DEGREE } from '@/domain/geo';
import type { Coordinates } from '@/domain/models';
import { clamp } from '@/domain/numeric';
import { type Route, SEGMENTS_PER_CHUNK } from '@/domain/route/buildRoute';

/** Projections closer than this along the route come from jitter in a recorded track. */
const MIN_PASS_SEPARATION_M = 20;
/** Two recordings of one path, such as the legs of an out-and-back, lie up to this far apart. */
export const SAME_PATH_TOLERANCE_M = 25;

/** The foot of the perpendicular from a position to the route. */
export interface Projection {
  alongM: number;
  offsetM: number;
}

/** Returns the local minima of the distance from `position` within `radiusM`, in route order. */
function findLocalMinima(route: Route, position: Coordinates, radiusM: number): Projection[] {
  const { points, distancesM, lengthM } = route;
  const { lat, lon } = position;
  const xScale = getMetresPerLonDegree(lat);
  const yScale = METRES_PER_LAT_DEGREE;
  const lonRadius = radiusM / xScale;
  const latRadius = radiusM / yScale;
  const chunks = route.chunkIndex
    .search(lon - lonRadius, lat - latRadius, lon + lonRadius, lat + latRadius)
    .sort((a, b) => a - b);

  const minima: Projection[] = [];
  let isApproaching = true;
  for (const chunk of chunks) {
    const endIndex = Math.min((chunk + 1) * SEGMENTS_PER_CHUNK, points.length - 1);
    for (let index = chunk * SEGMENTS_PER_CHUNK; index < endIndex; index++) {
      // Metres on a plane whose origin is `position`.
      const x = (points[index].lon - lon) * xScale;
      const y = (points[index].lat - lat) * yScale;
      const dx = (points[index + 1].lon - lon) * xScale - x;
      const dy = (points[index + 1].lat - lat) * yScale - y;
      if (dx === 0 && dy === 0) continue;

      // A minimum lies inside a segment, or on the vertex where the route stops approaching.
      const footFraction = -(x * dx + y * dy) / (dx * dx + dy * dy);
      const wasApproaching = isApproaching;
      isApproaching = footFraction >= 1 && distancesM[index + 1] < lengthM;
      if (isApproaching || (footFraction <= 0 && !wasApproaching)) continue;

      const fraction = clamp(footFraction, 0, 1);
      const offsetM = Math.hypot(x + dx * fraction, y + dy * fraction);
      const alongM = distancesM[index] + (distancesM[index + 1] - distancesM[index]) * fraction;
      if (offsetM <= radiusM) minima.push({ alongM, offsetM });
    }
  }
  return minima;
}

/**
 * Returns one projection for each time the route passes within `radiusM` of `position`, in route
 * order. A position on an out-and-back has two.
 */
export function findPasses(route: Route, position: Coordinates, radiusM: number): Projection[] {
  const passes: Projection[] = [];
  for (const minimum of findLocalMinima(route, position, radiusM)) {
    const previous = passes.at(-1);
    if (!previous || minimum.alongM - previous.alongM >= MIN_PASS_SEPARATION_M) {
      passes.push(minimum);
    } else if (minimum.offsetM < previous.offsetM) {
      passes[passes.length - 1] = minimum;
    }
  }
  return passes;
}

/** `projections` must not be empty. */
export function selectNearest(projections: Projection[]): Projection {
  return projections.reduce((best, next) => (next.offsetM < best.offsetM ? next : best));
}

/** Returns the nearest point of the whole route, however far away `position` is. */
export function findNearestPoint(route: Route, position: Coordinates): Projection {
  // Any vertex bounds the search radius, and one from the nearest chunk bounds it tightly.
  const [chunk] = route.chunkIndex.neighbors(position.lon, position.lat, 1);
  const vertexIndex = chunk * SEGMENTS_PER_CHUNK;
  const vertex = {
    alongM: route.distancesM[vertexIndex],
    offsetM: getDistanceM(position, route.points[vertexIndex]),
  };
  return selectNearest([vertex, ...findLocalMinima(route, position, vertex.offsetM)]);
}

/** Returns the nearest pass and those that are about as near, in route order. Never empty. */
export function findNearestPasses(route: Route, position: Coordinates): Projection[] {
  const nearest = findNearestPoint(route, position);
  const passes = findPasses(route, position, nearest.offsetM + SAME_PATH_TOLERANCE_M);
  return passes.length > 0 ? passes : [nearest];
}
