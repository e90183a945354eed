import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { clear, del, delMany, get, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from '@/platform/DeviceServices';
import { hashBytes } from '@/platform/expo/hashBytes';

import type { FileStore } from '../../simulator/createSimulatedFiles';

const DATABASE_NAME = 'daymark-preview.db';

let database: SQLiteDatabase | undefined;

export async function openBrowserDatabase(): Promise<SQLiteDatabase> {
  database = await openDatabaseAsync(DATABASE_NAME);
  return database;
}

export function createBrowserStorage(namespace: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(`${namespace}.${key}`),
    setItem: async (key, value) => localStorage.setItem(`${namespace}.${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${namespace}.${key}`),
  };
}

export async function findFile(path: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
  return get(path);
}

async function readBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await findFile(path);
  if (!bytes) {
    throw new Error(`No file at path ${path}`);
  }
  return bytes;
}

/** Files as IndexedDB records, keyed by path. */
export const browserFileStore: FileStore = {
  readBytes,
  writeBytes: (path, bytes) => set(path, bytes),
  hashFile: async (path) => hashBytes(await readBytes(path)),
  async moveFile(sourcePath, destinationPath) {
    await set(destinationPath, await readBytes(sourcePath));
    await del(sourcePath);
  },
  hasFile: async (path) => (await findFile(path)) !== undefined,
  async deletePath(path) {
    const paths = await keys<string>();
    await delMany(paths.filter((key) => key === path || key.startsWith(`${path}/`)));
  },
  getUri: async (path) => URL.createObjectURL(new Blob([await readBytes(path)])),
};

export async function eraseBrowserStorage(): Promise<void> {
  await database?.closeAsync();
  await deleteDatabaseAsync(DATABASE_NAME);
  await clear();
  localStorage.clear();
}
