import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildTrip } from '../../../dev/fake-api/fixtures/buildTrip';
import { openDay, openTab, openTrip, pressButton } from '../../../tests/acceptance/steps';
import { renderApp } from '../../../tests/support/renderApp';

async function renderRoute({ trackFields = {}, phone = {} } = {}) {
  const trip = buildTrip();
  Object.assign(trip.tracks[1], trackFields);
  const app = await renderApp({ trips: [trip], phone });
  await openTrip();
  await openDay(2);
  await openTab('Route');
  await screen.findByText('Moderate, 3 of 5');
  return app;
}

test('gives the figures in miles and feet', async () => {
  await renderRoute({ phone: { localeUnits: 'mi' } });

  expect(screen.getByLabelText('Distance: 5.2 mi')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ascent: 1,378 ft')).toBeOnTheScreen();
});

test('the chart cursor follows the finger, up to the end of the route', async () => {
  await renderRoute();
  const chart = screen.getByLabelText('Elevation profile');
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 342, height: 180 } } });

  await act(() =>
    fireGestureHandler(getByGestureTestId('elevation-chart'), [{ x: 100 }, { x: 200 }, { x: 400 }]),
  );

  expect(chart).toHaveAccessibilityValue({ text: '8.4 km · 1,200 m' });
});

test('has no chart for a track without elevation', async () => {
  const geometry = buildTrip().tracks[1].geometry.map(([lon, lat]) => [lon, lat, null]);

  await renderRoute({ trackFields: { geometry } });

  expect(screen.queryByLabelText('Elevation profile')).not.toBeOnTheScreen();
});

test('shows the description alone for a track without directions', async () => {
  await renderRoute({ trackFields: { directions: [] } });

  expect(screen.getByText(/^A steady climb/)).toBeOnTheScreen();
  expect(screen.queryByText('Turn by turn')).not.toBeOnTheScreen();
});

test('shows a tapped turn on the map', async () => {
  await renderRoute();

  await pressButton(/^At 2.1 km/);
  await fireEvent(await screen.findByTestId('map'), 'mapReady');

  expect(screen.getByText('Turn 2 of 4 · At 2.1 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Selected turn')).toBeOnTheScreen();
});

test('opens the full-screen gallery on the tapped photo', async () => {
  await renderRoute();

  await pressButton('Photo 2 of 2: Summer pasture');

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('shares the route as GPX, with the accommodation as a waypoint', async () => {
  const { device } = await renderRoute();

  await pressButton('Export route as GPX');

  expect(device.phone.state.shares).toMatchObject([
    { kind: 'gpx', content: expect.stringContaining('<name>Hotel Corvo</name>') },
  ]);
});
