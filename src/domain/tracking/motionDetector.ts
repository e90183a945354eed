import { getDistanceM } from '@/domain/geo';
import { clamp } from '@/domain/numeric';
import { MAX_PATH_SLOPE } from '@/domain/tracking/altitudeFilter';
import { getElapsedSec, getSpeedMps, type Sample } from '@/domain/tracking/sample';

/** The position of a phone at rest drifts within about this many accuracy radii. */
const DRIFT_ACCURACY_RATIO = 2.5;
const MIN_DRIFT_RADIUS_M = 10;
const MAX_DRIFT_RADIUS_M = 50;
/** Drift reaches further during a long rest, so ending one takes this many drift radii. */
const REST_EXIT_RATIO = 1.5;
/** Half the speed of a slow climb. */
const MIN_MOVING_SPEED_MPS = 0.2;
/** On a very steep path a walker is slower still, but gains or loses over 140 m an hour. */
const MIN_CLIMB_RATE_MPS = 0.04;
/** Drift is slower than this, so a traveller who keeps this speed is counted without delay. */
const STEADY_SPEED_MPS = 0.7;
/** A step this long is a gap in reception, which can hide a rest. */
const GAP_SEC = 120;
/** Averages the cruising speed over about five steps. */
const CRUISING_SPEED_WEIGHT = 0.2;

export interface MotionState {
  /** The last sample that was reported as movement. */
  anchor: Sample | null;
  /** The samples after `anchor`, not yet known to be movement or drift. At rest, only the last. */
  pendingSamples: Sample[];
  /** The traveller has stayed within the drift radius for longer than crossing it takes. */
  isResting: boolean;
  /** The recent speed of steps that contain no stop. */
  cruisingSpeedMps: number;
}

interface MotionResult {
  state: MotionState;
  /** The samples that proved to be movement. Empty at rest. */
  path: Sample[];
  movingSec: number;
}

export const INITIAL_MOTION: MotionState = {
  anchor: null,
  pendingSamples: [],
  isResting: false,
  cruisingSpeedMps: 1,
};

/** A step that can contain a stop counts for the time that it takes at the cruising speed. */
function reportMovement(state: MotionState, origin: Sample, path: Sample[]): MotionResult {
  let { cruisingSpeedMps } = state;
  let anchor = origin;
  let movingSec = 0;
  for (const sample of path) {
    const stepM = getDistanceM(anchor, sample);
    const stepSec = getElapsedSec(anchor, sample);
    if (state.isResting || stepSec >= GAP_SEC || stepM <= MIN_MOVING_SPEED_MPS * stepSec) {
      movingSec += Math.min(stepSec, stepM / cruisingSpeedMps);
    } else {
      movingSec += stepSec;
      cruisingSpeedMps += CRUISING_SPEED_WEIGHT * (stepM / stepSec - cruisingSpeedMps);
    }
    anchor = sample;
  }
  return { state: { ...INITIAL_MOTION, anchor, cruisingSpeedMps }, path, movingSec };
}

function withholdSample(state: MotionState, sample: Sample, isResting: boolean): MotionResult {
  const pendingSamples = isResting ? [sample] : [...state.pendingSamples, sample];
  return { state: { ...state, pendingSamples, isResting }, path: [], movingSec: 0 };
}

/**
 * Withholds samples until they prove to be movement, then reports them together. A rest therefore
 * adds nothing, and the first metres after it are not lost. `climbM` is the change of elevation
 * since the last movement.
 */
export function detectMotion(
  state: MotionState,
  sample: Sample,
  accuracyM: number,
  climbM: number,
): MotionResult {
  const { anchor, pendingSamples, isResting } = state;
  if (!anchor) return reportMovement(state, sample, [sample]);

  const radiusM = clamp(DRIFT_ACCURACY_RATIO * accuracyM, MIN_DRIFT_RADIUS_M, MAX_DRIFT_RADIUS_M);
  const exitRadiusM = isResting ? REST_EXIT_RATIO * radiusM : radiusM;
  const elapsedSec = getElapsedSec(anchor, sample);
  const distanceM = getDistanceM(anchor, sample);
  if (distanceM < Math.min(exitRadiusM, STEADY_SPEED_MPS * elapsedSec)) {
    return withholdSample(state, sample, isResting || elapsedSec > radiusM / MIN_MOVING_SPEED_MPS);
  }

  const speedMps = getSpeedMps(pendingSamples.at(-1) ?? anchor, sample);
  const cruisingSpeedMps = Math.max(state.cruisingSpeedMps, speedMps);
  // The samples of a rest are drift, so one straight step replaces them.
  const result = isResting
    ? reportMovement({ ...state, cruisingSpeedMps }, anchor, [sample])
    : reportMovement(state, anchor, [...pendingSamples, sample]);
  const isSlowClimb =
    speedMps < STEADY_SPEED_MPS &&
    Math.abs(climbM) >= MIN_CLIMB_RATE_MPS * elapsedSec &&
    Math.abs(climbM) <= MAX_PATH_SLOPE * distanceM;
  return isSlowClimb ? { ...result, movingSec: elapsedSec } : result;
}
