import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { network } from '@/platform/expo/network';

import { setAppState } from '../../../tests/support/setAppState';

jest.mock('expo-network');

let changes;
let unsubscribe;

function emitState(isInternetReachable) {
  const [listener] = addNetworkStateListener.mock.lastCall;
  listener({ isInternetReachable });
}

beforeEach(async () => {
  setAppState('active');
  getNetworkStateAsync.mockResolvedValue({ isInternetReachable: false });
  addNetworkStateListener.mockReturnValue({ remove: jest.fn() });
  changes = [];
  unsubscribe = network.watchConnection((isConnected) => changes.push(isConnected));
  await new Promise(setImmediate);
});

afterEach(() => unsubscribe());

test('only transitions from the queried initial state are reported', () => {
  [false, true, true, false].forEach(emitState);
  expect(changes).toEqual([true, false]);
});

test('an unknown state is ignored', () => {
  [true, undefined, true].forEach(emitState);
  expect(changes).toEqual([true]);
});

test('a reconnection in the background is reported on foregrounding', async () => {
  setAppState('background');
  getNetworkStateAsync.mockResolvedValue({ isInternetReachable: true });
  setAppState('active');
  await new Promise(setImmediate);
  expect(changes).toEqual([true]);
});
