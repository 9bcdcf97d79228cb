import { drizzle } from 'drizzle-orm/expo-sqlite';
import type {
  SQLiteBindParams,
  SQLiteDatabase,
  SQLiteExecuteSyncResult,
  SQLiteStatement,
} from 'expo-sqlite';
import type { Database } from '@/core/ports';

/**
 * Drizzle's driver never finalizes a statement, and leaves some half read. Those leak, pin the
 * write-ahead log and make COMMIT fail. So here a statement lives for one execution, read to its end.
 */
export function drizzleOver(connection: SQLiteDatabase): Database {
  function execute(
    sql: string,
    run: (statement: SQLiteStatement) => SQLiteExecuteSyncResult<unknown>,
  ) {
    const statement = connection.prepareSync(sql);
    try {
      const result = run(statement);
      const rows = result.getAllSync();
      return {
        changes: result.changes,
        lastInsertRowId: result.lastInsertRowId,
        getAllSync: () => rows,
        // Undefined for no row, as on desktop, where expo-sqlite would give null.
        getFirstSync: () => rows[0],
      };
    } finally {
      statement.finalizeSync();
    }
  }

  const client = {
    prepareSync: (sql: string) => ({
      executeSync: (params: SQLiteBindParams) =>
        execute(sql, (statement) => statement.executeSync(params)),
      executeForRawResultSync: (params: SQLiteBindParams) =>
        execute(sql, (statement) => statement.executeForRawResultSync(params)),
    }),
  };
  return drizzle(client as unknown as SQLiteDatabase);
}
