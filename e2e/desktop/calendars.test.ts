import { readdirSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from '@test/desktop-calendars';
import { meetingAt, vcalendar, vevent } from '@test/ics';
import { lacks } from '@test/programs';
import { expect, test } from 'vitest';
import { HOUR } from '@/core/time';
import { runCommand, startApp } from './support';

test('the commands add, read and remove a calendar', async () => {
  const [home, cwd] = [scratchFolder(), scratchFolder()];
  const run = (...args: string[]) => runCommand(home, args, { cwd });
  const at = Date.parse('2027-03-22T09:00Z');
  const declined = meetingAt('Declined', at, 'ATTENDEE;PARTSTAT=DECLINED:mailto:me@example.com');
  const floating = vevent('😀', 'DTSTART:20270322T100000', 'DURATION:PT30M');
  const path = join(cwd, 'work.ics');
  writeFileSync(
    path,
    vcalendar(floating, meetingAt('Ａ', at), meetingAt('a', at), declined, vevent('Bad')),
  );

  const agenda = await run(
    ...'agenda work.ics --now 2027-03-21T00:00Z --zone Europe/Berlin --me me@example.com --json'.split(
      ' ',
    ),
  );
  const times = { startAt: '2027-03-22T09:00:00.000Z', endAt: '2027-03-22T09:30:00.000Z' };
  expect(JSON.parse(agenda.stdout)).toEqual(
    ['a', 'Ａ', '😀'].map((title) => ({ title, ...times })),
  );
  expect(agenda).toMatchObject({
    code: 0,
    stderr: 'warning: “Bad” was skipped: it has no start.\n',
  });
  expect(readdirSync(home)).toEqual([]);

  expect((await run('calendar', 'add', 'work.ics')).stdout).toMatch(/^Added work/);
  truncateSync(path, 60);
  expect(await run('refresh')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('cut off'),
  });
  expect((await run('calendar', 'list')).stdout).toContain('cut off');
  expect((await run('calendar', 'remove', 'work.ics')).code).toBe(0);
  expect(JSON.parse((await run('calendar', 'list', '--json')).stdout)).toEqual([]);
});

test.skipIf(lacks('chromium'))(
  'the picker adds, explains, switches and removes calendars',
  async () => {
    await using app = await startApp();
    await app.api.updateSettings({ onboarded: true });
    const page = await app.openPage('/calendars');
    const button = (name: string) => page.getByRole('button', { name, exact: true });
    const calendarOf = (title: string) => vcalendar(meetingAt(title, Date.now() - 2 * HOUR));

    const path = join(scratchFolder(), 'Work.ics');
    await page.getByLabel('Link or path').fill(path);
    await button('Add calendar').click();
    await page.getByText('There is no file or folder').waitFor();
    await page.getByText('kept in a file that only you can read').waitFor();
    writeFileSync(path, calendarOf('Budget review'));
    await button('Add calendar').click();

    await button('Add a calendar').click();
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      button('Choose an .ics file').click(),
    ]);
    await chooser.setFiles({
      name: 'Club.ics',
      mimeType: 'text/calendar',
      buffer: Buffer.from(calendarOf('Choir')),
    });
    await page.getByRole('switch', { name: 'Copy of Club.ics', checked: true }).waitFor();

    // No refresh is asked for: the file is watched.
    truncateSync(path, 60);
    await page.getByRole('main').getByText('cut off').waitFor();

    await page.getByRole('switch', { name: 'Club' }).click();
    await button('Save').click();
    await page.waitForURL((url) => url.pathname === '/');
    await page
      .getByRole('button', { name: /^Budget review/ })
      .first()
      .waitFor();
    await page.getByText('Choir').first().waitFor({ state: 'hidden' });

    await page.goto(new URL('/calendars', page.url()).href);
    await button('Remove Work').click();
    await button('Remove').click();
    await expect
      .poll(() => app.api.listCalendars())
      .toMatchObject([{ title: 'Club', enabled: false }]);
    expect(app.pageErrors).toEqual([]);
  },
);
