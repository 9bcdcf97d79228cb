import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { HOUR } from '@/core/time';
import { lacks } from '@test/programs';
import { startApp } from './support';
import { button, heading, note, tab } from './tour/locators';

describe.skipIf(lacks('chromium'))('Meeting Entry', () => {
  let app, page;
  beforeAll(async () => {
    app = await startApp();
    await app.api.updateSettings({ onboarded: true });
    page = await app.openPage('/');
  });
  afterAll(() => app?.close());

  async function open(title: string) {
    const endAt = Date.now() - HOUR;
    const { id } = await app.api.addMeeting({ title, startAt: endAt - HOUR, endAt });
    await page.goto(new URL(`/meeting/${id}?focus=note`, page.url()).href);
    await note(page).and(page.locator(':focus')).waitFor();
    return { id, saved: async () => (await app.api.getNote({ meetingId: id })).body };
  }

  test('a line added from the command line joins the note without moving the cursor', async () => {
    const { id, saved } = await open('Merging');
    await page.keyboard.type('Agreed');
    await expect.poll(saved).toBe('Agreed');
    await app.run('note', id, 'From a command');
    await expect.poll(() => note(page).inputValue()).toBe('Agreed\nFrom a command');
    await page.keyboard.type(' on 40k');
    await expect.poll(saved).toBe('Agreed on 40k\nFrom a command');
  });

  test('text typed while the process is gone outlives the window', async () => {
    const { saved } = await open('Offline');
    const home = new URL('/', page.url()).href;
    await app.stop('SIGKILL');
    await page.keyboard.type('Kept');
    await page.getByText('Not saved yet').waitFor();
    await page.keyboard.type(' whole');
    await page.goto('about:blank');
    await app.start();
    await page.goto(home);
    await expect.poll(saved).toBe('Kept whole');
  });

  test('acceptance 4: of two to-dos, the ticked one leaves the To-dos screen', async () => {
    await open('Planning');
    for (const text of ['Call', 'Send']) {
      await page.getByLabel('Add a to-do').fill(text);
      await page.keyboard.press('Enter');
    }
    await page.getByRole('checkbox', { name: 'Call' }).click();
    await page.getByText('1/2').waitFor();
    await button(page, 'Send').click();
    await page.getByLabel('Due date', { exact: true }).fill('2020-01-02');
    await button(page, 'Save').click();
    await button(page, 'Delete Send').click();
    await button(page, 'Undo').click();
    await tab(page, 'To-dos').click();
    await page.getByText(/^Overdue.*Planning$/).waitFor();
    const boxes = page.getByRole('region', { name: 'List' }).getByRole('checkbox');
    expect(await boxes.evaluateAll((all) => all.map((box) => box.ariaLabel))).toEqual([
      'Completed',
      'Send',
    ]);
  });

  test('a grouped reminder leads from Settings to Needs notes', async () => {
    await open('Empty');
    await page.goto(new URL('/settings', page.url()).href);
    await page.getByText('Reminder delay').first().waitFor();
    await app.api.steerWindow('/?section=needs-notes');
    await heading(page, 'Needs notes').waitFor();
    expect(app.pageErrors).toEqual([]);
  });
});
