import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { join } from 'node:path';
import { prepareDatabase } from '@/core/db/prepare';
import type { Database } from '@/core/ports';

export interface OpenDatabase {
  db: Database;
  close(): void;
}

export async function openDatabase(home: string): Promise<OpenDatabase> {
  const sqlite = new Sqlite(join(home, 'library.db'));
  const db = drizzle(sqlite);
  try {
    await prepareDatabase(db);
  } catch (error) {
    sqlite.close();
    throw error;
  }
  return { db, close: () => void sqlite.close() };
}
