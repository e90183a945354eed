import type { Fix } from '@/domain/models';
import { getSessionTotals, pauseTracking, resumeTracking } from '@/domain/tracking/trackingState';

import {
  createLine,
  createSwitchbacks,
  createTrack,
  createWindingPath,
} from '../../../dev/replay/simulation/tracks';
import { Traveller } from '../../../dev/replay/simulation/Traveller';
import { createFix, createWalk, trackFixes } from '../../../tests/support/trackingHelpers';

const MOUNTAIN_PATH = createWindingPath(3_000, 1);

function getTotals(fixes: Fix[]) {
  return getSessionTotals(trackFixes(fixes).state);
}

function getRelativeError(actual: number, expected: number) {
  return Math.abs(actual / expected - 1);
}

describe.each([
  { speedMps: 0.4, intervalSec: 10, lat: 47 },
  { speedMps: 1.3, intervalSec: 1, lat: -45 },
  { speedMps: 5, intervalSec: 3, lat: 69 },
  { speedMps: 15, intervalSec: 1, lat: 1 },
])('at $speedMps m/s with a fix every $intervalSec s at latitude $lat', (conditions) => {
  const { speedMps, intervalSec, lat } = conditions;
  const track = createTrack(MOUNTAIN_PATH, { lat, lon: 9 });
  const traveller = new Traveller(track, { intervalSec }).travelTo(Infinity, speedMps);
  const result = traveller.replayFixes();

  test.each(['distanceM', 'movingSec', 'gainM'] as const)('%s is within 5%%', (total) => {
    expect(getRelativeError(result[total], traveller.truth[total])).toBeLessThan(0.05);
  });
});

test('a receiver without jitter keeps the length of tight zigzags', () => {
  const track = createTrack(createSwitchbacks(40, 25, 10));
  const traveller = new Traveller(track, { intervalSec: 1, driftM: 0 }).travelTo(Infinity);
  const { distanceM } = traveller.replayFixes();
  expect(getRelativeError(distanceM, traveller.truth.distanceM)).toBeLessThan(0.05);
});

test('an hour at rest adds no distance, moving time or gain', () => {
  const result = new Traveller(createTrack(MOUNTAIN_PATH)).restFor(3_600).replayFixes();
  expect(result).toMatchObject({ distanceM: 0, movingSec: 0, gainM: 0 });
});

test('altitude noise on level ground adds under 10 m of gain per kilometre', () => {
  const traveller = new Traveller(createTrack(createLine(5_000)), { jitterM: 2 });
  expect(traveller.travelTo(Infinity).replayFixes().gainM).toBeLessThan(50);
});

test('an altitude spike adds no gain', () => {
  const fixes = createWalk(0, 0, 500).with(25, createFix(250, 250, 0, { ele: 1_800 }));
  expect(getTotals(fixes).gainM).toBe(0);
});

test('a position spike adds no distance', () => {
  const fixes = createWalk(0, 0, 500).with(25, createFix(250, 250, 400));
  expect(getTotals(fixes).distanceM).toBe(500);
});

test('a wrong first position adds no distance', () => {
  expect(getTotals([createFix(0, -20_000), ...createWalk(10, 0, 500)]).distanceM).toBe(500);
});

test('a gap in reception counts as a straight line', () => {
  const fixes = [...createWalk(0, 0, 200), ...createWalk(800, 800, 1_000)];
  expect(getTotals(fixes).distanceM).toBe(1_000);
});

test('a bus ride during a pause is not counted', () => {
  const pausedState = pauseTracking(trackFixes(createWalk(0, 0, 200)).state);
  const fixesAfterRide = createWalk(800, 3_000, 3_200);
  const resumedState = resumeTracking(pausedState, fixesAfterRide[0].t);

  const { state } = trackFixes(fixesAfterRide, undefined, resumedState);

  expect(getSessionTotals(state)).toMatchObject({ distanceM: 400, movingSec: 400 });
});
