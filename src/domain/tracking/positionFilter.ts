import { getDistanceM, interpolateCoordinates } from '@/domain/geo';
import type { Coordinates, Fix } from '@/domain/models';
import { getElapsedSec, type Sample } from '@/domain/tracking/sample';

/**
 * Fixes are averaged until one is this many accuracy radii from the previous average. The window is
 * a distance, so a slow climb is smoothed heavily and a fast hairpin not at all.
 */
const WINDOW_ACCURACY_RATIO = 1.5;
/** A wider window would cut the corners of a zigzag path. */
const MAX_WINDOW_M = 12;
/** At walking speed a step is long against the drift during it, and a narrower window suffices. */
const WALKING_SPEED_MPS = 0.7;
const WALKING_WINDOW_RATIO = 0.7;
/** It narrows further for a receiver with little jitter, which keeps the bends of a twisting path. */
const WALKING_WINDOW_JITTER_RATIO = 15;
const TYPICAL_JITTER_M = 0.5;
/** Averages the jitter over about 20 fixes. */
const JITTER_WEIGHT = 1 / 20;
/** Closes the window of a traveller who stands still. */
const MAX_WINDOW_SEC = 30;

export interface PositionFilterState {
  lastOutput: Sample | null;
  /** The mean of the `fixCount` fixes since `lastOutput`. */
  mean: Sample | null;
  fixCount: number;
  /** The last two positions. */
  recentPositions: Coordinates[];
  /** The mean distance of a position from the midpoint of its two neighbours. */
  jitterM: number;
}

interface PositionFilterResult {
  state: PositionFilterState;
  /** Null while the window is open. */
  sample: Sample | null;
}

export const INITIAL_POSITION_FILTER: PositionFilterState = {
  lastOutput: null,
  mean: null,
  fixCount: 0,
  recentPositions: [],
  jitterM: TYPICAL_JITTER_M,
};

function updateJitter(state: PositionFilterState, { lat, lon }: Fix): PositionFilterState {
  const positions = [...state.recentPositions, { lat, lon }];
  if (positions.length < 3) return { ...state, recentPositions: positions };

  const [before, middle, after] = positions;
  const deviationM = getDistanceM(middle, interpolateCoordinates(before, after, 0.5));
  const jitterM = state.jitterM + JITTER_WEIGHT * (deviationM - state.jitterM);
  return { ...state, recentPositions: [middle, after], jitterM };
}

function closeWindow(state: PositionFilterState, { t, lat, lon }: Sample): PositionFilterResult {
  const sample = { t, lat, lon };
  return { state: { ...state, lastOutput: sample, mean: null, fixCount: 0 }, sample };
}

/** Averages nearby fixes, so that sideways jitter does not lengthen the path. */
export function filterPosition(previousState: PositionFilterState, fix: Fix): PositionFilterResult {
  const state = updateJitter(previousState, fix);
  const { lastOutput } = state;
  if (!lastOutput) return closeWindow(state, fix);

  const windowM = Math.min(MAX_WINDOW_M, WINDOW_ACCURACY_RATIO * fix.accuracyM);
  const distanceM = getDistanceM(lastOutput, fix);
  // The fixes of the open window are then more than a window away from `fix`.
  if (distanceM >= 2 * windowM) return closeWindow(state, fix);

  const fixCount = state.fixCount + 1;
  const previousMean = state.mean ?? fix;
  const { lat, lon } = interpolateCoordinates(previousMean, fix, 1 / fixCount);
  const mean = { t: previousMean.t + (fix.t - previousMean.t) / fixCount, lat, lon };
  const elapsedSec = getElapsedSec(lastOutput, fix);
  const requiredM =
    distanceM / elapsedSec >= WALKING_SPEED_MPS
      ? Math.min(WALKING_WINDOW_RATIO * windowM, WALKING_WINDOW_JITTER_RATIO * state.jitterM)
      : windowM;
  const isFull = distanceM >= requiredM || elapsedSec >= MAX_WINDOW_SEC;
  return isFull ? closeWindow(state, mean) : { state: { ...state, mean, fixCount }, sample: null };
}
