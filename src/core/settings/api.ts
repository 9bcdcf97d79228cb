import * as v from 'valibot';
import { call } from '../input';
import type { Store } from '../store';
import { SettingsInput } from './rules';
import { readSettings, writeSettings } from './settings';

export const settingsApi = (store: Store) => ({
  getSettings: async () => readSettings(store),
  updateSettings: call(v.partial(SettingsInput), (changes) => writeSettings(store, changes)),
});
