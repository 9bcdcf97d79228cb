import { sql } from 'drizzle-orm';
import { explainFullDisk } from '../errors';
import type { Database } from '../ports';

export function inTransaction<Result>(db: Database, work: () => Result): Result {
  try {
    db.run(sql`begin immediate`);
    const result = work();
    db.run(sql`commit`);
    return result;
  } catch (error) {
    try {
      db.run(sql`rollback`);
    } catch {
      // SQLite has already rolled back after a full disk, and the first error names the cause.
    }
    throw explainFullDisk(error);
  }
}
