import simplify from 'simplify-js';

import { getCumulativeDistances, getMetresPerLonDegree, METRES_PER_LAT_DEGREE } from '@/domain/geo';
import type { Coordinates } from '@/domain/models';

/** Less than the width of the drawn line at the deepest zoom. */
const MIN_TOLERANCE_M = 1;
/** Douglas-Peucker is slow without a JIT, so it gets only this many points for each that it keeps. */
const OVERSAMPLING = 3;
/** Thinning already moves the line by about this part of its spacing, so less is not worth trying. */
const TOLERANCE_SPACING_RATIO = 0.1;

/** As `simplifyLine`, for a caller that has the cumulative `distancesM`. Returns indices. */
export function selectVertexIndices(
  points: Coordinates[],
  distancesM: Float64Array,
  maxPointCount: number,
): number[] {
  if (points.length <= maxPointCount) return points.map((_, index) => index);

  const lastIndex = points.length - 1;
  const spacingM = distancesM[lastIndex] / (OVERSAMPLING * maxPointCount);
  const metresPerLonDegree = getMetresPerLonDegree(points[0].lat);
  let vertices: { x: number; y: number; index: number }[] = [];
  let nextDistanceM = 0;
  for (let index = 0; index <= lastIndex; index++) {
    if (distancesM[index] < nextDistanceM && index < lastIndex) continue;
    const { lat, lon } = points[index];
    vertices.push({ x: lon * metresPerLonDegree, y: lat * METRES_PER_LAT_DEGREE, index });
    nextDistanceM = distancesM[index] + spacingM;
  }

  let toleranceM = Math.max(MIN_TOLERANCE_M, TOLERANCE_SPACING_RATIO * spacingM);
  while (vertices.length > maxPointCount) {
    // simplify-js returns a subset of the objects that it is given.
    vertices = simplify(vertices, toleranceM) as typeof vertices;
    toleranceM *= 2;
  }
  return vertices.map(({ index }) => index);
}

/** Returns at most `maxPointCount` (2 or more) of `points`, with both ends and the shape kept. */
export function simplifyLine(points: Coordinates[], maxPointCount: number): Coordinates[] {
  const indices = selectVertexIndices(points, getCumulativeDistances(points), maxPointCount);
  return indices.map((index) => points[index]);
}
