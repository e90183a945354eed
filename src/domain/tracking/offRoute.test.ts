import { applyFixes } from '@/domain/tracking/applyFixes';
import { createTrackingState, pauseTracking, startDetour } from '@/domain/tracking/trackingState';

import { STARTED_AT } from '../../../dev/replay/simulation/Traveller';
import { createFix, createLineContext, trackFixes } from '../../../tests/support/trackingHelpers';

/** Fixes beside the middle of the track's only segment, far from both of its points. */
function createFixesBeside(offsetM: number, elapsedSeconds: number[]) {
  return elapsedSeconds.map((elapsedSec) => createFix(elapsedSec, 2_500, offsetM));
}

const DEVIATION = createFixesBeside(80, [0, 10, 20]);

test('three fixes over 20 s alert, with the way back', () => {
  expect(trackFixes(DEVIATION).alerts).toEqual([
    {
      kind: 'offRoute',
      t: DEVIATION[2].t,
      distanceM: expect.closeTo(80, 0),
      bearingDeg: expect.closeTo(180, 0),
    },
  ]);
});

test('three fixes within less than 20 s do not alert', () => {
  expect(trackFixes(createFixesBeside(80, [0, 10, 19.9])).alerts).toEqual([]);
});

test('two fixes do not alert, however far apart', () => {
  expect(trackFixes(createFixesBeside(80, [0, 300])).alerts).toEqual([]);
});

test.each([
  [49.9, 0],
  [50.1, 1],
])('fixes %d m from the track, with a threshold of 50 m, give %d alerts', (offsetM, alertCount) => {
  expect(trackFixes(createFixesBeside(offsetM, [0, 10, 20])).alerts).toHaveLength(alertCount);
});

test('a fix within the threshold restarts the count', () => {
  const fixes = createFixesBeside(80, [0, 10, 20, 30, 40]).with(2, createFix(20, 2_500, 40));
  expect(trackFixes(fixes).alerts).toEqual([]);
});

test('an inaccurate fix does not count', () => {
  const fixes = DEVIATION.with(1, createFix(10, 2_500, 80, { accuracyM: 31 }));
  expect(trackFixes(fixes).alerts).toEqual([]);
});

test('a long deviation alerts once', () => {
  expect(trackFixes(createFixesBeside(80, [0, 10, 20, 200, 400, 600])).alerts).toHaveLength(1);
});

test.each([
  [119.9, 1],
  [120, 2],
])('a second deviation until %d s after the return gives %d alerts', (delaySec, alertCount) => {
  const returnSec = 100;
  const secondDeviation = createFixesBeside(80, [150, 160, returnSec + delaySec]);
  const fixes = [...DEVIATION, createFix(returnSec, 2_500), ...secondDeviation];
  expect(trackFixes(fixes).alerts).toHaveLength(alertCount);
});

test('the setting switches the alert off', () => {
  const context = createLineContext({ settings: { offRouteAlert: false } });
  expect(trackFixes(DEVIATION, context).alerts).toEqual([]);
});

test('a paused session does not alert', () => {
  const state = pauseTracking(createTrackingState(STARTED_AT));
  expect(trackFixes(DEVIATION, undefined, state).alerts).toEqual([]);
});

test('a detour silences the alert', () => {
  const state = startDetour(trackFixes(DEVIATION.slice(0, 1)).state);
  expect(trackFixes(DEVIATION.slice(1), undefined, state).alerts).toEqual([]);
});

test('a detour ends when the traveller rejoins the route', () => {
  const state = startDetour(trackFixes(DEVIATION.slice(0, 1)).state);
  const fixes = [createFix(100, 2_500), ...createFixesBeside(80, [200, 210, 220])];
  expect(trackFixes(fixes, undefined, state).alerts).toHaveLength(1);
});

test('a deviation that ended within one batch does not alert', () => {
  const batch = [...DEVIATION, createFix(100, 2_500)];
  const { alerts } = applyFixes(createTrackingState(STARTED_AT), batch, createLineContext());
  expect(alerts).toEqual([]);
});
