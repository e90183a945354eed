import { getCompassPoint } from '@/domain/geo';
import type { Units } from '@/domain/models';
import { formatShortDistance } from '@/utils/formatUnits';

export const OFF_ROUTE_TITLE = 'You may have left the route';

export function formatWayBack(
  { distanceM, bearingDeg }: { distanceM: number; bearingDeg: number },
  units: Units,
): string {
  return `The route is ${formatShortDistance(distanceM, units)} to the ${getCompassPoint(bearingDeg)}.`;
}

export function formatTurnDistance(distanceM: number, units: Units): string {
  return distanceM === 0 ? 'Now' : `In ${formatShortDistance(distanceM, units)}`;
}
