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
import {
  addDistance,
  addGain,
  getUncountedClimbM,
  INITIAL_TOTALS,
  type Totals,
} from '@/domain/tracking/totals';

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

  const { elevationM } = altitude;
  const climbM = elevationM === null ? 0 : getUncountedClimbM(odometer.totals, elevationM);
  const {
    state: motion,
    path,
    movingSec,
  } = detectMotion(odometer.motion, sample, fix.accuracyM, climbM);
  if (path.length === 0) return { ...odometer, position, altitude, motion };

  let totals = { ...odometer.totals, movingSec: odometer.totals.movingSec + movingSec };
  totals = path.reduce(addDistance, totals);
  if (elevationM !== null) totals = addGain(totals, elevationM);
  return { position, altitude, motion, totals };
}
