import { createDatabase } from '@/database/Database';
import { getTripListEtag, setTripListEtag } from '@/database/tripQueries';

import { createTestDevice } from '../../tests/support/createTestDevice';

let device;
let database;
beforeEach(() => {
  device = createTestDevice();
  database = createDatabase(() => device.openDatabase());
});
afterEach(() => device.dispose());

const readEtag = (userId) => database.read((connection) => getTripListEtag(connection, userId));
const writeEtag = (userId) =>
  database.write((connection) => setTripListEtag(connection, userId, 'etag'));

function writeEtagAndFail(userId) {
  return database.write(async (connection) => {
    await setTripListEtag(connection, userId, 'etag');
    throw new Error('Task failed');
  });
}

it('rolls back a write whose task rejects', async () => {
  await expect(writeEtagAndFail('first')).rejects.toThrow('Task failed');

  expect(await readEtag('first')).toBeNull();
});

it('commits a write that overlaps a failing one', async () => {
  await Promise.allSettled([writeEtagAndFail('first'), writeEtag('second')]);

  expect(await readEtag('second')).toBe('etag');
});

it('opens one connection for concurrent first tasks', async () => {
  const openDatabase = jest.spyOn(device, 'openDatabase');

  await Promise.all([readEtag('first'), writeEtag('second')]);

  expect(openDatabase).toHaveBeenCalledTimes(1);
});

it('tries to open the database again after a failure', async () => {
  jest.spyOn(device, 'openDatabase').mockRejectedValueOnce(new Error('Locked'));
  await expect(writeEtag('first')).rejects.toThrow('Locked');

  await writeEtag('first');

  expect(await readEtag('first')).toBe('etag');
});
