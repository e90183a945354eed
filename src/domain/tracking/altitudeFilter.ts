import type { Fix } from '@/domain/models';
import { clamp } from '@/domain/numeric';
import { getElapsedSec } from '@/domain/tracking/sample';

/** The median of five readings ignores a spike of up to two. */
const MEDIAN_WINDOW_SIZE = 5;
const MIN_READING_COUNT = 3;
/** Keeps the window at least 10 s long on iOS, which delivers a fix every second. */
const MIN_READING_INTERVAL_SEC = 2.5;
/** GPS altitude drifts by a few metres on level ground. The output ignores drift within this. */
const DEADBAND_M = 3;

export interface AltitudeFilterState {
  readings: number[];
  /** Timestamp of the last of `readings`. */
  t: number;
  /** The filter's output. Null until there are enough readings to outvote a spike. */
  elevationM: number | null;
}

export const INITIAL_ALTITUDE_FILTER: AltitudeFilterState = {
  readings: [],
  t: 0,
  elevationM: null,
};

export function filterAltitude(state: AltitudeFilterState, fix: Fix): AltitudeFilterState {
  if (fix.ele === null || getElapsedSec(state, fix) < MIN_READING_INTERVAL_SEC) return state;

  const readings = [...state.readings, fix.ele].slice(-MEDIAN_WINDOW_SIZE);
  if (readings.length < MIN_READING_COUNT) return { readings, t: fix.t, elevationM: null };

  const median = [...readings].sort((a, b) => a - b)[Math.floor(readings.length / 2)];
  const elevationM = clamp(state.elevationM ?? median, median - DEADBAND_M, median + DEADBAND_M);
  return { readings, t: fix.t, elevationM };
}
