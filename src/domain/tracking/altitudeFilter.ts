import { getDistanceM } from '@/domain/geo';
import type { Fix } from '@/domain/models';
import { clamp } from '@/domain/numeric';
import { getElapsedSec, type Sample } from '@/domain/tracking/sample';

/** The median of five readings ignores a spike of up to two. */
const MEDIAN_WINDOW_SIZE = 5;
const MIN_READING_COUNT = 3;
/** Keeps the window at least 10 s long on iOS, which delivers a fix every second. */
const MIN_READING_INTERVAL_SEC = 2.5;
/** A reading is a spike when the change exceeds this margin plus the climb of a very steep path. */
const SPIKE_MARGIN_M = 10;
export const MAX_PATH_SLOPE = 0.6;
/**
 * The output ignores changes within a deadband, so that drift on level ground is not gain. Its width
 * follows the roughness of the readings: narrow for a barometer, wide for plain GPS.
 */
const DEADBAND_ROUGHNESS_RATIO = 8;
const MAX_DEADBAND_M = 6;
const TYPICAL_ROUGHNESS_M = 0.5;
/** Averages the roughness over about 30 readings. */
const ROUGHNESS_WEIGHT = 1 / 30;

export interface AltitudeFilterState {
  readings: number[];
  /** Where and when the last of `readings` was taken. */
  lastSample: Sample | null;
  /** The mean deviation of a reading from the average of its two neighbours. */
  roughnessM: number;
  /** The filter's output. Null until there are enough readings for a median. */
  elevationM: number | null;
}

export const INITIAL_ALTITUDE_FILTER: AltitudeFilterState = {
  readings: [],
  lastSample: null,
  roughnessM: TYPICAL_ROUGHNESS_M,
  elevationM: null,
};

function getMedian(values: number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];
}

function isAcceptable(
  { readings, lastSample }: AltitudeFilterState,
  fix: Fix,
  ele: number,
): boolean {
  if (!lastSample) return true;
  if (getElapsedSec(lastSample, fix) < MIN_READING_INTERVAL_SEC) return false;
  if (readings.length < MIN_READING_COUNT) return true;
  const maxChangeM = SPIKE_MARGIN_M + MAX_PATH_SLOPE * getDistanceM(lastSample, fix);
  // The median lags on a long climb, and the last reading can itself be a small spike.
  const references = [getMedian(readings), readings[readings.length - 1]];
  return references.some((reference) => Math.abs(ele - reference) <= maxChangeM);
}

export function filterAltitude(state: AltitudeFilterState, fix: Fix): AltitudeFilterState {
  const { t, lat, lon, ele } = fix;
  if (ele === null || !isAcceptable(state, fix, ele)) return state;

  const readings = [...state.readings, ele].slice(-MEDIAN_WINDOW_SIZE);
  const lastSample = { t, lat, lon };
  if (readings.length < MIN_READING_COUNT) return { ...state, readings, lastSample };

  const [before, middle, after] = readings.slice(-3);
  const deviationM = Math.abs(middle - (before + after) / 2);
  const roughnessM = state.roughnessM + ROUGHNESS_WEIGHT * (deviationM - state.roughnessM);
  const deadbandM = Math.min(MAX_DEADBAND_M, DEADBAND_ROUGHNESS_RATIO * roughnessM);
  const median = getMedian(readings);
  const elevationM = clamp(state.elevationM ?? median, median - deadbandM, median + deadbandM);
  return { readings, lastSample, roughnessM, elevationM };
}
