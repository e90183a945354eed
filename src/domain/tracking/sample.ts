import { getDistanceM } from '@/domain/geo';
import type { Coordinates } from '@/domain/models';

/** A position at a time: a fix, or the average of several. */
export interface Sample extends Coordinates {
  t: number;
}

export function getElapsedSec(from: { t: number }, to: { t: number }): number {
  return (to.t - from.t) / 1000;
}

export function getSpeedMps(from: Sample, to: Sample): number {
  return getDistanceM(from, to) / getElapsedSec(from, to);
}
