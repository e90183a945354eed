import { getDistanceM } from '@/domain/geo';
import type { TrackPoint } from '@/domain/models';

/** A day starts and ends where the traveller sleeps, which a share must not reveal. */
export const PRIVACY_RADIUS_M = 300;

/**
 * Removes both ends of a recorded path, up to the first point that is 300 m from both. The distance
 * is a straight line, because jitter at the hotel door can add up to 300 m along the path.
 */
export function trimSharePath(points: TrackPoint[]): TrackPoint[] {
  const isShareable = (point: TrackPoint): boolean =>
    getDistanceM(point, points[0]) >= PRIVACY_RADIUS_M &&
    getDistanceM(point, points[points.length - 1]) >= PRIVACY_RADIUS_M;
  const firstIndex = points.findIndex(isShareable);
  return firstIndex < 0 ? [] : points.slice(firstIndex, points.findLastIndex(isShareable) + 1);
}
