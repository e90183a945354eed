import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../tests/acceptance/steps';
import { listRequests } from '../../../tests/support/appData';
import { renderApp } from '../../../tests/support/renderApp';

async function submitSignIn({ email, password }) {
  await fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}

async function openSignInAfterExpiry() {
  const app = await renderApp({
    prepareState: async ({ fakeApi }) => fakeApi.accounts.expireSignIns(),
  });
  await pressButton('Sign in');
  return app;
}

describe('first sign-in', () => {
  test('a malformed address is refused without a request', async () => {
    const app = await renderApp({ isSignedIn: false });

    await submitSignIn({ email: 'traveller.example.com', password: 'password' });

    expect(await screen.findByText('Enter an address like name@example.com')).toBeOnTheScreen();
    expect(listRequests(app, 'login')).toEqual([]);
  });

  test('spaces around the address are ignored', async () => {
    const { fakeApi } = await renderApp({ isSignedIn: false });
    const { email, password } = fakeApi.accounts.traveller;

    await submitSignIn({ email: ` ${email} `, password });

    expect(await screen.findByText('Three Lakes Walk')).toBeOnTheScreen();
  });

  test.each([
    [401, 'Email or password is incorrect'],
    [429, 'Too many attempts. Wait a few minutes and try again.'],
    [500, 'Something went wrong on our side. Try again in a moment.'],
  ])('status %d shows "%s"', async (status, expectedMessage) => {
    const { fakeApi } = await renderApp({ isSignedIn: false });
    fakeApi.faults.addFault({ route: 'login', status });

    await submitSignIn(fakeApi.accounts.traveller);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('without a connection it asks for one', async () => {
    const { fakeApi } = await renderApp({ isSignedIn: false, phone: { isAirplaneMode: true } });

    await submitSignIn(fakeApi.accounts.traveller);

    expect(await screen.findByRole('alert')).toHaveTextContent('Connect to sign in the first time');
  });

  test('Show password reveals the password', async () => {
    await renderApp({ isSignedIn: false });

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('sign-in after expiry', () => {
  test('Back returns to the cached trips', async () => {
    await openSignInAfterExpiry();

    await pressButton('Back');

    expect(await screen.findByText('Three Lakes Walk')).toBeOnTheScreen();
  });

  test('signing in returns to the trips without the expiry notice', async () => {
    const { fakeApi } = await openSignInAfterExpiry();

    await submitSignIn(fakeApi.accounts.traveller);

    await screen.findByText('Three Lakes Walk');
    expect(screen.queryByText(/Sign in again/)).toBeNull();
  });

  test('another account sees its own trips', async () => {
    const { fakeApi } = await openSignInAfterExpiry();

    await submitSignIn(fakeApi.accounts.empty);

    expect(await screen.findByText('No trips on this account yet')).toBeOnTheScreen();
  });
});
