import type { Fix } from '@/domain/models';
import type { Alert } from '@/domain/tracking/alerts';
import { applyFixes } from '@/domain/tracking/applyFixes';
import { createTrackingState, type TrackingContext } from '@/domain/tracking/trackingState';

import { type ContextOverrides, createContext } from '../../dev/replay/createContext';
import { createLine, createTrack, toCoordinates } from '../../dev/replay/simulation/tracks';
import { STARTED_AT } from '../../dev/replay/simulation/Traveller';

export const LINE_LENGTH_M = 5_000;

/** The context of a level track that runs east for `LINE_LENGTH_M`. */
export function createLineContext(overrides: ContextOverrides = {}): TrackingContext {
  return createContext(createTrack(createLine(LINE_LENGTH_M)), overrides);
}

export function createFix(
  elapsedSec: number,
  eastM: number,
  northM = 0,
  overrides: Partial<Fix> = {},
): Fix {
  const t = STARTED_AT + elapsedSec * 1000;
  return { t, ...toCoordinates(eastM, northM), ele: 1_000, accuracyM: 5, ...overrides };
}

/** Fixes every 10 m at 1 m/s along the line, including both ends. */
export function createWalk(startSec: number, fromM: number, toM: number): Fix[] {
  return Array.from({ length: Math.abs(toM - fromM) / 10 + 1 }, (_, index) =>
    createFix(startSec + index * 10, fromM + Math.sign(toM - fromM) * index * 10),
  );
}

/** Applies each fix as its own batch, as a phone in the foreground delivers them. */
export function trackFixes(
  fixes: Fix[],
  context = createLineContext(),
  initialState = createTrackingState(STARTED_AT),
) {
  let state = initialState;
  const alerts: Alert[] = [];
  for (const fix of fixes) {
    const update = applyFixes(state, [fix], context);
    state = update.state;
    alerts.push(...update.alerts);
  }
  return { state, alerts };
}
