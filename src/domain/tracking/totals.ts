import { getDistanceM } from '@/domain/geo';
import type { Coordinates } from '@/domain/models';

/** Shorter segments are jitter. */
const MIN_SEGMENT_M = 3;
/** Smaller elevation changes are jitter. */
const MIN_ELEVATION_CHANGE_M = 2;

/**
 * Both thresholds are measured from the last counted value. Measured from the previous fix, a walk
 * that is recorded every second would total nothing.
 */
export interface Totals {
  distanceM: number;
  movingSec: number;
  gainM: number;
  lastCountedPoint: Coordinates | null;
  lastCountedElevationM: number | null;
}

export const INITIAL_TOTALS: Totals = {
  distanceM: 0,
  movingSec: 0,
  gainM: 0,
  lastCountedPoint: null,
  lastCountedElevationM: null,
};

export function addDistance(totals: Totals, point: Coordinates): Totals {
  if (!totals.lastCountedPoint) return { ...totals, lastCountedPoint: point };
  const segmentM = getDistanceM(totals.lastCountedPoint, point);
  if (segmentM < MIN_SEGMENT_M) return totals;
  return { ...totals, distanceM: totals.distanceM + segmentM, lastCountedPoint: point };
}

/** The result is negative for a descent. */
export function getUncountedClimbM(totals: Totals, elevationM: number): number {
  return elevationM - (totals.lastCountedElevationM ?? elevationM);
}

export function addGain(totals: Totals, elevationM: number): Totals {
  const climbM = getUncountedClimbM(totals, elevationM);
  const isFirst = totals.lastCountedElevationM === null;
  if (!isFirst && Math.abs(climbM) < MIN_ELEVATION_CHANGE_M) return totals;
  return {
    ...totals,
    gainM: totals.gainM + Math.max(0, climbM),
    lastCountedElevationM: elevationM,
  };
}
