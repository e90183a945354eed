import { getGuidance } from '@/domain/guidance/guidance';
import type { Fix } from '@/domain/models';
import { pauseTracking, startDetour, type TrackingState } from '@/domain/tracking/trackingState';

import { createContext, createDirections } from '../../../dev/replay/createContext';
import { createTrack } from '../../../dev/replay/simulation/tracks';
import {
  createFix,
  createLineContext,
  createWalk,
  trackFixes,
} from '../../../tests/support/trackingHelpers';

const LINE_CONTEXT = createLineContext({ directions: createDirections([1_000]) });
/** Level for 2 km, then 400 m up in 2 km. */
const CLIMB = createTrack([
  [0, 0, 1_000],
  [2_000, 0, 1_000],
  [4_000, 0, 1_400],
]);
const DEVIATION = [0, 10, 20].map((elapsedSec) => createFix(elapsedSec, 500, 80));

function getGuidanceAfter(
  fixes: Fix[],
  { context = LINE_CONTEXT, delayMs = 0, change = (state: TrackingState) => state } = {},
) {
  const now = fixes[fixes.length - 1].t + delayMs;
  const state = change(trackFixes(fixes, context).state);
  const guidance = getGuidance(state, { ...context, gainM: 400 }, now);
  return { ...guidance, minutesLeft: (guidance.arrivalAt - now) / 60_000 };
}

describe('the banner', () => {
  test('shows the next turn and the distance to it', () => {
    expect(getGuidanceAfter(createWalk(0, 0, 300)).banner).toEqual({
      kind: 'turn',
      text: 'Turn at 1000 m',
      distanceM: expect.closeTo(700, 0),
    });
  });

  test('says to follow the route after the last turn', () => {
    expect(getGuidanceAfter(createWalk(0, 1_100, 1_200)).banner.kind).toBe('followRoute');
  });

  test.each([
    [140, 'turn'],
    [160, 'wrongDirection'],
  ])('after %d m backwards is %s', (backwardM, kind) => {
    expect(getGuidanceAfter(createWalk(0, 500, 500 - backwardM)).banner.kind).toBe(kind);
  });

  test('returns to the next turn once the traveller turns round', () => {
    const fixes = [...createWalk(0, 500, 300), ...createWalk(210, 310, 350)];
    expect(getGuidanceAfter(fixes).banner.kind).toBe('turn');
  });

  test('gives the way back off the route', () => {
    expect(getGuidanceAfter(DEVIATION).banner).toMatchObject({
      kind: 'offRoute',
      wayBack: { distanceM: expect.closeTo(80, 0), bearingDeg: expect.closeTo(180, 0) },
    });
  });

  test('shows a detour in place of the off-route warning', () => {
    expect(getGuidanceAfter(DEVIATION, { change: startDetour }).banner.kind).toBe('detour');
  });

  test.each([
    [59_999, 'offRoute'],
    [60_000, 'searchingGps'],
  ])('%d ms after the last fix is %s', (delayMs, kind) => {
    expect(getGuidanceAfter(DEVIATION, { delayMs }).banner.kind).toBe(kind);
  });

  test('shows a pause before anything else', () => {
    const { banner } = getGuidanceAfter(DEVIATION, { delayMs: 60_000, change: pauseTracking });
    expect(banner.kind).toBe('paused');
  });

  test('shows the end of the track', () => {
    expect(getGuidanceAfter(createWalk(0, 4_800, 4_960)).banner.kind).toBe('atEnd');
  });
});

test('after a start in the middle, distance done is travelled and distance left is along the track', () => {
  expect(getGuidanceAfter(createWalk(0, 2_000, 2_300))).toMatchObject({
    distanceDoneM: expect.closeTo(300, 0),
    distanceLeftM: expect.closeTo(2_700, 0),
  });
});

test.each([
  [4_400, true],
  [4_600, false],
])('finishing at %d m of 5000 m needs confirmation: %s', (eastM, expected) => {
  expect(getGuidanceAfter([createFix(0, eastM)]).needsFinishConfirmation).toBe(expected);
});

test('half of the climb is left halfway up', () => {
  const { climbLeftM } = getGuidanceAfter([createFix(0, 3_000)], { context: createContext(CLIMB) });
  expect(climbLeftM).toBeCloseTo(200, 0);
});

describe('the arrival time', () => {
  test("starts from the operator's duration", () => {
    expect(getGuidanceAfter([createFix(0, 0)]).minutesLeft).toBeCloseTo(LINE_CONTEXT.durationMin);
  });

  test('gives a 20% climb twice the time of level ground', () => {
    const context = createContext(CLIMB, { durationMin: 90 });
    expect(getGuidanceAfter([createFix(0, 2_000)], { context }).minutesLeft).toBeCloseTo(60, 0);
  });

  test("follows a traveller at half of the operator's pace", () => {
    const context = createLineContext({ durationMin: 2_500 / 60 });
    const { minutesLeft } = getGuidanceAfter(createWalk(0, 0, 3_800), { context });
    // 1,200 m are left at 1 m/s, for which the operator plans 10 minutes.
    expect(Math.abs(minutesLeft - 20)).toBeLessThan(1);
  });
});
