import { rmSync } from 'node:fs';
import { DateTime } from 'luxon';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { HOUR, MINUTE } from '@/core/time';
import { lacks } from '@test/programs';
import { DESKTOP, PHONE, startApp } from './support';
import { writeCalendar } from './tour/calendar-file';
import { button, heading, listed, note, row, tab } from './tour/locators';
import { afternoonZone } from './tour/week';

const zone = afternoonZone();
const today = DateTime.now().setZone(zone).startOf('day');

describe.skipIf(lacks('chromium'))('Home', () => {
  let app, page;
  beforeAll(async () => {
    app = await startApp({ env: { TZ: zone } });
    page = await app.openPage('/', { timezoneId: zone });
  });
  afterAll(() => app?.close());
  beforeEach(async () => {
    await app.api.deleteAllData();
    await app.api.updateSettings({ onboarded: true });
    await page.setViewportSize(DESKTOP);
    await open('/');
  });

  const open = (path: string) => page.goto(new URL(path, page.url()).href);
  const expectList = (...lines: string[]) => expect.poll(() => listed(page)).toEqual(lines);
  const at = (day: number, hour: number) => today.plus({ days: day, hours: hour }).toMillis();

  async function add(title: string, startAt: number, text?: string) {
    const { id } = await app.api.addMeeting({ title, startAt, endAt: startAt + 30 * MINUTE });
    if (text) await app.api.appendToNote({ meetingId: id, text });
    return id;
  }

  test('acceptance 6: searching BUDGET lists only the meeting whose note has "budget"', async () => {
    await add('Planning', at(-1, 9), 'The budget is 40k.');
    await add('Hiring', at(-1, 10), 'Two offers went out.');
    await add('Retro', at(-1, 11), 'Fewer meetings.');
    await expectList('Earlier', 'Retro', 'Hiring', 'Planning');

    await page.getByRole('searchbox').fill('BUDGET');
    await expectList('Results', 'Planning');
    expect(await page.getByTestId('match').allTextContents()).toEqual(['budget']);

    await page.getByRole('searchbox').fill('100%');
    await button(page, 'Show all meetings').click();
    await expectList('Earlier', 'Retro', 'Hiring', 'Planning');
  });

  test('acceptance 7: filtering by last week shows only the meetings that started in it', async () => {
    const monday = 1 - today.weekday;
    await add('Just before', at(monday - 7, 0) - MINUTE);
    await add('First', at(monday - 7, 0));
    const last = await add('Last', at(monday, 0) - MINUTE);
    await add('Just after', at(monday, 0));

    await button(page, 'Filter').click();
    await page.getByRole('checkbox', { name: 'Last week' }).click();
    await button(page, 'Apply').click();
    await expectList('Results', 'Last', 'First');

    // Filters combine, and each can be taken away by itself.
    await app.api.addTodo({ meetingId: last, text: 'Send the figures' });
    await button(page, 'Filter').click();
    await page.getByRole('checkbox', { name: 'Has open to-dos' }).click();
    await button(page, 'Apply').click();
    await expectList('Results', 'Last');
    await button(page, 'Remove Open to-dos').click();
    await expectList('Results', 'Last', 'First');

    await button(page, 'Filter').click();
    await page.getByLabel('To', { exact: true }).fill('2001-01-01');
    await page.getByText('Choose a day on or after From.').waitFor();
    await button(page, 'Reset').click();
    await expect.poll(() => listed(page)).toContain('Just before');
  });

  // A desktop has no calendar permission to deny: having no calendar is the same state there.
  test('acceptance 9: without a calendar, a banner and Add meeting appear, and a meeting saves', async () => {
    await page.setViewportSize(PHONE);
    await page.getByText('No calendar is connected').waitFor();
    await page.getByText('No meetings yet — your ended meetings will appear here').waitFor();
    await button(page, 'Add meeting').last().click();

    await page.getByLabel('Start time').fill('16:00');
    expect(await page.getByLabel('End time').inputValue()).toBe('16:30');
    await page.getByLabel('End time').fill('15:00');
    await button(page, 'Save').click();
    await page.getByText('Enter a title.').waitFor();
    await page.getByText('The end must be after the start.').waitFor();

    await page.getByLabel('Title').fill('Corridor chat');
    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
    await page.getByLabel('End time').fill('17:00');
    await page.getByLabel('Title').press('Enter');
    await heading(page, 'Corridor chat').waitFor();
    await button(page, 'Back').click();
    await expectList('Today', 'Corridor chat');
    const [saved] = (await app.api.getHome()).today;
    expect(saved).toMatchObject({ source: 'manual', startAt: at(0, 16), endAt: at(0, 17) });

    await open(`/add-meeting?id=${saved.id}`);
    await page.getByLabel('Start date').fill(today.plus({ days: 1 }).toISODate());
    await button(page, 'Save').click();
    await expectList('Upcoming', 'Corridor chat');
  });

  test('a meeting moves to Needs notes as it ends, and Nothing to note can be undone', async () => {
    await add('Standup', at(0, 9));
    await app.api.addMeeting({ title: 'Retro', startAt: at(0, 13), endAt: Date.now() + 3000 });
    await expectList('Needs notes', 'Retro', 'Standup');

    await button(page, 'Nothing to note in Standup').click();
    await expectList('Needs notes', 'Retro', 'Today', 'Standup');
    await button(page, 'Undo').click();
    await expectList('Needs notes', 'Retro', 'Standup');

    await button(page, 'More for Needs notes').click();
    await page.getByRole('menuitem', { name: 'Nothing to note for all' }).click();
    await expectList('Today', 'Standup', 'Retro');
    await page.keyboard.press('ControlOrMeta+z');
    await expectList('Needs notes', 'Retro', 'Standup');
  });

  test('Earlier loads page by page, and the list keeps its place as entries open', async () => {
    for (let day = 1; day <= 70; day++) await add(`Review ${day}`, at(-7 - day, 9));
    await row(page, 'Review 1').hover();
    await expect
      .poll(async () => {
        await page.mouse.wheel(0, 2000);
        return listed(page);
      })
      .toContain('Review 70');

    await row(page, 'Review 68').click();
    await heading(page, 'Review 68').waitFor();
    const place = await row(page, 'Review 68').boundingBox();
    await row(page, 'Review 67').click();
    await heading(page, 'Review 67').waitFor();
    expect(await row(page, 'Review 68').boundingBox()).toEqual(place);
  });

  test('search, next, previous, new meeting and the tabs work from the keyboard', async () => {
    await add('Design review', at(-2, 9), 'Ship it.');
    await add('Hiring', at(-2, 10), 'Two offers.');
    await add('Budget review', at(-2, 11), '40k.');
    await row(page, 'Hiring').waitFor();
    const { keyboard } = page;

    await keyboard.press('/');
    await page.locator('[role=searchbox]:focus').waitFor();
    await keyboard.type('review');
    await expectList('Results', 'Budget review', 'Design review');
    await keyboard.press('Alt+ArrowDown');
    await heading(page, 'Budget review').waitFor();
    await note(page).click();
    await keyboard.press('ControlOrMeta+End');
    await keyboard.type(' junk');
    await keyboard.press('Alt+ArrowDown');
    await heading(page, 'Design review').waitFor();
    await keyboard.press('k');
    await expect.poll(() => note(page).inputValue()).toBe('40k. junk');
    expect(await page.getByRole('searchbox').inputValue()).toBe('review');

    await keyboard.press('?');
    await page.getByRole('dialog', { name: 'Keyboard shortcuts' }).waitFor();
    await keyboard.press('Escape');
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    await keyboard.press('3');
    await heading(page, 'Settings').waitFor();
    await keyboard.press('n');
    await heading(page, 'Add meeting').waitFor();
  });

  test('a muted title leaves Needs notes, and Settings unmutes it', async () => {
    await app.api.mute({ meetingId: await add('Lunch', at(0, 12)), by: 'title' });
    await expectList('Today', 'Lunch');
    await tab(page, 'Settings').click();
    await button(page, /^Muted meetings/).click();
    await button(page, 'Unmute Lunch').click();
    await page.getByText('Nothing is muted').waitFor();
    await tab(page, 'Meetings').click();
    await expectList('Needs notes', 'Lunch');
  });

  test('a calendar that cannot be read says so, and its meetings stay', async () => {
    const event = { title: 'Retro', startAt: at(1, 9), endAt: at(1, 9) + HOUR };
    const source = writeCalendar(app, 'Work', [event]);
    await app.api.addCalendar({ source });
    await expectList('Upcoming', 'Retro');
    rmSync(source);
    await app.api.refreshCalendars();
    await page.getByText('“Work” can’t be read').waitFor();
    await expectList('Upcoming', 'Retro');
  });

  test('Delete all data asks first, then starts over; onboarding never swallows a link', async () => {
    await add('Planning', at(-1, 9), 'The budget is 40k.');
    await tab(page, 'Settings').click();
    await button(page, 'Delete all data').click();
    await button(page, 'Cancel').click();
    expect((await app.api.searchMeetings({})).items).toHaveLength(1);
    await button(page, 'Delete all data').click();
    await button(page, 'Delete everything').click();
    await button(page, 'Get started').click();
    expect((await app.api.searchMeetings({})).items).toEqual([]);

    await button(page, 'Try the sample').click();
    await expectList('Today', 'Sample meeting');
    const [{ id }] = (await app.api.getHome()).today;
    await app.api.updateSettings({ onboarded: false });
    await open(`/meeting/${id}?focus=note`);
    await note(page).and(page.locator(':focus')).waitFor();
    await expect.poll(() => app.api.getSettings()).toMatchObject({ onboarded: true });
    expect(app.pageErrors).toEqual([]);
  });
});
