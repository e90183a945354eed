import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { openTrip, pressButton } from '../../../tests/acceptance/steps';
import { recordSession } from '../../../tests/support/appData';
import { downloadTrip, listDownloadedFiles } from '../../../tests/support/downloadHelpers';
import { renderApp } from '../../../tests/support/renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

async function renderOverview(options?) {
  const app = await renderApp(options);
  await openTrip();
  await screen.findByText('Day by day');
  return app;
}

async function startStalledDownload() {
  const { fakeApi } = await renderOverview();
  fakeApi.faults.addFault({ route: 'getPackagePart', isStalled: true });
  await pressButton('Download for offline');
  await screen.findByText('Downloading · 0%');
}

describe('download card', () => {
  test.each([
    ['building', 'Preparing your map'],
    ['failed', 'Map not ready'],
  ])('a %s package shows "%s" and no download button', async (state, expectedTitle) => {
    await renderOverview({
      prepareState: async ({ fakeApi }) => fakeApi.trips.setPackageState('walk', state),
    });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByText('Download for offline')).toBeNull();
  });

  test('Try again completes a download that lacked storage', async () => {
    const { device } = await renderOverview({ phone: { freeBytes: 1000 } });
    await pressButton('Download for offline');
    await screen.findByText('Not enough storage');
    device.phone.setState({ freeBytes: 1e9 });

    await pressButton('Try again');

    expect(await screen.findByText('Download complete')).toBeOnTheScreen();
  });

  test('a running download keeps the screen awake', async () => {
    jest.mocked(useKeepAwake).mockClear();

    await startStalledDownload();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  test('a running download mounts a hidden map, on Android only', async () => {
    await startStalledDownload();

    const maps = screen.queryAllByTestId('map-preloader', { includeHiddenElements: true });
    expect(maps).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  });

  test('Cancel offers the download again', async () => {
    await startStalledDownload();

    await pressButton('Cancel download');

    expect(await screen.findByText('Download for offline')).toBeOnTheScreen();
  });

  test('Remove download deletes the files after a confirmation', async () => {
    const app = await renderOverview({ prepareState: downloadTrip });
    await pressButton('Remove download');
    await screen.findByText('Remove this download?');

    await pressButton('Remove download');

    await screen.findByText('Download for offline');
    expect(listDownloadedFiles(app)).toEqual([]);
  });
});

test('a recorded day is marked as done', async () => {
  await renderOverview({ prepareState: recordSession });

  expect(await screen.findByRole('button', { name: /Done/ })).toHaveTextContent(/Arven to Belmont/);
});

test('a cancelled booking keeps its recorded day', async () => {
  const { fakeApi, services } = await renderOverview({ prepareState: recordSession });

  fakeApi.trips.deleteTrip('walk');
  await act(() => services.sync.syncNow());

  expect(await screen.findByText(/This booking was cancelled/)).toBeOnTheScreen();
  expect(screen.getByText('Arven to Belmont')).toBeOnTheScreen();
});

test('a trip that is deleted while open says so', async () => {
  const { fakeApi, services } = await renderOverview();

  fakeApi.trips.deleteTrip('walk');
  await act(() => services.sync.syncNow());

  expect(await screen.findByText('This trip is no longer here')).toBeOnTheScreen();
});
