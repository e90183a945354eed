import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../tests/acceptance/steps';
import { renderSummary } from '../../../tests/support/renderSummary';

const CAPTION = 'Two passes & a lunch';

async function openShareAndTypeCaption() {
  await pressButton('Share');
  await fireEvent.changeText(await screen.findByLabelText('Caption'), CAPTION);
  await screen.findByText('Draft saved');
}

test('the share sheet receives the image and the edited caption', async () => {
  const { device } = await renderSummary();
  await openShareAndTypeCaption();

  await pressButton('Share');

  await waitFor(() =>
    expect(device.phone.state.shares).toMatchObject([{ kind: 'image', text: CAPTION }]),
  );
});

test('a share sheet that takes no text is complemented by Copy text', async () => {
  const { device } = await renderSummary();
  device.sharing.canShareTextWithImage = false;
  await openShareAndTypeCaption();

  await pressButton('Copy text');

  expect(device.phone.state.copiedTexts).toEqual([CAPTION]);
});

test('the caption is kept as a draft', async () => {
  await renderSummary();
  await openShareAndTypeCaption();

  await pressButton('Back');
  await pressButton('Share');

  expect(await screen.findByLabelText('Caption')).toHaveDisplayValue(CAPTION);
});

test('discarding the draft restores the suggested caption', async () => {
  await renderSummary();
  await openShareAndTypeCaption();

  await pressButton('Discard draft');
  await pressButton('Discard');

  expect(
    await screen.findByDisplayValue('I walked 1.5 km on day 2 of Three Lakes Walk.'),
  ).toBeOnTheScreen();
});

test('a path that stays within 300 m of its ends is not drawn', async () => {
  await renderSummary({ fixCount: 40 });
  await screen.findByLabelText('Your recorded path');

  await pressButton('Share');

  await screen.findByLabelText('Caption');
  expect(screen.queryByLabelText('Your recorded path')).toBeNull();
});
