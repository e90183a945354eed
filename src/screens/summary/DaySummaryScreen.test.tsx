import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../tests/acceptance/steps';
import { readRating } from '../../../tests/support/appData';
import { openSummary, renderSummary } from '../../../tests/support/renderSummary';

function selectStars(count) {
  return fireEvent.press(screen.getByRole('radio', { name: `${count} stars` }));
}

function typeComment(comment) {
  return fireEvent.changeText(screen.getByLabelText('Comment (optional)'), comment);
}

async function leaveSummary(label = 'Done') {
  await pressButton(label);
  await screen.findByRole('tab', { name: 'Plan' });
}

test('Done without stars stores no rating', async () => {
  const app = await renderSummary();

  await leaveSummary();

  expect(await readRating(app, app.sessionId)).toBeNull();
});

test('a rating can be edited later', async () => {
  const app = await renderSummary();
  await selectStars(2);
  await typeComment('Steep after lunch');
  await leaveSummary();
  await openSummary();

  await selectStars(5);
  await leaveSummary();

  expect(await readRating(app, app.sessionId)).toMatchObject({
    stars: 5,
    comment: 'Steep after lunch',
  });
});

test('the counter follows the comment', async () => {
  await renderSummary();

  await typeComment('Lovely');

  expect(screen.getByText('6/500')).toBeOnTheScreen();
});

test('Done with a comment and no stars asks for stars and keeps the comment', async () => {
  await renderSummary();
  await typeComment('Lovely');

  await pressButton('Done');
  await pressButton('Add stars');

  expect(await screen.findByLabelText('Comment (optional)')).toHaveDisplayValue('Lovely');
});

test('a comment without stars can be discarded', async () => {
  const app = await renderSummary();
  await typeComment('Lovely');
  await pressButton('Done');

  await leaveSummary('Discard comment');

  expect(await readRating(app, app.sessionId)).toBeNull();
});

test('a failed save keeps the rating on the screen', async () => {
  const { services } = await renderSummary();
  await selectStars(4);
  jest.spyOn(services.database, 'write').mockRejectedValue(new Error('database or disk is full'));

  await pressButton('Done');
  await pressButton('Keep editing');

  expect(await screen.findByRole('radio', { name: '4 stars' })).toBeChecked();
});

test('backgrounding the app saves the rating', async () => {
  const app = await renderSummary();
  await selectStars(3);

  await act(() => app.device.phone.setState({ isForeground: false }));

  await waitFor(async () =>
    expect(await readRating(app, app.sessionId)).toMatchObject({ stars: 3 }),
  );
});

test('the GPX export shares every recorded point', async () => {
  const { device } = await renderSummary({ fixCount: 40 });

  await pressButton('Export recording as GPX');

  await waitFor(() => expect(device.phone.state.shares).toHaveLength(1));
  expect(device.phone.state.shares[0].content.match(/<trkpt /g)).toHaveLength(40);
});

test('a session without points explains the missing path', async () => {
  await renderSummary({ fixCount: 0 });

  expect(screen.getByText(/No GPS positions were recorded/)).toBeOnTheScreen();
});
