import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { lacks } from '@test/programs';
import { SESSION_PROGRAMS, startApp, startDesktopSession } from './support';
import { watchAppWindow } from './support/app-window';
import { writeCalendar } from './support/ending-meeting';

const hasCursorInNote = () => document.activeElement?.getAttribute('aria-label') === 'Note';

describe.skipIf(lacks(...SESSION_PROGRAMS, 'chromium', 'xdotool'))('the main job', () => {
  test('a meeting ends, one click opens its note, and the note outlives a kill', async () => {
    await using desktop = await startDesktopSession();
    await desktop.startDunst();
    await using window = watchAppWindow();
    await using app = await startApp({ env: { ...desktop.env, ...window.env } });
    const calendar = join(app.home, 'work.ics');
    await app.run('config', 'reminderDelayMin', '0');
    const firstEnd = Date.now() + 8000;
    writeCalendar(calendar, { 'Budget review': firstEnd });
    expect(await app.run('calendar', 'add', calendar)).toMatchObject({ code: 0, stderr: '' });

    await expect
      .poll(desktop.received)
      .toEqual(["How did 'Budget review' go? Add notes and to-dos."]);
    expect(Date.now()).toBeGreaterThan(firstEnd - 1000);
    expect(window.isOpen()).toBe(false);

    await desktop.click();
    const [page] = await window.pages();
    await page.waitForFunction(hasCursorInNote);
    await page.keyboard.type('Agreed on 40k.');
    // The promise under test: two seconds after the last key, the text is on disk.
    await sleep(2000);
    await app.stop('SIGKILL');
    const { stdout } = await app.run('search', '40k', '--json');
    expect(JSON.parse(stdout)).toMatchObject([{ title: 'Budget review', note: 'Agreed on 40k.' }]);

    // The window says that the process is gone, keeps what is typed meanwhile, and reconnects.
    const banner = page.getByText('has stopped running');
    await banner.waitFor();
    await page.keyboard.type(' Sam signs.');
    await app.start();
    await banner.waitFor({ state: 'hidden' });
    const meetingId = JSON.parse(stdout)[0].id;
    await expect
      .poll(() => app.api.getNote({ meetingId }))
      .toMatchObject({ body: 'Agreed on 40k. Sam signs.' });

    // A changed file is read again unasked, and its reminder leads to the window that is open.
    writeCalendar(calendar, { 'Budget review': firstEnd, Hiring: Date.now() + 8000 });
    await expect.poll(desktop.received).toHaveLength(2);
    expect(desktop.received()[1]).toContain("'Hiring'");
    await desktop.click();
    await page.waitForURL((url) => !url.pathname.endsWith(meetingId));
    await page.getByRole('heading', { name: 'Hiring' }).waitFor();
    await page.waitForFunction(hasCursorInNote);
    expect(await window.pages()).toEqual([page]);
  });
});
