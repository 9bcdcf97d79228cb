import { sql } from 'drizzle-orm';
import { AppError } from '../errors';
import type { Database } from '../ports';
import { initial } from './migrations/0001-initial';
import { inTransaction } from './transaction';

/** A released migration never changes. A database's format version is how many it has had. */
export const MIGRATIONS: readonly (readonly string[])[] = [initial];

const pragma = (db: Database, text: string) => db.values<[number]>(sql.raw(`pragma ${text}`));

export const formatVersionOf = (db: Database): number => pragma(db, 'user_version')[0]?.[0] ?? 0;

interface Options {
  /** Runs before an existing library is migrated, to keep a copy of it. */
  beforeMigration?(fromVersion: number): Promise<void>;
  migrations?: typeof MIGRATIONS;
}

/** Makes a newly opened connection durable and brings its library up to date. */
export async function prepareDatabase(
  db: Database,
  { beforeMigration, migrations = MIGRATIONS }: Options = {},
): Promise<void> {
  pragma(db, 'busy_timeout = 10000');
  const version = formatVersionOf(db);
  if (version > migrations.length) {
    throw new AppError(
      'newer-version',
      'These notes were saved by a newer version of Meeting Notes. Update the app to open them; nothing has been changed.',
    );
  }
  pragma(db, 'journal_mode = wal');
  pragma(db, 'journal_size_limit = 8000000');
  pragma(db, 'secure_delete = fast');
  db.run(sql`pragma synchronous = full`);
  // Apple's fsync does not flush the drive's own cache.
  db.run(sql`pragma fullfsync = on`);
  if (version === migrations.length) return;

  if (version > 0) await beforeMigration?.(version);
  inTransaction(db, () => {
    // Read again under the lock, since another process may have migrated meanwhile.
    for (const statement of migrations.slice(formatVersionOf(db)).flat()) {
      db.run(sql.raw(statement));
    }
    db.run(sql.raw(`pragma user_version = ${migrations.length}`));
  });
}
