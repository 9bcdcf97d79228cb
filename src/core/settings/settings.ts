import * as v from 'valibot';
import { deviceValue } from '../db/device-value';
import { prepared } from '../db/prepared';
import { preferences } from '../db/schema';
import { putRecord } from '../records/write';
import type { Store } from '../store';
import { DEVICE_DEFAULTS, SettingsInput, SHARED_DEFAULTS, type Settings } from './rules';

const deviceSettings = deviceValue<Partial<Settings>>('settings', {}, 'settings');
const sharedSettings = prepared((db) => db.select().from(preferences));

const isShared = (name: string): name is keyof typeof SHARED_DEFAULTS => name in SHARED_DEFAULTS;

export function readSettings(store: Store): Settings {
  // A newer version on another device may have synced a setting or value that this one lacks.
  const shared = sharedSettings(store)
    .all()
    .filter(({ id, value }) => isShared(id) && v.is(SettingsInput.entries[id], value));
  return {
    ...SHARED_DEFAULTS,
    ...DEVICE_DEFAULTS,
    ...Object.fromEntries(shared.map(({ id, value }) => [id, value])),
    ...deviceSettings.read(store),
  };
}

export function writeSettings(store: Store, changes: Partial<Settings>): void {
  store.transact(() => {
    for (const [name, value] of Object.entries(changes)) {
      if (value === undefined) continue;
      if (isShared(name)) putRecord(store, 'preference', { id: name, value });
      else deviceSettings.write(store, { ...deviceSettings.read(store), [name]: value });
    }
  });
}
