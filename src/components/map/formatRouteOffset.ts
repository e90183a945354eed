import type { Units } from '@/domain/models';
import { formatShortDistance } from '@/utils/formatUnits';

/** A landmark closer than this is in sight of the route. */
const MIN_OFFSET_M = 50;

/** "120 m off the route", or null for a landmark beside the route. */
export function formatRouteOffset(offsetM: number, units: Units): string | null {
  return offsetM < MIN_OFFSET_M ? null : `${formatShortDistance(offsetM, units)} off the route`;
}
