import { findAccommodation } from '@/domain/accommodation';

import { buildItems } from '../../dev/fake-api/fixtures/buildItems';

const POIS = [
  { kind: 'accommodation', name: 'Hotel Post', lat: 1, lon: 1 },
  { kind: 'accommodation', name: 'Summit hut', lat: 2, lon: 2 },
];

test('the last accommodation item is preferred to a POI', () => {
  const items = buildItems('day', [
    { kind: 'accommodation', title: 'Check out', lat: 3, lon: 3 },
    { kind: 'accommodation', title: 'Hotel Post', lat: 4, lon: 4 },
  ]);
  expect(findAccommodation(items, POIS)?.coordinates).toEqual({ lat: 4, lon: 4 });
});

test('an item without coordinates is located by the POI of the same name', () => {
  const items = buildItems('day', [{ kind: 'accommodation', title: 'Hotel Post' }]);
  expect(findAccommodation(items, POIS)?.coordinates).toEqual({ lat: 1, lon: 1 });
});
