import { getDistanceM } from '@/domain/geo';
import { clamp } from '@/domain/numeric';
import { getElapsedSec, getSpeedMps, type Sample } from '@/domain/tracking/sample';

/** The position of a phone at rest drifts within about this many accuracy radii. */
const DRIFT_ACCURACY_RATIO = 2.5;
const MIN_DRIFT_RADIUS_M = 10;
const MAX_DRIFT_RADIUS_M = 50;
/** Slower than the slowest climb, which is about 0.4 m/s. */
const MIN_MOVING_SPEED_MPS = 0.25;
/** Drift is slower than this, so a traveller who keeps this speed is counted without delay. */
const STEADY_SPEED_MPS = 0.7;

export interface MotionState {
  /** The last sample that was reported as movement. */
  anchor: Sample | null;
  /** The recent samples after `anchor`, not yet known to be movement or drift. */
  pendingSamples: Sample[];
  /** Samples have expired since `anchor` without leaving the drift radius. */
  isResting: boolean;
}

export interface Movement {
  path: Sample[];
  durationSec: number;
}

interface MotionResult {
  state: MotionState;
  movement: Movement | null;
}

export const INITIAL_MOTION: MotionState = { anchor: null, pendingSamples: [], isResting: false };

function reportMovement(path: Sample[], durationSec: number): MotionResult {
  const state = { anchor: path[path.length - 1], pendingSamples: [], isResting: false };
  return { state, movement: { path, durationSec } };
}

/** A step that is slower than `minSpeedMps` contains a stop, which is not counted. */
function getMovingSec(from: Sample, to: Sample, minSpeedMps: number): number {
  return Math.min(getElapsedSec(from, to), getDistanceM(from, to) / minSpeedMps);
}

/**
 * Withholds samples until they prove to be movement, then reports them together. A rest therefore
 * adds nothing, and the first metres after it are not lost.
 */
export function detectMotion(state: MotionState, sample: Sample, accuracyM: number): MotionResult {
  const { anchor } = state;
  if (!anchor) return reportMovement([sample], 0);

  const radiusM = clamp(DRIFT_ACCURACY_RATIO * accuracyM, MIN_DRIFT_RADIUS_M, MAX_DRIFT_RADIUS_M);
  const path = [...state.pendingSamples, sample];
  const hasMoved =
    getSpeedMps(anchor, sample) >= STEADY_SPEED_MPS ||
    getDistanceM(state.isResting ? path[0] : anchor, sample) >= radiusM ||
    getDistanceM(anchor, sample) >= 2 * radiusM;

  if (!hasMoved) {
    const windowSec = radiusM / MIN_MOVING_SPEED_MPS;
    const pendingSamples = path.filter((pending) => getElapsedSec(pending, sample) <= windowSec);
    const isResting = getElapsedSec(anchor, sample) > windowSec;
    return { state: { anchor, pendingSamples, isResting }, movement: null };
  }

  const stepOrigins = [anchor, ...state.pendingSamples];
  if (state.isResting) {
    // The pending samples are mostly drift: count a straight line, at the speed of its last step.
    const speedMps = getSpeedMps(stepOrigins[stepOrigins.length - 1], sample);
    const minSpeedMps = Math.max(speedMps, MIN_MOVING_SPEED_MPS);
    return reportMovement([sample], getMovingSec(anchor, sample, minSpeedMps));
  }
  const durationSec = path.reduce(
    (sum, to, index) => sum + getMovingSec(stepOrigins[index], to, MIN_MOVING_SPEED_MPS),
    0,
  );
  return reportMovement(path, durationSec);
}
