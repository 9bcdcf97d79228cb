import { createAccount, fetchCalendarObjects, fetchCalendars, propfind } from 'tsdav';
import type { CalendarRead } from '@/core/calendar/port';
import { AppError, messageOf } from '@/core/errors';
import { DAY } from '@/core/time';
import { splitCalendars } from '../ics/components';
import { readEvents } from '../ics/read';
import { isKnown, type Found, type Login, type ReadJob, type Reading } from '../source';
import { explainStatus, loginOf, mayHavePassword, request } from './request';

type Fetch = typeof fetch;

const textOrNull = (value: unknown) => (typeof value === 'string' && value ? value : null);

/** Runs tsdav over our own requests, which alone hold the password, and explains its failure. */
async function withServer<Result>(login: Login, work: (fetch: Fetch) => Promise<Result>) {
  // tsdav swallows some failures and rewords the others, so the last real one is kept.
  let failure: unknown = null;
  const send: Fetch = async (address, init = {}) => {
    try {
      const answer = await request(login, String(address), init);
      const { status, headers, body, url } = answer;
      // 501 only says that this is no CalDAV server.
      if (status === 401 || (status >= 500 && status !== 501)) throw explainStatus(answer, login);
      // Discovery learns where a server lives from where its well-known address leads.
      if (init.redirect === 'manual' && url.href !== String(address)) return Response.redirect(url);
      return new Response(body.length > 0 ? body : null, { status, headers });
    } catch (error) {
      failure = error;
      throw error;
    }
  };
  try {
    return await work(send);
  } catch (error) {
    if (error instanceof AppError) throw error;
    const message = `${new URL(login.url).host} does not answer as a CalDAV server at this address.`;
    throw failure ?? new AppError('not-found', message);
  }
}

async function propertiesAt(url: string, fetch: Fetch) {
  const names = [
    'd:resourcetype',
    'd:displayname',
    'ca:calendar-color',
    'cs:getctag',
    'd:sync-token',
  ];
  const props = Object.fromEntries(names.map((name) => [name, {}]));
  const [answer] = await propfind({ url, props, depth: '0', fetch });
  const found = answer?.props;
  return found?.resourcetype && 'calendar' in found.resourcetype ? found : null;
}

export function read(job: ReadJob): Promise<Reading> {
  const login = loginOf(job);
  return withServer(login, async (fetch) => {
    const properties = await propertiesAt(login.url, fetch);
    if (!properties) {
      throw new AppError('not-found', `${new URL(login.url).host} no longer offers this calendar.`);
    }
    const version = { tag: String(properties.getctag ?? properties.syncToken ?? '') || null };
    if (isKnown(job, version)) return { version, read: null };

    // Wider than the window, as the server reads floating times in a zone of its own.
    const start = new Date(job.window.startAt - DAY).toISOString();
    const end = new Date(job.window.endAt + DAY).toISOString();
    const objects = await fetchCalendarObjects({
      calendar: { url: login.url },
      timeRange: { start, end },
      urlFilter: (url) => url !== login.url,
      fetch,
    });
    const broken: CalendarRead['skipped'] = [];
    const calendars = objects.flatMap(({ data }) => {
      try {
        return splitCalendars(Buffer.from(String(data)));
      } catch (error) {
        broken.push({ seriesId: null, reason: `An event was skipped. ${messageOf(error)}` });
        return [];
      }
    });
    const { events, skipped } = readEvents(calendars, job);
    return { version, read: { events, skipped: [...broken, ...skipped] } };
  });
}

/** The calendar at this address or, given a server or an account, all of the user's. */
export function find(login: Login): Promise<Found[]> {
  const { host } = new URL(login.url);
  const describe = (url: string, name: unknown, color: unknown): Found => ({
    kind: 'caldav',
    address: '',
    title: textOrNull(name) ?? 'Calendar',
    color: textOrNull(color),
    account: `${login.username} at ${host}`,
    login: { ...login, url },
  });

  return withServer(login, async (fetch) => {
    const single = await propertiesAt(login.url, fetch);
    if (single) {
      const url = login.url.replace(/\/?$/, '/');
      return [describe(url, single.displayname, single.calendarColor)];
    }
    const account = await createAccount({
      account: { serverUrl: login.url, accountType: 'caldav' },
      fetch,
    });
    const found = (await fetchCalendars({ account, fetch }))
      .filter(({ components = [] }) => components.length === 0 || components.includes('VEVENT'))
      // The password will be sent to these addresses, which the server chose.
      .filter(({ url }) => mayHavePassword(new URL(url), new URL(login.url)))
      .map(({ url, displayName, calendarColor }) => describe(url, displayName, calendarColor));
    if (found.length === 0)
      throw new AppError('invalid', `This account at ${host} has no calendars.`);
    return found;
  });
}
