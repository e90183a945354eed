import type { Activity } from '@/domain/models';
import { applyFixes } from '@/domain/tracking/applyFixes';
import { createTrackingState } from '@/domain/tracking/trackingState';

import { createDirections } from '../../../dev/replay/createContext';
import { STARTED_AT } from '../../../dev/replay/simulation/Traveller';
import { createLineContext, createWalk, trackFixes } from '../../../tests/support/trackingHelpers';

function createTurnContext(activity: Activity = 'walking', turnAlert = true) {
  const directions = createDirections([505]);
  return createLineContext({ activity, directions, settings: { turnAlert } });
}

test.each([
  ['walking', 55],
  ['cycling', 195],
] as const)('when %s, a direction is announced once, %d m ahead', (activity, distanceM) => {
  expect(trackFixes(createWalk(0, 0, 1_000), createTurnContext(activity)).alerts).toMatchObject([
    { kind: 'turn', text: 'Turn at 505 m', distanceM: expect.closeTo(distanceM, 0) },
  ]);
});

test('no direction is announced while the setting is off', () => {
  const context = createTurnContext('walking', false);
  expect(trackFixes(createWalk(0, 0, 1_000), context).alerts).toEqual([]);
});

test('a turn that was passed within one batch is not announced', () => {
  const state = createTrackingState(STARTED_AT);
  expect(applyFixes(state, createWalk(0, 0, 600), createTurnContext()).alerts).toEqual([]);
});

test('a turn is announced again after the traveller has gone far back', () => {
  const fixes = [
    ...createWalk(0, 0, 480),
    ...createWalk(490, 470, 200),
    ...createWalk(770, 210, 480),
  ];
  expect(trackFixes(fixes, createTurnContext()).alerts).toHaveLength(2);
});
