import { webcrypto } from 'node:crypto';

import { digest } from 'expo-crypto';
import { File } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';

import { files } from '@/platform/expo/files';
import { DiskFullError, HttpStatusError } from '@/platform/fileErrors';

// expo-file-system runs on the in-memory file system that it ships for Jest.
jest.mock('expo-crypto');

const PART_URL = 'http://127.0.0.1/part';
const BYTES = Uint8Array.of(97, 98, 99);

function downloadPart(options = {}) {
  const { signal } = new AbortController();
  return files.downloadFile(PART_URL, 'temporary/part', {
    headers: {},
    signal,
    onProgress: jest.fn(),
    ...options,
  });
}

test('writeBytes creates the parent directories', async () => {
  await files.writeBytes('tiles/15/1/2', BYTES);
  expect(await files.readBytes('tiles/15/1/2')).toEqual(BYTES);
});

test('moveFile moves a file into a new directory', async () => {
  await files.writeBytes('source', BYTES);
  await files.moveFile('source', 'images/destination');
  expect([await files.hasFile('source'), await files.hasFile('images/destination')]).toEqual([
    false,
    true,
  ]);
});

test('hashFile returns the hexadecimal SHA-256', async () => {
  digest.mockImplementation((algorithm, bytes) => webcrypto.subtle.digest(algorithm, bytes));
  await files.writeBytes('abc', BYTES);
  expect(await files.hashFile('abc')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('deletePath deletes asynchronously inside the documents directory', async () => {
  await files.deletePath('trips/walk');
  expect(deleteAsync).toHaveBeenCalledWith('file:///mock/document/trips/walk', {
    idempotent: true,
  });
});

describe('downloadFile', () => {
  const downloadFileAsync = jest.spyOn(File, 'downloadFileAsync');

  test('passes the headers and the signal, and overwrites a partial file', async () => {
    const options = {
      headers: { Authorization: 'Bearer token' },
      signal: new AbortController().signal,
    };
    await downloadPart(options);
    expect(downloadFileAsync).toHaveBeenLastCalledWith(
      PART_URL,
      expect.any(File),
      expect.objectContaining({ ...options, idempotent: true }),
    );
  });

  test('reports the received bytes', async () => {
    const onProgress = jest.fn();
    await downloadPart({ onProgress });
    expect(onProgress).toHaveBeenLastCalledWith((await files.readBytes('temporary/part')).length);
  });

  test.each([
    ['Unable to download a file: response has status: 401', 401],
    ['Unable to download a file: response has status 500', 500],
  ])('converts "%s" to HttpStatusError', async (message, status) => {
    downloadFileAsync.mockRejectedValueOnce(new Error(message));
    await expect(downloadPart()).rejects.toThrow(new HttpStatusError(status));
  });

  test.each([
    'java.io.IOException: write failed: ENOSPC (No space left on device)',
    'The file “part” couldn’t be saved because there isn’t enough space.',
    'You can’t save the file “part” because the volume “User” is out of space.',
  ])('converts "%s" to DiskFullError', async (message) => {
    downloadFileAsync.mockRejectedValueOnce(new Error(message));
    await expect(downloadPart()).rejects.toThrow(DiskFullError);
  });

  test('rejects with any other error unchanged', async () => {
    const error = new Error('Unable to resolve host');
    downloadFileAsync.mockRejectedValueOnce(error);
    await expect(downloadPart()).rejects.toBe(error);
  });
});
