import { createTripTables } from '@/database/migrations/001Trips';
import { createSessionTables } from '@/database/migrations/002Sessions';
import { createRatingTables } from '@/database/migrations/003Ratings';
import { createDownloadTables } from '@/database/migrations/004Downloads';
import type { SqlConnection } from '@/platform/DeviceServices';

// Append only: SQLite's `user_version` holds the number of entries that a phone has applied.
const MIGRATIONS = [
  createTripTables,
  createSessionTables,
  createRatingTables,
  createDownloadTables,
];

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  const pendingMigrations = MIGRATIONS.slice(row?.user_version);
  if (pendingMigrations.length === 0) return;

  await connection.withTransactionAsync(async () => {
    for (const migration of pendingMigrations) await connection.execAsync(migration);
    await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
