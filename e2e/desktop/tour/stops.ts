import type { Page } from 'playwright-core';

/** A screen or sheet: where it starts, what to do there, and text that shows it has arrived. */
export interface Stop {
  name: string;
  path: string;
  act?: (page: Page) => Promise<unknown>;
  shows: string;
}

const press =
  (...names: (string | RegExp)[]) =>
  async (page: Page) => {
    for (const name of names) {
      const options = { name, exact: true };
      await page
        .getByRole('button', options)
        .or(page.getByRole('menuitem', options))
        .first()
        .click();
    }
  };

const search = (text: string) => (page: Page) => page.getByRole('searchbox').fill(text);

export const FIRST_RUN: Stop[] = [
  { name: 'welcome', path: '/', shows: 'Your free trial has started' },
  { name: 'connect', path: '/', act: press('Get started'), shows: 'Connect your calendar' },
  {
    name: 'home-empty',
    path: '/',
    act: press('Get started', 'Skip for now'),
    shows: 'No meetings yet',
  },
];

export const everyScreen = (): Stop[] => [
  { name: 'home', path: '/', shows: 'Budget review' },
  { name: 'entry', path: '/', act: press(/^Budget review, /), shows: 'attendees' },
  { name: 'todos', path: '/todos', shows: 'Overdue' },
  { name: 'catch-up', path: '/catch-up', shows: '1 of' },
  { name: 'search', path: '/', act: search('budget'), shows: 'Results' },
  { name: 'search-empty', path: '/', act: search('zeppelin'), shows: 'No meetings match' },
  { name: 'filter', path: '/', act: press('Filter'), shows: 'Personal' },
  { name: 'add-meeting', path: '/add-meeting', act: press('Save'), shows: 'Enter a title.' },
  { name: 'calendars', path: '/calendars', shows: 'Personal' },
  { name: 'settings', path: '/settings', shows: 'Free trial' },
  { name: 'muted', path: '/settings/muted', shows: 'Unmute' },
  { name: 'shortcuts', path: '/settings', act: press('Keyboard shortcuts'), shows: 'Next meeting' },
  { name: 'delete-all', path: '/settings', act: press('Delete all data'), shows: 'for good' },
  { name: 'paywall', path: '/paywall', shows: 'takes no payment' },
  { name: 'not-found', path: '/nowhere', shows: 'no such page' },
];

export async function visit(page: Page, { path, act, shows }: Stop) {
  await page.goto(new URL(path, page.url()).href);
  await act?.(page);
  await page.getByText(shows).filter({ visible: true }).first().waitFor();
}
