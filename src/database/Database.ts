import { Mutex } from 'async-mutex';

import { migrateDatabase } from '@/database/migrateDatabase';
import type { SqlConnection } from '@/platform/DeviceServices';

type DatabaseTask<Result> = (connection: SqlConnection) => Promise<Result>;

/**
 * One connection whose tasks run one at a time, because an expo-sqlite transaction absorbs every
 * statement that runs while it is open. A task that awaits another `read` or `write` deadlocks.
 */
export interface Database {
  read<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Runs the task in a transaction, which is rolled back if the task rejects. */
  write<Result>(task: DatabaseTask<Result>): Promise<Result>;
}

const CONNECTION_SETTINGS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
`;

/** The first task opens and migrates the database. If that fails, the next task tries again. */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const mutex = new Mutex();
  let migratedConnection: SqlConnection | undefined;

  async function openMigratedConnection(): Promise<SqlConnection> {
    const connection = await openConnection();
    await connection.execAsync(CONNECTION_SETTINGS);
    await migrateDatabase(connection);
    return connection;
  }

  function read<Result>(task: DatabaseTask<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      migratedConnection ??= await openMigratedConnection();
      return task(migratedConnection);
    });
  }

  function write<Result>(task: DatabaseTask<Result>): Promise<Result> {
    return read(async (connection) => {
      let result!: Result;
      await connection.withTransactionAsync(async () => {
        result = await task(connection);
      });
      return result;
    });
  }

  return { read, write };
}
