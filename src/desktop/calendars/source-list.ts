import { hash } from 'node:crypto';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import * as v from 'valibot';
import { AppError } from '@/core/errors';
import type { SecretStore } from '@/core/ports';
import { jsonFile } from '../json-file';
import { Source, type Found, type Login } from './source';

const COLORS = ['#3D6FD9', '#2E8B57', '#C2571A', '#8250C4', '#0F8A94', '#C23B77'];
const MAX_TITLE_LENGTH = 100;

const secretKey = (id: string) => `calendar ${id}`;
const isOnServer = ({ kind }: Source) => kind === 'link' || kind === 'caldav';

/** Adding the same calendar again gives the same id, and so updates it. */
function idOf({ kind, address, login, title, sample = [] }: Found, known: Source[]): string {
  const earlierCopy = known.find(
    (other) => other.title === title && other.sample?.some((each) => sample.includes(each)),
  );
  const identity = JSON.stringify([kind, address, login?.url, login?.username, sample]);
  return earlierCopy?.id ?? hash('sha256', identity).slice(0, 8);
}

/** The calendars that the user added: a list, their secrets, and the copies of uploaded files. */
export function createSourceList(home: string, secrets: SecretStore) {
  const folder = join(home, 'calendars');
  const path = join(folder, 'sources.json');
  const file = jsonFile(path, v.array(Source), []);

  /** A copy is stored by name, so that the data folder can move. */
  const addressOf = ({ kind, address }: Source) =>
    kind === 'copy' ? join(folder, address) : address;

  function get(id: string): Source {
    const source = file.read().find((each) => each.id === id);
    if (!source) throw new AppError('not-found', 'That calendar has been removed.');
    return source;
  }

  return {
    path,
    all: file.read,
    get,
    addressOf,

    async loginOf(source: Source): Promise<Login | null> {
      return isOnServer(source)
        ? JSON.parse((await secrets.get(secretKey(source.id))) ?? 'null')
        : null;
    },

    async save(found: Found, me: string | null): Promise<Source> {
      const { login, ...described } = found;
      const known = file.read();
      const id = idOf(found, known);
      const earlier = known.find((each) => each.id === id);
      const ownColor = /^#[\da-f]{6}/i.exec(found.color ?? '')?.[0];
      const source: Source = {
        ...described,
        id,
        address: found.kind === 'copy' ? `${id}.ics` : found.address,
        title: found.title.slice(0, MAX_TITLE_LENGTH),
        color: ownColor ?? earlier?.color ?? COLORS[known.length % COLORS.length] ?? null,
        me: me ?? earlier?.me ?? (login?.username?.includes('@') ? login.username : null),
      };
      if (login) await secrets.set(secretKey(id), JSON.stringify(login));
      if (found.kind === 'copy') {
        await mkdir(folder, { recursive: true, mode: 0o700 });
        await rename(found.address, addressOf(source));
      }
      file.update((all) =>
        earlier ? all.map((each) => (each.id === id ? source : each)) : [...all, source],
      );
      return source;
    },

    async remove(id: string) {
      const source = get(id);
      await secrets.remove(secretKey(id));
      file.update((all) => all.filter((each) => each.id !== id));
      if (source.kind === 'copy') await rm(addressOf(source), { force: true });
    },
  };
}
