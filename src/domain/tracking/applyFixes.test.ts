import * as fc from 'fast-check';

import type { Fix } from '@/domain/models';
import { applyFixes } from '@/domain/tracking/applyFixes';
import { createTrackingState, getSessionTotals } from '@/domain/tracking/trackingState';

import { createContext, createDirections } from '../../../dev/replay/createContext';
import {
  createOutAndBack,
  createTrack,
  createWindingPath,
  toCoordinates,
} from '../../../dev/replay/simulation/tracks';
import { STARTED_AT, Traveller } from '../../../dev/replay/simulation/Traveller';
import { trackFixes } from '../../../tests/support/trackingHelpers';

const PARAMETERS = { seed: 2027, numRuns: 25 };
const TRACK = createTrack(createOutAndBack(createWindingPath(500, 1)));
const CONTEXT = createContext(TRACK, {
  accommodation: toCoordinates(0, 0),
  directions: createDirections([200, 700]),
  settings: { turnAlert: true },
});
const INITIAL_STATE = createTrackingState(STARTED_AT);

const arbitraryFault = fc.record({
  index: fc.nat(),
  offsetM: fc.integer({ min: 0, max: 3_000 }),
  ele: fc.option(fc.integer({ min: -100, max: 4_000 })),
  accuracyM: fc.integer({ min: 1, max: 60 }),
});

/** A whole day with receiver noise, in which some fixes are spikes or inaccurate. */
const arbitraryFixes = fc
  .record({
    seed: fc.nat(),
    intervalSec: fc.integer({ min: 1, max: 10 }),
    speedMps: fc.double({ min: 0.4, max: 15, noNaN: true }),
    driftM: fc.integer({ min: 0, max: 30 }),
    faults: fc.array(arbitraryFault, { maxLength: 10 }),
  })
  .map(({ speedMps, faults, ...receiver }): Fix[] => {
    const { fixes } = new Traveller(TRACK, receiver).restFor(60).travelTo(Infinity, speedMps);
    for (const { index, offsetM, ...fields } of faults) {
      const fix = fixes[index % fixes.length];
      Object.assign(fix, toCoordinates(0, offsetM, fix), fields);
    }
    return fixes;
  });

test.each(['distanceM', 'movingSec', 'gainM'] as const)('%s never decreases', (total) => {
  const property = fc.property(arbitraryFixes, (fixes) => {
    let state = INITIAL_STATE;
    const values = fixes.map((fix) => {
      state = applyFixes(state, [fix], CONTEXT).state;
      return getSessionTotals(state)[total];
    });
    expect(values).toEqual(values.toSorted((a, b) => a - b));
  });
  fc.assert(property, PARAMETERS);
});

test('any batch size gives the same state', () => {
  const property = fc.property(arbitraryFixes, fc.integer({ min: 2, max: 200 }), (fixes, size) => {
    let state = INITIAL_STATE;
    for (let index = 0; index < fixes.length; index += size) {
      state = applyFixes(state, fixes.slice(index, index + size), CONTEXT).state;
    }
    expect(state).toEqual(trackFixes(fixes, CONTEXT).state);
  });
  fc.assert(property, PARAMETERS);
});

test('repeated and reordered fixes give the same result', () => {
  const property = fc.property(arbitraryFixes, (fixes) => {
    const update = applyFixes(INITIAL_STATE, [...fixes.toReversed(), ...fixes], CONTEXT);
    expect(update).toEqual(applyFixes(INITIAL_STATE, fixes, CONTEXT));
  });
  fc.assert(property, PARAMETERS);
});

test('a restart from stored state at any fix changes neither state nor alerts', () => {
  const property = fc.property(arbitraryFixes, fc.nat(), (fixes, index) => {
    const before = trackFixes(fixes.slice(0, index % fixes.length), CONTEXT);
    // The operating system can deliver the earlier fixes again after a restart.
    const after = trackFixes(fixes, CONTEXT, JSON.parse(JSON.stringify(before.state)));
    expect({ state: after.state, alerts: [...before.alerts, ...after.alerts] }).toEqual(
      trackFixes(fixes, CONTEXT),
    );
  });
  fc.assert(property, PARAMETERS);
});
