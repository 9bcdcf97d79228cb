import { getTableColumns, sql, type Placeholder } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from '../ports';

export const param = sql.placeholder;

/** Prepares a query on first use and keeps it: building one costs more than running it. */
export function prepared<Query>(build: (db: Database) => { prepare(): Query }) {
  const cache = new WeakMap<Database, Query>();
  return ({ db }: { db: Database }): Query => {
    const query = cache.get(db) ?? build(db).prepare();
    cache.set(db, query);
    return query;
  };
}

/** Writes a whole row, in place of any that has its key. */
export function upsert<Table extends SQLiteTable>(table: Table, key: SQLiteColumn[]) {
  const query = prepared((db) => {
    const names = Object.keys(getTableColumns(table));
    const values: Record<string, Placeholder> = Object.fromEntries(
      names.map((name) => [name, param(name)]),
    );
    const changing = names.filter((name) => !key.some((column) => column.name === name));
    const set = Object.fromEntries(changing.map((name) => [name, sql.raw(`excluded."${name}"`)]));
    return db.insert<SQLiteTable>(table).values(values).onConflictDoUpdate({ target: key, set });
  });
  return (store: { db: Database }, row: Table['$inferSelect']): void => void query(store).run(row);
}

/** Matches a JSON array given as one parameter, so that one statement serves any number. */
export const inList = (column: SQLiteColumn, list: Placeholder) =>
  sql`${column} in (select value from json_each(${list}))`;
