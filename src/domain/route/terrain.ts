import type { Activity, TrackGeometry } from '@/domain/models';
import { clamp } from '@/domain/numeric';
import { sampleElevations } from '@/domain/route/elevationProfile';

/** Wider than a cell of a 30 m elevation model, whose error would otherwise read as slope. */
const SLOPE_INTERVAL_M = 100;
const MAX_INTERVAL_COUNT = 2_000;
/** A steeper slope over a whole interval is an error in the elevation data. */
const MAX_SLOPE: Record<Activity, number> = { walking: 0.5, cycling: 0.15 };

/** Tobler's hiking function: speed peaks on a 5% descent and decays exponentially around it. */
const TOBLER_DECAY = 3.5;
const TOBLER_FASTEST_SLOPE = -0.05;

/** A touring cyclist halves their speed on a 5% climb, and at most doubles it downhill. */
const CYCLING_HALF_SPEED_SLOPE = 0.05;
const MIN_CYCLING_EFFORT = 0.5;

/** Cumulative values at even distances from the start of the route to its end. */
export interface Terrain {
  /** Null when the track has no elevation. */
  climbM: number[] | null;
  /** Proportional to travel time. Only ratios between its values have a meaning. */
  effort: Record<Activity, number[]>;
}

function getEffort(activity: Activity, measuredSlope: number): number {
  const slope = clamp(measuredSlope, -MAX_SLOPE[activity], MAX_SLOPE[activity]);
  return activity === 'walking'
    ? Math.exp(TOBLER_DECAY * Math.abs(slope - TOBLER_FASTEST_SLOPE))
    : Math.max(MIN_CYCLING_EFFORT, 1 + slope / CYCLING_HALF_SPEED_SLOPE);
}

function getCumulativeSums(values: number[]): number[] {
  const sums = [0];
  values.forEach((value, index) => sums.push(sums[index] + value));
  return sums;
}

export function buildTerrain(geometry: TrackGeometry, distancesM: Float64Array): Terrain {
  const lengthM = distancesM[distancesM.length - 1];
  const intervalCount = clamp(Math.round(lengthM / SLOPE_INTERVAL_M), 1, MAX_INTERVAL_COUNT);
  const elevations = sampleElevations(geometry, distancesM, intervalCount + 1);
  if (elevations.length === 0 || lengthM === 0) {
    return { climbM: null, effort: { walking: [0, 1], cycling: [0, 1] } };
  }

  const risesM = elevations.slice(1).map((elevation, index) => elevation - elevations[index]);
  const slopes = risesM.map((riseM) => riseM / (lengthM / intervalCount));
  return {
    climbM: getCumulativeSums(risesM.map((riseM) => Math.max(0, riseM))),
    effort: {
      walking: getCumulativeSums(slopes.map((slope) => getEffort('walking', slope))),
      cycling: getCumulativeSums(slopes.map((slope) => getEffort('cycling', slope))),
    },
  };
}
