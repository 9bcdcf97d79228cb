import { isAbsolute, resolve } from 'node:path';
import type { CalendarInfo, CalendarPort, CalendarRead, NewSource } from '@/core/calendar/port';
import { AppError } from '@/core/errors';
import type { Unsubscribe } from '@/core/events';
import type { Clock, FileStore, SecretStore } from '@/core/ports';
import { DAY, overlaps, type Span } from '@/core/time';
import { storedPath } from '../files';
import { parseAddress, withLogin } from './address';
import { childJobs } from './child-jobs';
import { stampOf } from './disk';
import type { Jobs } from './jobs';
import type { Source, Version } from './source';
import { createSourceList } from './source-list';
import { watchPaths } from './watch';

/** Read beyond the window, so that it can slide this far before an unchanged source is read again. */
const LOOK_AHEAD = 7 * DAY;

interface Options {
  home: string;
  secrets: SecretStore;
  files: FileStore;
  clock: Clock;
  jobs?: Jobs;
}

interface Remembered {
  /** Everything but the source's content that the reading depends on. */
  settings: string;
  window: Span;
  version: Version;
  read: CalendarRead;
}

export type DesktopCalendars = Required<CalendarPort> & {
  watch(onChange: () => void): Unsubscribe;
};

const infoOf = ({ id, title, color, account }: Source): CalendarInfo => ({
  ...{ id, title, color, account },
  removable: true,
});

const isOnDisk = ({ kind }: Source) => kind === 'file' || kind === 'folder' || kind === 'copy';
const covers = (outer: Span, inner: Span) =>
  outer.startAt <= inner.startAt && outer.endAt >= inner.endAt;

export function createDesktopCalendars(options: Options): DesktopCalendars {
  const { home, secrets, files, clock, jobs = childJobs } = options;
  const sources = createSourceList(home, secrets);
  const remembered = new Map<string, Remembered>();

  async function readCovering(source: Source, wanted: Span): Promise<CalendarRead> {
    const { id, kind, me } = source;
    const zone = clock.zone();
    // The zone may be just 'system', so its present offset stands in for it.
    const settings = JSON.stringify([me, zone, new Date(clock.now()).getTimezoneOffset()]);
    const last = remembered.get(id);
    const usable = last?.settings === settings && covers(last.window, wanted) ? last : null;

    const address = sources.addressOf(source);
    const stamp = isOnDisk(source) ? await stampOf(address) : null;
    if (usable && stamp && usable.version.tag === stamp) return usable.read;

    const window = usable?.window ?? { ...wanted, endAt: wanted.endAt + LOOK_AHEAD };
    const login = await sources.loginOf(source);
    const known = usable?.version ?? null;
    const reading = await jobs.read({ kind, address, login, known, window, zone, me });
    const read = reading.read ?? usable?.read;
    if (!read) throw new AppError('unavailable', 'The calendar sent no events.');
    const version = stamp ? { tag: stamp } : reading.version;
    remembered.set(id, { settings, window, version, read });
    return read;
  }

  async function find({ source, fileName, ...login }: NewSource) {
    if (fileName !== undefined) {
      return jobs.find({ address: { path: storedPath(home, source) }, uploadedAs: fileName });
    }
    const address = withLogin(parseAddress(source), login);
    if (!('path' in address)) return jobs.find({ address });
    if (isAbsolute(address.path)) return jobs.find({ address: { path: resolve(address.path) } });
    throw new AppError(
      'invalid',
      'Give a full path, or a link that starts with https:// or webcal://.',
    );
  }

  function watchedPaths() {
    try {
      return [sources.path, ...sources.all().filter(isOnDisk).map(sources.addressOf)];
    } catch {
      // A damaged list is reported by the refresh, and watched until it is mended.
      return [sources.path];
    }
  }

  return {
    permission: async () => 'granted',
    requestPermission: async () => 'granted',
    list: async () => sources.all().map(infoOf),

    async read(id, window) {
      const { events, skipped } = await readCovering(sources.get(id), window);
      return { events: events.filter((event) => overlaps(event, window)), skipped };
    },

    sources: {
      async add(added) {
        try {
          const saved = [];
          for (const found of await find(added)) {
            saved.push(await sources.save(found, added.me?.trim() || null));
          }
          return saved.map(infoOf);
        } finally {
          if (added.fileName !== undefined) await files.remove(added.source);
        }
      },
      async remove(id) {
        await sources.remove(id);
        remembered.delete(id);
      },
    },

    watch: (onChange) => watchPaths(watchedPaths, onChange),
  };
}
