import {
  mkdirSync,
  readdirSync,
  renameSync,
  rmSync,
  symlinkSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { NOW, openCalendars, scratchFolder } from '@test/desktop-calendars';
import { meetingAt, vcalendar } from '@test/ics';
import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY } from '@/core/time';
import { childJobs } from '../child-jobs';

const withMeetings = (...titles: string[]) =>
  vcalendar(...titles.map((title) => meetingAt(title, NOW)));

function write(path: string, content: string) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(`${path}.new`, content);
  renameSync(`${path}.new`, path);
  return path;
}

test('a file is listed under its own name and colour, once, and for other processes too', async () => {
  const calendars = openCalendars();
  const other = openCalendars(calendars.home);
  expect(await other.list()).toEqual([]);
  const labelled = vcalendar('X-WR-CALNAME:Work\\, mostly', 'X-APPLE-CALENDAR-COLOR:#FF2968FF');
  const path = write(join(scratchFolder(), 'my work.ics'), labelled);

  for (const source of [path, ` "${path}" `, pathToFileURL(path).href])
    await calendars.add({ source });
  const listed = await other.list();
  expect(listed).toMatchObject([{ title: 'Work, mostly', color: '#FF2968', account: path }]);
  await calendars.remove(listed[0].id);
  expect(await other.list()).toEqual([]);
  expect(readdirSync(dirname(path))).toEqual(['my work.ics']);
});

test('an unchanged file is not parsed again while the window slides', async () => {
  const calendars = openCalendars();
  const later = [meetingAt('Soon', NOW + 15 * DAY), meetingAt('Later', NOW + 30 * DAY)];
  const path = write(join(scratchFolder(), 'work.ics'), vcalendar(meetingAt('Now', NOW), ...later));
  const [{ id }] = await calendars.add({ source: path });

  expect(await calendars.titles(id)).toEqual(['Now']);
  expect(await calendars.titles(id, NOW + 2 * DAY)).toEqual(['Now', 'Soon']);
  expect(calendars.parses()).toBe(1);
  expect(await calendars.titles(id, NOW + 20 * DAY)).toEqual(['Later', 'Soon']);
  write(path, withMeetings('New'));
  expect(await calendars.titles(id)).toEqual(['New']);
});

test('adding a calendar again with an address applies that person’s replies', async () => {
  const calendars = openCalendars();
  const declined = meetingAt('Review', NOW, 'ATTENDEE;PARTSTAT=DECLINED:mailto:me@example.com');
  const source = write(join(scratchFolder(), 'work.ics'), vcalendar(declined));
  const [{ id }] = await calendars.add({ source });
  expect((await calendars.read(id)).events).toMatchObject([{ isDeclined: false }]);
  await calendars.add({ source, me: 'me@example.com' });
  expect((await calendars.read(id)).events).toMatchObject([{ isDeclined: true }]);
});

test('a file that goes bad gives its cause, never an empty answer', async () => {
  const calendars = openCalendars();
  const path = write(join(scratchFolder(), 'work.ics'), withMeetings('A'));
  const [{ id }] = await calendars.add({ source: path });
  await calendars.read(id);

  for (const [size, cause] of [
    [60, 'cut off'],
    [0, 'empty'],
    [101 * 2 ** 20, 'max 100 MB'],
  ] as const) {
    truncateSync(path, size);
    await expect(calendars.read(id)).rejects.toThrow(cause);
    await expect(calendars.add({ source: path })).rejects.toThrow(cause);
  }
  rmSync(path);
  await expect(calendars.read(id)).rejects.toThrow('There is no file');
  await expect(calendars.add({ source: 'work.ics' })).rejects.toThrow('full path');
});

test('a folder is one calendar, which a broken file does not spoil', async () => {
  const calendars = openCalendars();
  const folder = join(scratchFolder(), 'work');
  write(join(folder, 'a.ics'), withMeetings('A'));
  write(join(folder, 'B.ICS'), withMeetings('B'));
  write(join(folder, '._a.ics'), 'not a calendar');
  write(join(folder, '../home/c.ics'), withMeetings('C'));
  const added = await calendars.add({ source: dirname(folder) });
  expect(added.map(({ title }) => title)).toEqual(['home', 'work']);
  const { id } = added[1];
  expect(await calendars.titles(id)).toEqual(['A', 'B']);

  truncateSync(join(folder, 'a.ics'), 60);
  expect(await calendars.read(id)).toMatchObject({
    events: [{ title: 'B' }],
    skipped: [{ seriesId: null, reason: expect.stringMatching(/a\.ics.*cut off/) }],
  });
  for (const name of readdirSync(folder)) rmSync(join(folder, name));
  await expect(calendars.read(id)).rejects.toThrow('no .ics files');
});

test('an upload is kept as a copy, which a later export of the same calendar updates', async () => {
  const calendars = openCalendars();
  async function upload(fileName: string, content: string) {
    await calendars.files.write('staging/upload', [Buffer.from(content)]);
    return (await calendars.add({ source: 'staging/upload', fileName }))[0];
  }

  const { id, account } = await upload('work.ics', withMeetings('A', 'B'));
  expect(account).toBe('Copy of work.ics');
  expect(await calendars.titles(id)).toEqual(['A', 'B']);
  await upload('work (1).ics', withMeetings('B', 'C'));
  await expect(upload('work.ics', '<html>')).rejects.toThrow('web page');
  expect(await calendars.titles(id)).toEqual(['B', 'C']);

  const namesake = await upload('work.ics', withMeetings('Someone else’s'));
  await calendars.remove(id);
  expect(await calendars.list()).toEqual([namesake]);
  expect(readdirSync(join(calendars.home, 'calendars'))).toEqual([
    `${namesake.id}.ics`,
    'sources.json',
  ]);
  expect(await calendars.files.list('staging')).toEqual([]);
});

test('changes are noticed in sources added later, through renames, links and replaced folders', async () => {
  const calendars = openCalendars();
  const onChange = vi.fn();
  onTestFinished(calendars.watch(onChange));
  async function noticed(change: () => unknown) {
    await change();
    onChange.mockClear();
    await expect.poll(() => onChange, { timeout: 20_000 }).toHaveBeenCalled();
  }

  const path = write(join(scratchFolder(), 'work.ics'), withMeetings('A'));
  const link = join(scratchFolder(), 'link.ics');
  symlinkSync(path, link);
  await noticed(() => calendars.add({ source: link }));
  await noticed(() => write(path, withMeetings('B')));
  await noticed(() => writeFileSync(path, withMeetings('C')));

  const folder = dirname(write(join(scratchFolder(), 'vdir/a.ics'), withMeetings('A')));
  await noticed(() => calendars.add({ source: folder }));
  await noticed(() => rmSync(folder, { recursive: true }));
  await noticed(() => mkdirSync(folder));
  await noticed(() => write(join(folder, 'b.ics'), withMeetings('B')));
});

test('a child process gives the same answers and the same errors', async () => {
  const path = write(join(scratchFolder(), 'work.ics'), withMeetings('A'));
  const [found, missing] = await Promise.allSettled(
    [path, `${path}.gone`].map((each) => childJobs.find({ address: { path: each } })),
  );
  expect(found).toMatchObject({ value: [{ kind: 'file', title: 'work' }] });
  expect(missing).toMatchObject({ reason: { name: 'AppError', code: 'not-found' } });
});
