import { getCumulativeDistances } from '@/domain/geo';
import { buildRoute } from '@/domain/route/buildRoute';
import { sliceRoute } from '@/domain/route/routePosition';

import { createTrack, createWindingPath } from '../../../dev/replay/simulation/tracks';

const ROUTE = buildRoute(createTrack(createWindingPath(500_000, 1)));
const DRAWN_LINE = sliceRoute(ROUTE, 0, ROUTE.lengthM);

test('a 50,000-point track is drawn with about 3,000 points at most', () => {
  expect(DRAWN_LINE.length).toBeLessThanOrEqual(3_000);
});

test('the drawn line keeps 95% of the length', () => {
  expect(getCumulativeDistances(DRAWN_LINE).at(-1)).toBeGreaterThan(0.95 * ROUTE.lengthM);
});
