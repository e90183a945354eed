import { screen } from '@testing-library/react-native';

import * as formatUnits from '@/utils/formatUnits';

import { pressButton } from '../tests/acceptance/steps';
import { renderApp } from '../tests/support/renderApp';

const RENDER_ERROR = new Error('Injected render error');

function renderWithSession() {
  return renderApp({
    prepareState: ({ services }) => services.tracking.startSession('walk:day-2'),
  });
}

afterEach(() => jest.restoreAllMocks());

test('a launch during a session opens the Map tab', async () => {
  await renderWithSession();

  expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
});

describe('a render error on the map', () => {
  let failingFormatter;

  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation();
    failingFormatter = jest.spyOn(formatUnits, 'getDistanceParts').mockImplementation(() => {
      throw RENDER_ERROR;
    });
  });

  test('leaves tracking running', async () => {
    const { device } = await renderWithSession();

    expect(await screen.findByText('Your route is still being recorded.')).toBeOnTheScreen();
    expect(device.phone.state.isTracking).toBe(true);
  });

  test('is reported', async () => {
    const { device } = await renderWithSession();

    await screen.findByText('Something went wrong');
    expect(device.phone.state.reportedErrors).toContain(RENDER_ERROR);
  });

  test('ends with Try again once its cause is gone', async () => {
    await renderWithSession();
    await screen.findByText('Something went wrong');
    failingFormatter.mockRestore();

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Finish' })).toBeOnTheScreen();
  });

  test('does not block the trip list', async () => {
    await renderWithSession();

    await pressButton('Go to Trips');

    expect(await screen.findByText('Three Lakes Walk')).toBeOnTheScreen();
  });
});
