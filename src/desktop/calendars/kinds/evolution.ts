import type { EventEmitter } from 'node:events';
import * as dbus from '@jellybrick/dbus-next';
import { AppError, messageOf } from '@/core/errors';
import { DAY, SECOND, type Instant } from '@/core/time';
import { splitCalendars } from '../ics/components';
import { readEvents } from '../ics/read';
import { isKnown, type Found, type ReadJob, type Reading } from '../source';

const EDS = 'org.gnome.evolution.dataserver';
const ROOT = '/org/gnome/evolution/dataserver';
const MAX_WAIT = 60 * SECOND;

interface Target {
  destination: string;
  path: string;
  interface: string;
}

/** Every argument that this server takes is a string. */
type Call = <Body>(target: Target, member: string, ...body: string[]) => Promise<Body>;
type Properties = Record<string, dbus.Variant<string> | undefined>;

const REGISTRY: Target = {
  destination: `${EDS}.Sources5`,
  path: `${ROOT}/SourceManager`,
  interface: 'org.freedesktop.DBus.ObjectManager',
};
const FACTORY: Target = {
  destination: `${EDS}.Calendar8`,
  path: `${ROOT}/CalendarFactory`,
  interface: `${EDS}.CalendarFactory`,
};

async function withBus<Result>(work: (call: Call) => Promise<Result>): Promise<Result> {
  let bus: dbus.MessageBus | undefined;
  try {
    const session = (bus = dbus.sessionBus());
    const call: Call = async (target, member, ...body) => {
      const signature = 's'.repeat(body.length);
      const reply = await session.call(new dbus.Message({ ...target, member, signature, body }));
      return reply?.body as never;
    };
    return await new Promise<Result>((resolve, reject) => {
      // The library's types leave this event out.
      (session as EventEmitter).on('error', reject);
      setTimeout(() => reject(new Error('it did not answer in time')), MAX_WAIT).unref();
      work(call).then(resolve, reject);
    });
  } catch (error) {
    if (error instanceof AppError) throw error;
    const message = 'The system’s calendars (Evolution Data Server) cannot be read';
    throw new AppError('unavailable', `${message}: ${messageOf(error)}`);
  } finally {
    bus?.disconnect();
  }
}

/** A value in the key file that describes a source. */
function setting(data: string | undefined, group: string, key: string): string | null {
  const lines = data?.split(`[${group}]\n`)[1]?.split('\n[')[0];
  return new RegExp(`^${key}=(.+)$`, 'm').exec(lines ?? '')?.[1] ?? null;
}

export const find = (): Promise<Found[]> =>
  withBus(async (call) => {
    const [objects] = await call<[Record<string, Record<string, Properties>>]>(
      REGISTRY,
      'GetManagedObjects',
    );
    const sources = new Map(
      Object.values(objects).map(({ [`${EDS}.Source`]: source }) => [
        source?.UID?.value ?? '',
        source?.Data?.value,
      ]),
    );
    return [...sources].flatMap(([uid, data]) => {
      const backend = setting(data, 'Calendar', 'BackendName');
      const parent = sources.get(setting(data, 'Data Source', 'Parent') ?? '');
      const isOff = [data, parent].some(
        (each) => setting(each, 'Data Source', 'Enabled') === 'false',
      );
      // Birthdays and forecasts hold no meetings.
      if (!backend || isOff || backend === 'contacts' || backend === 'weather') return [];
      return {
        kind: 'evolution' as const,
        address: uid,
        title: setting(data, 'Data Source', 'DisplayName') ?? 'Calendar',
        color: setting(data, 'Calendar', 'Color'),
        account: setting(parent, 'Data Source', 'DisplayName') ?? 'This computer',
      };
    });
  });

const timeOf = (at: Instant) =>
  `(make-time "${new Date(at).toISOString().replace(/[-:]|\.\d+/g, '')}")`;

function distinctMatches(objects: string[], pattern: RegExp): Set<string> {
  const text = objects.join('\n').replace(/\r?\n[ \t]/g, '');
  return new Set([...text.matchAll(pattern)].map(([, value = '']) => value));
}

export const read = (job: ReadJob): Promise<Reading> =>
  withBus(async (call) => {
    const [path, destination] = await call<[string, string]>(FACTORY, 'OpenCalendar', job.address);
    const calendar = { destination, path, interface: `${EDS}.Calendar` };
    await call(calendar, 'Open');
    const [properties] = await call<[Properties]>(
      { ...calendar, interface: 'org.freedesktop.DBus.Properties' },
      'GetAll',
      calendar.interface,
    );
    const version = { tag: properties.Revision?.value || null };
    if (isKnown(job, version)) return { version, read: null };

    const range = `${timeOf(job.window.startAt - DAY)} ${timeOf(job.window.endAt + DAY)}`;
    const [hits] = await call<[string[]]>(
      calendar,
      'GetObjectList',
      `(occur-in-time-range? ${range})`,
    );
    // The hits lack occurrences that were moved out of the range, so each series is fetched whole.
    const parts: string[] = [];
    for (const uid of distinctMatches(hits, /^UID:(.*)$/gm)) {
      const [object] = await call<[string]>(calendar, 'GetObject', uid.replace(/\\(.)/g, '$1'), '');
      parts.push(object.replace(/^(BEGIN|END):VCALENDAR\r?$/gm, ''));
    }
    for (const tzid of distinctMatches(parts, /;TZID=("[^"]+"|[^;:]+)/g)) {
      // A zone that the server does not know may still be known by its name.
      parts.push(
        ...(await call<string[]>(calendar, 'GetTimezone', tzid.replaceAll('"', '')).catch(
          () => [],
        )),
      );
    }

    const text = ['BEGIN:VCALENDAR', ...parts, 'END:VCALENDAR'].join('\n');
    const me = job.me ?? properties.CalEmailAddress?.value ?? null;
    return { version, read: readEvents(splitCalendars(Buffer.from(text)), { ...job, me }) };
  });
