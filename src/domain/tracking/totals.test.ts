import { addDistance, addGain, INITIAL_TOTALS } from '@/domain/tracking/totals';

import { toCoordinates } from '../../../dev/replay/simulation/tracks';

function sumDistanceM(positionsM: number[]) {
  const points = positionsM.map((eastM) => toCoordinates(eastM, 0));
  return points.reduce(addDistance, INITIAL_TOTALS).distanceM;
}

function sumGainM(elevationsM: number[]) {
  return elevationsM.reduce(addGain, INITIAL_TOTALS).gainM;
}

test('a segment under 3 m is ignored', () => {
  expect(sumDistanceM([0, 2.99])).toBe(0);
});

test('a segment of 3 m counts', () => {
  expect(sumDistanceM([0, 3.001])).toBeCloseTo(3);
});

test('short segments count once they are 3 m from the last counted point', () => {
  expect(sumDistanceM([0, 2, 4, 6, 8])).toBeCloseTo(8);
});

test('a rise under 2 m is ignored', () => {
  expect(sumGainM([100, 101.99])).toBe(0);
});

test('a rise of 2 m counts', () => {
  expect(sumGainM([100, 102])).toBe(2);
});

test('small rises count once they are 2 m above the last counted elevation', () => {
  expect(sumGainM([100, 101, 102, 103, 104])).toBe(4);
});

test('a climb after a descent counts from the bottom', () => {
  expect(sumGainM([100, 90, 95])).toBe(5);
});
