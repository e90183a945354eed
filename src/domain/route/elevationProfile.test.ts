import { buildElevationProfile } from '@/domain/route/elevationProfile';

import { createTrack } from '../../../dev/replay/simulation/tracks';

function buildProfile(elevations: (number | null)[]) {
  const track = createTrack(elevations.map((ele, index) => [index * 100, 0, ele]));
  return buildElevationProfile(track, 5).map(Math.round);
}

test('a missing elevation is interpolated, not drawn at sea level', () => {
  expect(buildProfile([1_000, null, 1_400])).toEqual([1_000, 1_100, 1_200, 1_300, 1_400]);
});

test('a track without elevations has no profile', () => {
  expect(buildProfile([null, null, null])).toEqual([]);
});
