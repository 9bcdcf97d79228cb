import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type IncomingHttpHeaders, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { createGzip } from 'node:zlib';
import { NOW, openCalendars } from '@test/desktop-calendars';
import { meetingAt, vcalendar } from '@test/ics';
import { expect, onTestFinished, test, vi } from 'vitest';
import { parseAddress } from '../address';
import { request } from './request';

const CALENDAR = vcalendar('X-WR-CALNAME:Work', meetingAt('Review', NOW));
const LOGIN = { username: 'ann', password: 'pässword' };
const BASIC = `Basic ${Buffer.from('ann:pässword').toString('base64')}`;

async function serve(answer: RequestListener = (_, response) => response.end(CALENDAR)) {
  const site = { answer, heard: [] as IncomingHttpHeaders[], url: '', close };
  const server = createServer((incoming, response) => {
    site.heard.push(incoming.headers);
    response.setHeader('connection', 'close');
    site.answer(incoming, response);
  });
  function close() {
    server.closeAllConnections();
    server.close();
  }
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(close);
  site.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/private-s3cret/basic.ics`;
  return site;
}

const redirectTo =
  (location: string): RequestListener =>
  (_, response) =>
    response.writeHead(302, { location }).end();

test('a link and its password are kept only among the secrets', async () => {
  const calendars = openCalendars();
  const site = await serve();
  const [added] = await calendars.add({
    source: site.url.replace('http://', 'webcal://ann:p%C3%A4ssword@'),
  });
  expect(added).toMatchObject({ title: 'Work', account: new URL(site.url).host });
  expect(await calendars.titles(added.id)).toEqual(['Review']);
  expect(site.heard.map(({ authorization }) => authorization)).toEqual([BASIC, BASIC]);

  expect(readFileSync(join(calendars.home, 'calendars/sources.json'), 'utf8')).not.toMatch(
    /s3cret|ssword/,
  );
  expect([...calendars.secrets.values()].join()).toMatch(/s3cret.*ssword/);
  await calendars.remove(added.id);
  expect(calendars.secrets.size).toBe(0);
});

test('an unchanged link is not parsed again, whether or not its server answers conditions', async () => {
  const calendars = openCalendars();
  const modified = new Date(NOW).toUTCString();
  const site = await serve(({ headers }, response) => {
    const status = headers['if-none-match'] === '"1"' ? 304 : 200;
    response.writeHead(status, { etag: '"1"', 'last-modified': modified }).end(CALENDAR);
  });
  const [{ id }] = await calendars.add({ source: site.url });
  await calendars.read(id);
  expect(await calendars.titles(id)).toEqual(['Review']);
  expect(site.heard.at(-1)).toMatchObject({
    'if-none-match': '"1"',
    'if-modified-since': modified,
  });

  site.answer = (_, response) => response.end(CALENDAR);
  expect(await calendars.titles(id)).toEqual(['Review']);
  expect(calendars.parses()).toBe(1);
  site.answer = (_, response) => response.end(vcalendar(meetingAt('Renamed', NOW)));
  expect(await calendars.titles(id)).toEqual(['Renamed']);
});

test('each failure names its cause, and never the link', async () => {
  const calendars = openCalendars();
  const site = await serve();
  const [{ id }] = await calendars.add({ source: site.url });
  await calendars.read(id);
  async function failsWith(cause: string) {
    const error = await calendars.read(id).catch((thrown) => thrown);
    expect(error.message).toContain(cause);
    expect(`${error.stack} ${error.cause}`).not.toContain('s3cret');
  }

  const failures: [string, RequestListener][] = [
    ['user name and password (401)', (_, response) => response.writeHead(401).end()],
    ['no such calendar (404)', (_, response) => response.writeHead(404).end()],
    ['503 Service Unavailable', (_, response) => response.writeHead(503).end(CALENDAR)],
    ['sign-in page', (_, response) => response.end('<!doctype html><form>')],
    ['empty', (_, response) => response.end()],
    ['cut off', (_, response) => response.write('BEGIN:VCALENDAR', () => response.destroy())],
    ['in a circle', redirectTo(site.url)],
    [
      'max 100 MB',
      (_, response) => response.writeHead(200, { 'content-length': 2 ** 30 }).write('B'),
    ],
    [
      'max 100 MB',
      (_, response) => {
        const packed = createGzip({ level: 1 }).end(Buffer.alloc(101 * 2 ** 20));
        packed.pipe(response.writeHead(200, { 'content-encoding': 'gzip' }));
      },
    ],
  ];
  for (const [cause, answer] of failures) {
    site.answer = answer;
    await failsWith(cause);
  }
  site.close();
  await failsWith('server may be down');
});

test('a silent server is given up', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const { url } = await serve(() => vi.advanceTimersByTime(20_000));
  await expect(request({ url }, url, {})).rejects.toThrow('did not answer in time');
});

test('a password follows a redirect on its own server, and not to another', async () => {
  const calendars = openCalendars();
  const other = await serve();
  const site = await serve((incoming, response) =>
    redirectTo(incoming.url === '/moved.ics' ? other.url : '/moved.ics')(incoming, response),
  );
  const [{ id }] = await calendars.add({ source: site.url, ...LOGIN });
  expect(site.heard.map(({ authorization }) => authorization)).toEqual([BASIC, BASIC]);

  other.answer = (_, response) => response.writeHead(401).end();
  await expect(calendars.read(id)).rejects.toThrow('where your password is not sent');
  expect(other.heard.map(({ authorization }) => authorization)).toEqual([undefined, undefined]);
});

test('a file behind a password is found, although its address looks like CalDAV', async () => {
  const site = await serve(({ method }, response) =>
    method === 'GET' ? response.end(CALENDAR) : response.writeHead(501).end(),
  );
  const source = site.url.replace('basic.ics', 'export?id=1');
  expect(await openCalendars().add({ source, ...LOGIN })).toMatchObject([{ title: 'Work' }]);
});

test('nothing leaves the machine unencrypted', () => {
  expect(() => parseAddress('http://calendar.example/s3cret.ics')).toThrow('https://');
  expect(() => parseAddress('http://127.0.0.1.example/s3cret.ics')).toThrow('https://');
  expect(parseAddress('webcal://calendar.example/a.ics')).toEqual({
    login: { url: 'https://calendar.example/a.ics' },
  });
});

// `fetch` is replaced here, so these addresses are never contacted.
test.each([
  ['https://dav.example/', 'http://dav.example/', 'refused'],
  ['https://dav.example/', 'http://127.0.0.1/', 'refused'],
  ['https://dav.example/', 'file:///calendar.ics', 'refused'],
  ['https://dav.example/', 'https://sub.dav.example/', null],
  ['https://dav.example/', 'https://p1-caldav.icloud.com/', null],
  ['https://caldav.icloud.com/', 'https://p1-caldav.icloud.com.example/', null],
  ['https://caldav.icloud.com/', 'https://p1-caldav.icloud.com:443/', BASIC],
])('from %s to %s', async (url, target, outcome) => {
  const fetch = vi
    .fn()
    .mockResolvedValueOnce(Response.redirect(target))
    .mockResolvedValue(new Response(''));
  vi.stubGlobal('fetch', fetch);
  onTestFinished(() => void vi.unstubAllGlobals());
  const sent = await request({ url, ...LOGIN }, url, {}).then(
    () => fetch.mock.calls[1][1].headers.get('authorization'),
    ({ code }) => (fetch.mock.calls.length === 1 ? code : 'sent'),
  );
  expect(sent).toBe(outcome);
});
