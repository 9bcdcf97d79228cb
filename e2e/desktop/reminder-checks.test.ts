import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { MINUTE, HOUR, SECOND } from '@/core/time';
import { lacks } from '@test/programs';
import { SESSION_PROGRAMS, startDesktopSession } from './support';
import { writeCalendar } from './tour/calendar-file';
import { startAppWithClock } from './tour/clock';
import { button, heading, listed, note, row, tab } from './tour/locators';

const endingAt = (title: string, endAt: number) => ({
  title,
  startAt: endAt - 30 * MINUTE,
  endAt,
  people: ['Alex Morgan', 'Sam Okafor'],
});
const inMinutes = (minutes: number) => Math.ceil(Date.now() / SECOND) * SECOND + minutes * MINUTE;
const clock = (at: number) => new Date(at).toISOString().slice(11, 16).replace(/^0/, '');

describe.skipIf(lacks(...SESSION_PROGRAMS, 'chromium'))('reminders through the screens', () => {
  let desktop, app, page;
  beforeAll(async () => {
    desktop = await startDesktopSession();
    await desktop.startDunst();
    app = await startAppWithClock({ ...desktop.env, TZ: 'UTC' });
    page = await app.openPage('/', { timezoneId: 'UTC' });
  });
  afterAll(async () => {
    await app?.close();
    await desktop?.close();
  });

  /** Lets the process run into a moment, with the window connected again. */
  async function waitUntil(at: number) {
    await app.skipTo(at - 3 * SECOND);
    await page.reload();
    await tab(page, 'Meetings').waitFor();
  }

  const firstEnd = inMinutes(3);
  const first = endingAt('Budget review', firstEnd);
  const secondEnd = firstEnd + HOUR;

  test('acceptance 1: a meeting that ends in 3 minutes is reminded of in 5, and a click opens it', async () => {
    await button(page, 'Get started').click();
    await page.getByLabel('Link or path').fill(writeCalendar(app, 'Work', [first]));
    await button(page, 'Add calendar').click();
    await row(page, 'Budget review').waitFor();
    const { meetingId, fireAt } = await app.api.getNextReminder();
    expect(fireAt).toBe(firstEnd + 2 * MINUTE);

    await app.skipTo(fireAt - 30 * SECOND);
    await app.api.refreshCalendars();
    expect(desktop.received()).toEqual([]);
    await waitUntil(fireAt);
    await expect
      .poll(desktop.received)
      .toEqual(["How did 'Budget review' go? Add notes and to-dos."]);
    await desktop.click();
    await page.waitForURL((url) => url.pathname === `/meeting/${meetingId}`);
    await heading(page, 'Budget review').waitFor();
    await note(page).and(page.locator(':focus')).waitFor();
  });

  test('acceptance 2: moving a meeting an hour later moves its reminder', async () => {
    writeCalendar(app, 'Work', [first, endingAt('Hiring', secondEnd)]);
    await expect
      .poll(() => app.api.getNextReminder())
      .toMatchObject({ title: 'Hiring', fireAt: secondEnd + 2 * MINUTE });

    await app.stop();
    writeCalendar(app, 'Work', [first, endingAt('Hiring', secondEnd + HOUR)]);
    await app.start();
    await page.reload();
    const fireAt = secondEnd + HOUR + 2 * MINUTE;
    await expect.poll(() => app.api.getNextReminder()).toMatchObject({ title: 'Hiring', fireAt });
    await row(page, 'Hiring').click();
    await page.getByText(new RegExp(`Reminder.*${clock(fireAt)}`)).waitFor();
  });

  test('the delay, holding until a gap and hiding titles change what arrives', async () => {
    await desktop.dismissAll();
    const lastEnd = secondEnd + HOUR + 30 * MINUTE;
    const backToBack = [endingAt('Hiring', secondEnd + HOUR), endingAt('Roadmap', lastEnd)];
    writeCalendar(app, 'Work', [first, ...backToBack]);
    await row(page, 'Roadmap').waitFor();

    await tab(page, 'Settings').click();
    const delay = page.getByLabel('Reminder delay in minutes');
    await delay.fill('75');
    await delay.press('Enter');
    await page.getByText('Enter 0 to 60 minutes.').waitFor();
    expect(await app.api.getSettings()).toMatchObject({ reminderDelayMin: 2 });
    await delay.fill('4');
    await delay.press('Enter');
    await button(page, 'Later reminder').click();
    await page.getByText('5 minutes after a meeting ends').waitFor();
    await page.getByRole('switch', { name: 'Hide titles' }).press('Space');
    await page.getByRole('switch', { name: 'Hold until a gap' }).click();
    const fireAt = lastEnd + 5 * MINUTE;
    await expect.poll(() => app.api.getNextReminder()).toMatchObject({ fireAt });

    await waitUntil(fireAt);
    await expect
      .poll(() => desktop.received().slice(1))
      .toEqual(['How did your meetings go? Add notes and to-dos.']);
    await desktop.click();
    await expect
      .poll(() => listed(page))
      .toEqual(['Needs notes', 'Roadmap', 'Hiring', 'Budget review']);
  });

  test('the brief and the morning reminder come once they are switched on', async () => {
    const day = new Date(firstEnd + 72 * HOUR).toISOString().slice(0, 10);
    const startAt = Date.parse(`${day}T12:00Z`);
    const series = {
      ...endingAt('Standup', startAt - 24 * HOUR + 30 * MINUTE),
      repeat: 'FREQ=DAILY;COUNT=2',
    };
    await app.api.addCalendar({ source: writeCalendar(app, 'Team', [series]) });
    const [, lastTime] = (await app.api.searchMeetings({ text: 'Standup' })).items;
    await app.api.addTodo({ meetingId: lastTime.id, text: 'Send the figures', dueDate: day });

    await tab(page, 'Settings').click();
    await page.getByRole('switch', { name: 'Hide titles' }).click();
    await page.getByRole('switch', { name: 'Brief before a meeting' }).click();
    await page.getByRole('switch', { name: 'Morning reminder' }).click();
    await button(page, 'Later morning reminder').click();
    await expect.poll(() => app.api.getSettings()).toMatchObject({ morningReminderHour: 9 });

    await app.skipTo(Date.parse(`${day}T09:00Z`));
    await expect.poll(desktop.received).toContain('1 to-do due today.');
    await app.skipTo(startAt - 5 * MINUTE);
    await expect.poll(desktop.received).toContain("'Standup' has 1 open to-do from last time.");
    expect(app.pageErrors).toEqual([]);
  });
});
