import accounts from '../../demo/accounts.json';
import { scene } from '../driver/scene';

const LOGIN = /^POST \/auth\/login$/;

scene('sign-in form', async ({ app, api, captureScreen }) => {
  await app.waitForText('Your trip starts here');
  await captureScreen('sign-in');

  await app.pressButton(/^Sign in$/);
  await app.waitForText('Enter your email address');
  await captureScreen('sign-in-validation');

  api.injectFault(LOGIN, 'stall');
  await app.pressButton('Show password');
  await app.submitSignIn();
  await captureScreen('sign-in-busy');
});

scene('sign-in failures', async ({ app, api, captureScreen }) => {
  const failures = [
    { name: 'wrong-credentials', fault: 401, text: 'Email or password is incorrect' },
    { name: 'offline', fault: 'disconnect', text: 'Connect to sign in the first time' },
    { name: 'rate-limit', fault: 429, text: 'Too many attempts' },
    { name: 'timeout', fault: 'stall', text: 'That took too long' },
  ] as const;
  for (const { name, fault, text } of failures) {
    api.injectFault(LOGIN, fault);
    await app.submitSignIn();
    await app.waitForText(text);
    await captureScreen(`sign-in-${name}`);
  }
});

scene('sign-in after expiry', async ({ app, api, page, captureScreen }) => {
  await app.signIn();
  await app.waitForText('Updated just now');
  api.injectFault(/^(GET \/(trips|me)|POST \/auth\/refresh)/, 401);
  await page.reload();
  await app.waitForText('Sign in again');
  await captureScreen('trips-sign-in-expired');

  await app.pressButton(/^Sign in$/);
  await captureScreen('sign-in-after-expiry');
});

scene('password reset', async ({ app, api, page, captureScreen }) => {
  // Scenes share one account, and the server limits how many codes it sends to one.
  await page.route('**/auth/password-reset', (route) => route.fulfill({ status: 202, json: null }));
  await page.getByRole('textbox', { name: 'Email' }).fill(accounts.traveller.email);
  await app.pressButton('Forgot password');
  await captureScreen('reset-address');

  await app.pressButton('Send code');
  await app.waitForText('Check your email');
  await captureScreen('reset-code');

  api.injectFault(/^POST \/auth\/password-reset\/confirm$/, 400);
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill('482913');
  await page.getByRole('textbox', { name: 'New password' }).fill('a new password');
  await app.pressButton('Save and sign in');
  await app.waitForText('This code is wrong or has expired');
  await captureScreen('reset-wrong-code');

  await app.pressButton('Send a new code');
  await app.waitForText('A new code is on its way');
  await captureScreen('reset-code-resent');
});
