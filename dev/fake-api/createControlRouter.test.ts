import axios from 'axios';

import { createTestServices } from '../../tests/support/createTestServices';

let app;
beforeEach(async () => {
  app = await createTestServices();
});
afterEach(() => app.dispose());

function sendControl(method, path, data) {
  const url = `${app.fakeApi.url}/control${path}`;
  return axios({
    method,
    url,
    data,
    adapter: app.device.network.httpAdapter,
    validateStatus: null,
  });
}

it('injects a fault for the given number of requests', async () => {
  await sendControl('post', '/faults', { route: 'getTrip', status: 500, times: 1 });

  await expect(app.services.api.getTrip('walk')).rejects.toMatchObject({ kind: 'server' });
  await expect(app.services.api.getTrip('walk')).resolves.toMatchObject({ id: 'walk' });
});

it('names a misspelt fault field', async () => {
  const response = await sendControl('post', '/faults', { delay: 100 });

  expect(response).toMatchObject({
    status: 400,
    data: { detail: expect.stringContaining('delay') },
  });
});

it('raises the track version in the manifest', async () => {
  await sendControl('post', '/trips/walk/track-version');

  const { dayTracks } = await app.services.api.getPackageManifest('walk');
  expect(dayTracks.map((dayTrack) => dayTrack.trackVersion)).toEqual([2, 2, 2]);
});
