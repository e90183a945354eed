import { getCumulativeDistances } from '@/domain/geo';
import type { TrackGeometry } from '@/domain/models';
import { findInterval } from '@/domain/numeric';

/** As `buildElevationProfile`, for a caller that already has the cumulative `distancesM`. */
export function sampleElevations(
  geometry: TrackGeometry,
  distancesM: Float64Array,
  sampleCount: number,
): number[] {
  const knownDistancesM: number[] = [];
  const elevations: number[] = [];
  geometry.forEach((position, index) => {
    if (position[2] === null) return;
    knownDistancesM.push(distancesM[index]);
    elevations.push(position[2]);
  });
  if (elevations.length < 2) return [];

  const stepM = distancesM[distancesM.length - 1] / (sampleCount - 1);
  return Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const { index, fraction } = findInterval(knownDistancesM, sampleIndex * stepM);
    return elevations[index] + (elevations[index + 1] - elevations[index]) * fraction;
  });
}

/**
 * Returns `sampleCount` (2 or more) elevations at even distances, interpolated across points that
 * have none. The result is empty when fewer than two points have an elevation.
 */
export function buildElevationProfile(geometry: TrackGeometry, sampleCount: number): number[] {
  const points = geometry.map((position) => ({ lon: position[0], lat: position[1] }));
  return sampleElevations(geometry, getCumulativeDistances(points), sampleCount);
}
