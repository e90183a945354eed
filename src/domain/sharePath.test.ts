import { trimSharePath } from '@/domain/sharePath';

import { createFix } from '../../tests/support/trackingHelpers';

function createPoints(positionsM: number[]) {
  return positionsM.map((eastM) => ({ ...createFix(0, eastM), segmentIndex: 0 }));
}

test('the first and last 300 m are removed', () => {
  const points = createPoints([0, 299, 301, 699, 701, 1_000]);
  expect(trimSharePath(points)).toEqual(createPoints([301, 699]));
});

test('walking up and down near the start does not shorten what is removed', () => {
  const points = createPoints([0, 200, 0, 200, 500, 1_000]);
  expect(trimSharePath(points)).toEqual(createPoints([500]));
});

test('a path under 600 m is removed whole', () => {
  expect(trimSharePath(createPoints([0, 250, 500]))).toEqual([]);
});
