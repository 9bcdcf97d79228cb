import { getTableName, is, notInArray, sql } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { KEPT_AFTER_ERASING } from '../billing/access';
import * as schema from '../db/schema';
import type { Host } from '../ports';
import type { Store } from '../store';

/** Leaves this device as after a fresh install, but for the trial's start and the entitlement. */
export async function eraseLibrary(store: Store, host: Host): Promise<void> {
  const { db } = store;
  for (const { id, removable } of db.select().from(schema.calendars).all()) {
    if (removable) await host.calendars.sources?.remove(id);
  }
  const shown = db.select().from(schema.notifications).all();
  store.transact(() => {
    for (const table of Object.values(schema)) {
      if (is(table, SQLiteTable) && getTableName(table) !== 'device_values') db.delete(table).run();
    }
    db.delete(schema.deviceValues)
      .where(notInArray(schema.deviceValues.key, KEPT_AFTER_ERASING))
      .run();
    db.run(sql`insert into search_index (search_index) values ('delete-all')`);
    for (const topic of ['meetings', 'notes', 'todos', 'calendars', 'settings'] as const) {
      store.changed(topic);
    }
  });
  // Otherwise the text would still lie in free pages and the write-ahead log.
  db.run(sql`vacuum`);
  db.values(sql`pragma wal_checkpoint(truncate)`);
  await Promise.all(['attachments', 'staging', 'outbox'].map((name) => host.files.remove(name)));
  await host.notifier?.withdraw(shown.map(({ id }) => id));
}
