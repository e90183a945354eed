import { act, fireEvent, screen } from '@testing-library/react-native';

import { RouteFixSource } from '../../dev/simulator/RouteFixSource';
import { downloadTrip } from '../support/downloadHelpers';
import { renderApp } from '../support/renderApp';

export const TRIP_ID = 'walk';
const FIX_INTERVAL_MS = 10_000;
const WALKING_STEP_M = 12.5;

export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function openTrip() {
  await pressButton(/Three Lakes Walk/);
}

export async function openDay(dayNumber) {
  await fireEvent.press(await screen.findByLabelText(`Day ${dayNumber}`));
}

export async function openTab(name) {
  await fireEvent.press(await screen.findByRole('tab', { name }));
}

/** Starts on the trip overview. react-native-maps renders its children after `mapReady`. */
export async function openMap(dayNumber) {
  await openDay(dayNumber);
  await openTab('Map');
  await fireEvent(await screen.findByTestId('map'), 'mapReady');
}

export async function startRoute() {
  await pressButton('Start route');
  await pressButton('Got it');
  await screen.findByRole('button', { name: 'Finish' });
}

export function launchWithDownload(conditions = {}) {
  return renderApp({
    async prepareState(app) {
      await downloadTrip(app);
      app.device.phone.setState(conditions);
    },
  });
}

/** Launches the app, and starts a session on day 2. */
export async function launchWithSession() {
  const app = await renderApp();
  await openTrip();
  await openMap(2);
  await startRoute();
  return app;
}

/** Simulates GPS on the track of day 2. Each fix advances the app's clock by 10 s. */
export function createGps({ fakeApi, device }) {
  const fixSource = new RouteFixSource(fakeApi.trips.getTrip(TRIP_ID).tracks[1].geometry);
  let clockOffsetMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + clockOffsetMs);

  async function emitFix(fields) {
    clockOffsetMs += FIX_INTERVAL_MS;
    await act(() =>
      device.phone.emitFixes([{ ele: null, accuracyM: 8, ...fields, t: Date.now() }]),
    );
  }

  function emitRouteFix(distanceM, offsetM = 0) {
    return emitFix(fixSource.createFix(Date.now(), distanceM, offsetM));
  }

  async function walkFromStart(totalM) {
    for (let distanceM = 0; distanceM <= totalM; distanceM += WALKING_STEP_M) {
      await emitRouteFix(distanceM);
    }
  }

  return { emitFix, emitRouteFix, walkFromStart };
}
