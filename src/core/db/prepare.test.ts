import Sqlite from 'better-sqlite3';
import { openTestCore } from '@test/core';
import { is, sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { getTableConfig, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { expect, test, vi } from 'vitest';
import { formatVersionOf, MIGRATIONS, prepareDatabase } from './prepare';
import * as schema from './schema';

async function migrated() {
  const db = drizzle(new Sqlite(':memory:'));
  await prepareDatabase(db);
  return db;
}

test('the migrations build exactly the columns and indexes that the schema declares', async () => {
  const { $client: sqlite } = await migrated();
  for (const table of Object.values(schema).filter((value) => is(value, SQLiteTable))) {
    const { name, columns, indexes } = getTableConfig(table);
    const built = sqlite.pragma(`table_info(${name})`).map((c) => [c.name, c.type.toLowerCase()]);
    expect(built).toEqual(columns.map((column) => [column.name, column.getSQLType()]));
    expect(sqlite.pragma(`index_list(${name})`).map((index) => index.name)).toEqual(
      expect.arrayContaining(indexes.map(({ config }) => config.name)),
    );
  }
});

test('a library is opened durably', async () => {
  const { db } = (await openTestCore()).store;
  expect(db.get(sql`select * from pragma_journal_mode, pragma_synchronous`)).toEqual({
    journal_mode: 'wal',
    synchronous: 2,
  });
});

test('a migration that fails halfway leaves the library as it was', async () => {
  const db = await migrated();
  const beforeMigration = vi.fn();
  const migrations = [...MIGRATIONS, ['drop table notes', 'not sql']];
  await expect(prepareDatabase(db, { migrations, beforeMigration })).rejects.toThrow();
  expect(beforeMigration).toHaveBeenCalledWith(MIGRATIONS.length);
  expect([formatVersionOf(db), db.select().from(schema.notes).all()]).toEqual([
    MIGRATIONS.length,
    [],
  ]);
});

test('a library from a newer version is refused', async () => {
  const refusal = prepareDatabase(await migrated(), { migrations: [] });
  await expect(refusal).rejects.toMatchObject({ code: 'newer-version' });
});
