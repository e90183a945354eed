import { onlineManager } from '@tanstack/react-query';
import { act, cleanup, renderHook, waitFor } from '@testing-library/react-native';

import { useRating } from '@/hooks/useRating';
import { ServicesProvider } from '@/hooks/useServices';
import { useTrips } from '@/hooks/useTrips';
import { saveRating } from '@/services/ratings';

import { recordSession } from '../../tests/support/appData';
import { createTestServices } from '../../tests/support/createTestServices';

let app;
beforeEach(async () => {
  app = await createTestServices();
});
afterEach(async () => {
  await cleanup();
  onlineManager.setOnline(true);
  await app.dispose();
});

/** Returns a function that waits until the hook's data matches its argument. */
async function renderQuery(useQueryResult) {
  const { result } = await renderHook(() => useQueryResult().data, {
    wrapper: ({ children }) => (
      <ServicesProvider services={app.services}>{children}</ServicesProvider>
    ),
  });
  return (expected) =>
    waitFor(() => expect(result.current).toMatchObject(expected), { timeout: 20_000 });
}

it('reads the stored trips while the phone is offline', async () => {
  onlineManager.setOnline(false);

  const expectData = await renderQuery(useTrips);

  await expectData([{ id: 'walk' }]);
});

it('shows the result of a sync', async () => {
  const expectData = await renderQuery(useTrips);
  app.fakeApi.trips.updateTrip('walk', (trip) => (trip.title = 'Four Lakes Walk'));

  await act(() => app.services.sync.syncNow());

  await expectData([{ title: 'Four Lakes Walk' }]);
});

it('shows that a rating has been synced', async () => {
  const id = await recordSession(app);
  const useSessionRating = () => useRating(id);
  const expectData = await renderQuery(useSessionRating);

  await act(() => saveRating(app.services, { id }, { stars: 4, comment: '' }));

  await expectData({ stars: 4, syncState: 'synced' });
});

it("does not show the previous account's cached trips", async () => {
  const expectData = await renderQuery(useTrips);
  await expectData([{ id: 'walk' }]);
  app.fakeApi.faults.addFault({ route: 'listTrips', status: 500 });

  await act(() => app.signIn(app.fakeApi.accounts.empty));

  await expectData([]);
});
