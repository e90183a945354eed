import type { Fix } from '@/domain/models';
import {
  type AltitudeFilterState,
  filterAltitude,
  INITIAL_ALTITUDE_FILTER,
} from '@/domain/tracking/altitudeFilter';
import { detectMotion, INITIAL_MOTION, type MotionState } from '@/domain/tracking/motionDetector';
import {
  filterPosition,
  INITIAL_POSITION_FILTER,
  type PositionFilterState,
} from '@/domain/tracking/positionFilter';
import { addDistance, addGain, INITIAL_TOTALS, type Totals } from '@/domain/tracking/totals';

/** The session's totals, and the noise filters in front of them. */
export interface Odometer {
  position: PositionFilterState;
  altitude: AltitudeFilterState;
  motion: MotionState;
  totals: Totals;
}

export const INITIAL_ODOMETER: Odometer = {
  position: INITIAL_POSITION_FILTER,
  altitude: INITIAL_ALTITUDE_FILTER,
  motion: INITIAL_MOTION,
  totals: INITIAL_TOTALS,
};

/** Keeps the totals, and counts nothing between the previous fix and the next. */
export function interruptOdometer({ totals }: Odometer): Odometer {
  return {
    ...INITIAL_ODOMETER,
    totals: { ...totals, lastCountedPoint: null, lastCountedElevationM: null },
  };
}

export function updateOdometer(odometer: Odometer, fix: Fix): Odometer {
  const altitude = filterAltitude(odometer.altitude, fix);
  const { state: position, sample } = filterPosition(odometer.position, fix);
  if (!sample) return { ...odometer, position, altitude };

  const { state: motion, movement } = detectMotion(odometer.motion, sample, fix.accuracyM);
  if (!movement) return { ...odometer, position, altitude, motion };

  let totals = { ...odometer.totals, movingSec: odometer.totals.movingSec + movement.durationSec };
  totals = movement.path.reduce(addDistance, totals);
  if (altitude.elevationM !== null) totals = addGain(totals, altitude.elevationM);
  return { position, altitude, motion, totals };
}
