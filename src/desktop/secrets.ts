import { join, resolve } from 'node:path';
import * as v from 'valibot';
import { AppError } from '@/core/errors';
import type { SecretStore } from '@/core/ports';
import { jsonFile } from './json-file';

const SERVICE = 'Meeting Notes Reminder';

/** Per key, the secret itself or its account in the keychain. */
const Entries = v.record(
  v.string(),
  v.union([v.object({ value: v.string() }), v.object({ account: v.string() })]),
);

async function keychainEntry(account: string) {
  const { AsyncEntry } = await import('@napi-rs/keyring');
  // The library's other store on Linux forgets everything at a reboot.
  return new AsyncEntry(SERVICE, account, { linux: { store: 'secret-service' } });
}

const succeeds = (attempt: Promise<unknown>) =>
  attempt.then(
    () => true,
    () => false,
  );

function keychainIsClosed(cause: unknown): never {
  const message = 'The system keychain cannot be opened. Unlock it and try again.';
  throw new AppError('unavailable', message, { cause });
}

/** Keeps secrets in the system keychain or, without one, in a file that only the user can read. */
export function createSecretStore(home: string): SecretStore {
  const file = jsonFile(join(home, 'secrets.json'), Entries, {});
  const accountOf = (key: string) => `${key} (${resolve(home)})`;
  let hasKeychain: Promise<boolean> | undefined;

  return {
    async get(key) {
      const entry = file.read()[key];
      if (!entry) return null;
      if ('value' in entry) return entry.value;
      return keychainEntry(entry.account)
        .then((stored) => stored.getPassword())
        .catch(keychainIsClosed);
    },

    async set(key, value) {
      const account = accountOf(key);
      const kept = await succeeds(keychainEntry(account).then((entry) => entry.setPassword(value)));
      file.update((entries) => ({ ...entries, [key]: kept ? { account } : { value } }));
    },

    async remove(key) {
      const entry = file.read()[key];
      if (!entry) return;
      // A copy of a data folder must not take the original's secrets away.
      if ('account' in entry && entry.account === accountOf(key)) {
        await keychainEntry(entry.account)
          .then((stored) => stored.deleteCredential())
          .catch(keychainIsClosed);
      }
      file.update(({ [key]: removed, ...others }) => others);
    },

    async location() {
      const entries = Object.values(file.read());
      if (entries.length > 0) return entries.some((each) => 'value' in each) ? 'file' : 'keychain';
      hasKeychain ??= succeeds(keychainEntry(accountOf('probe')).then((it) => it.getPassword()));
      return (await hasKeychain) ? 'keychain' : 'file';
    },
  };
}
