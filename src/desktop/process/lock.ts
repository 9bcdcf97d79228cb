import { join } from 'node:path';
import Sqlite from 'better-sqlite3';

export type Release = () => void;

/** A connection that is garbage collected lets go of its lock. */
const held = new Set<Sqlite.Database>();

/**
 * Makes this process the only one with the data folder open, or returns null. SQLite takes the
 * system's own file lock, which ends with its holder, so a killed process leaves nothing stale.
 */
export function tryLock(home: string): Release | null {
  const lock = new Sqlite(join(home, 'process.lock'), { timeout: 0 });
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    if (error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY') return null;
    throw error;
  }
  held.add(lock);
  return () => {
    held.delete(lock);
    lock.close();
  };
}
