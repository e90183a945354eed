import type { Activity, TrackGeometry } from '@/domain/models';
import { clamp, sum } from '@/domain/numeric';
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

export const SLOPE_CLASSES = ['descent', 'level', 'ascent'] as const;
const MAX_LEVEL_SLOPE: Record<Activity, number> = { walking: 0.08, cycling: 0.02 };

/** Cumulative shares of the whole route, sampled at even distances from its start to its end. */
export interface Terrain {
  /** Null when the track has no elevation. */
  climbShare: number[] | null;
  /** One series for each of `SLOPE_CLASSES`. Their last values add up to 1. */
  timeShares: Record<Activity, number[][]>;
}

function classifySlope(activity: Activity, slope: number): (typeof SLOPE_CLASSES)[number] {
  if (Math.abs(slope) <= MAX_LEVEL_SLOPE[activity]) return 'level';
  return slope > 0 ? 'ascent' : 'descent';
}

/** The result is proportional to the time per metre. */
function getEffort(activity: Activity, measuredSlope: number): number {
  const slope = clamp(measuredSlope, -MAX_SLOPE[activity], MAX_SLOPE[activity]);
  return activity === 'walking'
    ? Math.exp(TOBLER_DECAY * Math.abs(slope - TOBLER_FASTEST_SLOPE))
    : Math.max(MIN_CYCLING_EFFORT, 1 + slope / CYCLING_HALF_SPEED_SLOPE);
}

function accumulateShares(values: number[], total = sum(values)): number[] {
  const shares = [0];
  values.forEach((value, index) => shares.push(total > 0 ? shares[index] + value / total : 0));
  return shares;
}

function buildTimeShares(activity: Activity, slopes: number[]): number[][] {
  const efforts = slopes.map((slope) => getEffort(activity, slope));
  return SLOPE_CLASSES.map((slopeClass) => {
    const classEfforts = slopes.map((slope, index) =>
      classifySlope(activity, slope) === slopeClass ? efforts[index] : 0,
    );
    return accumulateShares(classEfforts, sum(efforts));
  });
}

export function buildTerrain(geometry: TrackGeometry, distancesM: Float64Array): Terrain {
  const lengthM = distancesM[distancesM.length - 1];
  const intervalCount = clamp(Math.round(lengthM / SLOPE_INTERVAL_M), 1, MAX_INTERVAL_COUNT);
  const elevations = sampleElevations(geometry, distancesM, intervalCount + 1);
  const hasElevation = elevations.length > 0 && lengthM > 0;
  const risesM = elevations.slice(1).map((elevation, index) => elevation - elevations[index]);
  const slopes = hasElevation ? risesM.map((riseM) => riseM / (lengthM / intervalCount)) : [0];
  return {
    climbShare: hasElevation ? accumulateShares(risesM.map((riseM) => Math.max(0, riseM))) : null,
    timeShares: {
      walking: buildTimeShares('walking', slopes),
      cycling: buildTimeShares('cycling', slopes),
    },
  };
}
