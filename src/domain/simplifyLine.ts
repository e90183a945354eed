import simplify from 'simplify-js';

import { getMetresPerLonDegree, METRES_PER_LAT_DEGREE } from '@/domain/geo';
import type { Coordinates } from '@/domain/models';

/** Less than the width of the drawn line at the deepest zoom. */
const MIN_TOLERANCE_M = 1;

/** Returns at most `maxPointCount` (2 or more) of `points`, with both ends and the shape kept. */
export function simplifyLine<Point extends Coordinates>(
  points: Point[],
  maxPointCount: number,
): Point[] {
  if (points.length <= maxPointCount) return points;

  const metresPerLonDegree = getMetresPerLonDegree(points[0].lat);
  let vertices = points.map((point) => ({
    x: point.lon * metresPerLonDegree,
    y: point.lat * METRES_PER_LAT_DEGREE,
    point,
  }));
  for (let toleranceM = MIN_TOLERANCE_M; vertices.length > maxPointCount; toleranceM *= 2) {
    // simplify-js returns a subset of the objects that it is given.
    vertices = simplify(vertices, toleranceM) as typeof vertices;
  }
  return vertices.map(({ point }) => point);
}
