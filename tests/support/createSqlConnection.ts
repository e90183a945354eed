import type { Database } from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '@/platform/DeviceServices';

/** expo-sqlite's interface over better-sqlite3, with the same transaction statements. */
export function createSqlConnection(database: Database): SqlConnection {
  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    runAsync: async (sql, parameters) => database.prepare(sql).run(...parameters),
    getFirstAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      database.prepare<SqlValue[], Row>(sql).get(...parameters) ?? null,
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      database.prepare<SqlValue[], Row>(sql).all(...parameters),
    async withTransactionAsync(task) {
      try {
        database.exec('BEGIN');
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
