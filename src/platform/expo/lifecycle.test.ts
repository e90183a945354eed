import { lifecycle } from '@/platform/expo/lifecycle';

import { setAppState } from '../../../tests/support/setAppState';

function recordChanges(states) {
  const changes = [];
  setAppState('active');
  const unsubscribe = lifecycle.watchForeground((isForeground) => changes.push(isForeground));
  states.forEach(setAppState);
  unsubscribe();
  return changes;
}

test('leaving and returning are one change each', () => {
  expect(recordChanges(['inactive', 'background', 'active'])).toEqual([false, true]);
});

test('a system dialog is no change', () => {
  expect(recordChanges(['inactive', 'active'])).toEqual([]);
});
