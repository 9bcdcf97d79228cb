import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { NOW, openCalendars, scratchFolder } from '@test/desktop-calendars';
import { icsTime, meetingAt, vcalendar } from '@test/ics';
import { lacks } from '@test/programs';
import { expect, onTestFinished, test } from 'vitest';
import { DAY } from '@/core/time';

const LOGIN = { username: 'ann@example.com', password: 'correct horse' };

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

async function startRadicale() {
  const folder = scratchFolder();
  const host = `127.0.0.1:${await freePort()}`;
  writeFileSync(join(folder, 'users'), `${LOGIN.username}:${LOGIN.password}\n`);
  const settings = [
    `[server]\nhosts = ${host}`,
    `[auth]\ntype = htpasswd\nhtpasswd_filename = ${folder}/users\nhtpasswd_encryption = plain\ndelay = 0`,
    `[storage]\nfilesystem_folder = ${folder}/data`,
    '[logging]\nlevel = info',
  ];
  writeFileSync(join(folder, 'config'), settings.join('\n'));
  const server = spawn('radicale', ['--config', join(folder, 'config')]);
  const stop = async () => void (server.kill() && (await once(server, 'exit')));
  onTestFinished(stop);
  let log = '';
  server.stderr.on('data', (text) => (log += text));
  await expect.poll(() => log, { timeout: 30_000 }).toContain('Radicale server ready');

  const home = `http://${host}/ann%40example.com`;
  async function send(method: string, path: string, body?: string) {
    const authorization = `Basic ${btoa(`${LOGIN.username}:${LOGIN.password}`)}`;
    expect((await fetch(`${home}/${path}`, { method, body, headers: { authorization } })).ok).toBe(
      true,
    );
  }
  const makeCalendar = (name: string, component: string) =>
    send(
      'MKCALENDAR',
      `${name}/`,
      `<c:mkcalendar xmlns="DAV:" xmlns:c="urn:ietf:params:xml:ns:caldav"><set><prop>
        <displayname>${name}</displayname>
        <calendar-color xmlns="http://apple.com/ns/ical/">#112233FF</calendar-color>
        <c:supported-calendar-component-set><c:comp name="${component}"/></c:supported-calendar-component-set>
      </prop></set></c:mkcalendar>`,
    );
  return { url: `http://${host}`, home, send, makeCalendar, stop };
}

test.skipIf(lacks('radicale'))('calendars on a real CalDAV server', async () => {
  const server = await startRadicale();
  await server.makeCalendar('Work', 'VEVENT');
  await server.makeCalendar('2027', 'VEVENT');
  await server.makeCalendar('Tasks', 'VTODO');
  const series = meetingAt('Weekly', NOW - 699 * DAY, 'RRULE:FREQ=WEEKLY');
  const movedAway = meetingAt('Weekly', NOW + 90 * DAY, `RECURRENCE-ID:${icsTime(NOW + DAY)}`);
  const declined = meetingAt(
    'Grüße & <more>',
    NOW,
    `ATTENDEE;PARTSTAT=DECLINED:mailto:${LOGIN.username}`,
  );
  await server.send('PUT', 'Work/weekly.ics', vcalendar(series, movedAway));
  await server.send('PUT', 'Work/no-extension', vcalendar(declined));

  const calendars = openCalendars();
  await expect(calendars.add({ ...LOGIN, source: server.url, password: 'wrong' })).rejects.toThrow(
    'refused the user name or password',
  );
  expect(calendars.secrets.size).toBe(0);

  const added = await calendars.add({ ...LOGIN, source: server.url });
  const [empty, work] = added.toSorted((a, b) => a.title.localeCompare(b.title));
  expect(added).toHaveLength(2);
  expect([empty, work]).toMatchObject([{ title: '2027' }, { title: 'Work', color: '#112233' }]);
  expect(await calendars.add({ ...LOGIN, source: `${server.home}/Work` })).toEqual([work]);

  expect(await calendars.titles(work.id)).toEqual(['Grüße & <more>', 'Weekly', 'Weekly']);
  const { events } = await calendars.read(work.id);
  expect(events.filter(({ isDeclined }) => isDeclined)).toMatchObject([{ startAt: NOW }]);
  expect(calendars.parses()).toBe(1);
  expect(await calendars.titles(empty.id)).toEqual([]);

  await server.send('DELETE', 'Work/no-extension');
  expect(await calendars.titles(work.id)).toEqual(['Weekly', 'Weekly']);
  await server.send('DELETE', '2027/');
  await expect(calendars.read(empty.id)).rejects.toThrow('no longer offers this calendar');
  await server.stop();
  await expect(calendars.read(work.id)).rejects.toThrow('server may be down');
});
