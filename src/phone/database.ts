import { openDatabaseSync } from 'expo-sqlite';
import { prepareDatabase } from '@/core/db/prepare';
import type { Database } from '@/core/ports';
import { drizzleOver } from './drizzle';

export async function openDatabase(): Promise<Database> {
  // A connection cached from before Android restarted the JavaScript runtime is unusable.
  const connection = openDatabaseSync('library.db', { useNewConnection: true });
  try {
    const db = drizzleOver(connection);
    await prepareDatabase(db);
    return db;
  } catch (error) {
    connection.closeSync();
    throw error;
  }
}
