import { screen, within } from '@testing-library/react-native';

import { createGps, launchWithDownload, openMap, openTrip } from './acceptance/steps';

test("react-native-maps draws a day's tile overlay, blue polyline and orange marker", async () => {
  const app = await launchWithDownload();
  await openTrip();
  await openMap(2);
  await createGps(app).emitRouteFix(500);

  const map = within(screen.getByTestId('map'));
  expect(map.getByTestId('map-tiles')).toMatchObject({
    type: expect.stringContaining('UrlTile'),
    props: {
      offlineMode: true,
      tileCachePath: expect.stringContaining(app.device.documentsDirectory),
    },
  });
  expect(map.getByTestId('track-line')).toMatchObject({
    type: expect.stringContaining('Polyline'),
    props: { strokeColor: '#2563eb' },
  });
  const marker = await map.findByTestId('user-marker');
  expect(marker.type).toContain('Marker');
  expect(within(marker).getByTestId('user-marker-dot')).toHaveStyle({ backgroundColor: '#f97316' });
});
