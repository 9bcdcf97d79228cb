import * as v from 'valibot';
import { AppError } from '../errors';
import { call } from '../input';
import type { Store } from '../store';
import type { LoginItem } from './port';

export const loginItemApi = (store: Store, item: LoginItem | undefined) => ({
  /** Null on a phone, whose system shows reminders without the app running. */
  getStartAtLogin: async () => (await item?.isEnabled()) ?? null,

  setStartAtLogin: call(
    v.object({ enabled: v.boolean('startAtLogin must be true or false.') }),
    async ({ enabled }) => {
      if (!item) throw new AppError('unavailable', 'This device has no login items.');
      await item.setEnabled(enabled);
      store.changed('settings');
    },
  ),
});
