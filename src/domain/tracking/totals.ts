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

export function addGain(totals: Totals, elevationM: number): Totals {
  if (totals.lastCountedElevationM === null)
    return { ...totals, lastCountedElevationM: elevationM };
  const changeM = elevationM - totals.lastCountedElevationM;
  if (Math.abs(changeM) < MIN_ELEVATION_CHANGE_M) return totals;
  const gainM = totals.gainM + Math.max(0, changeM);
  return { ...totals, gainM, lastCountedElevationM: elevationM };
}
