import type { Activity } from '@/domain/models';

// These models differ on purpose from the ones that the arrival estimate uses.

const RIDER_POWER_W = 140;
const RIDER_WEIGHT_N = 90 * 9.81;
const ROLLING_RESISTANCE = 0.007;
/** Half of air density times drag area, in kg/m. */
const DRAG_FACTOR = 0.28;
const MAX_RIDING_SPEED_MPS = 11;
const PUSHING_SPEED_MPS = 1;

/** DIN 33466, as on Alpine signposts: an hour is 4 km, 300 m up or 500 m down. */
function getWalkingSpeedMps(slope: number): number {
  const horizontalSec = 3_600 / 4_000;
  const verticalSec = (3_600 * Math.abs(slope)) / (slope > 0 ? 300 : 500);
  return 1 / (Math.max(horizontalSec, verticalSec) + Math.min(horizontalSec, verticalSec) / 2);
}

/** The highest speed that a rider of constant power sustains, who brakes on descents. */
function getCyclingSpeedMps(slope: number): number {
  for (let speedMps = MAX_RIDING_SPEED_MPS; speedMps > PUSHING_SPEED_MPS; speedMps -= 0.1) {
    const forceN = RIDER_WEIGHT_N * (slope + ROLLING_RESISTANCE) + DRAG_FACTOR * speedMps ** 2;
    if (forceN * speedMps <= RIDER_POWER_W) return speedMps;
  }
  return PUSHING_SPEED_MPS;
}

export function getModelSpeedMps(activity: Activity, slope: number): number {
  return activity === 'walking' ? getWalkingSpeedMps(slope) : getCyclingSpeedMps(slope);
}
