import { screen } from '@testing-library/react-native';

import { RouteFixSource } from '../../dev/simulator/RouteFixSource';
import { pressButton } from '../acceptance/steps';
import { renderApp } from './renderApp';

const FIX_INTERVAL_MS = 10_000;
const FIX_SPACING_M = 12.5;

/** Records a session on today's day, launches the app and opens the session's summary. */
export async function renderSummary({ fixCount = 120 } = {}) {
  let sessionId = '';
  const app = await renderApp({
    async prepareState({ device, fakeApi, services }) {
      const fixSource = new RouteFixSource(fakeApi.trips.getTrip('walk').tracks[1].geometry);
      await services.tracking.startSession('walk:day-2');
      const startedAt = Date.now();
      const clock = jest.spyOn(Date, 'now').mockReturnValue(startedAt + fixCount * FIX_INTERVAL_MS);
      await device.phone.emitFixes(
        Array.from({ length: fixCount }, (_, index) =>
          fixSource.createFix(startedAt + (index + 1) * FIX_INTERVAL_MS, index * FIX_SPACING_M, 0),
        ),
      );
      sessionId = (await services.tracking.finishSession())!;
      clock.mockRestore();
    },
  });
  await pressButton(/Today/);
  await openSummary();
  return { ...app, sessionId };
}

/** Starts on the Plan tab of a day with one finished session. */
export async function openSummary() {
  await pressButton(/^Day summary/);
  await screen.findByText('How was today’s route?');
}
