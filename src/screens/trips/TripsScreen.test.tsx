import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../tests/acceptance/steps';
import { renderApp } from '../../../tests/support/renderApp';

async function signInWithFault(fault) {
  const app = await renderApp({ isSignedIn: false });
  const { email, password } = app.fakeApi.accounts.traveller;
  app.fakeApi.faults.addFault({ route: 'listTrips', ...fault });
  await screen.findByLabelText('Email');
  await act(() => app.services.auth.signIn(email, password));
  return app;
}

test('the first sync shows a skeleton, not the empty state', async () => {
  await signInWithFault({ isStalled: true });

  expect(await screen.findByRole('progressbar', { name: 'Loading trips' })).toBeOnTheScreen();
  expect(screen.queryByText('No trips on this account yet')).toBeNull();
});

test('a failed first sync shows an error, not the empty state', async () => {
  await signInWithFault({ status: 500 });

  expect(await screen.findByText('We couldn’t load your trips')).toBeOnTheScreen();
  expect(screen.queryByText('No trips on this account yet')).toBeNull();
});

test('cached trips stay visible offline', async () => {
  await renderApp({
    prepareState: async ({ device }) => device.phone.setState({ isAirplaneMode: true }),
  });

  expect(await screen.findByText('You’re offline. We’ll check again later.')).toBeOnTheScreen();
  expect(await screen.findByText('Three Lakes Walk')).toBeOnTheScreen();
});

test('one tap opens the plan of today’s day', async () => {
  await renderApp();

  await pressButton(/Today/);

  expect(await screen.findByRole('heading', { name: 'Belmont to Corvo' })).toBeOnTheScreen();
});

test('one tap returns to the map of the active route', async () => {
  const { services } = await renderApp();
  await screen.findByText('Three Lakes Walk');
  await act(() => services.tracking.startSession('walk:day-1'));

  await pressButton(/Route in progress/);

  expect(await screen.findByRole('button', { name: 'Finish' })).toBeOnTheScreen();
});
