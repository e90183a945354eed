import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { buildTrip } from '../../../dev/fake-api/fixtures/buildTrip';
import {
  createGps,
  openMap,
  openTab,
  openTrip,
  pressButton,
  startRoute,
  TRIP_ID,
} from '../../../tests/acceptance/steps';
import { downloadTrip } from '../../../tests/support/downloadHelpers';
import { renderApp } from '../../../tests/support/renderApp';

async function renderMap(options) {
  const app = await renderApp(options);
  await openTrip();
  await openMap(2);
  return app;
}

/** Wraps each map component, so that it adds its test id, or else its name, to `renderedNames`. */
function recordMapRenders(device, renderedNames) {
  for (const [name, Component] of Object.entries(device.map)) {
    device.map[name] = function RecordedComponent(props) {
      renderedNames.add(props.testID ?? name);
      return <Component {...props} />;
    };
  }
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

test.each([
  ['Online map only', () => {}],
  ['Ready offline', downloadTrip],
  ['Map not downloaded', ({ device }) => device.phone.setState({ isAirplaneMode: true })],
  ['Map not ready', ({ fakeApi }) => fakeApi.trips.setPackageState(TRIP_ID, 'failed')],
])('shows the status "%s"', async (name, prepareState) => {
  await renderMap({ prepareState });

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('opens the sheet of a tapped pin', async () => {
  await renderMap();

  await fireEvent.press(screen.getByLabelText('Point of interest: Eagle viewpoint'));

  expect(await screen.findByText(/you can see all three lakes/)).toBeOnTheScreen();
});

test('hides only the layer that is switched off', async () => {
  await renderMap();

  await pressButton('Map layers');
  await fireEvent.press(await screen.findByRole('switch', { name: 'Services' }));
  await pressButton('Done');

  expect(screen.getByTestId('poi-pin')).toBeOnTheScreen();
  expect(screen.queryByTestId('service-pin')).not.toBeOnTheScreen();
});

test('draws a simplified line for a dense track', async () => {
  await renderMap({ trips: [buildTrip({ dayCount: 2, pointsPerTrack: 20_000 })] });

  expect(screen.getByTestId('track-line').props.coordinates.length).toBeLessThanOrEqual(3000);
});

test('a fix re-renders the marker and the banner, not the pins, tiles or full track', async () => {
  const renderedNames = new Set();
  const app = await renderMap({
    prepareState: ({ device }) => recordMapRenders(device, renderedNames),
  });
  await startRoute();
  const gps = createGps(app);
  await gps.walkFromStart(140);
  expect(screen.getByText('In 2.0 km')).toBeOnTheScreen();
  renderedNames.clear();

  await gps.emitRouteFix(160);

  expect(screen.getByText('In 1.9 km')).toBeOnTheScreen();
  expect(renderedNames).toEqual(new Set(['user-marker', 'Circle', 'completed-line']));
});

test('a camera move re-renders only the direction arrows', async () => {
  const renderedNames = new Set();
  await renderMap({ prepareState: ({ device }) => recordMapRenders(device, renderedNames) });
  const map = screen.getByTestId('map');
  renderedNames.clear();

  await fireEvent(map, 'regionChangeComplete', {
    nativeEvent: { region: map.props.initialRegion },
  });

  expect(renderedNames).toEqual(new Set(['direction-arrow']));
});

describe('position watching', () => {
  function waitForWatcherCount({ device }, expectedCount) {
    return waitFor(() => expect(device.phone.positionWatchers.size).toBe(expectedCount));
  }

  test('stops on another tab', async () => {
    const app = await renderMap();
    await waitForWatcherCount(app, 1);

    await openTab('Plan');

    await waitForWatcherCount(app, 0);
  });

  test('stops in the background', async () => {
    const app = await renderMap();
    await waitForWatcherCount(app, 1);

    await act(() => app.device.phone.setState({ isForeground: false }));

    await waitForWatcherCount(app, 0);
  });

  test('starts when location has been allowed in the system settings', async () => {
    const app = await renderMap({ phone: { locationAccess: 'denied' } });
    await waitForWatcherCount(app, 0);

    await act(() => app.device.phone.changeSystemSettings({ locationAccess: 'granted' }));

    await waitForWatcherCount(app, 1);
  });
});

describe('follow mode', () => {
  async function followTraveller() {
    const app = await renderMap();
    await startRoute();
    const gps = createGps(app);
    await gps.walkFromStart(25);
    return { gps, animateCamera: jest.spyOn(MapView.prototype, 'animateCamera').mockClear() };
  }

  test('centres the camera on each fix', async () => {
    const { gps, animateCamera } = await followTraveller();

    await gps.emitRouteFix(40);

    const center = screen.getByTestId('user-marker').props.coordinate;
    expect(animateCamera).toHaveBeenLastCalledWith({ center }, expect.anything());
  });

  test('is released by a pan', async () => {
    const { gps, animateCamera } = await followTraveller();

    await fireEvent(screen.getByTestId('map'), 'panDrag');
    await gps.emitRouteFix(40);

    expect(animateCamera).not.toHaveBeenCalled();
  });

  test('is restored by Recenter', async () => {
    const { gps, animateCamera } = await followTraveller();
    await fireEvent(screen.getByTestId('map'), 'panDrag');

    await pressButton('Recenter');
    await screen.findByRole('button', { name: 'Recenter', selected: true });
    await gps.emitRouteFix(40);

    expect(animateCamera).toHaveBeenCalled();
  });
});
