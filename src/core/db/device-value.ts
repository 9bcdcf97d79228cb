import { eq } from 'drizzle-orm';
import type { Topic } from '../events';
import type { Store } from '../store';
import { param, prepared, upsert } from './prepared';
import { deviceValues } from './schema';

const byKey = prepared((db) =>
  db
    .select()
    .from(deviceValues)
    .where(eq(deviceValues.key, param('key'))),
);
const save = upsert(deviceValues, [deviceValues.key]);

/** One small JSON value that belongs to this device. */
export function deviceValue<Value>(key: string, fallback: Value, topic: Topic) {
  return {
    key,
    read: (store: Store) => (byKey(store).get({ key })?.value as Value | undefined) ?? fallback,
    write: (store: Store, value: Value): void =>
      store.transact(() => {
        save(store, { key, value });
        store.changed(topic);
      }),
  };
}
