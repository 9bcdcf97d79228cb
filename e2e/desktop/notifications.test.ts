import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { lacks } from '@test/programs';
import { SESSION_PROGRAMS, startApp, startDesktopSession, type App } from './support';

async function addEndingMeeting({ api }: App, title: string, endAt = Date.now() + 2000) {
  await api.updateSettings({ reminderDelayMin: 0 });
  return (await api.addMeeting({ title, startAt: endAt - 600_000, endAt })).id;
}

describe.skipIf(lacks(...SESSION_PROGRAMS))('desktop notifications', () => {
  test('their buttons act, writing withdraws them, and a title stays text', async () => {
    await using desktop = await startDesktopSession();
    await desktop.startDunst();
    await using app = await startApp({ env: desktop.env });

    const snoozed = await addEndingMeeting(app, '<b>R&D</b> $(reboot) "sync"');
    await expect.poll(desktop.onScreen).toBe(1);
    await expect
      .poll(desktop.received)
      .toEqual([`How did '&lt;b&gt;R&amp;D&lt;/b&gt; $(reboot) "sync"' go? Add notes and to-dos.`]);
    await desktop.press('Snooze');
    await expect.poll(() => app.api.getNextReminder()).toMatchObject({ meetingId: snoozed });
    expect((await app.api.getNextReminder()).fireAt).toBeGreaterThan(Date.now() + 8 * 60_000);
    await expect.poll(desktop.onScreen).toBe(0);
    await app.api.deleteMeeting({ id: snoozed });

    const dismissed = await addEndingMeeting(app, 'Lunch');
    await expect.poll(desktop.onScreen).toBe(1);
    await desktop.press('Nothing to note');
    await expect
      .poll(() => app.api.getMeeting({ id: dismissed }))
      .toMatchObject({ nothingToNote: true });
    await expect.poll(desktop.onScreen).toBe(0);

    const written = await addEndingMeeting(app, 'Retro');
    await expect.poll(desktop.onScreen).toBe(1);
    await app.run('note', written, 'Ship on Friday.');
    await expect.poll(desktop.onScreen).toBe(0);
    expect(desktop.received()).toHaveLength(3);
  });

  test('reminders missed while the process was down come once, together', async () => {
    await using desktop = await startDesktopSession();
    await using app = await startApp({ env: desktop.env });
    const endAt = Date.now() + 2000;
    await addEndingMeeting(app, 'Standup', endAt);
    await addEndingMeeting(app, 'Planning', endAt + 1);
    await app.api.refreshCalendars();
    await app.stop('SIGKILL');
    await sleep(endAt - Date.now() + 10);

    // As at login, the process is up before the notification service.
    await app.start();
    await app.api.refreshCalendars();
    expect((await app.run('status')).stdout).toContain('cannot show notifications');
    await desktop.startDunst();
    await expect
      .poll(desktop.received)
      .toEqual(["How did 'Standup' and 'Planning' go? Add notes and to-dos."]);
    expect((await app.run('status')).stdout).not.toContain('cannot show notifications');

    await app.stop('SIGKILL');
    await app.start();
    await addEndingMeeting(app, 'Demo');
    await expect.poll(() => desktop.received().at(-1)).toContain('Demo');
    expect(desktop.received()).toHaveLength(2);
  });
});
