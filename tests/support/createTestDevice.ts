import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { getAdapter } from 'axios';
import SqliteDatabase from 'better-sqlite3';
import { WebSocket as NodeWebSocket } from 'ws';

import type { DeviceServices, KeyValueStorage } from '@/platform/DeviceServices';
import type { MapComponents } from '@/platform/MapComponents';

import type { Transport } from '../../dev/simulator/createSimulatedNetwork';
import { createSimulatedServices } from '../../dev/simulator/createSimulatedServices';
import { GRANTED_PERMISSIONS, type PhoneConditions } from '../../dev/simulator/PhoneState';
import { SimulatedPhone } from '../../dev/simulator/SimulatedPhone';
import { createNodeFileStore } from './createNodeFileStore';
import { createSqlConnection } from './createSqlConnection';

export interface TestDevice extends DeviceServices {
  /** Sets conditions, emits fixes, and records what the app showed, shared and opened. */
  phone: SimulatedPhone;
  /** The absolute path of the file service's root. */
  documentsDirectory: string;
  /** Closes the database and deletes every file. */
  dispose(): void;
}

const HEADLESS_MAP: MapComponents = {
  View: () => null,
  Line: () => null,
  Marker: () => null,
  Circle: () => null,
  Preloader: () => null,
};

const nodeTransport: Transport = {
  httpAdapter: (config) => getAdapter('http')({ ...config, proxy: false }),
  openSocket(url) {
    const socket = new NodeWebSocket(url);
    // Node throws on an error event without a listener, which a phone's WebSocket does not.
    socket.on('error', () => {});
    return socket as unknown as WebSocket;
  },
};

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/**
 * A phone on real SQLite, real files and real HTTP, with every permission granted unless
 * `conditions` says otherwise. Passing it to a second `createAppServices` is a process restart.
 */
export function createTestDevice(conditions: Partial<PhoneConditions> = {}): TestDevice {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'daymark-device-'));
  const documentsDirectory = join(rootDirectory, 'documents');
  const phone = new SimulatedPhone({ ...GRANTED_PERMISSIONS, ...conditions });
  const databases: SqliteDatabase.Database[] = [];

  const services = createSimulatedServices(phone, {
    transport: nodeTransport,
    fileStore: createNodeFileStore(documentsDirectory),
    secureStorage: createMemoryStorage(),
    stateStorage: createMemoryStorage(),
    async openDatabase() {
      const database = new SqliteDatabase(join(rootDirectory, 'daymark.db'));
      databases.push(database);
      return createSqlConnection(database);
    },
    captureView: async () => 'file:///cache/capture.png',
    createUuid: randomUUID,
    map: HEADLESS_MAP,
  });

  return {
    ...services,
    phone,
    documentsDirectory,
    dispose() {
      databases.forEach((database) => database.close());
      rmSync(rootDirectory, { recursive: true, force: true });
    },
  };
}
