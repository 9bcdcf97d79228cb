import { sql } from 'drizzle-orm';
import { openDatabaseSync } from 'expo-sqlite';
import { sqlite } from '../../e2e/phone/stand-ins/sqlite';
import { drizzleOver } from './drizzle';

test('no statement stays open after a partial read or a failure', () => {
  const db = drizzleOver(openDatabaseSync('test.db', { useNewConnection: true }));
  db.run(sql`create table numbers (n integer primary key)`);
  db.transaction((tx) => {
    expect(tx.get(sql`insert into numbers values (1), (2) returning n`)).toEqual({ n: 1 });
  });
  expect(() => db.run(sql`insert into numbers values (1)`)).toThrow();

  expect(db.values(sql`select n from numbers`)).toEqual([[1], [2]]);
  expect(db.get(sql`select n from numbers where n = ${3}`)).toBeUndefined();
  expect(sqlite.unfinalized).toBe(0);
});
