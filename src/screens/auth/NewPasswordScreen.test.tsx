import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../tests/acceptance/steps';
import { listRequests } from '../../../tests/support/appData';
import { renderApp } from '../../../tests/support/renderApp';

async function requestCode() {
  const app = await renderApp({ isSignedIn: false });
  await fireEvent.changeText(
    await screen.findByLabelText('Email'),
    app.fakeApi.accounts.traveller.email,
  );
  await pressButton('Forgot password');
  await pressButton('Send code');
  return app;
}

async function submitCode(code) {
  await fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
  await fireEvent.changeText(screen.getByLabelText('New password'), 'a new password');
  await pressButton('Save and sign in');
}

test('the emailed code, pasted with spaces, sets the password and signs in', async () => {
  const { fakeApi } = await requestCode();

  await submitCode(` ${fakeApi.accounts.traveller.resetCode} `);

  expect(await screen.findByText('Three Lakes Walk')).toBeOnTheScreen();
});

test('a refused code is reported, and the new password stays typed', async () => {
  const { fakeApi } = await requestCode();
  fakeApi.faults.addFault({ route: 'confirmPasswordReset', status: 400 });

  await submitCode('123456');

  expect(await screen.findByText('This code is wrong or has expired')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('a new password');
});

test('a failed sign-in after the change returns to the sign-in form', async () => {
  const { fakeApi } = await requestCode();
  fakeApi.faults.addFault({ route: 'login', status: 500 });

  await submitCode(fakeApi.accounts.traveller.resetCode);

  expect(await screen.findByText('Your trip starts here')).toBeOnTheScreen();
});

test('Send a new code makes a second request', async () => {
  const app = await requestCode();

  await pressButton('Send a new code');

  await screen.findByText('A new code is on its way');
  expect(listRequests(app, 'requestPasswordReset')).toHaveLength(2);
});
